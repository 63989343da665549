import Flatbush from 'flatbush';

import { distancesAlong, locate } from '../geo/line';
import { between } from '../geo/measure';
import type { Course, LatLon } from '../model';
import { Refusal } from '../refusal';
import { flattener, type Xy } from '../track/plane';

/** A course laid out for matching. It is derived, never stored. */
export interface Guide {
  geometry: readonly LatLon[];
  distances: number[];
  lengthM: number;
  /** Ground between two parts of the course that its walker did not record. */
  skips: { atM: number; from: LatLon; to: LatLon }[];
  stops: { label: string; order: number; atM: number }[];
  flatten: (point: LatLon) => Xy;
  corners: Xy[];
  /** For each item of `index`, the corner at which its segment starts. */
  segments: number[];
  index: Flatbush;
}

/** A place where the course comes closest to a position, before it leads away again. */
export interface Pass {
  atM: number;
  awayM: number;
  segment: number;
  share: number;
}

/** A stop belongs to the first pass that is no more than this much further off than the closest. */
const STOP_SLACK_M = 5;

export function prepareGuide(course: Pick<Course, 'geometry' | 'skips' | 'stops'>): Guide {
  const { geometry } = course;
  const distances = distancesAlong(geometry, course.skips);
  const segments: number[] = [];
  for (let i = 0; i + 1 < geometry.length; i++)
    if (distances[i + 1]! > distances[i]!) segments.push(i);
  if (segments.length === 0)
    throw new Refusal('This route has no length, so it cannot be followed.');

  const flatten = flattener(geometry[0]!);
  const corners = geometry.map(flatten);
  const index = new Flatbush(segments.length);
  for (const i of segments) {
    const a = corners[i]!;
    const b = corners[i + 1]!;
    index.add(Math.min(a.x, b.x), Math.min(a.y, b.y), Math.max(a.x, b.x), Math.max(a.y, b.y));
  }
  index.finish();

  const guide: Guide = {
    geometry,
    distances,
    lengthM: distances[distances.length - 1]!,
    skips: course.skips.map((i) => ({
      atM: distances[i]!,
      from: geometry[i]!,
      to: geometry[i + 1]!,
    })),
    stops: [],
    flatten,
    corners,
    segments,
    index,
  };
  let fromM = 0;
  for (const stop of course.stops) {
    const closest = closestPass(guide, stop);
    const passes = passesNear(guide, stop, closest.awayM + STOP_SLACK_M);
    fromM = (passes.find((pass) => pass.atM >= fromM) ?? closest).atM;
    guide.stops.push({ label: stop.label, order: stop.order, atM: fromM });
  }
  return guide;
}

function project({ corners, distances }: Guide, segment: number, { x, y }: Xy): Pass {
  const a = corners[segment]!;
  const b = corners[segment + 1]!;
  const runX = b.x - a.x;
  const runY = b.y - a.y;
  const reach = ((x - a.x) * runX + (y - a.y) * runY) / (runX * runX + runY * runY);
  const share = reach > 1 ? 1 : reach > 0 ? reach : 0;
  const offX = a.x + runX * share - x;
  const offY = a.y + runY * share - y;
  const fromM = distances[segment]!;
  return {
    atM: fromM + (distances[segment + 1]! - fromM) * share,
    awayM: Math.sqrt(offX * offX + offY * offY),
    segment,
    share,
  };
}

function passesOn(guide: Guide, segments: Iterable<number>, at: Xy, radiusM: number): Pass[] {
  const passes: Pass[] = [];
  let previous: Pass | undefined;
  for (const segment of segments) {
    const pass = project(guide, segment, at);
    const follows = previous?.segment === pass.segment - 1;
    // Neighbours share a corner. It is a pass only if neither of them comes closer.
    if (follows && previous?.share === 1 && passes[passes.length - 1] === previous) {
      if (pass.share > 0) passes[passes.length - 1] = pass;
    } else if (pass.awayM <= radiusM && !(follows && pass.share === 0)) passes.push(pass);
    previous = pass;
  }
  return passes;
}

/** Every pass within `radiusM` of a position, in walking order. */
export function passesNear(guide: Guide, position: LatLon, radiusM: number): Pass[] {
  const at = guide.flatten(position);
  const items = guide.index.search(at.x - radiusM, at.y - radiusM, at.x + radiusM, at.y + radiusM);
  const segments = new Uint32Array(items.map((item) => guide.segments[item]!));
  return passesOn(guide, segments.sort(), at, radiusM);
}

/** As `passesNear`, on one part of the course alone. It costs the same however often laps repeat. */
export function passesBetween(
  guide: Guide,
  position: LatLon,
  radiusM: number,
  [fromM, toM]: [number, number],
): Pass[] {
  const { distances } = guide;
  const segments: number[] = [];
  for (
    let i = locate(distances, fromM).index;
    i + 1 < distances.length && distances[i]! <= toM;
    i++
  )
    if (distances[i + 1]! > distances[i]!) segments.push(i);
  return passesOn(guide, segments, guide.flatten(position), radiusM);
}

export function closestPass(guide: Guide, position: LatLon): Pass {
  const at = guide.flatten(position);
  const onto = (item: number): Pass => project(guide, guide.segments[item]!, at);
  // The nearest box need not hold the nearest segment, but it bounds the search for it.
  let closest = onto(guide.index.neighbors(at.x, at.y, 1)[0]!);
  for (const item of guide.index.neighbors(at.x, at.y, Infinity, closest.awayM)) {
    const pass = onto(item);
    if (pass.awayM < closest.awayM) closest = pass;
  }
  return closest;
}

export function placeOf({ geometry }: Guide, { segment, share }: Pass): LatLon {
  return between(geometry[segment]!, geometry[segment + 1]!, share);
}
