/**
 * Telling standing from walking, on the smoothed line. These tests decide only when the walker
 * stopped and set off. They never move a point, so they take nothing from a walk's length.
 */
import { apartM, clamp, secondsBetween, type Timed } from './sample';

export const PAUSE_BELOW_MPS = 0.3;
export const PAUSE_AFTER_S = 10;
export const RESUME_ABOVE_MPS = 0.6;
/** A receiver's jump is no stronger a sign of walking than a brisk stride. */
const BRISK_MPS = 2;

/** How uncertain the latest position is: as the phone reports it, and as measured. */
export interface Doubt {
  accuracyM: number;
  jitterM: number;
}

/** A run at the end of a line, from `line[index]` on, and its lead in metres over a set speed. */
interface Run {
  index: number;
  leadM: number;
}

/**
 * The end of the line that gains most on a walker going at `mps`, or with `sign` -1 loses most.
 * At half the walker's pace, its start is the likeliest moment of change (Page's CUSUM).
 */
function lastRun(line: readonly Timed[], first: number, mps: number, sign: 1 | -1): Run {
  const best = { index: line.length - 1, leadM: 0 };
  let leadM = 0;
  for (let i = line.length - 2; i >= first; i--) {
    const seconds = (line[i + 1]!.t - line[i]!.t) / 1000;
    const movedM = Math.min(apartM(line[i]!, line[i + 1]!), BRISK_MPS * seconds);
    leadM += sign * (movedM - mps * seconds);
    if (leadM > best.leadM) {
      best.index = i;
      best.leadM = leadM;
    }
  }
  return best;
}

/** Where a walker who may be stopping slowed down; the line's last point if they have not. */
export function slowedAt(line: readonly Timed[], paceMps: number): number {
  return lastRun(line, 0, clamp(paceMps / 2, PAUSE_BELOW_MPS, RESUME_ABOVE_MPS), -1).index;
}

export function setOffAt(line: readonly Timed[], paceMps: number): number {
  return lastRun(line, 1, Math.min(paceMps / 2, RESUME_ABOVE_MPS), 1).index;
}

/**
 * Jitter alone can carry a standing walker faster than the threshold, so it is allowed for, and
 * the more so when the receiver's own speed agrees that they stand.
 */
export function hasStopped(from: Timed, to: Timed, doubt: Doubt, receiverAgrees: boolean): boolean {
  const seconds = secondsBetween(from, to);
  const allowanceM = doubt.jitterM * (receiverAgrees ? 3 : 1);
  return seconds >= PAUSE_AFTER_S && apartM(from, to) < PAUSE_BELOW_MPS * seconds + allowanceM;
}

/** How far a standing walker's position may wander. */
export function wanderM({ accuracyM, jitterM }: Doubt): number {
  return 10 + 1.5 * accuracyM + 2 * jitterM;
}

/** From 1 up, the line has kept a walking speed for longer than the receiver's errors could. */
export function briskness(line: readonly Timed[], { accuracyM, jitterM }: Doubt): number {
  return lastRun(line, 1, RESUME_ABOVE_MPS, 1).leadM / (4 + 0.5 * accuracyM + 3 * jitterM);
}

/** The speed along the last `seconds` of a line, leaving out its first point. */
export function speedOverLast(line: readonly Timed[], seconds: number): number {
  const last = line[line.length - 1]!;
  let metres = 0;
  let i = line.length - 1;
  for (; i > 1 && secondsBetween(line[i]!, last) < seconds; i--)
    metres += apartM(line[i - 1]!, line[i]!);
  return metres > 0 ? metres / secondsBetween(line[i]!, last) : 0;
}
