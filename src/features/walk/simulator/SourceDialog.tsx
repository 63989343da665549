import { useState, type ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { beginSimulation, endSimulation } from '@lib/simulator/simulation';
import { attempt } from '@state/notices';
import { ActionButton } from '@ui/ActionButton';
import { Prompt } from '@ui/Prompt';

import type { SourceDialogProps } from '../previewTools';
import { strollOnTheHeath } from './stroll';

/** Asks, in the browser preview, where a walk's fixes should come from. */
export function SourceDialog({ course, onChosen, onDismiss }: SourceDialogProps): ReactElement {
  const [preparing, setPreparing] = useState(false);

  async function simulate(): Promise<void> {
    setPreparing(true);
    const line = course?.geometry ?? (await attempt(strollOnTheHeath));
    if (!line) return onDismiss();
    beginSimulation(line, !course);
    onChosen();
  }
  function locate(): void {
    endSimulation();
    onChosen();
  }

  const actions = (
    <>
      <ActionButton mode="text" disabled={preparing} onPress={onDismiss}>
        Cancel
      </ActionButton>
      <ActionButton mode="text" disabled={preparing} onPress={locate}>
        My location
      </ActionButton>
      <ActionButton loading={preparing} disabled={preparing} onPress={simulate}>
        Simulated walker
      </ActionButton>
    </>
  );
  return (
    <Prompt
      visible
      title="Who is walking?"
      dismissable={!preparing}
      onDismiss={onDismiss}
      actions={actions}
    >
      <Text variant="bodyLarge">
        This is the browser preview. A simulated walker can{' '}
        {course ? 'follow the route' : 'stroll on Hampstead Heath'} for you, so that you can try a
        whole walk from your desk.
      </Text>
    </Prompt>
  );
}
