import { ORIGIN } from '@testing/courses';
import { expectWithin } from '@testing/expectWithin';
import { eventsOf, record, tap } from '@testing/recorder';
import { RECEIVERS, standing, traceOf, walking } from '@testing/traces';

import { metresBetween } from '../geo/measure';
import type { LatLon } from '../model';

const hill = (heightM: number, overM: number) => (metres: number) =>
  40 + (heightM * (1 - Math.cos((2 * Math.PI * metres) / overM))) / 2;

describe('climb from GPS heights', () => {
  test.each([
    ['jittery', 1, { jitterM: 3, driftM: 2, driftS: 60 }],
    ['drifting', 1, { jitterM: 0.3, driftM: 3, driftS: 60 }],
    ['wild and sparse', 20, { jitterM: 10, driftM: 2, driftS: 60 }],
  ])('is none on a level 1.3 km with %s heights', (_, everyS, heightError) => {
    for (const seed of [1, 2, 3]) {
      const { fixes } = traceOf({ spells: [walking(1000)], everyS, heightError, seed });
      const rises = fixes
        .slice(1)
        .map((fix, i) => Math.max(0, fix.altitudeM! - fixes[i]!.altitudeM!));
      expect(rises.reduce((a, b) => a + b)).toBeGreaterThan(200);
      expect(record(eventsOf(fixes)).gainM).toBeLessThanOrEqual(10);
    }
  });

  test.each([0.5, 3])('keeps a 60 m hill under %f m of jitter', (jitterM) => {
    const heightError = { jitterM, driftM: 1.5, driftS: 60 };
    const { fixes } = traceOf({ spells: [walking(1500)], groundM: hill(60, 1950), heightError });
    expectWithin(record(eventsOf(fixes)).gainM, 60, 5);
  });

  test('keeps a steep climb that is broken by many rests', () => {
    const spells = Array.from({ length: 10 }, () => [walking(100, 0.9), standing(120)]).flat();
    const { fixes } = traceOf({ spells, groundM: (metres) => 0.2 * metres });
    expectWithin(record(eventsOf(fixes)).gainM, 180, 10);
  });

  test('leaves out what the height drifts during a long stop', () => {
    const { fixes } = traceOf({ spells: [walking(200), standing(600), walking(200)] });
    const drifting = fixes.map((fix, i) => ({
      ...fix,
      altitudeM: fix.altitudeM! + Math.min(32, Math.max(0, (32 * (i - 200)) / 600)),
    }));
    expect(record(eventsOf(drifting)).gainM).toBe(0);
  });

  test('leaves out a lift taken in a manual pause', () => {
    const groundM = (metres: number) => Math.min(200, Math.max(0, metres - 400));
    const { fixes } = traceOf({ spells: [walking(800)], groundM });
    expect(record(eventsOf(fixes, tap('pause', 290), tap('resume', 480))).gainM).toBe(0);
  });

  test('is none, with no heights, where the phone gives none', () => {
    const fixes = traceOf({ spells: [walking(100)] }).fixes.map((f) => ({ ...f, altitudeM: null }));
    const { gainM, points } = record(eventsOf(fixes));
    expect(gainM).toBe(0);
    expect(new Set(points.map(({ ele }) => ele))).toEqual(new Set([null]));
  });
});

describe('climb from stored terrain', () => {
  const along = (point: LatLon) => metresBetween(ORIGIN, point);

  test('counts rises too small for GPS, whatever GPS says', () => {
    const { fixes } = traceOf({ spells: [walking(1000)], groundM: hill(80, 500) });
    const heightAt = (point: LatLon) => hill(6, 325)(along(point));
    expectWithin(record(eventsOf(fixes), { heightAt }).gainM, 24, 1);
  });

  test('is none for a phone that lies still on a steep slope', () => {
    const heightAt = ({ lat }: LatLon) => (lat - ORIGIN.lat) * 60_000;
    for (const seed of [1, 2, 3, 4]) {
      const { fixes } = traceOf({ spells: [standing(420)], receiver: RECEIVERS.urban, seed });
      expect(record(eventsOf(fixes), { heightAt }).gainM).toBe(0);
    }
  });

  test('takes no step for the datum where the terrain ends or begins', () => {
    const { fixes } = traceOf({ spells: [walking(1000)], groundM: () => 86 });
    const leaving = record(eventsOf(fixes), { heightAt: (p) => (along(p) < 600 ? 40 : null) });
    expect(leaving.gainM).toBe(0);
    for (const { ele } of leaving.points) expectWithin(ele!, 40, 6);
    const entering = record(eventsOf(fixes), { heightAt: (p) => (along(p) > 600 ? 130 : null) });
    expect(entering.gainM).toBe(0);
  });
});
