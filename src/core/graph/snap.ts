import { between, METRES_PER_DEGREE, metresPerDegreeEast } from '../geo/measure';
import { shareNearest } from '../geo/segment';
import type { LatLon } from '../model';
import { UNITS_PER_DEGREE } from './format';
import type { Network } from './network';
import { type PathPoint, pathPoint } from './points';

/** A place along an edge, between point `point` and the next. */
export interface Spot {
  edge: number;
  point: number;
  at: PathPoint;
  /** How far it is from the position that was asked for. */
  gapM: number;
}

/** Someone this near a public path is taken to be on it, and not inside the grounds next to it. */
const PUBLIC_PREFERENCE_M = 45;

function spotAt(network: Network, edge: number, point: number, share: number, gapM: number): Spot {
  const [from, to] = [pathPoint(network, point), pathPoint(network, point + 1)];
  const eleM =
    from.eleM === null || to.eleM === null ? null : from.eleM + (to.eleM - from.eleM) * share;
  return { edge, point, at: { ...between(from, to, share), eleM }, gapM };
}

/** The nearest point within `reachM` along any edge that `accepts` allows. */
export function nearestSpot(
  network: Network,
  position: LatLon,
  reachM: number,
  accepts: (edge: number) => boolean,
): Spot | null {
  const { wests, souths, easts, norths, edgesUpto, pointsUpto, lats, lons } = network;
  const lat = position.lat * UNITS_PER_DEGREE;
  const lon = position.lon * UNITS_PER_DEGREE;
  const northM = METRES_PER_DEGREE / UNITS_PER_DEGREE;
  const eastM = metresPerDegreeEast(position.lat) / UNITS_PER_DEGREE;

  const blocks: { block: number; gapM: number }[] = [];
  for (let block = 0, count = wests.length; block < count; block++) {
    const y = Math.max(souths[block]! - lat, 0, lat - norths[block]!) * northM;
    if (y > reachM) continue;
    const x = Math.max(wests[block]! - lon, 0, lon - easts[block]!) * eastM;
    blocks.push({ block, gapM: Math.sqrt(x * x + y * y) });
  }
  blocks.sort((a, b) => a.gapM - b.gapM || a.block - b.block);

  let best: Spot | null = null;
  let bestM = reachM;
  for (const { block, gapM } of blocks) {
    if (gapM > bestM) break;
    for (let edge = edgesUpto[block]!; edge < edgesUpto[block + 1]!; edge++) {
      if (!accepts(edge)) continue;
      const last = pointsUpto[edge + 1]! - 1;
      for (let point = pointsUpto[edge]!; point < last; point++) {
        const x = (lons[point]! - lon) * eastM;
        const y = (lats[point]! - lat) * northM;
        const dx = (lons[point + 1]! - lon) * eastM - x;
        const dy = (lats[point + 1]! - lat) * northM - y;
        const share = shareNearest(x, y, dx, dy);
        const squared = (x + share * dx) ** 2 + (y + share * dy) ** 2;
        if (squared >= bestM * bestM) continue;
        bestM = Math.sqrt(squared);
        best = spotAt(network, edge, point, share, bestM);
      }
    }
  }
  return best;
}

export function islandAt(network: Network, edge: number): number {
  return network.islandOf[network.tails[2 * edge]!]!;
}

/** Where a walk from `position` begins, passing over islands with less than `leastIslandM` of path. */
export function startingSpot(
  network: Network,
  position: LatLon,
  reachM: number,
  leastIslandM: number,
): Spot | null {
  const isRoomy = (edge: number) => network.islandM[islandAt(network, edge)]! >= leastIslandM;
  const nearest = nearestSpot(network, position, reachM, isRoomy);
  if (!nearest || !network.enclosed[nearest.edge]) return nearest;
  const isPublic = (edge: number) => !network.enclosed[edge] && isRoomy(edge);
  const isInside = nearest.gapM <= PUBLIC_PREFERENCE_M;
  const publicReachM = isInside ? PUBLIC_PREFERENCE_M : reachM;
  return nearestSpot(network, position, publicReachM, isPublic) ?? nearest;
}
