import Flatbush from 'flatbush';

import { bboxAround, bboxOf } from '../../../src/core/geo/bounds';
import { METRES_PER_DEGREE, metresPerDegreeEast } from '../../../src/core/geo/measure';
import { shareNearest } from '../../../src/core/geo/segment';
import type { Bbox, LatLon } from '../../../src/core/model';

export interface Span {
  from: LatLon;
  to: LatLon;
}

export interface Nearby<T> {
  span: T;
  gapM: number;
  /** Where along the span the nearest point is, from 0 to 1. */
  share: number;
}

export function indexByBbox<T>(items: T[], boundsOf: (item: T) => Bbox): (box: Bbox) => T[] {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length);
  for (const item of items) index.add(...boundsOf(item));
  index.finish();
  return (box) => index.search(...box).map((i) => items[i]!);
}

/** Gives a search for the straight spans that pass within some distance of a point. */
export function indexSpans<T extends Span>(
  spans: T[],
): (at: LatLon, reachM: number) => Nearby<T>[] {
  const search = indexByBbox(spans, ({ from, to }) => bboxOf([from, to]));
  return (at, reachM) => {
    const eastM = metresPerDegreeEast(at.lat);
    const measure = (span: T): Nearby<T> => {
      const x = (span.from.lon - at.lon) * eastM;
      const y = (span.from.lat - at.lat) * METRES_PER_DEGREE;
      const dx = (span.to.lon - span.from.lon) * eastM;
      const dy = (span.to.lat - span.from.lat) * METRES_PER_DEGREE;
      const share = shareNearest(x, y, dx, dy);
      return { span, share, gapM: Math.hypot(x + share * dx, y + share * dy) };
    };
    return search(bboxAround(at, reachM))
      .map(measure)
      .filter(({ gapM }) => gapM <= reachM);
  };
}
