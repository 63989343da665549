import { locate } from '../geo/line';
import type { ProfilePoint } from '../model';

const STEP_M = 25;
/** Long routes take longer steps, so that a profile stays small enough to store and draw. */
const MAX_STEPS = 800;
/** Each pass averages a height with its neighbors. Three span about one cell of a terrain grid. */
const SMOOTHING_PASSES = 3;
/** A rise or dip smaller than this is within the terrain data's own error. */
const LEAST_RISE_M = 1.5;

/** Evens out heights taken along a line, in rising order of distance. Both ends keep their height. */
export function smoothProfile(samples: readonly ProfilePoint[]): ProfilePoint[] {
  if (samples.length < 2) return [...samples];
  const distances = samples.map((sample) => sample.distM);
  const firstM = distances[0]!;
  const spanM = distances[distances.length - 1]! - firstM;
  const steps = Math.min(MAX_STEPS, Math.max(1, Math.round(spanM / STEP_M)));
  const profile: ProfilePoint[] = [];
  for (let i = 0; i <= steps; i++) {
    const distM = firstM + spanM * (i / steps);
    const { index, share } = locate(distances, distM);
    const low = samples[index]!.eleM;
    profile.push({ distM, eleM: low + (samples[index + 1]!.eleM - low) * share });
  }
  for (let pass = 0; pass < SMOOTHING_PASSES; pass++) {
    let before = profile[0]!.eleM;
    for (let i = 1; i < steps; i++) {
      const point = profile[i]!;
      const here = point.eleM;
      point.eleM = (before + 2 * here + profile[i + 1]!.eleM) / 4;
      before = here;
    }
  }
  return profile;
}

/** The sum of a profile's rises, each from its foot to its top, passing over slight dips. */
export function climbM(profile: readonly ProfilePoint[]): number {
  let total = 0;
  let foot = Infinity;
  let top = -Infinity;
  for (const { eleM } of profile) {
    const isClimbing = top - foot >= LEAST_RISE_M;
    if (isClimbing ? top - eleM >= LEAST_RISE_M : eleM < foot) {
      if (isClimbing) total += top - foot;
      foot = top = eleM;
    } else if (eleM > top) top = eleM;
  }
  return top - foot >= LEAST_RISE_M ? total + top - foot : total;
}
