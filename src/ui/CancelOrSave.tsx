import type { ReactElement } from 'react';
import { ActionButton } from './ActionButton';

interface CancelOrSaveProps {
  onCancel: () => void;
  onSave: () => void;
  saving?: boolean;
}

/** The actions of a `Prompt` that holds a form. */
export function CancelOrSave({ onCancel, onSave, saving }: CancelOrSaveProps): ReactElement {
  return (
    <>
      <ActionButton mode="text" onPress={onCancel}>
        Cancel
      </ActionButton>
      <ActionButton loading={saving} onPress={onSave}>
        Save
      </ActionButton>
    </>
  );
}
