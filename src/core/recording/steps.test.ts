import { expectWithin } from '@testing/expectWithin';
import { at, eventsOf, OPEN_GROUND, record, tap } from '@testing/recorder';
import { traceOf, walking } from '@testing/traces';

import type { RecordingEvent } from './events';
import { readout } from './readout';

const { fixes } = traceOf({ spells: [walking(600)] });
const count = (seconds: number, total: number): RecordingEvent => ({
  type: 'steps',
  t: at(seconds),
  total,
});

/** A report every 2 s, at 120 steps a minute. */
const counts = (fromS: number, toS: number, less = 0): RecordingEvent[] =>
  Array.from({ length: (toS - fromS) / 2 + 1 }, (_, i) =>
    count(fromS + 2 * i, 2 * (fromS + 2 * i) - less),
  );

const shownAt = (seconds: number, events: RecordingEvent[]) => {
  const { steps, cadence } = readout(record(events).state, at(seconds), OPEN_GROUND);
  return { steps, cadence };
};

test('with no pedometer there are no steps and no cadence', () => {
  expect(shownAt(60, [])).toEqual({ steps: null, cadence: null });
  expect(record(eventsOf(fixes))).toMatchObject({ steps: null, avgCadence: null });
});

test('cadence is over the last 60 s', () => {
  expect(shownAt(6, counts(0, 6)).cadence).toBeNull();
  expect(shownAt(200, counts(0, 200))).toEqual({ steps: 400, cadence: 120 });
  const slower = Array.from({ length: 15 }, (_, i) => count(202 + 2 * i, 402 + 2 * i));
  expectWithin(shownAt(230, [...counts(0, 200), ...slower]).cadence!, 90, 2);
});

test('cadence falls away when the steps stop', () => {
  expectWithin(shownAt(230, counts(0, 200)).cadence!, 60, 4);
  expect(shownAt(270, counts(0, 200))).toEqual({ steps: 400, cadence: null });
});

test('the jump on unlocking adds to the total, and never to the cadence', () => {
  expect(shownAt(402, [...counts(0, 100), ...counts(400, 402)])).toEqual({
    steps: 804,
    cadence: null,
  });
  expect(shownAt(420, [...counts(0, 100), ...counts(400, 420)]).cadence).toBe(120);
  expect(shownAt(102, [...counts(0, 100), count(102, 900)]).cadence).toBeNull();
});

test('a count that is repeated, late or lower changes nothing', () => {
  const odd = [count(100, 200), count(50, 100), count(101, 1), count(102, NaN)];
  expect(shownAt(102, [...counts(0, 100), ...odd])).toEqual({ steps: 200, cadence: 120 });
});

test('a walk keeps its steps and mean cadence', () => {
  expect(record(eventsOf(fixes, ...counts(0, 600)))).toMatchObject({
    steps: 1200,
    avgCadence: 120,
  });
});

test('a total too small for the distance is not kept', () => {
  const slept = [...counts(0, 40), ...counts(560, 600, 1040)];
  expect(record(eventsOf(fixes, ...slept))).toMatchObject({ steps: null, avgCadence: null });
});

test.each([
  ['as they come', counts(0, 600)],
  ['in one jump', [count(0, 0), count(600, 1200)]],
])('steps in a manual pause are left out, when they are reported %s', (_, reports) => {
  const walk = record(eventsOf(fixes, tap('pause', 200), tap('resume', 300), ...reports));
  expect(walk).toMatchObject({ steps: 1000, avgCadence: 120 });
});
