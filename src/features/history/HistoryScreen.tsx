import { dayText } from '@core/schedule';
import { byWeek, type WalkEntry, type WeekOfWalks } from '@core/track/history';
import { distanceIn, spell } from '@core/units';
import { useHistory } from '@state/history';
import { useSettings } from '@state/settings';
import { ActionButton } from '@ui/ActionButton';
import { EmptyState } from '@ui/EmptyState';
import { Caption } from '@ui/Figure';
import { Loaded } from '@ui/Loaded';
import { Page } from '@ui/Page';
import { GUTTER, usePalette } from '@ui/theme';
import { useNow } from '@ui/useNow';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { WalkRow } from './WalkRow';

function WeekHeading({ week }: { week: WeekOfWalks }): ReactElement {
  const { paper, rule } = usePalette();
  const units = useSettings((settings) => settings.units);
  const count = week.data.length === 1 ? '1 walk' : `${week.data.length} walks`;
  return (
    <View
      accessible
      role="heading"
      style={[styles.heading, { backgroundColor: paper, borderColor: rule }]}
    >
      <Caption>{week.title}</Caption>
      <Caption>{`${count} · ${spell(distanceIn(units, week.distanceM, 1))}`}</Caption>
    </View>
  );
}

function WalkList(props: { walks: WalkEntry[]; onEndReached: () => void }): ReactElement {
  const { walks, onEndReached } = props;
  const units = useSettings((settings) => settings.units);
  const weekStart = useSettings((settings) => settings.weekStart);
  const now = useNow();
  const weeks = useMemo(() => byWeek(walks, weekStart, now), [walks, weekStart, now]);
  return (
    <SectionList
      testID="history-list"
      sections={weeks}
      renderSectionHeader={({ section }) => <WeekHeading week={section} />}
      renderItem={({ item }) => (
        <WalkRow walk={item} day={dayText(item.startedAt, now)} units={units} />
      )}
      stickySectionHeadersEnabled
      initialNumToRender={14}
      windowSize={7}
      onEndReached={onEndReached}
      contentContainerStyle={styles.list}
    />
  );
}

export function HistoryScreen(): ReactElement {
  const { query, readOlder } = useHistory();
  return (
    <Page tab title="History" scroll={false}>
      <Loaded query={query}>
        {({ walks }) =>
          walks.length > 0 ? (
            <WalkList walks={walks} onEndReached={readOlder} />
          ) : (
            <EmptyState icon="shoe-print" title="No walks yet — start one from Walk.">
              <ActionButton onPress={() => router.navigate('/walk')}>Go to Walk</ActionButton>
            </EmptyState>
          )
        }
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: GUTTER },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: GUTTER,
    paddingTop: 14,
    paddingBottom: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
