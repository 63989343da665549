import { useSimulation } from './simulator/simulation';
import type { StepCounter } from './steps';

const STEP_M = 0.72;

/** A browser has no step counter, but the simulated walker carries one. */
export async function canCountSteps(): Promise<boolean> {
  return useSimulation.getState().run !== null;
}

export function countSteps(): StepCounter {
  return {
    async read() {
      const { run } = useSimulation.getState();
      return run && Math.round(run.stride.walkedM / STEP_M);
    },
    close() {},
  };
}
