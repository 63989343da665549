// What screens see of a recording. Nothing is ever read back from here into the walk.
import { AppState } from 'react-native';
import { create } from 'zustand';

import type { Course, TrackPoint } from '@core/model';
import { readout, type Readout } from '@core/recording/readout';
import { phaseOf } from '@core/recording/recording';
import { extendTrack, type LiveTrack } from '@core/session/liveTrack';
import { withDatabase } from '@data/database';
import { readTrack } from '@data/walks';
import { now } from '@lib/clock';
import type { LocationAccess } from '@lib/locationAccess';
import { isBackgroundSilent } from '@lib/locationFeed';

import type { Session } from './recordingStorage';

export interface LiveWalk extends Readout {
  id: string;
  course: Course | null;
  /** These arrays grow in place. */
  stretches: readonly TrackPoint[][];
  /** Seconds since the last fix of any quality, or null before the first. */
  fixAgeS: number | null;
  backgroundSilent: boolean;
}

interface RecordingView {
  live: LiveWalk | null;
  /** The walk that was live until it finished, for a screen that was showing it. */
  finishedId: string | null;
  access: LocationAccess;
  /** Why the latest fixes could not be stored. */
  storageProblem: string | null;
}

export const useRecording = create<RecordingView>(() => ({
  live: null,
  finishedId: null,
  access: 'full',
  storageProblem: null,
}));

/** Null in a headless runtime, which thus never reads the track. */
let shown: { session: Session; track: LiveTrack } | null = null;

/** Brings the view up to the present moment. */
export function refreshView(): void {
  if (!shown) return;
  const { session, track } = shown;
  const t = now();
  const figures = readout(session.journal.state, t, session.context);
  extendTrack(track, [], figures.tail);
  const live = {
    ...figures,
    id: session.walk.id,
    course: session.course,
    stretches: track.stretches,
    fixAgeS: figures.lastFixT === null ? null : Math.max(0, (t - figures.lastFixT) / 1000),
    backgroundSilent: isBackgroundSilent(),
  };
  useRecording.setState({ live });
}

export async function showSession(session: Session): Promise<void> {
  if (shown?.session !== session) {
    const track = { stretches: [], tailCount: 0 };
    const stored = await withDatabase((db) => readTrack(db, session.walk.id));
    extendTrack(track, stored.concat(session.journal.newPoints), []);
    shown = { session, track };
    useRecording.setState({ finishedId: null });
  }
  refreshView();
}

export function hideSession(finishedId: string | null = null): void {
  if (!shown) return;
  shown = null;
  useRecording.setState({ live: null, finishedId, storageProblem: null });
}

/** Shows a step of the recording. In a pocket nothing is drawn. */
export function showStep(session: Session, settled: readonly TrackPoint[]): void {
  if (phaseOf(session.journal.state) === 'finished') return hideSession(session.walk.id);
  if (!shown) return;
  extendTrack(shown.track, settled, []);
  if (AppState.currentState !== 'background') refreshView();
}

export function showStorageProblem(storageProblem: string | null): void {
  if (useRecording.getState().storageProblem !== storageProblem)
    useRecording.setState({ storageProblem });
}
