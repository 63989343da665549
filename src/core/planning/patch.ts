import { metresBetween } from '../geo/measure';
import { listArcs, type Network, NONE } from '../graph/network';
import { type PathPoint, pathPoint, pushPoints, tailPoint } from '../graph/points';
import type { Spot } from '../graph/snap';
import { closeDeadEnds, type Flood, floodFrom } from './flood';
import { inBatches, type Work } from './work';

/**
 * The small graph that one request searches: the paths around a spot, without dead ends, and with
 * each run of edges between real junctions made one link. Arcs are numbered as in the network.
 */
export interface Patch {
  network: Network;
  /** Node CENTRE. Links 0 and 1 lead from it to the two ends of its edge. */
  spot: Spot;
  nodeCount: number;
  linkCount: number;
  x: Float32Array;
  y: Float32Array;
  firstArc: Int32Array;
  nextArc: Int32Array;
  tails: Int32Array;
  headings: Uint8Array;
  lengthM: Float32Array;
  cost: Float32Array;
  reliefM: Float32Array;
  /** By arc: twice the area that it sweeps around the centre, counterclockwise. */
  sweep: Float32Array;
  /** The network arcs of each link, as runs. */
  parts: Int32Array;
  partsUpto: Int32Array;
  /** By network edge: its link, or NONE. */
  linkOf: Int32Array;
}

export const CENTRE = 0;
export const HALVES = 2;

function emptyPatch(network: Network, spot: Spot, nodeCount: number, linkCount: number): Patch {
  const floats = (count: number) => new Float32Array(count);
  return {
    network,
    spot,
    nodeCount,
    linkCount,
    x: floats(nodeCount + 1),
    y: floats(nodeCount + 1),
    firstArc: new Int32Array(0),
    nextArc: new Int32Array(0),
    tails: new Int32Array(2 * linkCount),
    headings: new Uint8Array(2 * linkCount),
    lengthM: floats(linkCount),
    cost: floats(linkCount),
    reliefM: floats(linkCount),
    sweep: floats(2 * linkCount),
    parts: new Int32Array(network.counts.edges + HALVES),
    partsUpto: new Int32Array(linkCount + 1),
    linkOf: new Int32Array(network.counts.edges).fill(NONE),
  };
}

/** A half that leaves the circle is tied at both ends to a spare node, which nothing reaches. */
function addHalves(patch: Patch, flood: Flood, numbers: Int32Array): void {
  const { network, spot } = patch;
  const { edge, point, at } = spot;
  let beforeM = metresBetween(pathPoint(network, point), at);
  for (let i = network.pointsUpto[edge]!; i < point; i++)
    beforeM += metresBetween(pathPoint(network, i), pathPoint(network, i + 1));
  const share = Math.min(1, (100 * beforeM) / (network.lengthCm[edge]! || 1));

  [share, 1 - share].forEach((part, link) => {
    const back = 2 * edge + link;
    const isOpen = flood.isHalfOpen[link];
    patch.tails[2 * link] = isOpen ? CENTRE : patch.nodeCount;
    patch.tails[2 * link + 1] = isOpen ? numbers[network.tails[back]!]! : patch.nodeCount;
    patch.headings[2 * link] = network.headings[2 * edge]! + (link === 0 ? 128 : 0);
    patch.headings[2 * link + 1] = network.headings[back]!;
    patch.lengthM[link] = (part * network.lengthCm[edge]!) / 100;
    patch.cost[link] = (part * network.costCm[edge]!) / 100;
    patch.reliefM[link] = (part * network.reliefCm[edge]!) / 100;
    patch.parts[link] = back ^ 1;
    patch.partsUpto[link + 1] = link + 1;
  });
}

/** Gives a function that follows every edge out of the given junctions on to the next junction. */
function linker(patch: Patch, flood: Flood, junctions: number[], numbers: Int32Array) {
  const { tails, headings, firstArc, nextArc, lengthCm, costCm, reliefCm } = patch.network;
  const { x, y, isOpen } = flood;
  const { parts, linkOf } = patch;
  let link = HALVES;
  let part = HALVES;
  return (first: number, end: number): void => {
    for (let i = first; i < end; i++) {
      const junction = junctions[i]!;
      patch.x[i + 1] = x[junction]!;
      patch.y[i + 1] = y[junction]!;
      for (let out = firstArc[junction]!; out !== NONE; out = nextArc[out]!) {
        if (isOpen[out >> 1] === 0) continue;
        let length = 0;
        let cost = 0;
        let relief = 0;
        let sweep = 0;
        let arc = out;
        let node = junction;
        for (;;) {
          const edge = arc >> 1;
          const head = tails[arc ^ 1]!;
          isOpen[edge] = 0;
          linkOf[edge] = link;
          parts[part++] = arc;
          length += lengthCm[edge]!;
          cost += costCm[edge]!;
          relief += reliefCm[edge]!;
          sweep += x[node]! * y[head]! - x[head]! * y[node]!;
          node = head;
          if (numbers[node] !== 0) break;
          arc = firstArc[node]!;
          while (isOpen[arc >> 1] === 0) arc = nextArc[arc]!;
        }
        patch.tails[2 * link] = i + 1;
        patch.tails[2 * link + 1] = numbers[node]!;
        patch.headings[2 * link] = headings[out]!;
        patch.headings[2 * link + 1] = headings[arc ^ 1]!;
        patch.sweep[2 * link] = sweep;
        patch.sweep[2 * link + 1] = -sweep;
        patch.lengthM[link] = length / 100;
        patch.cost[link] = cost / 100;
        patch.reliefM[link] = relief / 100;
        patch.partsUpto[++link] = part;
      }
    }
  };
}

/** `pins` picks, by metres east and north of the spot, further nodes that must remain nodes. */
export function* patchAround(
  network: Network,
  spot: Spot,
  radiusM: number,
  pins?: (x: number, y: number) => boolean,
): Work<Patch> {
  const flood = yield* floodFrom(network, spot, radiusM);
  const { nodes, count, degree, x, y } = flood;
  const isPinned = new Uint8Array(network.counts.nodes);
  isPinned[network.tails[2 * spot.edge]!] = isPinned[network.tails[2 * spot.edge + 1]!] = 1;
  if (pins)
    for (const node of nodes.subarray(0, count)) if (pins(x[node]!, y[node]!)) isPinned[node] = 1;
  yield* closeDeadEnds(network, flood, isPinned);

  const junctions: number[] = [];
  const numbers = new Int32Array(network.counts.nodes);
  let arcCount = 0;
  for (let i = 0; i < count; i++) {
    const node = nodes[i]!;
    if (degree[node]! < 3 && isPinned[node] === 0) continue;
    numbers[node] = junctions.push(node);
    arcCount += degree[node]!;
  }
  yield;
  const patch = emptyPatch(network, spot, junctions.length + 1, HALVES + arcCount / 2);
  addHalves(patch, flood, numbers);
  yield* inBatches(() => junctions.length, linker(patch, flood, junctions, numbers));
  return Object.assign(patch, listArcs(patch.tails, patch.nodeCount + 1));
}

function pushHalf({ network, spot }: Patch, line: PathPoint[], arc: number): void {
  const side = arc >> 1;
  const [near, far] = [spot.point + side, tailPoint(network, 2 * spot.edge + side)];
  if ((arc & 1) === 0) {
    line.push(spot.at);
    pushPoints(network, line, near, far);
  } else {
    pushPoints(network, line, far, near);
    line.push(spot.at);
  }
}

/** The points along a chain of arcs. */
export function lineOf(patch: Patch, arcs: readonly number[]): PathPoint[] {
  const { network, parts, partsUpto } = patch;
  const line: PathPoint[] = [];
  for (const arc of arcs) {
    const link = arc >> 1;
    const isBackward = arc & 1;
    if (link < HALVES) {
      pushHalf(patch, line, arc);
      continue;
    }
    for (let first = partsUpto[link]!, end = partsUpto[link + 1]!, i = 0; i < end - first; i++) {
      const part = parts[isBackward ? end - 1 - i : first + i]! ^ isBackward;
      line.pop();
      pushPoints(network, line, tailPoint(network, part), tailPoint(network, part ^ 1));
    }
  }
  return line.filter(
    (to, i) => i === 0 || to.lat !== line[i - 1]!.lat || to.lon !== line[i - 1]!.lon,
  );
}
