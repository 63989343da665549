import { createStore, type StoreApi } from 'zustand';

export const SPEEDS = [1, 4, 16] as const;

/** A frame that comes later than this followed a spell in the background, which is not replayed. */
const LONGEST_FRAME_MS = 1000;

interface ClockState {
  /** Seconds of moving time. */
  atS: number;
  playing: boolean;
  speed: (typeof SPEEDS)[number];
}

export interface ReplayClock {
  /** It changes on every frame, so only the smallest parts of a screen should watch `atS`. */
  store: StoreApi<ClockState>;
  durationS: number;
  play: () => void;
  pause: () => void;
  seek: (atS: number) => void;
}

export function createReplayClock(durationS: number): ReplayClock {
  const store = createStore<ClockState>(() => ({ atS: 0, playing: false, speed: 16 }));
  let frame = 0;

  function pause(): void {
    cancelAnimationFrame(frame);
    store.setState({ playing: false });
  }

  function seek(atS: number): void {
    store.setState({ atS: Math.min(durationS, Math.max(0, atS)) });
  }

  function tickAfter(lastMs?: number): void {
    frame = requestAnimationFrame((nowMs) => {
      const { atS, speed } = store.getState();
      const passedMs = Math.min(LONGEST_FRAME_MS, nowMs - (lastMs ?? nowMs));
      seek(atS + (speed * passedMs) / 1000);
      if (store.getState().atS < durationS) tickAfter(nowMs);
      else pause();
    });
  }

  function play(): void {
    const { atS, playing } = store.getState();
    if (playing) return;
    store.setState({ playing: true, atS: atS < durationS ? atS : 0 });
    tickAfter();
  }

  return { store, durationS, play, pause, seek };
}
