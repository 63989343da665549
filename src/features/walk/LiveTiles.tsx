import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { clockText, distanceIn, heightIn, paceIn, spell, type Quantity } from '@core/units';
import type { LiveWalk } from '@state/recordingView';
import { useSettings } from '@state/settings';
import { Caption } from '@ui/Figure';
import { FONT } from '@ui/fonts';
import { usePalette } from '@ui/theme';

/** In ems: "10:04:05" in the first row, and "1234 ft ↑999" in the second. */
const WIDEST_EM = { first: 4.1, second: 5 };

interface TileProps {
  label: string;
  amount: Quantity;
  size: number;
  /** A second, smaller figure: how it is written, and how it is read aloud. */
  aside?: [shown: string, spoken: string];
}

/** Its numerals already fill the column, so the system's text size does not enlarge them. */
function Tile({ label, amount, size, aside }: TileProps): ReactElement {
  const { softInk } = usePalette();
  const small = [styles.unit, { fontSize: Math.max(14, size * 0.45), color: softInk }];
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${spell(amount)}${aside ? `, ${aside[1]}` : ''}`}
      style={styles.tile}
    >
      <Caption>{label}</Caption>
      <Text
        testID={`live-${label.toLowerCase().replace(' ', '-')}`}
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.value, { fontSize: size, lineHeight: size * 1.12 }]}
      >
        {amount.value}
        {amount.unit ? (
          <Text allowFontScaling={false} style={small}>{` ${amount.unit}`}</Text>
        ) : null}
        {aside ? <Text allowFontScaling={false} style={small}>{`  ${aside[0]}`}</Text> : null}
      </Text>
    </View>
  );
}

/** The figures, as large as the card's width allows. Steps show only once some are counted. */
export function LiveTiles({ live }: { live: LiveWalk }): ReactElement {
  const { distanceM, movingTimeS, eleM, gainM, steps, cadence } = live;
  const units = useSettings((settings) => settings.units);
  const { rule, softInk } = usePalette();
  const [width, setWidth] = useState(300);
  const first = Math.floor(width / 2 / WIDEST_EM.first);
  const second = Math.floor(width / 2 / WIDEST_EM.second);
  const climb = heightIn(units, gainM);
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
      <View style={styles.row}>
        <Tile label="Pace" size={second} amount={paceIn(units, movingTimeS, distanceM)} />
        <Tile
          label="Elevation"
          size={second}
          amount={eleM === null ? { value: '–', unit: '' } : heightIn(units, eleM)}
          aside={[`+${spell(climb)}`, `climbed ${spell(climb)}`]}
        />
      </View>
      {steps !== null && (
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
  value: { fontFamily: FONT.bold, fontVariant: ['tabular-nums'] },
  unit: { fontFamily: FONT.medium },
  steps: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: 8 },
  count: { fontFamily: FONT.bold, fontSize: 19, fontVariant: ['tabular-nums'] },
});
