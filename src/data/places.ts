import type { SQLiteDatabase } from 'expo-sqlite';

import type { Place } from '@core/model';

export function listPlaces(db: SQLiteDatabase): Promise<Place[]> {
  return db.getAllAsync<Place>(
    'SELECT id, name, lat, lon FROM places ORDER BY name COLLATE NOCASE, rowid',
  );
}

export async function writePlace(db: SQLiteDatabase, { id, name, lat, lon }: Place): Promise<void> {
  await db.runAsync('INSERT OR REPLACE INTO places (id, name, lat, lon) VALUES (?, ?, ?, ?)', [
    id,
    name,
    lat,
    lon,
  ]);
}

export async function removePlace(db: SQLiteDatabase, id: string): Promise<void> {
  await db.runAsync('DELETE FROM places WHERE id = ?', id);
}
