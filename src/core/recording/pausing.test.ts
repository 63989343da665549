import { expectWithin } from '@testing/expectWithin';
import { at, eventsOf, OPEN_GROUND, record, tap, watch } from '@testing/recorder';
import { RECEIVERS, standing, traceOf, walking } from '@testing/traces';

import { metresBetween } from '../geo/measure';
import { stretchesOf } from '../track/stretches';
import { readout } from './readout';
import { isAbandoned, phaseOf } from './recording';

const SEEDS = [1, 2, 3];
const STOP_AND_GO = [walking(120), standing(60), walking(120)];

describe('auto-pause', () => {
  test.each([
    ['filtered', 'reported'],
    ['filtered', 'missing'],
    ['filtered', 'zero'],
    ['wandering', 'reported'],
    ['jittery', 'reported'],
  ] as const)('shows a stop in 15 s and a start in 5 s (%s receiver, speed %s)', (name, speed) => {
    for (const seed of SEEDS) {
      const receiver = RECEIVERS[name];
      const { fixes, truthM } = traceOf({ spells: STOP_AND_GO, receiver, speed, seed });
      const shown = watch(eventsOf(fixes));
      const statuses = shown.map(({ status }) => status);
      expect(statuses.slice(20, 125)).not.toContain('autoPaused');
      expect(statuses.slice(135, 181)).not.toContain('walking');
      expect(statuses.slice(185)).not.toContain('autoPaused');
      expect(shown[180]!.movingTimeS).toBe(shown[135]!.movingTimeS);
      expect(shown[180]!.distanceM).toBe(shown[135]!.distanceM);
      expectWithin(shown[300]!.distanceM, truthM, 0.04 * truthM);
    }
  });

  test.each([1, 5])(
    'dates a pause from the stop to the first step (a fix every %i s)',
    (everyS) => {
      const { fixes } = traceOf({ spells: STOP_AND_GO, everyS, speed: 'missing' });
      const { pauses } = record(eventsOf(fixes));
      expect(pauses).toHaveLength(1);
      expectWithin(pauses[0]![0], 120, 5);
      expectWithin(pauses[0]![1], 180, 5);
    },
  );

  test('is not held up by a reported speed that lags the stop by 25 s', () => {
    const fixes = traceOf({ spells: STOP_AND_GO }).fixes.map((fix, i) =>
      i > 120 && i < 145 ? { ...fix, speedMps: (1.3 * (145 - i)) / 25 } : fix,
    );
    expect(watch(eventsOf(fixes))[135]!.status).toBe('autoPaused');
    expectWithin(record(eventsOf(fixes)).pauses[0]![0], 120, 3);
  });

  test.each([1, 5])('keeps 20 m hops between stops (a fix every %i s)', (everyS) => {
    const spells = Array.from({ length: 12 }, () => [walking(15), standing(15)]).flat();
    const receiver = { ...RECEIVERS.filtered, accuracyM: 10 };
    const { fixes, truthM } = traceOf({ spells, receiver, everyS });
    const walk = record(eventsOf(fixes));
    expectWithin(walk.distanceM, truthM, 0.05 * truthM);
    expectWithin(walk.movingTimeS, 180, 18);
  });

  test('does not pause for a halt of 6 s', () => {
    const { fixes } = traceOf({ spells: [walking(60), standing(6), walking(60)] });
    expect(record(eventsOf(fixes)).movingTimeS).toBe(126);
  });

  test.each(['zero', 'missing'] as const)('never pauses 0.7 m/s with speed %s', (speed) => {
    for (const seed of SEEDS) {
      const { fixes, truthM } = traceOf({ spells: [walking(600, 0.7)], speed, seed });
      const shown = watch(eventsOf(fixes));
      expect(shown.map(({ status }) => status)).not.toContain('autoPaused');
      expect(shown[600]!.movingTimeS).toBe(600);
      expectWithin(shown[600]!.distanceM, truthM, 0.04 * truthM);
    }
  });

  test('goes on when the reported speed drops to zero in mid-walk', () => {
    const { fixes } = traceOf({ spells: [walking(400)] });
    const mute = fixes.map((fix, i) => (i > 100 ? { ...fix, speedMps: 0 } : fix));
    expect(watch(eventsOf(mute)).map(({ status }) => status)).not.toContain('autoPaused');
  });

  describe('with a speed that hovers between 0.25 and 0.65 m/s', () => {
    const hovering = (periodS: number) => [
      walking(60),
      walking(600, (s) => 0.45 + 0.2 * Math.sin((2 * Math.PI * s) / periodS)),
    ];

    test.each([8, 20, 30])('does not flap (every %i s)', (periodS) => {
      const outing = { spells: hovering(periodS), receiver: RECEIVERS.exact };
      const { fixes, truthM } = traceOf({ ...outing, speed: 'missing' });
      const shown = watch(eventsOf(fixes));
      expect(shown.map(({ status }) => status)).not.toContain('autoPaused');
      expectWithin(shown[660]!.distanceM, truthM, 2);
    });

    test.each(SEEDS)('loses no distance to a drifting receiver (seed %i)', (seed) => {
      const { fixes, truthM } = traceOf({ spells: hovering(20), seed });
      const walk = record(eventsOf(fixes));
      expectWithin(walk.distanceM, truthM, 0.05 * truthM);
      expect(walk.pauses.length).toBeLessThanOrEqual(2);
    });
  });

  test('stays paused below 0.6 m/s, and still counts the ground', () => {
    const spells = [walking(60), standing(60), walking(200, 0.45), walking(60)];
    const { fixes, truthM } = traceOf({ spells, receiver: RECEIVERS.exact, speed: 'missing' });
    const shown = watch(eventsOf(fixes));
    expect(shown.slice(135, 320).map(({ status }) => status)).not.toContain('walking');
    expect(shown[325]!.status).toBe('walking');
    expectWithin(shown[380]!.movingTimeS, 120, 4);
    expectWithin(shown[380]!.distanceM, truthM, 3);
  });

  test('leaves out two minutes of standing at the start', () => {
    const { fixes, truthM } = traceOf({ spells: [standing(120), walking(1200)] });
    const walk = record(eventsOf(fixes));
    expectWithin(walk.movingTimeS, 1200, 4);
    expect(walk.elapsedS).toBe(1320);
    expectWithin(walk.distanceM, truthM, 0.01 * truthM);
  });

  test('changes the time and never the distance', () => {
    const events = eventsOf(traceOf({ spells: STOP_AND_GO }).fixes);
    const off = record(events, { autoPause: false });
    expect(off.movingTimeS).toBe(300);
    expect(off.pauses).toEqual([]);
    expect(off.distanceM).toBe(record(events).distanceM);
    expect(watch(events, { autoPause: false })[170]).toMatchObject({
      status: 'walking',
      movingTimeS: 170,
    });
  });

  test.each([
    [true, 260],
    [false, 280],
  ])('switched to %s in a stop, applies from that moment', (on, movingS) => {
    const { fixes } = traceOf({ spells: STOP_AND_GO });
    const events = eventsOf(fixes, { type: 'autoPause', t: at(140), on });
    expectWithin(record(events, { autoPause: !on }).movingTimeS, movingS, 3);
  });

  test('shows walking as soon as the pedometer does', () => {
    const { fixes } = traceOf({ spells: STOP_AND_GO, speed: 'missing' });
    const counts = [178, 179].map((s, i) => ({ type: 'steps' as const, t: at(s), total: 200 + i }));
    const { state } = record(eventsOf(fixes.slice(0, 180), ...counts));
    expect(readout(state, at(179), OPEN_GROUND).status).toBe('walking');
    expect(readout(state, at(185), OPEN_GROUND).status).toBe('autoPaused');
  });
});

describe('a manual pause', () => {
  const { fixes } = traceOf({ spells: [walking(1000, 1.25)], receiver: RECEIVERS.exact });
  const events = eventsOf(fixes, tap('pause', 300), tap('resume', 700));

  test.each([true, false])('neither counts nor draws 500 m (auto-pause %s)', (autoPause) => {
    const walk = record(events, { autoPause });
    expectWithin(walk.distanceM, 748.75, 1);
    expect(walk).toMatchObject({ movingTimeS: 600, elapsedS: 1000, pauses: [[300, 700]] });
    const [before, after] = stretchesOf(walk.points);
    expectWithin(metresBetween(before![before!.length - 1]!, after![0]!), 500, 2);
  });

  test('is not ended by walking, and the map still follows', () => {
    const shown = watch(events).slice(302, 700);
    expect(new Set(shown.map(({ status }) => status))).toEqual(new Set(['paused']));
    expect(shown[397]!.distanceM).toBe(shown[0]!.distanceM);
    expectWithin(shown[397]!.eleM!, 40, 5);
    expect(metresBetween(shown[397]!.walker!.at, shown[0]!.walker!.at)).toBeGreaterThan(450);
  });

  test('takes repeated taps as one', () => {
    const taps = [tap('resume', 100), tap('pause', 300), tap('pause', 301), tap('resume', 700)];
    expect(record(eventsOf(fixes, ...taps, tap('resume', 701))).points).toEqual(
      record(events).points,
    );
  });

  test('can be resumed after the clock was set back', () => {
    const { state } = record([
      ...eventsOf(fixes.slice(0, 50), tap('pause', 50)),
      tap('resume', 20),
    ]);
    expect(phaseOf(state)).toBe('recording');
  });
});

describe('the signal', () => {
  const { fixes } = traceOf({ spells: [walking(100)] });
  const { state } = record(eventsOf(fixes));

  test('is searched for until a fix is good enough', () => {
    const poor = fixes.slice(0, 30).map((fix) => ({ ...fix, accuracyM: 80 }));
    const shown = watch(eventsOf(poor))[29];
    expect(shown).toMatchObject({ status: 'searching', gps: 'poor', walker: null, movingTimeS: 0 });
  });

  test('is shown as lost, not as a pause, and the clock holds', () => {
    const after = (seconds: number) => readout(state, at(100 + seconds), OPEN_GROUND);
    expect(after(3)).toMatchObject({ status: 'walking', gps: 'good', movingTimeS: 103 });
    expect(after(30)).toMatchObject({ status: 'noSignal', gps: 'none', elapsedS: 130 });
    expect(after(90).movingTimeS).toBe(after(30).movingTimeS);
  });
});

describe('a walk abandoned for hours', () => {
  const { fixes } = traceOf({ spells: [walking(300)] });
  const nextDay = fixes.map((fix) => ({ ...fix, t: fix.t + 20 * 3600_000 }));
  const whole = record(eventsOf(fixes, tap('finish', 300)), { autoPause: false });

  test.each([
    ['Finish', [tap('finish', 40_000)]],
    ['Resume', [tap('resume', 40_000)]],
    ['new fixes', eventsOf(nextDay)],
  ])('ends at its last fix on %s', (_, later) => {
    const walk = record([...eventsOf(fixes), ...later], { autoPause: false });
    expect(phaseOf(walk.state)).toBe('finished');
    expect(walk).toMatchObject({ endT: at(300), elapsedS: 300, points: whole.points });
  });

  test('is not a long lunch', () => {
    const { state } = record(eventsOf(fixes));
    expect(isAbandoned(state, at(2 * 3600))).toBe(false);
    expect(isAbandoned(state, at(4 * 3600))).toBe(true);
  });
});
