import { METRES_PER_DEGREE, metresPerDegreeEast } from '../geo/measure';
import { UNITS_PER_DEGREE } from '../graph/format';
import { type Network, NONE } from '../graph/network';
import { tailPoint } from '../graph/points';
import type { Spot } from '../graph/snap';
import { inBatches, type Work } from './work';

/** The part of the network that can be reached from a spot without leaving a circle around it. */
export interface Flood {
  /** The nodes reached, in the first `count` places. */
  nodes: Int32Array;
  count: number;
  /** By node: metres east and north of the spot, and how many open edges meet there. */
  x: Float32Array;
  y: Float32Array;
  degree: Uint8Array;
  /** By edge. The spot's own edge is never open: it is walked as its two halves. */
  isOpen: Uint8Array;
  /** Whether the half toward each end of that edge stays inside the circle. */
  isHalfOpen: boolean[];
}

/** The enclosed edges that a walk from this edge may use: those of the grounds that it starts in. */
function groundsAround(network: Network, startEdge: number): Set<number> {
  const { enclosed, tails, firstArc, nextArc } = network;
  const grounds = new Set(enclosed[startEdge] ? [startEdge] : []);
  for (const edge of grounds)
    for (const node of [tails[2 * edge]!, tails[2 * edge + 1]!])
      for (let arc = firstArc[node]!; arc !== NONE; arc = nextArc[arc]!)
        if (enclosed[arc >> 1]) grounds.add(arc >> 1);
  return grounds;
}

export function* floodFrom(network: Network, spot: Spot, radiusM: number): Work<Flood> {
  const { tails, firstArc, nextArc, lengthCm, enclosed, pointsUpto, lats, lons, counts } = network;
  const lat = spot.at.lat * UNITS_PER_DEGREE;
  const lon = spot.at.lon * UNITS_PER_DEGREE;
  const northM = METRES_PER_DEGREE / UNITS_PER_DEGREE;
  const eastM = metresPerDegreeEast(spot.at.lat) / UNITS_PER_DEGREE;
  const grounds = groundsAround(network, spot.edge);
  const nodes = new Int32Array(counts.nodes);
  const x = new Float32Array(counts.nodes);
  const y = new Float32Array(counts.nodes);
  const degree = new Uint8Array(counts.nodes);
  const isReached = new Uint8Array(counts.nodes);
  const isOpen = new Uint8Array(counts.edges);
  let count = 0;

  const staysInside = (first: number, end: number): boolean => {
    for (let point = first; point < end; point++) {
      const east = (lons[point]! - lon) * eastM;
      const north = (lats[point]! - lat) * northM;
      if (east * east + north * north > radiusM * radiusM) return false;
    }
    return true;
  };
  const reach = (node: number, point: number): void => {
    isReached[node] = 1;
    x[node] = (lons[point]! - lon) * eastM;
    y[node] = (lats[point]! - lat) * northM;
    nodes[count++] = node;
  };

  const isHalfOpen = [
    staysInside(pointsUpto[spot.edge]!, spot.point + 1),
    staysInside(spot.point + 1, pointsUpto[spot.edge + 1]!),
  ];
  isHalfOpen.forEach((isInside, side) => {
    const arc = 2 * spot.edge + side;
    if (isInside && !isReached[tails[arc]!]) reach(tails[arc]!, tailPoint(network, arc));
  });

  const startEdge = spot.edge;
  const spread = (first: number, end: number): void => {
    for (let i = first; i < end; i++) {
      const node = nodes[i]!;
      const east = x[node]!;
      const north = y[node]!;
      const roomCm = 100 * (radiusM - Math.sqrt(east * east + north * north));
      let open = 0;
      for (let arc = firstArc[node]!; arc !== NONE; arc = nextArc[arc]!) {
        const edge = arc >> 1;
        if (isOpen[edge] === 0) {
          if (edge === startEdge || (enclosed[edge] && !grounds.has(edge))) continue;
          if (lengthCm[edge]! > roomCm && !staysInside(pointsUpto[edge]!, pointsUpto[edge + 1]!))
            continue;
          isOpen[edge] = 1;
          const head = tails[arc ^ 1]!;
          if (isReached[head] === 0) reach(head, tailPoint(network, arc ^ 1));
        }
        open++;
      }
      degree[node] = open;
    }
  };
  yield* inBatches(() => count, spread);
  return { nodes, count, x, y, degree, isOpen, isHalfOpen };
}

/** Closes every branch that leads nowhere, except to a pinned node. */
export function* closeDeadEnds(network: Network, flood: Flood, isPinned: Uint8Array): Work<void> {
  const { tails, firstArc, nextArc } = network;
  const { nodes, degree, isOpen } = flood;
  const close = (first: number, end: number): void => {
    for (let i = first; i < end; i++)
      for (let node = nodes[i]!; degree[node] === 1 && isPinned[node] === 0;) {
        let arc = firstArc[node]!;
        while (arc !== NONE && isOpen[arc >> 1] === 0) arc = nextArc[arc]!;
        degree[node] = 0;
        if (arc === NONE) break;
        isOpen[arc >> 1] = 0;
        node = tails[arc ^ 1]!;
        degree[node]!--;
      }
  };
  yield* inBatches(() => flood.count, close);
}
