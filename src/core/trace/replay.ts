/** Feeds a trace to the recorder, one fix at a time as a phone would, and watches from outside. */
import type { Guide } from '../following/guide';
import { progressOf } from '../following/progress';
import type { TrackPoint } from '../model';
import type { Fix, RecordingEvent } from '../recording/events';
import { summarize } from '../recording/readout';
import { advance, beginRecording, LATENESS_MS } from '../recording/recording';
import { cutSplits } from '../recording/splits';
import { ABANDONED_AFTER_MS } from '../recording/tracker';
import { METRES_PER_UNIT } from '../units';

export interface Span {
  fromT: number;
  toT: number;
}

export interface Replayed {
  distanceM: number;
  movingTimeS: number;
  elapsedS: number;
  gainM: number;
  splits: { distanceM: number; durationS: number }[];
  pauses: Span[];
  spoken: string[];
  progress?: { t: number; remainingM: number }[];
  offRoute?: Span[];
}

interface ReplayOptions {
  autoPause: boolean;
  guide?: Guide | null;
}

/** The times in which the clock did not run. */
export function pausesOf(points: readonly TrackPoint[]): Span[] {
  const pauses: Span[] = [];
  for (let i = 1; i < points.length; i++) {
    const from = points[i - 1]!;
    const to = points[i]!;
    const fromT = from.t + Math.round((to.movingS - from.movingS) * 1000);
    if (to.t - fromT < 2) continue;
    const last = pauses[pauses.length - 1];
    if (last?.toT === fromT) last.toT = to.t;
    else pauses.push({ fromT, toT: to.t });
  }
  return pauses;
}

/**
 * A trace has no Start or Finish, so they are put at its first and last fixes. A stale fix is not
 * the start: one that is delivered after a much later one, or lies alone hours before the rest.
 */
function spanOf(fixes: readonly Fix[]): Span {
  const times = fixes.map((fix) => fix.t);
  if (times.length > 2 && times[1]! - times[0]! > ABANDONED_AFTER_MS) times.shift();
  const firstT = times[0]!;
  const fresh = times.filter((t) => t >= firstT - 2 * LATENESS_MS);
  fresh.sort((a, b) => a - b);
  const [beforeLastT = firstT, lastT = beforeLastT] = fresh.slice(-2);
  const isStray = fresh.length > 2 && lastT - beforeLastT > ABANDONED_AFTER_MS;
  return { fromT: fresh[0]!, toT: isStray ? beforeLastT : lastT };
}

function isNewestFirst(fixes: readonly Fix[]): boolean {
  const falls = fixes.filter((fix, i) => i > 0 && fix.t < fixes[i - 1]!.t);
  return falls.length > 0.9 * (fixes.length - 1);
}

export function replay(
  trace: readonly Fix[],
  { autoPause, guide = null }: ReplayOptions,
): { result: Replayed; points: TrackPoint[]; endT: number } {
  const fixes = isNewestFirst(trace) ? [...trace].reverse() : trace;
  const span = spanOf(fixes);
  const context = { heightAt: () => null, guide };
  let state = beginRecording({ startT: span.fromT, autoPause, units: 'km' });
  const points: TrackPoint[] = [];
  const spoken: string[] = [];
  const progress: NonNullable<Replayed['progress']> = [];
  const offRoute: Span[] = [];

  const deliver = (event: RecordingEvent): void => {
    const before = state.following;
    const next = advance(state, [event], context);
    state = next.state;
    points.push(...next.effects.points);
    spoken.push(...next.effects.say);
    const { following } = state;
    if (!guide || event.type !== 'fix') return;
    const { t } = event.fix;
    if (t !== state.heard?.t || t === progress[progress.length - 1]?.t) return;
    progress.push({ t, remainingM: tenths(progressOf(guide, following).remainingM) });
    if (before.phase === 'offRoute') offRoute[offRoute.length - 1]!.toT = t;
    else if (following.phase === 'offRoute') offRoute.push({ fromT: t, toT: t });
  };
  for (const fix of fixes) deliver({ type: 'fix', fix });
  deliver({ type: 'finish', t: span.toT });

  const { distanceM, movingTimeS, elapsedS, gainM, tail, endT } = summarize(state, context);
  points.push(...tail);
  const splits = cutSplits(points, METRES_PER_UNIT.km);
  const result = {
    distanceM: tenths(distanceM),
    movingTimeS,
    elapsedS,
    gainM: tenths(gainM),
    splits: splits.map((split) => ({
      distanceM: tenths(split.distanceM),
      durationS: split.durationS,
    })),
    pauses: pausesOf(points),
    spoken,
    ...(guide && { progress, offRoute }),
  };
  return { result, points, endT };
}

function tenths(metres: number): number {
  return Math.round(metres * 10) / 10;
}
