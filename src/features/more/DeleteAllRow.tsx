import { deleteAllData } from '@state/erase';
import { attempt, notify } from '@state/notices';
import { ConfirmDialog } from '@ui/ConfirmDialog';
import { ListRow } from '@ui/ListRow';
import { useState, type ReactElement } from 'react';

export function DeleteAllRow(): ReactElement {
  const [step, setStep] = useState<'idle' | 'asking' | 'deleting'>('idle');

  async function deleteAll(): Promise<void> {
    setStep('deleting');
    await attempt(() => deleteAllData().then(() => notify('All data was deleted.')));
    setStep('idle');
  }

  return (
    <>
      <ListRow
        destructive
        icon="trash-can-outline"
        title="Delete all data"
        note={step === 'deleting' ? 'Deleting…' : undefined}
        end={null}
        onPress={() => step === 'idle' && setStep('asking')}
      />
      <ConfirmDialog
        visible={step === 'asking'}
        destructive
        title="Delete all data?"
        text={
          'This removes your walks, including one in progress, and your routes, places, goals, ' +
          'schedule, settings and downloaded areas. It cannot be undone.\n\n' +
          'A subscription is not canceled: Restore purchases brings it back.'
        }
        confirmLabel="Delete everything"
        onConfirm={() => void deleteAll()}
        onDismiss={() => setStep('idle')}
      />
    </>
  );
}
