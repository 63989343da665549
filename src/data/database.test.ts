import { disk } from '@testing/sqlite';

function launch() {
  jest.resetModules();
  return { ...require('./database'), ...require('./settings') };
}

beforeEach(() => disk.wipe());

test('settings outlive the process', async () => {
  const first = launch();
  await first.inTransaction((db) => first.writeSettings(db, { units: 'mi' }));
  const second = launch();
  expect(await second.withDatabase(second.readSettings)).toEqual({
    ...second.INITIAL_SETTINGS,
    units: 'mi',
  });
});

test('the database is kept in a folder that is excluded from backup', async () => {
  const app = launch();
  const path = await app.withDatabase(async (db) => db.databasePath);
  expect(path).toBe('file:///phone/Documents/private/walks.db');
  expect(require('@dr.pogodin/react-native-fs').mkdir).toHaveBeenCalledWith(
    '/phone/Documents/private',
    { NSURLIsExcludedFromBackupKey: true },
  );
});

test('a failed transaction takes no other write with it', async () => {
  const app = launch();
  const failing = app.inTransaction(async (db) => {
    await app.writeSettings(db, { units: 'mi' });
    await new Promise((resolve) => setTimeout(resolve, 5));
    throw new Error('refused');
  });
  const other = app.withDatabase((db) => app.writeSettings(db, { weekStart: 'sun' }));
  await expect(failing).rejects.toThrow('refused');
  await other;
  expect(await app.withDatabase(app.readSettings)).toMatchObject({ units: 'km', weekStart: 'sun' });
});

test('a full disk is named, and writing works again once there is room', async () => {
  const app = launch();
  const write = () => app.inTransaction((db) => app.writeSettings(db, { units: 'mi' }));
  await app.withDatabase(app.readSettings);
  disk.setFull(true);
  await expect(write()).rejects.toThrow('storage is full');
  disk.setFull(false);
  await write();
  expect(await app.withDatabase(app.readSettings)).toMatchObject({ units: 'mi' });
});

test('a database from a newer version is explained and left as it is', async () => {
  await launch().withDatabase((db) => db.execAsync('PRAGMA user_version = 999'));
  const before = disk.read();
  const app = launch();
  await expect(app.withDatabase(app.readSettings)).rejects.toThrow('newer version');
  expect(Buffer.compare(disk.read(), before)).toBe(0);
});

test('a damaged database is explained and left as it is', async () => {
  await launch().withDatabase((db) => db.execAsync('SELECT 1'));
  await disk.write(disk.read().fill(7, 100, 4096));
  const statements = [];
  disk.setBeforeCall((sql) => statements.push(sql));
  const app = launch();
  await expect(app.withDatabase(app.readSettings)).rejects.toThrow('damaged');
  await expect(app.withDatabase(app.readSettings)).rejects.toThrow('damaged');
  expect(statements.filter((sql) => !sql.startsWith('PRAGMA'))).toEqual([]);
});
