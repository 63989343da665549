import { distancesAlong } from '../geo/line';
import type { PathPoint } from '../graph/points';
import type { LatLon, ProfilePoint, RouteShape } from '../model';
import { estimateDurationS } from '../route/duration';
import { climbM, smoothProfile } from '../route/profile';

/** A line with no height for more than this share of its points has no profile. */
const MOST_MISSING = 0.1;

export function profileAlong(line: PathPoint[], distances: number[]): ProfilePoint[] | null {
  const samples: ProfilePoint[] = [];
  for (let i = 0; i < line.length; i++) {
    const { eleM } = line[i]!;
    if (eleM !== null) samples.push({ distM: distances[i]!, eleM });
  }
  if (samples.length === 0 || samples.length < (1 - MOST_MISSING) * line.length) return null;
  const lengthM = distances[distances.length - 1]!;
  samples.unshift({ distM: 0, eleM: samples[0]!.eleM });
  samples.push({ distM: lengthM, eleM: samples[samples.length - 1]!.eleM });
  return smoothProfile(samples);
}

export function shapeOf(
  line: readonly LatLon[],
  skips: number[],
  lengthM: number,
  elevationProfile: ProfilePoint[] | null,
): RouteShape {
  const geometry = line.map(({ lat, lon }) => ({ lat, lon }));
  const gainM = elevationProfile && climbM(elevationProfile);
  const estDurationS = estimateDurationS(lengthM, gainM);
  return { geometry, skips, lengthM, estDurationS, elevationProfile, gainM };
}

export function shapeAlong(line: PathPoint[]): RouteShape {
  const distances = distancesAlong(line);
  return shapeOf(line, [], distances[distances.length - 1]!, profileAlong(line, distances));
}
