import type { Target } from '../model';
import { SECONDS_PER_METRE_CLIMBED, WALKING_MPS } from '../route/duration';
import { lengthBand, targetLengthM } from './target';

/** A target, as the search measures against it. */
export interface Aim {
  lengthM: number;
  leastM: number;
  mostM: number;
  /** The level distance that takes as long as a metre of rise or fall does. Zero for a distance. */
  metresPerRelief: number;
}

/** A loop within both of these is as good a fit as a walker can tell. */
const CLOSE_ERROR = 0.028;
const SLIGHT_REPEAT = 0.045;
/** Past this it is a walk there and back, not a loop. */
const MOST_REPEAT = 0.45;

/** A score is the mean cost of a metre, plus these. Lower is better. */
const CLOSE_ERROR_WEIGHT = 22;
const FAR_ERROR_WEIGHT = 14;
const POOR_FIT_PENALTY = 4;
const THINNESS_WEIGHT = 1.3;

/** Keeps a loop inside its band however its length is measured. */
const BAND_MARGIN = 0.003;
/** A loop climbs half of its relief, and smoothing its profile takes a little off that. */
const CLIMB_PER_RELIEF = 0.42;
/** On ground so steep that the time is used up below the band, aim this far inside the band. */
const STEEP_AIM = 1.015;

export function aimAt(target: Target): Aim {
  const lengthM = targetLengthM(target);
  const { leastM, mostM } = lengthBand(target);
  const metresPerClimb = target.mode === 'time' ? SECONDS_PER_METRE_CLIMBED * WALKING_MPS : 0;
  return {
    lengthM,
    leastM: leastM + BAND_MARGIN * lengthM,
    mostM: mostM - BAND_MARGIN * lengthM,
    metresPerRelief: metresPerClimb * CLIMB_PER_RELIEF,
  };
}

/** By what share a loop overshoots its target; negative if it falls short. */
export function missOf(aim: Aim, lengthM: number, reliefM: number): number {
  const effort = (lengthM + aim.metresPerRelief * reliefM) / aim.lengthM;
  const steep = lengthM / (aim.leastM * STEEP_AIM);
  return (effort < steep ? effort : steep) - 1;
}

export function errorOf(aim: Aim, lengthM: number, reliefM: number): number {
  return Math.abs(missOf(aim, lengthM, reliefM));
}

export function fitsWell(error: number, lengthM: number, repeatedM: number): boolean {
  return error <= CLOSE_ERROR && repeatedM <= SLIGHT_REPEAT * lengthM;
}

/** The part of a score that is owed to the error, and so a floor under the whole. */
export function errorScore(error: number): number {
  if (error <= CLOSE_ERROR) return CLOSE_ERROR_WEIGHT * error;
  const atLimit = CLOSE_ERROR_WEIGHT * CLOSE_ERROR;
  return atLimit + POOR_FIT_PENALTY + FAR_ERROR_WEIGHT * (error - CLOSE_ERROR);
}

/** Takes a loop's totals, and gives Infinity for one that is not to be offered. */
export function scoreOf(
  error: number,
  lengthM: number,
  cost: number,
  sweep: number,
  repeatedM: number,
): number {
  if (repeatedM > MOST_REPEAT * lengthM) return Infinity;
  // 1 for a circle, and near 0 for a sliver or a figure of eight.
  const roundness = Math.sqrt(2 * Math.PI * Math.abs(sweep)) / lengthM;
  const isOnlyRepetitive = error <= CLOSE_ERROR && repeatedM > SLIGHT_REPEAT * lengthM;
  const fit = errorScore(error) + (isOnlyRepetitive ? POOR_FIT_PENALTY : 0);
  return cost / lengthM + fit + THINNESS_WEIGHT * (1 - roundness);
}
