import type { Target, Units } from '../model';
import { WALKING_MPS } from '../route/duration';
import { readNumber, type Reading } from '../typed';
import { METRES_PER_UNIT } from '../units';

export const MINUTES_RANGE = { least: 10, most: 240 };
const METRES_RANGE = { least: 500, most: 30_000 };
/** A start farther than this from every path is refused. */
export const START_REACH_M = 250;

const LENGTH_PER_RADIUS = 2.5;
const SHORTEST_SHARE = 0.85;
/** Climb only ever adds time, so a time target leaves less room above its distance than below. */
const LONGEST_SHARE = { distance: 1.15, time: 1.065 };

/** The range of distances as shown and typed, rounded inward to one decimal. */
export function distanceRangeIn(units: Units): { least: number; most: number } {
  const tenth = METRES_PER_UNIT[units] / 10;
  return {
    least: Math.ceil(METRES_RANGE.least / tenth) / 10,
    most: Math.floor(METRES_RANGE.most / tenth) / 10,
  };
}

export function readTarget(mode: Target['mode'], text: string, units: Units): Reading<Target> {
  const { value, problem } = readNumber(text);
  if (value === undefined) return { problem };
  const target: Target =
    mode === 'time' ? { mode, minutes: value } : { mode, metres: value * METRES_PER_UNIT[units] };
  return checkTarget(target, units);
}

export function checkTarget(target: Target, units: Units): Reading<Target> {
  const [amount, range] =
    target.mode === 'time' ? [target.minutes, MINUTES_RANGE] : [target.metres, METRES_RANGE];
  if (amount >= range.least && amount <= range.most) return { value: target };
  if (target.mode === 'time')
    return { problem: `Choose a time from ${range.least} to ${range.most} minutes.` };
  const { least, most } = distanceRangeIn(units);
  return { problem: `Choose a distance from ${least} to ${most} ${units}.` };
}

/** The distance that a target stands for on level ground. */
export function targetLengthM(target: Target): number {
  return target.mode === 'time' ? target.minutes * 60 * WALKING_MPS : target.metres;
}

/** The lengths that a loop may have. */
export function lengthBand(target: Target): { leastM: number; mostM: number } {
  const lengthM = targetLengthM(target);
  return { leastM: lengthM * SHORTEST_SHARE, mostM: lengthM * LONGEST_SHARE[target.mode] };
}

/** How far a loop may stray from where it starts on the network. */
export function loopRadiusM(target: Target): number {
  return targetLengthM(target) / LENGTH_PER_RADIUS;
}

/** How far around the asked start paths must be loaded. */
export function searchRadiusM(target: Target): number {
  return loopRadiusM(target) + START_REACH_M;
}
