import { distancesAlong, pointAlong } from '../src/core/geo/line';
import { shifted } from '../src/core/geo/measure';
import { joinGraphs, type Network } from '../src/core/graph/network';
import type { LatLon, RouteShape } from '../src/core/model';
import { findLoops } from '../src/core/planning/findLoops';
import type { Loop } from '../src/core/planning/loop';
import { finish } from '../src/core/planning/work';
import { flattener, type Xy } from '../src/core/track/plane';
import type { Extract, Position, Tags } from '../tools/area/osm';
import { buildPathGraphs } from '../tools/area/paths/buildPathGraphs';

/** Maps for tests are drawn in metres east and north of a corner where four grid cells meet. */
export type Metres = [x: number, y: number];
const ORIGIN: LatLon = { lat: 51.563412, lon: -0.175781 };

export const at = (x: number, y: number): LatLon => shifted(ORIGIN, x, y);
export const xyOf = flattener(ORIGIN);

interface Drawn {
  tags: Tags;
  points: Metres[];
}

interface Sketch {
  ways: Drawn[];
  nodes?: Drawn[];
  areas?: Drawn[];
  terrain?: (point: Xy) => number | null;
}

export const drawn = (tags: Tags, ...points: Metres[]): Drawn => ({ tags, points });
export const footway = (...points: Metres[]): Drawn => drawn({ highway: 'footway' }, ...points);

export function ring(west: number, south: number, east: number, north: number): Metres[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** Square blocks of streets around the origin, a way for each side. `tagsAt` may retag or drop one. */
export function streetGrid(
  reachM: number,
  blockM: number,
  tagsAt: (middle: Xy) => Tags | null = () => ({}),
): Drawn[] {
  const ways: Drawn[] = [];
  const add = (from: Metres, to: Metres) => {
    const tags = tagsAt({ x: (from[0] + to[0]) / 2, y: (from[1] + to[1]) / 2 });
    if (tags) ways.push(drawn({ highway: 'residential', ...tags }, from, to));
  };
  for (let a = -reachM; a <= reachM; a += blockM)
    for (let b = -reachM; b < reachM; b += blockM) {
      add([a, b], [a, b + blockM]);
      add([b, a], [b + blockM, a]);
    }
  return ways;
}

/** Ways that share a point are joined there. */
export function graphsOf({ ways, nodes = [], areas = [], terrain }: Sketch): Uint8Array[] {
  const ids = new Map<string, number>();
  const idOf = (point: Metres) => ids.get(`${point}`) ?? ids.set(`${point}`, ids.size).size - 1;
  const positionOf = (point: Metres): Position => [at(...point).lon, at(...point).lat];
  const extract: Extract = {
    nodes: nodes.map(({ tags, points: [point] }) => ({ id: idOf(point!), ...at(...point!), tags })),
    ways: ways.map(({ tags, points }, id) => ({
      id,
      tags,
      nodeIds: points.map(idOf),
      coords: points.map(positionOf),
    })),
    polygons: areas.map(({ tags, points }, id) => ({
      source: 'way',
      id,
      tags,
      parts: [[points.map(positionOf)]],
    })),
  };
  return [...buildPathGraphs(extract, (point) => terrain?.(xyOf(point)) ?? null).values()];
}

export const networkOf = (sketch: Sketch): Network => joinGraphs(graphsOf(sketch));

export function loopsOn(network: Network, start: LatLon, metres: number): Loop[] {
  return finish(findLoops(network, { start, target: { mode: 'distance', metres } }));
}

/** A point for every two metres of a route. */
function samplesOf({ geometry }: RouteShape): Xy[] {
  const distances = distancesAlong(geometry);
  const count = Math.floor(distances.at(-1)! / 2);
  return Array.from({ length: count }, (_, i) => xyOf(pointAlong(geometry, distances, 2 * i + 1)));
}

export function shareWhere(route: RouteShape, test: (point: Xy) => boolean): number {
  const samples = samplesOf(route);
  return samples.filter(test).length / samples.length;
}

/** The share of a route that lies on another. */
export function shareOn(route: RouteShape, other: RouteShape): number {
  const under = samplesOf(other);
  return shareWhere(route, ({ x, y }) => under.some((p) => Math.hypot(p.x - x, p.y - y) < 1.5));
}

/** Whether a route anywhere turns on its heel, as it does at the end of a spur. */
export function turnsBack({ geometry }: RouteShape): boolean {
  const points = geometry.map(xyOf);
  return points.slice(2).some((c, i) => {
    const [a, b] = [points[i]!, points[i + 1]!];
    const dot = (b.x - a.x) * (c.x - b.x) + (b.y - a.y) * (c.y - b.y);
    return dot < -0.999 * Math.hypot(b.x - a.x, b.y - a.y) * Math.hypot(c.x - b.x, c.y - b.y);
  });
}
