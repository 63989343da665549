import type { Split, TrackPoint } from '../model';

type Totals = Pick<TrackPoint, 'distanceM' | 'movingS' | 'gainM'>;

/** The totals at a distance between two points. Whole seconds, so that splits add up as shown. */
export function crossing(from: Totals, to: Totals, distanceM: number): Totals {
  const share = (distanceM - from.distanceM) / (to.distanceM - from.distanceM);
  return {
    distanceM,
    movingS: Math.round(from.movingS + (to.movingS - from.movingS) * share),
    gainM: from.gainM + (to.gainM - from.gainM) * share,
  };
}

/** One split for each whole unit, and one for the rest. Their durations sum to the moving time. */
export function cutSplits(points: readonly TrackPoint[], unitM: number): Split[] {
  const splits: Split[] = [];
  let start: Totals = { distanceM: 0, movingS: 0, gainM: 0 };
  const cut = (end: Totals, distanceM: number): void => {
    const durationS = end.movingS - start.movingS;
    const paceSPerKm = distanceM > 0 ? (durationS * 1000) / distanceM : 0;
    const gainM = end.gainM - start.gainM;
    splits.push({ km: splits.length + 1, distanceM, durationS, paceSPerKm, gainM });
    start = end;
  };

  let before = start;
  for (const point of points) {
    while ((splits.length + 1) * unitM <= point.distanceM)
      cut(crossing(before, point, (splits.length + 1) * unitM), unitM);
    before = point;
  }
  const end = { ...before, movingS: Math.round(before.movingS) };
  const restM = end.distanceM - start.distanceM;
  if (restM > 0 || end.movingS > start.movingS) cut(end, restM);
  return splits;
}
