/** A long computation that pauses often, so that the caller can keep a screen responsive. */
export type Work<T> = Generator<void, T>;

/** Nodes handled between pauses: a few milliseconds on a phone. */
export const BATCH = 1500;

export function finish<T>(work: Generator<unknown, T>): T {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

/** Calls `handle` for successive ranges of items, until it has caught up with `count()`. */
export function* inBatches(
  count: () => number,
  handle: (first: number, end: number) => void,
): Work<void> {
  for (let first = 0; first < count();) {
    const end = Math.min(count(), first + BATCH);
    handle(first, end);
    if (Math.floor(end / BATCH) > Math.floor(first / BATCH)) yield;
    first = end;
  }
}
