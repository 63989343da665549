import { fixFrom } from './fixFrom';
import type { FixHandler } from './locationFeed';
import { endSimulation, listen, useSimulation } from './simulator/simulation';

let handler: FixHandler | undefined;
let watchId: number | undefined;

export function receiveFixes(onFixes: FixHandler): void {
  handler = onFixes;
}

/** A browser has no background task to fall silent. */
export function isBackgroundSilent(): boolean {
  return false;
}

function stopWatching(): void {
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  watchId = undefined;
}

// The browser's own watch is used because expo-location's confuses the browser's ids with its own,
// and falls silent when they differ.
export async function startFixes(): Promise<void> {
  stopWatching();
  if (useSimulation.getState().run) return listen((fixes) => void handler?.(fixes));
  watchId = navigator.geolocation.watchPosition(
    (position) => void handler?.([fixFrom(position)]),
    null,
    { enableHighAccuracy: true },
  );
}

export async function stopFixes(): Promise<void> {
  stopWatching();
  // A walker who has been set up for the next walk, and has not set out, is left waiting.
  if (useSimulation.getState().run?.stride.seconds !== 0) endSimulation();
}
