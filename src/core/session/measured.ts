import type { TrackPoint, Walk } from '../model';
import type { Summary } from '../recording/readout';
import { cutSplits } from '../recording/splits';
import { METRES_PER_UNIT } from '../units';

/** What the recorder measures, as against what the walk was started with. */
export type Measured = Omit<
  Walk,
  'id' | 'routeId' | 'repeatsWalkId' | 'reversed' | 'startedAt' | 'state'
>;

export function measuredOf(totals: Omit<Summary, 'tail'>, track: TrackPoint[]): Measured {
  const { endT, distanceM, movingTimeS, elapsedS, gainM, steps, avgCadence } = totals;
  const endedAt = new Date(endT).toISOString();
  const splits = cutSplits(track, METRES_PER_UNIT.km);
  return { endedAt, distanceM, movingTimeS, elapsedS, gainM, steps, avgCadence, splits };
}

/** The walk as far as its points alone can tell. */
export function measuredFromTrack(startT: number, track: TrackPoint[]): Measured {
  const last = track[track.length - 1] ?? { t: startT, distanceM: 0, movingS: 0, gainM: 0 };
  const totals = {
    endT: last.t,
    distanceM: last.distanceM,
    movingTimeS: Math.round(last.movingS),
    elapsedS: Math.round((last.t - startT) / 1000),
    gainM: last.gainM,
    steps: null,
    avgCadence: null,
  };
  return measuredOf(totals, track);
}
