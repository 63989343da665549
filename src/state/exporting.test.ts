import { inTransaction } from '@data/database';
import { appendTrack } from '@data/track';
import { insertWalk } from '@data/walks';
import { removeExportedFiles } from '@lib/share';
import { courseOf, lineOf, trackOf, walkOf } from '@testing/courses';
import { shareAsync } from 'expo-sharing';

import { exportRoute, exportWalk } from './exporting';

const mockFolders = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
// As on a phone, a folder cannot be made twice, deleted when absent or written to before it is made.
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: class {
    constructor(parent, name) {
      this.uri = `${parent}/${name}`;
    }
    get exists() {
      return mockFolders.has(this.uri);
    }
    create() {
      if (this.exists) throw new Error('It already exists');
      mockFolders.set(this.uri, {});
    }
    delete() {
      if (!mockFolders.delete(this.uri)) throw new Error('It does not exist');
    }
  },
  File: function File(folder, name) {
    this.uri = `${folder.uri}/${name}`;
    this.write = (text) => (mockFolders.get(folder.uri)[name] = text);
  },
}));

const exported = () => mockFolders.get('file:///cache/exports');
const routeNamed = (name) => courseOf(lineOf(0, 0, 100, 0), { name });

beforeEach(() => {
  shareAsync.mockClear();
  removeExportedFiles();
});

it('hands a walk to the share sheet as a GPX file in the cache', async () => {
  const track = trackOf([lineOf(0, 0, 100, 0)]);
  await inTransaction(async (db) => {
    await insertWalk(
      db,
      walkOf('walk', track, { startedAt: new Date(2026, 4, 10, 12).toISOString() }),
    );
    await appendTrack(db, 'walk', 0, track);
  });
  await exportWalk('walk');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/exports/Walk of May 10, 2026.gpx',
    expect.objectContaining({ mimeType: 'application/gpx+xml' }),
  );
  expect(exported()['Walk of May 10, 2026.gpx']).toContain('<time>2026-05-10T09:00:00.000Z</time>');
});

it('keeps only the last export, and none once they are removed', async () => {
  await exportRoute(routeNamed('First'));
  await exportRoute(routeNamed('../Second'));
  expect(Object.keys(exported())).toEqual(['Second.gpx']);
  removeExportedFiles();
  expect(exported()).toBeUndefined();
});

it('opens one sheet for two taps', async () => {
  await Promise.all([exportRoute(routeNamed('One')), exportRoute(routeNamed('One'))]);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

it('reports a failure, and works again afterwards', async () => {
  await expect(exportWalk('gone')).rejects.toThrow('This walk was deleted.');
  shareAsync.mockRejectedValueOnce(new Error('No app can open this'));
  await expect(exportRoute(routeNamed('One'))).rejects.toThrow('No app can open this');
  await exportRoute(routeNamed('One'));
  expect(shareAsync).toHaveBeenCalledTimes(2);
});
