import type { Network } from '../graph/network';
import { type Spot, startingSpot } from '../graph/snap';
import type { LatLon, RouteShape, Target } from '../model';
import { Refusal } from '../refusal';
import { attempt, beginSearch, QUICK_ATTEMPTS, rework, type Search } from './attempts';
import { chooseLoops, isUnlike, MAX_LOOPS } from './choose';
import type { Candidate } from './closings';
import { linksUnder, type Loop, loopAlong } from './loop';
import { type Patch, patchAround } from './patch';
import { aimAt } from './scoring';
import { lengthBand, loopRadiusM, START_REACH_M, targetLengthM } from './target';
import { thereAndBack } from './thereAndBack';
import type { Work } from './work';

export interface LoopRequest {
  start: LatLon;
  target: Target;
  /** Loops already offered for this start and target. The answer is unlike each of them. */
  shown?: readonly RouteShape[];
}

interface Status {
  progress: number;
}

export class NoPathNearby extends Refusal {}

/** An island of path is passed over for a larger one unless it holds this many times the target. */
const ROOMY_ISLAND = 3;
/** While the choice is poor the search goes on, in rounds, up to these limits. */
const ATTEMPTS_PER_ROUND = 2;
const MAX_ATTEMPTS = 120;
const MAX_WORK = 40_000;
const MAX_WORK_PER_METRE = 8;
/** Where the paths are few, the search goes on this far even when the choice is already good. */
const LEAST_WORK = 1000;

function snapStart(network: Network, { start, target }: LoopRequest): Spot {
  const lengthM = targetLengthM(target);
  for (const leastIslandM of [ROOMY_ISLAND * lengthM, lengthM / 2, 0]) {
    const spot = startingSpot(network, start, START_REACH_M, leastIslandM);
    if (spot) return spot;
  }
  throw new NoPathNearby(`There is no public path within ${START_REACH_M} m of this start.`);
}

/** Gives a function that keeps the candidates which are new, and unlike every loop shown before. */
function* noveltyFilter(
  patch: Patch,
  shown: readonly RouteShape[],
): Work<(loop: Candidate) => boolean> {
  const seen: Uint8Array[] = [];
  for (const loop of shown) {
    seen.push(linksUnder(patch, loop));
    yield;
  }
  const scores = new Set<number>();
  return (loop) => {
    if (scores.has(loop.score)) return false;
    scores.add(loop.score);
    return seen.every((links) => isUnlike(patch, loop, links));
  };
}

/** Makes attempts until three loops fit well, or the work allowed is spent. */
function* bestCandidates(
  search: Search,
  isNew: (loop: Candidate) => boolean,
  status: Status,
): Work<Candidate[]> {
  const pool: Candidate[] = [];
  const maxWork = MAX_WORK + MAX_WORK_PER_METRE * search.aim.lengthM;
  for (let made = 1; ; made++) {
    pool.push(...(yield* attempt(search, made - 1)).filter(isNew));
    status.progress = made / (made + QUICK_ATTEMPTS / 2);
    if (made < QUICK_ATTEMPTS) continue;
    const isSpent = made === MAX_ATTEMPTS || search.work >= maxWork;
    const endsRound = (made - QUICK_ATTEMPTS) % ATTEMPTS_PER_ROUND === 0;
    if (!isSpent && (!endsRound || search.work < LEAST_WORK)) continue;

    const chosen = yield* chooseLoops(search.patch, pool);
    if (!isSpent && chosen.filter(({ fitsWell }) => fitsWell).length < MAX_LOOPS) continue;
    for (const loop of chosen) pool.push(...(yield* rework(search, loop)).filter(isNew));
    return yield* chooseLoops(search.patch, pool);
  }
}

function* plan(network: Network, request: LoopRequest, status: Status): Work<Loop[]> {
  const { target, shown = [] } = request;
  const spot = snapStart(network, request);
  const aim = aimAt(target);
  const patch = yield* patchAround(network, spot, loopRadiusM(target));
  const search = yield* beginSearch(patch, aim);
  const chosen = yield* bestCandidates(search, yield* noveltyFilter(patch, shown), status);

  const loops: Loop[] = [];
  for (const { arcs, lengthM, repeatedM } of chosen) {
    yield;
    loops.push(loopAlong(patch, arcs, repeatedM / lengthM));
  }
  if (loops.length === 0 && shown.length === 0)
    loops.push(...(yield* thereAndBack(network, spot, aim, loopRadiusM(target))));
  // The search trusts the stored lengths of edges; this holds it to the length of the line itself.
  const { leastM, mostM } = lengthBand(target);
  return loops.filter(({ lengthM }) => lengthM >= leastM && lengthM <= mostM);
}

/**
 * Up to three loops from the path nearest the start, best first. Yields its progress, from 0 to 1,
 * every few milliseconds; to cancel, stop asking. The same request always gives the same loops.
 */
export function* findLoops(network: Network, request: LoopRequest): Generator<number, Loop[]> {
  const status = { progress: 0 };
  const work = plan(network, request, status);
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    yield status.progress;
  }
}
