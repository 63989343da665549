/**
 * Samples wait in a short queue until hindsight can say whether they were walked or stood. Then
 * they are settled as legs. Functions replace a motion's fields, and never change what those hold.
 */
import type { Xy } from '../track/plane';
import { jitterM, type Noise } from './noise';
import { apartM, type Sample, secondsBetween } from './sample';
import { type Estimate, smooth } from './smoother';
import { type Doubt, PAUSE_BELOW_MPS, RESUME_ABOVE_MPS } from './stillness';

/** `creep` covers ground after a stop, but never fast enough to end the pause. */
type Gait = 'walk' | 'creep' | 'stand';

/** How the walker got to this place and time from the end of the leg before. */
export interface Leg extends Sample {
  gait: Gait;
}

/** `x` and `y` are the mean of the stand's samples. */
export interface Stand extends Xy {
  weight: number;
  sinceT: number;
  /** When the walker last seemed to be setting off, and how far out they had got. */
  stir: { t: number; awayM: number } | null;
}

export interface Motion {
  /** The end of the last leg. */
  from: Estimate;
  queue: Sample[];
  stand: Stand | null;
  creeping: boolean;
  hasWalked: boolean;
  paceMps: number;
  /** The receiver has reported a walking speed, so its low speeds mean something. */
  reportsSpeed: boolean;
  noise: Noise;
}

const PACE_MEMORY_S = 13;
/** One long leg, as across a gap, is only so much evidence of the pace. */
const MOST_PACE_SHARE = 0.3;

/** `line[i]` is the estimate for `queue[i - 1]`. */
export function lineOf({ from, stand, queue, noise, paceMps }: Motion): Estimate[] {
  return smooth(from, !stand, queue, noise, paceMps);
}

export function doubtOf({ queue, noise }: Motion): Doubt {
  const { accuracyM } = queue[queue.length - 1]!;
  return { accuracyM, jitterM: jitterM(noise, accuracyM) };
}

/** The receiver says that the walker stands. */
export function isQuiet({ reportsSpeed }: Motion, { speedMps }: Sample): boolean {
  return reportsSpeed && speedMps !== null && speedMps < PAUSE_BELOW_MPS;
}

/** The receiver says that the walker walks. */
export function isLively({ speedMps }: Sample): boolean {
  return speedMps !== null && speedMps > RESUME_ABOVE_MPS;
}

export function countOlder({ queue }: Motion, seconds: number): number {
  const untilT = queue[queue.length - 1]!.t - seconds * 1000;
  let count = 0;
  while (queue[count]!.t <= untilT) count++;
  return count;
}

export function legTo(t: number, { x, y }: Xy, sample: Sample, gait: Gait): Leg {
  const { accuracyM, speedMps, altitudeM } = sample;
  return { t, x, y, accuracyM, speedMps, altitudeM, gait };
}

/** Settles the first `count` waiting samples as walked. */
export function stride(motion: Motion, line: Estimate[], count: number, legs: Leg[]): void {
  if (count === 0) return;
  for (let i = 1; i <= count; i++) {
    const to = line[i]!;
    const seconds = secondsBetween(line[i - 1]!, to);
    const mps = seconds > 0 ? apartM(line[i - 1]!, to) / seconds : 0;
    motion.paceMps += (mps - motion.paceMps) * Math.min(MOST_PACE_SHARE, seconds / PACE_MEMORY_S);
    motion.creeping &&= mps <= RESUME_ABOVE_MPS;
    legs.push(legTo(to.t, to, motion.queue[i - 1]!, motion.creeping ? 'creep' : 'walk'));
  }
  const { t, x, y, vx, vy } = line[count]!;
  motion.from = { t, x, y, vx, vy };
  motion.queue = motion.queue.slice(count);
}

/** Settles the first `count` waiting samples as stood. The track stays where the walker stopped. */
export function rest(motion: Motion, stand: Stand, count: number, legs: Leg[]): void {
  if (count === 0) return;
  const { x, y } = motion.hasWalked ? motion.from : stand;
  for (const sample of motion.queue.slice(0, count))
    legs.push(legTo(sample.t, { x, y }, sample, 'stand'));
  motion.from = { t: motion.queue[count - 1]!.t, x, y, vx: 0, vy: 0 };
  motion.queue = motion.queue.slice(count);
}
