import type { RecordingEvent } from '@core/recording/events';
import { now } from '@lib/clock';
import { countSteps, type StepCounter } from '@lib/steps';

import { report } from './recordingSession';
import type { Session } from './recordingStorage';

const SAMPLE_EVERY_MS = 3000;

let counting: { walkId: string; counter: StepCounter; sampledT: number } | null = null;

/** The count at `t` as an event, or none if steps are not being counted. */
export async function stepsAt(t: number): Promise<RecordingEvent[]> {
  const asked = counting;
  const total = (await asked?.counter.read(t)) ?? null;
  return total === null || counting !== asked ? [] : [{ type: 'steps', t, total }];
}

/** Takes a reading if one is due. Fixes and steps call for it, since timers freeze in a pocket. */
export function sampleSteps(): void {
  const t = now();
  const asked = counting;
  if (!asked || Math.abs(t - asked.sampledT) < SAMPLE_EVERY_MS) return;
  asked.sampledT = t;
  void stepsAt(t).then((events) => {
    if (events.length > 0) void report(events);
    else asked.sampledT = 0;
  });
}

export function startCountingSteps({ walk, journal }: Session): void {
  if (counting?.walkId === walk.id) return;
  stopCountingSteps();
  const counter = countSteps({
    startT: Date.parse(walk.startedAt),
    countedBefore: journal.marks.stepTotal,
    onSteps: sampleSteps,
  });
  counting = { walkId: walk.id, counter, sampledT: 0 };
  sampleSteps();
}

export function stopCountingSteps(): void {
  counting?.counter.close();
  counting = null;
}
