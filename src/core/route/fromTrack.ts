import { closestPass, prepareGuide } from '../following/guide';
import { distancesAlong } from '../geo/line';
import { metresBetween } from '../geo/measure';
import type { Course, LatLon, RouteShape, Stop, TrackPoint } from '../model';
import { Refusal } from '../refusal';
import { profileOfTrack } from '../track/profile';
import { stretchesOf } from '../track/stretches';
import { thinner } from '../track/thin';
import { estimateDurationS } from './duration';
import { climbM } from './profile';

const SHORTEST_ROUTE_M = 20;
/** Tried in turn until the line keeps its length: a winding walk needs more of its points. */
const TOLERANCES_M = [3, 1.5, 0.75, 0.3, 0];
const MOST_LENGTH_LOST = 0.02;
/** A pause that ended this near to where it began left nothing out. */
const LEAST_SKIP_M = 5;
const STOP_VISITED_M = 40;

type Line = Pick<RouteShape, 'geometry' | 'skips' | 'lengthM'>;

/** The recorder counts no distance while the walker stands, which is when a track knots. */
function withoutKnots(stretch: TrackPoint[]): TrackPoint[] {
  return stretch.filter((point, i) => i === 0 || point.distanceM > stretch[i - 1]!.distanceM);
}

function joined(stretches: LatLon[][]): Line {
  const geometry: LatLon[] = [];
  const skips: number[] = [];
  for (const stretch of stretches) {
    const last = geometry[geometry.length - 1];
    const isSkip = last && metresBetween(last, stretch[0]!) >= LEAST_SKIP_M;
    if (isSkip) skips.push(geometry.length - 1);
    for (const { lat, lon } of stretch.slice(last && !isSkip ? 1 : 0)) geometry.push({ lat, lon });
  }
  return { geometry, skips, lengthM: distancesAlong(geometry, skips).pop() ?? 0 };
}

function lineOf(track: readonly TrackPoint[]): Line {
  const walkedM = track[track.length - 1]?.distanceM ?? 0;
  const thinners = stretchesOf(track)
    .map(withoutKnots)
    .filter((stretch) => stretch.length > 1)
    .map(thinner);
  let line = joined([]);
  for (const withinM of TOLERANCES_M) {
    line = joined(thinners.map((thin) => thin(withinM)));
    if (line.lengthM >= walkedM * (1 - MOST_LENGTH_LOST)) break;
  }
  return line;
}

function visited(line: Line, stops: readonly Stop[]): Stop[] {
  if (stops.length === 0) return [];
  const guide = prepareGuide({ ...line, stops: [] });
  return stops
    .filter((stop) => closestPass(guide, stop).awayM <= STOP_VISITED_M)
    .map((stop, i) => ({ ...stop, order: stops[i]!.order }));
}

/** The course that a walk took. Of the `stops` that it set out for, it keeps those it reached. */
export function courseFromTrack(
  track: readonly TrackPoint[],
  name: string,
  stops: readonly Stop[] = [],
): Course {
  const line = lineOf(track);
  if (line.lengthM < SHORTEST_ROUTE_M) throw new Refusal('This walk is too short to be a route.');
  const elevationProfile = profileOfTrack(track, line.lengthM);
  const gainM = elevationProfile && climbM(elevationProfile);
  return {
    ...line,
    name,
    stops: visited(line, stops),
    elevationProfile,
    gainM,
    estDurationS: estimateDurationS(line.lengthM, gainM),
  };
}
