/**
 * Telling standing from walking, on the smoothed line. These tests decide only when the walker
 * stopped and set off. They never move a point, so they take nothing from a walk's length.
 */
import { bounded } from '../bounded';
import { apartM, secondsBetween, type Timed } from './sample';

export const PAUSE_BELOW_MPS = 0.3;
export const PAUSE_AFTER_S = 10;
export const RESUME_ABOVE_MPS = 0.6;
/** A receiver's jump is no stronger a sign of walking than a brisk stride. */
export const BRISK_MPS = 2;
const LEAST_LOST_M = 6;
const DAWDLING_MPS = (PAUSE_BELOW_MPS + RESUME_ABOVE_MPS) / 2;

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
  return lastRun(line, 0, bounded(paceMps / 2, PAUSE_BELOW_MPS, RESUME_ABOVE_MPS), -1).index;
}

export function setOffAt(line: readonly Timed[], paceMps: number): number {
  return lastRun(line, 1, Math.min(paceMps / 2, RESUME_ABOVE_MPS), 1).index;
}

/** The speed of the straight fit through `samples`, from `first` on. */
function trendMps(samples: readonly Timed[], first: number): number {
  const count = samples.length - first;
  let meanT = 0;
  for (let i = first; i < samples.length; i++) meanT += (samples[i]!.t - samples[first]!.t) / count;
  let east = 0;
  let north = 0;
  let spread = 0;
  for (let i = first; i < samples.length; i++) {
    const seconds = (samples[i]!.t - samples[first]!.t - meanT) / 1000;
    east += seconds * samples[i]!.x;
    north += seconds * samples[i]!.y;
    spread += seconds * seconds;
  }
  return Math.sqrt(east * east + north * north) / spread;
}

/** The last point of a line that is at least `seconds` before its end, or -1. */
function indexBefore(line: readonly Timed[], seconds: number): number {
  const last = line[line.length - 1]!;
  let index = line.length - 1;
  while (index >= 0 && secondsBetween(line[index]!, last) < seconds) index--;
  return index;
}

function staysBelow(line: readonly Timed[], first: number, mps: number): boolean {
  for (let i = first + 1; i < line.length; i++)
    if (apartM(line[i - 1]!, line[i]!) >= mps * secondsBetween(line[i - 1]!, line[i]!))
      return false;
  return true;
}

/** After this long below the threshold, even the slowest walker has stopped. */
export function surelyS(jitterM: number): number {
  return 2 * PAUSE_AFTER_S + 12 * Math.sqrt(jitterM);
}

interface Evidence {
  /** `line[i]` is the estimate for `samples[i - 1]`. */
  line: readonly Timed[];
  samples: readonly Timed[];
  paceMps: number;
  jitterM: number;
  /** The point of the line since which the receiver's own speed has been below the threshold. */
  quiet: number;
}

/**
 * The point of the line at which the walker stopped, or -1. They must have lost clearly more ground
 * than jitter could explain, so a slow walker's wavering is not taken for a stop. The receiver's
 * word is believed sooner, but never against the positions: some phones report zero all the way.
 */
export function stoppedAt({ line, samples, paceMps, jitterM, quiet }: Evidence): number {
  const recent = indexBefore(line, PAUSE_AFTER_S);
  if (recent < 0) return -1;
  const last = line[line.length - 1]!;
  const netMps = (index: number): number =>
    apartM(line[index]!, last) / secondsBetween(line[index]!, last);
  const wanderMps = Math.max(PAUSE_BELOW_MPS, paceMps / 2) + (paceMps * jitterM) / PAUSE_AFTER_S;
  if (quiet <= recent && netMps(quiet) < wanderMps) return quiet;
  if (!staysBelow(line, recent + 1, PAUSE_BELOW_MPS + jitterM / 2)) return -1;

  const slowed = slowedAt(line, paceMps);
  const hasDawdled =
    secondsBetween(line[0]!, last) > 2 * PAUSE_AFTER_S && netMps(0) > PAUSE_BELOW_MPS;
  const usualMps = hasDawdled ? DAWDLING_MPS : Math.max(paceMps, DAWDLING_MPS);
  const isStop = (index: number, mps: number): boolean => {
    const seconds = secondsBetween(line[index]!, last);
    const isClear = (usualMps - mps) * seconds > LEAST_LOST_M + 5 * jitterM;
    if (isClear) return mps < PAUSE_BELOW_MPS + jitterM / seconds;
    return mps < PAUSE_BELOW_MPS && seconds >= surelyS(jitterM);
  };
  for (const index of [slowed, slowedAt(line, 0)])
    if (index <= recent && isStop(index, netMps(index))) return index;
  // Smoothing coasts on past a stop for a few seconds. The samples themselves do not.
  for (let i = recent; i >= Math.max(1, recent - 2); i--)
    if (isStop(i, trendMps(samples, i - 1))) return i;
  return -1;
}

/** How far a standing walker's position may wander. */
export function wanderM({ accuracyM, jitterM }: Doubt): number {
  return 10 + 1.5 * accuracyM + 2 * jitterM;
}

/** From 1 up, the line has kept a walking speed for longer than the receiver's errors could. */
export function briskness(line: readonly Timed[], { accuracyM, jitterM }: Doubt): number {
  return lastRun(line, 1, RESUME_ABOVE_MPS, 1).leadM / (3.5 + 0.2 * accuracyM + 4 * jitterM);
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
