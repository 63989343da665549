import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import { clockText, distanceIn, spell } from '@core/units';
import { useRecording } from '@state/recording';
import { useSettings } from '@state/settings';
import { GUTTER, TOUCH, usePalette } from '@ui/theme';

import { STATUS_LOOKS } from './statusWords';
import { useLiveWalk } from './useLiveWalk';

/** The bar above the tabs while a walk is live. It also shows what needs the walker's attention. */
export function ReturnToWalk(): ReactElement | null {
  const live = useLiveWalk();
  const storageProblem = useRecording((view) => view.storageProblem);
  const units = useSettings((settings) => settings.units);
  const palette = usePalette();
  if (!live) return null;

  const { title, icon, ground, ink } = STATUS_LOOKS[live.status];
  const isOffRoute = live.progress?.phase === 'offRoute';
  const alarm = storageProblem ? 'Not being stored' : isOffRoute ? 'Off route' : null;
  let [backgroundColor, color] = [palette[ground], palette[ink]];
  if (live.status === 'walking') [backgroundColor, color] = [palette.green, palette.onGreen];
  if (alarm) [backgroundColor, color] = [palette.red, palette.onRed];
  return (
    <TouchableRipple
      role="button"
      aria-label={`Return to walk: ${alarm ?? title}`}
      onPress={() => router.navigate('/live')}
      style={{ backgroundColor }}
    >
      <View style={styles.bar}>
        <Icon source={alarm ? 'alert' : icon} size={20} color={color} />
        <Text variant="titleSmall" numberOfLines={1} style={[styles.title, { color }]}>
          {alarm ?? title}
        </Text>
        <Text variant="titleSmall" maxFontSizeMultiplier={1.15} style={[styles.figures, { color }]}>
          {spell(distanceIn(units, live.distanceM))} · {clockText(live.movingTimeS)}
        </Text>
        <Icon source="chevron-up" size={24} color={color} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
  },
  title: { flex: 1 },
  figures: { fontVariant: ['tabular-nums'] },
});
