import { AppState } from 'react-native';

/** Runs `work` now and each time the app returns to the front. A failure waits for the next time. */
export function nowAndOnReturn(work: () => Promise<unknown>): void {
  const run = (): void => void work().catch(() => {});
  AppState.addEventListener('change', (state) => state === 'active' && run());
  run();
}
