import type { LatLon, Units } from '../model';

/** A position as the phone reports it. Times are milliseconds since 1970, and unknowns are null. */
export interface Fix extends LatLon {
  t: number;
  accuracyM: number;
  speedMps: number | null;
  altitudeM: number | null;
}

export type Command =
  | { type: 'pause' | 'resume' | 'finish'; t: number }
  | { type: 'autoPause'; t: number; on: boolean };

/** What shapes the track. These take effect in order of time, however they arrive. */
export type TrackEvent = { type: 'fix'; fix: Fix } | Command;

export type RecordingEvent =
  | TrackEvent
  | { type: 'units'; units: Units }
  /** `total` counts from the start of the walk. */
  | { type: 'steps'; t: number; total: number };

/** The height of the ground, or null where no terrain is stored. */
export type HeightAt = (point: LatLon) => number | null;

export function timeOf(event: TrackEvent): number {
  return event.type === 'fix' ? event.fix.t : event.t;
}
