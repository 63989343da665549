import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useRecording } from '@state/recording';
import { ActionButton } from '@ui/ActionButton';
import { EmptyState } from '@ui/EmptyState';
import { Page } from '@ui/Page';

import { LiveWalkView } from './LiveWalkView';
import { useLiveWalk } from './useLiveWalk';

export function LiveWalkScreen(): ReactElement {
  const live = useLiveWalk();
  const finishedId = useRecording((view) => view.finishedId);
  const [openedOn] = useState(live?.id);
  if (live) return <LiveWalkView live={live} />;
  if (finishedId && finishedId === openedOn) return <Redirect href={`/summary/${finishedId}`} />;
  return (
    <Page title="Live walk">
      <EmptyState icon="walk" title="No walk is being recorded.">
        <ActionButton onPress={() => router.dismissTo('/walk')}>Go to Walk</ActionButton>
      </EmptyState>
    </Page>
  );
}
