import type { HeightAt } from '../terrain';
import { connectedGroups } from './pruning';
import { otherEnd, type Segment, type Vertex } from './segments';

const SETTLED_M = 0.001;
const MAX_PASSES = 5000;
/** Overshooting each correction settles a long tunnel in far fewer passes. */
const OVERSHOOT = 1.8;
const LEAST_SEGMENT_M = 0.1;

/** Moves each inner vertex to the level of its neighbors, until the deck is taut between its ends. */
function pullTaut(inner: Vertex[], heights: Map<Vertex, number | null>): void {
  for (let pass = 0, moved = Infinity; moved > SETTLED_M && pass < MAX_PASSES; pass++) {
    moved = 0;
    for (const vertex of inner) {
      let sum = 0;
      let weights = 0;
      for (const segment of vertex.segments) {
        const weight = 1 / Math.max(segment.lengthM, LEAST_SEGMENT_M);
        sum += weight * heights.get(otherEnd(segment, vertex))!;
        weights += weight;
      }
      const correction = sum / weights - heights.get(vertex)!;
      heights.set(vertex, heights.get(vertex)! + OVERSHOOT * correction);
      moved = Math.max(moved, Math.abs(correction));
    }
  }
}

/** The height at which each vertex is walked: the terrain's, or that of its bridge or tunnel. */
export function walkedHeights(segments: Segment[], heightAt: HeightAt): Map<Vertex, number | null> {
  const heights = new Map<Vertex, number | null>();
  for (const { from, to } of segments)
    for (const end of [from, to]) if (!heights.has(end)) heights.set(end, heightAt(end));

  const isInner = ({ segments: ways }: Vertex) =>
    ways.length > 1 && ways.every(({ rule }) => rule.offGround);
  for (const structure of connectedGroups(segments.filter(({ rule }) => rule.offGround))) {
    const vertices = [...new Set(structure.flatMap(({ from, to }) => [from, to]))];
    const inner = vertices.filter(isInner);
    const ends = vertices.filter((vertex) => !isInner(vertex)).map((end) => heights.get(end)!);
    if (ends.length === 0 || ends.some((height) => height === null)) continue;
    for (const vertex of inner) heights.set(vertex, ends[0]!);
    pullTaut(inner, heights);
  }
  return heights;
}
