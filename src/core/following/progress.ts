import { headingTo, metresBetween } from '../geo/measure';
import type { LatLon, Units } from '../model';
import { nearDistanceIn } from '../units';
import type { Following, Phase } from './follow';
import type { Guide } from './guide';

/** A straight line from the walker to where they should be. */
export interface WayBack {
  from: LatLon;
  to: LatLon;
  distanceM: number;
  headingDeg: number;
}

export interface RouteProgress {
  phase: Phase;
  walkedM: number;
  /** Zero only on arrival. */
  remainingM: number;
  /** Set while approaching (once there is a fix), skipping or off route. */
  wayBack: WayBack | null;
  nextStop: { label: string; order: number; distanceM: number } | null;
}

/** What a walker with the phone in a pocket should be told. */
interface Cue {
  say: string;
  vibrate: boolean;
}

const COMPASS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];
const SPOKEN_UNITS: Record<string, string> = {
  m: 'meters',
  ft: 'feet',
  km: 'kilometers',
  mi: 'miles',
};

export function compassPoint(headingDeg: number): string {
  return COMPASS[Math.round(headingDeg / 45) % COMPASS.length]!;
}

function wayBackOf({ walker, target }: Following): WayBack | null {
  if (!walker || !target) return null;
  return {
    from: { lat: walker.lat, lon: walker.lon },
    to: target,
    distanceM: metresBetween(walker, target),
    headingDeg: headingTo(walker, target),
  };
}

export function progressOf(guide: Guide, state: Following): RouteProgress {
  const { phase } = state;
  const walkedM = phase === 'arrived' ? guide.lengthM : Math.min(state.atM, guide.lengthM - 1);
  const stop = guide.stops.find(({ atM }) => atM > walkedM);
  return {
    phase,
    walkedM,
    remainingM: guide.lengthM - walkedM,
    wayBack: wayBackOf(state),
    nextStop: stop ? { label: stop.label, order: stop.order, distanceM: stop.atM - walkedM } : null,
  };
}

export function cueBetween(before: Following, after: Following, units: Units): Cue | null {
  if (before.phase === after.phase) return null;
  if (after.phase === 'arrived')
    return { say: 'You have reached the end of the route.', vibrate: true };
  if (before.phase === 'offRoute' && after.phase === 'onRoute')
    return { say: 'Back on the route.', vibrate: false };

  const way = after.phase === 'offRoute' && wayBackOf(after);
  if (!way) return null;
  const { value, unit } = nearDistanceIn(units, way.distanceM);
  const where = `${value} ${SPOKEN_UNITS[unit]} to the ${compassPoint(way.headingDeg)}`;
  return { say: `Off route. The route is ${where}.`, vibrate: true };
}
