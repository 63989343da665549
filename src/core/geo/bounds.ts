import type { Bbox, LatLon } from '../model';
import { shifted } from './measure';

export function bboxOf(points: readonly LatLon[]): Bbox {
  const box: Bbox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of points) {
    if (lon < box[0]) box[0] = lon;
    if (lat < box[1]) box[1] = lat;
    if (lon > box[2]) box[2] = lon;
    if (lat > box[3]) box[3] = lat;
  }
  return box;
}

export function bboxAround(centre: LatLon, radiusM: number): Bbox {
  return bboxOf([shifted(centre, -radiusM, -radiusM), shifted(centre, radiusM, radiusM)]);
}

export function bboxHolds([west, south, east, north]: Bbox, { lat, lon }: LatLon): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

export function bboxesMeet(a: Bbox, b: Bbox): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}
