import { expect, expectAccessible, openTab, tap, test } from './app';
import { historyRows, openWithWalks } from './pastWalks';
import { startFreeWalk, walkOn } from './walker';

test.use({ expectedErrors: /broken on purpose/ });

/** From now on, every screen that shows a time of day throws. */
function breakTimes(page) {
  return page.evaluate(() => {
    // eslint-disable-next-line no-extend-native
    Date.prototype.toLocaleTimeString = () => {
      throw new Error('broken on purpose');
    };
  });
}

test.beforeEach(({ page }) => openWithWalks(page, ['2026-05-10T10:00Z']));

test('a screen that always crashes has a way out', async ({ page }) => {
  await expect(historyRows(page)).toHaveCount(1);
  await breakTimes(page);
  await historyRows(page).click();
  await expect(page.getByText('This screen ran into a problem')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Back to the app');
  await expect(page.getByRole('button', { name: 'Find loops' })).toBeVisible();
});

test('a walk goes on recording behind a crashed screen', async ({ page }) => {
  await startFreeWalk(page);
  await walkOn(page, 200);
  await tap(page, 'Minimize');
  await breakTimes(page);
  await openTab(page, 'History');
  await historyRows(page).click();
  await tap(page, 'Back to the app');
  await walkOn(page, 300);
  await expect(page.getByTestId('live-distance')).toContainText(/0\.(4[5-9]|5[0-5])/);
});
