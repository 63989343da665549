import simplify from 'simplify-js';

import type { LatLon } from '../model';
import { flattener, type Xy } from './plane';

/** Simplifying takes quadratic time at worst, so it is given short legs. */
const MOST_POINTS_IN_LEG = 128;
const TURNING_BACK_M = 3;

type Corner<Point> = Xy & { point: Point };

/**
 * Cuts a line wherever it turns back toward where its leg began. Simplified whole, a line loses
 * any part that doubles back over itself, since that part lies close to what is kept.
 */
function legsOf<Point>(corners: Corner<Point>[]): Corner<Point>[][] {
  const legs: Corner<Point>[][] = [];
  for (let from = 0; from < corners.length - 1;) {
    const { x, y } = corners[from]!;
    const last = Math.min(corners.length - 1, from + MOST_POINTS_IN_LEG);
    let farthest = from + 1;
    let farthestM = 0;
    for (let i = from + 1; i <= last; i++) {
      const corner = corners[i]!;
      const awayM = Math.sqrt((corner.x - x) ** 2 + (corner.y - y) ** 2);
      if (awayM < farthestM - TURNING_BACK_M) break;
      if (awayM < farthestM) continue;
      farthest = i;
      farthestM = awayM;
    }
    legs.push(corners.slice(from, farthest + 1));
    from = farthest;
  }
  return legs;
}

/** Prepares a line, and gives a function that keeps only the points needed to stay near it. */
export function thinner<Point extends LatLon>(
  line: readonly Point[],
): (withinM: number) => Point[] {
  const flatten = flattener(line[0]!);
  const legs = legsOf(
    line.map((point) => {
      const { x, y } = flatten(point);
      return { x, y, point };
    }),
  );
  return (withinM) => {
    const kept = [line[0]!];
    for (const leg of legs) {
      const corners = simplify(leg, withinM, true) as Corner<Point>[];
      for (let i = 1; i < corners.length; i++) kept.push(corners[i]!.point);
    }
    return kept;
  };
}
