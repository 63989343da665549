// Puts walks straight into the preview's database file, so that the app needs no hook for tests.
import initSqlJs from 'sql.js';

import { sketchOf } from '../src/core/track/sketch';
import { appendTrack } from '../src/data/track';
import { insertWalk } from '../src/data/walks';

/** expo-sqlite keeps each file in the browser behind a header of this size, which begins with its path. */
const HEADER_BYTES = 4096;

/** Runs in the page. Gives the database as base64, or replaces it. */
async function exchangeFile({ headerBytes, replacement }) {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of folder.values()) {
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
export async function writeStored(page, write) {
  await page.goto('/history');
  await page.getByRole('tab', { name: 'History' }).waitFor();
  await page.goto('/host/index.json');
  await page.waitForFunction(async () => (await navigator.locks.query()).held.length === 0);

  const stored = await page.evaluate(exchangeFile, { headerBytes: HEADER_BYTES });
  const sqlite = new (await initSqlJs()).Database(Buffer.from(stored, 'base64'));
  const db = { runAsync: async (sql, ...values) => sqlite.run(sql, values.flat()) };
  sqlite.run('BEGIN');
  await write(db);
  sqlite.run('COMMIT');
  const replacement = Buffer.from(sqlite.export()).toString('base64');
  sqlite.close();
  await page.evaluate(exchangeFile, { headerBytes: HEADER_BYTES, replacement });
}

/** Stores each `{ walk, track, sketch? }`. */
export function storeWalks(page, records) {
  return writeStored(page, async (db) => {
    for (const { walk, track, sketch = sketchOf(track) } of records) {
      await insertWalk(db, walk, { sketch });
      await appendTrack(db, walk.id, 0, track);
    }
  });
}
