import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch, Text, TouchableRipple } from 'react-native-paper';

import { GUTTER, usePalette } from '@ui/theme';

interface SwitchRowProps {
  title: string;
  note: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row takes the tap, since the switch alone is small for a thumb. */
export function SwitchRow({
  title,
  note,
  value,
  disabled,
  onChange,
}: SwitchRowProps): ReactElement {
  const { softInk } = usePalette();
  return (
    <TouchableRipple
      accessible={false}
      tabIndex={-1}
      onPress={disabled ? undefined : () => onChange(!value)}
    >
      <View style={styles.row}>
        <View style={styles.words}>
          <Text variant="bodyLarge">{title}</Text>
          <Text variant="bodyMedium" style={{ color: softInk }}>
            {note}
          </Text>
        </View>
        <Switch aria-label={title} value={value} disabled={disabled} onValueChange={onChange} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  words: { flex: 1 },
});
