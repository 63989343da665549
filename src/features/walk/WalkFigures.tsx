import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Walk } from '@core/model';
import { clockText, distanceIn, heightIn, paceIn } from '@core/units';
import { useSettings } from '@state/settings';
import { Figure } from '@ui/Figure';

/** A finished walk's figures. Steps show only if they were counted. */
export function WalkFigures({ walk }: { walk: Walk }): ReactElement {
  const units = useSettings((settings) => settings.units);
  const { distanceM, movingTimeS, steps, avgCadence } = walk;
  const figures = [
    { label: 'Distance', amount: distanceIn(units, distanceM) },
    { label: 'Moving time', amount: clockText(movingTimeS) },
    { label: 'Pace', amount: paceIn(units, movingTimeS, distanceM) },
    { label: 'Climb', amount: heightIn(units, walk.gainM) },
    { label: 'Total time', amount: clockText(walk.elapsedS) },
    steps !== null && { label: 'Steps', amount: steps.toLocaleString() },
    avgCadence !== null && {
      label: 'Cadence',
      amount: { value: String(Math.round(avgCadence)), unit: '/min' },
    },
  ];
  return (
    <View style={styles.grid}>
      {figures.map(
        (figure) =>
          figure && (
            <View key={figure.label} style={styles.cell}>
              <Figure {...figure} />
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 14 },
  cell: { minWidth: '33.3%', paddingRight: 8 },
});
