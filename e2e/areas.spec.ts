import type { Page } from '@playwright/test';

import { expect, expectAccessible, openTab, tap, test } from './app';
import { mapReady, pixelOnPage } from './map';
import { findLoops, loopCards } from './planning';

const RUSSELL_SQUARE = { latitude: 51.5217, longitude: -0.126 };
const WEST_HAMPSTEAD = { latitude: 51.548, longitude: -0.196 };
const PICKER = `/areas/download?lat=${RUSSELL_SQUARE.latitude}&lon=${RUSSELL_SQUARE.longitude}`;

const row = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const figure = (page: Page, label: RegExp) => page.getByRole('group', { name: label });
const prompt = (page: Page) => page.getByText('Download this area to plan offline');
const storedFiles = (page: Page) =>
  page.evaluate(async () => (await (await caches.open('areas')).keys()).length);

test.use({ geolocation: RUSSELL_SQUARE });

test('acceptance 11: a downloaded 4 km² area plans offline, and outside it asks for a download', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await expect(prompt(page)).toBeVisible();
  await tap(page, 'Download area');
  await expect(figure(page, /^Area: 4.0 km²$/)).toBeVisible();
  await expect(figure(page, /^Size: \d\.\d MB$/)).toBeVisible();
  await tap(page, 'Download');
  await expect(row(page, 'Bloomsbury')).toContainText('Ready · 4.0 km²');
  await expect(row(page, 'Hampstead Heath')).toContainText('Included');
  await expectAccessible(page);

  // A browser needs the network to load the app itself, so only the host is cut off for the restart.
  await context.route('**/host/**', (route) => route.abort());
  await page.goto('/');
  await mapReady(page);
  await context.setOffline(true);
  await findLoops(page);
  expect(await loopCards(page).count()).toBeGreaterThan(0);

  await context.setOffline(false);
  await context.setGeolocation(WEST_HAMPSTEAD);
  await page.goto('/');
  await expect(prompt(page)).toBeVisible();
});

test('the rectangle is dragged, and is refused past 25 km²', async ({ page }) => {
  await page.goto(PICKER);
  const corner = await pixelOnPage(page, { lat: 51.5307, lon: -0.14045 });
  await expectAccessible(page);
  const far = await pixelOnPage(page, { lat: 51.56, lon: -0.174 });
  await page.mouse.move(corner.x, corner.y);
  await page.mouse.down();
  await page.mouse.move(far.x, far.y, { steps: 4 });
  await page.mouse.up();
  await expect(figure(page, /^Area: 2[23]\.\d km²$/)).toBeVisible();
  await tap(page, 'Larger area');
  await expect(figure(page, /^Area: 25.0 km²$/)).toBeVisible();
  const download = page.getByRole('button', { name: 'Download', exact: true });
  await expect(download).toBeEnabled();

  const edge = await pixelOnPage(page, { lat: 51.5139, lon: -0.1066 });
  await page.mouse.move(edge.x, edge.y);
  await page.mouse.down();
  await page.mouse.move(edge.x + 30, edge.y + 30, { steps: 2 });
  await page.mouse.up();
  await expect(page.getByText('An area can be up to 25.0 km².')).toBeVisible();
  await expect(download).toBeDisabled();
});

test.describe('when the host misbehaves', () => {
  test.use({ expectedErrors: /status of 404/ });

  test('a download fails cleanly, is retried, survives being killed, and is deleted', async ({
    page,
    context,
  }) => {
    const lastFile = '**/host/camden/4093-2723.walkarea*';
    await context.route(lastFile, (route) => route.fulfill({ status: 404 }));
    await page.goto(PICKER);
    await tap(page, 'Download');
    const area = row(page, 'Bloomsbury');
    await expect(area).toContainText(/Failed.*A file is missing from the download host/);
    expect(await storedFiles(page)).toBe(0);
    await expectAccessible(page);

    await context.route(lastFile, () => {});
    await tap(page, 'Retry');
    await expect(area).toContainText(/Downloading [1-9]\d%/);
    await expect(page.getByRole('button', { name: 'Cancel Bloomsbury' })).toBeVisible();
    await expectAccessible(page);
    await page.reload();
    await expect(area).toContainText(/Failed.*The download was interrupted/);
    expect(await storedFiles(page)).toBe(0);

    await context.unroute(lastFile);
    await tap(page, 'Retry');
    await expect(area).toContainText('Ready');
    await tap(page, 'Delete Bloomsbury');
    await tap(page, 'Delete');
    await expect(area).toBeHidden();
    await expect.poll(() => storedFiles(page)).toBe(0);
    await tap(page, 'Back');
    await openTab(page, 'Plan');
    await expect(prompt(page)).toBeVisible();
  });
});
