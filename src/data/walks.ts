import type { SQLiteDatabase } from 'expo-sqlite';

import type { Course, TrackPoint, Walk, WalkState } from '@core/model';
import type { Measured } from '@core/session/measured';

/** Selects a `WalkRow` from the `walks` table. */
const WALK_COLUMNS = `id, route_id AS routeId, repeats_walk_id AS repeatsWalkId, reversed,
  started_at AS startedAt, ended_at AS endedAt, distance_m AS distanceM,
  moving_time_s AS movingTimeS, elapsed_s AS elapsedS, gain_m AS gainM, steps,
  avg_cadence AS avgCadence, splits, state`;

type WalkRow = Omit<Walk, 'reversed' | 'splits'> & { reversed: number; splits: string };

function walkFrom(row: WalkRow): Walk {
  return { ...row, reversed: row.reversed === 1, splits: JSON.parse(row.splits) };
}

const measuredValues = (walk: Measured): (string | number | null)[] => [
  walk.endedAt,
  walk.distanceM,
  walk.movingTimeS,
  walk.elapsedS,
  walk.gainM,
  walk.steps,
  walk.avgCadence,
  JSON.stringify(walk.splits),
];

export async function insertWalk(
  db: SQLiteDatabase,
  walk: Walk,
  { course, sketch = '' }: { course?: Course; sketch?: string } = {},
): Promise<void> {
  await db.runAsync(
    `INSERT INTO walks (id, route_id, repeats_walk_id, reversed, course_name, started_at, state,
       sketch, ended_at, distance_m, moving_time_s, elapsed_s, gain_m, steps, avg_cadence, splits)
     VALUES (?, (SELECT id FROM routes WHERE id = ?), ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      walk.id,
      walk.routeId,
      walk.repeatsWalkId,
      walk.reversed,
      course?.name ?? null,
      walk.startedAt,
      walk.state,
      sketch,
      ...measuredValues(walk),
    ],
  );
  if (course)
    await db.runAsync('INSERT INTO walk_courses VALUES (?, ?)', walk.id, JSON.stringify(course));
}

export async function writeMeasured(
  db: SQLiteDatabase,
  id: string,
  measured: Measured,
  sketch: string,
): Promise<void> {
  await db.runAsync(
    `UPDATE walks SET ended_at = ?, distance_m = ?, moving_time_s = ?, elapsed_s = ?, gain_m = ?,
       steps = ?, avg_cadence = ?, splits = ?, sketch = ? WHERE id = ?`,
    [...measuredValues(measured), sketch, id],
  );
}

/** Changes the state of a live walk. A finished or saved walk never goes back. */
export async function writeLiveState(
  db: SQLiteDatabase,
  id: string,
  state: WalkState,
): Promise<void> {
  await db.runAsync(
    `UPDATE walks SET state = ? WHERE id = ? AND state IN ('recording', 'paused') AND state != ?`,
    [state, id, state],
  );
}

export async function readWalk(db: SQLiteDatabase, id: string): Promise<Walk | null> {
  const row = await db.getFirstAsync<WalkRow>(`SELECT ${WALK_COLUMNS} FROM walks WHERE id = ?`, id);
  return row && walkFrom(row);
}

/** Finished walks that are neither saved nor discarded, the newest first. */
export async function listUnsavedWalks(db: SQLiteDatabase): Promise<Walk[]> {
  const rows = await db.getAllAsync<WalkRow>(
    `SELECT ${WALK_COLUMNS} FROM walks WHERE state = 'finished' ORDER BY started_at DESC`,
  );
  return rows.map(walkFrom);
}

/** The newest finished walk whose summary the walker has not yet left. */
export async function findWaitingWalk(db: SQLiteDatabase): Promise<string | null> {
  const row = await db.getFirstAsync<{ id: string }>(
    `SELECT id FROM walks WHERE state = 'finished' AND NOT set_aside ORDER BY started_at DESC`,
  );
  return row?.id ?? null;
}

/** False if the walk is no longer waiting to be saved. */
export async function writeSetAside(db: SQLiteDatabase, id: string): Promise<boolean> {
  const { changes } = await db.runAsync(
    `UPDATE walks SET set_aside = 1 WHERE id = ? AND state = 'finished'`,
    id,
  );
  return changes > 0;
}

/** The course that the walk followed, or null for a free walk. */
export async function readCourse(db: SQLiteDatabase, id: string): Promise<Course | null> {
  const row = await db.getFirstAsync<{ course: string }>(
    'SELECT course FROM walk_courses WHERE walk_id = ?',
    id,
  );
  return row && JSON.parse(row.course);
}

export async function readTrack(db: SQLiteDatabase, id: string): Promise<TrackPoint[]> {
  const rows = await db.getAllAsync<Omit<TrackPoint, 'paused'> & { paused: number | boolean }>(
    `SELECT t, lat, lon, ele, accuracy_m AS accuracyM, speed_mps AS speedMps, paused, stretch,
       distance_m AS distanceM, moving_s AS movingS, gain_m AS gainM
     FROM track_points WHERE walk_id = ? ORDER BY seq`,
    id,
  );
  for (const row of rows) row.paused = row.paused === 1;
  return rows as TrackPoint[];
}

/** Takes the walk's track, course and recording with it. */
export async function deleteWalk(db: SQLiteDatabase, id: string): Promise<void> {
  await db.runAsync('DELETE FROM walks WHERE id = ?', id);
}
