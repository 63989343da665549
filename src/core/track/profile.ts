import type { ProfilePoint, TrackPoint } from '../model';
import { smoothProfile } from '../route/profile';

/**
 * A track's heights from its start to its end, or null if it has too few.
 * `lengthM` fits it to a line whose length differs a little from the distance walked.
 */
export function profileOfTrack(
  track: readonly TrackPoint[],
  lengthM?: number,
): ProfilePoint[] | null {
  const walkedM = track[track.length - 1]?.distanceM ?? 0;
  const endM = lengthM ?? walkedM;
  const samples: ProfilePoint[] = [];
  let lastM = -1;
  for (const { distanceM, ele } of track) {
    if (ele === null || distanceM <= lastM) continue;
    samples.push({ distM: (distanceM / walkedM) * endM, eleM: ele });
    lastM = distanceM;
  }
  if (samples.length < 2) return null;
  // Heights may begin late or end early; the nearest one stands in up to each end.
  const first = { distM: 0, eleM: samples[0]!.eleM };
  const last = { distM: endM, eleM: samples[samples.length - 1]!.eleM };
  return smoothProfile([first, ...samples, last]);
}
