import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HelperText, TextInput, type TextInputProps } from 'react-native-paper';

interface FieldProps extends Omit<TextInputProps, 'label' | 'error'> {
  label: string;
  /** What is wrong with the text, shown under it. */
  problem?: string;
}

/** A labelled text box. */
export function Field({ label, problem, ...rest }: FieldProps): ReactElement {
  return (
    <View>
      <TextInput mode="flat" label={label} aria-label={label} error={!!problem} {...rest} />
      {problem ? (
        <HelperText type="error" role="alert">
          {problem}
        </HelperText>
      ) : null}
    </View>
  );
}
