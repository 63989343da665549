import { AppState } from 'react-native';

import { isAbandoned } from '@core/recording/recording';
import { messageOf } from '@core/refusal';
import { settingsEvents } from '@core/session/settingsEvents';
import { withDatabase } from '@data/database';
import { deleteRecording } from '@data/recording';
import { deleteWalk, findWaitingWalk } from '@data/walks';
import { now } from '@lib/clock';
import { askToShowRecording, locationAccess, type LocationBlock } from '@lib/locationAccess';
import { startFixes } from '@lib/locationFeed';
import { canCountSteps } from '@lib/steps';

import { attempt } from './notices';
import {
  applyEvents,
  fulfilSchedule,
  isLive,
  releaseIfIdle,
  replaceSession,
  withSession,
} from './recordingSession';
import { startCountingSteps, stepsAt, stopCountingSteps } from './recordingSteps';
import { createSession, type Session, type WalkRequest } from './recordingStorage';
import { showSession, showStorageProblem, useRecording } from './recordingView';
import { useSettings } from './settings';

export { useRecording, type WalkRequest };

/** Shows a live walk, and makes sure that the phone is reporting to it. */
async function engage(session: Session): Promise<void> {
  await showSession(session);
  await startFixes();
  if (await canCountSteps({ ask: false }).catch(() => false)) startCountingSteps(session);
}

export async function startWalk(
  request: WalkRequest,
): Promise<'started' | 'alreadyLive' | LocationBlock> {
  const access = await locationAccess({ ask: true });
  if (access !== 'full' && access !== 'whileUsing') return access;
  // The walk is recorded whatever comes of these two.
  await askToShowRecording().catch(() => {});
  await canCountSteps({ ask: true }).catch(() => {});
  return withSession(async (earlier) => {
    if (earlier && isLive(earlier)) return 'alreadyLive';
    const session = await createSession(request, now(), useSettings.getState());
    replaceSession(session);
    useRecording.setState({ access });
    await engage(session);
    return 'started';
  });
}

/** Takes effect as of the tap, however long it waits for its turn. */
async function command(type: 'pause' | 'resume' | 'finish'): Promise<void> {
  // The phone's clock can be behind the satellites', and a tap must not cut off fixes already heard.
  const t = Math.max(now(), useRecording.getState().live?.lastFixT ?? 0);
  const steps = stepsAt(t);
  await withSession(async (session) => {
    if (session && isLive(session)) await applyEvents(session, [...(await steps), { type, t }]);
    await releaseIfIdle();
  });
}

export const pauseWalk = (): Promise<void> => command('pause');
export const resumeWalk = (): Promise<void> => command('resume');
export const finishWalk = (): Promise<void> => command('finish');

/** Stops recording at once. A walk that was still live is deleted. */
export function abandonRecording(): Promise<void> {
  return withSession(async (session) => {
    const liveId = session && isLive(session) ? session.walk.id : null;
    await withDatabase((db) => (liveId ? deleteWalk(db, liveId) : deleteRecording(db)));
    replaceSession(null);
    await releaseIfIdle();
  });
}

/** Tells a live walk of any setting that has changed under it. */
function applySettings(): Promise<void> {
  const t = now();
  return withSession(async (session) => {
    if (session && isLive(session))
      await applyEvents(session, settingsEvents(session.journal.state, useSettings.getState(), t));
  });
}

/** Picks up where things stand after a time in which anything may have happened. */
async function catchUp(): Promise<void> {
  await withSession(async (session) => {
    if (session && isLive(session) && isAbandoned(session.journal.state, now()))
      await applyEvents(session, [{ type: 'finish', t: now() }]).catch((error) =>
        showStorageProblem(messageOf(error)),
      );
    await (session && isLive(session) ? engage(session) : releaseIfIdle());
  });
  if (useRecording.getState().live)
    useRecording.setState({ access: await locationAccess({ ask: false }) });
}

let isWatching = false;

function watchApp(): void {
  if (isWatching) return;
  isWatching = true;
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void catchUp().catch(() => {});
  });
  useRecording.subscribe(({ live }) => live || stopCountingSteps());
  useSettings.subscribe(() => {
    if (useRecording.getState().live) void attempt(applySettings);
  });
}

/** Recovers whatever the last process left, and says which screen the walker should be led to. */
export async function recordingAtLaunch(): Promise<{ live: true } | { summaryId: string } | null> {
  watchApp();
  // The process may have died just after a change of settings, or just after Finish.
  await withSession(async (session) => {
    if (session && !isLive(session)) fulfilSchedule(session);
  });
  await catchUp();
  if (useRecording.getState().live) {
    await applySettings();
    return { live: true };
  }
  const summaryId = await withDatabase(findWaitingWalk);
  return summaryId ? { summaryId } : null;
}
