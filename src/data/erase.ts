import type { SQLiteDatabase } from 'expo-sqlite';
import { atomically } from './transaction';

/** Empties every table, and leaves nothing of the rows in the database file or its log. */
export async function eraseDatabase(db: SQLiteDatabase): Promise<void> {
  const tables = await db.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
  );
  await atomically(db, async () => {
    for (const { name } of tables) await db.execAsync(`DELETE FROM "${name}"`);
  });
  // Rows deleted earlier still lie in free pages until the file is rebuilt.
  await db.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}
