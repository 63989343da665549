import fc from 'fast-check';

import {
  courseOf,
  type Gait,
  lineOf,
  ORIGIN,
  SHAPES,
  START_T,
  walkAlong,
} from '../../../testing/courses';
import { metresBetween, shifted } from '../geo/measure';
import type { Course, LatLon } from '../model';
import { reverseCourse } from '../route/reverse';
import { beginFollowing, follow, type Sighting } from './follow';
import { prepareGuide } from './guide';
import { cueBetween, progressOf } from './progress';

function followed<Fix extends Sighting>(course: Course, fixes: Fix[]) {
  const guide = prepareGuide(course);
  let state = beginFollowing();
  return fixes.map((fix) => {
    const before = state;
    state = follow(guide, state, fix);
    return { ...fix, ...progressOf(guide, state), state, cue: cueBetween(before, state, 'km') };
  });
}

const walked = (course: Course, line: LatLon[], gait?: Gait) =>
  followed(course, walkAlong(line, gait));
type Step = ReturnType<typeof walked>[number];
const phasesOf = (steps: Step[]) =>
  steps.map((s) => s.phase).filter((p, i, all) => p !== all[i - 1]);
const after = (steps: Step[], truthM: number) => steps.filter((step) => step.truthM >= truthM);
/** The worst error of a walker who really has `totalM`, less what they have walked, still to go. */
const worstError = (steps: Step[], totalM: number) =>
  Math.max(...steps.map((step) => Math.abs(step.remainingM - (totalM - step.truthM))));

const sizes = fc.integer({ min: 200, max: 500 });
const gaits = fc.record({
  seed: fc.nat(),
  speedMps: fc.integer({ min: 8, max: 19 }).map((tenths) => tenths / 10),
  everyS: fc.constantFrom(1, 1, 2),
  noiseM: fc.constant(5),
  driftS: fc.constantFrom(0, 0, 10, 60),
});
const shares = fc.integer({ min: 20, max: 80 }).map((percent) => percent / 100);
const RUNS = { seed: 5, numRuns: 25 };

describe.each(Object.entries(SHAPES))('%s, with 5 m of noise', (_, shape) => {
  it('keeps the remaining distance within 30 m, and at zero only at the end', () => {
    const holds = fc.property(sizes, gaits, fc.boolean(), (size, gait, reversed) => {
      const course = reversed ? reverseCourse(courseOf(shape(size))) : courseOf(shape(size));
      const steps = walked(course, course.geometry, gait);
      expect(worstError(steps, course.lengthM)).toBeLessThanOrEqual(30);
      expect(phasesOf(steps)).toEqual(['onRoute', 'arrived']);
      expect(steps.every((s) => (s.remainingM === 0) === (s.phase === 'arrived'))).toBe(true);
    });
    fc.assert(holds, RUNS);
  });

  it('finds its place again within 50 m after a signal gap', () => {
    const gaps = fc.integer({ min: 20, max: 200 });
    const holds = fc.property(sizes, gaits, shares, gaps, (size, gait, share, gapM) => {
      const course = courseOf(shape(size));
      const lostM = (course.lengthM - gapM - 60) * share;
      const fixes = walkAlong(course.geometry, gait);
      const steps = followed(
        course,
        fixes.filter(({ truthM }) => truthM < lostM || truthM > lostM + gapM),
      );
      expect(worstError(after(steps, lostM + gapM + 50), course.lengthM)).toBeLessThanOrEqual(30);
      expect(phasesOf(steps)).toEqual(['onRoute', 'arrived']);
    });
    fc.assert(holds, RUNS);
  });

  it('holds its place while the walker stands for three minutes', () => {
    const holds = fc.property(sizes, fc.nat(), shares, (size, seed, share) => {
      const course = courseOf(shape(size));
      const rests = [{ atM: course.lengthM * share, seconds: 180 }];
      const steps = walked(course, course.geometry, { seed, noiseM: 5, rests });
      expect(worstError(steps, course.lengthM)).toBeLessThanOrEqual(30);
    });
    fc.assert(holds, RUNS);
  });
});

const square = courseOf(SHAPES['a loop'](400));
const outAndBack = courseOf(SHAPES['an out-and-back'](400));
const straight = courseOf(lineOf(0, 0, 2000, 0));
const withGaits = (check: (gait: Gait) => void) => fc.assert(fc.property(gaits, check), RUNS);

describe('setting out', () => {
  it.each([5, 25, 60, 150])(
    'leaves a whole loop when the first fix is %i m before its end',
    (m) => {
      withGaits((gait) => {
        const steps = walked(square, [...lineOf(0, m), ...square.geometry], gait);
        const toStart = steps.filter(({ truthM }) => truthM <= m);
        expect(Math.min(...toStart.map((step) => step.remainingM))).toBeGreaterThan(1570);
        expect(worstError(after(steps, m), 1600 + m)).toBeLessThanOrEqual(30);
      });
    },
  );

  it('points to a distant route, and raises no alarm however long that takes', () => {
    const steps = walked(straight, lineOf(500, -600, 500, 0, 700, 0));
    expect(steps[0]).toMatchObject({ phase: 'approaching', remainingM: straight.lengthM });
    expect(steps[0]!.wayBack!.distanceM).toBeCloseTo(600, 0);
    expect(Math.cos((steps[0]!.wayBack!.headingDeg * Math.PI) / 180)).toBeCloseTo(1, 3);
    expect(phasesOf(steps)).toEqual(['approaching', 'onRoute']);
    expect(steps.filter((step) => step.cue)).toEqual([]);
  });

  it('sends someone who stands at the far end to the start, and does not call it arriving', () => {
    const [step] = walked(straight, lineOf(2000, 0, 1990, 0));
    expect(step).toMatchObject({ phase: 'approaching', wayBack: { to: ORIGIN } });
  });

  it('has nothing to point at before the first fix', () => {
    const progress = progressOf(prepareGuide(square), beginFollowing());
    expect(progress).toMatchObject({ phase: 'approaching', walkedM: 0, wayBack: null });
  });

  it.each([
    ['a loop', square, lineOf(400, 200, 400, 400, 0, 400, 0, 0), 1000],
    ['the way out', outAndBack, lineOf(300, 0, 400, 0, 400, 400, 400, 0, 0, 0), 1300],
    ['the way back', outAndBack, lineOf(400, 200, 400, 0, 0, 0), 600],
  ])('joins %s part-way', (_, course, line, leftM) => {
    withGaits((gait) => {
      expect(worstError(after(walked(course, line, gait), 40), leftM)).toBeLessThanOrEqual(30);
    });
  });

  it('takes a late joiner to be on the first of two laps', () => {
    const laps = courseOf(SHAPES['two laps'](400));
    const rest = laps.geometry.slice(12);
    withGaits((gait) => {
      expect(worstError(walked(laps, rest, gait), courseOf(rest).lengthM)).toBeLessThanOrEqual(30);
    });
  });

  it('refuses a course with no length', () => {
    expect(() => prepareGuide(courseOf(lineOf(0, 0, 0, 0)))).toThrow('no length');
  });
});

describe('going one’s own way', () => {
  it('takes up the route after a shortcut', () => {
    const line = lineOf(0, 0, 200, 0, 200, 400, 0, 400, 0, 0);
    withGaits((gait) => {
      const steps = walked(square, line, gait);
      expect(worstError(after(steps, 620), 1200)).toBeLessThanOrEqual(30);
      expect(phasesOf(steps)).toEqual(['onRoute', 'offRoute', 'onRoute', 'arrived']);
    });
  });

  it('stays on the same lap after a shortcut', () => {
    const laps = courseOf([...square.geometry, ...square.geometry.slice(1)]);
    const line = [...lineOf(0, 0, 200, 0, 200, 400, 0, 400), ...square.geometry];
    withGaits((gait) => {
      expect(worstError(after(walked(laps, line, gait), 620), 2800)).toBeLessThanOrEqual(30);
    });
  });

  it('stays on the first lap though the receiver leans toward the second', () => {
    const lap = (y: number) => lineOf(0, y, 1500, y, 1500, 200 + y, 0, 200 + y);
    const laps = courseOf([...lap(0), ...lap(9)]);
    const steps = walked(laps, lineOf(0, 9, 1500, 9), { noiseM: 2 });
    expect(worstError(steps, laps.lengthM)).toBeLessThanOrEqual(30);
  });

  it('counts up again when the walker turns back on a loop, and does not arrive at its start', () => {
    withGaits((gait) => {
      const steps = walked(square, lineOf(0, 0, 400, 0, 400, 100, 400, 0, 0, 0), gait);
      const errors = after(steps, 500).map((s) => Math.abs(s.remainingM - (600 + s.truthM)));
      expect(Math.max(...errors)).toBeLessThanOrEqual(30);
      expect(phasesOf(steps)).toEqual(['onRoute']);
    });
  });

  it('takes turning back on an out-and-back for the way home', () => {
    withGaits((gait) => {
      const steps = walked(outAndBack, lineOf(0, 0, 400, 0, 400, 100, 400, 0, 0, 0), gait);
      expect(worstError(after(steps, 620), 1000)).toBeLessThanOrEqual(30);
      expect(steps.at(-1)!.phase).toBe('arrived');
    });
  });

  it('begins afresh for someone who went home for their keys', () => {
    const line = [...lineOf(0, 0, 300, 0), ...outAndBack.geometry];
    withGaits((gait) => {
      expect(worstError(after(walked(outAndBack, line, gait), 730), 2200)).toBeLessThanOrEqual(30);
    });
  });

  it('stays arrived, with no alarm, when the walker goes on home', () => {
    const steps = walked(square, [...square.geometry, ...lineOf(0, -400)]);
    expect(phasesOf(steps)).toEqual(['onRoute', 'arrived']);
    expect(steps.flatMap((step) => step.cue ?? [])).toEqual([
      { say: 'You have reached the end of the route.', vibrate: true },
    ]);
  });
});

describe('the off-route warning', () => {
  const detour = lineOf(0, 0, 300, 0, 300, 120, 400, 120, 400, 0, 600, 0);

  it.each([1, 5])('comes 20 s after passing 50 m, with a fix every %i s', (everyS) => {
    const steps = walked(straight, detour, { everyS });
    const left = steps.find((step) => step.truthM > 350)!;
    const raised = steps.find((step) => step.phase === 'offRoute')!;
    expect(raised.t - left.t).toBe(20_000);
    expect(metresBetween(raised.wayBack!.to, shifted(ORIGIN, 300, 0))).toBeLessThan(1);
    expect(steps.flatMap((step) => step.cue ?? [])).toEqual([
      {
        say: expect.stringMatching(/^Off route\. The route is 7\d meters to the south\.$/),
        vibrate: true,
      },
      { say: 'Back on the route.', vibrate: false },
    ]);
  });

  it('speaks in feet to those who chose miles', () => {
    const steps = walked(straight, detour);
    const i = steps.findIndex((step) => step.phase === 'offRoute');
    expect(cueBetween(steps[i - 1]!.state, steps[i]!.state, 'mi')!.say).toMatch(/ 2\d\d feet /);
  });

  it('does not come for less than 20 s away, nor for a long walk at 45 m', () => {
    const brief = lineOf(0, 0, 300, 0, 300, 60, 300, 0, 400, 0, 400, 45, 900, 45);
    expect(phasesOf(walked(straight, brief))).toEqual(['onRoute']);
  });

  it('does not flap along its edge', () => {
    const edge = lineOf(0, 0, 100, 0, 100, 90, 150, 90, 150, 52, 900, 52, 900, 0, 1000, 0);
    withGaits((gait) => {
      const steps = walked(straight, edge, { ...gait, driftS: 0 });
      expect(phasesOf(steps)).toEqual(['onRoute', 'offRoute', 'onRoute']);
    });
  });

  it('is never raised by one wild fix, even with a signal gap on either side', () => {
    const leaps = fc.integer({ min: 60, max: 5000 });
    const holds = fc.property(leaps, fc.nat(60), fc.nat(60), (leapM, gapBefore, gapAfter) => {
      const fixes = walkAlong(lineOf(0, 0, 600, 0));
      const wild = { ...fixes[200]!, ...shifted(fixes[200]!, 0, leapM) };
      const steps = followed(straight, [
        ...fixes.slice(0, 200 - gapBefore),
        wild,
        ...fixes.slice(201 + gapAfter),
      ]);
      expect(phasesOf(steps)).toEqual(['onRoute']);
      expect(worstError(after(steps, 270), 2000)).toBeLessThanOrEqual(30);
    });
    fc.assert(holds, { seed: 5, numRuns: 100 });
  });

  it('is not cleared by one stray fix on the route', () => {
    const fixes = walkAlong(lineOf(0, 0, 100, 0, 100, 60, 500, 60));
    fixes[250] = { ...fixes[250]!, ...shifted(fixes[250]!, 0, -30) };
    expect(phasesOf(followed(straight, fixes))).toEqual(['onRoute', 'offRoute']);
  });
});

describe('a stretch that the original walk skipped', () => {
  const course = courseOf(lineOf(0, 0, 400, 0, 900, 0, 1300, 0), { skips: [1] });

  it('may be crossed by any sensible way, with no alarm', () => {
    withGaits((gait) => {
      const steps = walked(course, lineOf(0, 0, 400, 0, 400, 150, 900, 150, 900, 0, 1300, 0), gait);
      expect(new Set(phasesOf(steps))).toEqual(new Set(['onRoute', 'skipping', 'arrived']));
      const midway = steps.find((step) => step.truthM > 800)!;
      expect(midway.wayBack!.to).toEqual(course.geometry[2]);
      expect(Math.abs(midway.remainingM - 400)).toBeLessThanOrEqual(30);
      expect(worstError(after(steps, 1200), 1600)).toBeLessThanOrEqual(30);
    });
  });

  it('is no excuse for heading somewhere else', () => {
    const steps = walked(course, lineOf(0, 0, 400, 0, 400, -800));
    expect(phasesOf(steps)).toEqual(['onRoute', 'skipping', 'offRoute']);
  });
});

describe('stops', () => {
  const stopAt = (order: number, label: string, at: LatLon) => ({ id: label, label, order, ...at });

  it('come in turn, each on its own pass of a shared path', () => {
    const [tip, gate] = lineOf(400, 400, 200, 0);
    const stops = [stopAt(0, 'Viewpoint', tip!), stopAt(1, 'Café', gate!)];
    const steps = walked({ ...outAndBack, stops }, outAndBack.geometry);
    expect(steps[0]!.nextStop).toMatchObject({ label: 'Viewpoint', order: 0 });
    expect(steps[0]!.nextStop!.distanceM).toBeCloseTo(800, 0);
    const homeward = steps.find((step) => step.truthM > 1000)!;
    expect(homeward.nextStop!.label).toBe('Café');
    expect(homeward.nextStop!.distanceM).toBeCloseTo(400, -1);
    expect(steps.at(-1)!.nextStop).toBeNull();
  });
});

describe('the state', () => {
  it('is small, is never changed in place, and carries on the same from JSON', () => {
    const laps = courseOf(Array.from({ length: 12 }, () => SHAPES['a loop'](60)).flat());
    const guide = prepareGuide(laps);
    let state = beginFollowing();
    for (const step of walked(laps, laps.geometry, { noiseM: 5 })) {
      const stored = JSON.stringify(state);
      const reread = JSON.parse(stored);
      state = follow(guide, reread, step);
      expect(JSON.stringify([reread, state])).toBe(`[${stored},${JSON.stringify(step.state)}]`);
      expect(stored.length).toBeLessThan(800);
    }
    expect(state.phase).toBe('arrived');
  });

  it('ignores a fix that is not newer than the last', () => {
    const guide = prepareGuide(straight);
    const state = follow(guide, beginFollowing(), { ...ORIGIN, t: START_T });
    expect(follow(guide, state, { ...shifted(ORIGIN, 20, 0), t: START_T })).toBe(state);
  });
});

it('follows a route across the 180th meridian', () => {
  const course = courseOf([
    { lat: -16.8, lon: 179.997 },
    { lat: -16.8, lon: -179.997 },
  ]);
  const fixes = walkAlong([
    { lat: -16.8, lon: 179.997 },
    { lat: -16.8, lon: 180.003 },
  ]).map((fix) => ({
    ...fix,
    lon: fix.lon >= 180 ? fix.lon - 360 : fix.lon,
  }));
  const steps = followed(course, fixes);
  expect(worstError(steps, course.lengthM)).toBeLessThanOrEqual(30);
  expect(phasesOf(steps)).toEqual(['onRoute', 'arrived']);
});
