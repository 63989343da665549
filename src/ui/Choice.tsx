import { FONT } from './fonts';
import { TOUCH, usePalette } from './theme';
import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FormRow } from './FormRow';

interface ChoiceProps<T> {
  label: string;
  value: T;
  options: readonly { value: T; label: string }[];
  onChange: (value: T) => void;
}

/** A labelled choice among a few values, in the system's own picker. */
export function Choice<T>({ label, value, options, onChange }: ChoiceProps<T>): ReactElement {
  const { ink, well } = usePalette();
  const colors = { color: ink, backgroundColor: well };
  // The picker's values pass through strings on some systems, so it is given the positions.
  return (
    <FormRow label={label}>
      <View style={styles.frame}>
        <Picker
          aria-label={label}
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={String(options.findIndex((option) => option.value === value))}
          onValueChange={(_, index) => onChange(options[index]!.value)}
          dropdownIconColor={ink}
          style={[styles.picker, colors]}
          itemStyle={[styles.wheel, { color: ink }]}
        >
          {options.map((option, index) => (
            <Picker.Item key={option.label} label={option.label} value={String(index)} />
          ))}
        </Picker>
      </View>
    </FormRow>
  );
}

const styles = StyleSheet.create({
  frame: { width: Platform.OS === 'web' ? 168 : 190, borderRadius: 12, overflow: 'hidden' },
  picker: {
    minHeight: TOUCH,
    fontFamily: FONT.regular,
    fontSize: 16,
    ...Platform.select({ web: { borderWidth: 0, paddingHorizontal: 8 } }),
  },
  wheel: { height: 2 * TOUCH, fontFamily: FONT.regular, fontSize: 16 },
});
