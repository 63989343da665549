import { cellHolding, keyOfCell } from '../../../src/core/area/grid';
import { indexSpans } from './lineIndex';
import { areParallel, middleOf, otherEnd, type Segment, type Vertex } from './segments';

/** A run of segments with no junction along it, all in one cell. */
export interface Edge {
  cell: string;
  segments: Segment[];
  vertices: Vertex[];
}

/** An edge's two ends say roughly where it runs only if it is not much longer than this. */
const MAX_EDGE_M = 250;
/** Two paths this close, such as a street's pavements, are the same walk. */
const BESIDE_M = 20;
const LEAST_BESIDE_M = 5;

export const cellOf = (segment: Segment): string => keyOfCell(cellHolding(middleOf(segment)));

export function joinIntoEdges(segments: Segment[]): Edge[] {
  const left = new Set(segments);
  const passesThrough = ({ segments: [a, b, third] }: Vertex) =>
    a && b && !third && a.enclosed === b.enclosed && cellOf(a) === cellOf(b);

  const follow = (first: Segment, start: Vertex): Edge => {
    const edge: Edge = { cell: cellOf(first), segments: [], vertices: [start] };
    let lengthM = 0;
    let segment: Segment | undefined = first;
    while (segment && lengthM < MAX_EDGE_M) {
      const end: Vertex = otherEnd(segment, edge.vertices.at(-1)!);
      left.delete(segment);
      edge.segments.push(segment);
      edge.vertices.push(end);
      lengthM += segment.lengthM;
      segment = passesThrough(end) ? end.segments.find((next) => left.has(next)) : undefined;
    }
    return edge;
  };

  const edges: Edge[] = [];
  const followFrom = (starts: Vertex[]) => {
    for (const start of starts)
      for (const segment of start.segments) {
        if (!left.has(segment)) continue;
        edges.push(follow(segment, start));
        starts.push(edges.at(-1)!.vertices.at(-1)!);
      }
  };
  followFrom(segments.flatMap(({ from, to }) => [from, to]).filter((end) => !passesThrough(end)));
  // What is left are rings with no junction at all.
  for (const { from } of left) followFrom([from]);
  return edges;
}

/** For each edge, how many metres of each other edge run beside it. */
export function findBesides(edges: Edge[]): Map<number, number>[] {
  const spans = edges.flatMap(({ segments }, edge) =>
    segments.map(({ from, to, lengthM }) => ({ from, to, lengthM, edge })),
  );
  const near = indexSpans(spans);
  const besides = edges.map(() => new Map<number, number>());
  for (const span of spans) {
    const others = near(middleOf(span), BESIDE_M)
      .filter(({ share, span: other }) => share > 0 && share < 1 && areParallel(span, other))
      .map(({ span: other }) => other.edge);
    for (const other of new Set(others)) {
      const metres = besides[other]!;
      if (other !== span.edge) metres.set(span.edge, (metres.get(span.edge) ?? 0) + span.lengthM);
    }
  }
  return besides.map((all) => new Map([...all].filter(([, metres]) => metres >= LEAST_BESIDE_M)));
}
