import { Redirect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';

import { timeText, whenText } from '@core/schedule';
import { SaveAsRouteButton } from '@features/history/SaveAsRouteButton';
import { TrackMap } from '@features/history/TrackMap';
import { WalkComparison } from '@features/history/WalkComparison';
import { SplitsTable } from '@features/walk/SplitsTable';
import { WalkFigures } from '@features/walk/WalkFigures';
import { setWalkAside, useWholeWalk, type WholeWalk } from '@state/walks';
import { Callout } from '@ui/Callout';
import { Loaded } from '@ui/Loaded';
import { Page } from '@ui/Page';
import { CARD_RADIUS, GUTTER, usePalette } from '@ui/theme';
import { useNow } from '@ui/useNow';

import { SaveOrDiscard } from './SaveOrDiscard';

function Summary({ walk, track, course }: WholeWalk): ReactElement {
  const { softInk } = usePalette();
  const now = useNow();
  return (
    <View style={styles.summary}>
      {track.length > 0 && (
        <View style={styles.map}>
          <TrackMap track={track} />
        </View>
      )}
      <View>
        <Text variant="headlineSmall">
          {course ? `${course.name}${walk.reversed ? ', reversed' : ''}` : 'Free walk'}
        </Text>
        <Text variant="bodyMedium" style={{ color: softInk }}>
          {whenText(walk.startedAt, now)} – {timeText(walk.endedAt)}
        </Text>
      </View>
      {track.length === 0 && (
        <Callout
          tone="warning"
          text="No position was recorded. GPS needs a view of the sky, and can take a minute to find you."
        />
      )}
      <WalkFigures walk={walk} />
      <WalkComparison walk={walk} />
      <Divider />
      <SplitsTable track={track} />
      {walk.distanceM > 0 && <SaveAsRouteButton walkId={walk.id} />}
    </View>
  );
}

export function SummaryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useWholeWalk(id);
  const navigation = useNavigation();
  useEffect(
    // If this write fails, the next launch merely opens the summary once more.
    () => navigation.addListener('beforeRemove', () => void setWalkAside(id).catch(() => {})),
    [navigation, id],
  );

  const walk = query.data?.walk;
  if (walk?.state === 'recording' || walk?.state === 'paused') return <Redirect href="/live" />;
  return (
    <Page title="Walk summary" footer={walk && <SaveOrDiscard walk={walk} />}>
      <Loaded query={query} missing="This walk was discarded.">
        {(whole) => <Summary {...whole} />}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: GUTTER, gap: GUTTER },
  // Only a picture here: a map that could be dragged would keep the page from scrolling.
  map: { aspectRatio: 1.45, borderRadius: CARD_RADIUS, overflow: 'hidden', pointerEvents: 'none' },
});
