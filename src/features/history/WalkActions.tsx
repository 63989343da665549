import { ScheduleSheet } from '@features/schedule/ScheduleSheet';
import { keepAsRoute } from '@state/history';
import { attempt, notify } from '@state/notices';
import { removeWalk } from '@state/walks';
import { ActionButton } from '@ui/ActionButton';
import { ConfirmDialog } from '@ui/ConfirmDialog';
import { goBack } from '@ui/Page';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SaveAsRouteButton } from './SaveAsRouteButton';

export function WalkActions({ walkId }: { walkId: string }): ReactElement {
  const [open, setOpen] = useState<'schedule' | 'delete' | null>(null);
  const close = (): void => setOpen(null);

  async function remove(): Promise<void> {
    await removeWalk(walkId);
    goBack();
    notify('Walk deleted.');
  }

  return (
    <View style={styles.actions}>
      <SaveAsRouteButton walkId={walkId} style={styles.action} />
      <ActionButton
        mode="outlined"
        icon="calendar-clock"
        style={styles.action}
        onPress={() => setOpen('schedule')}
      >
        Schedule
      </ActionButton>
      <ActionButton
        destructive
        mode="text"
        icon="delete-outline"
        style={styles.last}
        onPress={() => setOpen('delete')}
      >
        Delete
      </ActionButton>
      <ScheduleSheet
        visible={open === 'schedule'}
        onDismiss={close}
        getRouteId={async () => (await keepAsRoute(walkId)).id}
      />
      <ConfirmDialog
        destructive
        visible={open === 'delete'}
        title="Delete this walk?"
        text="Its track and figures are removed for good. A route saved from it stays."
        confirmLabel="Delete walk"
        onConfirm={() => void attempt(remove)}
        onDismiss={close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
  last: { width: '100%' },
});
