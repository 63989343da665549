import { byWeek, nameOfWalk } from './history';

/** The times are local. */
const walkAt = (time: string) => ({
  id: time,
  startedAt: new Date(time).toISOString(),
  distanceM: 1000,
  movingTimeS: 700,
  reversed: false,
  courseName: null,
  sketch: '',
});

const WALKS = [
  '2026-05-11T00:00',
  '2026-05-10T23:50',
  '2026-05-04T09:00',
  '2026-04-30T09:00',
  '2025-12-10T09:00',
].map(walkAt);
const weeksFrom = (weekStart: 'mon' | 'sun') =>
  byWeek(WALKS, weekStart, new Date('2026-05-13T12:00')).map((week) => [
    week.title,
    week.data.length,
    week.distanceM,
  ]);

it('groups walks by the local week, with its total', () => {
  expect(weeksFrom('mon')).toEqual([
    ['This week', 1, 1000],
    ['Last week', 2, 2000],
    ['Apr 27 – May 3', 1, 1000],
    ['Dec 8 – 14, 2025', 1, 1000],
  ]);
});

it('begins weeks on the chosen day', () => {
  expect(weeksFrom('sun').slice(0, 2)).toEqual([
    ['This week', 2, 2000],
    ['Last week', 1, 1000],
  ]);
});

it('names a walk by its local day', () => {
  expect(nameOfWalk(WALKS[1]!)).toBe('Walk of May 10, 2026');
});
