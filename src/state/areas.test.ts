import { BUNDLED_AREA } from '@core/area/bundled';
import { filesOf } from '@core/area/catalog';
import { keyOfCell } from '@core/area/grid';
import { quoteArea } from '@core/area/quote';
import { bboxAround } from '@core/geo/bounds';
import { startHost } from '@testing/areaHost';
import { volume, wipeVolume } from '@testing/phone/fakeFiles';
import { disk } from '@testing/sqlite';
import { createHash } from 'node:crypto';
import index from '../../areas/index.json';

const mockNetwork = { areaHost: null, connected: true };
jest.mock('expo-file-system', () => require('@testing/phone/fakeFiles'));
jest.mock('expo-asset', () => require('@testing/phone/fakeFiles'));
jest.mock('expo/fetch', () => require('@testing/areaHost'));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digest: async (name, bytes) => require('node:crypto').createHash(name).update(bytes).digest(),
}));
jest.mock('@lib/buildSettings', () => ({ buildSettings: mockNetwork }));
jest.mock('@lib/network', () => ({ isConnected: async () => mockNetwork.connected }));

const RUSSELL_SQUARE = { lat: 51.5217, lon: -0.126 };
const BLOOMSBURY = bboxAround(RUSSELL_SQUARE, 1000);
/** Inside the second of Bloomsbury's two cells. */
const HOLBORN = bboxAround({ lat: 51.518, lon: -0.118 }, 300);
const SHARED = 'camden/4093-2723.walkarea';
let host;

async function until(condition) {
  while (!(await condition())) await new Promise((resolve) => setImmediate(resolve));
}

async function launch() {
  jest.resetModules();
  const app = {
    ...require('./areas'),
    ...require('./areaDownloads'),
    ...require('./areaOffers'),
    ...require('./notices'),
    ...require('@data/areaPackages'),
    list: async () => (await app.readAreas()).slice(1),
    settled: () => until(async () => (await app.list()).every(({ id }) => !app.isDownloading(id))),
    async add(bbox) {
      await app.addArea(bbox, quoteArea(index.regions, bbox, [], 'km'));
      return (await app.list()).at(-1);
    },
    async download(bbox) {
      await app.add(bbox);
      await app.settled();
      return (await app.list()).at(-1);
    },
  };
  await app.areasAtLaunch();
  return app;
}

const storedNames = () => [...volume.files.keys()].map((uri) => uri.split('/').at(-1)).sort();
const namesOf = ({ regions }) =>
  filesOf(regions)
    .map(({ sha256 }) => sha256)
    .sort();
const asked = (path) => host.requests.some((request) => request.path === path);
const onShared = (answer) => {
  host.intercept = (path, ...rest) => path === SHARED && (answer(...rest), true);
};
const hang = (response, bytes) => response.write(bytes.subarray(0, 100_000));

beforeEach(async () => {
  disk.wipe();
  wipeVolume();
  host = await startHost();
  Object.assign(mockNetwork, { areaHost: host.address, connected: true });
});
afterEach(() => {
  jest.useRealTimers();
  host.close();
});

test('the bundled area gives paths, map and terrain at first launch, with no request', async () => {
  const app = await launch();
  const [bundled] = await app.readAreas();
  expect(bundled).toMatchObject({ name: 'Hampstead Heath', bundled: true, status: 'ready' });
  expect(bundled.sizeBytes).toBeLessThanOrEqual(4e6);
  const packages = await app.packagesTouching(bboxAround(BUNDLED_AREA.centre, 12_000));
  expect(packages.map(({ cell }) => keyOfCell(cell))).toEqual([
    '4091-2721',
    '4092-2721',
    '4091-2722',
    '4092-2722',
  ]);
  expect((await app.packagesTouching(BUNDLED_AREA.bbox))[3]).toBe(packages[3]);
  expect(
    Math.abs((await app.heightsAround(BUNDLED_AREA.centre))(BUNDLED_AREA.centre) - 95.7),
  ).toBeLessThan(1);
  expect(await app.readTile('detail', 13, 4092, 2722)).not.toBeNull();
  expect(await app.readTile('overview', 10, 511, 340)).not.toBeNull();
  expect(await app.readTile('detail', 13, 4093, 2723)).toBeNull();
  expect(host.requests).toEqual([]);
});

test('a ready area is its rectangle, where there really is data', async () => {
  const app = await launch();
  const beyondTheBorough = { lat: 51.572, lon: -0.139 };
  const beyondTheRectangle = { lat: 51.55, lon: -0.2 };
  const places = [BUNDLED_AREA.centre, beyondTheBorough, beyondTheRectangle, RUSSELL_SQUARE];
  expect(await Promise.all(places.map(app.isInReadyArea))).toEqual([true, false, false, false]);
});

test('a download shows progress, and works offline after a restart', async () => {
  const first = await launch();
  const shares = [];
  first.useDownloadProgress.subscribe((all) => shares.push(...Object.values(all).filter(Boolean)));
  const ringsBefore = (await first.storedCoverage()).length;
  const area = await first.download(BLOOMSBURY);
  expect(area).toMatchObject({
    name: 'Bloomsbury',
    status: 'ready',
    downloadedAt: expect.any(String),
  });
  expect(shares.length).toBeGreaterThan(4);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.at(-1)).toBe(1);
  expect(storedNames()).toEqual(namesOf(area));
  expect(await first.isInReadyArea(RUSSELL_SQUARE)).toBe(true);

  host.close();
  const second = await launch();
  expect(await second.packagesTouching(BLOOMSBURY)).toHaveLength(2);
  expect((await second.storedCoverage()).length).toBeGreaterThan(ringsBefore);
});

test('requests name only listed files, and stay out of the system’s cache', async () => {
  await (await launch()).download(BLOOMSBURY);
  expect(host.requests.map(({ url }) => url.replace(/\?v=[0-9a-f]{12}$/, ''))).toEqual([
    '/index.json',
    '/camden/4092-2723.walkarea',
    `/${SHARED}`,
  ]);
  for (const { headers } of host.requests) expect(headers['cache-control']).toBe('no-store');
});

function serveNewerPackage() {
  const newer = Buffer.concat([Buffer.from('WALKAREA\x02'), Buffer.alloc(40)]);
  const listing = structuredClone(index);
  Object.assign(
    listing.regions[0].packages.find(({ path }) => path === SHARED),
    {
      sizeBytes: newer.length,
      sha256: createHash('sha256').update(newer).digest('hex'),
    },
  );
  const answers = { 'index.json': JSON.stringify(listing), [SHARED]: newer };
  host.intercept = (path, response) => answers[path] && response.end(answers[path]);
}

describe.each([
  [
    'a dropped connection',
    'connection to the download host failed',
    () =>
      onShared((response, bytes) =>
        response.write(bytes.subarray(0, 9000), () => response.destroy()),
      ),
  ],
  [
    'no network',
    'You are offline',
    () => {
      mockNetwork.connected = false;
      onShared((response) => response.destroy());
    },
  ],
  [
    'a 404',
    'missing from the download host',
    () => onShared((response) => response.writeHead(404).end()),
  ],
  ['a 503', 'error 503', () => onShared((response) => response.writeHead(503).end())],
  [
    'a corrupt file',
    'arrived damaged',
    () => onShared((response, bytes) => response.end(bytes.fill(0, 5000, 5100))),
  ],
  [
    'a short file',
    'arrived damaged',
    () => onShared((response, bytes) => response.end(bytes.subarray(1))),
  ],
  [
    'a file that runs on',
    'arrived damaged',
    () => onShared((response, bytes) => response.write(Buffer.concat([bytes, bytes]))),
  ],
  ['a newer package', 'newer version of the app', serveNewerPackage],
  [
    'a newer index',
    'newer version of the app',
    () => (host.intercept = (_, response) => response.end('{"format":2}')),
  ],
  ['a sign-in page', 'not JSON', () => (host.intercept = (_, response) => response.end('<html>'))],
  [
    'a region withdrawn',
    'no map data',
    () => (host.intercept = (_, response) => response.end('{"format":1,"regions":[]}')),
  ],
  ['a full disk', 'Free some space', () => (volume.capacity = 600_000)],
  ['no host', 'no download host', () => (mockNetwork.areaHost = null)],
])('%s', (_, problem, arrange) => {
  test('leaves the area failed with no files, and Retry mends it', async () => {
    const app = await launch();
    arrange();
    const area = await app.download(BLOOMSBURY);
    expect(area).toMatchObject({ status: 'failed', problem: expect.stringContaining(problem) });
    expect(app.useNotice.getState().notice.text).toContain(problem);
    expect(storedNames()).toEqual([]);
    expect(await app.isInReadyArea(RUSSELL_SQUARE)).toBe(false);

    [host.intercept, volume.capacity, mockNetwork.areaHost] = [null, Infinity, host.address];
    await app.queueDownload(area);
    expect(await app.list()).toMatchObject([{ status: 'ready', problem: null }]);
    expect(await app.isInReadyArea(RUSSELL_SQUARE)).toBe(true);
  });
});

test.each([
  ['before the reply', () => {}],
  ['part way', hang],
])('a stall %s fails the area, and the next in the queue goes on', async (_, stall) => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  const app = await launch();
  onShared(stall);
  await app.add(BLOOMSBURY);
  const next = await app.add(bboxAround({ lat: 51.55, lon: -0.2 }, 300));
  await until(() => asked(SHARED));
  expect([next.status, app.useDownloadProgress.getState()[next.id]]).toEqual(['queued', undefined]);
  jest.advanceTimersByTime(30_000);
  await app.settled();
  const [stalled, ready] = await app.list();
  expect([stalled.problem, ready.status]).toEqual(['The download stalled.', 'ready']);
  expect(storedNames()).toEqual(namesOf(ready));
});

test('a process killed while writing leaves the area failed, and no files after the next launch', async () => {
  const first = await launch();
  let moves = 0;
  volume.beforeMove = () => ++moves === 2 && new Promise(() => {});
  await first.add(BLOOMSBURY);
  await until(() => moves === 2);
  expect(storedNames().join()).toContain('.part');
  expect(await (await launch()).list()).toMatchObject([{ status: 'failed' }]);
  expect(storedNames()).toEqual([]);
});

test('a database that fills up mid-download leaves the area failed with no files', async () => {
  const app = await launch();
  volume.beforeMove = () => disk.setFull(true);
  expect(await app.download(BLOOMSBURY)).toMatchObject({ status: 'failed' });
  expect(app.useNotice.getState().notice.text).toContain('storage is full');
  expect(storedNames()).toEqual([]);
});

test('canceling removes the area and its files, and frees the queue', async () => {
  const app = await launch();
  onShared(hang);
  const { id } = await app.add(BLOOMSBURY);
  await until(() => asked(SHARED));
  await app.removeArea(id);
  expect([await app.list(), storedNames(), app.useNotice.getState().notice]).toEqual([
    [],
    [],
    null,
  ]);
  host.intercept = null;
  expect(await app.download(HOLBORN)).toMatchObject({ status: 'ready' });
});

test('a shared package is fetched once, and outlives the other area’s failure and deletion', async () => {
  const app = await launch();
  const holborn = await app.download(HOLBORN);
  host.intercept = (path, response) => path !== 'index.json' && response.writeHead(404).end();
  const failed = await app.download(BLOOMSBURY);
  expect([failed.status, storedNames()]).toEqual(['failed', namesOf(holborn)]);
  host.intercept = null;
  await app.queueDownload(failed);
  await app.removeArea(failed.id);
  expect(storedNames()).toEqual(namesOf(holborn));
  expect(host.requests.filter(({ path }) => path === SHARED)).toHaveLength(1);
  expect(await app.packagesTouching(BLOOMSBURY)).toHaveLength(1);
});

test('deleting an area spares a package that a running download has counted on', async () => {
  const app = await launch();
  const west = await app.download(bboxAround({ lat: 51.53, lon: -0.14 }, 200));
  let finish;
  onShared((response, bytes) => (finish = () => response.end(bytes)));
  await app.add(BLOOMSBURY);
  await until(() => finish);
  await app.removeArea(west.id);
  finish();
  await app.settled();
  expect(await app.packagesTouching(BLOOMSBURY)).toHaveLength(2);
});

test('an area keeps its own copy of bundled packages, without fetching them', async () => {
  const area = await (await launch()).download(bboxAround({ lat: 51.55, lon: -0.2 }, 300));
  expect(host.requests.map(({ path }) => path)).toEqual(['index.json']);
  expect(storedNames()).toEqual(namesOf(area));
});

test('files that vanish fail the area at launch; one that rots is named, then fetched again', async () => {
  const { regions } = await (await launch()).download(HOLBORN);
  const uri = [...volume.files.keys()].find((one) => one.endsWith(regions[0].packages[0].sha256));
  expect(uri).toMatch(/^file:\/\/\/phone\/Documents\/private\/areas\//);
  volume.files.set(uri, volume.files.get(uri).slice(0, 999));
  const app = await launch();
  await expect(app.packagesTouching(HOLBORN)).rejects.toThrow('download it again');
  await app.download(HOLBORN);
  expect(await app.packagesTouching(HOLBORN)).toHaveLength(1);

  volume.files.delete(uri);
  expect(await (await launch()).list()).toMatchObject(
    Array(2).fill({ status: 'failed', problem: expect.stringContaining('no longer') }),
  );
});

test('removing every area stops downloads, and keeps only the bundled one', async () => {
  const app = await launch();
  await app.download(bboxAround({ lat: 51.53, lon: -0.14 }, 200));
  onShared(hang);
  await app.add(BLOOMSBURY);
  await app.add(HOLBORN);
  await until(() => asked(SHARED));
  await app.removeDownloadedAreas();
  expect([await app.list(), storedNames()]).toEqual([[], []]);
  expect(await app.isInReadyArea(BUNDLED_AREA.centre)).toBe(true);
});

test('an overview that is not on the phone is fetched once for the picker, and not stored', async () => {
  const app = await launch();
  const [camden] = index.regions;
  const { path, sizeBytes, sha256 } = camden.packages.find((listed) => listed.path === SHARED);
  const read = app.overviewReader([camden, { ...camden, overview: { path, sizeBytes, sha256 } }]);
  const tiles = await Promise.all([read(10, 511, 340), read(9, 255, 170), read(10, 0, 0)]);
  expect(tiles.map(Boolean)).toEqual([true, true, false]);
  expect([host.requests.length, storedNames()]).toEqual([1, []]);
});
