import type { Replay } from '@core/track/replay';
import { clockText, distanceIn, heightIn, paceIn } from '@core/units';
import { useSettings } from '@state/settings';
import { Figure } from '@ui/Figure';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { ReplayClock } from './replayClock';

const PAIR_WIDTH = 170;

/** The walk's figures at the replay's position. They change once for each second of the walk. */
export function ReplayFigures({
  replay,
  clock,
}: {
  replay: Replay;
  clock: ReplayClock;
}): ReactElement {
  const units = useSettings((settings) => settings.units);
  const { fontScale } = useWindowDimensions();
  const shownS = useStore(clock.store, ({ atS }) =>
    atS < replay.durationS ? Math.floor(atS) : atS,
  );
  const { distanceM, ele, lately } = replay.momentAt(shownS);
  const figures = [
    { label: 'Time', amount: clockText(shownS) },
    { label: 'So far', amount: distanceIn(units, distanceM) },
    { label: 'Pace here', amount: paceIn(units, lately.seconds, lately.metres) },
    { label: 'Height', amount: ele === null ? '–' : heightIn(units, ele) },
  ];
  return (
    <View testID="replay-figures" style={styles.row}>
      {[figures.slice(0, 2), figures.slice(2)].map((pair, i) => (
        <View key={i} style={[styles.pair, { flexBasis: PAIR_WIDTH * fontScale }]}>
          {pair.map((figure) => (
            <View key={figure.label} style={styles.cell}>
              <Figure size="small" {...figure} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

// Cells of a fixed share keep the figures from shifting as they change, and wrap two by two.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  pair: { flexDirection: 'row', flexGrow: 1 },
  cell: { flex: 1 },
});
