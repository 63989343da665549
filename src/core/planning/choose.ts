import type { Patch } from './patch';
import type { Work } from './work';

interface Scored {
  arcs: number[];
  lengthM: number;
  score: number;
}

export const MAX_LOOPS = 3;
/** Two loops that share more than this are one choice. */
const MOST_OVERLAP = 0.585;
/** Added to a loop's score for the share that it has in common with each one chosen before. */
const OVERLAP_WEIGHT = 0.7;
/** The best loop may leave no room for two good others, so this many are tried as the first. */
const FIRSTS_TRIED = 40;

/** Marks the links of a loop. */
function linksOf(patch: Patch, arcs: readonly number[]): Uint8Array {
  const links = new Uint8Array(patch.linkCount);
  for (let i = 0; i < arcs.length; i++) links[arcs[i]! >> 1] = 1;
  return links;
}

/** The share of a loop that lies on the marked links. */
function overlap({ lengthM }: Patch, loop: Scored, links: Uint8Array): number {
  const { arcs } = loop;
  let sharedM = 0;
  for (let i = 0; i < arcs.length; i++) {
    const link = arcs[i]! >> 1;
    if (links[link]) sharedM += lengthM[link]!;
  }
  return sharedM / loop.lengthM;
}

export function isUnlike(patch: Patch, loop: Scored, links: Uint8Array): boolean {
  return overlap(patch, loop, links) <= MOST_OVERLAP;
}

interface Choice<T> {
  loops: T[];
  total: number;
}

function completeFrom<T extends Scored>(patch: Patch, first: T, pool: T[]): Choice<T> {
  const choice = { loops: [first], total: first.score };
  const marks = [linksOf(patch, first.arcs)];
  while (choice.loops.length < MAX_LOOPS) {
    let best: T | undefined;
    let bestScore = Infinity;
    for (const loop of pool) {
      if (loop.score >= bestScore) break;
      let { score } = loop;
      for (let i = 0; i < marks.length && score < bestScore; i++) {
        const share = overlap(patch, loop, marks[i]!);
        score += share > MOST_OVERLAP ? Infinity : OVERLAP_WEIGHT * share;
      }
      if (score >= bestScore) continue;
      best = loop;
      bestScore = score;
    }
    if (!best) break;
    choice.loops.push(best);
    choice.total += bestScore;
    marks.push(linksOf(patch, best.arcs));
  }
  return choice;
}

/** Up to three loops that score well and overlap little. Sorts the pool. */
export function* chooseLoops<T extends Scored>(patch: Patch, pool: T[]): Work<T[]> {
  pool.sort((a, b) => a.score - b.score);
  let best: Choice<T> = { loops: [], total: 0 };
  for (const first of pool.slice(0, FIRSTS_TRIED)) {
    if (best.loops.length === MAX_LOOPS && MAX_LOOPS * first.score >= best.total) break;
    yield;
    const choice = completeFrom(patch, first, pool);
    const gained = choice.loops.length - best.loops.length;
    if (gained > 0 || (gained === 0 && choice.total < best.total)) best = choice;
  }
  return best.loops;
}
