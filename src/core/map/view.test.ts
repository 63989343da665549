import fc from 'fast-check';

import { HILL } from '@testing/mapScene';

import { bboxAround } from '../geo/bounds';
import { metresBetween } from '../geo/measure';
import { scaleBar } from './scale';
import { frameOf, grabSelection } from './selection';
import { NO_PADDING, pixelOf, placeAt, viewFor } from './view';

const SIZE = { width: 400, height: 800 };
const CARDS = { top: 40, right: 60, bottom: 320, left: 0 };
const VIEW = { centre: HILL, zoom: 14 };

test('a fitted box lies clear of the cards and fills the room one way', () => {
  const span = fc.double({ min: 0.004, max: 0.5, noNaN: true });
  fc.assert(
    fc.property(fc.integer({ min: -70, max: 70 }), span, span, (lat, wide, tall) => {
      const fit = [10, lat, 10 + wide, lat + tall] as [number, number, number, number];
      const { left, top, right, bottom } = frameOf(fit, viewFor({ fit }, SIZE, CARDS, 3), SIZE);
      const gaps = [left, top - 40, 340 - right, 480 - bottom];
      expect(Math.min(...gaps)).toBeCloseTo(30, 3);
    }),
    { seed: 3 },
  );
});

test('a single point is fitted with its surroundings', () => {
  const view = viewFor({ fit: bboxAround(HILL, 0) }, SIZE, NO_PADDING, 3);
  expect(view.zoom).toBe(17);
  expect(metresBetween(view.centre, HILL)).toBeLessThan(5);
});

test('cards that cover the whole map still leave a view', () => {
  const view = viewFor({ fit: bboxAround(HILL, 500) }, SIZE, { ...CARDS, bottom: 900 }, 3);
  expect(view.zoom).toBeGreaterThan(10);
});

test('a centre goes to the middle of the free part, at the zoom it had', () => {
  const view = viewFor({ centre: HILL }, SIZE, CARDS, 16);
  expect(view.zoom).toBe(16);
  expect(pixelOf(HILL, view, SIZE)).toEqual({ x: expect.closeTo(170), y: expect.closeTo(260) });
});

test.each([
  ['km', 16, '50 m', 50],
  ['km', 11, '1 km', 1000],
  ['mi', 16, '200 ft', 60.96],
  ['mi', 10, '2 mi', 3218.7],
] as const)('the scale in %s at zoom %d is %s long on the ground', (units, zoom, text, metres) => {
  const view = { centre: HILL, zoom };
  const bar = scaleBar(view, units);
  const end = placeAt({ x: 200 + bar.widthDp, y: 400 }, view, SIZE);
  expect(bar.text).toBe(text);
  expect(metresBetween(HILL, end)).toBeCloseTo(metres, 1);
});

describe('the selection', () => {
  const box = bboxAround(HILL, 300);
  const before = frameOf(box, VIEW, SIZE);
  const dragged = (from: [number, number], to: [number, number]) => {
    const drag = grabSelection(box, { x: from[0], y: from[1] }, VIEW, SIZE)!;
    const after = frameOf(drag({ x: to[0], y: to[1] }), VIEW, SIZE);
    return (['left', 'top', 'right', 'bottom'] as const).map(
      (side) => Math.round(after[side] - before[side]) + 0,
    );
  };

  test('is resized by a corner, without jumping to the finger', () => {
    const [x, y] = [before.right + 10, before.top - 10];
    expect(dragged([x, y], [x + 30, y - 20])).toEqual([0, -20, 30, 0]);
  });

  test('is moved by its inside', () => {
    expect(dragged([200, 400], [220, 350])).toEqual([20, -50, 20, -50]);
  });

  test('cannot be turned inside out', () => {
    const shrink = Math.round(before.right - before.left - 24);
    expect(dragged([before.left, before.top], [400, 800])).toEqual([shrink, shrink, 0, 0]);
  });

  test('leaves the map to pan from outside it, or when it fills the screen', () => {
    expect(grabSelection(box, { x: 200, y: 50 }, VIEW, SIZE)).toBeNull();
    expect(grabSelection(box, { x: 200, y: 400 }, { ...VIEW, zoom: 18 }, SIZE)).toBeNull();
  });
});
