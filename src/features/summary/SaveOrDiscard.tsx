import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { allowanceText } from '@core/entitlement';
import type { Walk } from '@core/model';
import { attempt } from '@state/notices';
import { saveWalk, useSaveAllowance } from '@state/saving';
import { removeWalk } from '@state/walks';
import { ActionButton } from '@ui/ActionButton';
import { ConfirmDialog } from '@ui/ConfirmDialog';
import { usePalette } from '@ui/theme';

const toHistory = (): void => router.dismissTo('/history');

/** The choice that ends a walk, under how many free saves are left. */
export function SaveOrDiscard({ walk }: { walk: Walk }): ReactElement {
  const allowance = useSaveAllowance().data;
  const { softInk, amber } = usePalette();
  const [asking, setAsking] = useState(false);
  const saving = useRef(false);

  async function save(): Promise<void> {
    if (saving.current) return;
    saving.current = true;
    const outcome = await attempt(() => saveWalk(walk.id));
    saving.current = false;
    if (outcome === 'saved') toHistory();
    if (outcome === 'limit') router.navigate(`/paywall?walkId=${walk.id}`);
  }
  async function discard(): Promise<void> {
    await removeWalk(walk.id);
    router.dismissTo('/walk');
  }

  // A purchase can save the walk while this screen is open.
  if (walk.state === 'saved')
    return (
      <ActionButton icon="check" onPress={toHistory}>
        Saved to History
      </ActionButton>
    );

  const isFull = allowance?.left === 0;
  return (
    <>
      {allowance && (
        <Text variant="labelLarge" style={[styles.limit, { color: isFull ? amber : softInk }]}>
          {allowanceText(allowance)}
          {isFull ? '. To save this one, subscribe or delete an old walk.' : ''}
        </Text>
      )}
      <View style={styles.choices}>
        <ActionButton mode="outlined" destructive onPress={() => setAsking(true)}>
          Discard
        </ActionButton>
        <ActionButton style={styles.save} onPress={save}>
          Save
        </ActionButton>
      </View>
      <ConfirmDialog
        visible={asking}
        title="Discard this walk?"
        text="Its track and figures will be gone for good."
        confirmLabel="Discard walk"
        destructive
        onConfirm={() => void attempt(discard)}
        onDismiss={() => setAsking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  limit: { textAlign: 'center' },
  choices: { flexDirection: 'row', gap: 8 },
  save: { flex: 1 },
});
