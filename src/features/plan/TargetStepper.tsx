import { useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';
import { Text } from 'react-native-paper';

import { counterpartText } from '@core/planning/targetField';
import { FONT } from '@ui/fonts';
import { GlyphButton } from '@ui/GlyphButton';
import { TOUCH, usePalette } from '@ui/theme';

import type { TargetField } from './useTargetField';

const NO_BREAK_SPACE = '\u00a0';
const UNIT_NAMES = { min: 'minutes', km: 'kilometers', mi: 'miles' };

interface TargetStepperProps {
  field: TargetField;
  /** False while a number may be only half typed. */
  showsProblem: boolean;
  onEditing: (editing: boolean) => void;
  onSubmit: () => void;
}

/** The amount, to be typed or stepped, with what it comes to or what is wrong with it. */
export function TargetStepper(props: TargetStepperProps): ReactElement {
  const { field, showsProblem, onEditing, onSubmit } = props;
  const { mode, text, units, reading } = field;
  const palette = usePalette();
  const input = useRef<TextInput>(null);
  const unit = mode === 'time' ? 'min' : units;
  const problem = showsProblem ? reading.problem : undefined;
  const inks = { color: palette.ink, borderColor: problem ? palette.red : palette.outline };
  return (
    <View style={styles.stepper}>
      <View style={styles.row}>
        <GlyphButton icon="minus" label={`Less ${mode}`} tonal onPress={() => field.step(-1)} />
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => input.current?.focus()}
          style={styles.amount}
        >
          <TextInput
            ref={input}
            aria-label={`${mode === 'time' ? 'Time' : 'Distance'} in ${UNIT_NAMES[unit]}`}
            value={text}
            onChangeText={field.type}
            onFocus={() => onEditing(true)}
            onBlur={() => onEditing(false)}
            onSubmitEditing={onSubmit}
            inputMode="decimal"
            enterKeyHint="search"
            selectTextOnFocus
            maxFontSizeMultiplier={1.2}
            selectionColor={palette.green}
            style={[styles.input, inks]}
          />
          <View style={styles.words}>
            <Text variant="titleMedium">{unit}</Text>
            {reading.value && (
              <Text variant="bodySmall" style={{ color: palette.softInk }}>
                about {counterpartText(reading.value, units).replaceAll(' ', NO_BREAK_SPACE)}
              </Text>
            )}
          </View>
        </Pressable>
        <GlyphButton icon="plus" label={`More ${mode}`} tonal onPress={() => field.step(1)} />
      </View>
      {problem && (
        <Text role="alert" variant="bodyMedium" style={[styles.problem, { color: palette.red }]}>
          {problem}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  amount: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  input: {
    width: 80,
    minHeight: TOUCH,
    padding: 0,
    borderBottomWidth: 1.5,
    textAlign: 'center',
    fontFamily: FONT.bold,
    fontSize: 32,
    fontVariant: ['tabular-nums'],
  },
  words: { flexShrink: 1, width: 88 },
  problem: { textAlign: 'center' },
});
