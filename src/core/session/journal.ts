/**
 * What must be written for a recording to outlive its process. Most deliveries add one small entry
 * to a journal. Now and then a checkpoint stores the recorder's state and the points it has settled,
 * and empties the journal. So neither writing nor reopening grows with the walk.
 */
import type { LatLon, TrackPoint } from '../model';
import type { RecordingEvent } from '../recording/events';
import { isUsable } from '../recording/gate';
import {
  advance,
  phaseOf,
  type Context,
  type Effects,
  type Recording,
} from '../recording/recording';
import { packRecording, unpackRecording } from '../recording/stored';

const EVENTS_PER_CHECKPOINT = 40;

/** What a new process needs in order to go on feeding the recorder. */
export interface Marks {
  /** The latest position, for finding the terrain around it. */
  near: LatLon | null;
  stepTotal: number;
}

export const NO_MARKS: Marks = { near: null, stepTotal: 0 };

export interface Checkpoint {
  state: string;
  marks: Marks;
  /** How many of the track's points are stored for good. */
  pointCount: number;
}

export interface Journal {
  state: Recording;
  marks: Marks;
  pointCount: number;
  /** Points settled since the checkpoint. The entries can make them again. */
  newPoints: TrackPoint[];
  /** Events since the checkpoint, or Infinity if some of them could not be written. */
  eventCount: number;
}

export type Write = { entry: string } | { checkpoint: Checkpoint; points: TrackPoint[] };

interface Step {
  effects: Effects;
  write: Write;
  ifWritten: Journal;
  /** Holds the events in memory, and puts them in the next write that succeeds. */
  ifRefused: Journal;
}

export function marksAfter(marks: Marks, events: readonly RecordingEvent[]): Marks {
  let { near, stepTotal } = marks;
  for (const event of events) {
    if (event.type === 'fix' && isUsable(event.fix))
      near = { lat: event.fix.lat, lon: event.fix.lon };
    if (event.type === 'steps') stepTotal = event.total;
  }
  return { near, stepTotal };
}

export function beginJournal(state: Recording): { journal: Journal; checkpoint: Checkpoint } {
  const opening = { marks: NO_MARKS, pointCount: 0 };
  return {
    journal: { ...opening, state, newPoints: [], eventCount: 0 },
    checkpoint: { ...opening, state: packRecording(state) },
  };
}

function extended(
  journal: Journal,
  events: RecordingEvent[],
  context: Context,
): [Journal, Effects] {
  const { state, effects } = advance(journal.state, events, context);
  const next = {
    state,
    marks: marksAfter(journal.marks, events),
    pointCount: journal.pointCount,
    newPoints: journal.newPoints.concat(effects.points),
    eventCount: journal.eventCount + events.length,
  };
  return [next, effects];
}

/** Whatever the entries had to say was said when they were written, and is not said again. */
export function reopenJournal(
  checkpoint: Checkpoint,
  entries: readonly RecordingEvent[][],
  context: Context,
): Journal {
  const state = unpackRecording(checkpoint.state, context);
  let journal: Journal = { ...checkpoint, state, newPoints: [], eventCount: 0 };
  for (const events of entries) [journal] = extended(journal, events, context);
  return journal;
}

export function stepJournal(journal: Journal, events: RecordingEvent[], context: Context): Step {
  const [next, effects] = extended(journal, events, context);
  const ifRefused = { ...next, eventCount: Infinity };
  const phase = phaseOf(next.state);
  const isRoutine = phase !== 'finished' && phase === phaseOf(journal.state);
  if (isRoutine && next.eventCount < EVENTS_PER_CHECKPOINT)
    return { effects, write: { entry: JSON.stringify(events) }, ifWritten: next, ifRefused };

  const pointCount = next.pointCount + next.newPoints.length;
  const checkpoint = { state: packRecording(next.state), marks: next.marks, pointCount };
  return {
    effects,
    write: { checkpoint, points: next.newPoints },
    ifWritten: { ...next, pointCount, newPoints: [], eventCount: 0 },
    ifRefused,
  };
}
