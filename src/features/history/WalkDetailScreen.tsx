import { dayText, timeText } from '@core/schedule';
import type { WalkMapHandle } from '@features/map/WalkMap';
import { SplitsTable } from '@features/walk/SplitsTable';
import { WalkFigures } from '@features/walk/WalkFigures';
import { exportWalk } from '@state/exporting';
import { attempt } from '@state/notices';
import { useWholeWalk, type WholeWalk } from '@state/walks';
import { ActionButton } from '@ui/ActionButton';
import { Callout } from '@ui/Callout';
import { Loaded } from '@ui/Loaded';
import { Page, PageAction } from '@ui/Page';
import { GUTTER, usePalette } from '@ui/theme';
import { useNow } from '@ui/useNow';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';

import { ReplayPanel } from './ReplayPanel';
import { TrackMap } from './TrackMap';
import { WalkActions } from './WalkActions';
import { WalkComparison } from './WalkComparison';

/** The map stays in view while the rest scrolls, so that a replay can always be watched. */
function Detail({ walk, track, course }: WholeWalk): ReactElement {
  const map = useRef<WalkMapHandle>(null);
  const { softInk } = usePalette();
  const hasMoved = (track[track.length - 1]?.movingS ?? 0) > 0;
  const along = course && ` · ${course.name}${walk.reversed ? ', reversed' : ''}`;
  return (
    <>
      {track.length > 0 && (
        <View style={styles.map}>
          <TrackMap ref={map} track={track} />
        </View>
      )}
      <ScrollView style={styles.sheet} contentContainerStyle={styles.content} tabIndex={0}>
        {hasMoved ? (
          <ReplayPanel track={track} map={map} />
        ) : (
          <Callout text="No movement was recorded on this walk, so there is nothing to replay." />
        )}
        <Divider />
        <Text variant="titleSmall" style={{ color: softInk }}>
          {timeText(walk.startedAt)} – {timeText(walk.endedAt)}
          {along}
        </Text>
        <WalkFigures walk={walk} />
        <WalkComparison walk={walk} />
        <SplitsTable track={track} />
        <WalkActions walkId={walk.id} />
      </ScrollView>
    </>
  );
}

export function WalkDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useWholeWalk(id);
  const now = useNow();
  const walk = query.data?.walk;
  return (
    <Page
      title={walk ? dayText(walk.startedAt, now) : 'Walk'}
      scroll={false}
      actions={
        walk && (
          <PageAction
            icon="export-variant"
            label="Export GPX"
            onPress={() => void attempt(() => exportWalk(id))}
          />
        )
      }
      footer={
        walk && (
          <ActionButton icon="repeat" onPress={() => router.navigate(`/again/${id}`)}>
            Walk again
          </ActionButton>
        )
      }
    >
      <Loaded query={query} missing="This walk was deleted.">
        {(whole) => <Detail {...whole} />}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  map: { height: '42%' },
  sheet: { flex: 1 },
  content: { padding: GUTTER, paddingTop: 10, gap: GUTTER },
});
