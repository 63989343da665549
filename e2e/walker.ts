// Drives the preview's simulated walker through its own buttons.
import { expect, openTab, tap } from './app';

/** Answers the question that follows any Start, and leaves the walker standing on Live Walk. */
export async function chooseSimulatedWalker(page) {
  await tap(page, 'Simulated walker');
  await tap(page, 'Simulate: stand');
}

/** Walks on at once, by a multiple of 100 m. */
export async function walkOn(page, metres) {
  for (let i = 0; i < Math.floor(metres / 1000); i++) await tap(page, 'Simulate: walk +1 km');
  for (let i = 0; i < (metres % 1000) / 100; i++) await tap(page, 'Simulate: walk +100 m');
}

/** Holds the button until the summary opens. */
export async function finishWalk(page) {
  await page.getByRole('button', { name: 'Hold to finish' }).hover();
  await page.mouse.down();
  await expect(page).toHaveURL(/\/summary\//);
  await page.mouse.move(0, 0);
  await page.mouse.up();
}

export async function startFreeWalk(page) {
  await openTab(page, 'Walk');
  await tap(page, 'Start free walk');
  await chooseSimulatedWalker(page);
}

/** From any tab: a whole free walk. It ends on History if saved, and else on the summary. */
export async function recordWalk(page, { metres, save = true }) {
  await startFreeWalk(page);
  await walkOn(page, metres);
  await finishWalk(page);
  if (!save) return;
  await tap(page, 'Save');
  await expect(page).toHaveURL(/\/history/);
}
