import { metresBetween } from '../src/core/geo/measure';
import { expect, expectAccessible, openTab, tap, test } from './app';
import { openLoop } from './planning';
import { chooseSimulatedWalker, finishWalk, startFreeWalk, walkOn } from './walker';

const secondsOf = (clock) => clock.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);
const figure = (page, name) => page.getByTestId(`live-${name}`);
const metres = async (page, name) => 1000 * parseFloat(await figure(page, name).innerText());
const movingS = async (page) => secondsOf(await figure(page, 'moving-time').innerText());

/** How far and how long the simulated walker has truly gone. */
async function truth(page) {
  const [walked, clock] = (await page.getByTestId('simulated-truth').innerText()).split(' m in ');
  return { walkedM: Number(walked), seconds: secondsOf(clock) };
}

async function waitSimulated(page, seconds) {
  const until = (await truth(page)).seconds + seconds;
  await expect
    .poll(async () => (await truth(page)).seconds, { timeout: 60_000, intervals: [250] })
    .toBeGreaterThanOrEqual(until);
}

/** What a page is told when the screen locks or unlocks. */
function setLocked(page, locked) {
  return page.evaluate((hidden) => {
    const value = hidden ? 'hidden' : 'visible';
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, locked);
}

test('acceptance 3: 500 m with the screen locked is recorded as one track', async ({ page }) => {
  await page.goto('/');
  await startFreeWalk(page);
  await setLocked(page, true);
  const before = await metres(page, 'distance');
  await walkOn(page, 500);
  expect(await metres(page, 'distance')).toBe(before);
  await setLocked(page, false);

  await expect.poll(async () => (await metres(page, 'distance')) - before).toBeGreaterThan(450);
  expect((await metres(page, 'distance')) - before).toBeLessThan(550);
  await expectAccessible(page);

  await finishWalk(page);
  await tap(page, 'Save');
  await page.getByTestId('history-walk').click();
  const download = page.waitForEvent('download');
  await tap(page, 'Export GPX');
  const gpx = Buffer.concat(await (await (await download).createReadStream()).toArray()).toString();
  const places = [...gpx.matchAll(/<trkpt lat="(.+?)" lon="(.+?)"/g)].map(([, lat, lon]) => ({
    lat: Number(lat),
    lon: Number(lon),
  }));
  expect(gpx.match(/<trkseg/g)).toHaveLength(1);
  expect(places.length).toBeGreaterThan(100);
  expect(Math.max(...places.slice(1).map((to, i) => metresBetween(places[i], to)))).toBeLessThan(
    15,
  );
});

test('acceptance 4: standing pauses the clock, and walking resumes it', async ({ page }) => {
  await page.goto('/');
  await startFreeWalk(page);
  await tap(page, 'Walk settings');
  await page.getByRole('switch', { name: 'Auto-pause' }).click();
  await expectAccessible(page);
  await tap(page, 'Done');
  await walkOn(page, 100);
  await tap(page, 'Simulation speed: 1×');

  await waitSimulated(page, 30);
  await expect(figure(page, 'status')).toHaveText('Auto-paused');
  const stoppedAtS = await movingS(page);
  await waitSimulated(page, 30);
  expect(await movingS(page)).toBe(stoppedAtS);

  await tap(page, 'Simulate: walk');
  await expect(figure(page, 'status')).toHaveText('Recording');
  await expect.poll(() => movingS(page)).toBeGreaterThan(stoppedAtS + 10);
});

test('acceptance 7: 3.4 km has three splits and a rest, which sum to its time', async ({
  page,
}) => {
  await page.goto('/');
  await startFreeWalk(page);
  await walkOn(page, 3400);
  await finishWalk(page);
  await expect(page.getByText('0 of 5 free walks saved')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Save');
  await page.getByTestId('history-walk').click();

  const labelsOf = (name) =>
    page.getByRole('group', { name }).evaluateAll((all) => all.map((it) => it.ariaLabel));
  await expect(page.getByRole('group', { name: /^Last / })).toBeVisible();
  const rows = (await labelsOf(/^(Kilometer|Last) /)).map((label) =>
    /^(.+): time (.+?),/.exec(label),
  );
  expect(rows.slice(0, -1).map(([, name]) => name)).toEqual([1, 2, 3].map((n) => `Kilometer ${n}`));
  expect(parseFloat(rows[3][1].replace('Last ', ''))).toBeCloseTo(0.4, 1);
  const moving = (await labelsOf(/^Moving time: /)).at(-1).replace('Moving time: ', '');
  expect(rows.reduce((sum, [, , time]) => sum + secondsOf(time), 0)).toBe(secondsOf(moving));
});

test('a walk outlives other tabs and reloads, and ends only on a long press', async ({ page }) => {
  await page.goto('/');
  await startFreeWalk(page);
  await walkOn(page, 200);
  await tap(page, 'Pause');
  await expect(figure(page, 'status')).toHaveText('Paused');
  const distance = await figure(page, 'distance').innerText();
  await walkOn(page, 500);

  await tap(page, 'Minimize');
  await tap(page, 'Start free walk');
  await expect(page.getByText('A walk is under way')).toBeVisible();
  await tap(page, 'Cancel');
  await openTab(page, 'Goals');
  await tap(page, 'Return to walk: Paused');
  await page.goto('/');
  await expect(figure(page, 'status')).toHaveText('Paused');
  await expect(figure(page, 'distance')).toHaveText(distance);

  await page.getByRole('button', { name: 'Hold to finish' }).click({ delay: 100 });
  await expect(page.getByText('Keep holding the button')).toBeVisible();
  await finishWalk(page);
  await page.goto('/');
  await expect(page.getByRole('group', { name: `Distance: ${distance}` })).toBeVisible();
  await tap(page, 'Discard');
  await tap(page, 'Discard walk');
  await expect(page).toHaveURL(/\/walk$/);
  await openTab(page, 'History');
  await expect(page.getByText('No walks yet')).toBeVisible();
});

test('along a loop: what is left, the way back after straying, and the arrival', async ({
  page,
}) => {
  await page.goto('/');
  await openLoop(page);
  await tap(page, 'Start');
  await chooseSimulatedWalker(page);
  const lengthM = await metres(page, 'remaining');
  await walkOn(page, 500);
  await expect
    .poll(async () => Math.abs(lengthM - 500 - (await metres(page, 'remaining'))))
    .toBeLessThan(40);

  await tap(page, 'Simulate: stray');
  await walkOn(page, 100);
  await expect(figure(page, 'guidance')).toContainText(/Off route.*The route is \d+ m [a-z]+/);
  await expectAccessible(page);
  await tap(page, 'Simulate: stand');
  await walkOn(page, 3000);
  await expect(figure(page, 'guidance')).toContainText('You have arrived');
  await expect(figure(page, 'remaining')).toHaveText('0.00 km to go');
});

test('the browser’s own location is recorded too, and a refusal is explained', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await page.goto('/walk');
  await tap(page, 'Start free walk');
  await tap(page, 'My location');
  await expect(page.getByText('Allow location to record')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Cancel');

  await context.grantPermissions(['geolocation']);
  await tap(page, 'Start free walk');
  await tap(page, 'My location');
  await expect(figure(page, 'gps')).toBeVisible();
  await context.setGeolocation({ latitude: 51.55961, longitude: -0.1598, accuracy: 20 });
  await expect(figure(page, 'gps')).toHaveText('GPS fair');
  await expect(page.getByTestId('simulator')).toHaveCount(0);
  await expect(figure(page, 'steps')).toHaveCount(0);
});
