import { NONE } from '../graph/network';
import type { Patch } from './patch';
import { type Aim, errorOf, errorScore, fitsWell, scoreOf } from './scoring';
import { extend, type Trail } from './trail';
import { type Tree, wayBack, wayTo } from './tree';
import { inBatches, type Work } from './work';

/** A whole loop, measured exactly. */
export interface Candidate {
  arcs: number[];
  lengthM: number;
  cost: number;
  repeatedM: number;
  score: number;
  fitsWell: boolean;
}

/** A tree from the start, with the arcs outside it that lead into it. */
export interface HomeTree extends Tree {
  chords: Int32Array;
}

/** An arc of the tree itself would only give again a loop that closes farther out, or a U-turn. */
export function* withChords({ firstArc, nextArc, tails }: Patch, tree: Tree): Work<HomeTree> {
  const { order, count, via, isReached } = tree;
  const chords = new Int32Array(tails.length);
  let found = 0;
  const collect = (first: number, end: number): void => {
    for (let i = first; i < end; i++) {
      const node = order[i]!;
      const arrival = via[node]!;
      for (let arc = firstArc[node]!; arc !== NONE; arc = nextArc[arc]!) {
        if ((arc ^ 1) === arrival) continue;
        const head = tails[arc ^ 1]!;
        if (via[head] !== arc || !isReached[head]) chords[found++] = arc ^ 1;
      }
    }
  };
  yield* inBatches(() => count, collect);
  return { ...tree, chords: chords.subarray(0, found) };
}

/** The three parts of a loop: a trail, then a way on from its tip, then a way home. */
interface Meeting {
  trail: Trail;
  onward: Tree;
  home: HomeTree;
}

/** A metre next to one already walked spoils a loop's fit as this much walked twice does. */
const BESIDE_AS_REPEATED = 0.25;

interface Closing {
  arc: number;
  estimate: number;
}

/** Each arc from the onward tree to the home tree closes a loop, whose totals the trees hold. */
function* bestClosings(patch: Patch, aim: Aim, meeting: Meeting, most: number): Work<Closing[]> {
  const { tails, lengthM: linkM } = patch;
  const { trail, onward, home } = meeting;
  const { isReached: isOnward, via: onwardVia, lengthM: onwardM } = onward;
  const { lengthM: homeM } = home;
  const { leastM, mostM } = aim;
  const trailM = trail.lengthM;
  const best: Closing[] = [];
  let bar = Infinity;

  const consider = (arc: number, from: number, to: number, lengthM: number): void => {
    const link = arc >> 1;
    if (onwardVia[from] === (arc ^ 1)) return;
    const reliefM =
      trail.reliefM + onward.reliefM[from]! + patch.reliefM[link]! + home.reliefM[to]!;
    const error = errorOf(aim, lengthM, reliefM);
    const floor = errorScore(error);
    if (floor >= bar) return;
    const linkCost = patch.cost[link]! + trail.linkSurcharge[link]!;
    const cost = trail.cost + onward.cost[from]! + linkCost + home.cost[to]!;
    if (cost / lengthM + floor >= bar) return;
    const sweep = trail.sweep + onward.sweep[from]! + patch.sweep[arc]! - home.sweep[to]!;
    const againM = trail.isWalked[link]! * linkM[link]!;
    const repeatedM = trail.repeatedM + onward.repeatedM[from]! + againM + home.repeatedM[to]!;
    const estimate = scoreOf(error, lengthM, cost, sweep, repeatedM);
    if (estimate >= bar) return;
    let place = Math.min(best.length, most - 1);
    for (; place > 0 && best[place - 1]!.estimate > estimate; place--)
      best[place] = best[place - 1]!;
    best[place] = { arc, estimate };
    if (best.length === most) bar = best[most - 1]!.estimate;
  };

  const { chords } = home;
  const scan = (first: number, end: number): void => {
    for (let i = first; i < end; i++) {
      const arc = chords[i]!;
      const from = tails[arc]!;
      if (!isOnward[from]) continue;
      const to = tails[arc ^ 1]!;
      const lengthM = trailM + onwardM[from]! + linkM[arc >> 1]! + homeM[to]!;
      if (lengthM >= leastM && lengthM <= mostM) consider(arc, from, to, lengthM);
    }
  };
  yield* inBatches(() => chords.length, scan);
  return best;
}

/** The trees cannot tell where the way on meets the way home, so the best few are walked through. */
export function* closeLoops(
  patch: Patch,
  aim: Aim,
  meeting: Meeting,
  most: number,
): Work<Candidate[]> {
  const { trail, onward, home } = meeting;
  const closings = yield* bestClosings(patch, aim, meeting, most);
  yield;
  return closings
    .map(({ arc }) => {
      const out = wayTo(patch, onward, patch.tails[arc]!);
      const rest = out.concat(arc, wayBack(patch, home, patch.tails[arc ^ 1]!));
      const { arcs, lengthM, cost, reliefM, sweep, repeatedM, besideM } = extend(
        patch,
        trail,
        rest,
      );
      const error = errorOf(aim, lengthM, reliefM);
      const retracedM = Math.max(repeatedM, BESIDE_AS_REPEATED * besideM);
      const score = scoreOf(error, lengthM, cost, sweep, retracedM);
      return {
        arcs,
        lengthM,
        cost,
        repeatedM,
        score,
        fitsWell: fitsWell(error, lengthM, retracedM),
      };
    })
    .filter(({ score }) => score < Infinity);
}
