import { NONE } from '../graph/network';
import { type Leg, pickAnchor } from './anchors';
import { type Candidate, closeLoops } from './closings';
import { CENTRE, type Patch } from './patch';
import type { Aim } from './scoring';
import { emptyTrail, extend, type Trail } from './trail';
import { growTree, reprice, type Tree, wayTo } from './tree';
import type { Work } from './work';

/** What the attempts of one request share. */
export interface Search {
  patch: Patch;
  aim: Aim;
  start: Trail;
  /** The cheapest ways from the start. */
  home: Tree;
  /** The length of the longest of them. */
  extentM: number;
  anchorUses: Uint8Array;
  /** Nodes settled so far: the measure of work that, unlike time, is the same on every phone. */
  work: number;
}

/** The first attempts are quick triangles: out to one anchor, across, and home by the first tree. */
export const QUICK_ATTEMPTS = 6;
const QUICK_LEG_SHARE = 0.3;
const QUICK_CLOSINGS = 3;
/** Later ones vary the legs, and search for the way home afresh. */
const LEG_SHARES = { least: 0.08, most: 0.42 };
const THOROUGH_CLOSINGS = 8;
/** A trail is given another leg while it is shorter than this share of the loop. */
const CHAIN_UNTIL_SHARE = 0.5;
const MAX_LEGS = 12;
/** Each of the two trees that close a loop covers at most this share of what remains. */
const TREE_REACH_SHARE = 0.65;
/** In a small area a leg is at most this share of the longest way from the start. */
const LEG_EXTENT_SHARE = 0.7;

/** Multiples of these, modulo 1, spread evenly however many are taken. */
const GOLDEN = 0.618034;
const SILVER = 0.414214;

function farthestM({ order, count, lengthM }: Tree): number {
  let most = 0;
  for (let i = 0; i < count; i++) most = Math.max(most, lengthM[order[i]!]!);
  return most;
}

export function* beginSearch(patch: Patch, aim: Aim): Work<Search> {
  const start = emptyTrail(patch);
  const limits = { reachM: aim.mostM / 2, goal: CENTRE, budgetM: aim.mostM };
  const home = yield* growTree(patch, { root: CENTRE, arrival: NONE, trail: start, ...limits });
  const anchorUses = new Uint8Array(patch.nodeCount);
  return { patch, aim, start, home, extentM: farthestM(home), anchorUses, work: home.count };
}

/** The loops that go out by one cheapest way and come back by another. */
export function directLoops({ patch, aim, start, home }: Search): Work<Candidate[]> {
  return closeLoops(patch, aim, { trail: start, onward: home, home }, THOROUGH_CLOSINGS);
}

function* growFrom(search: Search, trail: Trail, root: number, goal: number): Work<Tree> {
  const budgetM = search.aim.mostM - trail.lengthM;
  const arrival = root === trail.tip ? trail.arcs[trail.arcs.length - 1]! : NONE;
  const reachM = TREE_REACH_SHARE * budgetM;
  const tree = yield* growTree(search.patch, { root, arrival, trail, reachM, goal, budgetM });
  search.work += tree.count;
  return tree;
}

/** Lays a trail out through one anchor after another, and closes loops from each. */
export function* attempt(search: Search, number: number): Work<Candidate[]> {
  const { patch, aim, home, extentM, anchorUses } = search;
  const isQuick = number < QUICK_ATTEMPTS;
  const { least, most } = LEG_SHARES;
  const legShare = isQuick ? QUICK_LEG_SHARE : least + (most - least) * ((number * SILVER) % 1);
  const leg: Leg = {
    lengthM: Math.min(legShare * aim.lengthM, LEG_EXTENT_SHARE * extentM),
    bearing: 2 * Math.PI * (isQuick ? number / QUICK_ATTEMPTS : number * GOLDEN),
  };
  // Turning by this much after each leg would bring the trail round in one loop.
  const turn = (number % 2 === 0 ? 2 : -2) * Math.PI * (leg.lengthM / aim.lengthM);

  const found: Candidate[] = [];
  let trail = search.start;
  let onward = home;
  for (let legs = 0; legs < MAX_LEGS; legs++) {
    const anchor = pickAnchor(patch, onward, leg, anchorUses);
    if (anchor === NONE) break;
    trail = extend(patch, trail, wayTo(patch, onward, anchor));
    onward = yield* growFrom(search, trail, anchor, CENTRE);
    leg.bearing += turn;

    const homeward = isQuick
      ? reprice(patch, home, trail)
      : yield* growFrom(search, trail, CENTRE, anchor);
    const closings = isQuick ? QUICK_CLOSINGS : THOROUGH_CLOSINGS;
    const loops = yield* closeLoops(patch, aim, { trail, onward, home: homeward }, closings);
    found.push(...loops);
    yield;
    const leftM = aim.lengthM - trail.lengthM;
    if (leftM < extentM * 2.5 && (isQuick || loops.some(({ fitsWell }) => fitsWell))) break;
    if (leftM < extentM && trail.lengthM > CHAIN_UNTIL_SHARE * aim.lengthM) break;
    leg.lengthM = Math.min(leg.lengthM, leftM / 2);
  }
  return found;
}
