import { inTransaction, withDatabase } from '@data/database';
import { readHistory, readOriginal } from '@data/history';
import { listRoutes, readRoute } from '@data/routes';
import { appendTrack } from '@data/track';
import { deleteWalk, insertWalk } from '@data/walks';
import { courseOf, lineOf, trackOf, walkOf } from '@testing/courses';
import { disk } from '@testing/sqlite';

import { keepAsRoute, suggestRouteName } from './history';

jest.mock('./schedule', () => ({}));

const TRACK = trackOf([lineOf(0, 0, 300, 0)]);

function store(id, rest = {}, { track = TRACK, course = undefined } = {}) {
  const walk = walkOf(id, track, rest);
  return inTransaction(async (db) => {
    await insertWalk(db, walk, { course, sketch: 'M0 50L100 50' });
    await appendTrack(db, id, 0, track);
    return walk;
  });
}

beforeEach(() => withDatabase((db) => db.execAsync('DELETE FROM walks; DELETE FROM routes;')));
afterEach(() => disk.setBeforeCall(null));

describe('History', () => {
  const onDay = (day) => ({ startedAt: new Date(2026, 4, day, 12).toISOString() });
  const idsOf = ({ walks }) => walks.map((walk) => walk.id);

  it('lists saved walks alone, newest first, and reads no track', async () => {
    await store('old', onDay(1));
    await store('new', { ...onDay(2), reversed: true }, { course: courseOf(TRACK) });
    await store('unsaved', { ...onDay(3), state: 'finished' });
    const statements = [];
    disk.setBeforeCall((sql) => void statements.push(sql));

    const page = await withDatabase((db) => readHistory(db, 40, 'mon'));
    expect(page).toMatchObject({
      hasOlder: false,
      walks: [
        { id: 'new', reversed: true, courseName: 'Test course', sketch: 'M0 50L100 50' },
        { id: 'old' },
      ],
    });
    expect(statements.join()).toMatch(/FROM walks/);
    expect(statements.join()).not.toMatch(/track_points|walk_courses/);
  });

  it('ends a page where a week begins', async () => {
    for (const day of [2, 3, 4, 5, 11]) await store(`May ${day}`, onDay(day));
    const page = (weekStart) => withDatabase((db) => readHistory(db, 2, weekStart));
    expect(idsOf(await page('mon'))).toEqual(['May 11', 'May 5', 'May 4']);
    expect(idsOf(await page('sun'))).toEqual(['May 11', 'May 5', 'May 4', 'May 3']);
    expect((await page('sun')).hasOlder).toBe(true);
  });
});

describe('a walk’s route', () => {
  it('is made once, however often the walk is scheduled or saved', async () => {
    await store('walk');
    const scheduled = await keepAsRoute('walk');
    expect(await suggestRouteName('walk')).toMatch(/^Walk of May \d+, 2026$/);
    await keepAsRoute('walk', `'; DROP TABLE routes; --`);
    await keepAsRoute('walk');
    expect(await withDatabase(listRoutes)).toMatchObject([
      { id: scheduled.id, name: `'; DROP TABLE routes; --` },
    ]);
  });

  it('outlives the walk', async () => {
    await store('walk');
    const { id } = await keepAsRoute('walk', 'Sunday');
    await withDatabase((db) => deleteWalk(db, 'walk'));
    const route = await withDatabase((db) => readRoute(db, id));
    expect(route).toMatchObject({ name: 'Sunday', source: 'history' });
    expect(route.lengthM).toBeCloseTo(300, 0);
    await expect(suggestRouteName('walk')).rejects.toThrow('This walk was deleted.');
  });

  it('is refused for a walk that went nowhere', async () => {
    await store('walk', {}, { track: TRACK.slice(0, 3) });
    await expect(keepAsRoute('walk', 'Nowhere')).rejects.toThrow('too short');
    expect(await withDatabase(listRoutes)).toEqual([]);
  });
});

it('finds the original of a repeat, also by way of its route, until it is deleted', async () => {
  const first = await store('first');
  const again = await store('again', { repeatsWalkId: 'first' });
  const byRoute = await store('by route', { routeId: (await keepAsRoute('first')).id });
  const originals = () =>
    Promise.all(
      [first, again, byRoute].map((walk) => withDatabase((db) => readOriginal(db, walk))),
    );

  expect(await originals()).toEqual([null, first, first]);
  await withDatabase((db) => deleteWalk(db, 'first'));
  expect(await originals()).toEqual([null, null, null]);
});
