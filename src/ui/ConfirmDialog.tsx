import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { ActionButton } from './ActionButton';
import { Prompt } from './Prompt';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  text: string;
  confirmLabel: string;
  destructive?: boolean;
  /** Called after `onDismiss`. */
  onConfirm: () => void;
  onDismiss: () => void;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { text, confirmLabel, destructive, onConfirm, ...frame } = props;
  const confirm = (): void => {
    frame.onDismiss();
    onConfirm();
  };
  const actions = (
    <>
      <ActionButton mode="text" onPress={frame.onDismiss}>
        Cancel
      </ActionButton>
      <ActionButton destructive={destructive} onPress={confirm}>
        {confirmLabel}
      </ActionButton>
    </>
  );
  return (
    <Prompt {...frame} actions={actions}>
      <Text variant="bodyLarge">{text}</Text>
    </Prompt>
  );
}
