import { Refusal } from '@core/refusal';
import type { SQLiteDatabase } from 'expo-sqlite';
import settings from './migrations/001-settings';
import routes from './migrations/002-routes';
import walks from './migrations/003-walks';
import plans from './migrations/004-plans';
import areas from './migrations/005-areas';
import { atomically } from './transaction';

/** A database's version is how many of these it has run. Released ones never change: add another. */
const MIGRATIONS = [settings, routes, walks, plans, areas];

export async function migrate(db: SQLiteDatabase): Promise<void> {
  const row = await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length)
    throw new Refusal('Your walks were stored by a newer version. Update the app to open them.');
  if (version === MIGRATIONS.length) return;
  await atomically(db, async () => {
    for (const sql of MIGRATIONS.slice(version)) await db.execAsync(sql);
    await db.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
