import { randomLcg, randomNormal } from 'd3-random';

import type { Sighting } from '../src/core/following/follow';
import { distancesAlong, pointAlong } from '../src/core/geo/line';
import { metresBetween, shifted } from '../src/core/geo/measure';
import type { Course, LatLon, TrackPoint, Walk } from '../src/core/model';
import { estimateDurationS, WALKING_MPS } from '../src/core/route/duration';

export const ORIGIN = { lat: 51.5596, lon: -0.1598 };
export const START_T = Date.UTC(2026, 4, 10, 9);

/** A line from pairs of metres east and north of `ORIGIN`. */
export function lineOf(...metres: number[]): LatLon[] {
  const count = metres.length / 2;
  return Array.from({ length: count }, (_, i) =>
    shifted(ORIGIN, metres[2 * i]!, metres[2 * i + 1]!),
  );
}

export function courseOf(geometry: LatLon[], rest: Partial<Course> = {}): Course {
  const lengthM = distancesAlong(geometry, rest.skips).pop()!;
  return {
    name: 'Test course',
    geometry,
    skips: [],
    stops: [],
    lengthM,
    estDurationS: estimateDurationS(lengthM, null),
    elevationProfile: null,
    gainM: null,
    ...rest,
  };
}

/** A closed curve, given as metres east and north for each angle of a turn. */
export function curveOf(steps: number, at: (angle: number) => [number, number]): LatLon[] {
  return lineOf(
    ...Array.from({ length: steps + 1 }, (_, i) => at((2 * Math.PI * i) / steps)).flat(),
  );
}

const ring = (s: number): LatLon[] => curveOf(48, (a) => [s * Math.sin(a), s - s * Math.cos(a)]);

/** The shapes on which the nearest point of a route is the wrong one, each about `s` metres across. */
export const SHAPES = {
  'a loop': (s: number) => lineOf(0, 0, s, 0, s, s, 0, s, 0, 0),
  'an out-and-back': (s: number) => lineOf(0, 0, s, 0, s, s, s, 0, 0, 0),
  'a figure of eight': (s: number) =>
    curveOf(80, (a) => [s * Math.sin(a), (s / 2) * Math.sin(2 * a)]),
  'a lollipop': (s: number) => [...lineOf(0, -s), ...ring(s / 2), ...lineOf(0, -s)],
  'two laps': (s: number) => [...ring(s / 2), ...ring(s / 2).slice(1)],
  'two paths 15 m apart': (s: number) => lineOf(0, 0, 2 * s, 0, 2 * s, 15, 0, 15),
  'two paths 15 m apart, walked the same way': (s: number) =>
    lineOf(0, 0, s, 0, s, s, -80, s, -80, 15, s - 15, 15, s - 15, s - 15),
};

export interface Gait {
  seed?: number;
  speedMps?: number;
  everyS?: number;
  /** The standard deviation of each fix, east and north. */
  noiseM?: number;
  /** How long an error lingers. At 0 each fix errs afresh. */
  driftS?: number;
  /** Where along the line the walker stands, and for how long. */
  rests?: { atM: number; seconds: number }[];
}

type TrueSighting = Sighting & { truthM: number };

/** The fixes of someone who walks `line` to its end, and stands there for a moment. */
export function walkAlong(line: LatLon[], gait: Gait = {}): TrueSighting[] {
  const { seed = 1, speedMps = WALKING_MPS, everyS = 1, noiseM = 0, driftS = 0 } = gait;
  const normal = randomNormal.source(randomLcg(seed))(0, noiseM);
  const distances = distancesAlong(line);
  const lengthM = distances[distances.length - 1]!;
  const rests = [...(gait.rests ?? []), { atM: lengthM, seconds: 10 }].map((rest) => ({ ...rest }));
  const kept = Math.exp(-everyS / driftS);
  const fresh = Math.sqrt(1 - kept * kept);
  const fixes: TrueSighting[] = [];
  let [east, north, truthM] = [normal(), normal(), 0];
  while (rests.length > 0) {
    const at = shifted(pointAlong(line, distances, truthM), east, north);
    fixes.push({ ...at, t: START_T + fixes.length * everyS * 1000, truthM });
    [east, north] = [east * kept + normal() * fresh, north * kept + normal() * fresh];
    if (truthM < rests[0]!.atM) truthM = Math.min(rests[0]!.atM, truthM + speedMps * everyS);
    else if ((rests[0]!.seconds -= everyS) <= 0) rests.shift();
  }
  return fixes;
}

/** The track that is stored for these lines, with a manual pause between one and the next. */
export function trackOf(
  lines: LatLon[][],
  gait: Gait = {},
  heightAt = (_distM: number): number | null => null,
): TrackPoint[] {
  const everyS = gait.everyS ?? 2;
  const track: TrackPoint[] = [];
  lines.forEach((line, stretch) => {
    walkAlong(line, { ...gait, everyS }).forEach(({ lat, lon, truthM }, i, fixes) => {
      const last = track[track.length - 1];
      const isMoving = i > 0 && truthM > fixes[i - 1]!.truthM;
      const distanceM =
        (last?.distanceM ?? 0) + (isMoving ? metresBetween(last!, { lat, lon }) : 0);
      const ele = heightAt(distanceM);
      track.push({
        t: START_T + (track.length * everyS + stretch * 600) * 1000,
        lat,
        lon,
        ele,
        accuracyM: 5,
        speedMps: null,
        paused: i > 0 && !isMoving,
        stretch,
        distanceM,
        movingS: (last?.movingS ?? 0) + (isMoving ? everyS : 0),
        gainM: (last?.gainM ?? 0) + Math.max(0, (ele ?? 0) - (last?.ele ?? ele ?? 0)),
      });
    });
  });
  return track;
}

/** The saved walk that goes with a track. */
export function walkOf(id: string, track: TrackPoint[], rest: Partial<Walk> = {}): Walk {
  const [first, last] = [track[0]!, track[track.length - 1]!];
  return {
    id,
    routeId: null,
    repeatsWalkId: null,
    reversed: false,
    startedAt: new Date(first.t).toISOString(),
    endedAt: new Date(last.t).toISOString(),
    distanceM: last.distanceM,
    movingTimeS: last.movingS,
    elapsedS: (last.t - first.t) / 1000,
    gainM: last.gainM,
    steps: null,
    avgCadence: null,
    splits: [],
    state: 'saved',
    ...rest,
  };
}

/** A closed, winding line of about `lengthM`, with a corner every 10 m or so. */
export function rambleOf(lengthM: number): LatLon[] {
  const radiusM = lengthM / 7.85;
  const wiggles = Math.round(lengthM / 250);
  return curveOf(Math.round(lengthM / 10), (a) => {
    const r = radiusM * (1 + 0.2 * Math.sin(5 * a)) + 15 * Math.sin(wiggles * a);
    return [r * Math.sin(a), radiusM - r * Math.cos(a)];
  });
}
