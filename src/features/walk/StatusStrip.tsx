import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import type { LiveWalk } from '@state/recordingView';
import { FONT } from '@ui/fonts';
import { CARD_RADIUS, GUTTER, TOUCH, usePalette } from '@ui/theme';

import { STATUS_LOOKS, statusNote } from './statusWords';

const LIT_BARS = { none: 0, poor: 1, fair: 2, good: 3 };

interface StatusStripProps {
  live: LiveWalk;
  folded: boolean;
  onFold: (folded: boolean) => void;
}

/** The band along the top of the figures: what the recorder is doing, and how well it can see. */
export function StatusStrip({ live, folded, onFold }: StatusStripProps): ReactElement {
  const palette = usePalette();
  const { title, icon, ground, ink } = STATUS_LOOKS[live.status];
  const color = palette[ink];
  return (
    <View style={[styles.strip, { backgroundColor: palette[ground] }]}>
      <Icon source={icon} size={20} color={color} />
      <Text
        testID="live-status"
        maxFontSizeMultiplier={1.2}
        aria-live="polite"
        style={[styles.title, { color }]}
      >
        {title}
      </Text>
      <Text
        testID="live-gps"
        maxFontSizeMultiplier={1.1}
        variant="labelLarge"
        style={[styles.note, { color }]}
      >
        {statusNote(live)}
      </Text>
      <View aria-hidden style={styles.bars}>
        {[1, 2, 3].map((bar) => (
          <View
            key={bar}
            style={[
              styles.bar,
              { height: 2 + 4 * bar, backgroundColor: color },
              bar > LIT_BARS[live.gps] && styles.unlit,
            ]}
          />
        ))}
      </View>
      <TouchableRipple
        borderless
        role="button"
        aria-label={folded ? 'Show all figures' : 'Show more map'}
        onPress={() => onFold(!folded)}
        style={styles.fold}
      >
        <Icon
          source={folded ? 'unfold-more-horizontal' : 'unfold-less-horizontal'}
          size={22}
          color={color}
        />
      </TouchableRipple>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: GUTTER,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  title: { fontFamily: FONT.bold, fontSize: 16 },
  note: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 1 },
  // A full-size target, of which the band shows the middle.
  fold: {
    width: TOUCH,
    height: TOUCH,
    marginVertical: -4,
    marginLeft: -6,
    borderRadius: TOUCH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unlit: { opacity: 0.25 },
});
