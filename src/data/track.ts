import type { SQLiteDatabase } from 'expo-sqlite';

import type { TrackPoint } from '@core/model';

/** Keeps a statement far below SQLite's limit on parameters. */
const POINTS_PER_INSERT = 200;
const ROW = '(?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)';

/** Stores `points` after the first `keptCount` of a walk, in place of any that stood there. */
export async function appendTrack(
  db: SQLiteDatabase,
  walkId: string,
  keptCount: number,
  points: readonly TrackPoint[],
): Promise<void> {
  await db.runAsync('DELETE FROM track_points WHERE walk_id = ? AND seq >= ?', walkId, keptCount);
  for (let from = 0; from < points.length; from += POINTS_PER_INSERT) {
    const batch = points.slice(from, from + POINTS_PER_INSERT);
    await db.runAsync(
      `INSERT INTO track_points VALUES ${batch.map(() => ROW).join(', ')}`,
      batch.flatMap((point, i) => [
        walkId,
        keptCount + from + i,
        point.t,
        point.lat,
        point.lon,
        point.ele,
        point.accuracyM,
        point.speedMps,
        point.paused,
        point.stretch,
        point.distanceM,
        point.movingS,
        point.gainM,
      ]),
    );
  }
}
