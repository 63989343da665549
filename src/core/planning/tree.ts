import { NONE } from '../graph/network';
import { bucketQueue } from './bucketQueue';
import type { Patch } from './patch';
import type { Trail } from './trail';
import { TURN_COSTS } from './turns';
import { BATCH, type Work } from './work';

/** The cheapest ways from one node, with the totals of the way to each node reached. */
export interface Tree {
  root: number;
  /** The nodes reached, cheapest first, in the first `count` places. */
  order: Int32Array;
  count: number;
  isReached: Uint8Array;
  /** The arc by which each node is reached. */
  via: Int32Array;
  cost: Float32Array;
  lengthM: Float32Array;
  reliefM: Float32Array;
  sweep: Float32Array;
  repeatedM: Float32Array;
}

export interface Growth {
  root: number;
  /** The arc that led to the root, which is not walked straight back; or NONE. */
  arrival: number;
  /** Its surcharges apply. */
  trail: Trail;
  /** A way is not followed past this length, */
  reachM: number;
  /** nor once its length and the straight line on to node `goal` exceed `budgetM`. */
  goal: number;
  budgetM: number;
  /** nor past this cost. */
  mostCost?: number;
}

/** The way on to the goal is taken to be at best this straight. */
const STRAIGHTNESS = 0.72;

/** Dijkstra's search, as a function that settles one batch of nodes and says if more remain. */
function settler(patch: Patch, growth: Growth, tree: Tree): () => boolean {
  const { firstArc, nextArc, tails, headings, x, y } = patch;
  const { cost: linkCost, lengthM: linkM, reliefM: linkReliefM, sweep: arcSweep } = patch;
  const { root, trail, reachM, budgetM, mostCost = Infinity } = growth;
  const { isWalked, visitedAtM, linkSurcharge } = trail;
  const knotCost = trail.dislikes.knot;
  const { order, isReached, via, cost, lengthM, reliefM, sweep, repeatedM } = tree;
  const [goalX, goalY] = [x[growth.goal]!, y[growth.goal]!];
  const turnCosts = TURN_COSTS;
  const straightness = STRAIGHTNESS;
  const { push, pop } = bucketQueue(tails.length + 1);
  push(root, 0);

  return () => {
    for (let left = BATCH; left > 0; left--) {
      const node = pop();
      if (node === NONE) return false;
      if (isReached[node]) continue;
      isReached[node] = 1;
      order[tree.count++] = node;
      const arrival = via[node]!;
      let soFar = 0;
      if (node !== root) {
        const link = arrival >> 1;
        const parent = tails[arrival]!;
        const metres = linkM[link]!;
        const walkedM = (lengthM[node] = lengthM[parent]! + metres);
        reliefM[node] = reliefM[parent]! + linkReliefM[link]!;
        sweep[node] = sweep[parent]! + arcSweep[arrival]!;
        let againM = repeatedM[parent]!;
        if (visitedAtM[node]! > 0) {
          if (isWalked[link]) againM += metres;
          else cost[node]! += knotCost;
        }
        if (againM > 0) repeatedM[node] = againM;
        soFar = cost[node]!;
        const east = x[node]! - goalX;
        const north = y[node]! - goalY;
        const spareM = (budgetM - walkedM) * straightness;
        if (walkedM > reachM || soFar > mostCost) continue;
        if (spareM < 0 || east * east + north * north > spareM * spareM) continue;
      }
      const back = arrival === NONE ? NONE : arrival ^ 1;
      const behind = back === NONE ? 0 : headings[back]!;
      for (let arc = firstArc[node]!; arc !== NONE; arc = nextArc[arc]!) {
        if (arc === back) continue;
        const head = tails[arc ^ 1]!;
        if (isReached[head]) continue;
        let total = soFar + linkCost[arc >> 1]! + linkSurcharge[arc >> 1]!;
        if (back !== NONE) total += turnCosts[(headings[arc]! - behind) & 255]!;
        const known = cost[head]!;
        if (known !== 0 && total >= known) continue;
        cost[head] = total;
        via[head] = arc;
        push(head, total);
      }
    }
    return true;
  };
}

export function* growTree(patch: Patch, growth: Growth): Work<Tree> {
  const { nodeCount } = patch;
  const tree: Tree = {
    root: growth.root,
    order: new Int32Array(nodeCount),
    count: 0,
    isReached: new Uint8Array(nodeCount),
    via: new Int32Array(nodeCount),
    cost: new Float32Array(nodeCount),
    lengthM: new Float32Array(nodeCount),
    reliefM: new Float32Array(nodeCount),
    sweep: new Float32Array(nodeCount),
    repeatedM: new Float32Array(nodeCount),
  };
  tree.via[growth.root] = growth.arrival;
  const settleBatch = settler(patch, growth, tree);
  while (settleBatch()) yield;
  return tree;
}

/** The same ways, priced as they would be after walking `trail`. Far cheaper than a new search. */
export function reprice<T extends Tree>(patch: Patch, tree: T, trail: Trail): T {
  const { tails, lengthM } = patch;
  const { order, count, via, cost: plainCost } = tree;
  const { isWalked, visitedAtM, linkSurcharge } = trail;
  const knotCost = trail.dislikes.knot;
  const cost = new Float32Array(patch.nodeCount);
  const repeatedM = new Float32Array(patch.nodeCount);
  for (let i = 1; i < count; i++) {
    const node = order[i]!;
    const arc = via[node]!;
    const link = arc >> 1;
    const parent = tails[arc]!;
    let total = cost[parent]! + plainCost[node]! - plainCost[parent]! + linkSurcharge[link]!;
    let againM = repeatedM[parent]!;
    if (visitedAtM[node]! > 0) {
      if (isWalked[link]) againM += lengthM[link]!;
      else total += knotCost;
    }
    cost[node] = total;
    if (againM > 0) repeatedM[node] = againM;
  }
  return { ...tree, cost, repeatedM };
}

/** The arcs that lead from `node` back to the root. */
export function wayBack({ tails }: Patch, { root, via }: Tree, node: number): number[] {
  const arcs: number[] = [];
  for (let at = node; at !== root; at = tails[via[at]!]!) arcs.push(via[at]! ^ 1);
  return arcs;
}

export function reversed(arcs: readonly number[]): number[] {
  return arcs.map((arc) => arc ^ 1).reverse();
}

export function wayTo(patch: Patch, tree: Tree, node: number): number[] {
  return reversed(wayBack(patch, tree, node));
}
