import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BUNDLED_AREA } from '@core/area/bundled';
import { courseMarkers } from '@core/map/courseMarkers';
import type { MapCamera } from '@core/map/scene';
import { WalkMap } from '@features/map/WalkMap';
import type { LiveWalk } from '@state/recordingView';
import { ActionButton } from '@ui/ActionButton';
import { RoundButton } from '@ui/MapRail';
import { Prompt } from '@ui/Prompt';
import { GUTTER, TOUCH, usePalette } from '@ui/theme';

import { Guidance } from './Guidance';
import { LiveCard } from './LiveCard';
import { followingCamera, liveLines, overviewCamera } from './liveScene';
import { LiveWarning } from './LiveWarning';
import { SimulatorBar } from './previewTools';
import { WalkOptions } from './WalkOptions';

const MARGIN = 12;
const GAP = 8;
const WALKING_ZOOM = 16;
const RAIL_HEIGHT = 3 * TOUCH + 2 * GAP;

/** The map follows the walker, or stays where the user or the overview button has put it. */
type Framing = { following: true; zoom?: number } | { following: false; camera: MapCamera | null };

const FOLLOW: Framing = { following: true, zoom: WALKING_ZOOM };

/** The tabs, whichever screen the walk was started from. */
const minimize = (): void => (router.canDismiss() ? router.dismissAll() : router.replace('/walk'));

export function LiveWalkView({ live }: { live: LiveWalk }): ReactElement {
  const { course, progress } = live;
  const insets = useSafeAreaInsets();
  const { paper } = usePalette();
  const [framing, setFraming] = useState<Framing>(FOLLOW);
  const [showsOptions, setShowsOptions] = useState(false);
  const [height, setHeight] = useState(0);
  const [covered, setCovered] = useState({ top: 0, bottom: 0 });
  const markers = useMemo(() => (course ? courseMarkers(course) : []), [course]);

  const camera = framing.following
    ? (followingCamera(live, framing.zoom) ??
      overviewCamera(live) ?? { centre: BUNDLED_AREA.centre })
    : framing.camera;
  // A zoom chosen by hand is kept on recentering. A second tap gives the usual one back.
  const isMovedByHand = !framing.following && framing.camera === null;
  const isOverview = !framing.following && framing.camera !== null;
  const top = insets.top + MARGIN + covered.top;
  const bottom = insets.bottom + MARGIN + covered.bottom;
  // With little map to spare, only two buttons show, side by side and clear of the walker.
  const isCramped = height - top - bottom < RAIL_HEIGHT + 5 * GAP;
  const frame = { paddingTop: insets.top + MARGIN, paddingBottom: insets.bottom + MARGIN };

  return (
    <View
      style={[styles.screen, { backgroundColor: paper }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <WalkMap
        label="Map of your walk"
        lines={liveLines(live)}
        markers={markers}
        walker={live.walker}
        camera={camera}
        padding={{ top, bottom, right: isOverview ? TOUCH : 0 }}
        onUserMove={() => setFraming({ following: false, camera: null })}
      />
      <View style={[styles.overlay, frame]}>
        <View
          onLayout={({ nativeEvent: { layout } }) =>
            setCovered((was) => ({ ...was, top: layout.height }))
          }
        >
          {course && progress && <Guidance course={course} progress={progress} />}
        </View>
        <View style={[styles.buttons, course && styles.underBanner]}>
          <RoundButton icon="chevron-down" label="Minimize" onPress={minimize} />
          <View style={[styles.rail, isCramped && styles.lying]}>
            <RoundButton
              icon="cog-outline"
              label="Walk settings"
              onPress={() => setShowsOptions(true)}
            />
            {!isCramped && (
              <RoundButton
                icon="fit-to-screen-outline"
                label={course ? 'Show the whole route' : 'Show the whole walk'}
                onPress={() => setFraming({ following: false, camera: overviewCamera(live) })}
              />
            )}
            <RoundButton
              icon={framing.following ? 'crosshairs-gps' : 'crosshairs'}
              label="Recenter"
              active={framing.following}
              onPress={() => setFraming(isMovedByHand ? { following: true } : FOLLOW)}
            />
          </View>
        </View>
        <View
          style={styles.bottom}
          onLayout={({ nativeEvent: { layout } }) =>
            setCovered((was) => ({ ...was, bottom: layout.height }))
          }
        >
          <ScrollView style={styles.extras} contentContainerStyle={styles.extrasContent}>
            <LiveWarning live={live} />
            {SimulatorBar && <SimulatorBar />}
          </ScrollView>
          <LiveCard live={live} />
        </View>
      </View>
      <Prompt
        visible={showsOptions}
        title="Walk settings"
        onDismiss={() => setShowsOptions(false)}
        actions={<ActionButton onPress={() => setShowsOptions(false)}>Done</ActionButton>}
      >
        <View style={styles.options}>
          <WalkOptions />
        </View>
      </Prompt>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { flex: 1, paddingHorizontal: MARGIN, pointerEvents: 'box-none' },
  buttons: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    paddingBottom: GAP,
    pointerEvents: 'box-none',
  },
  underBanner: { paddingTop: GAP },
  rail: { gap: GAP, pointerEvents: 'box-none' },
  lying: { flexDirection: 'row-reverse' },
  bottom: { flexShrink: 1, pointerEvents: 'box-none' },
  // Wider than its cards, so that it does not clip their shadows.
  extras: { flexGrow: 0, marginHorizontal: -MARGIN },
  extrasContent: { paddingHorizontal: MARGIN, paddingVertical: GAP, gap: GAP },
  options: { marginHorizontal: -GUTTER },
});
