import { bboxOf } from '@core/geo/bounds';
import { courseMarkers } from '@core/map/courseMarkers';
import type { MapLine, MapMarker } from '@core/map/scene';
import type { Course } from '@core/model';
import { reverseCourse } from '@core/route/reverse';
import { directionText, startText } from '@core/track/direction';
import { distanceIn, durationText, heightIn } from '@core/units';
import { WalkMap } from '@features/map/WalkMap';
import { useStartWalk } from '@features/walk/useStartWalk';
import { useCourseOfWalk, useKnownPosition } from '@state/history';
import { useSettings } from '@state/settings';
import { ActionButton } from '@ui/ActionButton';
import { Figure, FigureRow } from '@ui/Figure';
import { FloatingCard } from '@ui/FloatingCard';
import { Loaded } from '@ui/Loaded';
import { MapRail, RoundButton } from '@ui/MapRail';
import { goBack, Page } from '@ui/Page';
import { MiniProfile } from '@ui/ProfileChart';
import { usePalette } from '@ui/theme';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SegmentedButtons, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const CARD_MARGIN = 12;
/** Paper's segments are made as tall as a thumb needs, and given room for large text. */
const DIRECTIONS = [
  { value: 'recorded', label: 'As recorded' },
  { value: 'reversed', label: 'Reversed' },
].map((button) => ({
  ...button,
  labelStyle: { paddingVertical: 5, marginHorizontal: -10, maxWidth: 200 },
}));

function sceneOf(course: Course): { lines: MapLine[]; markers: MapMarker[] } {
  const { geometry: points, skips } = course;
  return {
    lines: [{ id: 'course', look: 'ahead', points, skips, arrows: true }],
    markers: courseMarkers(course),
  };
}

function Preview({ walkId, recorded }: { walkId: string; recorded: Course }): ReactElement {
  const units = useSettings((settings) => settings.units);
  const { softInk } = usePalette();
  const here = useKnownPosition();
  const insets = useSafeAreaInsets();
  const { start, starting, dialog } = useStartWalk();
  const [direction, setDirection] = useState('recorded');
  const [cardHeight, setCardHeight] = useState(0);
  const reversed = direction === 'reversed';
  const course = useMemo(
    () => (reversed ? reverseCourse(recorded) : recorded),
    [recorded, reversed],
  );
  const scene = useMemo(() => sceneOf(course), [course]);
  const camera = useMemo(() => ({ fit: bboxOf(recorded.geometry) }), [recorded]);
  const bottom = insets.bottom + CARD_MARGIN;

  return (
    <View style={styles.fill}>
      <WalkMap
        label="Map of the route, with arrows for its direction"
        {...scene}
        walker={here && { at: here }}
        camera={camera}
        padding={{ top: insets.top + 36, bottom: bottom + cardHeight }}
      />
      <MapRail side="left">
        <RoundButton icon="arrow-left" label="Back" onPress={goBack} />
      </MapRail>
      <FloatingCard
        style={[styles.card, { bottom }]}
        onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)}
      >
        <ScrollView contentContainerStyle={styles.content} tabIndex={0}>
          <Text role="heading" variant="titleMedium" numberOfLines={2}>
            {course.name}
          </Text>
          <FigureRow>
            <Figure size="small" label="Length" amount={distanceIn(units, course.lengthM)} />
            <Figure size="small" label="About" amount={durationText(course.estDurationS)} />
            <Figure
              size="small"
              label="Climb"
              amount={course.gainM === null ? 'No terrain data' : heightIn(units, course.gainM)}
            />
          </FigureRow>
          <Text aria-live="polite" variant="bodyMedium" style={{ color: softInk }}>
            {directionText(course)}
            {here ? ` ${startText(course, here, units)}` : ''}
            {course.skips.length > 0 ? ' The dotted part was skipped.' : ''}
          </Text>
          {course.elevationProfile && <MiniProfile profile={course.elevationProfile} />}
        </ScrollView>
        <SegmentedButtons value={direction} onValueChange={setDirection} buttons={DIRECTIONS} />
        <ActionButton
          icon="walk"
          loading={starting}
          onPress={() => start({ course, repeatsWalkId: walkId, reversed })}
        >
          Start
        </ActionButton>
      </FloatingCard>
      {dialog}
    </View>
  );
}

/** Shows where a repeat of a walk starts and which way it runs, before setting out. */
export function WalkAgainScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCourseOfWalk(id);
  if (query.data) return <Preview walkId={id} recorded={query.data} />;
  return (
    <Page title="Walk again">
      <Loaded query={query}>{() => null}</Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { position: 'absolute', left: CARD_MARGIN, right: CARD_MARGIN, maxHeight: '56%' },
  content: { gap: 10 },
});
