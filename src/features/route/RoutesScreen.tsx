import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { RouteSummary } from '@data/routes';
import { useRoutes } from '@state/routes';
import { ActionButton } from '@ui/ActionButton';
import { EmptyState } from '@ui/EmptyState';
import { Loaded } from '@ui/Loaded';
import { Page } from '@ui/Page';

import { RouteRow } from './RouteRow';

const row = ({ item }: { item: RouteSummary }): ReactElement => <RouteRow route={item} />;

export function RoutesScreen(): ReactElement {
  return (
    <Page title="Saved routes" scroll={false}>
      <Loaded query={useRoutes()}>
        {(routes) =>
          routes.length > 0 ? (
            <FlatList data={routes} renderItem={row} initialNumToRender={12} windowSize={7} />
          ) : (
            <EmptyState
              icon="map-marker-path"
              title="No saved routes yet"
              text="Save a loop that you have planned, or a walk from History."
            >
              <ActionButton onPress={() => router.dismissTo('/')}>Plan a loop</ActionButton>
            </EmptyState>
          )
        }
      </Loaded>
    </Page>
  );
}
