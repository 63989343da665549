import { format } from 'date-fns';

import { compassPoint } from '../following/progress';
import { bboxOf } from '../geo/bounds';
import { headingTo, metresBetween } from '../geo/measure';
import type { LatLon, Units } from '../model';
import { readName } from '../typed';
import { nearDistanceIn, spell } from '../units';

/** "Northwest loop from Home", or with the day where the start has no name that fits. */
export function nameOfLoop(line: readonly LatLon[], startName: string | null, day: Date): string {
  const [west, south, east, north] = bboxOf(line);
  const middle = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const side = compassPoint(headingTo(line[0]!, middle));
  const loop = `${side[0]!.toUpperCase()}${side.slice(1)} loop`;
  const named = startName === null ? undefined : readName(`${loop} from ${startName}`).value;
  return named ?? `${loop}, ${format(day, 'MMM d')}`;
}

/** "420 m northwest" */
export function whereFrom(origin: LatLon, point: LatLon, units: Units): string {
  const away = spell(nearDistanceIn(units, metresBetween(origin, point)));
  return `${away} ${compassPoint(headingTo(origin, point))}`;
}
