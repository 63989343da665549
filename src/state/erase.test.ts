import { newPhone, settle } from '@testing/plans';
import { disk } from '@testing/sqlite';

jest.mock('./areas', () => ({ removeDownloadedAreas: jest.fn() }));
jest.mock('./recording', () => ({ abandonRecording: jest.fn() }));
jest.mock('@lib/crashReports', () => ({ removeQueuedCrashReports: jest.fn() }));
jest.mock('@lib/share', () => ({ removeExportedFiles: jest.fn() }));

let phone, app;

beforeEach(async () => {
  phone = newPhone('android');
  app = phone.launch();
  for (const name of ['erase', 'goals', 'schedule', 'settings', 'subscription'])
    Object.assign(app, require(`./${name}`));
  await app.addRoute('heath', { name: 'Secret garden' });
  await app.addWalk('secret-walk');
  await app.setGoal('walks', 3);
  await app.changeSettings({ units: 'mi' });
  const at = new Date(Date.now() + 3600_000);
  await app.scheduleWalk({ at, leadMin: 15, getRouteId: async () => 'heath' });
  phone.store.owned = [phone.store.transaction()];
  await app.restoreSubscription();
  await settle();
});

const fileText = () => Buffer.from(disk.read()).toString('latin1');

async function tablesWithRows() {
  const tables = await app.rows("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const counts = await Promise.all(tables.map(({ name }) => app.rows(`SELECT 1 FROM ${name}`)));
  return tables.filter((_, i) => counts[i].length > 0).map(({ name }) => name);
}

test('leaves no row, reminder, file or setting, and Restore brings the subscription back', async () => {
  expect(await tablesWithRows()).toHaveLength(6);
  expect(phone.notifications.pending.size).toBe(1);
  await app.deleteAllData();

  expect(await tablesWithRows()).toEqual([]);
  expect(phone.notifications.pending.size).toBe(0);
  expect(app.useSettings.getState().units).toBe('km');
  expect(require('./recording').abandonRecording).toHaveBeenCalled();
  expect(require('./areas').removeDownloadedAreas).toHaveBeenCalled();
  expect(require('@lib/crashReports').removeQueuedCrashReports).toHaveBeenCalled();
  expect(require('@lib/share').removeExportedFiles).toHaveBeenCalled();
  expect(await app.restoreSubscription()).toBe('unlimited');
});

test('leaves nothing readable in the file, even of rows deleted earlier', async () => {
  await app.addRoute('old', { name: 'Secret passage '.repeat(2000) });
  await app.rows("DELETE FROM routes WHERE id = 'old'");
  expect(fileText()).toContain('Secret passage');
  await app.deleteAllData();
  expect(fileText()).not.toMatch(/secret/i);
});

test('a step that fails is reported, and the rest are still done', async () => {
  require('./areas').removeDownloadedAreas.mockRejectedValue(new Error('The folder is busy.'));
  await expect(app.deleteAllData()).rejects.toThrow('The folder is busy.');
  expect([await tablesWithRows(), phone.notifications.pending.size]).toEqual([[], 0]);
});
