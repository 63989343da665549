import {
  at,
  drawn,
  footway,
  loopsOn,
  type Metres,
  networkOf,
  ring,
  shareOn,
  streetGrid,
  turnsBack,
  xyOf,
} from '@testing/paths';
import fc from 'fast-check';
import { bboxHolds } from '../geo/bounds';
import { distancesAlong } from '../geo/line';
import { metresBetween } from '../geo/measure';
import type { LatLon, RouteShape } from '../model';
import { climbM } from '../route/profile';
import { nearestPlace, sectionOf } from './section';
import { shapeAlong, shapeOf } from './shape';
import { bestSlot, routeThrough, stopsBbox } from './stops';

const terrain = ({ y }) => 50 + y / 20;
const town = networkOf({
  ways: [
    ...streetGrid(1000, 100),
    footway([400, 200], [440, 250]),
    footway(...ring(1400, 0, 1600, 200)),
    drawn({ highway: 'service', access: 'private' }, [1000, 500], [1400, 500]),
  ],
  terrain,
});

/** A route through corners, with a point every `stepM`. */
function routeOf(stepM: number, ...corners: Metres[]): RouteShape {
  const points = corners.slice(1).flatMap(([x, y], i) => {
    const [fromX, fromY] = corners[i];
    const steps = Math.round(Math.hypot(x - fromX, y - fromY) / stepM);
    return Array.from({ length: steps }, (_, k) => [
      fromX + ((x - fromX) * (k + 1)) / steps,
      fromY + ((y - fromY) * (k + 1)) / steps,
    ]);
  });
  return shapeAlong(
    [corners[0], ...points].map(([x, y]) => ({ ...at(x, y), eleM: terrain({ y }) })),
  );
}

const square = routeOf(100, ...ring(0, 0, 400, 400));
const through = (route: RouteShape, ...stops: Metres[]) =>
  routeThrough(
    town,
    route,
    stops.map((stop) => at(...stop)),
  );

function expectSound(
  { shape, snapped }: { shape: RouteShape; snapped: LatLon[] },
  original: RouteShape,
) {
  expect(metresBetween(shape.geometry[0], original.geometry[0])).toBeLessThan(0.01);
  expect(metresBetween(shape.geometry.at(-1), original.geometry.at(-1))).toBeLessThan(0.01);
  expect(shape.lengthM).toBeCloseTo(distancesAlong(shape.geometry, shape.skips).at(-1), 0);
  const distances = shape.elevationProfile.map(({ distM }) => distM);
  expect(distances).toEqual([...distances].sort((a, b) => a - b));
  expect(distances.at(-1)).toBeCloseTo(shape.lengthM);
  expect(shape.estDurationS).toBeCloseTo(shape.lengthM / 1.3 + 6 * climbM(shape.elevationProfile));
  let cursor = 0;
  for (const stop of snapped) {
    const { place, gapM } = nearestPlace(sectionOf(shape), stop, cursor);
    expect(gapM).toBeLessThan(0.2);
    cursor = place;
  }
}

test('a stop bends the loop through it, round the nearest block', () => {
  const result = through(square, [250, 510]);
  expectSound(result, square);
  expect(result.shape.lengthM).toBeCloseTo(1800, 0);
  expect(result.shape.gainM).toBeGreaterThan(square.gainM + 3);
  expect(shareOn(square, result.shape)).toBeGreaterThan(0.9);
  expect(turnsBack(result.shape)).toBe(false);
  expect(xyOf(result.snapped[0]).y).toBeCloseTo(500, 0);
});

test('a stop inside the loop does not collapse it', () => {
  expect(shareOn(square, through(square, [200, 200]).shape)).toBeGreaterThan(0.66);
});

test('a stop up a dead end is visited there and back', () => {
  const { shape } = through(square, [440, 250]);
  expect(shape.lengthM).toBeCloseTo(1600 + 2 * Math.hypot(40, 50), 0);
});

test('a stop on the route changes nothing, and no stops give the original', () => {
  expect(through(square, [150, 3]).shape.geometry).toEqual(square.geometry);
  expect(through(square).shape).toBe(square);
});

test('stops in the opposite order turn the loop round', () => {
  const [forward, backward] = [
    through(square, [250, -100], [-100, 250]),
    through(square, [-100, 250], [250, -100]),
  ];
  expectSound(backward, square);
  expect(backward.shape.lengthM).toBeCloseTo(forward.shape.lengthM, 0);
});

test('a new stop goes where the route passes it', () => {
  const { shape, snapped } = through(square, [500, 250], [-100, 250]);
  const slots = [at(250, -100), at(250, 500), at(-20, 50)].map((stop) =>
    bestSlot(shape, snapped, stop),
  );
  expect(slots).toEqual([0, 1, 2]);
});

test.each<[string, Metres]>([
  ['on an island of path', [1500, 0]],
  ['at the end of a private road', [1400, 500]],
  ['far from any path', [0, 3000]],
])('a stop %s is refused', (_, stop) => {
  expect(() => through(square, stop)).toThrow('No public path leads');
});

test('an eleventh stop is refused', () => {
  const stops = Array.from({ length: 11 }, (_, i): Metres => [30 * i, -100]);
  expect(through(square, ...stops.slice(1)).snapped).toHaveLength(10);
  expect(() => through(square, ...stops)).toThrow('at most 10 stops');
});

test('the ground to load holds the route, the stops and room for a detour', () => {
  const bbox = stopsBbox(square, [at(2000, 0)]);
  expect([at(-500, -500), at(2500, 900), at(3000, 0)].map((p) => bboxHolds(bbox, p))).toEqual([
    true,
    true,
    false,
  ]);
});

describe('a recorded route', () => {
  const track = routeOf(5, [-295, 6], [305, 6], [305, 306]);

  test('keeps its own two ends and its own line', () => {
    const result = through(track, [50, -100]);
    expectSound(result, track);
    expect(result.shape.lengthM - track.lengthM).toBeCloseTo(212, -1);
    expect(shareOn(track, result.shape)).toBeGreaterThan(0.85);
  });

  test('keeps a skip unwalked', () => {
    const geometry = [...track.geometry.slice(0, 20), ...track.geometry.slice(40)];
    const lengthM = distancesAlong(geometry, [19]).at(-1);
    const skipping = shapeOf(geometry, [19], lengthM, [
      { distM: 0, eleM: 90 },
      { distM: lengthM, eleM: 90 },
    ]);
    const result = through(skipping, [-250, -100], [250, -100]);
    expectSound(result, skipping);
    const [skip] = result.shape.skips;
    expect(result.shape.geometry.slice(skip, skip + 2)).toEqual(geometry.slice(19, 21));
    // Its heights lie 40 m above the terrain's, which is no reason for a climb.
    expect(result.shape.gainM).toBeLessThan(12);
  });

  test('with no heights gets none', () => {
    const { shape } = through({ ...track, elevationProfile: null, gainM: null }, [50, -100]);
    expect(shape).toMatchObject({ elevationProfile: null, gainM: null });
  });
});

test('any stops in any order are all passed, in that order, along streets', () => {
  const [loop] = loopsOn(town, at(30, 0), 2400);
  const metres = fc.integer({ min: -900, max: 900 });
  const offStreet = (value: number) => Math.abs(value - 100 * Math.round(value / 100));
  fc.assert(
    fc.property(fc.array(fc.tuple(metres, metres), { minLength: 1, maxLength: 10 }), (stops) => {
      const result = through(loop, ...stops);
      expectSound(result, loop);
      const points = result.shape.geometry
        .map(xyOf)
        .filter(({ x, y }) => !(x > 400 && x < 441 && y > 200 && y < 251));
      expect(
        Math.max(...points.map(({ x, y }) => Math.min(offStreet(x), offStreet(y)))),
      ).toBeLessThan(0.1);
      const { geometry } = result.shape;
      expect(
        Math.max(...geometry.slice(1).map((p, i) => metresBetween(geometry[i], p))),
      ).toBeLessThan(41);
    }),
    { seed: 3, numRuns: 150 },
  );
});
