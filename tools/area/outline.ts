import concaveman from 'concaveman';
import { type Geom, intersection } from 'polyclip-ts';
import simplify from 'simplify-js';

import type { Ring } from '../../src/core/area/catalog';
import { extentOf, ringOf, ringsHold } from '../../src/core/area/coverage';
import type { Bbox } from '../../src/core/model';
import type { Extract, OsmWay, Position } from './osm';

/** About 10 m. */
const TOLERANCE_DEGREES = 1e-4;
/** About 300 m: the margin around the streets of an extract that does not say where it was cut. */
const MARGIN_DEGREES = 0.003;
/** Gaps between streets of up to about 3 km are countryside, not missing data. */
const BRIDGE_DEGREES = 0.03;
/** About 150 m: extracts are cut along a rough copy of the boundary. */
const SLACK_DEGREES = 0.0015;
const WORLD: Bbox = [-180, -85, 180, 85];
const STREET_SAMPLE = 2000;
const INSIDE_SHARE = 0.99;

function simplified(ring: Position[]): Ring {
  const points = ring.map(([x, y]) => ({ x, y }));
  return simplify(points, TOLERANCE_DEGREES, true).map(({ x, y }) => [x, y]);
}

function isNear(rings: Ring[], [lon, lat]: Position): boolean {
  const slack = [0, -SLACK_DEGREES, SLACK_DEGREES];
  return slack.some((east) =>
    slack.some((north) => ringsHold(rings, { lat: lat + north, lon: lon + east })),
  );
}

function hullOf(streets: OsmWay[]): Ring {
  const squares = new Map<string, Position>();
  for (const { coords } of streets)
    for (const [lon, lat] of coords) {
      const [x, y] = [Math.round(lon / MARGIN_DEGREES), Math.round(lat / MARGIN_DEGREES)];
      squares.set(`${x} ${y}`, [x, y]);
    }
  const corners = [...squares.values()].flatMap(([x, y]) => ringOf([x - 1, y - 1, x + 1, y + 1]));
  const hull = concaveman(corners, 2, BRIDGE_DEGREES / MARGIN_DEGREES);
  return simplified(hull.map(([x, y]) => [x! * MARGIN_DEGREES, y! * MARGIN_DEGREES]));
}

/** The part of `rings` inside `bbox`, to about 10 cm. */
export function clipRings(rings: Ring[], bbox: Bbox): Ring[] {
  const round = (degrees: number) => Math.round(degrees * 1e6) / 1e6;
  return intersection(rings.map((ring) => [ring]) as Geom, [ringOf(bbox)]).map(([outer]) =>
    outer!.map(([lon, lat]) => [round(lon), round(lat)]),
  );
}

/**
 * Where an extract really has data. Ways and relations run on past the line it was cut along, so
 * its bounds overstate that. A boundary that nearly every street touches is taken to be that line;
 * with none, it is an outline of the streets, within the box that the file declares.
 */
export function outlineOf({ ways, polygons, bounds }: Extract): Ring[] {
  const streets = ways.filter(({ tags }) => tags.highway);
  const sample = streets.filter((_, i) => i % Math.ceil(streets.length / STREET_SAMPLE) === 0);
  const holdsStreets = (rings: Ring[]) => {
    let spare = sample.length * (1 - INSIDE_SHARE);
    return sample.every(({ coords }) => coords.some((at) => isNear(rings, at)) || --spare >= 0);
  };
  const hull = clipRings([hullOf(streets)], bounds ?? WORLD);
  const boundaries = polygons
    .filter(({ tags }) => tags.boundary === 'administrative')
    .map(({ parts }) => parts.map(([outer]) => simplified(outer!)).filter((r) => r.length > 3))
    .filter(holdsStreets)
    .map((rings) => clipRings(rings, WORLD));
  // A whole county's boundary holds the streets of one village too, so the smallest wins.
  return [hull, ...boundaries].sort((a, b) => extentOf(a) - extentOf(b))[0]!;
}
