import type { LatLon } from '../model';
import { type Graph, HEIGHT_UNITS_PER_METRE, NO_HEIGHT, UNITS_PER_DEGREE } from './format';

export interface PathPoint extends LatLon {
  eleM: number | null;
}

export function pathPoint(graph: Graph, point: number): PathPoint {
  const height = graph.heights[point]!;
  return {
    lat: graph.lats[point]! / UNITS_PER_DEGREE,
    lon: graph.lons[point]! / UNITS_PER_DEGREE,
    eleM: height === NO_HEIGHT ? null : height / HEIGHT_UNITS_PER_METRE,
  };
}

/** The point at which an arc leaves. */
export function tailPoint(graph: Graph, arc: number): number {
  return graph.pointsUpto[(arc >> 1) + (arc & 1)]! - (arc & 1);
}

/** Adds the points from `first` to `last`, which may run backward. */
export function pushPoints(graph: Graph, line: PathPoint[], first: number, last: number): void {
  const step = last < first ? -1 : 1;
  for (let point = first; point !== last + step; point += step) line.push(pathPoint(graph, point));
}
