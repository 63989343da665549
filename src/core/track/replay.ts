import { locate } from '../geo/line';
import { between } from '../geo/measure';
import type { LatLon, TrackPoint } from '../model';

/** Pace over a shorter time than this jumps about with the receiver's noise. */
const PACE_WINDOW_S = 60;

/** A walk as it stood after so many seconds of moving. */
export interface Moment {
  at: LatLon;
  distanceM: number;
  ele: number | null;
  /** The ground covered around this moment, for its pace. */
  lately: { seconds: number; metres: number };
}

/** A track played by its moving time, so that pauses take none of the replay. */
export interface Replay {
  durationS: number;
  momentAt: (movingS: number) => Moment;
  secondsAt: (distanceM: number) => number;
}

export function replayOf(track: readonly TrackPoint[]): Replay {
  const times = track.map((point) => point.movingS);
  const distances = track.map((point) => point.distanceM);
  const durationS = times[times.length - 1]!;

  /** The value in `values` at the place where `key` falls in `keys`. */
  const lookUp = (keys: number[], key: number, values: number[]): number => {
    const { index, share } = locate(keys, key);
    return values[index]! + ((values[index + 1] ?? values[index]!) - values[index]!) * share;
  };

  function momentAt(movingS: number): Moment {
    const { index, share } = locate(times, movingS);
    const from = track[index]!;
    const next = track[index + 1] ?? from;
    // The marker leaps over skipped ground instead of sliding across it.
    const to = next.stretch === from.stretch || movingS >= next.movingS ? next : from;
    const part = movingS >= next.movingS ? 1 : share;
    const sinceS = Math.max(0, Math.min(movingS - PACE_WINDOW_S / 2, durationS - PACE_WINDOW_S));
    const untilS = Math.min(durationS, sinceS + PACE_WINDOW_S);
    return {
      at: between(from, to, part),
      distanceM: lookUp(times, movingS, distances),
      ele: (part < 0.5 ? from : to).ele,
      lately: {
        seconds: untilS - sinceS,
        metres: lookUp(times, untilS, distances) - lookUp(times, sinceS, distances),
      },
    };
  }

  return { durationS, momentAt, secondsAt: (distanceM) => lookUp(distances, distanceM, times) };
}
