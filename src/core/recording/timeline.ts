/**
 * Puts deliveries in order. The last minute's events are kept, each with the tracker that followed
 * it, so a late one is slotted in and only those after it are redone. Older events are settled:
 * their points are final, and are handed out to be stored.
 */
import type { TrackPoint } from '../model';
import { type HeightAt, timeOf, type TrackEvent } from './events';
import { track, type Tracked, type Tracker } from './tracker';

interface Entry extends Tracked {
  event: TrackEvent;
}

export interface Timeline {
  settled: Tracker;
  /** The time of the last settled event. */
  settledT: number;
  entries: Entry[];
}

export const LATENESS_MS = 60_000;
/** A minute at ten fixes a second. */
const MOST_ENTRIES = 600;

export function latest({ settled, entries }: Timeline): Tracker {
  return entries[entries.length - 1]?.tracker ?? settled;
}

/** At one instant the fix comes first, then the commands in the order in which they were given. */
function comesAfter(held: TrackEvent, event: TrackEvent): boolean {
  const lead = timeOf(held) - timeOf(event);
  return lead > 0 || (lead === 0 && held.type !== 'fix' && event.type === 'fix');
}

/** Returns the same timeline for a fix that is a repeat, or too late. Commands always count. */
export function insert(timeline: Timeline, event: TrackEvent, heightAt: HeightAt): Timeline {
  const { settled, settledT, entries } = timeline;
  let slot = entries.length;
  while (slot > 0 && comesAfter(entries[slot - 1]!.event, event)) slot--;
  if (event.type === 'fix') {
    const earlier = entries[slot - 1];
    if (event.fix.t <= settledT || (earlier && timeOf(earlier.event) === event.fix.t))
      return timeline;
  }

  const redone = entries.slice(0, slot);
  let before = redone[slot - 1]?.tracker ?? settled;
  for (let i = slot; i <= entries.length; i++) {
    const next = i === slot ? event : entries[i - 1]!.event;
    const { tracker, points } = track(before, next, heightAt);
    redone.push({ event: next, tracker, points });
    before = tracker;
  }
  return { settled, settledT, entries: redone };
}

/** Goes by the second newest fix, so that one with a wrong clock cannot shut out those to come. */
function horizonT({ entries }: Timeline): number {
  let seen = 0;
  for (let i = entries.length - 1; i >= 0; i--) {
    const { event } = entries[i]!;
    if (event.type === 'fix' && ++seen === 2) return event.fix.t - LATENESS_MS;
  }
  return -Infinity;
}

/** Adds the newly settled points to `points`. */
export function settle(timeline: Timeline, points: TrackPoint[]): Timeline {
  const { entries } = timeline;
  const untilT = horizonT(timeline);
  let count = Math.max(0, entries.length - MOST_ENTRIES);
  while (count < entries.length && timeOf(entries[count]!.event) < untilT) count++;
  if (count === 0) return timeline;

  for (let i = 0; i < count; i++) for (const point of entries[i]!.points) points.push(point);
  const { tracker, event } = entries[count - 1]!;
  const settledT = Math.max(timeline.settledT, timeOf(event));
  return { settled: tracker, settledT, entries: entries.slice(count) };
}

export function unsettledPoints({ entries }: Timeline): TrackPoint[] {
  const points: TrackPoint[] = [];
  for (let i = 0; i < entries.length; i++) {
    const made = entries[i]!.points;
    for (let k = 0; k < made.length; k++) points.push(made[k]!);
  }
  return points;
}

/**
 * Whether fixes that would change the unsettled track may still be on their way. Once some have
 * come out of order, any missed beat may be one. Until then only a long silence is suspect.
 */
export function awaitsFixes({ entries, settledT }: Timeline, disordered: boolean): boolean {
  const times = entries.flatMap(({ event }) => (event.type === 'fix' ? [event.fix.t] : []));
  const gaps = times.map((t, i) => t - (times[i - 1] ?? settledT));
  const beat = Math.min(...gaps);
  return Math.max(...gaps) >= 1.5 * beat + (disordered ? 0 : LATENESS_MS / 2);
}
