import { courseOf, lineOf } from '@testing/courses';

import { withDatabase } from './database';
import { findRouteOfWalk, listRoutes, writeRoute } from './routes';

function routeOf(id, day, rest = {}) {
  const course = courseOf(lineOf(0, 0, 300, 0, 300, 300));
  const at = `2026-05-${day}T09:00:00.000Z`;
  const fields = { favorite: false, source: 'planned', sourceWalkId: null, original: null };
  return {
    ...course,
    ...fields,
    id,
    start: course.geometry[0],
    createdAt: at,
    updatedAt: at,
    ...rest,
  };
}

const FROM_WALK = routeOf('newer', 12, { source: 'history', sourceWalkId: 'sunday' });

beforeAll(() =>
  withDatabase(async (db) => {
    for (const route of [FROM_WALK, routeOf('older', 10, { favorite: true })])
      await writeRoute(db, route);
  }),
);

test('routes are listed newest first, or only the favorites', async () => {
  const ids = async (options) =>
    (await withDatabase((db) => listRoutes(db, options))).map(({ id }) => id);
  expect(await ids()).toEqual(['newer', 'older']);
  expect(await ids({ favoritesOnly: true })).toEqual(['older']);
});

test('a list is read from its index alone', async () => {
  const plan = await withDatabase((db) =>
    listRoutes({ getAllAsync: (sql, value) => db.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, value) }),
  );
  expect(plan.map(({ detail }) => detail)).toEqual([expect.stringContaining('COVERING INDEX')]);
});

test('a route is found by the walk that it was made from', async () => {
  expect(await withDatabase((db) => findRouteOfWalk(db, 'sunday'))).toEqual(FROM_WALK);
  expect(await withDatabase((db) => findRouteOfWalk(db, 'monday'))).toBeNull();
});
