import fc from 'fast-check';

import {
  at,
  eventsOf,
  OPEN_GROUND,
  record,
  type Recorded,
  tap,
  timeOfAny,
} from '@testing/recorder';
import { delayed, RECEIVERS, standing, traceOf, walking, WAYS } from '@testing/traces';

import { distancesAlong } from '../geo/line';
import { shifted } from '../geo/measure';
import { Refusal } from '../refusal';
import { stretchesOf } from '../track/stretches';
import type { RecordingEvent } from './events';
import { readout } from './readout';
import { advance, LATENESS_MS, type Recording } from './recording';
import { cutSplits } from './splits';
import { packRecording, unpackRecording } from './stored';

const spells = [standing(20), walking(400), standing(70), walking(500)];
const { fixes } = traceOf({ spells, way: WAYS.streets, receiver: RECEIVERS.wandering });
const taps = [tap('pause', 200), tap('resume', 230), tap('finish', 980)];
const events = eventsOf(fixes, ...taps, { type: 'autoPause', t: at(450), on: false });
const walkOf = ({ state, ...walk }: Recorded) => walk;
const orderly = walkOf(record(events));
const reopen = (state: Recording) => unpackRecording(packRecording(state), OPEN_GROUND);

/** Taps happen on time, and the fixes around them come late. */
function withLateFixes(all: RecordingEvent[], seed: number): RecordingEvent[] {
  const inOrder = all.filter(({ type }) => type !== 'fix');
  const late = delayed(all, timeOfAny, LATENESS_MS, seed).filter(({ type }) => type === 'fix');
  return late
    .flatMap((event) => {
      const due = inOrder.findIndex((command) => timeOfAny(command) > timeOfAny(event));
      return [...inOrder.splice(0, due < 0 ? Infinity : due), event];
    })
    .concat(inOrder);
}

describe('the same walk', () => {
  test.each([1, 2, 3])('comes of fixes that are late, twice and out of order (seed %i)', (seed) => {
    expect(orderly.spoken).toHaveLength(1);
    expect(walkOf(record(withLateFixes(events, seed)))).toEqual(orderly);
  });

  test('comes of minutes of fixes in one burst, newest first, after Finish', () => {
    const held = (event: RecordingEvent) => event.type === 'fix' && event.fix.t > at(600);
    const burst = events.filter(held).reverse();
    expect(walkOf(record([...events.filter((event) => !held(event)), burst]))).toEqual(orderly);
  });

  test('comes of fixes after unlocking that overtake five minutes of held ones', () => {
    const span = (fromS: number, toS: number) =>
      events.filter((event) => timeOfAny(event) >= at(fromS) && timeOfAny(event) < at(toS));
    const overtaken = [span(0, 620), span(920, 945), span(620, 920), span(945, 999)];
    expect(walkOf(record(overtaken.flat()))).toEqual(orderly);
  });

  test('comes of a whole walk delivered again', () => {
    expect(walkOf(record([...events, ...events]))).toEqual(orderly);
  });

  test('comes of being stored and reopened all along the way', () => {
    let count = 0;
    const after = (state: Recording) => (++count % 7 === 0 ? reopen(state) : state);
    expect(walkOf(record(events, { after }))).toEqual(orderly);
  });
});

test('a fix later than a minute is dropped, and the stored track stands', () => {
  const late = events[100]!;
  const without = events.filter((event) => event !== late);
  const walk = record([...without.slice(0, 300), late, ...without.slice(300)]);
  expect(walk.points).toEqual(record(without).points);
});

test('advancing and reading leave the state as it was, so a failed write can be retried', () => {
  const after = (state: Recording, event: RecordingEvent): void => {
    if (timeOfAny(event) % 13_000 !== 0) return;
    const before = JSON.stringify(state);
    advance(state, events.slice(0, 500), OPEN_GROUND);
    readout(state, timeOfAny(event), OPEN_GROUND);
    expect(JSON.stringify(state)).toBe(before);
  };
  record(events.slice(0, 520), { after });
});

describe('the stored state', () => {
  test('stays small however long the walk', () => {
    const long = Array.from({ length: 8 }, () => [walking(900), standing(200)]).flat();
    const sizes: number[] = [];
    record(eventsOf(traceOf({ spells: long }).fixes), {
      after: (state, event) =>
        void (timeOfAny(event) % 50_000 === 0 && sizes.push(packRecording(state).length)),
    });
    expect(sizes.length).toBeGreaterThan(100);
    expect(Math.max(...sizes)).toBeLessThan(16_000);
  });

  // Walks in progress outlive app updates. If this fails, raise the version and read the old form.
  test('keeps the form of its version', () => {
    const counted = eventsOf(fixes.slice(0, 560), ...taps.slice(0, 2), {
      type: 'steps',
      t: at(9),
      total: 1,
    });
    const fields = [counted.slice(0, 70), counted.slice(0, 292), counted].flatMap((some) =>
      packRecording(record(some).state).match(/\w+(?=":)/g)!,
    );
    expect([...new Set(fields)].sort().join(' ')).toMatchInlineSnapshot(
      `"accuracyM across activeT aliveT along altimeter altitudeM anchor atM autoPause awayM chaser climb closed count counts coveredM creeping disordered distanceM doubted doubtedChaser durationS ele entries events following from gainM gate guesses hasWalked heard heightM isHeld jitterM km last lastM lastRiseM lat leastRiseM ledger leftOut levelM lon mi milestones motion movingS newest noise offsetM onTerrain opening origin paceMps paused pausedMs pausedSinceT pending phase queue recent reportsSpeed rising run settled settledT sinceT speedMps spokenM stand startT state steppedT steps stir stoodS strayT stretch swayedSince switches t target timeline total turnM type underway units unseenS version votes vx vy walker weight x y"`,
    );
  });

  test('is refused when damaged, or of another version', () => {
    const text = packRecording(record(events.slice(0, 100)).state);
    for (const damaged of ['', 'null', text.slice(0, -9), '{"version":1}'])
      expect(() => unpackRecording(damaged, OPEN_GROUND)).toThrow(Refusal);
    const newer = text.replace('"version":1', '"version":2');
    expect(() => unpackRecording(newer, OPEN_GROUND)).toThrow(/another version/);
  });
});

test('any mix of walking, gaps, jumps and taps gives a track that agrees with its figures', () => {
  const spell = fc.record({
    seconds: fc.integer({ min: 1, max: 120 }),
    mps: fc.constantFrom(0, 0, 0.2, 0.5, 1.3, 1.3, 3, 15),
    silent: fc.constantFrom(false, false, true),
  });
  const outing = fc.record({
    spells: fc.array(spell, { minLength: 1, maxLength: 6 }),
    receiver: fc.constantFrom(...Object.values(RECEIVERS)),
    way: fc.constantFrom(...Object.values(WAYS)),
    everyS: fc.constantFrom(1, 1, 2, 7, 40),
    seed: fc.integer({ min: 1, max: 999 }),
  });
  const second = fc.integer({ min: 0, max: 300 });
  const command = fc.oneof(
    fc.tuple(fc.constantFrom('pause', 'resume', 'resume'), second).map(([type, s]) => tap(type, s)),
    fc.record({ type: fc.constant('autoPause' as const), t: second.map(at), on: fc.boolean() }),
  );

  const property = fc.property(outing, fc.array(command), fc.array(second), (trip, taps, jumps) => {
    const jumpy = traceOf(trip).fixes.map((fix, i) =>
      jumps.includes(i) ? { ...fix, ...shifted(fix, i, 40) } : fix,
    );
    const all = eventsOf(jumpy, ...taps, tap('finish', 730));
    const { points, distanceM, movingTimeS, elapsedS } = record(all);
    for (const [i, point] of points.entries()) {
      const { t, lat, lon, ele, distanceM, movingS, gainM } = point;
      const before = points[i - 1] ?? point;
      expect(t + lat + lon + ele! + distanceM + movingS + gainM).toBeLessThan(Infinity);
      const rises = [t - before.t, distanceM - before.distanceM, movingS - before.movingS];
      expect(Math.min(...rises, gainM - before.gainM)).toBeGreaterThanOrEqual(0);
    }
    expect(movingTimeS).toBeLessThanOrEqual(elapsedS);
    const drawnM = stretchesOf(points).map((line) => distancesAlong(line).pop()!);
    expect(drawnM.reduce((a, b) => a + b, 0)).toBeCloseTo(distanceM, 3);
    const splitsS = cutSplits(points, 100).reduce((sum, { durationS }) => sum + durationS, 0);
    if (points.length > 0) expect(splitsS).toBe(movingTimeS);
    expect(record(withLateFixes(all, trip.seed)).points).toEqual(points);
  });
  fc.assert(property, { seed: 4, numRuns: 50 });
});
