import type { Walk } from '@core/model';
import { dayText } from '@core/schedule';
import { compareWalks } from '@core/track/comparison';
import { useOriginal } from '@state/history';
import { useSettings } from '@state/settings';
import { Caption } from '@ui/Figure';
import { FONT } from '@ui/fonts';
import { usePalette } from '@ui/theme';
import { useNow } from '@ui/useNow';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

/** A repeated walk beside its original. For any other walk it shows nothing. */
export function WalkComparison({ walk }: { walk: Walk }): ReactElement | null {
  const original = useOriginal(walk).data;
  const units = useSettings((settings) => settings.units);
  const palette = usePalette();
  const now = useNow();
  if (!original) return null;

  const { verdict, rows } = compareWalks(walk, original, units);
  const day = dayText(original.startedAt, now);
  return (
    <View testID="comparison" style={[styles.card, { backgroundColor: palette.well }]}>
      <View>
        <Text variant="titleMedium">{verdict}</Text>
        <Text variant="bodyMedium" style={{ color: palette.softInk }}>
          Original: {day}
          {walk.reversed ? ', the other way around' : ''}
        </Text>
      </View>
      <View aria-hidden style={styles.row}>
        <View style={styles.cell} />
        {['This walk', 'Original'].map((heading) => (
          <View key={heading} style={[styles.cell, styles.heading]}>
            <Caption>{heading}</Caption>
          </View>
        ))}
      </View>
      {rows.map((row) => (
        <View
          key={row.label}
          accessible
          role="group"
          aria-label={`${row.label}: ${row.now}, originally ${row.before}`}
          style={styles.row}
        >
          <Text style={styles.cell}>{row.label}</Text>
          <Text style={[styles.cell, styles.figure, styles.now]}>{row.now}</Text>
          <Text style={[styles.cell, styles.figure]}>{row.before}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 14, padding: 14, gap: 8 },
  row: { flexDirection: 'row', gap: 4 },
  cell: { flex: 1 },
  heading: { alignItems: 'flex-end' },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  now: { fontFamily: FONT.bold },
});
