/**
 * The likeliest line through noisy samples: a constant-velocity Kalman filter, then the
 * Rauch-Tung-Striebel pass back over it. Unlike the filter alone it neither lags nor overshoots.
 *
 * Walkers go straight for long spells and then turn or stop at once. So the line is fitted again,
 * left freer wherever the fit before had to bend hard. Straights stay straight and corners sharp.
 */
import { WALKING_MPS } from '../route/duration';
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
  /** How freely the velocity could change on the way here, in m²/s³. */
  agility: number;
}

/** At the usual walking speed. A slower walker's velocity changes less. */
const AGILITY = 0.01;
const SLOWEST_SHARE = 0.5;
const LEAST_VARIANCE_M2 = 0.001;
/**
 * Fixes rated worse than this come from reflections and Wi-Fi, whose errors linger. Several in a
 * row tell little more than one, so each counts for less, down to a limit.
 */
const OPEN_SKY_M = 10;
const MOST_DISCOUNT = 16;
/**
 * Discounting rounds corners. That does no harm while watching a stand, but a walk is measured
 * trusting a poor rating only as far as the jitter bears it out.
 */
const RATING_JITTERS = 6;
const UNKNOWN_POSITION_M2 = 1e6;
const UNKNOWN_VELOCITY_M2_S2 = 2;

/**
 * One estimate for `from` and then one for each sample. A walker's line is pinned to `from`.
 * For one who stands, it gives only the time.
 */
export function smooth(
  from: Estimate,
  walking: boolean,
  samples: readonly Sample[],
  noise: Noise,
  paceMps: number,
): Estimate[] {
  const { t, x, y, vx, vy } = from;
  const pp = walking ? 0 : UNKNOWN_POSITION_M2;
  const vv = walking ? 0 : UNKNOWN_VELOCITY_M2_S2;
  const agility = AGILITY * Math.max(SLOWEST_SHARE, paceMps / WALKING_MPS) ** 2;
  const line: Filtered[] = [{ t, x, y, vx, vy, pp, pv: 0, vv, agility }];
  for (let i = 0; i < samples.length; i++)
    line.push({ t: samples[i]!.t, x, y, vx, vy, pp, pv: 0, vv, agility });

  const jitterShare = jitterM(noise, 1);
  const mostJitters = walking ? RATING_JITTERS : Number.MAX_VALUE;
  fit(line, samples, jitterShare, mostJitters);
  for (let i = walking ? 1 : 2; i < line.length; i++) {
    const before = line[i - 1]!;
    const here = line[i]!;
    const turnX = here.vx - before.vx;
    const turnY = here.vy - before.vy;
    // 1 is as much bending as the first fit expected.
    const bend = (turnX * turnX + turnY * turnY) / ((agility * (here.t - before.t)) / 1000);
    here.agility = agility * (0.5 + 2.5 * bend * Math.sqrt(bend));
  }
  fit(line, samples, jitterShare, mostJitters);
  return line;
}

function fit(
  line: Filtered[],
  samples: readonly Sample[],
  jitterShare: number,
  mostJitters: number,
): void {
  let { t, x, y, vx, vy, pp, pv, vv } = line[0]!;
  for (let i = 0; i < samples.length; i++) {
    const sample = samples[i]!;
    const here = line[i + 1]!;
    const { agility } = here;
    const dt = (sample.t - t) / 1000;
    t = sample.t;
    pp += dt * (2 * pv + dt * (vv + (agility * dt) / 3));
    pv += dt * (vv + (agility * dt) / 2);
    vv += agility * dt;
    const jitter = jitterShare * sample.accuracyM;
    const doubtM = Math.min(sample.accuracyM, mostJitters * jitter);
    const rating = (doubtM * doubtM) / (OPEN_SKY_M * OPEN_SKY_M);
    const discount = Math.min(1 + rating * rating, MOST_DISCOUNT);
    const spread = pp + jitter * jitter * discount + LEAST_VARIANCE_M2;
    const toPosition = pp / spread;
    const toVelocity = pv / spread;
    const missX = sample.x - x - vx * dt;
    const missY = sample.y - y - vy * dt;
    here.x = x += vx * dt + toPosition * missX;
    here.y = y += vy * dt + toPosition * missY;
    here.vx = vx += toVelocity * missX;
    here.vy = vy += toVelocity * missY;
    here.vv = vv -= toVelocity * pv;
    here.pv = pv -= toPosition * pv;
    here.pp = pp -= toPosition * pp;
  }
  for (let i = samples.length - 1; i >= 1; i--) correct(line[i]!, line[i + 1]!);
}

/** Moves an estimate by what the one after it, already corrected, has shown. */
function correct(here: Filtered, next: Filtered): void {
  const { pp, pv, vv } = here;
  const { agility } = next;
  const dt = (next.t - here.t) / 1000;
  const aheadPp = pp + dt * (2 * pv + dt * (vv + (agility * dt) / 3));
  const aheadPv = pv + dt * (vv + (agility * dt) / 2);
  const aheadVv = vv + agility * dt;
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
