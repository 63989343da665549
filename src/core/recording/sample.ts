import type { Xy } from '../track/plane';

export interface Timed extends Xy {
  t: number;
}

/** One fix, or the mean of those within two seconds, on a flat plane. */
export interface Sample extends Timed {
  accuracyM: number;
  speedMps: number | null;
  altitudeM: number | null;
}

export function apartM(a: Xy, b: Xy): number {
  const east = b.x - a.x;
  const north = b.y - a.y;
  return Math.sqrt(east * east + north * north);
}

export function secondsBetween(a: { t: number }, b: { t: number }): number {
  return (b.t - a.t) / 1000;
}

/** The mean of `count` fixes, from the mean of all but the last. Speed and height are the last's. */
export function merged(earlier: Sample, last: Sample, count: number): Sample {
  return {
    t: Math.round(earlier.t + (last.t - earlier.t) / count),
    x: earlier.x + (last.x - earlier.x) / count,
    y: earlier.y + (last.y - earlier.y) / count,
    accuracyM: earlier.accuracyM + (last.accuracyM - earlier.accuracyM) / count,
    speedMps: last.speedMps,
    altitudeM: last.altitudeM ?? earlier.altitudeM,
  };
}
