import type { SQLiteDatabase } from 'expo-sqlite';

import type { TrackPoint } from '@core/model';
import type { RecordingEvent } from '@core/recording/events';
import type { Checkpoint } from '@core/session/journal';

import { appendTrack } from './track';

export interface StoredRecording {
  walkId: string;
  checkpoint: Checkpoint;
  entries: RecordingEvent[][];
}

export async function readRecording(db: SQLiteDatabase): Promise<StoredRecording | null> {
  const row = await db.getFirstAsync<{
    walkId: string;
    pointCount: number;
    marks: string;
    state: string;
  }>('SELECT walk_id AS walkId, point_count AS pointCount, marks, state FROM recording');
  if (!row) return null;
  const { walkId, pointCount, marks, state } = row;
  const entries = await db.getAllAsync<{ events: string }>(
    'SELECT events FROM recording_events ORDER BY seq',
  );
  return {
    walkId,
    checkpoint: { state, pointCount, marks: JSON.parse(marks) },
    entries: entries.map(({ events }) => JSON.parse(events)),
  };
}

/** One statement, so it needs no transaction. */
export async function writeEntry(db: SQLiteDatabase, entry: string): Promise<void> {
  await db.runAsync('INSERT INTO recording_events (events) VALUES (?)', entry);
}

/** Call it in a transaction. `points` are the last of the checkpoint's `pointCount`. */
export async function putCheckpoint(
  db: SQLiteDatabase,
  walkId: string,
  { state, marks, pointCount }: Checkpoint,
  points: readonly TrackPoint[],
): Promise<void> {
  await deleteRecording(db);
  await db.runAsync('INSERT INTO recording VALUES (1, ?, ?, ?, ?)', [
    walkId,
    pointCount,
    JSON.stringify(marks),
    state,
  ]);
  await appendTrack(db, walkId, pointCount - points.length, points);
}

/** Takes the journal with it, and leaves the walk. */
export async function deleteRecording(db: SQLiteDatabase): Promise<void> {
  await db.runAsync('DELETE FROM recording');
}
