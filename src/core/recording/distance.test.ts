import { ORIGIN } from '@testing/courses';
import { expectWithin } from '@testing/expectWithin';
import { at, eventsOf, record, tap } from '@testing/recorder';
import { RECEIVERS, standing, traceOf, walking, WAYS } from '@testing/traces';

import { distancesAlong } from '../geo/line';
import { metresBetween, shifted } from '../geo/measure';
import { stretchesOf } from '../track/stretches';
import type { Fix } from './events';

const SEEDS = [1, 2, 3];
const ORDINARY = ['filtered', 'wandering', 'jittery'] as const;

describe('measuring a walk', () => {
  const gentle = ['straight', 'streets', 'winding', 'small laps'] as const;
  const cases = ORDINARY.flatMap((receiver) => [1, 5].map((everyS) => [receiver, everyS] as const));

  test.each(cases)('is within 6%% with a %s receiver and a fix every %i s', (name, everyS) => {
    for (const way of gentle) {
      const outing = { spells: [walking(600)], way: WAYS[way], receiver: RECEIVERS[name], everyS };
      const { fixes, truthM } = traceOf(outing);
      expectWithin(record(eventsOf(fixes)).distanceM, truthM, 0.06 * truthM);
    }
  });

  test.each(['switchbacks', 'to and fro'] as const)('keeps the sharp corners of %s', (way) => {
    const walks = SEEDS.map((seed) =>
      record(eventsOf(traceOf({ spells: [walking(600)], way: WAYS[way], seed }).fixes)),
    );
    const meanM = walks.reduce((sum, { distanceM }) => sum + distanceM, 0) / walks.length;
    expectWithin(meanM, 780, 0.06 * 780);
    expect(walks.flatMap(({ pauses }) => pauses)).toEqual([]);
  });

  test('does not blur smooth fixes that a phone rates poorly', () => {
    const receiver = { ...RECEIVERS.filtered, accuracyM: 25 };
    const { fixes, truthM } = traceOf({
      spells: [walking(600)],
      way: WAYS['small laps'],
      receiver,
    });
    expectWithin(record(eventsOf(fixes)).distanceM, truthM, 0.03 * truthM);
  });

  test('measures a logger that reports every 30 s', () => {
    const { fixes, truthM } = traceOf({ spells: [walking(1800)], everyS: 30 });
    const walk = record(eventsOf(fixes));
    expectWithin(walk.distanceM, truthM, 0.02 * truthM);
    expect(walk.movingTimeS).toBe(1800);
  });

  test('counts a jog, and not a ride', () => {
    const jog = traceOf({ spells: [walking(60), walking(300, 3.5), walking(60)] });
    expectWithin(record(eventsOf(jog.fixes)).distanceM, jog.truthM, 15);
    const ride = traceOf({ spells: [walking(300), walking(200, 12), walking(300)] });
    const walk = record(eventsOf(ride.fixes));
    expectWithin(walk.distanceM, 780, 100);
    expectWithin(walk.movingTimeS, 600, 15);
  });

  test('stores the very line that it counts, with a point about every 2 s', () => {
    const spells = [walking(200), standing(60), walking(200)];
    const { points, distanceM } = record(eventsOf(traceOf({ spells, way: WAYS.winding }).fixes));
    expect(distancesAlong(points).pop()).toBeCloseTo(distanceM, 6);
    expectWithin(points.length, 200, 10);
  });

  test('crosses the 180th meridian', () => {
    const fixes = traceOf({ spells: [walking(600)] }).fixes.map((fix) => {
      const lon = fix.lon - ORIGIN.lon + 179.996;
      return { ...fix, lon: lon > 180 ? lon - 360 : lon };
    });
    const walk = record(eventsOf(fixes));
    expectWithin(walk.distanceM, 780, 15);
    expect(walk.points.every(({ lon }) => Math.abs(lon) <= 180)).toBe(true);
  });
});

describe('a phone that lies still for 7 minutes', () => {
  test.each(Object.entries(RECEIVERS))('gains no distance or climb (%s)', (_, receiver) => {
    for (const seed of SEEDS)
      for (const autoPause of [true, false]) {
        const heightError = { jitterM: 2, driftM: 12, driftS: 120 };
        const speed = autoPause ? 'missing' : 'reported';
        const { fixes } = traceOf({ spells: [standing(420)], receiver, seed, speed, heightError });
        const walk = record(eventsOf(fixes), { autoPause });
        expect(walk.distanceM).toBeLessThanOrEqual(10);
        expect(walk.gainM).toBe(0);
        expect(walk.movingTimeS).toBe(autoPause ? 0 : 420);
      }
  });
});

describe('bad fixes', () => {
  const { fixes, truthM } = traceOf({ spells: [walking(400)] });
  const SPOILERS: Record<string, (fix: Fix) => Fix> = {
    'a stale fix': (fix) => ({ ...fix, ...shifted(fix, 900, 0), t: at(-3600) }),
    'a fix at 0, 0': (fix) => ({ ...fix, lat: 0, lon: 0 }),
    'a 300 m jump': (fix) => ({ ...fix, ...shifted(fix, -200, 224) }),
    'a fix worse than 30 m': (fix) => ({ ...fix, ...shifted(fix, 0, 28), accuracyM: 31 }),
    'a fix of unknown accuracy': (fix) => ({ ...fix, ...shifted(fix, 0, 15), accuracyM: 0 }),
    'a fix with no position': (fix) => ({ ...fix, lat: NaN }),
    'a fix dated ten minutes ahead': (fix) => ({ ...fix, t: fix.t + 600_000 }),
    'a fix dated years ahead': (fix) => ({ ...fix, t: fix.t + 1e11 }),
  };
  const PLACES = { first: [0], 'first three times': [0, 1, 2], second: [1], midway: [200] };

  describe.each(Object.entries(SPOILERS))('%s', (kind, spoil) => {
    const places = Object.entries(PLACES).filter(
      ([, { length }]) => length === 1 || !/ahead/.test(kind),
    );
    test.each(places)('is ignored when it comes %s', (_, spoiled) => {
      const events = fixes.map((fix, i) => ({
        type: 'fix' as const,
        fix: spoiled.includes(i) ? spoil(fix) : fix,
      }));
      const walk = record([...events, tap('finish', 400)]);
      expectWithin(walk.distanceM, truthM, 10);
      expectWithin(walk.movingTimeS, 400, 1);
      expect(stretchesOf(walk.points)).toHaveLength(1);
      expect(metresBetween(walk.points[0]!, ORIGIN)).toBeLessThan(15);
    });
  });

  test('a jump that lasts ten seconds is ignored', () => {
    const jumped = fixes.map((fix, i) =>
      i >= 200 && i < 210 ? SPOILERS['a 300 m jump']!(fix) : fix,
    );
    const walk = record(eventsOf(jumped));
    expectWithin(walk.distanceM, truthM, 8);
    expect(stretchesOf(walk.points)).toHaveLength(1);
  });

  test('a jump that stays breaks the line, and the walk goes on from there', () => {
    const jumped = fixes.map((fix, i) => (i >= 200 ? SPOILERS['a 300 m jump']!(fix) : fix));
    const walk = record(eventsOf(jumped));
    expectWithin(walk.distanceM, truthM, 8);
    expect(walk.movingTimeS).toBe(400);
    expect(stretchesOf(walk.points)).toHaveLength(2);
  });

  test('a receiver that races to its true place at the start adds nothing', () => {
    const settling = traceOf({ spells: [standing(60), walking(100)] }).fixes.map((fix, i) => ({
      ...fix,
      ...shifted(fix, 0, Math.max(0, 24 - 6 * i)),
    }));
    expectWithin(record(eventsOf(settling)).distanceM, 130, 6);
  });
});

describe('a gap in the signal', () => {
  const across = (seconds: number, mps: number, autoPause = true) => {
    const spells = [walking(120), { seconds, mps, silent: true }, walking(120)];
    const { fixes, truthM } = traceOf({ spells, receiver: RECEIVERS.exact });
    return { truthM, ...record(eventsOf(fixes), { autoPause }) };
  };

  test.each([60, 600])('counts with its time when %i s are walked', (seconds) => {
    const walk = across(seconds, 1.3);
    expect(walk.pauses).toEqual([]);
    expect(walk.movingTimeS).toBe(240 + seconds);
    expectWithin(walk.distanceM, walk.truthM, 2);
  });

  test('is a stop when it ends where it began', () => {
    const walk = across(300, 0);
    expect(walk.pauses).toHaveLength(1);
    expectWithin(walk.movingTimeS, 240, 6);
    expectWithin(walk.distanceM, walk.truthM, 2);
    expect(across(300, 0, false).movingTimeS).toBe(540);
  });

  test('keeps the ground covered in a long rest, and the time that it would take', () => {
    const walk = across(900, 0.15);
    expectWithin(walk.distanceM, walk.truthM, 2);
    expectWithin(walk.movingTimeS, 240 + 135 / 1.3, 15);
  });

  test.each([true, false])('adds nothing when crossed too fast (auto-pause %s)', (autoPause) => {
    const walk = across(120, 8, autoPause);
    expectWithin(walk.distanceM, 312, 2);
    expectWithin(walk.movingTimeS, 240, 3);
    expect(stretchesOf(walk.points)).toHaveLength(2);
  });
});
