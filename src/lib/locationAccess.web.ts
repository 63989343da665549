import * as Location from 'expo-location';

import { Refusal } from '@core/refusal';

import type { LocationAccess } from './locationAccess';
import { useSimulation } from './simulator/simulation';

export async function locationAccess({ ask }: { ask: boolean }): Promise<LocationAccess> {
  if (useSimulation.getState().run) return 'full';
  const { status } = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  return status === Location.PermissionStatus.GRANTED ? 'full' : 'denied';
}

export async function askToShowRecording(): Promise<void> {}

export async function openLocationSettings(): Promise<void> {
  throw new Refusal('In a browser, allow location from the icon beside the address.');
}
