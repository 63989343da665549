// The browser preview's simulated walker. Only `.web` files may import this folder.
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { distancesAlong } from '@core/geo/line';
import type { LatLon } from '@core/model';
import type { Fix } from '@core/recording/events';

import { FIRST_STRIDE, fixAt, nextStride, type Gait, type Stride, type Way } from './stride';

interface Run {
  way: Way;
  stride: Stride;
  gait: Gait;
  /** Simulated seconds for each real one. */
  speed: number;
  /** The time of `stride`. */
  t: number;
  /** How far the simulated clock has got ahead of the real one. */
  aheadMs: number;
}

const TICK_MS = 200;
/** After a longer sleep, the walker stood still unseen. */
const LONGEST_CATCH_UP_MS = 120_000;

/** Kept in the browser's storage, so that a walk goes on after a reload. */
export const useSimulation = create<{ run: Run | null }>()(
  persist((): { run: Run | null } => ({ run: null }), {
    name: 'simulated-walker',
  }),
);

let listener: ((fixes: Fix[]) => void) | null = null;
let ticker: ReturnType<typeof setInterval> | undefined;

/** Sets a walker at the start of `line`. They wait there until something listens. */
export function beginSimulation(line: LatLon[], endless: boolean): void {
  endSimulation();
  const way = { line, distances: distancesAlong(line), endless };
  useSimulation.setState({
    run: { way, stride: FIRST_STRIDE, gait: 'walk', speed: 1, t: Date.now(), aheadMs: 0 },
  });
}

export function endSimulation(): void {
  listen(null);
  useSimulation.setState({ run: null });
}

export function steer(change: Partial<Pick<Run, 'gait' | 'speed'>>): void {
  useSimulation.setState(({ run }) => ({ run: run && { ...run, ...change } }));
}

/** Puts the clock on by `extraMs`, and reports a fix for each second that has passed. */
function catchUp(extraMs: number, gait?: Gait): void {
  const { run } = useSimulation.getState();
  if (!run || !listener) return;
  const aheadMs = run.aheadMs + extraMs;
  const until = Date.now() + aheadMs;
  let { stride } = run;
  let t = Math.max(run.t, until - extraMs - LONGEST_CATCH_UP_MS);
  const fixes: Fix[] = [];
  for (; t + 1000 <= until; t += 1000) {
    stride = nextStride(run.way, stride, gait ?? run.gait);
    fixes.push(fixAt(run.way, stride, t + 1000));
  }
  if (fixes.length === 0 && extraMs === 0) return;
  useSimulation.setState({ run: { ...run, stride, t, aheadMs } });
  if (fixes.length > 0) listener(fixes);
}

/** Lives through `seconds` at once, in `gait`. */
export function skipAhead(seconds: number, gait: Gait): void {
  catchUp(0);
  catchUp(Math.round(seconds) * 1000, gait);
}

export function listen(onFixes: ((fixes: Fix[]) => void) | null): void {
  listener = onFixes;
  clearInterval(ticker);
  if (!onFixes) return;
  ticker = setInterval(
    () => catchUp(((useSimulation.getState().run?.speed ?? 1) - 1) * TICK_MS),
    TICK_MS,
  );
}
