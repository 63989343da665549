import { eastward, HILL, sceneWith, THEME } from '@testing/mapScene';

import { bboxAround } from '../geo/bounds';
import { MapLink } from './link';
import { fixedPins } from './looks';
import type { PageMessage } from './messages';
import { type Picture, PlainPage } from './plainPage';
import { arrowsPath, gridPath, linePath } from './plainPaths';
import type { Scene } from './scene';
import { pixelOf } from './view';

const SIZE = { width: 400, height: 800 };
const MIDDLE = { x: 200, y: 400 };
const near = (values: object) =>
  Object.fromEntries(Object.entries(values).map(([key, n]) => [key, expect.closeTo(n, 5)]));

function opened(scene: Partial<Scene>) {
  const link = new MapLink();
  const heard: PageMessage[] = [];
  let picture: Picture;
  const page = new PlainPage(
    (text) => link.receive(text),
    (drawn) => (picture = drawn),
  );
  link.connect({
    post: (text) => page.post(text),
    readTile: async () => null,
    hear: (m) => heard.push(m),
  });
  link.show(sceneWith(scene), { centre: HILL, zoom: 14 }, true);
  page.start();
  page.resize(SIZE);
  heard.length = 0;
  return { page, heard, view: () => picture.view, stage: () => picture.stage };
}

test('taps and long presses name the ground under them', () => {
  const { page, heard } = opened({ lines: [{ id: 'a', look: 'loop0', points: eastward(9) }] });
  page.tap(MIDDLE);
  page.hold(MIDDLE);
  expect(heard).toEqual([
    { type: 'press', at: near(HILL), lineId: 'a' },
    { type: 'longPress', at: near(HILL) },
  ]);
});

test('the ground stays under a dragging or pinching finger', () => {
  const { page, heard, view } = opened({});
  page.touch(MIDDLE);
  page.drag({ x: 220, y: 300 });
  page.drag({ x: 250, y: 100 });
  expect(heard).toEqual([{ type: 'userMove' }]);
  page.touch({ x: 250, y: 100 });
  page.pinch({ x: 250, y: 100 }, 4);
  page.resize(SIZE);
  expect(view().zoom).toBe(16);
  expect(pixelOf(HILL, view(), SIZE)).toEqual(near({ x: 250, y: 100 }));
});

test('a drag on the selection moves it and not the map', () => {
  const selection = bboxAround(HILL, 300);
  const { page, heard, view } = opened({ selection });
  page.touch(MIDDLE);
  page.drag({ x: 250, y: 400 });
  expect(heard.map(({ type }) => type)).toEqual(['selected']);
  expect(view().centre).toEqual(near(HILL));
});

test('arrows point along the line', () => {
  const tips = (points: ReturnType<typeof eastward>) =>
    [...arrowsPath(points, 15).matchAll(/M(\S+) \S+?L(\S+) /g)].map(([, tail, tip]) =>
      Math.sign(Number(tip) - Number(tail)),
    );
  expect(linePath(eastward(2, 300), 15)).toMatch(/^M0.0 0.0L20\d\.\d 0.0$/);
  expect(tips(eastward(31))).toEqual([1, 1, 1]);
  expect(tips([HILL, ...eastward(31)].reverse())).toEqual([-1, -1, -1]);
});

test('the grid covers the map at any zoom', () => {
  for (const zoom of [3, 14.5, 18.99]) {
    const columns = [...gridPath({ centre: HILL, zoom }, SIZE).matchAll(/M(\S+) 0V/g)];
    expect(Number(columns[0]![1])).toBeLessThan(96);
    expect(Number(columns.at(-1)![1])).toBeGreaterThan(SIZE.width - 96);
  }
});

test('a stop holds its number, and longer text goes underneath', () => {
  const pin = (label: string) =>
    fixedPins(opened({ markers: [{ id: 's', at: HILL, look: 'stop', label }] }).stage(), THEME)[0];
  expect(pin('10')).toMatchObject({ text: '10', caption: '' });
  expect(pin('Café')).toMatchObject({ text: '', caption: 'Café' });
});
