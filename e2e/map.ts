import type { FrameLocator, Locator, Page } from '@playwright/test';

import { type Pixel, pixelOf, type View } from '../src/core/map/view';
import type { LatLon } from '../src/core/model';
import { expect } from './app';

/** Software WebGL on a busy machine is slow. */
const PATIENCE = { timeout: 40_000 };

/** The map of the screen in front. */
export function theMap(page: Page): Locator {
  return page.getByTestId('map');
}

export function insideMap(page: Page): FrameLocator {
  return theMap(page).frameLocator('iframe');
}

/** Waits until the map has drawn everything and is still, and gives its view. */
export async function mapReady(page: Page): Promise<View> {
  await expect(theMap(page)).toHaveAttribute('aria-busy', 'false', PATIENCE);
  const still = insideMap(page).locator('body[data-view]');
  // A card that has just appeared moves the camera a frame or two later.
  let [before, view] = ['', (await still.getAttribute('data-view', PATIENCE))!];
  while (view !== before) {
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    );
    [before, view] = [view, (await still.getAttribute('data-view', PATIENCE))!];
  }
  return JSON.parse(view) as View;
}

/** Where a place is in the browser's window. */
export async function pixelOnPage(page: Page, at: LatLon): Promise<Pixel> {
  const view = await mapReady(page);
  const box = (await theMap(page).boundingBox())!;
  const { x, y } = pixelOf(at, view, box);
  expect(x > 0 && y > 0 && x < box.width && y < box.height, 'the place is in view').toBe(true);
  return { x: box.x + x, y: box.y + y };
}

export async function tapMap(page: Page, at: LatLon): Promise<void> {
  const { x, y } = await pixelOnPage(page, at);
  await page.mouse.click(x, y);
}

export async function longPressMap(page: Page, at: LatLon): Promise<void> {
  const { x, y } = await pixelOnPage(page, at);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await insideMap(page).locator('body[data-held]').waitFor(PATIENCE);
  await page.mouse.up();
}

/** The color on screen at a pixel of the window, as #RRGGBB. */
export async function colorAt(page: Page, { x, y }: Pixel): Promise<string> {
  const png = await page.screenshot({
    clip: { x: Math.floor(x), y: Math.floor(y), width: 1, height: 1 },
    scale: 'css',
  });
  return page.evaluate(
    async (bytes) => {
      const pen = new OffscreenCanvas(1, 1).getContext('2d')!;
      pen.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0);
      const [red, green, blue] = pen.getImageData(0, 0, 1, 1).data;
      return `#${((red! << 16) | (green! << 8) | blue!).toString(16).padStart(6, '0').toUpperCase()}`;
    },
    [...png],
  );
}
