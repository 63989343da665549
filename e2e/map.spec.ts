import { TONES } from '../map-page/style/tones';
import { CREDIT } from '../src/core/map/looks';
import { PALETTES } from '../src/ui/palette';
import { expect, expectAccessible, test } from './app';
import { colorAt, insideMap, mapReady, pixelOnPage, theMap } from './map';
import { startFreeWalk, walkOn } from './walker';

const HIGHGATE_POND = { lat: 51.56185, lon: -0.15485 };

test('the map draws the bundled tiles in both themes, and again after its page dies', async ({
  page,
}) => {
  await page.goto('/');
  const pond = async () => colorAt(page, await pixelOnPage(page, HIGHGATE_POND));
  await expect.poll(pond).toBe(TONES.light.water);
  await expect(insideMap(page).getByText(CREDIT)).toBeInViewport();

  const first = await mapReady(page);
  await page.mouse.move(150, 200);
  await page.mouse.down();
  await page.mouse.move(140, 215, { steps: 3 });
  await page.mouse.up();
  await expect.poll(() => mapReady(page)).not.toEqual(first);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(pond).toBe(TONES.dark.water);
  const moved = await mapReady(page);

  const frame = await theMap(page).locator('iframe').elementHandle();
  await insideMap(page)
    .locator('canvas')
    .evaluate((canvas) => {
      setTimeout(() =>
        canvas.getContext('webgl2').getExtension('WEBGL_lose_context').loseContext(),
      );
    });
  await expect.poll(() => frame.evaluate((element) => element.isConnected)).toBe(false);
  await expect.poll(pond).toBe(TONES.dark.water);
  const restored = await mapReady(page);
  expect(restored.zoom).toBeCloseTo(moved.zoom);
  // The padding is the same, so the same ground must be in the middle.
  expect(restored.centre).toEqual({
    lat: expect.closeTo(moved.centre.lat, 5),
    lon: expect.closeTo(moved.centre.lon, 5),
  });
});

test('without WebGL a walk is drawn on a plain grid', async ({ page }) => {
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await page.goto('/');
  await startFreeWalk(page);
  await walkOn(page, 200);
  const map = theMap(page);
  await expect(map.getByTestId('plain-track').first()).toHaveAttribute(
    'stroke',
    PALETTES.light.track,
  );
  await expect(map.getByTestId('plain-track').first()).toBeInViewport();
  await expect(map.getByText(/^\d+ m$/)).toBeVisible();
  await expectAccessible(page);
});
