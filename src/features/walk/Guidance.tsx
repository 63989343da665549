import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import type { RouteProgress } from '@core/following/progress';
import type { Course } from '@core/model';
import { useSettings } from '@state/settings';
import { FloatingCard } from '@ui/FloatingCard';
import { FONT } from '@ui/fonts';
import { usePalette } from '@ui/theme';

import { guidanceWords } from './guidanceWords';

const LOOKS = {
  approaching: { ground: 'card', ink: 'ink', icon: 'crosshairs-question' },
  onRoute: { ground: 'green', ink: 'onGreen', icon: 'walk' },
  skipping: { ground: 'card', ink: 'ink', icon: 'debug-step-over' },
  offRoute: { ground: 'red', ink: 'onRed', icon: 'alert' },
  arrived: { ground: 'greenWash', ink: 'onGreenWash', icon: 'flag-checkered' },
} as const;

/** The banner over a route: what is left, what comes next, or the way back. Its color says which. */
export function Guidance(props: { course: Course; progress: RouteProgress }): ReactElement {
  const { course, progress } = props;
  const { phase, wayBack, walkedM, remainingM } = progress;
  const palette = usePalette();
  const units = useSettings((settings) => settings.units);
  const { headline, detail, remaining } = guidanceWords(course, progress, units);
  const look = LOOKS[phase];
  const color = palette[look.ink];
  const done = walkedM / (walkedM + remainingM);
  return (
    <FloatingCard
      testID="live-guidance"
      style={[styles.banner, { backgroundColor: palette[look.ground] }]}
    >
      <View style={styles.message}>
        {/* The map keeps north up, so the arrow points as the line on the map does. */}
        <View style={{ transform: [{ rotate: `${Math.round(wayBack?.headingDeg ?? 0)}deg` }] }}>
          <Icon source={wayBack ? 'navigation' : look.icon} size={34} color={color} />
        </View>
        <View style={styles.words}>
          <Text
            // Only news is announced, not a distance that changes with every fix.
            key={phase}
            role={phase === 'offRoute' || phase === 'arrived' ? 'alert' : undefined}
            testID={headline ? undefined : 'live-remaining'}
            maxFontSizeMultiplier={1.1}
            style={[styles.headline, { color }]}
          >
            {headline ?? remaining}
          </Text>
          <Text variant="titleSmall" numberOfLines={2} style={[styles.figures, { color }]}>
            {detail}
          </Text>
        </View>
      </View>
      <View style={styles.message}>
        <View
          role="progressbar"
          aria-label="Share of the route walked"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(done * 100)}
          style={[styles.bar, { backgroundColor: `${color}38` }]}
        >
          <View style={[styles.done, { width: `${done * 100}%`, backgroundColor: color }]} />
        </View>
        {headline ? (
          <Text testID="live-remaining" variant="labelMedium" style={[styles.figures, { color }]}>
            {remaining}
          </Text>
        ) : null}
      </View>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  banner: { paddingTop: 10, paddingBottom: 12, gap: 8 },
  message: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
  headline: { fontFamily: FONT.bold, fontSize: 26, lineHeight: 31, fontVariant: ['tabular-nums'] },
  figures: { fontVariant: ['tabular-nums'] },
  bar: { flex: 1, height: 6, borderRadius: 3, overflow: 'hidden' },
  done: { height: 6, borderRadius: 3 },
});
