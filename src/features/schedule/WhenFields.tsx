import { dayText, timeText } from '@core/schedule';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { ActionButton } from '@ui/ActionButton';
import { usePalette } from '@ui/theme';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FormRow } from '@ui/FormRow';

export interface WhenFieldsProps {
  value: Date;
  onChange: (value: Date) => void;
}

function Part(props: WhenFieldsProps & { mode: 'date' | 'time'; label: string }): ReactElement {
  const { mode, label, value, onChange } = props;
  const { green } = usePalette();
  const { dark } = useTheme();
  const picker = { mode, value, onValueChange: (_: unknown, date: Date) => onChange(date) };
  const text = mode === 'date' ? dayText(value, new Date()) : timeText(value);
  // iOS has a control that sits in a form; Android has only a dialog.
  return (
    <FormRow label={label}>
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          {...picker}
          display="compact"
          accessibilityLabel={label}
          accentColor={green}
          themeVariant={dark ? 'dark' : 'light'}
        />
      ) : (
        <ActionButton
          mode="outlined"
          accessibilityLabel={`${label}: ${text}`}
          onPress={() => DateTimePickerAndroid.open(picker)}
        >
          {text}
        </ActionButton>
      )}
    </FormRow>
  );
}

/** The system's own date and time pickers. */
export function WhenFields(props: WhenFieldsProps): ReactElement {
  return (
    <>
      <Part {...props} mode="date" label="Date" />
      <Part {...props} mode="time" label="Time" />
    </>
  );
}
