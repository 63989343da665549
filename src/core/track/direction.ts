import { compassPoint } from '../following/progress';
import { distancesAlong, pointAlong } from '../geo/line';
import { headingTo, metresBetween } from '../geo/measure';
import type { LatLon, RouteShape } from '../model';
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

/** "Sets off north and runs clockwise." */
export function directionText(line: Line): string {
  const { geometry, skips, lengthM } = line;
  const start = geometry[0]!;
  const soon = pointAlong(
    geometry,
    distancesAlong(geometry, skips),
    Math.min(FIRST_STEPS_M, lengthM / 4),
  );
  const opening = `Sets off ${compassPoint(headingTo(start, soon))}`;
  if (!endsWhereItStarts(geometry, lengthM)) return `${opening} and ends somewhere else.`;
  const roundness = enclosedArea(line) / lengthM ** 2;
  if (Math.abs(roundness) < LEAST_ROUNDNESS) return `${opening} and comes back to the start.`;
  return `${opening} and runs ${roundness > 0 ? 'counterclockwise' : 'clockwise'}.`;
}
