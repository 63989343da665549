// The one queue through which fixes and commands reach the recorder, in any kind of runtime.
import pLimit from 'p-limit';

import type { RecordingEvent } from '@core/recording/events';
import { summarize } from '@core/recording/readout';
import { LATENESS_MS, phaseOf, type Effects } from '@core/recording/recording';
import { messageOf } from '@core/refusal';
import { marksAfter, NO_MARKS, stepJournal } from '@core/session/journal';
import { withDatabase } from '@data/database';
import { deleteRecording } from '@data/recording';
import { now } from '@lib/clock';
import { stopFixes } from '@lib/locationFeed';
import { buzz } from '@lib/vibration';
import { say } from '@lib/voice';

import { loadSession, loadTerrain, storeStep, type Session } from './recordingStorage';
import { hideSession, showStep, showStorageProblem } from './recordingView';
import { markScheduledDone } from './schedule';
import { reloadSettings, useSettings } from './settings';
import { changed } from './stored';

const inTurn = pLimit(1);
/** Only a cache: it is undefined in a new runtime, and then read from the database. */
let current: Session | null | undefined;
let closingTimer: ReturnType<typeof setTimeout> | undefined;

export function isLive(session: Session): boolean {
  return phaseOf(session.journal.state) !== 'finished';
}

/** Runs `work` alone on the recording. The functions below may be called only from within it. */
export function withSession<T>(work: (session: Session | null) => Promise<T>): Promise<T> {
  return inTurn(async () => {
    if (current === undefined) {
      await reloadSettings();
      current = await loadSession();
    }
    return work(current);
  });
}

export function replaceSession(session: Session | null): void {
  clearTimeout(closingTimer);
  hideSession();
  current = session;
}

function endOf({ journal, context }: Session): number {
  return summarize(journal.state, context).endT;
}

/**
 * Stops the location task unless a walk needs it. A finished walk needs it a little longer, since
 * stopping it would cancel fixes that the system has taken and not yet delivered.
 */
export async function releaseIfIdle(): Promise<void> {
  if (current && isLive(current)) return;
  const waitMs = current ? endOf(current) + LATENESS_MS - now() : 0;
  clearTimeout(closingTimer);
  // Beyond the upper bound, the phone's clock has been put back.
  if (waitMs > 0 && waitMs <= 2 * LATENESS_MS) {
    // Where timers are frozen, the next fix comes here instead.
    closingTimer = setTimeout(() => void withSession(releaseIfIdle).catch(() => {}), waitMs);
    return;
  }
  await stopFixes();
  if (current) await withDatabase(deleteRecording);
  current = null;
}

/** Neither may hold up or harm the recording, so they are not awaited and their failures pass. */
function tell({ say: sentences, vibrate }: Effects): void {
  if (vibrate) buzz();
  const { voiceUpdates, voiceId } = useSettings.getState();
  if (voiceUpdates && sentences.length > 0) void say(sentences.join(' '), voiceId).catch(() => {});
}

export function fulfilSchedule({ walk }: Session): void {
  if (walk.routeId ?? walk.repeatsWalkId) void markScheduledDone(walk).catch(() => {});
}

/**
 * Folds the events into the walk and commits them. If the disk refuses, a live walk goes on in
 * memory and shows the problem, while a step that would finish it is refused whole.
 */
export async function applyEvents(session: Session, all: RecordingEvent[]): Promise<void> {
  const wasLive = isLive(session);
  const endT = wasLive ? Infinity : endOf(session);
  const events = wasLive ? all : all.filter((event) => event.type === 'fix' && event.fix.t <= endT);
  if (events.length === 0) return;

  await loadTerrain(session, marksAfter(NO_MARKS, events).near);
  const step = stepJournal(session.journal, events, session.context);
  const finished = phaseOf(step.ifWritten.state) === 'finished';
  try {
    await storeStep(session, step.write, step.ifWritten);
    session.journal = step.ifWritten;
    showStorageProblem(null);
  } catch (error) {
    if (finished) throw error;
    session.journal = step.ifRefused;
    showStorageProblem(messageOf(error));
  }

  showStep(session, step.effects.points);
  if (wasLive) tell(step.effects);
  if (finished) changed('walks');
  if (finished && wasLive) fulfilSchedule(session);
}

const waiting: RecordingEvent[] = [];

/**
 * Records what the phone reports, and resolves once it is committed. Reports that pile up behind
 * a write are taken in one step, so that a burst is written once and only its last kilometer spoken.
 */
export async function report(events: RecordingEvent[]): Promise<void> {
  for (const event of events) waiting.push(event);
  try {
    await withSession(async (session) => {
      const batch = waiting.splice(0);
      if (session) await applyEvents(session, batch);
      await releaseIfIdle();
    });
  } catch (error) {
    showStorageProblem(messageOf(error));
  }
}
