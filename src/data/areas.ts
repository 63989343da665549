import type { Region } from '@core/area/catalog';
import type { OfflineArea } from '@core/model';
import type { SQLiteDatabase } from 'expo-sqlite';

export interface StoredArea extends Omit<OfflineArea, 'progress'> {
  /** Why it failed. */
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

export async function writeArea(db: SQLiteDatabase, area: StoredArea): Promise<void> {
  const { id, name, bbox, sizeBytes, status, problem, downloadedAt, regions } = area;
  await db.runAsync(
    `INSERT INTO areas VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET size_bytes = excluded.size_bytes, status = excluded.status,
       problem = excluded.problem, downloaded_at = excluded.downloaded_at, regions = excluded.regions`,
    [
      id,
      name,
      JSON.stringify(bbox),
      sizeBytes,
      status,
      problem,
      downloadedAt,
      JSON.stringify(regions),
    ],
  );
}

export async function deleteAreaRow(db: SQLiteDatabase, id: string): Promise<void> {
  await db.runAsync('DELETE FROM areas WHERE id = ?', id);
}
