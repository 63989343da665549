import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from 'react-native-paper';
import { TOUCH, usePalette } from './theme';

interface ActionButtonProps extends Omit<ButtonProps, 'children'> {
  children: string;
  /** For an action that removes something. */
  destructive?: boolean;
}

/** Paper's button, filled unless told otherwise, and tall enough for a thumb. */
export function ActionButton(props: ActionButtonProps): ReactElement {
  const { mode = 'contained', destructive, style, ...rest } = props;
  const { red, onRed } = usePalette();
  const warning =
    mode === 'contained' ? { buttonColor: red, textColor: onRed } : { textColor: red };
  return (
    <Button
      mode={mode}
      accessibilityLabel={props.children}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={styles.label}
      {...(destructive && warning)}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: TOUCH / 2 },
  content: { minHeight: TOUCH },
  label: { fontSize: 15 },
});
