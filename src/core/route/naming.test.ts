import { lineOf } from '@testing/courses';

import { nameOfLoop, whereFrom } from './naming';

const LOOP = lineOf(0, 0, -400, 0, -400, 400, 0, 400, 0, 0);
const DAY = new Date(2026, 4, 10);

test('a loop is named for the side it lies on, and its start or else the day', () => {
  expect(nameOfLoop(LOOP, 'Home', DAY)).toBe('Northwest loop from Home');
  expect(nameOfLoop(LOOP, null, DAY)).toBe('Northwest loop, May 10');
  expect(nameOfLoop(LOOP, 'x'.repeat(80), DAY)).toBe('Northwest loop, May 10');
});

test('a point is placed by distance and direction', () => {
  expect(whereFrom(LOOP[0], LOOP[1], 'km')).toBe('400 m west');
  expect(whereFrom(LOOP[0], LOOP[3], 'mi')).toBe('0.2 mi north');
});
