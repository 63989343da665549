import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import type { Target } from '@core/model';
import { TOUCH, usePalette } from '@ui/theme';

const MODES = [
  { mode: 'time', label: 'Time', icon: 'clock-outline' },
  { mode: 'distance', label: 'Distance', icon: 'map-marker-distance' },
] as const;

interface ModeSwitchProps {
  value: Target['mode'];
  onChange: (mode: Target['mode']) => void;
}

/** The two tabs along the top of the planning card. */
export function ModeSwitch({ value, onChange }: ModeSwitchProps): ReactElement {
  const { green, softInk, rule } = usePalette();
  return (
    <View role="radiogroup" aria-label="Plan by" style={[styles.tabs, { borderColor: rule }]}>
      {MODES.map(({ mode, label, icon }) => {
        const chosen = mode === value;
        const color = chosen ? green : softInk;
        return (
          <TouchableRipple
            key={mode}
            role="radio"
            aria-label={label}
            aria-checked={chosen}
            onPress={() => onChange(mode)}
            style={styles.tab}
          >
            <View style={styles.face}>
              <Icon source={icon} size={20} color={color} />
              <Text variant="titleSmall" style={{ color }}>
                {label}
              </Text>
              {chosen && <View style={[styles.mark, { backgroundColor: green }]} />}
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderBottomWidth: 1 },
  tab: { flex: 1, alignItems: 'center' },
  face: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: 6, paddingInline: 4 },
  mark: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
});
