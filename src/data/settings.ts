import type { Settings } from '@core/model';
import type { SQLiteDatabase } from 'expo-sqlite';

export const INITIAL_SETTINGS: Settings = {
  units: 'km',
  autoPause: false,
  voiceUpdates: false,
  voiceId: null,
  weekStart: 'mon',
  lastTarget: { mode: 'time', minutes: 30 },
};

export async function readSettings(db: SQLiteDatabase): Promise<Settings> {
  const rows = await db.getAllAsync<{ name: string; json: string }>('SELECT * FROM settings');
  const chosen = Object.fromEntries(rows.map(({ name, json }) => [name, JSON.parse(json)]));
  return { ...INITIAL_SETTINGS, ...chosen };
}

export async function writeSettings(db: SQLiteDatabase, patch: Partial<Settings>): Promise<void> {
  for (const [name, value] of Object.entries(patch))
    await db.runAsync('INSERT OR REPLACE INTO settings VALUES (?, ?)', name, JSON.stringify(value));
}
