import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Walk } from '@core/model';
import { clockText, distanceIn, heightIn, paceIn } from '@core/units';
import { useSettings } from '@state/settings';
import { Figure, FigureRow } from '@ui/Figure';

/** A finished walk's figures. Steps show only if they were counted. */
export function WalkFigures({ walk }: { walk: Walk }): ReactElement {
  const units = useSettings((settings) => settings.units);
  const { distanceM, movingTimeS, steps, avgCadence } = walk;
  const lesser = [
    { label: 'Pace', amount: paceIn(units, movingTimeS, distanceM) },
    { label: 'Climb', amount: heightIn(units, walk.gainM) },
    { label: 'Total time', amount: { value: clockText(walk.elapsedS), unit: '' } },
  ];
  if (steps !== null)
    lesser.push({ label: 'Steps', amount: { value: steps.toLocaleString(), unit: '' } });
  if (avgCadence !== null)
    lesser.push({ label: 'Cadence', amount: { value: avgCadence.toFixed(0), unit: 'steps/min' } });
  return (
    <View style={styles.figures}>
      <FigureRow>
        <Figure label="Distance" size="large" amount={distanceIn(units, distanceM)} />
        <Figure label="Moving time" size="large" amount={clockText(movingTimeS)} />
      </FigureRow>
      <View style={styles.grid}>
        {lesser.map((figure) => (
          <View key={figure.label} style={styles.cell}>
            <Figure size="small" {...figure} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: 12 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  cell: { minWidth: '33.3%', paddingRight: 14 },
});
