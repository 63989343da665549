import type { Walk } from '@core/model';
import { isForToday, scheduleStart, whenText } from '@core/schedule';
import { distanceIn, durationText, spell } from '@core/units';
import { withDatabase } from '@data/database';
import { listUnsavedWalks } from '@data/walks';
import { RouteRow } from '@features/route/RouteRow';
import { ScheduledRow } from '@features/schedule/ScheduledRow';
import { useStartWalk } from '@features/walk/useStartWalk';
import { useRoutes } from '@state/routes';
import { useSchedule } from '@state/schedule';
import { useSettings } from '@state/settings';
import { useStored } from '@state/stored';
import { ActionButton } from '@ui/ActionButton';
import { ListHeading, ListRow } from '@ui/ListRow';
import { Loaded } from '@ui/Loaded';
import { Page } from '@ui/Page';
import { GUTTER } from '@ui/theme';
import { useNow } from '@ui/useNow';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

function StartFreeWalk(): ReactElement {
  const { start, starting, dialog } = useStartWalk();
  return (
    <>
      <ActionButton
        icon="walk"
        loading={starting}
        style={styles.start}
        contentStyle={styles.startContent}
        onPress={() => start()}
      >
        Start free walk
      </ActionButton>
      {dialog}
    </>
  );
}

function UnsavedWalks({ now }: { now: Date }): ReactElement | null {
  const units = useSettings((settings) => settings.units);
  const query = useStored('walks', ['unsaved'], () => withDatabase(listUnsavedWalks));
  const row = (walk: Walk): ReactElement => (
    <ListRow
      key={walk.id}
      icon="content-save-alert-outline"
      title={`Unsaved walk, ${spell(distanceIn(units, walk.distanceM))}`}
      note={`${whenText(walk.startedAt, now)} · ${durationText(walk.movingTimeS)}`}
      onPress={() => router.push(`/summary/${walk.id}`)}
    />
  );
  if (query.isPending || query.data?.length === 0) return null;
  return (
    <>
      <ListHeading title="Waiting to be saved" />
      <Loaded query={query}>{(walks) => walks.map(row)}</Loaded>
    </>
  );
}

function Today({ now }: { now: Date }): ReactElement {
  return (
    <Loaded query={useSchedule(scheduleStart(now))}>
      {(schedule) => {
        const today = schedule.filter((entry) => isForToday(entry, now));
        const [next] = schedule.filter(
          (entry) => !today.includes(entry) && new Date(entry.at) > now,
        );
        return (
          <>
            <ListHeading
              title="Today"
              note={today.length ? undefined : 'Nothing is scheduled for today.'}
            />
            {today.map((entry) => (
              <ScheduledRow key={entry.id} entry={entry} now={now} />
            ))}
            <ListRow
              icon="calendar-month-outline"
              title="All scheduled walks"
              note={next && `Coming up: ${whenText(next.at, now)}`}
              onPress={() => router.push('/scheduled')}
            />
          </>
        );
      }}
    </Loaded>
  );
}

export function WalkTabScreen(): ReactElement {
  const now = useNow();
  const favorites = useRoutes({ favoritesOnly: true });
  const noFavorites = favorites.data?.length === 0;
  const header = (
    <>
      <StartFreeWalk />
      <UnsavedWalks now={now} />
      <Today now={now} />
      <ListHeading
        title="Favorite routes"
        note={noFavorites ? 'Mark a route as a favorite to keep it here.' : undefined}
      />
    </>
  );
  return (
    <Page tab title="Walk" scroll={false}>
      <FlatList
        data={favorites.data}
        renderItem={({ item }) => <RouteRow route={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={<Loaded query={favorites}>{() => null}</Loaded>}
        ListFooterComponent={
          <ListRow
            icon="map-marker-path"
            title="All routes"
            onPress={() => router.push('/routes')}
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  start: { marginHorizontal: GUTTER, marginTop: 8, borderRadius: 30 },
  startContent: { minHeight: 60 },
});
