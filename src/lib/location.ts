import * as Location from 'expo-location';

import type { LatLon } from '@core/model';

import { within } from './within';

const POSITION_WAIT_MS = 12_000;
const RECENT = { maxAge: 30_000, requiredAccuracy: 50 };

async function locate(): Promise<LatLon> {
  const { coords } =
    (await Location.getLastKnownPositionAsync(RECENT)) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    }));
  return { lat: coords.latitude, lon: coords.longitude };
}

/** Where the phone is. With `ask`, the system may first ask the user for permission. */
export async function currentPosition({
  ask,
}: {
  ask: boolean;
}): Promise<LatLon | 'denied' | 'unavailable'> {
  try {
    // iOS reports permission as denied while location is switched off for the whole phone.
    if (!(await Location.hasServicesEnabledAsync())) return 'unavailable';
    const { status } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (status !== Location.PermissionStatus.GRANTED) return 'denied';
    return await within(POSITION_WAIT_MS, locate());
  } catch {
    return 'unavailable';
  }
}
