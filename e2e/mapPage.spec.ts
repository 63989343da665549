import type { Page } from '@playwright/test';

import { bboxAround } from '../src/core/geo/bounds';
import { metresBetween, shifted } from '../src/core/geo/measure';
import { MapLink } from '../src/core/map/link';
import type { PageMessage } from '../src/core/map/messages';
import type { MapCamera, Scene } from '../src/core/map/scene';
import { frameOf } from '../src/core/map/selection';
import { type Pixel, pixelOf } from '../src/core/map/view';
import type { LatLon } from '../src/core/model';
import { eastward, HILL, sceneWith, THEME } from '../testing/mapScene';
import { buildMapPage } from '../tools/mapPage';
import { expect, test } from './app';
import { colorAt } from './map';

const SIZE = { width: 360, height: 480 };
const VIEW = { centre: HILL, zoom: 16 };
const MIDDLE = pixelOf(HILL, VIEW, SIZE);

test.use({ viewport: SIZE, hasTouch: true });

/** The page alone, by touch, spoken to as Android's web view speaks to it. */
async function openPage(page: Page, scene: Partial<Scene>) {
  const link = new MapLink();
  const heard: PageMessage[] = [];
  const deliver = (data: string) => document.dispatchEvent(new MessageEvent('message', { data }));
  link.connect({
    // The last tile can be answered after the test has ended.
    post: (text) => void page.evaluate(deliver, text).catch(() => {}),
    readTile: async () => null,
    hear: (message) => heard.push(message),
  });
  const show = (parts: Partial<Scene>, camera: MapCamera = VIEW) =>
    link.show(sceneWith(parts), camera, true);
  show(scene);
  await page.exposeFunction('toApp', (text: string) => link.receive(text));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (text) => toApp(text) }');
  await page.route('**/map-page', (route) =>
    route.fulfill({ contentType: 'text/html', body: buildMapPage() }),
  );
  await page.goto('/map-page');
  await page.locator('body[data-view]').waitFor();

  const cdp = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Pixel[]) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  const slide = async (from: Pixel, east: number) => {
    for (const share of [0.3, 0.6, 1])
      await touch('touchMove', { ...from, x: from.x + east * share });
    await touch('touchEnd');
  };
  const last = (type: string) => heard.findLast((message) => message.type === type);
  return { show, touch, slide, last };
}

test('the map page draws a growing track, and keeps it through a change of theme', async ({
  page,
}) => {
  const points = eastward(400, 0.25);
  const route = eastward(12, 10, -40);
  const lines = (count: number) =>
    [
      { id: 'route', look: 'ahead', points: route, walkedM: count / 8 },
      { id: 'track', look: 'track', points: points.slice(0, count) },
    ] as const;
  const colorOf = (at: LatLon) => () => colorAt(page, pixelOf(at, VIEW, SIZE));
  const { show } = await openPage(page, { lines: lines(2), coverage: [] });
  await expect.poll(colorOf(route[2])).toBe(THEME.inks.ahead);

  for (let count = 10; count <= 400; count += 10) show({ lines: lines(count), coverage: [] });
  await expect.poll(colorOf(points[395])).toBe(THEME.inks.track);
  await expect.poll(colorOf(route[2])).toBe(THEME.inks.walked);
  await expect.poll(colorOf(route[8])).toBe(THEME.inks.ahead);
  await expect(page.locator('#footer')).toHaveText('50 m© OpenStreetMap contributors');

  const theme = { dark: true, units: 'mi', inks: { ...THEME.inks, track: '#FF8A47' } } as const;
  show({ lines: lines(400), coverage: [], theme });
  await expect.poll(colorOf(points[200])).toBe('#FF8A47');
  await expect(page.locator('#scale')).toHaveText('200 ft');

  show({ coverage: [], theme });
  await expect.poll(colorOf(points[200])).not.toBe('#FF8A47');
});

test('the map page tells a tap from a long press and a drag', async ({ page }) => {
  const { show, touch, slide, last } = await openPage(page, { takesTaps: true });
  const spot = shifted(HILL, 60, 80);

  await touch('touchStart', pixelOf(spot, VIEW, SIZE));
  await expect.poll(() => last('longPress')).toBeDefined();
  await touch('touchEnd');
  expect(metresBetween(last('longPress').at, spot)).toBeLessThan(2);
  expect(last('press')).toBeUndefined();

  await page.touchscreen.tap(MIDDLE.x, MIDDLE.y);
  await expect.poll(() => last('press')).toBeDefined();
  expect(metresBetween(last('press').at, HILL)).toBeLessThan(2);
  expect(last('userMove')).toBeUndefined();

  // A fix that arrives under the finger must not cancel the drag.
  await touch('touchStart', MIDDLE);
  show({ walker: { at: spot } }, { centre: spot });
  await page.locator('.walker .disc').waitFor();
  await slide(MIDDLE, 120);
  await expect.poll(() => last('userMove')).toBeDefined();
  await expect.poll(() => last('rested').centre.lon).toBeLessThan(HILL.lon);
});

test('a finger drags a corner of the selection and leaves the map still', async ({ page }) => {
  const selection = bboxAround(HILL, 50);
  const { touch, slide, last } = await openPage(page, { selection });
  const before = frameOf(selection, VIEW, SIZE);
  const corner = { x: before.right, y: before.bottom };
  await touch('touchStart', corner);
  await slide(corner, 60);
  await expect
    .poll(() => last('selected') && frameOf(last('selected').selection, VIEW, SIZE))
    .toMatchObject({
      left: expect.closeTo(before.left, 0),
      right: expect.closeTo(before.right + 60, -0.5),
    });
  expect(last('userMove')).toBeUndefined();
});

test.describe(() => {
  test.use({ expectedErrors: /Content Security Policy/ });

  test('names stay text, and the page cannot reach even its own host', async ({ page }) => {
    const label = '</script><img src=x> "🥾" شارع';
    await openPage(page, { markers: [{ id: 'p', at: HILL, look: 'place', label }] });
    await expect(page.locator('.caption')).toHaveText(label);
    await expect(page.locator('img')).toHaveCount(0);
    const outcome = () =>
      fetch('/host/index.json').then(
        () => 'fetched',
        () => 'refused',
      );
    expect(await page.evaluate(outcome)).toBe('refused');
  });
});
