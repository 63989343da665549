import { AppState } from 'react-native';

/** The app launches again after a crashed screen, and must not listen twice. */
const watched = new Set<unknown>();

/** Runs `work` now and each time the app returns to the front. A failure waits for the next time. */
export function nowAndOnReturn(work: () => Promise<unknown>): void {
  const run = (): void => void work().catch(() => {});
  if (!watched.has(work))
    AppState.addEventListener('change', (state) => state === 'active' && run());
  watched.add(work);
  run();
}
