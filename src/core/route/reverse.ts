import type { Course } from '../model';
import { estimateDurationS } from './duration';
import { climbM } from './profile';

/** The same course from its end to its start: what was downhill is now the climb. */
export function reverseCourse(course: Course): Course {
  const { name, geometry, skips, stops, lengthM, elevationProfile } = course;
  const profile =
    elevationProfile?.map(({ distM, eleM }) => ({ distM: lengthM - distM, eleM })).reverse() ??
    null;
  const gainM = profile && climbM(profile);
  return {
    name,
    geometry: [...geometry].reverse(),
    skips: skips.map((i) => geometry.length - 2 - i).reverse(),
    stops: [...stops].reverse().map((stop, i) => ({ ...stop, order: stops[i]!.order })),
    lengthM,
    elevationProfile: profile,
    gainM,
    estDurationS: estimateDurationS(lengthM, gainM),
  };
}
