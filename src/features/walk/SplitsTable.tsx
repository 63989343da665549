import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { Split, TrackPoint } from '@core/model';
import { cutSplits } from '@core/recording/splits';
import { clockText, distanceIn, heightIn, METRES_PER_UNIT, paceIn, spell } from '@core/units';
import { useSettings } from '@state/settings';
import { Caption } from '@ui/Figure';
import { FONT } from '@ui/fonts';
import { usePalette } from '@ui/theme';

const UNIT_NAMES = { km: 'Kilometer', mi: 'Mile' };

const speedOf = ({ distanceM, durationS }: Split): number => distanceM / Math.max(1, durationS);

/** A row for each kilometer or mile, and one for the rest. A longer bar is a quicker pace. */
export function SplitsTable({ track }: { track: readonly TrackPoint[] }): ReactElement | null {
  const units = useSettings((settings) => settings.units);
  const { green, well, softInk, rule } = usePalette();
  const unitM = METRES_PER_UNIT[units];
  const splits = useMemo(() => cutSplits(track, unitM), [track, unitM]);
  if (splits.length === 0) return null;

  const quickest = Math.max(...splits.map(speedOf)) || 1;
  const soft = { color: softInk };
  return (
    <View testID="splits">
      <Text variant="titleMedium" role="heading">
        Splits
      </Text>
      <View aria-hidden style={styles.row}>
        <View style={styles.name}>
          <Caption>{units}</Caption>
        </View>
        <View style={styles.pace}>
          <Caption>Pace</Caption>
        </View>
        <View style={styles.number}>
          <Caption>Time</Caption>
        </View>
        <View style={styles.number}>
          <Caption>Climb</Caption>
        </View>
      </View>
      {splits.map((split) => {
        const part = split.distanceM < unitM ? distanceIn(units, split.distanceM) : null;
        const name = part ? `Last ${spell(part)}` : `${UNIT_NAMES[units]} ${split.km}`;
        const time = clockText(split.durationS);
        const pace = paceIn(units, split.durationS, split.distanceM);
        const climb = spell(heightIn(units, split.gainM));
        const width = `${(100 * speedOf(split)) / quickest}%` as const;
        return (
          <View
            key={split.km}
            accessible
            role="group"
            aria-label={`${name}: time ${time}, pace ${spell(pace)}, climb ${climb}`}
            style={[styles.row, styles.ruled, { borderColor: rule }]}
          >
            <Text style={[styles.name, styles.figure, soft]}>{part?.value ?? split.km}</Text>
            <View style={styles.pace}>
              <Text style={[styles.figure, styles.strong]}>{pace.value}</Text>
              <View style={[styles.bar, { backgroundColor: well }]}>
                <View style={[styles.filled, { width, backgroundColor: green }]} />
              </View>
            </View>
            <View style={styles.number}>
              <Text style={styles.figure}>{time}</Text>
            </View>
            <View style={styles.number}>
              <Text style={[styles.figure, soft]}>{climb}</Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 8 },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  name: { width: 44 },
  pace: { flex: 2, flexDirection: 'row', alignItems: 'center', gap: 8 },
  number: { flex: 1, minWidth: 62, alignItems: 'flex-end' },
  figure: { fontSize: 15, fontVariant: ['tabular-nums'] },
  strong: { fontFamily: FONT.bold },
  bar: { flex: 1, height: 8, borderRadius: 4 },
  filled: { height: 8, borderRadius: 4 },
});
