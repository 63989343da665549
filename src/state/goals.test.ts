import { newPhone } from '@testing/plans';
import { inTimeZone } from '@testing/timeZone';

inTimeZone('Europe/London');

let app;
beforeEach(() => {
  app = {
    ...newPhone('ios').launch(),
    ...require('./goals'),
    ...require('@data/goals'),
    ...require('@core/weeks'),
  };
});

const totalsAt = (now, weekStart) =>
  app.withDatabase((db) => app.readWeekTotals(db, app.weekOf(now, weekStart)));
const walkAt = (time, rest) =>
  app.addWalk(time, { startedAt: new Date(time).toISOString(), ...rest });

test('setting a goal of a type that has one changes its target', async () => {
  await Promise.all([app.setGoal('walks', 3), app.setGoal('walks', 4), app.setGoal('minutes', 90)]);
  const [minutes, walks, ...others] = await app.withDatabase(app.listActiveGoals);
  expect([minutes.target, walks.target, others]).toEqual([90, 4, []]);
  await app.removeGoal(minutes.id);
  expect(await app.withDatabase(app.listActiveGoals)).toEqual([walks]);
});

test('only saved walks count, by their moving time', async () => {
  await walkAt('2026-07-07T10:00Z');
  await walkAt('2026-07-08T10:00Z', { distanceM: 500, movingTimeS: 300 });
  await walkAt('2026-07-09T10:00Z', { state: 'finished' });
  await walkAt('2026-07-10T10:00Z', { state: 'recording' });
  expect(await totalsAt('2026-07-10T12:00Z', 'mon')).toEqual({
    distance: 2500,
    minutes: 30,
    walks: 2,
  });
  expect(await totalsAt('2026-07-17T12:00Z', 'mon')).toEqual({ distance: 0, minutes: 0, walks: 0 });
});

test.each([
  ['in summer', '2026-07-12T23:50+01:00', '2026-07-13T00:10+01:00'],
  ['when the clocks have gone forward', '2026-03-29T23:50+01:00', '2026-03-30T00:00+01:00'],
  ['when the clocks have gone back', '2026-10-25T23:50Z', '2026-10-26T00:00Z'],
])('a walk on Sunday at 23:50 counts in its own local week %s', async (_, sunday, monday) => {
  await walkAt(sunday, { distanceM: 1000 });
  await walkAt(monday, { distanceM: 2000 });
  expect((await totalsAt(sunday, 'mon')).distance).toBe(1000);
  expect((await totalsAt(monday, 'mon')).distance).toBe(2000);
  expect((await totalsAt(monday, 'sun')).distance).toBe(3000);
});
