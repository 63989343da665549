/**
 * A standing walker, watched for setting off. The screen is told at the first stir. The record
 * waits until the receiver's wander is ruled out, and then goes back to the first step.
 */
import { bounded } from '../bounded';
import {
  countOlder,
  doubtOf,
  isLively,
  isQuiet,
  type Leg,
  legTo,
  lineOf,
  type Motion,
  rest,
  type Stand,
  stride,
} from './legs';
import { apartM, secondsBetween } from './sample';
import type { Estimate } from './smoother';
import {
  briskness,
  type Doubt,
  PAUSE_AFTER_S,
  PAUSE_BELOW_MPS,
  RESUME_ABOVE_MPS,
  setOffAt,
  speedOverLast,
  wanderM,
} from './stillness';

/** Long enough for a slow walker to get clear of the worst wander. */
const LONGEST_WAIT_S = 80;
/** The mean of a long stand still follows the receiver's slow drift. */
const MEMORY_SAMPLES = 60;
export const STIR_S = 3.5;
export const LEAST_STIR_M = 2;
const SETTING_OFF_S = 15;
const SILENCE_S = 45;
const LAST_EVIDENCE = 0.6;

export function isStirring({ stir }: Stand, t: number): boolean {
  return stir !== null && t - stir.t < PAUSE_AFTER_S * 1000;
}

/** From 1 up, the walker has gone too far, or kept up too brisk a speed, to be standing. */
function evidenceOf(stand: Stand, line: Estimate[], doubt: Doubt): number {
  const awayM = stand.weight > 0 ? apartM(stand, line[line.length - 1]!) : 0;
  return Math.max(awayM / wanderM(doubt), briskness(line, doubt));
}

export function reviewStand(motion: Motion, before: Stand, legs: Leg[]): void {
  const line = lineOf(motion);
  const doubt = doubtOf(motion);
  const { queue } = motion;
  const last = queue[queue.length - 1]!;
  if (evidenceOf(before, line, doubt) >= 1) return leave(motion, before, line, legs);

  const stand = (motion.stand = { ...before });
  const mps = speedOverLast(line, STIR_S);
  const stir = isStirring(stand, last.t) ? stand.stir : null;
  if ((!stir && mps <= PAUSE_BELOW_MPS + doubt.jitterM / 4) || stand.weight === 0) {
    const weight = 1 / last.accuracyM ** 2;
    stand.weight = Math.min(stand.weight + weight, MEMORY_SAMPLES * weight);
    stand.x += ((last.x - stand.x) * weight) / stand.weight;
    stand.y += ((last.y - stand.y) * weight) / stand.weight;
  }

  // A stir lasts only while it leads further out, which wandering fixes soon stop doing.
  const awayM = apartM(stand, line[line.length - 1]!);
  const isStriding = !stir && mps > RESUME_ABOVE_MPS + doubt.jitterM;
  const leadsOut = isStriding || awayM > (stir?.awayM ?? LEAST_STIR_M + doubt.jitterM);
  const isFast = mps > (stir || isLively(last) ? PAUSE_BELOW_MPS : RESUME_ABOVE_MPS);
  if ((leadsOut && isFast && !isQuiet(motion, last)) || receiverPicksUp(motion))
    stand.stir = { t: last.t, awayM };
  rest(motion, stand, countOlder(motion, LONGEST_WAIT_S), legs);
}

/** A receiver that followed the walker to a stop now reports a walking speed again. */
function receiverPicksUp(motion: Motion): boolean {
  const { hasWalked, queue } = motion;
  if (!hasWalked || !isLively(queue[queue.length - 1]!)) return false;
  return queue.slice(-2).every(isLively) && queue.slice(-5).some((s) => isQuiet(motion, s));
}

/** With no more samples to come, less evidence of walking is enough, if the fixes are clean. */
export function flushStand(motion: Motion, stand: Stand, t: number, legs: Leg[]): void {
  const doubt = doubtOf(motion);
  const line = isStirring(stand, t) ? lineOf(motion) : null;
  const enough = Math.min(1, LAST_EVIDENCE + doubt.jitterM / 10);
  if (line && evidenceOf(stand, line, doubt) >= enough) {
    leave(motion, stand, line, legs);
    stride(motion, lineOf(motion), motion.queue.length, legs);
  } else {
    // One leg holds all the time stood, and the screen asks for this every second.
    motion.queue = motion.queue.slice(-1);
    rest(motion, stand, 1, legs);
  }
}

/** Ends a stand at the moment when the walker set off. One too short for a pause never was. */
function leave(motion: Motion, stand: Stand, line: Estimate[], legs: Leg[]): void {
  const { queue } = motion;
  const last = line[line.length - 1]!;
  // After a long silence, the time that the way took is judged by the walker's usual pace.
  const wasSilent = secondsBetween(line[line.length - 2]!, last) > SILENCE_S;
  // The longer window may still hold standing, and the shorter one a waver.
  const seenMps = Math.max(
    speedOverLast(line, SETTING_OFF_S / 3),
    speedOverLast(line, SETTING_OFF_S),
    PAUSE_BELOW_MPS,
  );
  const mps = wasSilent ? Math.max(motion.paceMps, seenMps) : seenMps;
  const first = setOffAt(line, mps);
  const setOff = line[first]!;

  // A small offset from the stand's place is drift. A large one was walked, unseen or slowly.
  const isDrift = apartM(stand, setOff) < wanderM(doubtOf(motion)) / 2;
  const stoodAt = motion.hasWalked ? motion.from : stand;
  const offsetM = apartM(stoodAt, setOff);
  const leftT = setOff.t - (isDrift ? 0 : Math.round((1000 * offsetM) / mps));
  const wasPause = leftT - stand.sinceT >= PAUSE_AFTER_S * 1000;
  const fromT = wasPause ? bounded(leftT, motion.from.t, last.t - 1) : motion.from.t;
  const place = wasPause || motion.hasWalked ? stoodAt : line[1]!;

  const stood = queue.findIndex((sample) => sample.t > fromT);
  for (const sample of queue.slice(0, stood))
    if (sample.t < fromT) legs.push(legTo(sample.t, place, sample, 'stand'));
  legs.push(legTo(fromT, place, queue[Math.max(0, stood - 1)]!, 'stand'));

  // Rejoining the line at a slant, further on, keeps the drift from being added to the distance.
  let rejoin = wasPause ? bounded(first, stood, queue.length - 1) : stood;
  while (wasPause && rejoin < queue.length - 1 && apartM(setOff, line[rejoin + 1]!) < 2 * offsetM)
    rejoin++;
  const ahead = line[rejoin + 1]!;
  const seconds = (ahead.t - fromT) / 1000;
  const { x, y } = place;
  motion.from = { t: fromT, x, y, vx: (ahead.x - x) / seconds, vy: (ahead.y - y) / seconds };
  motion.queue = queue.slice(rejoin);
  motion.stand = null;
  if (wasPause) motion.creeping = mps <= RESUME_ABOVE_MPS;
  motion.hasWalked = true;
  motion.paceMps = mps;
  motion.reportsSpeed &&= !isQuiet(motion, queue[queue.length - 1]!);
}
