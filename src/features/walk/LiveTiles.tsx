import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { clockText, distanceIn, heightIn, paceIn, spell, type Quantity } from '@core/units';
import type { LiveWalk } from '@state/recordingView';
import { useSettings } from '@state/settings';
import { Caption } from '@ui/Figure';
import { FONT } from '@ui/fonts';
import { usePalette } from '@ui/theme';

/** In ems: "10:04:05" in the first row, and "18:05 /mi" with room to spare in the second. */
const WIDEST_EM = { first: 4.1, second: 5 };

interface TileProps {
  label: string;
  amount: Quantity;
  size: number;
  /** The height gained, set small beside the figure. */
  climb?: string;
}

/** Its numerals already fill the column, so the system's text size does not enlarge them. */
function Tile({ label, amount, size, climb }: TileProps): ReactElement {
  const { softInk, green } = usePalette();
  const small = { fontSize: Math.max(14, size * 0.45), color: softInk };
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${spell(amount)}${climb ? `, climbed ${climb}` : ''}`}
      style={styles.tile}
    >
      <Caption>{label}</Caption>
      <View style={styles.line}>
        <Text
          testID={`live-${label.toLowerCase().replace(' ', '-')}`}
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.value, { fontSize: size, lineHeight: size * 1.12 }]}
        >
          {amount.value}
          {amount.unit ? (
            <Text allowFontScaling={false} style={[styles.unit, small]}>{` ${amount.unit}`}</Text>
          ) : null}
        </Text>
        {climb ? (
          <Text allowFontScaling={false} style={[styles.value, small, { color: green }]}>
            <Icon
              source="arrow-top-right-thick"
              size={small.fontSize}
              color={green}
              allowFontScaling={false}
            />
            {climb}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

/** The figures, as large as the card's width allows. Steps show only once some are counted. */
export function LiveTiles({ live, folded }: { live: LiveWalk; folded: boolean }): ReactElement {
  const { distanceM, movingTimeS, eleM, gainM, steps, cadence } = live;
  const units = useSettings((settings) => settings.units);
  const { rule, softInk } = usePalette();
  const [width, setWidth] = useState(300);
  const first = Math.floor(width / 2 / WIDEST_EM.first);
  const second = Math.floor(width / 2 / WIDEST_EM.second);
  const soft = { color: softInk };
  return (
    <View
      style={styles.tiles}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <View style={styles.row}>
        <Tile label="Distance" size={first} amount={distanceIn(units, distanceM)} />
        <Tile
          label="Moving time"
          size={first}
          amount={{ value: clockText(movingTimeS), unit: '' }}
        />
      </View>
      {!folded && (
        <View style={styles.row}>
          <Tile label="Pace" size={second} amount={paceIn(units, movingTimeS, distanceM)} />
          <Tile
            label="Elevation"
            size={second}
            amount={eleM === null ? { value: '–', unit: '' } : heightIn(units, eleM)}
            climb={spell(heightIn(units, gainM))}
          />
        </View>
      )}
      {!folded && steps !== null && (
        <View style={[styles.row, styles.steps, { borderColor: rule }]}>
          <Text testID="live-steps" style={[styles.tile, styles.count]}>
            {steps.toLocaleString()}
            <Text variant="labelLarge" style={soft}>
              {' '}
              steps
            </Text>
          </Text>
          <Text testID="live-cadence" style={[styles.tile, styles.count]}>
            {cadence ?? '–'}
            <Text variant="labelLarge" style={soft}>
              {' '}
              steps/min
            </Text>
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: 8 },
  row: { flexDirection: 'row' },
  tile: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  value: { fontFamily: FONT.bold, fontVariant: ['tabular-nums'] },
  unit: { fontFamily: FONT.medium },
  steps: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: 8 },
  count: { fontFamily: FONT.bold, fontSize: 19, fontVariant: ['tabular-nums'] },
});
