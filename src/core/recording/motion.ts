/**
 * Turns samples into legs, each either walked or stood. A pause starts when the walker stopped and
 * ends when they set off, and the ground covered while that was in doubt is counted.
 */
import { WALKING_MPS } from '../route/duration';
import {
  countOlder,
  doubtOf,
  isLively,
  isQuiet,
  type Leg,
  lineOf,
  type Motion,
  stride,
} from './legs';
import { beginNoise, hear, jitterM, type Noise } from './noise';
import { apartM, type Sample, secondsBetween } from './sample';
import { flushStand, isStirring, LEAST_STIR_M, reviewStand, STIR_S } from './stand';
import {
  RESUME_ABOVE_MPS,
  setOffAt,
  slowedAt,
  speedOverLast,
  stoppedAt,
  surelyS,
} from './stillness';

const SETTLING_S = 8;
const SETTLING_MPS = 3;

/** Every walk starts as a stand, but shows as walking until that has lasted long enough to pause. */
export function beginMotion(sinceT: number, noise: Noise = beginNoise()): Motion {
  return {
    from: { t: sinceT, x: 0, y: 0, vx: 0, vy: 0 },
    queue: [],
    stand: { x: 0, y: 0, weight: 0, sinceT, stir: { t: sinceT, awayM: LEAST_STIR_M } },
    creeping: false,
    hasWalked: false,
    paceMps: WALKING_MPS,
    reportsSpeed: false,
    noise: { ...noise, recent: [] },
  };
}

/** The best guess at `t`, which later samples may overturn. */
export function seemsPaused({ stand, creeping }: Motion, t: number): boolean {
  return stand ? !isStirring(stand, t) : creeping;
}

/** A receiver's first fixes often race from a rough guess to the true place, faster than a run. */
function isSettling({ hasWalked, queue, noise }: Motion, sample: Sample): boolean {
  if (hasWalked || !queue[0]) return false;
  const seconds = secondsBetween(queue[0], sample);
  const reachM = SETTLING_MPS * seconds + 3 * jitterM(noise, sample.accuracyM);
  return seconds < SETTLING_S && apartM(queue[0], sample) > reachM;
}

export function addSample(motion: Motion, sample: Sample, legs: Leg[]): void {
  if (isSettling(motion, sample)) Object.assign(motion, beginMotion(motion.from.t, motion.noise));
  motion.noise = hear(motion.noise, sample);
  motion.queue = motion.queue.concat(sample);
  motion.reportsSpeed ||= isLively(sample);
  if (!motion.stand) reviewWalk(motion, legs);
  if (motion.stand) reviewStand(motion, motion.stand, legs);
}

/** Places every waiting sample on what is known now. `last` is the newest fix. */
export function flushMotion(motion: Motion, last: Sample, legs: Leg[]): void {
  if (last.t > motion.queue[motion.queue.length - 1]!.t) motion.queue = motion.queue.concat(last);
  if (motion.stand) flushStand(motion, motion.stand, last.t, legs);
  else stride(motion, lineOf(motion), motion.queue.length, legs);
}

function reviewWalk(motion: Motion, legs: Leg[]): void {
  const { queue: samples, paceMps } = motion;
  const line = lineOf(motion);
  const { accuracyM, jitterM } = doubtOf(motion);
  let quiet = samples.length;
  while (quiet > 0 && isQuiet(motion, samples[quiet - 1]!)) quiet--;

  const stopped = stoppedAt({ line, samples, paceMps, jitterM, quiet });
  if (stopped >= 0) {
    stride(motion, line, stopped, legs);
    const { x, y, t } = motion.from;
    motion.stand = { x, y, weight: 2 / accuracyM ** 2, sinceT: t, stir: null };
    return;
  }
  if (motion.creeping && speedOverLast(line, STIR_S) > RESUME_ABOVE_MPS) {
    stride(motion, line, Math.min(setOffAt(line, Infinity), samples.length - 1), legs);
    motion.creeping = false;
    return;
  }
  // The noisier the samples, the longer later ones move the estimate.
  const lagS = 4 + 8 * Math.sqrt(jitterM);
  const steady = Math.min(countOlder(motion, lagS), slowedAt(line, paceMps), quiet);
  stride(motion, line, Math.max(steady, countOlder(motion, surelyS(jitterM))), legs);
}
