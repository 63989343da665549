import { pointAlong } from '@core/geo/line';
import { headingTo, shifted } from '@core/geo/measure';
import type { LatLon } from '@core/model';
import type { Fix } from '@core/recording/events';
import { WALKING_MPS } from '@core/route/duration';

export type Gait = 'walk' | 'stand' | 'stray';

export interface Way {
  line: LatLon[];
  /** Metres along, for each point of `line`. */
  distances: number[];
  /** A free walk goes round again; a route ends. */
  endless: boolean;
}

/** Where the simulated walker truly is, `seconds` after setting out. */
export interface Stride {
  seconds: number;
  alongM: number;
  /** How far they have strayed from the way, square to it. */
  asideM: number;
  walkedM: number;
  moving: boolean;
}

export const FIRST_STRIDE: Stride = { seconds: 0, alongM: 0, asideM: 0, walkedM: 0, moving: false };

const FARTHEST_STRAY_M = 150;

/** One second on. A walker who has strayed comes back to the way before going on along it. */
export function nextStride(way: Way, from: Stride, gait: Gait): Stride {
  const lengthM = way.distances.at(-1)!;
  let { alongM, asideM } = from;
  if (gait === 'stray') asideM = Math.min(FARTHEST_STRAY_M, asideM + WALKING_MPS);
  else if (gait === 'walk' && asideM > 0) asideM = Math.max(0, asideM - WALKING_MPS);
  else if (gait === 'walk')
    alongM = Math.min(alongM + WALKING_MPS, way.endless ? Infinity : lengthM);
  const movedM = alongM - from.alongM + Math.abs(asideM - from.asideM);
  const walkedM = from.walkedM + movedM;
  return { seconds: from.seconds + 1, alongM, asideM, walkedM, moving: movedM > 0 };
}

function placeOf({ line, distances, endless }: Way, { alongM, asideM }: Stride): LatLon {
  const atM = endless ? alongM % distances.at(-1)! : alongM;
  const along = (metres: number): LatLon => pointAlong(line, distances, atM + metres);
  const aside = ((headingTo(along(-30), along(30)) + 90) * Math.PI) / 180;
  return shifted(along(0), asideM * Math.sin(aside), asideM * Math.cos(aside));
}

/** A receiver's error in metres: a slow drift and a quick jitter, the same on every run. */
function errorM(seconds: number, phase: number): number {
  const wave = (periodS: number): number => Math.sin((2 * Math.PI * seconds) / periodS + phase);
  const jitter = (Math.sin((seconds + phase) * 12.9898) * 43758.5453) % 1;
  return 2 * wave(173 + 11 * phase) + wave(67 + 7 * phase) + 0.5 * jitter;
}

/** What a phone's receiver would report there. */
export function fixAt(way: Way, stride: Stride, t: number): Fix {
  const { seconds, moving } = stride;
  return {
    t,
    ...shifted(placeOf(way, stride), errorM(seconds, 1), errorM(seconds, 2)),
    accuracyM: 6 + errorM(seconds, 3) / 2,
    speedMps: moving ? WALKING_MPS + errorM(seconds, 4) / 30 : 0,
    altitudeM: null,
  };
}
