import simplify from 'simplify-js';

import type { LatLon } from '../model';
import { flattener } from './plane';
import { stretchesOf } from './stretches';

/** The side of the square that a sketch fills. */
const SKETCH_SIZE = 100;
const DETAIL = 1;

/** A line's shape as SVG path data, north up and centered, small enough to keep in a list's rows. */
export function sketchOf(points: readonly (LatLon & { stretch?: number })[]): string {
  if (points.length === 0) return '';
  const flatten = flattener(points[0]!);
  const lines = stretchesOf(points).map((stretch) => stretch.map(flatten));

  let [west, south, east, north] = [0, 0, 0, 0];
  for (const line of lines) {
    for (const { x, y } of line) {
      west = Math.min(west, x);
      east = Math.max(east, x);
      south = Math.min(south, y);
      north = Math.max(north, y);
    }
  }
  const metresPerUnit = Math.max(east - west, north - south, 20) / SKETCH_SIZE;
  const place = (fromCentreM: number): number =>
    Math.round(SKETCH_SIZE / 2 + fromCentreM / metresPerUnit);

  return lines
    .map((line) => {
      const corners = simplify(line, DETAIL * metresPerUnit).map(
        ({ x, y }) => `${place(x - (west + east) / 2)} ${place((south + north) / 2 - y)}`,
      );
      // A line to the same place is drawn as a dot; a bare move is not drawn.
      return `M${corners[0]}L${corners.slice(corners.length > 1 ? 1 : 0).join(' ')}`;
    })
    .join('');
}
