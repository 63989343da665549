import { expect, expectAccessible, openTab, tap, test } from './app';
import { historyRows, openWithWalks } from './pastWalks';
import { startFreeWalk } from './walker';

const row = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });

test('More credits both sources of the bundled area', async ({ page }) => {
  await page.goto('/more');
  await expect(row(page, 'Free plan')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Credits');
  await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();
  await expect(page.getByText('Contains OS data © Crown copyright')).toBeVisible();
  await expectAccessible(page);
});

test('Delete all data stops a walk and leaves a new app, and Restore still works', async ({
  page,
}) => {
  await openWithWalks(page, ['2026-05-10T10:00Z']);
  await expect(historyRows(page)).toHaveCount(1);
  await startFreeWalk(page);
  await tap(page, 'Minimize');
  await openTab(page, 'More');
  const units = page.getByRole('combobox', { name: 'Units' });
  await units.selectOption({ label: 'Miles' });
  await row(page, 'Free plan').click();
  await tap(page, 'Subscribe');
  await tap(page, 'Done');

  await tap(page, 'Delete all data');
  await tap(page, 'Delete everything');
  await expect(page.getByText('All data was deleted.')).toBeVisible();
  await expect(row(page, 'Free plan')).toContainText('0 of 5');
  await expect(units.locator(':checked')).toHaveText('Kilometers');
  await tap(page, 'Restore purchases');
  await expect(row(page, 'Subscribed')).toBeVisible();

  await startFreeWalk(page);
  await tap(page, 'Minimize');
  await openTab(page, 'History');
  await expect(page.getByText('No walks yet')).toBeVisible();
  await openTab(page, 'More');
  await row(page, 'Offline areas').click();
  await expect(page.getByText('Hampstead Heath')).toBeVisible();
});
