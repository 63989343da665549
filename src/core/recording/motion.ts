/**
 * Turns samples into legs, each either walked or stood. Samples wait in a short queue until
 * hindsight can place them, so a pause starts when the walker stopped and ends when they set off,
 * and the ground covered while that was in doubt is counted.
 */
import type { Xy } from '../track/plane';
import { beginNoise, hear, jitterM, type Noise } from './noise';
import { apartM, clamp, type Sample, secondsBetween } from './sample';
import { type Estimate, smooth } from './smoother';
import {
  briskness,
  type Doubt,
  hasStopped,
  PAUSE_AFTER_S,
  PAUSE_BELOW_MPS,
  RESUME_ABOVE_MPS,
  setOffAt,
  slowedAt,
  speedOverLast,
  wanderM,
} from './stillness';

/** `creep` covers ground after a stop, but never fast enough to end the pause. */
export type Gait = 'walk' | 'creep' | 'stand';

/** How the walker got to this place and time from the end of the leg before. */
export interface Leg extends Sample {
  gait: Gait;
}

interface Stand extends Xy {
  /** `x` and `y` are the mean of the stand's samples, and this is their weight. */
  weight: number;
  sinceT: number;
  /** When the walker last seemed to be setting off. */
  stirredT: number | null;
}

/** Functions here replace a motion's fields, and never change what those hold. */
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

const USUAL_PACE_MPS = 1.2;
const PACE_MEMORY_S = 30;
const LONGEST_WAIT_S = 90;
/** The mean of a long stand still follows the receiver's slow drift. */
const STAND_MEMORY_SAMPLES = 60;
const STIR_S = 3.5;
const STIR_LASTS_S = 7;

/** Every walk starts as a stand. If it is over within the time that makes a pause, it never was. */
export function beginMotion(sinceT: number, noise: Noise = beginNoise()): Motion {
  return {
    from: { t: sinceT, x: 0, y: 0, vx: 0, vy: 0 },
    queue: [],
    stand: { x: 0, y: 0, weight: 0, sinceT, stirredT: null },
    creeping: false,
    hasWalked: false,
    paceMps: USUAL_PACE_MPS,
    reportsSpeed: false,
    noise: { ...noise, recent: [] },
  };
}

/** The best guess now, which later samples may overturn. */
export function seemsPaused({ stand, creeping }: Motion, t: number): boolean {
  if (!stand) return creeping;
  return t - stand.sinceT >= PAUSE_AFTER_S * 1000 && !isStirring(stand, t);
}

function isStirring({ stirredT }: Stand, t: number): boolean {
  return stirredT !== null && t - stirredT < STIR_LASTS_S * 1000;
}

export function addSample(motion: Motion, sample: Sample, legs: Leg[]): void {
  motion.noise = hear(motion.noise, sample);
  motion.queue = [...motion.queue, sample];
  motion.reportsSpeed ||= (sample.speedMps ?? 0) > RESUME_ABOVE_MPS;
  if (!motion.stand) reviewWalk(motion, legs);
  if (motion.stand) reviewStand(motion, motion.stand, legs);
}

/** Places every waiting sample on what is known now. `last` is the newest fix. */
export function flushMotion(motion: Motion, last: Sample, legs: Leg[]): void {
  if (last.t > (motion.queue[motion.queue.length - 1] ?? motion.from).t)
    motion.queue = [...motion.queue, last];
  const { stand } = motion;
  if (stand && isStirring(stand, last.t)) {
    const line = lineOf(motion);
    if (briskness(line, doubtOf(motion)) >= 0.5) leave(motion, stand, line, legs);
  }
  if (motion.stand) rest(motion, motion.queue.length, legs);
  else stride(motion, lineOf(motion), motion.queue.length, legs);
}

/** `line[i]` is the estimate for `queue[i - 1]`. */
function lineOf({ from, stand, queue, noise }: Motion): Estimate[] {
  return smooth(from, !stand, queue, noise);
}

function doubtOf({ queue, noise }: Motion): Doubt {
  const { accuracyM } = queue[queue.length - 1]!;
  return { accuracyM, jitterM: jitterM(noise, accuracyM) };
}

function countOlder({ queue }: Motion, seconds: number): number {
  const last = queue[queue.length - 1]!;
  return queue.findIndex((sample) => secondsBetween(sample, last) < seconds);
}

function legTo(t: number, { x, y }: Xy, sample: Sample, gait: Gait): Leg {
  const { accuracyM, speedMps, altitudeM } = sample;
  return { t, x, y, accuracyM, speedMps, altitudeM, gait };
}

/** Settles the first `count` waiting samples as walked. */
function stride(motion: Motion, line: Estimate[], count: number, legs: Leg[]): void {
  if (count === 0) return;
  for (let i = 1; i <= count; i++) {
    const to = line[i]!;
    const seconds = secondsBetween(line[i - 1]!, to);
    const mps = apartM(line[i - 1]!, to) / seconds;
    motion.paceMps += (mps - motion.paceMps) * Math.min(0.3, seconds / PACE_MEMORY_S);
    motion.creeping &&= mps <= RESUME_ABOVE_MPS;
    legs.push(legTo(to.t, to, motion.queue[i - 1]!, motion.creeping ? 'creep' : 'walk'));
  }
  const { t, x, y, vx, vy } = line[count]!;
  motion.from = { t, x, y, vx, vy };
  motion.queue = motion.queue.slice(count);
}

/** Settles the first `count` waiting samples as stood. The track stays where the walker stopped. */
function rest(motion: Motion, count: number, legs: Leg[]): void {
  if (count === 0) return;
  const { x, y } = motion.hasWalked ? motion.from : (motion.stand ?? motion.from);
  for (const sample of motion.queue.slice(0, count))
    legs.push(legTo(sample.t, { x, y }, sample, 'stand'));
  motion.from = { t: motion.queue[count - 1]!.t, x, y, vx: 0, vy: 0 };
  motion.queue = motion.queue.slice(count);
}

function reviewWalk(motion: Motion, legs: Leg[]): void {
  const line = lineOf(motion);
  const doubt = doubtOf(motion);
  const slowed = slowedAt(line, motion.paceMps);
  const receiverAgrees =
    motion.reportsSpeed &&
    motion.queue.slice(-3).every(({ speedMps }) => (speedMps ?? 1) < PAUSE_BELOW_MPS);

  if (hasStopped(line[slowed]!, line[line.length - 1]!, doubt, receiverAgrees)) {
    stride(motion, line, slowed, legs);
    const { x, y, t } = motion.from;
    motion.stand = { x, y, weight: 2 / doubt.accuracyM ** 2, sinceT: t, stirredT: null };
    return;
  }
  // The noisier the samples, the longer later ones go on moving the estimate.
  const steady = Math.min(slowed, countOlder(motion, 4 + 8 * Math.sqrt(doubt.jitterM)));
  stride(motion, line, Math.max(steady, countOlder(motion, LONGEST_WAIT_S)), legs);
}

function reviewStand(motion: Motion, before: Stand, legs: Leg[]): void {
  const line = lineOf(motion);
  const doubt = doubtOf(motion);
  const last = motion.queue[motion.queue.length - 1]!;
  const mps = speedOverLast(line, STIR_S);

  const stand = (motion.stand = { ...before });
  const isFar = stand.weight > 0 && apartM(stand, line[line.length - 1]!) > wanderM(doubt);
  if (isFar || briskness(line, doubt) >= 1) return leave(motion, stand, line, legs);

  if (mps <= RESUME_ABOVE_MPS) {
    const weight = 1 / last.accuracyM ** 2;
    stand.weight = Math.min(stand.weight + weight, STAND_MEMORY_SAMPLES * weight);
    stand.x += ((last.x - stand.x) * weight) / stand.weight;
    stand.y += ((last.y - stand.y) * weight) / stand.weight;
  }
  const receiverAgrees = (last.speedMps ?? 0) > RESUME_ABOVE_MPS;
  const isAlreadyStirring = isStirring(stand, last.t);
  const stirMps = receiverAgrees && !isAlreadyStirring ? PAUSE_BELOW_MPS : RESUME_ABOVE_MPS;
  if (mps > stirMps) stand.stirredT = last.t;
  rest(motion, countOlder(motion, LONGEST_WAIT_S), legs);
}

/** Ends a stand at the moment when the walker set off. */
function leave(motion: Motion, stand: Stand, line: Estimate[], legs: Leg[]): void {
  const doubt = doubtOf(motion);
  const last = line[line.length - 1]!;
  // After a long silence, the time that the way took is judged by the walker's usual pace.
  const wasSilent = secondsBetween(line[line.length - 2]!, last) > LONGEST_WAIT_S / 2;
  const mps = wasSilent ? motion.paceMps : Math.max(speedOverLast(line, 15), PAUSE_BELOW_MPS);
  const first = setOffAt(line, mps);
  const setOff = line[first]!;

  // A small offset from the stand's place is drift. A large one was walked, unseen or slowly.
  const isDrift = apartM(stand, setOff) < wanderM(doubt) / 2;
  const place = motion.hasWalked ? motion.from : isDrift ? setOff : stand;
  const offsetM = apartM(place, setOff);
  const leftT = setOff.t - (isDrift ? 0 : Math.round((1000 * offsetM) / mps));
  const wasPause = leftT - stand.sinceT >= PAUSE_AFTER_S * 1000;
  const fromT = wasPause ? clamp(leftT, motion.from.t, last.t - 1) : motion.from.t;

  const { queue } = motion;
  const stood = queue.findIndex((sample) => sample.t > fromT);
  // Rejoining the line at a slant, further on, keeps the offset from being added to the distance.
  let rejoin = wasPause || !motion.hasWalked ? Math.max(stood, first) : stood;
  while (wasPause && rejoin < queue.length - 1 && apartM(setOff, line[rejoin + 1]!) < 2 * offsetM)
    rejoin++;
  rejoin = Math.min(rejoin, queue.length - 1);

  for (const sample of queue.slice(0, stood))
    if (sample.t < fromT) legs.push(legTo(sample.t, place, sample, 'stand'));
  legs.push(legTo(fromT, place, queue[Math.max(0, stood - 1)]!, 'stand'));

  const ahead = line[rejoin + 1]!;
  const seconds = (ahead.t - fromT) / 1000;
  const [vx, vy] = [(ahead.x - place.x) / seconds, (ahead.y - place.y) / seconds];
  motion.from = { t: fromT, x: place.x, y: place.y, vx, vy };
  motion.queue = queue.slice(rejoin);
  motion.stand = null;
  motion.creeping = wasPause ? mps <= RESUME_ABOVE_MPS : motion.creeping;
  motion.hasWalked = true;
  motion.paceMps = mps;
}
