import { NONE } from '../graph/network';
import { pickAnchor } from './anchors';
import { type Candidate, closeLoops, type HomeTree, withChords } from './closings';
import { CENTRE, type Patch } from './patch';
import type { Aim } from './scoring';
import { emptyTrail, extend, type Trail } from './trail';
import { type Growth, growTree, reprice, reversed, type Tree, wayTo } from './tree';
import type { Work } from './work';

/** What the attempts of one request share. */
export interface Search {
  patch: Patch;
  aim: Aim;
  start: Trail;
  /** The cheapest ways from the start. */
  home: HomeTree;
  /** The length of the longest of them. */
  extentM: number;
  anchorUses: Uint8Array;
  /** The trails that loops have been closed from. */
  tried: Set<string>;
  /** Nodes settled so far: a measure of work that, unlike time, is the same on every phone. */
  work: number;
}

/** The trail of an attempt: its share of the loop, in how many legs, and where it sets off. */
interface Outing {
  share: number;
  legs: number;
  bearing: number;
}

/** One leg makes a wide triangle. More, and shorter, let a loop stay inside a park. */
const QUICK_OUTINGS = [
  { share: 0.45, legs: 2 },
  { share: 0.35, legs: 1 },
  { share: 0.6, legs: 3 },
  { share: 0.35, legs: 1 },
];
/** These first attempts come home by the first tree. Later ones seek the way home afresh. */
export const QUICK_ATTEMPTS = QUICK_OUTINGS.length;
const VARIED_OUTINGS = { leastShare: 0.1, mostShare: 0.65, mostLegs: 3 };
/** How many of an attempt's closings are measured exactly. */
const CLOSINGS = { quick: 3, thorough: 8 };

/** The first tree reaches this share of the loop, and a closing tree this share of what remains. */
const HOME_REACH_SHARE = 0.42;
const CLOSING_REACH_SHARE = 0.6;
/** In an area that is small for the target, a leg and the closing are held to its extent. */
const LEG_EXTENT_SHARE = 0.6;
const CLOSING_EXTENT_SHARE = 1.8;
const MAX_LEGS = 14;
/** Reworking keeps this share of a loop, and looks no farther than this share of its cost. */
const REWORK_KEPT_SHARE = 0.55;
const REWORK_COST_SHARE = 0.22;
/** What each crossing or curl adds to a loop's score. */
const KNOT_SCORE = 0.3;
const LOOP_DISLIKES = { repeat: 16, beside: 9 };

/** Multiples of these, modulo 1, spread evenly however many are taken. */
const GOLDEN = 0.618034;
const SILVER = 0.414214;

function farthestM({ order, count, lengthM }: Tree): number {
  let most = 0;
  for (let i = 0; i < count; i++) if (lengthM[order[i]!]! > most) most = lengthM[order[i]!]!;
  return most;
}

export function* beginSearch(patch: Patch, aim: Aim): Work<Search> {
  const start = emptyTrail(patch, { ...LOOP_DISLIKES, knot: KNOT_SCORE * aim.lengthM });
  const limits = { reachM: HOME_REACH_SHARE * aim.mostM, goal: CENTRE, budgetM: Infinity };
  const tree = yield* growTree(patch, { root: CENTRE, arrival: NONE, trail: start, ...limits });
  const home = yield* withChords(patch, tree);
  return {
    patch,
    aim,
    start,
    home,
    extentM: farthestM(tree),
    anchorUses: new Uint8Array(patch.nodeCount),
    tried: new Set(['']),
    work: tree.count,
  };
}

function* grow(search: Search, growth: Omit<Growth, 'budgetM'>): Work<Tree> {
  const budgetM = search.aim.mostM - growth.trail.lengthM;
  const tree = yield* growTree(search.patch, { ...growth, budgetM });
  search.work += tree.count;
  yield;
  return tree;
}

function growOnward(search: Search, trail: Trail, reachM: number, mostCost?: number): Work<Tree> {
  const arrival = trail.arcs[trail.arcs.length - 1] ?? NONE;
  return grow(search, { root: trail.tip, arrival, trail, reachM, goal: CENTRE, mostCost });
}

function outingOf(number: number): Outing {
  const { leastShare, mostShare, mostLegs } = VARIED_OUTINGS;
  const share = leastShare + (mostShare - leastShare) * ((number * SILVER) % 1);
  const varied = { share, legs: 1 + (number % mostLegs) };
  return { ...(QUICK_OUTINGS[number] ?? varied), bearing: 2 * Math.PI * GOLDEN * number };
}

function* layTrail(search: Search, outing: Outing, side: 1 | -1): Work<Trail> {
  const { patch, aim, home, extentM, anchorUses } = search;
  const trailM = Math.max(outing.share * aim.lengthM, aim.lengthM - CLOSING_EXTENT_SHARE * extentM);
  const legM = Math.min(trailM / outing.legs, LEG_EXTENT_SHARE * extentM);
  // Turning by this much after each leg would bring the trail round in one loop.
  const turn = side * 2 * Math.PI * (legM / aim.lengthM);
  let trail = search.start;
  for (let legs = 0; legs < MAX_LEGS && trailM - trail.lengthM > legM / 2; legs++) {
    const leg = { lengthM: legM, bearing: outing.bearing + legs * turn };
    const tree = legs === 0 ? home : yield* growOnward(search, trail, legM);
    const anchor = pickAnchor(patch, tree, leg, anchorUses);
    if (anchor === NONE) break;
    trail = extend(patch, trail, wayTo(patch, tree, anchor));
  }
  return trail;
}

function* closeFrom(
  search: Search,
  trail: Trail,
  care: keyof typeof CLOSINGS,
  mostCost?: number,
): Work<Candidate[]> {
  const { patch, aim, tried } = search;
  const route = trail.arcs.join();
  if (tried.has(route)) return [];
  tried.add(route);

  const reachM = CLOSING_REACH_SHARE * (aim.mostM - trail.lengthM);
  const onward = yield* growOnward(search, trail, reachM, mostCost);
  const afresh = { root: CENTRE, arrival: NONE, trail, reachM, goal: trail.tip };
  const home =
    care === 'quick'
      ? reprice(patch, search.home, trail)
      : yield* withChords(patch, yield* grow(search, afresh));
  return yield* closeLoops(patch, aim, { trail, onward, home }, CLOSINGS[care]);
}

/** Lays a trail out through one anchor after another, and closes loops from its tip. */
export function* attempt(search: Search, number: number): Work<Candidate[]> {
  const { patch, aim, start, home } = search;
  // Where junctions are too few for anchors, a loop is one cheapest way out and another back.
  if (number === QUICK_ATTEMPTS)
    return yield* closeLoops(patch, aim, { trail: start, onward: home, home }, CLOSINGS.thorough);
  const trail = yield* layTrail(search, outingOf(number), number & 2 ? 1 : -1);
  yield;
  return yield* closeFrom(search, trail, number < QUICK_ATTEMPTS ? 'quick' : 'thorough');
}

/** Keeps the last part of a loop and closes it anew, which irons out a detour to an anchor. */
export function rework(search: Search, loop: Candidate): Work<Candidate[]> {
  const { patch, start } = search;
  let leftM = REWORK_KEPT_SHARE * loop.lengthM;
  const kept = reversed(loop.arcs).filter((arc) => (leftM -= patch.lengthM[arc >> 1]!) > 0);
  return closeFrom(search, extend(patch, start, kept), 'quick', REWORK_COST_SHARE * loop.cost);
}
