import type { TrackPoint } from '../src/core/model';
import type { Command, Fix, RecordingEvent } from '../src/core/recording/events';
import { type Readout, readout, summarize, type Summary } from '../src/core/recording/readout';
import {
  advance,
  beginRecording,
  type Context,
  type Recording,
  type RecordingOptions,
} from '../src/core/recording/recording';
import { pausesOf, type Span } from '../src/core/trace/replay';
import { START_T } from './courses';

export const OPEN_GROUND: Context = { heightAt: () => null, guide: null };

/** The time so many seconds into the walk. */
export const at = (seconds: number): number => START_T + seconds * 1000;

export const tap = (type: 'pause' | 'resume' | 'finish', seconds: number): Command => ({
  type,
  t: at(seconds),
});

export const timeOfAny = (event: RecordingEvent): number =>
  event.type === 'fix' ? event.fix.t : event.type === 'units' ? NaN : event.t;

/** Fixes and other timed events, in order of time. */
export function eventsOf(fixes: Fix[], ...others: RecordingEvent[]): RecordingEvent[] {
  const events = [...fixes.map((fix) => ({ type: 'fix' as const, fix })), ...others];
  return events.sort((a, b) => timeOfAny(a) - timeOfAny(b));
}

export interface Recorded extends Omit<Summary, 'tail'> {
  state: Recording;
  points: TrackPoint[];
  /** In seconds into the walk. */
  pauses: [from: number, to: number][];
  spoken: string[];
  vibrations: number;
}

type Options = Partial<RecordingOptions & Context> & {
  /** Sees the state after each delivery, and may replace it. */
  after?: (state: Recording, event: RecordingEvent) => Recording | void;
};

/** Delivers each event alone, and each list of events as one burst. */
export function record(
  deliveries: (RecordingEvent | RecordingEvent[])[],
  options: Options = {},
): Recorded {
  const context = { ...OPEN_GROUND, ...options };
  let state = beginRecording({ startT: START_T, autoPause: true, units: 'km', ...options });
  const points: TrackPoint[] = [];
  const spoken: string[] = [];
  let vibrations = 0;
  for (const delivery of deliveries) {
    const events = [delivery].flat();
    const next = advance(state, events, context);
    state = options.after?.(next.state, events[0]!) ?? next.state;
    points.push(...next.effects.points);
    spoken.push(...next.effects.say);
    vibrations += Number(next.effects.vibrate);
  }
  const { tail, ...summary } = summarize(state, context);
  points.push(...tail);
  const seconds = ({ fromT, toT }: Span): [number, number] => [
    (fromT - START_T) / 1000,
    (toT - START_T) / 1000,
  ];
  return { ...summary, state, points, pauses: pausesOf(points).map(seconds), spoken, vibrations };
}

/** What the screen shows after each event. */
export function watch(events: RecordingEvent[], options: Options = {}): Readout[] {
  const shown: Readout[] = [];
  const after: Options['after'] = (state, event) =>
    void shown.push(readout(state, timeOfAny(event), { ...OPEN_GROUND, ...options }));
  record(events, { ...options, after });
  return shown;
}
