import type { SQLiteDatabase } from 'expo-sqlite';
import type { ScheduledWalk, Walk } from '@core/model';

export interface ScheduleEntry extends ScheduledWalk {
  routeName: string;
  lengthM: number;
}

const SELECT_ENTRIES = `
  SELECT s.id, s.route_id AS routeId, s.at, s.reminder_lead_min AS reminderLeadMin,
    s.notification_id AS notificationId, s.status, r.name AS routeName, r.length_m AS lengthM
  FROM scheduled_walks s JOIN routes r ON r.id = s.route_id`;

/** Earliest first. The status is as stored: pass it through `statusAt` to see a missed walk. */
export function listSchedule(db: SQLiteDatabase, from = new Date(0)): Promise<ScheduleEntry[]> {
  return db.getAllAsync(`${SELECT_ENTRIES} WHERE s.at >= ? ORDER BY s.at`, from.toISOString());
}

/** The schedule of the route that a walk followed, or that was made of the walk it repeated. */
export function listScheduleAlong(
  db: SQLiteDatabase,
  walk: Pick<Walk, 'routeId' | 'repeatsWalkId'>,
): Promise<ScheduleEntry[]> {
  return db.getAllAsync(
    `${SELECT_ENTRIES} WHERE r.id = ? OR r.source_walk_id = ?`,
    walk.routeId,
    walk.repeatsWalkId,
  );
}

export async function insertScheduledWalk(
  db: SQLiteDatabase,
  walk: Omit<ScheduledWalk, 'status' | 'notificationId'>,
): Promise<void> {
  await db.runAsync(
    `INSERT INTO scheduled_walks (id, route_id, at, reminder_lead_min, status)
     VALUES (?, ?, ?, ?, 'upcoming')`,
    walk.id,
    walk.routeId,
    walk.at,
    walk.reminderLeadMin,
  );
}

export async function writeNotificationId(
  db: SQLiteDatabase,
  id: string,
  notificationId: string | null,
): Promise<void> {
  await db.runAsync(
    'UPDATE scheduled_walks SET notification_id = ? WHERE id = ?',
    notificationId,
    id,
  );
}

export async function writeScheduledDone(db: SQLiteDatabase, id: string): Promise<void> {
  await db.runAsync(
    "UPDATE scheduled_walks SET status = 'done', notification_id = NULL WHERE id = ?",
    id,
  );
}

export async function deleteScheduledWalk(db: SQLiteDatabase, id: string): Promise<void> {
  await db.runAsync('DELETE FROM scheduled_walks WHERE id = ?', id);
}
