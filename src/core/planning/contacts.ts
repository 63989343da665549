import { shareNearest } from '../geo/segment';
import type { FlatSegment } from './section';

/** Where a route passes a point. */
export interface Contact {
  place: number;
  gapM: number;
}

const BUCKET_M = 60;
const BUCKETS_ACROSS = 2 ** 15;

const bucketOf = (metres: number): number => Math.floor(metres / BUCKET_M);

/** Gives a look-up of each pass that the segments make within `toleranceM` of a point. */
export function contactFinder(
  segments: FlatSegment[],
  toleranceM: number,
): (x: number, y: number) => Contact[] | undefined {
  const buckets = new Map<number, FlatSegment[]>();
  for (const segment of segments) {
    const { x, y, dx, dy } = segment;
    const lastColumn = bucketOf(Math.max(x, x + dx) + toleranceM);
    const firstRow = bucketOf(Math.min(y, y + dy) - toleranceM);
    const lastRow = bucketOf(Math.max(y, y + dy) + toleranceM);
    for (let column = bucketOf(Math.min(x, x + dx) - toleranceM); column <= lastColumn; column++)
      for (let row = firstRow; row <= lastRow; row++) {
        const key = column * BUCKETS_ACROSS + row;
        if (!buckets.get(key)?.push(segment)) buckets.set(key, [segment]);
      }
  }

  return (east, north) => {
    const bucket = buckets.get(bucketOf(east) * BUCKETS_ACROSS + bucketOf(north));
    if (!bucket) return undefined;
    const passes: Contact[] = [];
    let lastIndex = -Infinity;
    for (let i = 0; i < bucket.length; i++) {
      const { index, x, y, dx, dy } = bucket[i]!;
      const share = shareNearest(x - east, y - north, dx, dy);
      const gapM = Math.hypot(x - east + share * dx, y - north + share * dy);
      if (gapM > toleranceM) continue;
      const contact = { place: index + share, gapM };
      if (index > lastIndex + 1) passes.push(contact);
      else if (gapM < passes[passes.length - 1]!.gapM) passes[passes.length - 1] = contact;
      lastIndex = index;
    }
    return passes.length > 0 ? passes : undefined;
  };
}
