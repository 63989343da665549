import { BUNDLED_AREA } from '@core/area/bundled';
import { shifted } from '@core/geo/measure';
import { newPhone } from '@testing/plans';

const HALF_HOUR = { mode: 'time', minutes: 30 };
const HILL = BUNDLED_AREA.centre;
const PARIS = { lat: 48.8566, lon: 2.3522 };
const mockPosition = jest.fn();
let app, phone;

jest.mock('@lib/location', () => ({ currentPosition: (options) => mockPosition(options) }));
jest.mock('@data/areaPackages', () => {
  const { bboxHolds } = require('@core/geo/bounds');
  const { bbox } = require('@core/area/bundled').BUNDLED_AREA;
  const folder = require('../../tools/area/folder').readAreaFolder();
  return {
    isInReadyArea: async (point) => bboxHolds(bbox, point),
    packagesTouching: async (box) => (await folder).packagesTouching(box),
  };
});

const drafts = () => app.useDrafts.getState().drafts;
const stored = (id) => app.withDatabase((db) => app.readRoute(db, id));

async function firstLoop() {
  await app.searchLoops(HALF_HOUR);
  return drafts()[0];
}

beforeEach(() => {
  jest.restoreAllMocks();
  mockPosition.mockReset();
  phone = newPhone('android');
  app = {
    ...phone.launch(),
    ...require('@data/routes'),
    ...require('./pathNetwork'),
    ...require('./places'),
    ...require('./planning'),
    ...require('./planningStart'),
    ...require('./routes'),
    ...require('./stops'),
    disk: require('@testing/sqlite').disk,
  };
});

describe('a search', () => {
  test('waits for a position that is on its way', async () => {
    let arrive;
    mockPosition.mockReturnValue(new Promise((resolve) => (arrive = resolve)));
    app.refreshPosition();
    const search = app.searchLoops(HALF_HOUR);
    arrive(PARIS);
    expect(await search).toBe('outside');
    expect(app.usePlanning.getState()).toEqual({ offer: null, progress: null });
  });

  test('starts in the bundled area when location is denied, and asks only once', async () => {
    mockPosition.mockResolvedValue('denied');
    app.refreshPosition();
    expect((await firstLoop()).name).toMatch(/loop from Hampstead Heath$/);
    app.refreshPosition();
    expect(mockPosition.mock.calls).toEqual([[{ ask: true }], [{ ask: false }]]);
  });

  test('keeps a start that was chosen while the position was awaited', async () => {
    mockPosition.mockResolvedValue(PARIS);
    const locating = app.startAtPosition();
    app.chooseStart({ kind: 'pin', at: HILL });
    await locating;
    await app.savePlace('Kite hill', HILL);
    expect((await firstLoop()).name).toMatch(/loop from Kite hill$/);
  });

  test('reports rising progress between slices, and offers nothing once cancelled', async () => {
    let now = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (now += 20));
    const seen = [];
    app.usePlanning.subscribe(({ progress }) => {
      seen.push(progress);
      if (progress > 0.2) app.cancelSearch();
    });
    expect(await app.searchLoops({ mode: 'distance', metres: 10_000 })).toBe('cancelled');
    expect(seen.pop()).toBeNull();
    expect(seen.length).toBeGreaterThan(3);
    expect(seen).toEqual([...seen].sort((a, b) => a - b));
    expect(drafts()).toEqual([]);
  });

  test('gives way to a later one', async () => {
    const searches = [app.searchLoops(HALF_HOUR), app.searchLoops({ mode: 'time', minutes: 60 })];
    expect(await Promise.all(searches)).toEqual(['cancelled', 'found']);
    expect(drafts()[0].lengthM).toBeGreaterThan(3900);
  });

  test('keeps the loops on offer when there are no others', async () => {
    await app.searchLoops({ mode: 'distance', metres: 500 });
    let last;
    do last = drafts();
    while ((await app.searchOtherLoops(app.usePlanning.getState().offer)) === 'found');
    expect(last.length).toBeGreaterThan(0);
    expect(drafts()).toBe(last);
  });

  test('reuses the network of the same packages', async () => {
    const network = await app.networkOver(BUNDLED_AREA.bbox);
    expect(await app.networkOver([HILL.lon, HILL.lat, HILL.lon, HILL.lat])).not.toBe(network);
    expect(await app.networkOver(BUNDLED_AREA.bbox)).toBe(network);
  });
});

describe('a loop on offer', () => {
  const ASIDE = shifted(HILL, -900, 900);

  test('is stored, with its stops, only once it is saved', async () => {
    const { id } = await firstLoop();
    await app.addStop(id, ASIDE);
    expect(await stored(id)).toBeNull();
    await Promise.all([app.toggleFavorite(id), app.saveRoute(id)]);
    expect(await stored(id)).toEqual(drafts()[0]);
    expect(await app.withDatabase((db) => app.listRoutes(db, { favoritesOnly: true }))).toEqual([
      expect.objectContaining({ id, favorite: true, lengthM: drafts()[0].lengthM }),
    ]);
  });

  test('takes quick changes one after the other', async () => {
    const { id, geometry } = await firstLoop();
    await Promise.all([app.addStop(id, ASIDE), app.addStop(id, shifted(HILL, 0, 300))]);
    const [first, second] = drafts()[0].stops;
    await app.moveStop(id, first.id, 1);
    expect(drafts()[0].stops.map((stop) => stop.id)).toEqual([second.id, first.id]);
    await Promise.all([app.removeStop(id, first.id), app.removeStop(id, second.id)]);
    expect(drafts()[0]).toMatchObject({ geometry, stops: [], original: null });
  });

  test('is unchanged by a stop outside every area, or by a full disk', async () => {
    const { id } = await firstLoop();
    const route = await app.saveRoute(id);
    await expect(app.addStop(id, PARIS)).rejects.toThrow('Stops need an offline area');
    app.disk.setFull(true);
    await expect(app.addStop(id, ASIDE)).rejects.toThrow('storage is full');
    app.disk.setFull(false);
    expect(drafts()[0]).toEqual(route);
    expect(await stored(id)).toEqual(route);
  });

  test('keeps its schedule through a change, and loses its reminders when deleted', async () => {
    const { id } = await firstLoop();
    const getRouteId = async () => (await app.saveRoute(id)).id;
    const at = new Date(Date.now() + 3_600_000);
    await require('./schedule').scheduleWalk({ at, leadMin: 15, getRouteId });
    await app.renameRoute(id, 'Lunch');
    const schedule = () => app.withDatabase(require('@data/schedule').listSchedule);
    expect(await schedule()).toHaveLength(1);
    expect(phone.notifications.pending.size).toBe(1);
    await app.deleteRoute(id);
    expect([await stored(id), await schedule()]).toEqual([null, []]);
    expect(phone.notifications.pending.size).toBe(0);
  });
});
