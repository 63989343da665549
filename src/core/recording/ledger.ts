/** Adds up legs into the walk's running totals, and writes the track's points. */
import { metresBetween } from '../geo/measure';
import type { LatLon, TrackPoint, Units } from '../model';
import { METRES_PER_UNIT } from '../units';
import { addFootfall, beginClimb, type Climb, settleHeight } from './climb';
import type { HeightAt } from './events';
import type { Leg } from './legs';
import { crossing } from './splits';

/** The last whole kilometer or mile passed. */
export interface Milestone {
  count: number;
  movingS: number;
  durationS: number;
}

/** Functions here change a ledger and its climb in place. `copyLedger` keeps the original safe. */
export interface Ledger {
  /** Time is accounted for up to here. */
  t: number;
  distanceM: number;
  movingS: number;
  stretch: number;
  autoPause: boolean;
  /** Changes to `autoPause` that come after `t`. */
  switches: { t: number; on: boolean }[];
  /** The start of a stretch that has no point yet, since its place is still being found. */
  opening: { t: number; movingS: number } | null;
  last: TrackPoint | null;
  /** `last` ends a stand so far, and is written only once the stand is over. */
  isHeld: boolean;
  /** The last point of the stretch before. */
  closed: TrackPoint | null;
  milestones: Record<Units, Milestone>;
  climb: Climb;
}

const NO_MILESTONE: Milestone = { count: 0, movingS: 0, durationS: 0 };

export function beginLedger(t: number, autoPause: boolean): Ledger {
  return {
    t,
    distanceM: 0,
    movingS: 0,
    stretch: 0,
    autoPause,
    switches: [],
    opening: { t, movingS: 0 },
    last: null,
    isHeld: false,
    closed: null,
    milestones: { km: NO_MILESTONE, mi: NO_MILESTONE },
    climb: beginClimb(),
  };
}

export function copyLedger(ledger: Ledger): Ledger {
  const copy = { ...ledger };
  copy.climb = { ...ledger.climb };
  return copy;
}

export function isAutoPauseOn({ switches, autoPause }: Ledger): boolean {
  return switches[switches.length - 1]?.on ?? autoPause;
}

/** Idle time is moving time only while auto-pause is off. Skipped time never is. */
export function spend(ledger: Ledger, untilT: number, as: 'moving' | 'idle' | 'skipped'): void {
  const next = ledger.switches[0];
  const t = Math.max(ledger.t, Math.min(untilT, next?.t ?? untilT));
  if (as === 'moving' || (as === 'idle' && !ledger.autoPause))
    ledger.movingS += (t - ledger.t) / 1000;
  ledger.t = t;
  if (!next || next.t > untilT) return;
  ledger.autoPause = next.on;
  ledger.switches = ledger.switches.slice(1);
  spend(ledger, untilT, as);
}

export function addLeg(
  ledger: Ledger,
  leg: Leg,
  at: LatLon,
  heightAt: HeightAt,
  points: TrackPoint[],
): void {
  const paused = leg.gait === 'stand';
  if (!paused) release(ledger, points);
  const before = ledger.last;
  const movedM = before && !paused ? metresBetween(before, at) : 0;
  spend(ledger, leg.t, leg.gait === 'walk' ? 'moving' : 'idle');
  ledger.distanceM += movedM;

  const { climb } = ledger;
  const { gainM } = climb;
  addFootfall(climb, { t: leg.t, movedM, terrainM: heightAt(at), altitudeM: leg.altitudeM });
  if (ledger.opening) settleHeight(climb, gainM);

  // A stand that took no time leaves no mark.
  if (paused && !ledger.opening && !ledger.isHeld && before?.t === ledger.t) return;
  const point: TrackPoint = {
    t: ledger.t,
    lat: at.lat,
    lon: at.lon,
    ele: climb.heightM,
    accuracyM: leg.accuracyM,
    speedMps: leg.speedMps,
    paused,
    stretch: ledger.stretch,
    distanceM: ledger.distanceM,
    movingS: ledger.movingS,
    gainM: climb.gainM,
  };
  ledger.last = point;
  ledger.isHeld = paused;
  if (paused || !before) return;
  points.push(point);
  passMilestones(ledger, before, point, 'km');
  passMilestones(ledger, before, point, 'mi');
}

function passMilestones(ledger: Ledger, from: TrackPoint, to: TrackPoint, units: Units): void {
  const unitM = METRES_PER_UNIT[units];
  for (let count = ledger.milestones[units].count + 1; count * unitM <= to.distanceM; count++) {
    const { movingS } = crossing(from, to, count * unitM);
    const durationS = movingS - ledger.milestones[units].movingS;
    ledger.milestones = { ...ledger.milestones, [units]: { count, movingS, durationS } };
  }
}

/** Writes the points that were held back. */
function release(ledger: Ledger, points: TrackPoint[]): void {
  const { last, opening } = ledger;
  if (!last || !ledger.isHeld) return;
  if (opening) points.push({ ...last, ...opening, paused: false });
  if (!opening || last.t > opening.t) points.push(last);
  ledger.opening = null;
  ledger.isHeld = false;
}

/** Ends the stretch with a point that carries the totals as they stand. */
export function closeStretch(ledger: Ledger, points: TrackPoint[]): void {
  const { last, t, movingS } = ledger;
  if (!last) return closeUnseen(ledger, points);
  if (t > last.t) {
    ledger.last = { ...last, t, movingS };
    if (!ledger.isHeld) points.push(ledger.last);
  }
  release(ledger, points);
  ledger.stretch += 1;
  ledger.closed = ledger.last;
  forgetPlace(ledger);
}

/** Moving time in which no fix came goes on the last place known, so that the splits hold it. */
function closeUnseen(ledger: Ledger, points: TrackPoint[]): void {
  const { closed, t, movingS } = ledger;
  if (!closed || movingS === closed.movingS) return;
  ledger.closed = { ...closed, t, movingS, paused: true };
  ledger.opening = null;
  points.push(ledger.closed);
}

/** The next leg starts afresh, with no line or climb that leads to it. */
export function forgetPlace(ledger: Ledger): void {
  ledger.last = null;
  ledger.isHeld = false;
  ledger.climb = beginClimb(ledger.climb.gainM, ledger.climb.offsetM);
}

export function openStretch(ledger: Ledger): void {
  ledger.opening ??= { t: ledger.t, movingS: ledger.movingS };
}
