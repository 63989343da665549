import type { SQLiteDatabase } from 'expo-sqlite';

/**
 * Stands in for `withTransactionAsync`, which returns no value and, on a full disk, where SQLite
 * has already rolled back, reports its own failed rollback in place of the cause.
 */
export async function atomically<T>(db: SQLiteDatabase, work: () => Promise<T>): Promise<T> {
  await db.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    await db.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
