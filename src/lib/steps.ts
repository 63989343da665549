import { Pedometer } from 'expo-sensors';
import { AppState, Platform } from 'react-native';

import { within } from './within';

export interface StepCounter {
  /** The steps from the start of the walk until `t`, or null while that is not known. */
  read(t: number): Promise<number | null>;
  close(): void;
}

interface StepCounting {
  startT: number;
  /** What an earlier process had counted on this walk. */
  countedBefore: number;
  /** Called when there is something new to read. */
  onSteps: () => void;
}

const QUERY_WAIT_MS = 1000;

/** With `ask`, the system may first ask the user. Having a sensor says nothing about permission. */
export async function canCountSteps({ ask }: { ask: boolean }): Promise<boolean> {
  if (!(await Pedometer.isAvailableAsync())) return false;
  const { granted } = await (ask
    ? Pedometer.requestPermissionsAsync()
    : Pedometer.getPermissionsAsync());
  return granted;
}

/** iOS keeps a history, and answers for any span, also one in which the app was locked or dead. */
function askHistory({ startT, onSteps }: StepCounting): StepCounter {
  const watch = Pedometer.watchStepCount(onSteps);
  return {
    read: (t) =>
      within(QUERY_WAIT_MS, Pedometer.getStepCountAsync(new Date(startT), new Date(t))).then(
        ({ steps }) => steps,
        () => null,
      ),
    close: () => watch.remove(),
  };
}

/** Android tells only an app in front, and gives a count that can start again from 1 at any time. */
function keepCount({ countedBefore, onSteps }: StepCounting): StepCounter {
  let total = countedBefore;
  let lastCount = Infinity;
  let isFresh = false;
  const watch = Pedometer.watchStepCount(({ steps }) => {
    total += steps - (steps < lastCount ? 1 : lastCount);
    lastCount = steps;
    isFresh = true;
    onSteps();
  });
  const leaving = AppState.addEventListener('change', (state) => {
    if (state !== 'active') isFresh = false;
  });
  return {
    read: async () => (isFresh ? total : null),
    close() {
      watch.remove();
      leaving.remove();
    },
  };
}

/** Open one counter for a whole walk: on Android each new one starts from nothing. */
export function countSteps(counting: StepCounting): StepCounter {
  return Platform.OS === 'ios' ? askHistory(counting) : keepCount(counting);
}
