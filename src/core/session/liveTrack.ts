import type { TrackPoint } from '../model';

/** A track on show, cut into stretches. It grows in place, so that a fix costs no copy of it. */
export interface LiveTrack {
  stretches: TrackPoint[][];
  /** How many points at its end the recorder may yet take back. */
  tailCount: number;
}

function push({ stretches }: LiveTrack, point: TrackPoint): void {
  const last = stretches[stretches.length - 1];
  if (last?.[0]?.stretch === point.stretch) last.push(point);
  else stretches.push([point]);
}

/** Replaces the track's tail with the points that have since settled, and the new tail. */
export function extendTrack(
  track: LiveTrack,
  settled: readonly TrackPoint[],
  tail: readonly TrackPoint[],
): void {
  const { stretches } = track;
  for (let left = track.tailCount; left > 0;) {
    const last = stretches[stretches.length - 1]!;
    const taken = Math.min(left, last.length);
    left -= taken;
    if (taken === last.length) stretches.pop();
    else last.length -= taken;
  }
  for (const point of settled) push(track, point);
  for (const point of tail) push(track, point);
  track.tailCount = tail.length;
}
