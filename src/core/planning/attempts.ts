import { NONE } from '../graph/network';
import { pickAnchor } from './anchors';
import { type Candidate, closeLoops } from './closings';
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
  home: Tree;
  /** The length of the longest of them. */
  extentM: number;
  anchorUses: Uint8Array;
  /** The trails that loops have been closed from. */
  tried: Set<string>;
  /** Nodes settled so far: the measure of work that, unlike time, is the same on every phone. */
  work: number;
}

/** The trail of an attempt: its share of the loop, in how many legs, and where it sets off. */
interface Outing {
  share: number;
  legs: number;
  bearing: number;
}

/** The first attempts come home by the first tree. Later ones search for the way home afresh. */
export const QUICK_ATTEMPTS = 4;
const QUICK_CLOSINGS = 3;
const THOROUGH_CLOSINGS = 8;
/** One leg makes a wide triangle. More, and shorter, let a loop stay inside a park. */
const QUICK_OUTINGS = [
  { share: 0.3, legs: 1 },
  { share: 0.45, legs: 2 },
  { share: 0.55, legs: 3 },
];
const TRAIL_SHARES = { least: 0.1, most: 0.65 };
const MOST_VARIED_LEGS = 3;
/** A tree that closes a loop covers at most this share of what remains, and the first this much of all. */
const CLOSING_REACH_SHARE = 0.6;
const HOME_REACH_SHARE = 0.42;
/** In an area too small for the target, a leg and the closing are at most these shares of its extent. */
const LEG_EXTENT_SHARE = 0.6;
const CLOSING_EXTENT_SHARE = 1.8;

const MAX_LEGS = 14;
const REWORK_KEPT_SHARE = 0.5;
/** What each crossing or curl adds to a loop's score. */
const KNOT_SCORE = 0.15;

/** Multiples of these, modulo 1, spread evenly however many are taken. */
const GOLDEN = 0.618034;
const SILVER = 0.414214;

function farthestM({ order, count, lengthM }: Tree): number {
  let most = 0;
  for (let i = 0; i < count; i++) most = Math.max(most, lengthM[order[i]!]!);
  return most;
}

export function* beginSearch(patch: Patch, aim: Aim): Work<Search> {
  const start = emptyTrail(patch, KNOT_SCORE * aim.lengthM);
  const limits = { reachM: HOME_REACH_SHARE * aim.mostM, goal: CENTRE, budgetM: aim.mostM };
  const home = yield* growTree(patch, { root: CENTRE, arrival: NONE, trail: start, ...limits });
  const anchorUses = new Uint8Array(patch.nodeCount);
  return {
    patch,
    aim,
    start,
    home,
    extentM: farthestM(home),
    anchorUses,
    tried: new Set(['']),
    work: home.count,
  };
}

/** The loops that go out by one cheapest way and come back by another. */
export function directLoops({ patch, aim, start, home }: Search): Work<Candidate[]> {
  return closeLoops(patch, aim, { trail: start, onward: home, home }, THOROUGH_CLOSINGS);
}

function outingOf(number: number): Outing {
  const bearing = 2 * Math.PI * GOLDEN * number;
  if (number < QUICK_ATTEMPTS) return { ...QUICK_OUTINGS[number % QUICK_OUTINGS.length]!, bearing };
  const { least, most } = TRAIL_SHARES;
  const share = least + (most - least) * ((number * SILVER) % 1);
  return { share, legs: 1 + (number % MOST_VARIED_LEGS), bearing };
}

function* grow(search: Search, growth: Omit<Growth, 'budgetM'>): Work<Tree> {
  const budgetM = search.aim.mostM - growth.trail.lengthM;
  const tree = yield* growTree(search.patch, { ...growth, budgetM });
  search.work += tree.count;
  yield;
  return tree;
}

function growOnward(search: Search, trail: Trail, reachM: number): Work<Tree> {
  const arrival = trail.arcs[trail.arcs.length - 1] ?? NONE;
  return grow(search, { root: trail.tip, arrival, trail, reachM, goal: CENTRE });
}

function* layTrail(search: Search, outing: Outing, side: number): Work<Trail> {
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

function* closeFrom(search: Search, trail: Trail, isQuick: boolean): Work<Candidate[]> {
  const { patch, aim, tried } = search;
  const route = trail.arcs.join();
  if (tried.has(route)) return [];
  tried.add(route);

  const reachM = CLOSING_REACH_SHARE * (aim.mostM - trail.lengthM);
  const onward = yield* growOnward(search, trail, reachM);
  const home = isQuick
    ? reprice(patch, search.home, trail)
    : yield* grow(search, { root: CENTRE, arrival: NONE, trail, reachM, goal: trail.tip });
  const most = isQuick ? QUICK_CLOSINGS : THOROUGH_CLOSINGS;
  return yield* closeLoops(patch, aim, { trail, onward, home }, most);
}

/** Lays a trail out through one anchor after another, and closes loops from its tip. */
export function* attempt(search: Search, number: number): Work<Candidate[]> {
  const trail = yield* layTrail(search, outingOf(number), number & 2 ? 1 : -1);
  return yield* closeFrom(search, trail, number < QUICK_ATTEMPTS);
}

/** Keeps the last part of a loop and closes it anew, which irons out a detour to an anchor. */
export function rework(search: Search, loop: Candidate): Work<Candidate[]> {
  const { patch, start } = search;
  let leftM = REWORK_KEPT_SHARE * loop.lengthM;
  const kept = reversed(loop.arcs).filter((arc) => (leftM -= patch.lengthM[arc >> 1]!) > 0);
  return closeFrom(search, extend(patch, start, kept), true);
}
