import fc from 'fast-check';

import { eastward, HILL, sceneWith } from '@testing/mapScene';

import { distancesAlong } from '../geo/line';
import { metresBetween, shifted } from '../geo/measure';
import { SceneChanges } from './changes';
import { Drawing } from './drawing';
import { readAppMessages } from './messages';
import type { Piece } from './pieces';
import type { MapLine } from './scene';

/** Both ends of the bridge, and the features that a page would hold. */
function bridge() {
  const [changes, drawing] = [new SceneChanges(), new Drawing()];
  const held = new Map<string, Piece>();
  const show = (...lines: MapLine[]) => {
    const text = JSON.stringify(changes.toReach(sceneWith({ lines })));
    const { gone, fresh } = drawing.apply(readAppMessages(text));
    for (const key of gone) held.delete(key);
    for (const piece of fresh) held.set(piece.key, piece);
    return { text, redrawn: fresh.flatMap((piece) => piece.points).length };
  };
  const metresOf = (look: string): number =>
    drawing
      .pieces()
      .filter((piece) => piece.look === look)
      .reduce((sum, { points }) => sum + distancesAlong(points).at(-1)!, 0);
  return { show, held, drawing, metresOf };
}

test('after any run of changes a page holds what a new page would', () => {
  const line = (id: string) =>
    fc
      .record({
        look: fc.constantFrom('track', 'ahead'),
        count: fc.constantFrom(0, 1, 2, 127, 128, 129, 130, 200, 257, 400),
        unsettled: fc.nat(5),
        northM: fc.constantFrom(0, 0, 0, 50),
        walkedM: fc.constantFrom(0, 5, 1275, 1280, 1285, 2560, 9000),
        skips: fc.constantFrom([], [], [0], [126, 127, 128]),
      })
      .map(({ count, unsettled, northM, ...rest }) => {
        const points = eastward(count, 10, northM).map((point, i) =>
          i >= count - unsettled ? shifted(point, 0, unsettled) : point,
        );
        return { id, points, ...rest } as MapLine;
      });
  const scene = fc.tuple(fc.option(line('a')), fc.option(line('b')));
  fc.assert(
    fc.property(fc.array(scene, { minLength: 2, maxLength: 6 }), (scenes) => {
      const [old, fresh] = [bridge(), bridge()];
      for (const lines of scenes) old.show(...lines.filter((each) => each !== null));
      fresh.show(...scenes.at(-1)!.filter((each) => each !== null));
      const json = ({ held }: typeof old) =>
        [...held.values()].map((p) => JSON.stringify(p)).sort();
      expect(json(old)).toEqual(json(fresh));
    }),
    { seed: 7, numRuns: 200 },
  );
});

test('a fix in the tenth hour costs what one in the first does', () => {
  const whole = eastward(18_000, 2.6);
  const route = eastward(3000, 16, 5);
  const costsFrom = (count: number) => {
    const { show } = bridge();
    const points = whole.slice(0, count);
    let reads = 0;
    const counted = new Proxy(points, { get: (list, key) => (reads++, list[key as never]) });
    const step = () =>
      show(
        { id: 'route', look: 'ahead', points: route, walkedM: points.length * 2.6 },
        { id: 'track', look: 'track', points: counted },
      );
    step();
    return whole.slice(count, count + 300).map((point) => {
      points.push(point);
      reads = 0;
      const { text, redrawn } = step();
      return { reads, bytes: text.length, redrawn };
    });
  };
  for (const cost of [...costsFrom(600), ...costsFrom(17_600)]) {
    expect(cost.reads).toBeLessThan(160);
    expect(cost.bytes).toBeLessThan(200);
    expect(cost.redrawn).toBeLessThan(4 * 130);
  }
});

test('an unchanged scene sends nothing, even in new arrays', () => {
  const { show } = bridge();
  show({ id: 'a', look: 'loop0', points: eastward(300) });
  expect(show({ id: 'a', look: 'loop0', points: eastward(300) }).text).toBe('[]');
});

test('a detour in the middle of a line is drawn, though its ends and count are the same', () => {
  const { show, metresOf } = bridge();
  const points = eastward(300);
  show({ id: 'a', look: 'track', points });
  show({
    id: 'a',
    look: 'track',
    points: points.map((p, i) => (i === 9 ? shifted(p, 0, 100) : p)),
  });
  expect(metresOf('track')).toBeCloseTo(2970 + 2 * Math.hypot(10, 100), 0);
});

test.each([3, 64, 200])('the last %d points can be replaced in place', (count) => {
  const { show, drawing } = bridge();
  const points = eastward(300);
  show({ id: 'a', look: 'track', points });
  points.splice(-count, count, ...eastward(count + 1, 10, 50));
  show({ id: 'a', look: 'track', points });
  const drawn = drawing.pieces().flatMap((piece, i) => piece.points.slice(i === 0 ? 0 : 1));
  expect(drawn.map((point, i) => Math.round(metresBetween(point, points[i]!)))).toEqual(
    Array(301).fill(0),
  );
});

test('a loop turned round is redrawn, though its ends and length are the same', () => {
  const { show, drawing } = bridge();
  const loop = [...eastward(100), ...eastward(100, 10, 80).reverse(), HILL];
  show({ id: 'a', look: 'ahead', points: loop });
  show({ id: 'a', look: 'ahead', points: [...loop].reverse() });
  expect(metresBetween(drawing.pieces()[0]!.points[1]!, loop.at(-2)!)).toBeLessThan(0.05);
});

test('the walked part ends where the walker is, and skipped ground does not count', () => {
  const { show, metresOf, drawing } = bridge();
  show({
    id: 'a',
    look: 'ahead',
    points: eastward(301),
    skips: [5, 6],
    walkedM: 1503,
    arrows: true,
  });
  expect(metresOf('walked')).toBeCloseTo(1503, 0);
  expect(metresOf('skipped')).toBeCloseTo(20, 0);
  expect(metresOf('ahead')).toBeCloseTo(3000 - 1503 - 20, 0);
  expect(drawing.pieces().every(({ look, arrows }) => arrows === (look === 'ahead'))).toBe(true);
  expect(drawing.pieces().at(-1)!.look).toBe('ahead');
});

describe('loops that share their first stretch', () => {
  const shared = eastward(30);
  const { show, drawing } = bridge();
  show(
    { id: 'a', look: 'loop0', badge: 'A', points: [...shared, shifted(HILL, 300, 300)] },
    {
      id: 'b',
      look: 'loop1',
      badge: 'B',
      dimmed: true,
      points: [...shared, shifted(HILL, 300, -300)],
    },
  );
  const tap = (east: number, north: number) =>
    drawing.lineAt(shifted(HILL, east, north), { centre: HILL, zoom: 15 });

  test('get their badges where they are apart', () => {
    const [a, b] = drawing.badges();
    expect([a!.text, b!.text]).toEqual(['A', 'B']);
    expect(metresBetween(a!.at, b!.at)).toBeGreaterThan(550);
  });

  test('give a tap to the line nearby, or to the one on top', () => {
    expect([tap(100, 10), tap(310, -200), tap(100, 100)]).toEqual(['a', 'b', null]);
  });
});
