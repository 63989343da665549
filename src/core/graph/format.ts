import { Refusal } from '../refusal';

/**
 * One cell's path graph, as columns of whole numbers in one little-endian buffer.
 *
 * An edge is a stretch of path between two nodes. Edge `e` is walked along arc `2e` from its first
 * point to its last, and along arc `2e + 1` back, so `arc ^ 1` is the reverse of an arc.
 * A column named `...Upto` cuts a longer table into runs: row `i` owns `upto[i]` to `upto[i + 1]`.
 */
const COLUMNS = {
  /** The node that each arc leaves. */
  tails: [Uint32Array, 'arcs'],
  /** The direction in which each arc leaves, in 256ths of a turn. */
  headings: [Uint8Array, 'arcs'],
  lengthCm: [Uint32Array, 'edges'],
  /** Length weighted by how unpleasant it is to walk. */
  costCm: [Uint32Array, 'edges'],
  /** Rises and falls added together. */
  reliefCm: [Uint32Array, 'edges'],
  /** Shares of an edge's length, out of FULL_SHARE. */
  green: [Uint8Array, 'edges'],
  waterside: [Uint8Array, 'edges'],
  mainRoad: [Uint8Array, 'edges'],
  steps: [Uint8Array, 'edges'],
  /** 1 inside grounds that only someone who starts in them may walk. */
  enclosed: [Uint8Array, 'edges'],
  pointsUpto: [Uint32Array, 'edgeRuns'],
  lats: [Int32Array, 'points'],
  lons: [Int32Array, 'points'],
  heights: [Int16Array, 'points'],
  /** The edges that run next to an edge, such as a street's other pavement, and for how far. */
  besidesUpto: [Uint32Array, 'edgeRuns'],
  besideEdges: [Uint32Array, 'besides'],
  besideM: [Uint16Array, 'besides'],
  /** Edges are stored in blocks of near neighbors, whose bounds serve as the spatial index. */
  edgesUpto: [Uint32Array, 'blockRuns'],
  wests: [Int32Array, 'blocks'],
  souths: [Int32Array, 'blocks'],
  easts: [Int32Array, 'blocks'],
  norths: [Int32Array, 'blocks'],
  /** The first nodes are those that another cell has too. Their position is the key. */
  seamLats: [Int32Array, 'seams'],
  seamLons: [Int32Array, 'seams'],
} as const;

export const UNITS_PER_DEGREE = 1e7;
export const HEIGHT_UNITS_PER_METRE = 4;
export const NO_HEIGHT = -32768;
export const FULL_SHARE = 255;

const MAGIC = 0x48544150; // "PATH"
const VERSION = 1;
const TABLES = ['nodes', 'edges', 'points', 'besides', 'blocks', 'seams'] as const;
const HEADER_WORDS = 2 + TABLES.length;

export type ColumnName = keyof typeof COLUMNS;
export type Counts = Record<(typeof TABLES)[number], number>;
export type Graph = { counts: Counts } & {
  [Name in ColumnName]: (typeof COLUMNS)[Name][0]['prototype'];
};

export const COLUMN_NAMES = Object.keys(COLUMNS) as ColumnName[];

/** Where a column's rows begin for a graph that follows `counts` rows of others. */
export function rowsIn(name: ColumnName, counts: Counts): number {
  const table = COLUMNS[name][1];
  if (table === 'arcs') return 2 * counts.edges;
  if (table === 'edgeRuns') return counts.edges;
  return table === 'blockRuns' ? counts.blocks : counts[table];
}

const lengthOf = (name: ColumnName, counts: Counts): number =>
  rowsIn(name, counts) + (COLUMNS[name][1].endsWith('Runs') ? 1 : 0);

/** Padded so that every column starts on a whole word. */
const bytesOf = (name: ColumnName, counts: Counts): number =>
  4 * Math.ceil((lengthOf(name, counts) * COLUMNS[name][0].BYTES_PER_ELEMENT) / 4);

const sizeOf = (counts: Counts): number =>
  COLUMN_NAMES.reduce((size, name) => size + bytesOf(name, counts), 4 * HEADER_WORDS);

function viewsOf(bytes: Uint8Array, counts: Counts): Graph {
  const graph: Record<string, unknown> = { counts };
  let offset = bytes.byteOffset + 4 * HEADER_WORDS;
  for (const name of COLUMN_NAMES) {
    graph[name] = new COLUMNS[name][0](bytes.buffer as ArrayBuffer, offset, lengthOf(name, counts));
    offset += bytesOf(name, counts);
  }
  return graph as Graph;
}

/** A graph of zeros to fill in, and the bytes that its columns are views of. */
export function allocateGraph(counts: Counts): { graph: Graph; bytes: Uint8Array } {
  const bytes = new Uint8Array(sizeOf(counts));
  new Uint32Array(bytes.buffer).set([MAGIC, VERSION, ...TABLES.map((table) => counts[table])]);
  return { graph: viewsOf(bytes, counts), bytes };
}

export function sumCounts(all: readonly Counts[]): Counts {
  const sums = TABLES.map((table) => [table, all.reduce((sum, one) => sum + one[table], 0)]);
  return Object.fromEntries(sums) as Counts;
}

function allBelow(column: Uint32Array, limit: number): boolean {
  for (let i = 0, n = column.length; i < n; i++) if (column[i]! >= limit) return false;
  return true;
}

function cutsIntoRuns(upto: Uint32Array, total: number, leastRun: number): boolean {
  for (let i = 1, n = upto.length; i < n; i++) if (upto[i]! - upto[i - 1]! < leastRun) return false;
  return upto[0] === 0 && upto[upto.length - 1] === total;
}

/** Every index is checked here, so that no search has to. */
function holdsTogether(graph: Graph): boolean {
  const { nodes, edges, points, besides, seams } = graph.counts;
  return (
    seams <= nodes &&
    nodes <= 2 * edges &&
    allBelow(graph.tails, nodes) &&
    allBelow(graph.besideEdges, edges) &&
    cutsIntoRuns(graph.pointsUpto, points, 2) &&
    cutsIntoRuns(graph.besidesUpto, besides, 0) &&
    cutsIntoRuns(graph.edgesUpto, edges, 1)
  );
}

/** Gives views into `stored`, which is copied only if it does not start on a whole word. */
export function readGraph(stored: Uint8Array): Graph {
  const damaged = 'This area’s paths are damaged. Delete the area and download it again.';
  if (stored.length < 4 * HEADER_WORDS) throw new Refusal(damaged);
  const bytes = stored.byteOffset % 4 === 0 ? stored : new Uint8Array(stored);
  const header = new Uint32Array(bytes.buffer, bytes.byteOffset, HEADER_WORDS);
  if (header[0] !== MAGIC) throw new Refusal(damaged);
  if (header[1] !== VERSION)
    throw new Refusal('This area was made for another version of the app. Download it again.');
  const counts = Object.fromEntries(TABLES.map((table, i) => [table, header[2 + i]])) as Counts;
  if (sizeOf(counts) !== bytes.length) throw new Refusal(damaged);
  const graph = viewsOf(bytes, counts);
  if (!holdsTogether(graph)) throw new Refusal(damaged);
  return graph;
}
