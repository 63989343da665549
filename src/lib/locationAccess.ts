import * as Location from 'expo-location';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

/** What keeps a walk from being recorded. */
export type LocationBlock = 'servicesOff' | 'denied' | 'approximate';
export type LocationAccess = LocationBlock | 'whileUsing' | 'full';

/** With `ask`, the system may first ask the user. It never asks for "Always", which only helps. */
export async function locationAccess({ ask }: { ask: boolean }): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  const { status, android, ios } = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (status !== Location.PermissionStatus.GRANTED) return 'denied';
  // This counts as granted, yet every fix would be too vague to keep.
  if (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced') return 'approximate';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'full' : 'whileUsing';
}

/** From Android 13, the notice that a walk is being recorded is hidden without this. */
export async function askToShowRecording(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= 33)
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
}

/** Takes the user to where `access` can be changed. */
export async function openLocationSettings(access: LocationAccess): Promise<void> {
  if (Platform.OS === 'android' && access === 'servicesOff')
    return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  // iOS lists "Always" among an app's settings only once the app has asked for it.
  if (Platform.OS === 'ios' && access === 'whileUsing')
    if ((await Location.requestBackgroundPermissionsAsync()).granted) return;
  await Linking.openSettings();
}
