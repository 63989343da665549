import { bboxOf } from '@core/geo/bounds';
import { endMarkers } from '@core/map/courseMarkers';
import type { MapLine } from '@core/map/scene';
import type { TrackPoint } from '@core/model';
import { stretchesOf } from '@core/track/stretches';
import { thinner } from '@core/track/thin';
import { WalkMap, type WalkMapHandle } from '@features/map/WalkMap';
import { type ReactElement, type Ref, useMemo } from 'react';

/** Less than the line's own width at the closest zoom, yet it leaves out most points. */
const DRAWN_WITHIN_M = 0.7;

interface TrackMapProps {
  ref?: Ref<WalkMapHandle>;
  /** At least one point. */
  track: readonly TrackPoint[];
}

/** A finished walk's whole track, filling its parent. */
export function TrackMap({ ref, track }: TrackMapProps): ReactElement {
  const scene = useMemo(
    () => ({
      lines: stretchesOf(track).map((stretch, i): MapLine => ({
        id: `track-${i}`,
        look: 'track',
        arrows: true,
        points: thinner(stretch)(DRAWN_WITHIN_M),
      })),
      markers: endMarkers(track, track[track.length - 1]!.distanceM),
      camera: { fit: bboxOf(track) },
    }),
    [track],
  );
  return <WalkMap ref={ref} label="Map of the walk" {...scene} />;
}
