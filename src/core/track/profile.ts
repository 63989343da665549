import type { ProfilePoint, TrackPoint } from '../model';
import { climbM, smoothProfile } from '../route/profile';

/** Tried in turn until a profile climbs no more than its walk did. */
const WANDERS_M = [0, 1, 2, 4, 8, 16, 32];
const CLIMB_SLACK_M = 2;
const CLIMB_SLACK = 0.1;

/** Heights that follow `heights` only when those pull more than `slackM` away. */
function dragged(heights: number[], slackM: number): number[] {
  let levelM = heights[0]!;
  return heights.map((eleM) => (levelM = Math.min(eleM + slackM, Math.max(eleM - slackM, levelM))));
}

/**
 * GPS heights wander on level ground. The recorder counts no climb for that, and a route made
 * from the walk should not either, so rises and dips are trimmed until the two agree.
 */
function withoutWander(profile: ProfilePoint[], gainM: number): ProfilePoint[] {
  const heights = profile.map(({ eleM }) => eleM);
  let calm = profile;
  for (const wanderM of WANDERS_M) {
    // Dragged one way alone, every hill would lag behind its place.
    const forth = dragged(heights, wanderM);
    const back = dragged([...heights].reverse(), wanderM).reverse();
    calm = profile.map(({ distM }, i) => ({ distM, eleM: (forth[i]! + back[i]!) / 2 }));
    if (climbM(calm) <= gainM * (1 + CLIMB_SLACK) + CLIMB_SLACK_M) break;
  }
  return calm;
}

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
  return withoutWander(smoothProfile([first, ...samples, last]), track[track.length - 1]!.gainM);
}
