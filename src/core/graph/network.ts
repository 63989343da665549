import {
  allocateGraph,
  COLUMN_NAMES,
  type ColumnName,
  type Counts,
  type Graph,
  readGraph,
  rowsIn,
  sumCounts,
} from './format';

/** The graphs of several cells as one, with the ways out of each node. Never changed once made. */
export interface Network extends Graph {
  /** The arcs leaving a node are `firstArc[node]`, then `nextArc[arc]` until that is NONE. */
  firstArc: Int32Array;
  nextArc: Int32Array;
  /** Nodes with the same number here are connected. */
  islandOf: Int32Array;
  /** The length of path on each island, by that number. */
  islandM: Float32Array;
}

export const NONE = -1;

/** The columns that hold row numbers of a table, which move when cells are laid end to end. */
const REFERENCES: Partial<Record<ColumnName, keyof Counts>> = {
  pointsUpto: 'points',
  besidesUpto: 'besides',
  besideEdges: 'edges',
  edgesUpto: 'edges',
};

function append(whole: Graph, cell: Graph, before: Counts): void {
  for (const name of COLUMN_NAMES) {
    const column = whole[name];
    const first = rowsIn(name, before);
    column.set(cell[name], first);
    const table = REFERENCES[name];
    const shift = table ? before[table] : 0;
    if (shift > 0)
      for (let i = first, end = i + cell[name].length; i < end; i++) column[i]! += shift;
  }
}

/** Renumbers a cell's nodes, giving each seam node the number it has in the first cell to hold it. */
function stitch(whole: Graph, cell: Graph, before: Counts, seams: Map<string, number>): void {
  const shared = Array.from(cell.seamLats, (lat, node) => {
    const key = `${lat},${cell.seamLons[node]}`;
    if (!seams.has(key)) seams.set(key, before.nodes + node);
    return seams.get(key)!;
  });
  const { tails } = whole;
  const { nodes } = before;
  for (let arc = 2 * before.edges, end = arc + cell.tails.length; arc < end; arc++) {
    const node = tails[arc]!;
    tails[arc] = node < shared.length ? shared[node]! : nodes + node;
  }
}

function findIslands(graph: Graph, firstArc: Int32Array, nextArc: Int32Array) {
  const { tails, lengthCm } = graph;
  const { nodes } = graph.counts;
  const islandOf = new Int32Array(nodes).fill(NONE);
  const lengths: number[] = [];
  const waiting = new Int32Array(nodes);
  for (let seed = 0; seed < nodes; seed++) {
    if (islandOf[seed] !== NONE) continue;
    const island = (islandOf[seed] = lengths.length);
    let bothWaysCm = 0;
    waiting[0] = seed;
    for (let left = 1; left > 0;)
      for (let arc = firstArc[waiting[--left]!]!; arc !== NONE; arc = nextArc[arc]!) {
        bothWaysCm += lengthCm[arc >> 1]!;
        const head = tails[arc ^ 1]!;
        if (islandOf[head] !== NONE) continue;
        islandOf[head] = island;
        waiting[left++] = head;
      }
    lengths.push(bothWaysCm / 200);
  }
  return { islandOf, islandM: Float32Array.from(lengths) };
}

/** Lists the arcs by the node that they leave. */
export function listArcs(
  tails: ArrayLike<number>,
  nodeCount: number,
): { firstArc: Int32Array; nextArc: Int32Array } {
  const firstArc = new Int32Array(nodeCount).fill(NONE);
  const nextArc = new Int32Array(tails.length);
  for (let arc = tails.length - 1; arc >= 0; arc--) {
    const node = tails[arc]!;
    nextArc[arc] = firstArc[node]!;
    firstArc[node] = arc;
  }
  return { firstArc, nextArc };
}

/** Joins cells across their seams. The order in which they are given makes no difference. */
export function joinGraphs(graphBytes: readonly Uint8Array[]): Network {
  const cells = graphBytes

    .map(readGraph)
    .filter((cell) => cell.counts.edges > 0)
    .sort((a, b) => a.lats[0]! - b.lats[0]! || a.lons[0]! - b.lons[0]! || a.lons[1]! - b.lons[1]!);
  const { graph } = allocateGraph(sumCounts(cells.map((cell) => cell.counts)));
  const seams = new Map<string, number>();
  let before = sumCounts([]);
  for (const cell of cells) {
    append(graph, cell, before);
    stitch(graph, cell, before, seams);
    before = sumCounts([before, cell.counts]);
  }
  const { firstArc, nextArc } = listArcs(graph.tails, graph.counts.nodes);
  return { ...graph, firstArc, nextArc, ...findIslands(graph, firstArc, nextArc) };
}
