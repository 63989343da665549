import type { LocationObject } from 'expo-location';

import type { Fix } from '@core/recording/events';

/** For what it does not know, Android reports 0 and iOS a negative number. Only browsers use null. */
export function fixFrom({ coords, timestamp }: LocationObject): Fix {
  const { latitude, longitude, accuracy, speed, altitude, altitudeAccuracy } = coords;
  return {
    // iOS has fractions of a millisecond, which its two feeds need not round alike.
    t: Math.round(timestamp),
    lat: latitude,
    lon: longitude,
    accuracyM: accuracy ?? 0,
    speedMps: speed !== null && speed >= 0 ? speed : null,
    altitudeM: altitudeAccuracy !== null && altitudeAccuracy > 0 ? altitude : null,
  };
}
