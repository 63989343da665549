import type { SQLiteDatabase } from 'expo-sqlite';
import { saveAllowance, type SaveAllowance } from '@core/entitlement';
import type { Walk } from '@core/model';
import { Refusal } from '@core/refusal';
import { readEntitlement } from './entitlement';

export type SaveOutcome = 'saved' | 'limit';

export async function readSaveAllowance(db: SQLiteDatabase): Promise<SaveAllowance> {
  const row = await db.getFirstAsync<{ saved: number }>(
    "SELECT count(*) AS saved FROM walks WHERE state = 'saved'",
  );
  return saveAllowance(await readEntitlement(db), row?.saved ?? 0, new Date());
}

/** Run in a transaction, so that two saves cannot both take the last free place. */
export async function saveWithinLimit(db: SQLiteDatabase, walkId: string): Promise<SaveOutcome> {
  const walk = await db.getFirstAsync<Pick<Walk, 'state'>>(
    'SELECT state FROM walks WHERE id = ?',
    walkId,
  );
  if (walk?.state === 'saved') return 'saved';
  if (walk?.state !== 'finished') throw new Refusal('This walk is no longer waiting to be saved.');
  if ((await readSaveAllowance(db)).left === 0) return 'limit';
  await db.runAsync("UPDATE walks SET state = 'saved' WHERE id = ?", walkId);
  return 'saved';
}
