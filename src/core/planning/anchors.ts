import { NONE } from '../graph/network';
import type { Patch } from './patch';
import type { Tree } from './tree';

/** One stretch of the way out, as wished for. */
interface Leg {
  lengthM: number;
  /** Radians counterclockwise from east. */
  bearing: number;
}

/** An anchor is chosen by the mean cost of a metre on the way to it, plus these. Lower is better. */
const OFF_LENGTH_WEIGHT = 0.9;
const OFF_BEARING_WEIGHT = 0.35;
/** What the last path is like says what the walk on from there will be like. */
const ARRIVAL_WEIGHT = 1.2;
const USED_PENALTY = 0.8;
/** Nodes nearer or farther than these shares of the leg are not looked at. */
const NEAREST = 0.4;
const FARTHEST = 2.5;
/** Choosing an anchor also uses up the nodes past this share of the way to it. */
const USED_FROM = 0.6;

/**
 * The junction that makes the most pleasant leg of about the wished length and bearing, or NONE.
 * `uses` counts how often each has been an anchor or next to one, which spreads the choices out.
 */
export function pickAnchor(patch: Patch, tree: Tree, leg: Leg, uses: Uint8Array): number {
  const { x, y, tails } = patch;
  const { order, count, root, cost, lengthM, via } = tree;
  const [rootX, rootY] = [x[root]!, y[root]!];
  const [east, north] = [Math.cos(leg.bearing), Math.sin(leg.bearing)];
  const legM = leg.lengthM;
  let best = NONE;
  let bestScore = Infinity;
  for (let i = 1; i < count; i++) {
    const node = order[i]!;
    const metres = lengthM[node]!;
    const share = metres / legM;
    if (share < NEAREST || share > FARTHEST) continue;
    const progress = ((x[node]! - rootX) * east + (y[node]! - rootY) * north) / metres;
    let score =
      cost[node]! / metres +
      OFF_LENGTH_WEIGHT * (share < 1 ? 1 - share : share - 1) +
      OFF_BEARING_WEIGHT * (1 - progress) +
      USED_PENALTY * uses[node]!;
    if (score >= bestScore) continue;
    const link = via[node]! >> 1;
    score += (ARRIVAL_WEIGHT * patch.cost[link]!) / patch.lengthM[link]!;
    if (!(score < bestScore)) continue;
    best = node;
    bestScore = score;
  }
  for (let node = best; node !== NONE && node !== root; node = tails[via[node]!]!) {
    uses[node]!++;
    if (lengthM[node]! < USED_FROM * lengthM[best]!) break;
  }
  return best;
}
