import { bboxOf } from '../../../src/core/geo/bounds';
import { headingTo, metresBetween } from '../../../src/core/geo/measure';
import {
  allocateGraph,
  FULL_SHARE,
  type Graph,
  HEIGHT_UNITS_PER_METRE,
  NO_HEIGHT,
  UNITS_PER_DEGREE,
} from '../../../src/core/graph/format';
import { groupBy } from '../groupBy';
import { costOf } from './costs';
import { cellOf, type Edge, findBesides } from './edges';
import { totalM } from './pruning';
import type { Segment, Vertex } from './segments';
import type { Setting } from './surroundings';

interface Survey {
  settings: Map<Segment, Setting>;
  heights: Map<Vertex, number | null>;
}

/** The side of the squares by which edges are grouped: about 300 m. */
const BLOCK_DEGREES = 0.003;
/** A heading is taken over this much path, so that a kink at a kerb is not a turn. */
const HEADING_M = 12;
const HIGHEST_UNITS = 32767;

const units = (degrees: number): number => Math.round(degrees * UNITS_PER_DEGREE);
const endsOf = ({ vertices }: Edge): Vertex[] => [vertices[0]!, vertices.at(-1)!];

function runningTotals(counts: number[]): number[] {
  let total = 0;
  return [0, ...counts.map((count) => (total += count))];
}

function headingOf(line: Vertex[]): number {
  const ahead = line.find((vertex) => metresBetween(line[0]!, vertex) >= HEADING_M) ?? line.at(-1)!;
  return Math.round((headingTo(line[0]!, ahead) / 360) * 256) % 256;
}

function writeFigures(graph: Graph, e: number, edge: Edge, { settings, heights }: Survey): void {
  const { segments, vertices } = edge;
  const lengthM = totalM(segments);
  const shareOf = (test: (setting: Setting, segment: Segment) => boolean) => {
    const metres = totalM(segments.filter((segment) => test(settings.get(segment)!, segment)));
    return Math.round((FULL_SHARE * metres) / (lengthM || 1));
  };
  let cost = 0;
  let reliefM = 0;
  for (const segment of segments) {
    cost += costOf(segment, settings.get(segment)!);
    reliefM += Math.abs((heights.get(segment.from) ?? NaN) - (heights.get(segment.to) ?? NaN)) || 0;
  }
  graph.headings.set([headingOf(vertices), headingOf([...vertices].reverse())], 2 * e);
  graph.lengthCm[e] = Math.round(100 * lengthM);
  graph.costCm[e] = Math.round(100 * cost);
  graph.reliefCm[e] = Math.round(100 * reliefM);
  graph.green[e] = shareOf(({ green }) => green);
  graph.waterside[e] = shareOf(({ waterside }) => waterside);
  graph.mainRoad[e] = shareOf(({ roadside }, { rule }) => roadside || rule.mainRoad);
  graph.steps[e] = shareOf((_, { rule }) => rule.steps);
  graph.enclosed[e] = Number(segments[0]!.enclosed);
}

function writePoints(graph: Graph, points: Vertex[], { heights }: Survey): void {
  points.forEach((point, i) => {
    const height = Math.round((heights.get(point) ?? NaN) * HEIGHT_UNITS_PER_METRE);
    graph.lats[i] = units(point.lat);
    graph.lons[i] = units(point.lon);
    graph.heights[i] = Math.abs(height) <= HIGHEST_UNITS ? height : NO_HEIGHT;
  });
}

function writeBlocks(graph: Graph, blocks: Edge[][]): void {
  graph.edgesUpto.set(runningTotals(blocks.map((block) => block.length)));
  blocks.forEach((block, i) => {
    const [west, south, east, north] = bboxOf(block.flatMap(({ vertices }) => vertices));
    graph.wests[i] = units(west);
    graph.souths[i] = units(south);
    graph.easts[i] = units(east);
    graph.norths[i] = units(north);
  });
}

/** Packs the edges of one cell into the format of core/graph. */
export function writeCell(cellEdges: Edge[], survey: Survey): Uint8Array {
  const squareOf = ({ vertices: [first] }: Edge) =>
    [first!.lat, first!.lon].map((degrees) => Math.floor(degrees / BLOCK_DEGREES)).join();
  const blocks = [...groupBy(cellEdges, squareOf).values()];
  const edges = blocks.flat();
  const ends = edges.flatMap(endsOf);
  const isSeam = (end: Vertex) => end.segments.some((one) => cellOf(one) !== edges[0]!.cell);
  const seams = [...new Set(ends)].filter(isSeam);
  const nodes = new Map([...new Set([...seams, ...ends])].map((end, node) => [end, node]));
  const points = edges.flatMap(({ vertices }) => vertices);
  const besides = findBesides(edges);
  const pairs = besides.flatMap((metres) => [...metres]);

  const { graph, bytes } = allocateGraph({
    nodes: nodes.size,
    edges: edges.length,
    points: points.length,
    besides: pairs.length,
    blocks: blocks.length,
    seams: seams.length,
  });
  graph.tails.set(ends.map((end) => nodes.get(end)!));
  graph.seamLats.set(seams.map(({ lat }) => units(lat)));
  graph.seamLons.set(seams.map(({ lon }) => units(lon)));
  graph.pointsUpto.set(runningTotals(edges.map(({ vertices }) => vertices.length)));
  graph.besidesUpto.set(runningTotals(besides.map(({ size }) => size)));
  graph.besideEdges.set(pairs.map(([edge]) => edge));
  graph.besideM.set(pairs.map(([, metres]) => Math.round(metres)));
  edges.forEach((edge, e) => writeFigures(graph, e, edge, survey));
  writePoints(graph, points, survey);
  writeBlocks(graph, blocks);
  return bytes;
}
