/**
 * Where along the course the walker is. A course may pass one place several times, so every pass
 * nearby is kept as a guess, priced by the cheapest story that leads to it (the Viterbi method).
 * Costs are negative log likelihoods, with the best guess at zero.
 */
import { WALKING_MPS } from '../route/duration';
import type { Pass } from './guide';

export interface Guess {
  atM: number;
  cost: number;
}

/** What the walker did since the guesses were made. */
interface Stride {
  /** In a straight line. */
  movedM: number;
  /** Time in which they were out of sight, or away from the course. */
  unseenS: number;
}

const MOST_GUESSES = 6;
/** Maps and receivers disagree by this much, so within it closeness is only a hint. */
const AGREEMENT_M = 12;
const HINT_COST_PER_M = 0.02;
const AWAY_COST_PER_M = 0.1;
/** Some 70 m of walking the wrong way cost as much as a jump to a leg that runs that way. */
const BACKWARD_COST_PER_M = 0.3;
/** Paid each stride by guesses far from the best, so that a faint hint never adds up to a jump. */
const RIVAL_COST = 0.3;
/** On joining, the earlier of two passes wins until the walker's direction says otherwise. */
const LATE_JOIN_COST = 2;
const JOIN_COST_PER_M = 0.15;
/** Most walks begin at the start, whatever else passes there. */
const START_M = 50;
const START_BONUS = 5;
const FASTEST_MPS = 2.5;
/** Moving less than this while unseen looks like standing. */
const STANDING_M = 15;
/** Guesses this close along the course, as either side of a turning point, are averaged. */
export const BLEND_M = 80;

/** Grows ever more slowly, so that a long shortcut is dear but never ruled out. */
function surprise(unexplainedM: number): number {
  const metres = Math.abs(unexplainedM);
  return 2.5 * Math.log((1 + metres / 10) * (1 + metres / 100));
}

function awayCost(awayM: number): number {
  return HINT_COST_PER_M * awayM + AWAY_COST_PER_M * Math.max(0, awayM - AGREEMENT_M);
}

function strideCost(gainedM: number, { movedM, unseenS }: Stride): number {
  const direct =
    gainedM >= 0
      ? surprise(gainedM - movedM)
      : surprise(gainedM + movedM) + BACKWARD_COST_PER_M * Math.min(-gainedM, movedM, STANDING_M);
  if (unseenS === 0) return direct;

  const expectedM = Math.max(movedM, unseenS * WALKING_MPS);
  const dawdled = movedM < STANDING_M ? 0 : 2 * (1 - movedM / expectedM);
  const isInReach = gainedM >= movedM && gainedM <= movedM + unseenS * FASTEST_MPS;
  const walkedOn = isInReach ? 0.5 + (2 * Math.abs(gainedM - expectedM)) / expectedM : Infinity;
  return Math.min(direct + dawdled, walkedOn);
}

function ranked(guesses: Guess[]): Guess[] {
  const best = guesses.sort((a, b) => a.cost - b.cost).slice(0, MOST_GUESSES);
  const floor = best[0]!.cost;
  for (const guess of best) guess.cost -= floor;
  return best;
}

export function firstGuesses(passes: Pass[], lengthM: number): Guess[] {
  return ranked(
    passes.map(({ atM, awayM }) => ({
      atM,
      cost:
        JOIN_COST_PER_M * awayM +
        (LATE_JOIN_COST * atM) / lengthM -
        (atM < START_M ? START_BONUS : 0),
    })),
  );
}

export function nextGuesses(guesses: Guess[], passes: Pass[], stride: Stride): Guess[] {
  const best = guesses[0]!;
  const reachM = stride.movedM + stride.unseenS * FASTEST_MPS + BLEND_M;
  return ranked(
    passes.map(({ atM, awayM }) => {
      let cheapest = Infinity;
      for (const guess of guesses) {
        if (guess.cost >= cheapest) break;
        // Only the best guess may jump: a story that needs two unlikely turns is not worth pricing.
        if (guess !== best && Math.abs(atM - guess.atM) > reachM) continue;
        const rivalry = Math.abs(guess.atM - best.atM) > BLEND_M ? RIVAL_COST : 0;
        cheapest = Math.min(cheapest, guess.cost + rivalry + strideCost(atM - guess.atM, stride));
      }
      return { atM, cost: cheapest + awayCost(awayM) };
    }),
  );
}

export function likeliestM(guesses: Guess[]): number {
  const bestM = guesses[0]!.atM;
  let total = 0;
  let weights = 0;
  for (const { atM, cost } of guesses) {
    if (Math.abs(atM - bestM) > BLEND_M) continue;
    // The closer two guesses are, the less a receiver can tell them apart.
    const weight = Math.exp(-cost * ((atM - bestM) / BLEND_M) ** 2);
    total += atM * weight;
    weights += weight;
  }
  return total / weights;
}
