/** Steps and cadence, from the pedometer's running total. Nothing is shown that was not counted. */

interface Count {
  t: number;
  total: number;
}

export interface Steps {
  /** An unbroken series of counts over the last minute, oldest first. */
  counts: Count[];
  /** Steps taken in manual pauses. */
  leftOut: number;
  /** When the total last rose. */
  steppedT: number | null;
}

const WINDOW_MS = 60_000;
const LEAST_WINDOW_MS = 10_000;
const SPACING_MS = 3000;
/** A pedometer reports every few seconds while it counts. After a longer silence it is catching up. */
const SILENCE_MS = 15_000;
const FASTEST_PER_MINUTE = 260;
/** Pedometers hold back the first steps until they are sure of them, then report them together. */
const BATCH_STEPS = 12;
/** No stride is this long, so a total that implies it has missed part of the walk. */
const LONGEST_STRIDE_M = 1.4;
const UNCOUNTED_M = 30;

export function beginSteps(): Steps {
  return { counts: [], leftOut: 0, steppedT: null };
}

/** `pausedShare` is how much of the time since the last count was spent in a manual pause. */
export function addCount(steps: Steps, t: number, total: number, pausedShare: number): Steps {
  const { counts } = steps;
  const last = counts[counts.length - 1];
  if (!(total >= (last?.total ?? 0)) || (last && t < last.t)) return steps;

  const added = total - (last?.total ?? 0);
  const isUnbroken =
    last !== undefined &&
    (added === 0 || t - last.t <= SILENCE_MS) &&
    added <= BATCH_STEPS + (FASTEST_PER_MINUTE * (t - last.t)) / 60_000;
  const kept = isUnbroken ? counts.filter((count) => t - count.t <= WINDOW_MS) : [];
  if (kept.length >= 2 && last!.t - kept[kept.length - 2]!.t < SPACING_MS) kept.pop();
  return {
    counts: [...kept, { t, total }],
    leftOut: steps.leftOut + Math.round(added * pausedShare),
    steppedT: isUnbroken && added > 0 ? t : steps.steppedT,
  };
}

export function stepsSoFar({ counts, leftOut }: Steps): number | null {
  const last = counts[counts.length - 1];
  return last ? last.total - leftOut : null;
}

/** The total to keep with a walk: null if the pedometer slept through much of it. */
export function stepsOver(steps: Steps, distanceM: number): number | null {
  const total = stepsSoFar(steps);
  return total !== null && total * LONGEST_STRIDE_M + UNCOUNTED_M >= distanceM ? total : null;
}

/** Steps a minute over the last 60 s, or null until there is a fresh window to measure. */
export function cadenceAt({ counts }: Steps, nowT: number): number | null {
  const first = counts.find((count) => nowT - count.t <= WINDOW_MS);
  const last = counts[counts.length - 1];
  if (!first || !last || last.t - first.t < LEAST_WINDOW_MS) return null;
  // Between reports the walker is taken to be stepping on; after a silence, to have stopped.
  const untilT = nowT - last.t > 2 * SPACING_MS ? nowT : last.t;
  return Math.round(((last.total - first.total) * 60_000) / (untilT - first.t));
}
