import { useSimulation } from './simulator/simulation';

/** A simulated walker who runs fast takes the clock along. */
export function now(): number {
  return Date.now() + (useSimulation.getState().run?.aheadMs ?? 0);
}
