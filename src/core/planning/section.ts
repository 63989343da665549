import { distancesAlong } from '../geo/line';
import { between, METRES_PER_DEGREE, metresBetween, metresPerDegreeEast } from '../geo/measure';
import { shareNearest } from '../geo/segment';
import type { PathPoint } from '../graph/points';
import type { LatLon, ProfilePoint, RouteShape } from '../model';
import { profileAlong, shapeOf } from './shape';

/**
 * A part of a route that can be cut and joined. A place on it is an index into `line` with a
 * fraction, since a distance cannot tell the two ends of a skip apart.
 */
export interface Section {
  line: LatLon[];
  distances: number[];
  skips: number[];
  profile: ProfilePoint[] | null;
}

export const endOf = ({ line }: Section): number => line.length - 1;

export function sectionOf({ geometry, skips, elevationProfile }: RouteShape): Section {
  const distances = distancesAlong(geometry, skips);
  return { line: geometry, distances, skips, profile: elevationProfile };
}

export function sectionAlong(line: PathPoint[]): Section {
  const distances = distancesAlong(line);
  return { line, distances, skips: [], profile: profileAlong(line, distances) };
}

export function shapeOfSection(section: Section): RouteShape {
  return shapeOf(section.line, section.skips, section.distances[endOf(section)]!, section.profile);
}

export function pointAt({ line }: Line, place: number): LatLon {
  const i = Math.floor(place);
  return i === place ? line[i]! : between(line[i]!, line[i + 1]!, place - i);
}

export function distanceAt({ distances }: Section, place: number): number {
  const i = Math.floor(place);
  return distances[i]! + (i === place ? 0 : (distances[i + 1]! - distances[i]!) * (place - i));
}

export function heightAt({ profile }: Section, distM: number): number | null {
  if (!profile || profile.length === 0) return null;
  let next = 0;
  while (next < profile.length - 1 && profile[next]!.distM < distM) next++;
  const [from, to] = [profile[Math.max(0, next - 1)]!, profile[next]!];
  const share = Math.min(1, (distM - from.distM) / (to.distM - from.distM || 1));
  return from.eleM + (to.eleM - from.eleM) * share;
}

export function flip(section: Section): Section {
  const { line, distances, skips, profile } = section;
  const lengthM = distances[endOf(section)]!;
  return {
    line: [...line].reverse(),
    distances: distances.map((distM) => lengthM - distM).reverse(),
    skips: skips.map((i) => line.length - 2 - i).reverse(),
    profile:
      profile && profile.map(({ distM, eleM }) => ({ distM: lengthM - distM, eleM })).reverse(),
  };
}

/** The part from one place to another, which runs backward if `to` comes first. */
export function slice(section: Section, from: number, to: number): Section {
  if (to < from) return flip(slice(section, to, from));
  const { line, distances, skips, profile } = section;
  const [first, last] = [Math.floor(from), Math.ceil(to)];
  const [fromM, toM] = [distanceAt(section, from), distanceAt(section, to)];
  const heights = [{ distM: 0, eleM: heightAt(section, fromM) ?? 0 }];
  for (const { distM, eleM } of profile ?? [])
    if (distM > fromM && distM < toM) heights.push({ distM: distM - fromM, eleM });
  heights.push({ distM: toM - fromM, eleM: heightAt(section, toM) ?? 0 });
  return {
    line: [pointAt(section, from)].concat(line.slice(first + 1, last), pointAt(section, to)),
    distances: [fromM].concat(distances.slice(first + 1, last), toM).map((distM) => distM - fromM),
    skips: skips.filter((i) => i >= first && i < last).map((i) => i - first),
    profile: profile && heights,
  };
}

/** Joins sections of which each begins where the last ends. */
export function join(sections: readonly Section[]): Section {
  const line = [sections[0]!.line[0]!];
  const distances = [0];
  const skips: number[] = [];
  const profile: ProfilePoint[] = [];
  for (const section of sections) {
    const beforeM = distances[distances.length - 1]!;
    const isEmpty = section.distances[endOf(section)] === 0 && section.skips.length === 0;
    if (isEmpty) continue;
    for (const i of section.skips) skips.push(i + line.length - 1);
    for (let i = 1; i < section.line.length; i++) {
      line.push(section.line[i]!);
      distances.push(beforeM + section.distances[i]!);
    }
    for (const { distM, eleM } of section.profile?.slice(profile.length > 0 ? 1 : 0) ?? [])
      profile.push({ distM: beforeM + distM, eleM });
  }
  const hasHeights = profile.length > 1 && sections.every((section) => section.profile);
  return { line, distances, skips, profile: hasHeights ? profile : null };
}

/** A walked segment, in metres east and north of some origin. */
export interface FlatSegment {
  index: number;
  x: number;
  y: number;
  dx: number;
  dy: number;
}

type Line = Pick<Section, 'line' | 'skips'>;

/** Visits each walked segment, from place `from` on, that comes about as near the origin as `visit` last asked. */
function visitSegments(
  { line, skips }: Line,
  origin: LatLon,
  from: number,
  firstReachM: number,
  visit: (segment: FlatSegment) => number,
): void {
  const { lat, lon } = origin;
  const eastM = metresPerDegreeEast(lat);
  const northM = METRES_PER_DEGREE;
  let reachM = firstReachM;
  let index = Math.floor(from);
  let x = (line[index]!.lon - lon) * eastM;
  let y = (line[index]!.lat - lat) * northM;
  for (const last = line.length - 1; index < last; index++) {
    const next = line[index + 1]!;
    const dx = (next.lon - lon) * eastM - x;
    const dy = (next.lat - lat) * northM - y;
    const isNear = x * x + y * y <= 2 * (reachM * reachM + dx * dx + dy * dy);
    if (isNear && !skips.includes(index)) reachM = visit({ index, x, y, dx, dy });
    x += dx;
    y += dy;
  }
}

/** The walked segments that come within `reachM` of the origin, and a few more. */
export function segmentsNear(route: Line, origin: LatLon, reachM: number): FlatSegment[] {
  const segments: FlatSegment[] = [];
  visitSegments(route, origin, 0, reachM, (segment) => {
    segments.push(segment);
    return reachM;
  });
  return segments;
}

/** A later pass must be nearer by this much to be preferred to an earlier one. */
const TIE_M = 0.01;

/** The place at or after `from` that is nearest to a point. */
export function nearestPlace(
  route: Line,
  point: LatLon,
  from = 0,
): { place: number; gapM: number } {
  const nearest = { place: from, gapM: metresBetween(pointAt(route, from), point) };
  visitSegments(route, point, from, nearest.gapM, ({ index, x, y, dx, dy }) => {
    const share = Math.max(shareNearest(x, y, dx, dy), from - index);
    const gapM = Math.hypot(x + share * dx, y + share * dy);
    if (gapM < nearest.gapM - TIE_M) {
      nearest.place = index + share;
      nearest.gapM = gapM;
    }
    return nearest.gapM;
  });
  return nearest;
}
