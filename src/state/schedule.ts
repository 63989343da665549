import type { ReminderLeadMin, Walk } from '@core/model';
import { Refusal } from '@core/refusal';
import {
  dueReminders,
  fittingLead,
  fulfilledBy,
  reminderText,
  scheduleStart,
  timeProblem,
} from '@core/schedule';
import { inTransaction, withDatabase } from '@data/database';
import {
  deleteScheduledWalk,
  insertScheduledWalk,
  listSchedule,
  listScheduleAlong,
  writeNotificationId,
  writeScheduledDone,
  type ScheduleEntry,
} from '@data/schedule';
import { readWalk } from '@data/walks';
import { reminders } from '@lib/reminders';
import type { ReminderAccess } from '@lib/remindersTypes';
import type { UseQueryResult } from '@tanstack/react-query';
import { nanoid } from 'nanoid/non-secure';
import pLimit from 'p-limit';
import { nowAndOnReturn } from './foreground';
import { changed, useStored } from './stored';

/** One change of the system's reminders at a time, or a cancelled one could be set again. */
const inTurn = pLimit(1);

/**
 * Makes the system hold the reminders that the schedule calls for, and gives the ids of those that
 * it refused. Setting them all again also mends what a flight or a changed permission has broken.
 */
function syncReminders(): Promise<string[]> {
  return inTurn(async () => {
    const now = new Date();
    const schedule = await withDatabase((db) => listSchedule(db, scheduleStart(now)));
    const { toSet, toKeep } = dueReminders(schedule, now);
    for (const id of await reminders.pendingIds()) if (!toKeep.has(id)) await reminders.cancel(id);

    const refused: string[] = [];
    for (const { walk, leadMin } of toSet) {
      const { id, at, routeId } = walk;
      const content = { id, routeId, ...reminderText(walk.routeName, at) };
      const notificationId = await reminders.schedule(at, leadMin, content).catch(() => null);
      if (notificationId === null) refused.push(id);
      if (notificationId !== walk.notificationId)
        await withDatabase((db) => writeNotificationId(db, id, notificationId));
    }
    changed('schedule');
    return refused;
  });
}

/** The schedule is already right, and the next launch removes a reminder that this could not. */
async function dropReminders(ids: string[]): Promise<void> {
  changed('schedule');
  await inTurn(() => Promise.all(ids.map((id) => reminders.cancel(id))))
    .then(syncReminders)
    .catch(() => {});
}

export function scheduleAtLaunch(): void {
  nowAndOnReturn(syncReminders);
  reminders.deliverLaunchTap().catch(() => {});
}

export interface Scheduled {
  /** The lead that was used, which is shorter than the one asked for if time was short. */
  leadMin: ReminderLeadMin | null;
  reminder: ReminderAccess | 'none' | 'failed';
}

/** Saves the walk whatever becomes of its reminder. `getRouteId` runs only for a valid time. */
export async function scheduleWalk(request: {
  at: Date;
  leadMin: ReminderLeadMin | null;
  getRouteId: () => Promise<string>;
}): Promise<Scheduled> {
  const { at, leadMin: asked, getRouteId } = request;
  const problem = timeProblem(at, new Date());
  if (problem) throw new Refusal(problem);
  const access =
    asked === null ? 'none' : await reminders.requestAccess().catch(() => 'failed' as const);
  const walk = {
    id: nanoid(),
    routeId: await getRouteId(),
    at: at.toISOString(),
    // Judged now, since the system's question may have been on screen for a while.
    reminderLeadMin: asked === null ? null : fittingLead(at, asked, new Date()),
  };
  await withDatabase((db) => insertScheduledWalk(db, walk));
  changed('schedule');

  const leadMin = walk.reminderLeadMin;
  if (access !== 'exact' && access !== 'inexact') return { leadMin, reminder: access };
  const refused = await syncReminders().catch(() => [walk.id]);
  const isSet = !refused.includes(walk.id) && at > new Date();
  return { leadMin, reminder: isSet ? access : 'failed' };
}

export async function unschedule(id: string): Promise<void> {
  await withDatabase((db) => deleteScheduledWalk(db, id));
  await dropReminders([id]);
}

export async function cancelSchedulesOfRoute(routeId: string): Promise<void> {
  const ids = await inTransaction(async (db) => {
    const walks = await listScheduleAlong(db, { routeId, repeatsWalkId: null });
    for (const { id } of walks) await deleteScheduledWalk(db, id);
    return walks.map(({ id }) => id);
  });
  await dropReminders(ids);
}

/** Marks done the scheduled walk, if there is one, that this stored walk fulfils. Safe to repeat. */
export async function markScheduledDone({ id }: Pick<Walk, 'id'>): Promise<void> {
  const done = await withDatabase(async (db) => {
    const walk = await readWalk(db, id);
    const fulfilled = walk && fulfilledBy(await listScheduleAlong(db, walk), walk);
    if (fulfilled) await writeScheduledDone(db, fulfilled.id);
    return fulfilled;
  });
  if (done) await dropReminders([done.id]);
}

export function cancelAllReminders(): Promise<void> {
  return inTurn(reminders.cancelAll);
}

/** Scheduled walks from `from` on, or all of them. */
export function useSchedule(from?: Date): UseQueryResult<ScheduleEntry[]> {
  return useStored(['schedule', 'routes'], ['schedule', from], () =>
    withDatabase((db) => listSchedule(db, from)),
  );
}
