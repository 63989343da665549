import { METRES_PER_DEGREE, metresPerDegreeEast, wrappedLon } from '../geo/measure';
import type { LatLon } from '../model';

/** Metres east and north of an origin. */
export interface Xy {
  x: number;
  y: number;
}

/** Lays the ground around `origin` flat, also across the 180th meridian. */
export function flattener(origin: LatLon): (point: LatLon) => Xy {
  const eastScale = metresPerDegreeEast(origin.lat);
  return ({ lat, lon }) => {
    const turn = lon - origin.lon;
    return {
      x: wrappedLon(turn) * eastScale,
      y: (lat - origin.lat) * METRES_PER_DEGREE,
    };
  };
}
