import { XMLParser } from 'fast-xml-parser';
import { readFileSync } from 'node:fs';

import { bboxOf } from '../src/core/geo/bounds';
import { distancesAlong, pointAlong } from '../src/core/geo/line';
import { metresBetween } from '../src/core/geo/measure';
import { expect, expectAccessible, openTab, tap, test } from './app';
import { insideMap, mapReady, pixelOnPage, tapMap } from './map';
import { figure, giveName, openLoop, saveRouteAs, stopRows } from './planning';
import { chooseSimulatedWalker, finishWalk, walkOn } from './walker';

const ODD_NAME = `"Tom's" </script><b>&amp; 🥾👨‍👩‍👧 נחל نهر \\ $& %s`;

const textOf = (page, label) => figure(page, label).getAttribute('aria-label');
const pins = (page) => insideMap(page).getByText(/^\d+$/);

async function exportedGpx(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Export GPX')]);
  return readFileSync(await download.path(), 'utf8');
}

/** Points spread evenly over the open route's own, whatever loop the planner chose. */
async function pointsOnRoute(page, count) {
  const line = [...(await exportedGpx(page)).matchAll(/lat="(.+?)" lon="(.+?)"/g)].map(
    ([, lat, lon]) => ({ lat: Number(lat), lon: Number(lon) }),
  );
  const distances = distancesAlong(line);
  return Array.from({ length: count }, (_, i) =>
    pointAlong(line, distances, (distances.at(-1) * (i + 1)) / (count + 1)),
  );
}

/** The corner of the route's bounds that is farthest from it, and so still in view. */
function pointBeside(line) {
  const [west, south, east, north] = bboxOf(line);
  const gapM = (at) => Math.min(...line.map((point) => metresBetween(at, point)));
  const corners = [west, east].flatMap((lon) => [south, north].map((lat) => ({ lat, lon })));
  return corners.sort((a, b) => gapM(b) - gapM(a))[0];
}

async function addStop(page, at) {
  const before = await stopRows(page).count();
  await tapMap(page, at);
  await expect(stopRows(page)).toHaveCount(before + 1);
}

test('acceptance 2: a stop changes the route and is listed, and an 11th is refused', async ({
  page,
}) => {
  await page.goto('/');
  await openLoop(page);
  const [length, duration] = [await textOf(page, 'Length'), await textOf(page, 'Duration')];
  const onRoute = await pointsOnRoute(page, 11);

  await addStop(page, pointBeside(onRoute));
  await expect(stopRows(page)).toContainText('Stop 1');
  expect(await textOf(page, 'Length')).not.toBe(length);
  expect(await textOf(page, 'Duration')).not.toBe(duration);
  await expectAccessible(page);

  await tap(page, 'Remove Stop 1');
  await expect(figure(page, 'Length')).toHaveAccessibleName(length);

  for (const at of onRoute.slice(0, 10)) await addStop(page, at);
  const full = await textOf(page, 'Length');
  await tapMap(page, onRoute[10]);
  await expect(page.getByText('A route can have at most 10 stops.')).toBeVisible();
  await expect(stopRows(page)).toHaveCount(10);
  await expect(pins(page)).toHaveCount(10);
  expect(await textOf(page, 'Length')).toBe(full);
});

test('stops are reordered by a drag and by keys, and the saved route keeps them', async ({
  page,
}) => {
  await page.goto('/');
  await openLoop(page);
  await saveRouteAs(page, 'Errands');
  const [first, second] = await pointsOnRoute(page, 2);
  await addStop(page, first);
  await page.getByRole('button', { name: /^Stop 1,/ }).click();
  await giveName(page, 'Café');
  await addStop(page, second);
  await expect(stopRows(page)).toHaveText([/Café/, /Stop 2/]);

  const handle = page.getByRole('button', { name: 'Reorder Café' });
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 2 * height, { steps: 8 });
  await page.mouse.up();
  await expect(stopRows(page)).toHaveText([/Stop 1/, /Café/]);

  await page.reload();
  await expect(stopRows(page)).toHaveText([/Stop 1/, /Café/]);
  await handle.press('ArrowUp');
  await expect(stopRows(page)).toHaveText([/Café/, /Stop 2/]);

  await tap(page, 'Delete route');
  await tap(page, 'Delete');
  await expect(page).not.toHaveURL(/\/route\//);
  await page.goto('/routes');
  await expect(page.getByText('No saved routes yet')).toBeVisible();
});

test('a touch on the profile marks that point on the map, in either direction', async ({
  page,
}) => {
  await page.goto('/');
  await openLoop(page);
  const [quarter, , threeQuarters] = await pointsOnRoute(page, 3);
  const cursor = insideMap(page).locator('.cursor .disc');

  async function expectQuarterAt(at) {
    const expected = await pixelOnPage(page, at);
    const chart = await page.getByRole('img', { name: /^Elevation profile/ }).boundingBox();
    await page.mouse.move(chart.x + chart.width / 4, chart.y + 20);
    await page.mouse.down();
    const { x, y, width, height } = await cursor.boundingBox();
    expect(Math.hypot(x + width / 2 - expected.x, y + height / 2 - expected.y)).toBeLessThan(6);
    await page.mouse.up();
    await expect(cursor).toHaveCount(0);
  }

  await expectQuarterAt(quarter);
  const direction = page.getByText(/sets off/);
  const before = await direction.innerText();
  await tap(page, 'Reverse direction');
  await expect(direction).not.toHaveText(before);
  await expectQuarterAt(threeQuarters);
});

test('a name with quotes, markup, emoji and right-to-left text stays that text', async ({
  page,
}) => {
  const shown = page.getByText(ODD_NAME, { exact: true }).filter({ visible: true });
  await page.goto('/');
  await tap(page, 'Save this place');
  await giveName(page, ODD_NAME);
  await page.getByRole('button', { name: /^Start: / }).click();
  await tap(page, ODD_NAME);
  await mapReady(page);
  await expect(insideMap(page).locator('.caption')).toHaveText(ODD_NAME);

  await openLoop(page);
  await saveRouteAs(page, ODD_NAME);
  await expect(shown).toHaveCount(1);
  const { gpx } = new XMLParser().parse(await exportedGpx(page));
  expect(gpx.trk.name).toBe(ODD_NAME);
  await tap(page, 'Add to favorites');
  await tap(page, 'Schedule');
  await tap(page, 'Save');
  await expect(page.getByText(/^Scheduled:/)).toBeVisible();

  for (const path of ['/routes', '/scheduled', '/places', '/walk']) {
    await page.goto(path);
    await expect(shown.first()).toBeVisible();
    await expectAccessible(page);
  }
  await page.getByRole('button', { name: /favorite$/ }).click();
  await tap(page, 'Rename route');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(ODD_NAME);
  await tap(page, 'Cancel');
  await tap(page, 'Start');
  await chooseSimulatedWalker(page);
  await walkOn(page, 100);
  await finishWalk(page);
  await expect(shown).toHaveCount(1);
  await tap(page, 'Save');
  await openTab(page, 'History');
  await expect(page.getByTestId('history-walk')).toContainText(ODD_NAME);
});
