import { bboxOf } from '@core/geo/bounds';
import type { MapCamera, MapLine } from '@core/map/scene';
import type { LatLon } from '@core/model';
import type { LiveWalk } from '@state/recordingView';

type Drawn = Pick<LiveWalk, 'course' | 'progress' | 'stretches' | 'walker'>;

/** The route with its walked part grayed, the track over it, and a line back to the route. */
export function liveLines({ course, progress, stretches }: Drawn): MapLine[] {
  const lines = stretches.map((points, i): MapLine => ({
    id: `track-${i}`,
    look: 'track',
    points,
  }));
  if (course) {
    const { geometry: points, skips } = course;
    const walkedM = progress?.walkedM;
    lines.push({ id: 'course', look: 'ahead', points, skips, arrows: true, walkedM });
  }
  const way = progress?.wayBack;
  if (way) lines.push({ id: 'way-back', look: 'wayBack', points: [way.from, way.to] });
  return lines;
}

/** Beyond this, the route would be out of sight from a map centered on the walker. */
const IN_SIGHT_M = 70;

/** Follows the walker. Away from the route, it takes in the way back as well. */
export function followingCamera({ walker, progress }: Drawn, zoom?: number): MapCamera | null {
  const way = progress?.wayBack;
  if (way && way.distanceM > IN_SIGHT_M) return { fit: bboxOf([way.from, way.to]) };
  return walker && { centre: walker.at, zoom };
}

/** The whole route, the track and the walker. */
export function overviewCamera({ course, stretches, walker }: Drawn): MapCamera | null {
  const everything: LatLon[] = [course?.geometry ?? [], ...stretches, walker?.at ?? []].flat();
  return everything.length > 0 ? { fit: bboxOf(everything) } : null;
}
