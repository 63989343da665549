// The fixture was written by the first release, which was killed in mid-walk. Never remake it.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { START_T } from '@testing/courses';
import { newPhone } from '@testing/phone/phone';
import { disk } from '@testing/sqlite';

const ROUTE_NAME = 'Sunday’s “loop” 🌳';
const KILLED_T = START_T + 3_600_000 + 309_000;

async function launchOnFixture() {
  const phone = newPhone('android', KILLED_T);
  await disk.write(readFileSync(join(__dirname, '../../testing/fixtures/database-v5.db')));
  return { phone, leftOff: await phone.launch() };
}

test('every record of the first release opens whole', async () => {
  const { phone } = await launchOnFixture();
  const { withDatabase: read } = require('@data/database');

  const [walk] = await phone.stored();
  expect(walk).toMatchObject({ state: 'saved', movingTimeS: 850 });
  expect(walk.distanceM).toBeCloseTo(1110.87, 1);
  expect(walk.splits.map(({ durationS }) => durationS)).toEqual([764, 86]);
  expect(walk.track).toHaveLength(427);

  const route = await read((db) => require('@data/routes').readRoute(db, 'route'));
  expect(route).toMatchObject({ name: ROUTE_NAME, favorite: true, stops: [{ label: 'Pond' }] });
  expect(route.geometry).toHaveLength(12);
  expect(await read(require('@data/settings').readSettings)).toMatchObject({
    units: 'mi',
    weekStart: 'sun',
  });
  expect(await read(require('@data/places').listPlaces)).toMatchObject([{ name: 'Home' }]);
  expect(await read(require('@data/goals').listActiveGoals)).toMatchObject([{ target: 3 }]);
  expect(await read(require('@data/schedule').listSchedule)).toMatchObject([
    { routeId: 'route', at: '2026-05-17T09:00:00.000Z', reminderLeadMin: 15 },
  ]);
  expect(await read(require('@data/entitlement').readEntitlement)).toMatchObject({
    unlimited: true,
  });
  expect(await read(require('@data/areas').listAreas)).toMatchObject([
    { name: 'Gridley', status: 'ready', regions: [{ id: 'gridley' }] },
  ]);
});

test('a walk that the first release was recording goes on', async () => {
  const { phone, leftOff } = await launchOnFixture();

  expect(leftOff).toEqual({ live: true });
  const { course, distanceM, movingTimeS, progress } = phone.live();
  expect([course.name, movingTimeS, progress.phase]).toEqual([ROUTE_NAME, 309, 'onRoute']);
  expect(distanceM).toBeCloseTo(411.3, 0);
  expect(progress.remainingM).toBeCloseTo(699.5, 0);
});
