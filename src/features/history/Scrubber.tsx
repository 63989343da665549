import { clockText } from '@core/units';
import { TOUCH, usePalette } from '@ui/theme';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { ReplayClock } from './replayClock';

const THUMB = 22;
const RAIL = 6;
/** A screen reader or a keyboard crosses the walk in this many steps. */
const STEPS = 50;
const STEPS_BY_COMMAND: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowLeft: -1,
  End: STEPS,
  Home: -STEPS,
};

export function Scrubber({ clock }: { clock: ReplayClock }): ReactElement {
  const { store, durationS } = clock;
  const palette = usePalette();
  const [travel, setTravel] = useState(1);
  const step = useStore(store, ({ atS }) => Math.round((STEPS * atS) / durationS));
  const share = useSharedValue(0);
  useEffect(
    () => store.subscribe(({ atS }) => share.set(atS / durationS)),
    [store, share, durationS],
  );

  const gesture = useMemo(() => {
    const seek = ({ x }: { x: number }): void => clock.seek(((x - THUMB / 2) / travel) * durationS);
    // An upright drag is left to the page, which scrolls.
    const drag = Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).failOffsetY([-12, 12]);
    return Gesture.Race(
      drag.onStart(clock.pause).onUpdate(seek).onEnd(seek),
      Gesture.Tap().runOnJS(true).maxDuration(5000).maxDistance(12).onEnd(seek),
    );
  }, [clock, travel, durationS]);

  const obey = (command: string): void => {
    const steps = STEPS_BY_COMMAND[command];
    if (steps) clock.seek(((step + steps) * durationS) / STEPS);
  };
  const keyboard = { onKeyDown: (event: { key: string }) => obey(event.key) };
  const thumb = useAnimatedStyle(() => ({ transform: [{ translateX: share.get() * travel }] }));
  const played = useAnimatedStyle(() => ({
    transform: [{ translateX: (share.get() - 1) * travel }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label="Replay position"
        aria-valuemin={0}
        aria-valuemax={STEPS}
        aria-valuenow={step}
        aria-valuetext={`${clockText((step * durationS) / STEPS)} of ${clockText(durationS)}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={(event) => obey(event.nativeEvent.actionName)}
        {...keyboard}
        onLayout={(event) => setTravel(Math.max(1, event.nativeEvent.layout.width - THUMB))}
        collapsable={false}
        style={styles.scrubber}
      >
        <View style={[styles.rail, { backgroundColor: palette.rule }]}>
          <Animated.View style={[styles.played, { backgroundColor: palette.green }, played]} />
        </View>
        <Animated.View style={[styles.thumb, { backgroundColor: palette.green }, thumb]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scrubber: { flex: 1, height: TOUCH, justifyContent: 'center' },
  rail: {
    height: RAIL,
    marginHorizontal: THUMB / 2,
    borderRadius: RAIL / 2,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  played: { height: RAIL },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
    pointerEvents: 'none',
  },
});
