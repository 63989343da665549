import {
  at,
  drawn,
  footway,
  loopsOn,
  networkOf,
  ring,
  shareOn,
  shareWhere,
  streetGrid,
  turnsBack,
  xyOf,
} from '@testing/paths';
import { metresBetween } from '../geo/measure';
import { joinGraphs } from '../graph/network';
import { findLoops } from './findLoops';
import { finish } from './work';

const town = networkOf({ ways: streetGrid(1000, 100) });
const TWO_KM = { mode: 'distance', metres: 2000 } as const;

describe('in a town of square blocks', () => {
  const loops = loopsOn(town, at(30, 8), 2000);

  test('three closed loops have the length asked for, stay in the radius and repeat nothing', () => {
    expect(loops).toHaveLength(3);
    for (const { geometry, lengthM, repeatedShare } of loops) {
      expect(lengthM).toBeCloseTo(2000, -1);
      expect(geometry.at(-1)).toEqual(geometry[0]);
      expect(Math.max(...geometry.map((p) => metresBetween(geometry[0], p)))).toBeLessThanOrEqual(
        800,
      );
      expect(repeatedShare).toBe(0);
    }
  });

  test('they start at the nearest point along a street, not at a junction', () => {
    expect(metresBetween(loops[0].geometry[0], at(30, 0))).toBeLessThan(0.1);
  });

  test('they are real choices', () => {
    for (const [a, b] of [
      [1, 0],
      [2, 0],
      [2, 1],
    ])
      expect(shareOn(loops[a], loops[b])).toBeLessThan(0.6);
  });

  test('with no terrain they have no profile and no gain', () => {
    expect(loops[0]).toMatchObject({ elevationProfile: null, gainM: null });
    expect(loops[0].estDurationS).toBeCloseTo(loops[0].lengthM / 1.3);
  });

  test('the same request gives the same loops, even while another search is under way', () => {
    const first = findLoops(town, { start: at(30, 8), target: TWO_KM });
    first.next();
    loopsOn(town, at(-300, 200), 3000);
    expect(finish(first)).toEqual(loops);
  });

  test('other loops are unlike all those shown', () => {
    const others = finish(findLoops(town, { start: at(30, 8), target: TWO_KM, shown: loops }));
    expect(others).toHaveLength(3);
    for (const other of others)
      for (const loop of loops) expect(shareOn(other, loop)).toBeLessThan(0.6);
  });

  test('progress only rises, and stays below 1', () => {
    const progress = [...findLoops(town, { start: at(0, 0), target: TWO_KM })];
    expect(new Set(progress).size).toBeGreaterThan(3);
    expect(progress).toEqual([...progress].sort((a, b) => a - b));
    expect(progress.at(-1)).toBeLessThan(1);
  });

  test('a start with no path within 250 m is refused, and one just within is not', () => {
    expect(() => loopsOn(town, at(1260, 0), 2000)).toThrow('no public path within 250 m');
    expect(() => loopsOn(joinGraphs([]), at(0, 0), 2000)).toThrow('no public path');
    expect(loopsOn(town, at(1240, 0), 2000)).toHaveLength(3);
  });
});

describe('what a walker prefers', () => {
  test('a park', () => {
    const areas = [drawn({ leisure: 'park' }, ...ring(-1000, -1000, -50, 1000))];
    const [best] = loopsOn(networkOf({ ways: streetGrid(1000, 100), areas }), at(0, 0), 2000);
    const inPark = shareWhere(best, ({ x }) => x < -50);
    expect(inPark).toBeGreaterThan(0.8);
    expect(best.greenShare).toBeCloseTo(inPark, 1);
  });

  test('the waterside', () => {
    const canal = drawn({ waterway: 'canal' }, [-1000, 215], [1000, 215]);
    const [best] = loopsOn(networkOf({ ways: [...streetGrid(1000, 100), canal] }), at(0, 0), 2000);
    expect(best.watersideShare).toBeGreaterThan(0.2);
  });

  test.each([
    { highway: 'primary' },
    { tunnel: 'yes' },
    { highway: 'footway', indoor: 'yes' },
    { highway: 'service', service: 'parking_aisle' },
    { highway: 'steps' },
  ])('anything to %j', (tags) => {
    const ways = streetGrid(1000, 100, ({ x }) => (x > 0 ? tags : {}));
    const loops = loopsOn(networkOf({ ways }), at(0, 0), 2000);
    expect(loops.map((loop) => shareWhere(loop, ({ x }) => x > 1))).toEqual([0, 0, 0]);
  });

  test('a way round to going up one pavement and down the other', () => {
    const pavements = footway([0, 0], [0, 300], [200, 300], [200, 288], [12, 288], [12, 0], [0, 0]);
    const block = drawn({ highway: 'unclassified' }, ...ring(-260, -260, 0, 0));
    const [best] = loopsOn(networkOf({ ways: [pavements, block] }), at(0, 0), 1000);
    expect(shareWhere(best, ({ y }) => y > 1)).toBe(0);
  });
});

describe('time targets', () => {
  const halfHourOn = (slope: number) => {
    const network = networkOf({
      ways: streetGrid(1000, 50),
      terrain: ({ x, y }) => 500 + slope * (x + y),
    });
    return finish(findLoops(network, { start: at(0, 0), target: { mode: 'time', minutes: 30 } }));
  };

  test('a hill shortens the loop, so that it still takes the time', () => {
    const loops = halfHourOn(0.03);
    expect(loops).toHaveLength(3);
    for (const { lengthM, estDurationS, gainM } of loops) {
      expect(lengthM).toBeLessThan(2250);
      expect(estDurationS).toBeCloseTo(lengthM / 1.3 + 6 * gainM);
      expect(Math.abs(estDurationS - 1800)).toBeLessThan(75);
    }
  });

  test('a mountain does not shorten it below the band', () => {
    const lengths = halfHourOn(0.3).map(({ lengthM }) => Math.round(lengthM));
    expect(lengths).toEqual([2000, 2000, 2000]);
  });
});

describe('where paths are few', () => {
  const lollipop = networkOf({
    ways: [footway([0, -200], [0, 0]), footway(...ring(0, 0, 150, 150))],
  });

  test('a dead end gives a lollipop, and one loop is all there is', () => {
    const loops = loopsOn(lollipop, at(0, -200), 1000);
    expect(loops).toHaveLength(1);
    expect(loops[0].lengthM).toBeCloseTo(1000, 0);
    expect(loops[0].repeatedShare).toBeCloseTo(0.2);
    const request = { start: at(0, -200), target: { ...TWO_KM, metres: 1000 }, shown: loops };
    expect(finish(findLoops(lollipop, request))).toEqual([]);
  });

  test('none fits a target far longer than the paths', () => {
    expect(loopsOn(lollipop, at(0, -200), 5000)).toEqual([]);
  });

  test('a winding lane with no loop gives a walk there and back', () => {
    const lane = networkOf({
      ways: [footway([0, 0], [0, 250], [900, 250])],
      terrain: ({ y }) => y / 10,
    });
    const [walk, other] = loopsOn(lane, at(0, 0), 1000);
    expect(other).toBeUndefined();
    expect(walk.repeatedShare).toBe(0.5);
    expect(Math.abs(walk.lengthM - 1000)).toBeLessThan(5);
    expect(walk.geometry).toEqual([...walk.geometry].reverse());
    expect(walk.gainM).toBeCloseTo(25, 0);
  });

  test('a straight lane gives nothing, since the walk would leave the radius', () => {
    expect(loopsOn(networkOf({ ways: [footway([0, 0], [0, 2000])] }), at(0, 1000), 1000)).toEqual(
      [],
    );
  });
});

describe('faults reported against other planners', () => {
  test('beside a river with one far bridge, loops still have the right length', () => {
    const ways = streetGrid(1500, 100, ({ x, y }) => (y === 50 && x !== 1400 ? null : {}));
    const loops = loopsOn(networkOf({ ways }), at(0, 0), 3000);
    expect(loops.map(({ lengthM }) => Math.round(lengthM / 10))).toEqual([300, 300, 300]);
  });

  test('dead ends all around leave no spur on a loop', () => {
    const streets = streetGrid(1000, 200);
    const closes = streets.map(({ points: [[x, y]] }) => footway([x, y], [x + 70, y + 90]));
    const loops = loopsOn(networkOf({ ways: [...streets, ...closes] }), at(100, 0), 2150);
    expect(loops).toHaveLength(3);
    expect(loops.map(turnsBack)).toEqual([false, false, false]);
  });

  test('a start on an island of path moves to the network beside it', () => {
    const island = footway(...ring(20, 20, 180, 180));
    const loops = loopsOn(
      networkOf({ ways: [...streetGrid(1000, 200), island] }),
      at(100, 21),
      2400,
    );
    expect(loops).toHaveLength(3);
    expect(xyOf(loops[0].geometry[0]).y).toBeCloseTo(0, 0);
  });

  // The short cut would close a loop of exactly the length asked for. The way round is 13% longer.
  const round = footway([0, 200], [0, 0], [200, 0], [200, 200], [200, 252], [0, 252], [0, 200]);
  const cut = (tags: Record<string, string>) => drawn(tags, [0, 200], [100, 200], [200, 200]);
  const lengthWith = (tags: Record<string, string>, rest = {}) =>
    Math.round(
      loopsOn(networkOf({ ways: [round, cut(tags)], ...rest }), at(100, 0), 800)[0].lengthM,
    );
  const gate = (tags: Record<string, string>) => ({ nodes: [drawn(tags, [100, 200])] });
  const grounds = (tags: Record<string, string>) => ({
    areas: [drawn(tags, ...ring(30, 150, 170, 230))],
  });
  const PATH = { highway: 'footway' };

  test.each([
    [PATH, {}],
    [{ highway: 'service', access: 'private', foot: 'yes' }, {}],
    [PATH, gate({ barrier: 'gate' })],
    [PATH, grounds({ landuse: 'cemetery' })],
    [{ highway: 'residential' }, grounds({ landuse: 'construction' })],
  ])('an open short cut is taken: %j %j', (tags, rest) => {
    expect(lengthWith(tags, rest)).toBe(800);
  });

  test.each([
    [{ ...PATH, access: 'private' }, {}],
    [{ ...PATH, access: 'customers' }, {}],
    [{ highway: 'cycleway', foot: 'no' }, {}],
    [{ route: 'ferry', foot: 'yes' }, {}],
    [{ highway: 'motorway_link' }, {}],
    [{ highway: 'trunk', motorroad: 'yes' }, {}],
    [{ highway: 'construction' }, {}],
    [{ highway: 'constructor' }, {}],
    [{ highway: 'path', sac_scale: 'alpine_hiking' }, {}],
    [PATH, gate({ barrier: 'gate', access: 'private' })],
    [PATH, gate({ barrier: 'gate', locked: 'yes' })],
    [PATH, gate({ barrier: 'turnstile' })],
    [PATH, grounds({ tourism: 'zoo' })],
    [PATH, grounds({ leisure: 'garden', fee: 'yes' })],
    [PATH, grounds({ leisure: 'garden', access: 'private' })],
    [PATH, grounds({ landuse: 'construction' })],
  ])('a barred short cut is never taken: %j %j', (tags, rest) => {
    expect(lengthWith(tags, rest)).toBe(904);
  });

  test('someone who starts deep inside paid grounds can walk in them', () => {
    const zoo = {
      ways: streetGrid(600, 100, () => PATH),
      areas: [drawn({ tourism: 'zoo' }, ...ring(-250, -250, 250, 250))],
    };
    const network = networkOf(zoo);
    expect(metresBetween(loopsOn(network, at(0, 0), 1000)[0].geometry[0], at(0, 0))).toBeLessThan(
      1,
    );
    const inside = ({ x, y }) => Math.max(Math.abs(x), Math.abs(y)) < 230;
    expect(loopsOn(network, at(280, 0), 2000).map((loop) => shareWhere(loop, inside))).toEqual([
      0, 0, 0,
    ]);
  });

  test.each([
    ['bridge', -30],
    ['tunnel', 60],
  ])('a level route over a %s has no climb', (kind, terrainM) => {
    const gainWith = (tags: Record<string, string>) => {
      const ways = [
        drawn({ ...PATH, ...tags }, [0, 0], [150, 0]),
        drawn({ ...PATH, ...tags }, [150, 0], [400, 0]),
        footway([400, 0], [400, 300], [0, 300], [0, 0]),
      ];
      const terrain = ({ x, y }) => 40 + (x > 50 && x < 350 && y < 100 ? terrainM : 0);
      return loopsOn(networkOf({ ways, terrain }), at(200, 300), 1400)[0].gainM;
    };
    expect(gainWith({ [kind]: 'yes' })).toBe(0);
    expect(gainWith({})).toBeGreaterThan(25);
  });
});
