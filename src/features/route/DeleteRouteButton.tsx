import { useState, type ReactElement } from 'react';

import { attempt } from '@state/notices';
import { deleteRoute } from '@state/routes';
import { ConfirmDialog } from '@ui/ConfirmDialog';
import { RoundButton } from '@ui/MapRail';
import { goBack } from '@ui/Page';

export function DeleteRouteButton({ id }: { id: string }): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <RoundButton icon="trash-can-outline" label="Delete route" onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        destructive
        title="Delete this route?"
        text="Its scheduled walks and their reminders go too. Walks that you recorded along it stay."
        confirmLabel="Delete"
        onConfirm={() => void attempt(() => deleteRoute(id).then(goBack))}
        onDismiss={() => setAsking(false)}
      />
    </>
  );
}
