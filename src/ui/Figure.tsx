import { spell, type Quantity } from '@core/units';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { FONT } from './fonts';
import { usePalette } from './theme';

const SIZES = { small: 18, medium: 24, large: 36 };

/** The small capital label over a figure or a section. */
export function Caption({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="labelSmall" style={[styles.caption, { color: usePalette().softInk }]}>
      {children}
    </Text>
  );
}

interface FigureProps {
  label: string;
  amount: Quantity | string;
  size?: keyof typeof SIZES;
}

/** Bold tabular numerals under a caption. A screen reader hears "Distance: 2.34 km". */
export function Figure({ label, amount, size = 'medium' }: FigureProps): ReactElement {
  const { value, unit } = typeof amount === 'string' ? { value: amount, unit: '' } : amount;
  const fontSize = SIZES[size];
  const unitStyle = { fontSize: Math.max(13, fontSize / 2), color: usePalette().softInk };
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${spell({ value, unit })}`}
      style={styles.figure}
    >
      <Caption>{label}</Caption>
      <Text numberOfLines={1} style={[styles.value, { fontSize, lineHeight: fontSize * 1.2 }]}>
        {value}
        {unit ? <Text style={[styles.unit, unitStyle]}>{` ${unit}`}</Text> : null}
      </Text>
    </View>
  );
}

/** Figures side by side. They wrap when the text is large or the screen narrow. */
export function FigureRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 10 },
  figure: { flexGrow: 1 },
  caption: { textTransform: 'uppercase', letterSpacing: 0.8 },
  value: { fontFamily: FONT.bold, fontVariant: ['tabular-nums'] },
  unit: { fontFamily: FONT.medium },
});
