import type { LatLon } from '../model';

/** On the sphere of the Earth's mean radius. */
export const METRES_PER_DEGREE = 111194.93;
const RADIANS = Math.PI / 180;

export function metresPerDegreeEast(lat: number): number {
  return METRES_PER_DEGREE * Math.cos(lat * RADIANS);
}

/** The same longitude, from -180 to 180. */
export function wrappedLon(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

function eastM(from: LatLon, to: LatLon): number {
  return wrappedLon(to.lon - from.lon) * metresPerDegreeEast((from.lat + to.lat) / 2);
}

/** Treats the ground between the two points as flat, which is exact enough at walking scale. */
export function metresBetween(from: LatLon, to: LatLon): number {
  const east = eastM(from, to);
  const north = (to.lat - from.lat) * METRES_PER_DEGREE;
  return Math.sqrt(east * east + north * north);
}

/** Degrees clockwise from north, from 0 up to 360. */
export function headingTo(from: LatLon, to: LatLon): number {
  const north = (to.lat - from.lat) * METRES_PER_DEGREE;
  return (Math.atan2(eastM(from, to), north) / RADIANS + 360) % 360;
}

export function shifted(from: LatLon, east: number, north: number): LatLon {
  return {
    lat: from.lat + north / METRES_PER_DEGREE,
    lon: from.lon + east / metresPerDegreeEast(from.lat),
  };
}

export function between(from: LatLon, to: LatLon, share: number): LatLon {
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lon: wrappedLon(from.lon + wrappedLon(to.lon - from.lon) * share),
  };
}
