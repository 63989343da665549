/**
 * The likeliest line through noisy samples: a constant-velocity Kalman filter, then the
 * Rauch-Tung-Striebel pass back over it. Unlike the filter alone it neither lags nor overshoots at
 * a corner, and with little jitter it leaves the samples where they are.
 */
import { jitterM, type Noise } from './noise';
import type { Sample, Timed } from './sample';

export interface Estimate extends Timed {
  vx: number;
  vy: number;
}

interface Filtered extends Estimate {
  /** The covariance of position and velocity, which both axes share. */
  pp: number;
  pv: number;
  vv: number;
}

/** How freely a walker's velocity changes, in m²/s³. */
const AGILITY = 0.02;
const LEAST_VARIANCE_M2 = 0.001;
const UNKNOWN_POSITION_M2 = 1e6;
const UNKNOWN_VELOCITY_M2_S2 = 2;

/**
 * One estimate for `from` and then one for each sample. A line that goes on from a settled point is
 * pinned to it; otherwise `from` gives only the time.
 */
export function smooth(
  from: Estimate,
  pinned: boolean,
  samples: readonly Sample[],
  noise: Noise,
): Estimate[] {
  let { t, x, y, vx, vy } = from;
  let pp = pinned ? 0 : UNKNOWN_POSITION_M2;
  let pv = 0;
  let vv = pinned ? 0 : UNKNOWN_VELOCITY_M2_S2;
  const line: Filtered[] = [{ t, x, y, vx, vy, pp, pv, vv }];
  const jitterShare = jitterM(noise, 1);

  for (let i = 0; i < samples.length; i++) {
    const sample = samples[i]!;
    const dt = (sample.t - t) / 1000;
    t = sample.t;
    pp += dt * (2 * pv + dt * (vv + (AGILITY * dt) / 3));
    pv += dt * (vv + (AGILITY * dt) / 2);
    vv += AGILITY * dt;
    const jitter = jitterShare * sample.accuracyM;
    const spread = pp + jitter * jitter + LEAST_VARIANCE_M2;
    const toPosition = pp / spread;
    const toVelocity = pv / spread;
    const missX = sample.x - x - vx * dt;
    const missY = sample.y - y - vy * dt;
    x += vx * dt + toPosition * missX;
    y += vy * dt + toPosition * missY;
    vx += toVelocity * missX;
    vy += toVelocity * missY;
    vv -= toVelocity * pv;
    pv -= toPosition * pv;
    pp -= toPosition * pp;
    line.push({ t, x, y, vx, vy, pp, pv, vv });
  }
  for (let i = samples.length - 1; i >= 1; i--) correct(line[i]!, line[i + 1]!);
  return line;
}

/** Moves an estimate by what the one after it, already corrected, has shown. */
function correct(here: Filtered, next: Estimate): void {
  const { pp, pv, vv } = here;
  const dt = (next.t - here.t) / 1000;
  const aheadPp = pp + dt * (2 * pv + dt * (vv + (AGILITY * dt) / 3));
  const aheadPv = pv + dt * (vv + (AGILITY * dt) / 2);
  const aheadVv = vv + AGILITY * dt;
  const determinant = aheadPp * aheadVv - aheadPv * aheadPv;
  const crossP = pp + dt * pv;
  const crossV = pv + dt * vv;
  const gainPp = (crossP * aheadVv - pv * aheadPv) / determinant;
  const gainPv = (pv * aheadPp - crossP * aheadPv) / determinant;
  const gainVp = (crossV * aheadVv - vv * aheadPv) / determinant;
  const gainVv = (vv * aheadPp - crossV * aheadPv) / determinant;
  const missX = next.x - here.x - here.vx * dt;
  const missY = next.y - here.y - here.vy * dt;
  const missVx = next.vx - here.vx;
  const missVy = next.vy - here.vy;
  here.x += gainPp * missX + gainPv * missVx;
  here.y += gainPp * missY + gainPv * missVy;
  here.vx += gainVp * missX + gainVv * missVx;
  here.vy += gainVp * missY + gainVv * missVy;
}
