import { Platform } from 'react-native';

import type { LocationAccess } from '@lib/locationAccess';

const SWITCH = Platform.select({
  ios: 'Location Services, under Privacy & Security',
  default: 'Location',
});
const PRECISE = Platform.select({ ios: 'Precise Location', default: 'Use precise location' });
const ALWAYS = Platform.select({ ios: 'Always', default: 'Allow all the time' });

/** For each shortfall in location access: what it is, and how to mend it. */
export const ACCESS_ADVICE: Record<
  Exclude<LocationAccess, 'full'>,
  { title: string; text: string }
> = {
  servicesOff: {
    title: 'Location is switched off',
    text: `No walk can be recorded while location is off for the whole phone. In settings, turn on ${SWITCH}.`,
  },
  denied: {
    title: 'Allow location to record',
    text: 'A walk is recorded from your location, which never leaves this phone. Allow location for this app in settings.',
  },
  approximate: {
    title: 'Precise location is needed',
    text: `An approximate location can be a few streets out, so it cannot measure a walk. In this app’s location settings, turn on “${PRECISE}”.`,
  },
  whileUsing: {
    title: 'Recording may stop when the screen is locked',
    text: `Location is allowed only while you use the app. To be safe, choose “${ALWAYS}” in settings.`,
  },
};
