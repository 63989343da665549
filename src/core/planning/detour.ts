import { metresBetween } from '../geo/measure';
import { type Network, NONE } from '../graph/network';
import type { Spot } from '../graph/snap';
import { type Contact, contactFinder } from './contacts';
import { CENTRE, lineOf, type Patch, patchAround } from './patch';
import { distanceAt, heightAt, pointAt, type Section, sectionAlong, segmentsNear } from './section';
import { emptyTrail, extend, type Trail } from './trail';
import { growTree, type Tree, wayTo } from './tree';
import { finish } from './work';

interface DetourRequest {
  route: Section;
  stop: Spot;
  /** The places between which the route should be left and rejoined: the stops before and after. */
  after: number;
  before: number;
  radiusM: number;
  /** How near the route a junction must be to count as on it. */
  toleranceM: number;
  /** The most of the route that may be left out. */
  mostDroppedM: number;
}

/** A way from the stop to a place on the route. */
interface Branch {
  place: number;
  way: Section;
}

interface Option extends Contact {
  tree: Tree;
  node: number;
  distM: number;
  cost: number;
}

/** A detour should above all be short, so a link costs its length plus this much of its usual cost. */
const SCENERY_WEIGHT = 0.13;
const DISLIKES = { repeat: 1.5, beside: 0.5, knot: 0 };
/** The cost of each metre of the route left out. */
const DROPPED_COST = 0.25;
/** The cost of each metre by which a branch lands outside its window, which is walked twice. */
const OUT_OF_TURN_COST = 10;
/** The cost of each metre between a junction and a recorded track, where no path is known. */
const OFF_PATH_COST = 4;
/** Nearer than this, a junction and the route's point for it are the same point. */
const SAME_POINT_M = 0.05;

function optionsFrom(
  patch: Patch,
  trail: Trail,
  contacts: Map<number, Contact[]>,
  { route, after, before }: DetourRequest,
): Option[] {
  const limits = { reachM: Infinity, goal: CENTRE, budgetM: Infinity };
  const tree = finish(growTree(patch, { root: CENTRE, arrival: NONE, trail, ...limits }));
  const [afterM, beforeM] = [distanceAt(route, after), distanceAt(route, before)];
  const options: Option[] = [];
  contacts.forEach((passes, node) => {
    if (!tree.isReached[node]) return;
    for (const { place, gapM } of passes) {
      const distM = distanceAt(route, place);
      const outsideM = Math.max(0, afterM - distM, distM - beforeM);
      const cost = tree.cost[node]! + OUT_OF_TURN_COST * outsideM + OFF_PATH_COST * gapM;
      options.push({ place, gapM, tree, node, distM, cost });
    }
  });
  return options;
}

function cheapest(options: Option[], costOf: (option: Option) => number): Option | undefined {
  let best: Option | undefined;
  let least = Infinity;
  for (const option of options) {
    const cost = costOf(option);
    if (cost >= least) continue;
    best = option;
    least = cost;
  }
  return best;
}

function branchOf(patch: Patch, route: Section, { tree, node, place, distM }: Option): Branch {
  const line = [patch.spot.at, ...lineOf(patch, wayTo(patch, tree, node)).slice(1)];
  const end = line[line.length - 1]!;
  const landing = pointAt(route, place);
  if (line.length > 1 && metresBetween(end, landing) < SAME_POINT_M) line.pop();
  const way = sectionAlong([...line, { lat: landing.lat, lon: landing.lon, eleM: end.eleM }]);
  // A recorded route's heights may sit above or below the terrain's; a step there is not a climb.
  const step = (heightAt(route, distM) ?? NaN) - (end.eleM ?? NaN);
  if (step) for (const point of way.profile ?? []) point.eleM += step;
  return { place, way };
}

/**
 * The cheapest way from the stop to the route, and then the best second way that keeps off the
 * first. Where none does, the second is the first again, and the stop is visited there and back.
 */
export function findDetour(network: Network, request: DetourRequest): [Branch, Branch] | null {
  const { route, stop, radiusM, toleranceM, mostDroppedM } = request;
  const contactsAt = contactFinder(segmentsNear(route, stop.at, radiusM), toleranceM);
  const around = finish(patchAround(network, stop, radiusM, (x, y) => !!contactsAt(x, y)));
  const cost = around.cost.map((usual, link) => around.lengthM[link]! + SCENERY_WEIGHT * usual);
  const patch = { ...around, cost };
  const contacts = new Map<number, Contact[]>();
  for (let node = CENTRE + 1; node < patch.nodeCount; node++) {
    const passes = contactsAt(patch.x[node]!, patch.y[node]!);
    if (passes) contacts.set(node, passes);
  }

  const start = emptyTrail(patch, DISLIKES);
  const first = cheapest(optionsFrom(patch, start, contacts, request), ({ cost }) => cost);
  if (!first) return null;
  const trail = extend(patch, start, wayTo(patch, first.tree, first.node));
  const second = cheapest(optionsFrom(patch, trail, contacts, request), ({ cost, distM }) => {
    const droppedM = Math.abs(distM - first.distM);
    return droppedM > mostDroppedM ? Infinity : cost + DROPPED_COST * droppedM;
  });
  const [leaving, rejoining] = [first, second ?? first].sort((a, b) => a.place - b.place);
  return [branchOf(patch, route, leaving!), branchOf(patch, route, rejoining!)];
}
