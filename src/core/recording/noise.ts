/**
 * How much the positions really jitter. Reported accuracy does not say: one phone claims 10 m for
 * a smooth line, and another claims 15 m for fixes that hop across the street.
 *
 * Each sample is compared with the line between its neighbors. Bends show only across that line,
 * and changes of pace only along it, while noise shows in both. So the smaller of the two is noise,
 * and a twisty walk is not taken for a noisy one.
 */
import { apartM, type Sample, secondsBetween, type Timed } from './sample';
import { BRISK_MPS } from './stillness';

export interface Noise {
  recent: Timed[];
  /** Mean misses, as shares of the reported accuracy. */
  along: number;
  across: number;
  count: number;
}

const FIRST_GUESS = 0.15;
const FIRST_GUESS_WEIGHT = 2;
const MEMORY_SAMPLES = 30;
/** Neighbors are this far off, so that errors which build up over a few seconds are seen too. */
const LEAST_SPACING_S = 3.5;
/** Over longer spans the walk itself strays from a line. */
const LONGEST_SPAN_S = 45;
const RECENT_SAMPLES = 4;
/** A normal distribution's standard deviation over its mean absolute value. */
const DEVIATION_PER_MEAN = 1.25;

export function beginNoise(): Noise {
  return { recent: [], along: FIRST_GUESS, across: FIRST_GUESS, count: FIRST_GUESS_WEIGHT };
}

/** The standard deviation of a sample's position, on each axis. */
export function jitterM(noise: Noise, accuracyM: number): number {
  return DEVIATION_PER_MEAN * Math.min(noise.along, noise.across) * accuracyM;
}

function neighborBefore(recent: Timed[], later: Timed): Timed | undefined {
  for (let i = recent.length - 1; i >= 0; i--)
    if (secondsBetween(recent[i]!, later) >= LEAST_SPACING_S) return recent[i];
  return undefined;
}

/** A miss that a sharp turn could explain moves the mean only a little. */
function drawn(mean: number, miss: number, turnMiss: number, count: number): number {
  return mean + ((miss > turnMiss ? miss : Math.min(miss, 2 * mean + 0.02)) - mean) / count;
}

export function hear(noise: Noise, last: Sample): Noise {
  const recent = noise.recent.slice(1 - RECENT_SAMPLES);
  recent.push({ t: last.t, x: last.x, y: last.y });
  const middle = neighborBefore(noise.recent, last);
  const first = middle && neighborBefore(noise.recent, middle);
  if (!first || secondsBetween(first, last) > LONGEST_SPAN_S) return { ...noise, recent };

  const share = (middle.t - first.t) / (last.t - first.t);
  const missX = middle.x - first.x - share * (last.x - first.x);
  const missY = middle.y - first.y - share * (last.y - first.y);
  const heading = apartM(first, last) > 0 ? Math.atan2(last.y - first.y, last.x - first.x) : 0;
  const cos = Math.cos(heading);
  const sin = Math.sin(heading);
  // The miss holds the errors of all three samples.
  const unit = Math.sqrt(1 + share * share + (1 - share) * (1 - share)) * last.accuracyM;
  const turnMiss = (BRISK_MPS * secondsBetween(first, last)) / 2 / unit;
  const count = Math.min(noise.count + 1, MEMORY_SAMPLES);
  return {
    recent,
    along: drawn(noise.along, Math.abs(missX * cos + missY * sin) / unit, turnMiss, count),
    across: drawn(noise.across, Math.abs(missY * cos - missX * sin) / unit, turnMiss, count),
    count,
  };
}
