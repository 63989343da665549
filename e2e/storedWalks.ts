// Puts walks straight into the preview's database file, so that the app needs no hook for tests.
import { expect, type Page } from '@playwright/test';
import type { SQLiteDatabase } from 'expo-sqlite';
import initSqlJs, { type SqlValue } from 'sql.js';

import type { TrackPoint, Walk } from '../src/core/model';
import { sketchOf } from '../src/core/track/sketch';
import { appendTrack } from '../src/data/track';
import { insertWalk } from '../src/data/walks';

/** expo-sqlite keeps each file in the browser behind a header of this size, which begins with its path. */
const HEADER_BYTES = 4096;

export interface StoredWalk {
  walk: Walk;
  track: TrackPoint[];
  sketch?: string;
}

/** Runs in the page. Gives the database as base64, or replaces it. */
async function exchangeFile(order: { headerBytes: number; replacement?: string }) {
  const { headerBytes, replacement } = order;
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of folder.values()) {
    if (handle.kind !== 'file') continue;
    const file = await handle.getFile();
    if (!(await file.slice(0, headerBytes).text()).includes('walks.db\0')) continue;
    if (replacement === undefined) {
      const bytes = new Uint8Array(await file.slice(headerBytes).arrayBuffer());
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    }
    const header = await file.slice(0, headerBytes).arrayBuffer();
    const stream = await handle.createWritable();
    await stream.write(header);
    await stream.write(Uint8Array.from(atob(replacement), (letter) => letter.charCodeAt(0)));
    return stream.close();
  }
  throw new Error('The preview has made no database.');
}

/** Calls `write` with a database that has `runAsync`, and leaves the app closed. */
export async function writeStored(
  page: Page,
  write: (db: SQLiteDatabase) => Promise<unknown>,
): Promise<void> {
  await page.goto('/history');
  await page.getByRole('tab', { name: 'History' }).waitFor();
  await page.goto('/host/index.json');

  const stored = await page.evaluate(exchangeFile, { headerBytes: HEADER_BYTES });
  const sqlite = new (await initSqlJs()).Database(Buffer.from(stored!, 'base64'));
  const db = {
    runAsync: async (sql: string, ...values: SqlValue[][]) => sqlite.run(sql, values.flat()),
  };
  sqlite.run('BEGIN');
  await write(db as unknown as SQLiteDatabase);
  sqlite.run('COMMIT');
  const replacement = Buffer.from(sqlite.export()).toString('base64');
  sqlite.close();
  // The app's worker keeps the file locked for a moment after its page has gone.
  await expect(() =>
    page.evaluate(exchangeFile, { headerBytes: HEADER_BYTES, replacement }),
  ).toPass({ timeout: 30_000 });
}

export function storeWalks(page: Page, records: StoredWalk[]): Promise<void> {
  return writeStored(page, async (db) => {
    for (const { walk, track, sketch = sketchOf(track) } of records) {
      await insertWalk(db, walk, { sketch });
      await appendTrack(db, walk.id, 0, track);
    }
  });
}
