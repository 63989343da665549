import { expect, expectAccessible, openTab, tap, test } from './app';
import { openWithWalks } from './pastWalks';
import { recordWalk } from './walker';

const LAST_SUNDAY = '2026-05-10T23:50+01:00';
const THIS_WEEK = ['2026-05-11T00:10+01:00', '2026-05-12T18:00+01:00'];

async function addGoal(page, type, target) {
  await tap(page, 'Add a goal');
  await page.getByRole('combobox', { name: 'Type' }).selectOption({ label: type });
  await page.getByRole('textbox', { name: /^Target/ }).fill(target);
  await tap(page, 'Save');
}

test('acceptance 10: a third walk this week completes a goal of three', async ({ page }) => {
  await openWithWalks(page, [LAST_SUNDAY, ...THIS_WEEK]);
  await openTab(page, 'Goals');
  await addGoal(page, 'Walks', '3');
  const ring = page.getByRole('progressbar', { name: /of 3 walks/ });
  await expect(ring).toHaveText('2/3');
  await expect(page.getByText('1 walk to go')).toBeVisible();

  await recordWalk(page, { metres: 100 });
  await openTab(page, 'Goals');
  await expect(ring).toHaveText('3/3');
  await expect(page.getByText('Complete', { exact: true })).toBeVisible();
  await expectAccessible(page);
});

test('a goal is checked, follows the settings, and can be edited and deleted', async ({ page }) => {
  await openWithWalks(page, [LAST_SUNDAY, ...THIS_WEEK]);
  await openTab(page, 'Goals');
  await addGoal(page, 'Distance', 'far');
  await expect(page.getByRole('alert')).toHaveText(/digits only/);
  await expectAccessible(page);
  await page.getByRole('textbox', { name: /^Target/ }).fill(' 2,5 ');
  await tap(page, 'Save');
  const ring = page.getByRole('progressbar', { name: / of / });
  await expect(ring).toHaveText('2/2.5');

  await tap(page, 'Add a goal');
  await expect(page.getByRole('dialog').getByRole('option')).toHaveText(['Minutes', 'Walks']);
  await tap(page, 'Cancel');

  await openTab(page, 'More');
  await page.getByRole('combobox', { name: 'Units' }).selectOption({ label: 'Miles' });
  await page.getByRole('combobox', { name: 'Week starts' }).selectOption({ label: 'Sunday' });
  await openTab(page, 'Goals');
  await expect(ring).toHaveText('1.86/1.55');

  await tap(page, 'Edit goal: Distance');
  await page.getByRole('textbox', { name: 'Target (mi a week)' }).fill('10');
  await tap(page, 'Save');
  await expect(page.getByText('8.14 mi to go')).toBeVisible();

  await tap(page, 'Delete goal: Distance');
  await tap(page, 'Delete');
  await expect(page.getByText('No weekly goal yet')).toBeVisible();
});
