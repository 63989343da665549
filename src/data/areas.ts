import { filesOf, type Region, totalBytes } from '@core/area/catalog';
import type { OfflineArea } from '@core/model';
import type { SQLiteDatabase } from 'expo-sqlite';

export interface StoredArea extends Omit<OfflineArea, 'progress'> {
  /** Why it failed; null if the app stopped before it could say. */
  problem: string | null;
  /** The files it holds. Empty unless it is ready. */
  regions: Region[];
}

type Row = Omit<StoredArea, 'bbox' | 'regions' | 'bundled'> & { bbox: string; regions: string };

/** The downloaded areas, in the order they were asked for. */
export async function listAreas(db: SQLiteDatabase): Promise<StoredArea[]> {
  const rows = await db.getAllAsync<Row>(
    `SELECT id, name, bbox, size_bytes AS sizeBytes, status, problem,
       downloaded_at AS downloadedAt, regions
     FROM areas ORDER BY rowid`,
  );
  return rows.map((row) => ({
    ...row,
    bundled: false,
    bbox: JSON.parse(row.bbox),
    regions: JSON.parse(row.regions),
  }));
}

export async function insertArea(
  db: SQLiteDatabase,
  area: Pick<StoredArea, 'id' | 'name' | 'bbox' | 'sizeBytes'>,
): Promise<void> {
  await db.runAsync('INSERT INTO areas (id, name, bbox, size_bytes) VALUES (?, ?, ?, ?)', [
    area.id,
    area.name,
    JSON.stringify(area.bbox),
    area.sizeBytes,
  ]);
}

export async function markAreaReady(
  db: SQLiteDatabase,
  id: string,
  regions: Region[],
): Promise<void> {
  await db.runAsync(
    `UPDATE areas SET status = 'ready', problem = NULL, size_bytes = ?, downloaded_at = ?, regions = ?
     WHERE id = ?`,
    [totalBytes(filesOf(regions)), new Date().toISOString(), JSON.stringify(regions), id],
  );
}

export async function markAreaFailed(
  db: SQLiteDatabase,
  id: string,
  problem: string | null,
): Promise<void> {
  await db.runAsync(
    `UPDATE areas SET status = 'failed', problem = ?, downloaded_at = NULL, regions = '[]' WHERE id = ?`,
    [problem, id],
  );
}

export async function deleteAreaRow(db: SQLiteDatabase, id: string): Promise<void> {
  await db.runAsync('DELETE FROM areas WHERE id = ?', id);
}
