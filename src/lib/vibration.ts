import { Platform, Vibration } from 'react-native';

/** Long enough to be felt through a coat. An iPhone gives one buzz of its own length. */
export function buzz(): void {
  // iOS would play a pattern on JavaScript timers; Android plays it natively, also when locked.
  Vibration.vibrate(Platform.OS === 'android' ? [0, 400, 200, 400] : 400);
}
