import { distancesAlong, locate } from '../geo/line';
import { between, METRES_PER_DEGREE, metresPerDegreeEast } from '../geo/measure';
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

export function pointAt({ line }: Section, place: number): LatLon {
  const i = Math.floor(place);
  return i === place ? line[i]! : between(line[i]!, line[i + 1]!, place - i);
}

export function distanceAt({ distances }: Section, place: number): number {
  const i = Math.floor(place);
  return distances[i]! + (i === place ? 0 : (distances[i + 1]! - distances[i]!) * (place - i));
}

export function heightAt({ profile }: Section, distM: number): number | null {
  if (!profile || profile.length < 2) return null;
  const { index, share } = locate(
    profile.map((point) => point.distM),
    distM,
  );
  return profile[index]!.eleM * (1 - share) + profile[index + 1]!.eleM * share;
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
  const inner = (profile ?? []).filter(({ distM }) => distM > fromM && distM < toM);
  const endAt = (distM: number) => ({ distM, eleM: heightAt(section, distM) ?? 0 });
  return {
    line: [pointAt(section, from), ...line.slice(first + 1, last), pointAt(section, to)],
    distances: [fromM, ...distances.slice(first + 1, last), toM].map((distM) => distM - fromM),
    skips: skips.filter((i) => i >= first && i < last).map((i) => i - first),
    profile:
      profile &&
      [endAt(fromM), ...inner, endAt(toM)].map(({ distM, eleM }) => ({
        distM: distM - fromM,
        eleM,
      })),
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

/** The walked segments from `from` on that come within `reachM` of the origin, roughly. */
export function segmentsNear(
  { line, skips }: Pick<Section, 'line' | 'skips'>,
  origin: LatLon,
  reachM: number,
  from = 0,
): FlatSegment[] {
  const { lat, lon } = origin;
  const eastM = metresPerDegreeEast(lat);
  const northM = METRES_PER_DEGREE;
  const segments: FlatSegment[] = [];
  for (let index = Math.floor(from); index < line.length - 1; index++) {
    const a = line[index]!;
    const b = line[index + 1]!;
    const x = (a.lon - lon) * eastM;
    const y = (a.lat - lat) * northM;
    const dx = (b.lon - a.lon) * eastM;
    const dy = (b.lat - a.lat) * northM;
    if (x * x + y * y > 2 * (reachM * reachM + dx * dx + dy * dy)) continue;
    if (skips.length === 0 || !skips.includes(index)) segments.push({ index, x, y, dx, dy });
  }
  return segments;
}

/** A later pass must be nearer by this much to be preferred to an earlier one. */
const TIE_M = 0.01;

/** The place at or after `from` that is nearest to a point. */
export function nearestPlace(
  section: Pick<Section, 'line' | 'skips'>,
  point: LatLon,
  from = 0,
): { place: number; gapM: number } {
  let place = from;
  let gapM = Infinity;
  for (const { index, x, y, dx, dy } of segmentsNear(section, point, Infinity, from)) {
    const share = Math.max(shareNearest(x, y, dx, dy), from - index);
    const east = x + share * dx;
    const north = y + share * dy;
    const metres = Math.sqrt(east * east + north * north);
    if (metres > gapM - TIE_M) continue;
    place = index + share;
    gapM = metres;
  }
  return { place, gapM };
}
