import {
  addHours,
  compareAsc,
  differenceInCalendarDays,
  format,
  isSameDay,
  isSameYear,
  roundToNearestMinutes,
  startOfDay,
} from 'date-fns';
import type { Iso, ReminderLeadMin, ScheduledWalk, Walk } from './model';

export const REMINDER_LEADS: readonly ReminderLeadMin[] = [0, 15, 30, 60];

const MINUTE_MS = 60_000;
const MISSED_AFTER_MS = 60 * MINUTE_MS;
/** How far a walk on the other side of midnight may be from the time it was scheduled for. */
const SAME_OUTING_MS = 180 * MINUTE_MS;
/** A walk shorter than this, and than half its route, was a false start. */
const FALSE_START_M = 100;
/** Android holds 50 pending notifications for an app, and iOS 64. */
const MAX_PENDING_REMINDERS = 50;

type Timed = Pick<ScheduledWalk, 'at' | 'status'>;

/** Being missed follows from the clock, so it needs no timer and is never out of date. */
export function statusAt({ at, status }: Timed, now: Date): ScheduledWalk['status'] {
  const isOverdue = now.getTime() >= Date.parse(at) + MISSED_AFTER_MS;
  return status === 'upcoming' && isOverdue ? 'missed' : status;
}

export function suggestedTime(now: Date): Date {
  return roundToNearestMinutes(addHours(now, 1), { nearestTo: 15, roundingMethod: 'ceil' });
}

export function timeProblem(at: Date, now: Date): string | undefined {
  if (Number.isNaN(at.getTime())) return 'Enter a date and a time.';
  return at > now ? undefined : 'That time has passed. Choose a later one.';
}

export function reminderTime(at: Iso | Date, leadMin: ReminderLeadMin): Date {
  return new Date(new Date(at).getTime() - leadMin * MINUTE_MS);
}

/** The lead asked for or, where less time than that is left, the longest that still fits. */
export function fittingLead(at: Date, asked: ReminderLeadMin, now: Date): ReminderLeadMin {
  const fitting = REMINDER_LEADS.filter((lead) => lead <= asked && reminderTime(at, lead) > now);
  return fitting[fitting.length - 1] ?? 0;
}

/** Nothing scheduled before this can be today's or still upcoming. */
export function scheduleStart(now: Date): Date {
  return new Date(startOfDay(now).getTime() - MISSED_AFTER_MS);
}

/**
 * The reminders to give the system now, soonest first, and the ids of all that it may hold. Those
 * include any whose time has come: an inexact alarm may not have rung yet.
 */
export function dueReminders<T extends ScheduledWalk>(
  schedule: readonly T[],
  now: Date,
): { toSet: { walk: T; leadMin: ReminderLeadMin }[]; toKeep: Set<string> } {
  const held = schedule
    .flatMap((walk) => {
      const leadMin = walk.reminderLeadMin;
      if (leadMin === null || statusAt(walk, now) !== 'upcoming') return [];
      return [{ walk, leadMin, time: reminderTime(walk.at, leadMin) }];
    })
    .sort((a, b) => compareAsc(a.time, b.time))
    .slice(0, MAX_PENDING_REMINDERS);
  return {
    toSet: held.filter(({ time }) => time > now),
    toKeep: new Set(held.map(({ walk }) => walk.id)),
  };
}

/**
 * Which of a route's scheduled walks a walk along it fulfils: the nearest in time on the same day.
 * Walking the route today leaves next Sunday's plan alone.
 */
export function fulfilledBy<T extends Timed & { lengthM: number }>(
  ofRoute: readonly T[],
  { startedAt, distanceM }: Pick<Walk, 'startedAt' | 'distanceM'>,
): T | undefined {
  const gapMs = ({ at }: T): number => Math.abs(Date.parse(at) - Date.parse(startedAt));
  const [nearest] = ofRoute
    .filter(({ lengthM }) => distanceM >= Math.min(FALSE_START_M, lengthM / 2))
    .filter((walk) => isSameDay(walk.at, startedAt) || gapMs(walk) <= SAME_OUTING_MS)
    .sort((a, b) => gapMs(a) - gapMs(b));
  return nearest?.status === 'done' ? undefined : nearest;
}

/** Today's walks, and one from just before midnight that is still not late. */
export function isForToday(walk: Timed, now: Date): boolean {
  const isWaiting = new Date(walk.at) <= now && statusAt(walk, now) === 'upcoming';
  return isWaiting || isSameDay(walk.at, now);
}

export function leadText(leadMin: ReminderLeadMin): string {
  return leadMin === 0 ? 'At the start' : `${leadMin} min before`;
}

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today" or "Sun, Jan 10" */
export function dayText(date: Iso | Date, now: Date): string {
  const pattern = isSameYear(date, now) ? 'EEE, MMM d' : 'EEE, MMM d, yyyy';
  return NEAR_DAYS[differenceInCalendarDays(date, now)] ?? format(date, pattern);
}

/** "14:30" or "2:30 PM", as the phone's region writes it. */
export function timeText(date: Iso | Date): string {
  return new Date(date).toLocaleTimeString(undefined, { timeStyle: 'short' });
}

export function reminderText(routeName: string, at: Iso): { title: string; body: string } {
  return { title: `Your walk is at ${timeText(at)}`, body: routeName };
}

/** "Today, 14:30" */
export function whenText(date: Iso | Date, now: Date): string {
  return `${dayText(date, now)}, ${timeText(date)}`;
}
