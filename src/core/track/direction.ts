import { compassPoint } from '../following/progress';
import { distancesAlong, pointAlong } from '../geo/line';
import { headingTo, metresBetween } from '../geo/measure';
import type { LatLon, RouteShape, Units } from '../model';
import { nearDistanceIn, spell } from '../units';
import { flattener } from './plane';

const SAME_PLACE_M = 40;
const FIRST_STEPS_M = 50;
/** Enclosed area over length squared. A circle has 0.08, and an out-and-back none. */
const LEAST_ROUNDNESS = 0.01;

type Line = Pick<RouteShape, 'geometry' | 'skips' | 'lengthM'>;

export function endsWhereItStarts(geometry: readonly LatLon[], lengthM: number): boolean {
  const gapM = metresBetween(geometry[0]!, geometry[geometry.length - 1]!);
  return gapM <= Math.min(SAME_PLACE_M, lengthM / 4);
}

/** Positive when the line runs counterclockwise. */
function enclosedArea({ geometry }: Line): number {
  const corners = geometry.map(flattener(geometry[0]!));
  let twice = 0;
  for (let i = 1; i < corners.length; i++)
    twice += corners[i - 1]!.x * corners[i]!.y - corners[i]!.x * corners[i - 1]!.y;
  return twice / 2;
}

/** "A clockwise loop that sets off north." */
export function directionText(line: Line): string {
  const { geometry, skips, lengthM } = line;
  const start = geometry[0]!;
  const soon = pointAlong(
    geometry,
    distancesAlong(geometry, skips),
    Math.min(FIRST_STEPS_M, lengthM / 4),
  );
  const setsOff = `sets off ${compassPoint(headingTo(start, soon))}`;
  if (!endsWhereItStarts(geometry, lengthM)) return `A one-way walk that ${setsOff}.`;
  const roundness = enclosedArea(line) / lengthM ** 2;
  if (Math.abs(roundness) < LEAST_ROUNDNESS) return `A round trip that ${setsOff}.`;
  return `A ${roundness > 0 ? 'counterclockwise' : 'clockwise'} loop that ${setsOff}.`;
}

/** "The start is 1.2 km north of you." */
export function startText({ geometry }: Line, here: LatLon, units: Units): string {
  const awayM = metresBetween(here, geometry[0]!);
  if (awayM <= SAME_PLACE_M) return 'You are at the start.';
  const way = compassPoint(headingTo(here, geometry[0]!));
  return `The start is ${spell(nearDistanceIn(units, awayM))} ${way} of you.`;
}
