import { between, headingTo, metresBetween } from '../../../src/core/geo/measure';
import { UNITS_PER_DEGREE } from '../../../src/core/graph/format';
import type { LatLon } from '../../../src/core/model';
import type { Extract, OsmWay } from '../osm';
import { indexSpans, type Span } from './lineIndex';
import { barrierOf, ruleOf, type WayRule } from './tagRules';

export interface Vertex extends LatLon {
  segments: Segment[];
}

/** A short straight piece of a walkable way. */
export interface Segment {
  from: Vertex;
  to: Vertex;
  lengthM: number;
  rule: WayRule;
  /** This segment's part of its way's toll. */
  toll: number;
  enclosed: boolean;
}

/** Short enough to follow the terrain, and to be wholly in or out of a park. */
const MAX_SEGMENT_M = 40;
/** A barrier that is drawn on a way without being joined to it still blocks it. */
const BARRIER_REACH_M = 0.3;
const MAX_PARALLEL_DEGREES = 30;

export const otherEnd = (segment: Segment, end: Vertex): Vertex =>
  segment.from === end ? segment.to : segment.from;

export const middleOf = ({ from, to }: Span): LatLon => between(from, to, 0.5);

export function areParallel(a: Span, b: Span): boolean {
  const angle = Math.abs(headingTo(a.from, a.to) - headingTo(b.from, b.to)) % 180;
  return Math.min(angle, 180 - angle) <= MAX_PARALLEL_DEGREES;
}

/** Takes segments out of the list and off their vertices. */
export function without(segments: Segment[], dropped: Set<Segment>): Segment[] {
  for (const { from, to } of dropped)
    for (const end of [from, to]) end.segments = end.segments.filter((one) => !dropped.has(one));
  return segments.filter((segment) => !dropped.has(segment));
}

function newVertex({ lat, lon }: LatLon): Vertex {
  const asStored = (degrees: number) => Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;
  return { lat: asStored(lat), lon: asStored(lon), segments: [] };
}

/** Gives a function that cuts a way into segments, joined to those of the ways given before. */
function wayCutter(): (way: OsmWay, rule: WayRule) => Segment[] {
  const vertices = new Map<number, Vertex>();
  const laid = new Set<string>();
  const vertexOf = ({ nodeIds, coords }: OsmWay, i: number): Vertex => {
    const [lon, lat] = coords[i]!;
    if (!vertices.has(nodeIds[i]!)) vertices.set(nodeIds[i]!, newVertex({ lat, lon }));
    return vertices.get(nodeIds[i]!)!;
  };

  return (way, rule) => {
    const { nodeIds } = way;
    const segments: Segment[] = [];
    for (let i = 1; i < nodeIds.length; i++) {
      const [a, b] = [nodeIds[i - 1]!, nodeIds[i]!];
      // Two ways drawn over the same nodes are one path on the ground.
      const key = a < b ? `${a},${b}` : `${b},${a}`;
      if (a === b || laid.has(key)) continue;
      laid.add(key);

      const [first, last] = [vertexOf(way, i - 1), vertexOf(way, i)];
      const parts = Math.max(1, Math.ceil(metresBetween(first, last) / MAX_SEGMENT_M));
      const toll = rule.toll / (parts * (nodeIds.length - 1));
      for (let part = 1, from = first; part <= parts; part++) {
        const to = part === parts ? last : newVertex(between(first, last, part / parts));
        const segment = {
          from,
          to,
          lengthM: metresBetween(from, to),
          rule,
          toll,
          enclosed: rule.enclosed,
        };
        for (const list of [segments, from.segments, to.segments]) list.push(segment);
        from = to;
      }
    }
    return segments;
  };
}

/** Every walkable way as segments that share their vertices, broken at each shut barrier. */
export function walkableSegments({ ways, nodes }: Extract): Segment[] {
  const cut = wayCutter();
  const segments = ways
    .flatMap((way) => {
      const rule = ruleOf(way.tags);
      return rule ? [{ way, rule }] : [];
    })
    .sort((a, b) => a.rule.cost - b.rule.cost)
    .flatMap(({ way, rule }) => cut(way, rule));

  const near = indexSpans(segments);
  const shut = new Set<Segment>();
  for (const node of nodes) {
    const barrier = barrierOf(node.tags);
    if (!barrier) continue;
    for (const { span } of near(node, BARRIER_REACH_M))
      if (barrier === 'shut') shut.add(span);
      else span.enclosed = true;
  }
  return without(segments, shut);
}
