import { readFileSync } from 'node:fs';

import { metresBetween } from '../src/core/geo/measure';
import { lineOf, rambleOf, trackOf, walkOf } from '../testing/courses';
import { expect, expectAccessible, openTab, tap, test } from './app';
import { mapReady } from './map';
import { storeWalks } from './storedWalks';
import { chooseSimulatedWalker, finishWalk, walkOn } from './walker';

/** 800 m, uphill, from Parliament Hill to the west and then north. */
const HEATH = trackOf([lineOf(0, 0, -400, 0, -400, 400)], {}, (m) => 60 + m / 20);
/** Much the same walk, 754 m long, on Rannoch Moor, 600 km from any stored area. */
const MOOR = HEATH.map((point) => ({ ...point, lat: point.lat + 5.07, lon: point.lon - 4.5 }));

const walks = (page) => page.getByTestId('history-walk');
const figure = (page, label) => page.getByRole('group', { name: new RegExp(`^${label}:`) }).last();
const remainingKm = async (page) =>
  parseFloat(await page.getByTestId('live-remaining').innerText());

async function openStored(page, track) {
  await storeWalks(page, [{ walk: walkOf('sunday', track), track }]);
  await page.goto('/history');
  await walks(page).click();
}

async function exportGpx(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Export GPX')]);
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
}

async function chooseReversed(page) {
  await tap(page, 'Walk again');
  await expect(page.getByText('A one-way walk that sets off west.')).toBeVisible();
  await tap(page, 'Reversed');
  await expect(page.getByText('A one-way walk that sets off south.')).toBeVisible();
  await expect(figure(page, 'Climb')).toHaveAccessibleName('Climb: 0 m');
}

test('acceptance 8: walk again, reversed and offline, inside an area', async ({
  page,
  context,
}) => {
  await openStored(page, HEATH);
  // The preview fetches what a phone has installed, so the network goes once that has loaded.
  await mapReady(page);
  await context.setOffline(true);

  await chooseReversed(page);
  await mapReady(page);
  await expectAccessible(page);
  await tap(page, 'Start');
  await chooseSimulatedWalker(page);
  await expect(page).toHaveURL(/\/live/);
  expect(await remainingKm(page)).toBeGreaterThan(0.74);

  await walkOn(page, 400);
  await expect.poll(() => remainingKm(page)).toBeLessThan(0.44);
  await walkOn(page, 500);
  await expect(page.getByTestId('live-guidance')).toContainText('You have arrived');
  await finishWalk(page);
  await expect(page.getByTestId('comparison').last()).toContainText('the other way around');
  await tap(page, 'Save');
  await expect(walks(page)).toHaveCount(2);
  await expect(walks(page).first()).toContainText('Walk of May 10, 2026, reversed');

  // The simulated walker went wherever the route led.
  await walks(page).first().click();
  const places = [...(await exportGpx(page)).text.matchAll(/lat="(.*?)" lon="(.*?)"/g)].map(
    ([, lat, lon]) => ({ lat: +lat, lon: +lon }),
  );
  expect(metresBetween(places[0], HEATH.at(-1))).toBeLessThan(25);
  expect(metresBetween(places.at(-1), HEATH[0])).toBeLessThan(25);
  await tap(page, 'Back');

  await openTab(page, 'Walk');
  await page.getByRole('button', { name: /^All routes/ }).click();
  await expect(page.getByText('No saved routes yet')).toBeVisible();
});

test('acceptance 8: walk again, reversed and offline, far from any area', async ({
  page,
  context,
}) => {
  const end = MOOR.at(-1);
  await context.setGeolocation({ latitude: end.lat, longitude: end.lon, accuracy: 5 });
  await openStored(page, MOOR);
  await mapReady(page);
  await context.setOffline(true);

  await chooseReversed(page);
  await expect(page.getByText('You are at the start.')).toBeVisible();
  await tap(page, 'Start');
  await tap(page, 'My location');
  await expect(page).toHaveURL(/\/live/);
  // Standing where the original ended, the walker is on the route with all of it to go.
  const guidance = page.getByTestId('live-guidance');
  const expectWholeRouteAhead = () =>
    expect(async () => {
      await context.setGeolocation({
        latitude: end.lat + Math.random() / 1e6,
        longitude: end.lon,
        accuracy: 5,
      });
      await expect(guidance).toHaveText(/0\.75 km to go.*About \d+ min/, { timeout: 1000 });
    }).toPass();
  await expectWholeRouteAhead();
  expect(metresBetween((await mapReady(page)).centre, end)).toBeLessThan(200);

  await context.setOffline(false);
  await page.reload();
  await expectWholeRouteAhead();
});

test('a replay moves the figures, and can be scrubbed, sped up and paused', async ({ page }) => {
  await openStored(page, HEATH);
  await mapReady(page);
  await expectAccessible(page);
  const scrubber = page.getByRole('slider', { name: 'Replay position' });
  const soFar = figure(page, 'So far');

  await scrubber.click();
  await expect(soFar).toHaveAccessibleName(/0\.(39|40) km/);
  await expect(figure(page, 'Height')).toHaveAccessibleName('Height: 80 m');
  await scrubber.press('End');
  await expect(soFar).toHaveAccessibleName('So far: 0.80 km');

  await scrubber.hover();
  await page.mouse.down();
  await page.mouse.move(0, (await scrubber.boundingBox()).y + 24, { steps: 8 });
  await page.mouse.up();
  await expect(soFar).toHaveAccessibleName('So far: 0.00 km');

  await tap(page, 'Replay speed 16x');
  await tap(page, 'Replay speed 1x');
  await tap(page, 'Replay speed 4x');
  await tap(page, 'Play replay');
  await expect(soFar).not.toHaveAccessibleName('So far: 0.00 km');
  await tap(page, 'Pause replay');
  await expect(page.getByRole('button', { name: 'Play replay' })).toBeVisible();
});

test('a walk is exported, saved as a route and deleted, and the route stays', async ({ page }) => {
  await openStored(page, HEATH);
  expect(await exportGpx(page)).toEqual({
    name: 'Walk of May 10, 2026.gpx',
    text: expect.stringContaining('<trkpt lat="51.5596000" lon="-0.1598000">'),
  });

  const name = `"Tom's" </script> 🥾`;
  await tap(page, 'Save as route');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await tap(page, 'Save');
  await tap(page, 'Delete');
  await tap(page, 'Delete walk');
  await expect(page.getByText('No walks yet — start one from Walk.')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/routes');
  await expect(page.getByText(name)).toHaveCount(1);
  await page.goto('/walks/sunday');
  await expect(page.getByText('This walk was deleted.')).toBeVisible();
});

test('History scrolls back to the oldest walk', async ({ page }) => {
  const track = trackOf([rambleOf(1000)]);
  const daily = Array.from({ length: 100 }, (_, i) => {
    const startedAt = new Date(Date.UTC(2024, 0, 1 + i, 12)).toISOString();
    return { walk: walkOf(`day-${i}`, track, { startedAt }), track: track.slice(0, 2) };
  });
  await storeWalks(page, daily);
  await page.goto('/history');
  await expect(walks(page).first()).toContainText('Tue, Apr 9, 2024');
  await expectAccessible(page);
  await expect(async () => {
    await page.getByTestId('history-list').evaluate((list) => list.scrollBy(0, 1e5));
    await expect(walks(page).last()).toContainText('Mon, Jan 1, 2024', { timeout: 300 });
  }).toPass();
  await expect(page.getByRole('heading', { name: 'Jan 1 – 7, 2024' })).toContainText('7 walks');
});
