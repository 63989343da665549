import type { Iso, Settings, Walk } from '@core/model';
import type { WalkEntry } from '@core/track/history';
import { weekOf } from '@core/weeks';
import type { SQLiteDatabase } from 'expo-sqlite';

import { readWalk } from './walks';

export interface HistoryPage {
  walks: WalkEntry[];
  hasOlder: boolean;
}

/** The newest `count` saved walks, and the rest of the last one's week, so that its totals are whole. */
export async function readHistory(
  db: SQLiteDatabase,
  count: number,
  weekStart: Settings['weekStart'],
): Promise<HistoryPage> {
  const last = await db.getFirstAsync<{ startedAt: Iso }>(
    `SELECT started_at AS startedAt FROM walks WHERE state = 'saved'
     ORDER BY started_at DESC LIMIT 1 OFFSET ?`,
    count - 1,
  );
  const since = last ? weekOf(last.startedAt, weekStart).start.toISOString() : '';
  const rows = await db.getAllAsync<Omit<WalkEntry, 'reversed'> & { reversed: number }>(
    `SELECT id, started_at AS startedAt, distance_m AS distanceM, moving_time_s AS movingTimeS,
       reversed, course_name AS courseName, sketch
     FROM walks WHERE state = 'saved' AND started_at >= ? ORDER BY started_at DESC`,
    since,
  );
  return {
    walks: rows.map((row) => ({ ...row, reversed: row.reversed === 1 })),
    hasOlder: last !== null,
  };
}

/** The walk that `walk` repeated, directly or by way of a route made from it. */
export async function readOriginal(db: SQLiteDatabase, walk: Walk): Promise<Walk | null> {
  const route = await db.getFirstAsync<{ walkId: string | null }>(
    'SELECT source_walk_id AS walkId FROM routes WHERE id = ?',
    walk.routeId,
  );
  const id = walk.repeatsWalkId ?? route?.walkId;
  return id ? readWalk(db, id) : null;
}
