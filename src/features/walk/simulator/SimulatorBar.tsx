import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { WALKING_MPS } from '@core/route/duration';
import { clockText } from '@core/units';
import { skipAhead, steer, useSimulation } from '@lib/simulator/simulation';
import type { Gait } from '@lib/simulator/stride';
import { Caption } from '@ui/Figure';
import { FloatingCard } from '@ui/FloatingCard';
import { TOUCH, usePalette } from '@ui/theme';

const GAITS: [Gait, string][] = [
  ['walk', 'Walk'],
  ['stand', 'Stand'],
  ['stray', 'Stray'],
];
const SPEEDS = [1, 10, 60];
const LEAPS: [metres: number, text: string][] = [
  [100, '100 m'],
  [1000, '1 km'],
];

interface KeyProps {
  text: string;
  label: string;
  chosen?: boolean;
  onPress: () => void;
}

function Key({ text, label, chosen, onPress }: KeyProps): ReactElement {
  const palette = usePalette();
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-pressed={chosen}
      onPress={onPress}
      style={[styles.key, chosen && { backgroundColor: palette.ink }]}
    >
      <Text variant="labelMedium" style={{ color: chosen ? palette.paper : palette.ink }}>
        {text}
      </Text>
    </TouchableRipple>
  );
}

/** Steers the simulated walker, and tells how far they have truly gone. */
export function SimulatorBar(): ReactElement | null {
  const run = useSimulation((simulation) => simulation.run);
  const { well, softInk } = usePalette();
  if (!run) return null;
  const nextSpeed = SPEEDS[(SPEEDS.indexOf(run.speed) + 1) % SPEEDS.length]!;
  return (
    <FloatingCard testID="simulator" style={[styles.bar, { backgroundColor: well }]}>
      <View style={styles.heading}>
        <Caption>Simulated walker</Caption>
        <Text testID="simulated-truth" variant="labelSmall" style={{ color: softInk }}>
          {Math.round(run.stride.walkedM)} m in {clockText(run.stride.seconds)}
        </Text>
      </View>
      <View style={styles.keys}>
        {GAITS.map(([gait, text]) => (
          <Key
            key={gait}
            text={text}
            label={`Simulate: ${gait}`}
            chosen={run.gait === gait}
            onPress={() => steer({ gait })}
          />
        ))}
        <Key
          text={`${run.speed}×`}
          label={`Simulation speed: ${run.speed}×`}
          onPress={() => steer({ speed: nextSpeed })}
        />
        {LEAPS.map(([metres, text]) => (
          <Key
            key={metres}
            text={`+${text}`}
            label={`Simulate: walk +${text}`}
            onPress={() => skipAhead(metres / WALKING_MPS, run.gait === 'stray' ? 'stray' : 'walk')}
          />
        ))}
      </View>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  bar: { padding: 4, paddingTop: 6, gap: 2 },
  heading: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 12 },
  keys: { flexDirection: 'row' },
  key: {
    flex: 1,
    height: TOUCH,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
