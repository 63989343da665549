import { messageOf, Refusal } from '@core/refusal';
import { privateFolder } from '@lib/privateFolder';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';
import { migrate } from './migrate';
import { atomically } from './transaction';

type Work<T> = (db: SQLiteDatabase) => Promise<T>;

const EXPLANATIONS: [cause: RegExp, sentence: string][] = [
  [/disk is full/i, 'The phone’s storage is full. Free some space, then try again.'],
  [/malformed|not a database/i, 'The file that holds your walks is damaged and cannot be read.'],
  [/Access Handle/i, 'The preview is open in another tab. Close that tab, then reload this one.'],
];

// Screens and the background task share one connection and take turns on it: a second handle can
// close the first on Android, and any query in flight would join an open transaction.
const inTurn = pLimit(1);
let connection: SQLiteDatabase | undefined;

async function connect(): Promise<SQLiteDatabase> {
  const folder = await privateFolder();
  const db = await openDatabaseAsync('walks.db', { useNewConnection: true }, folder);
  try {
    await db.execAsync(
      'PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;',
    );
    await migrate(db);
    return db;
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
}

/** Runs `work` alone on the database. Calling this again from inside `work` would wait forever. */
export function withDatabase<T>(work: Work<T>): Promise<T> {
  return inTurn(async () => {
    try {
      connection ??= await connect();
      return await work(connection);
    } catch (error) {
      const sentence = EXPLANATIONS.find(([cause]) => cause.test(messageOf(error)))?.[1];
      throw sentence ? new Refusal(sentence, { cause: error }) : error;
    }
  });
}

/** As `withDatabase`, and either all of `work` is stored or none of it. */
export function inTransaction<T>(work: Work<T>): Promise<T> {
  return withDatabase((db) => atomically(db, () => work(db)));
}
