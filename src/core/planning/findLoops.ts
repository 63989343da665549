import type { Network } from '../graph/network';
import { type Spot, startingSpot } from '../graph/snap';
import type { LatLon, RouteShape, Target } from '../model';
import { Refusal } from '../refusal';
import { attempt, beginSearch, directLoops, QUICK_ATTEMPTS } from './attempts';
import { chooseLoops, isUnlike, MAX_LOOPS } from './choose';
import type { Candidate } from './closings';
import { linksUnder, type Loop, loopAlong } from './loop';
import { patchAround } from './patch';
import { aimAt } from './scoring';
import { lengthBand, loopRadiusM, START_REACH_M, targetLengthM } from './target';
import type { Work } from './work';

export interface LoopRequest {
  start: LatLon;
  target: Target;
  /** Loops already offered for this start and target. The answer is unlike each of them. */
  shown?: readonly RouteShape[];
}

export class NoPathNearby extends Refusal {}

/** An island of path is passed over for a larger one unless it holds this many times the target. */
const ROOMY_ISLAND = 3;
/** While the choice is poor the search goes on, in rounds, up to these limits. */
const ATTEMPTS_PER_ROUND = 4;
const MAX_ATTEMPTS = 120;
const MAX_WORK = 40_000;
const MAX_WORK_PER_METRE = 8;
/** Where the paths are few, the search goes on this far even when the choice is already good. */
const LEAST_WORK = 2500;

function snapStart(network: Network, { start, target }: LoopRequest): Spot {
  const lengthM = targetLengthM(target);
  for (const leastIslandM of [ROOMY_ISLAND * lengthM, lengthM / 2, 0]) {
    const spot = startingSpot(network, start, START_REACH_M, leastIslandM);
    if (spot) return spot;
  }
  throw new NoPathNearby(`There is no public path within ${START_REACH_M} m of this start.`);
}

function* search(network: Network, request: LoopRequest, status: { done: number }): Work<Loop[]> {
  const { target, shown = [] } = request;
  const patch = yield* patchAround(network, snapStart(network, request), loopRadiusM(target));
  const state = yield* beginSearch(patch, aimAt(target));
  const seen: Uint8Array[] = [];
  for (const loop of shown) {
    seen.push(linksUnder(patch, loop));
    yield;
  }

  const pool: Candidate[] = [];
  const scores = new Set<number>();
  const collect = (found: Candidate[]): void => {
    for (const loop of found) {
      if (!scores.has(loop.score) && seen.every((links) => isUnlike(patch, loop, links)))
        pool.push(loop);
      scores.add(loop.score);
    }
  };
  collect(yield* directLoops(state));

  const maxWork = MAX_WORK + MAX_WORK_PER_METRE * targetLengthM(target);
  let chosen: Candidate[] = [];
  for (let made = 1; made <= MAX_ATTEMPTS; made++) {
    collect(yield* attempt(state, made - 1));
    const isSpent = made === MAX_ATTEMPTS || (made >= QUICK_ATTEMPTS && state.work >= maxWork);
    status.done = made / (made + QUICK_ATTEMPTS / 2);
    const endsRound = made >= QUICK_ATTEMPTS && (made - QUICK_ATTEMPTS) % ATTEMPTS_PER_ROUND === 0;
    if (!isSpent && (!endsRound || state.work < LEAST_WORK)) continue;
    chosen = chooseLoops(
      patch,
      pool.sort((a, b) => a.score - b.score),
    );
    if (isSpent || chosen.filter(({ fitsWell }) => fitsWell).length === MAX_LOOPS) break;
  }

  const { leastM, mostM } = lengthBand(target);
  const loops: Loop[] = [];
  for (const { arcs } of chosen) {
    yield;
    loops.push(loopAlong(patch, arcs));
  }
  return loops.filter(({ lengthM }) => lengthM >= leastM && lengthM <= mostM);
}

/**
 * Up to three loops from the path nearest the start, best first. Yields its progress, from 0 to 1,
 * every few milliseconds; to cancel, stop asking. The same request always gives the same loops.
 */
export function* findLoops(network: Network, request: LoopRequest): Generator<number, Loop[]> {
  const status = { done: 0 };
  const work = search(network, request, status);
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    yield status.done;
  }
}
