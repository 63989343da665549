import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { LatLon } from '@core/model';
import { Refusal } from '@core/refusal';
import { attempt } from '@state/notices';
import { cancelSearch, prepareSearch, searchLoops, usePlanning } from '@state/planning';
import { useStart } from '@state/planningStart';
import { changeSettings, useSettings } from '@state/settings';
import { ActionButton } from '@ui/ActionButton';
import { Callout } from '@ui/Callout';

import { ModeSwitch } from './ModeSwitch';
import { SearchProgress } from './SearchProgress';
import { TargetStepper } from './TargetStepper';
import { useTargetField } from './useTargetField';

const NO_LOOPS = 'No loops found; try another start or target.';

interface TargetFormProps {
  start: LatLon;
  editing: boolean;
  onEditing: (editing: boolean) => void;
}

export function TargetForm({ start, editing, onEditing }: TargetFormProps): ReactElement {
  const field = useTargetField();
  const searching = usePlanning(({ progress }) => progress !== null);
  const locating = useStart((state) => state.locating && !state.chosen);
  const lastTarget = useSettings((settings) => settings.lastTarget);
  const chosen = useStart((state) => state.chosen);
  const [tried, setTried] = useState<{ request: string; failure?: string }>();

  // What was said of one request is not said of the next.
  const request = JSON.stringify([chosen, field.mode, field.text]);
  const verdict = tried?.request === request ? tried : undefined;

  useEffect(() => prepareSearch(start, lastTarget), [start, lastTarget]);
  useEffect(() => cancelSearch, [field.mode, field.text]);

  async function find(): Promise<void> {
    const target = field.reading.value;
    setTried({ request });
    if (!target) return;
    Keyboard.dismiss();
    try {
      const outcome = await searchLoops(target);
      if (outcome === 'none') throw new Refusal(NO_LOOPS);
      if (outcome !== 'found') return;
      router.navigate('/loops');
      await changeSettings({ lastTarget: target });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      setTried({ request, failure: error.message });
    }
  }
  const submit = (): void => void attempt(find);

  return (
    <>
      <ModeSwitch value={field.mode} onChange={field.switchTo} />
      <View style={styles.body}>
        <TargetStepper
          field={field}
          showsProblem={!editing || verdict !== undefined}
          onEditing={onEditing}
          onSubmit={submit}
        />
        {verdict?.failure && <Callout tone="warning" text={verdict.failure} />}
        {searching ? (
          <SearchProgress text={locating ? 'Finding your location…' : 'Finding loops…'} />
        ) : (
          <ActionButton icon="magnify" onPress={submit}>
            Find loops
          </ActionButton>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ body: { padding: 12, gap: 12 } });
