import type { LatLon } from '../model';
import { between, metresBetween } from './measure';

/** The distance walked to each point of a line. Skipped segments add nothing. */
export function distancesAlong(line: readonly LatLon[], skips: readonly number[] = []): number[] {
  const skipped = new Set(skips);
  let total = 0;
  return line.map((point, i) => {
    if (i > 0 && !skipped.has(i - 1)) total += metresBetween(line[i - 1]!, point);
    return total;
  });
}

/** Where `value` falls in a rising list: between items `index` and `index + 1`, clamped to its ends. */
export function locate(rising: ArrayLike<number>, value: number): { index: number; share: number } {
  let index = 0;
  let high = rising.length - 1;
  while (high - index > 1) {
    const middle = (index + high) >> 1;
    if (rising[middle]! <= value) index = middle;
    else high = middle;
  }
  const span = rising[high]! - rising[index]!;
  const share = span > 0 ? (value - rising[index]!) / span : 0;
  return { index, share: Math.min(1, Math.max(0, share)) };
}

export function pointAlong(
  line: readonly LatLon[],
  distances: ArrayLike<number>,
  distM: number,
): LatLon {
  const { index, share } = locate(distances, distM);
  return between(line[index]!, line[index + 1] ?? line[index]!, share);
}
