/** A recording as text. What can be worked out again from the last minute's events is left out. */
import { Refusal } from '../refusal';
import type { TrackEvent } from './events';
import type { Context, Recording } from './recording';
import { insert, type Timeline } from './timeline';

/** Raise it, and read the older form here, whenever any type within `Recording` changes. */
const VERSION = 1;

type Maybe = number | null;
type PackedFix = [t: number, lat: number, lon: number, accuracyM: number, Maybe, Maybe];

interface Packed {
  version: number;
  state: Recording;
  events: (PackedFix | TrackEvent)[];
}

function packEvent(event: TrackEvent): PackedFix | TrackEvent {
  if (event.type !== 'fix') return event;
  const { t, lat, lon, accuracyM, speedMps, altitudeM } = event.fix;
  return [t, lat, lon, accuracyM, speedMps, altitudeM];
}

function unpackEvent(packed: PackedFix | TrackEvent): TrackEvent {
  if (!Array.isArray(packed)) return packed;
  const [t, lat, lon, accuracyM, speedMps, altitudeM] = packed;
  return { type: 'fix', fix: { t, lat, lon, accuracyM, speedMps, altitudeM } };
}

export function packRecording(state: Recording): string {
  const packed: Packed = {
    version: VERSION,
    state: { ...state, timeline: { ...state.timeline, entries: [] } },
    events: state.timeline.entries.map(({ event }) => packEvent(event)),
  };
  return JSON.stringify(packed);
}

export function unpackRecording(text: string, { heightAt }: Pick<Context, 'heightAt'>): Recording {
  try {
    const { version, state, events } = JSON.parse(text) as Packed;
    if (version !== VERSION)
      throw new Refusal('This walk was started by another version of the app.');
    const timeline = events.reduce<Timeline>(
      (before, event) => insert(before, unpackEvent(event), heightAt),
      state.timeline,
    );
    return { ...state, timeline };
  } catch (cause) {
    if (cause instanceof Refusal) throw cause;
    throw new Refusal('The stored state of this walk is damaged.', { cause });
  }
}
