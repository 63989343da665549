import type { SQLiteDatabase } from 'expo-sqlite';
import type { Entitlement } from '@core/model';

/** The store's last answer, or null if it has never given one. */
export async function readEntitlement(db: SQLiteDatabase): Promise<Entitlement | null> {
  const row = await db.getFirstAsync<Omit<Entitlement, 'unlimited'> & { unlimited: number }>(
    'SELECT unlimited, expires_at AS expiresAt, last_checked_at AS lastCheckedAt FROM entitlement',
  );
  return row && { ...row, unlimited: row.unlimited === 1 };
}

export async function writeEntitlement(
  db: SQLiteDatabase,
  entitlement: Entitlement,
): Promise<void> {
  await db.runAsync(
    'REPLACE INTO entitlement (id, unlimited, expires_at, last_checked_at) VALUES (1, ?, ?, ?)',
    Number(entitlement.unlimited),
    entitlement.expiresAt,
    entitlement.lastCheckedAt,
  );
}
