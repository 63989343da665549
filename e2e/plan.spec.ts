import { expect, expectAccessible, openTab, tap, test } from './app';
import { insideMap, longPressMap, mapReady } from './map';
import { figure, findLoops, giveName, loopCards } from './planning';
import { chooseSimulatedWalker, finishWalk, walkOn } from './walker';

const NEAR_THE_PONDS = { lat: 51.5618, lon: -0.1585 };

const startBar = (page) => page.getByRole('button', { name: /^Start: / });
const labelsOf = (cards) => cards.evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel));
const lengthsOf = async (page) =>
  (await labelsOf(loopCards(page))).map((label) => parseFloat(label.split(': ')[1]));

test('acceptance 1: 30 minutes gives one to three loops of 1.8 to 2.5 km', async ({ page }) => {
  await page.goto('/');
  await expect(startBar(page)).toContainText('From my location');
  await page.getByLabel('Time in minutes').fill('30');
  await expectAccessible(page);
  await findLoops(page);

  const cards = await loopCards(page).all();
  expect([1, 2, 3]).toContain(cards.length);
  for (const km of await lengthsOf(page)) {
    expect(km).toBeGreaterThanOrEqual(1.8);
    expect(km).toBeLessThanOrEqual(2.5);
  }
  for (const card of cards) {
    await expect(card).toContainText(/\d+ min/);
    await expect(card).toHaveAccessibleName(/\d+ m climb\. \w/);
    await expect(card.locator('svg')).toBeVisible();
  }
  await expectAccessible(page);
});

test('plan a loop on the Heath, walk it, and find it in History after a restart', async ({
  page,
}) => {
  await page.goto('/');
  await findLoops(page);
  await expect(loopCards(page)).toHaveCount(3);
  await mapReady(page);
  await expect(insideMap(page).getByText(/^[ABC]$/)).toHaveText(['A', 'B', 'C']);
  const plannedKm = (await lengthsOf(page))[1];

  await loopCards(page).nth(1).click();
  await expect(figure(page, 'Length')).toContainText(plannedKm.toFixed(2));
  const name = await page.getByRole('heading', { level: 1 }).innerText();
  await tap(page, 'Start');
  await chooseSimulatedWalker(page);
  await walkOn(page, Math.floor(plannedKm * 10) * 100);
  await expect(page.getByTestId('live-remaining')).toContainText(/^0\.[01]/);
  await finishWalk(page);
  await tap(page, 'Save');
  await expect(page).toHaveURL(/\/history/);

  await page.goto('/');
  await openTab(page, 'History');
  const walk = page.getByTestId('history-walk');
  await expect(walk).toContainText(name);
  const walkedKm = parseFloat(/([\d.]+) km/.exec(await walk.getAttribute('aria-label'))[1]);
  expect(Math.abs(walkedKm / plannedKm - 1)).toBeLessThan(0.1);
});

test('a typed distance is read, checked and remembered, and Other loops differ', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Distance' }).click();
  const field = page.getByLabel('Distance in kilometers');
  await field.fill('45');
  await tap(page, 'Find loops');
  await expect(page.getByRole('alert')).toHaveText('Choose a distance from 0.5 to 30 km.');

  await field.fill(' 3,5 ');
  await findLoops(page);
  for (const km of await lengthsOf(page)) expect(Math.abs(km / 3.5 - 1)).toBeLessThan(0.15);
  const first = await labelsOf(loopCards(page));
  await tap(page, 'Other loops');
  await expect.poll(() => labelsOf(loopCards(page))).not.toContain(first[0]);

  await page.reload();
  await expect(field).toHaveValue('3.5');
  await findLoops(page);
  expect(await labelsOf(loopCards(page))).toEqual(first);
});

test('a long-pressed start is saved as a place, used, renamed and deleted', async ({ page }) => {
  await page.goto('/');
  await longPressMap(page, NEAR_THE_PONDS);
  await expect(startBar(page)).toContainText('From the pin');
  await tap(page, 'Save this place');
  await giveName(page, '  Ponds  ');
  await expect(startBar(page)).toContainText('From Ponds');

  await page.reload();
  await startBar(page).click();
  await expectAccessible(page);
  await tap(page, 'Ponds');
  await findLoops(page);
  await loopCards(page).first().click();
  await expect(page.getByRole('heading', { name: /loop from Ponds$/ })).toBeVisible();

  await page.goto('/more');
  await page.getByRole('button', { name: /^Saved places/ }).click();
  await tap(page, 'Rename Ponds');
  await giveName(page, 'Swim');
  await expectAccessible(page);
  await tap(page, 'Swim, Plan from here');
  await expect(startBar(page)).toContainText('From Swim');
  await startBar(page).click();
  await tap(page, 'Edit places');
  await tap(page, 'Delete Swim');
  await tap(page, 'Delete');
  await expect(page.getByText('No saved places yet')).toBeVisible();
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('loops start in the bundled area', async ({ page }) => {
    await page.goto('/');
    await expect(startBar(page)).toContainText('From Hampstead Heath');
    await tap(page, 'Use my location');
    await expect(page.getByRole('dialog')).toContainText('Location is off');
    await tap(page, 'Cancel');
    await findLoops(page);
  });
});

test.describe('far from every area', () => {
  test.use({ geolocation: { latitude: 48.8566, longitude: 2.3522 } });

  test('the download prompt stands beside a way into the bundled area', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByText('Download this area to plan offline')).toBeVisible();
    await expectAccessible(page);
    await tap(page, 'Try Hampstead Heath');
    await findLoops(page);
  });
});
