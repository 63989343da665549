import { expect, expectAccessible, openTab, tap, test } from './app';
import { historyRows, openWithWalks } from './pastWalks';
import { recordWalk } from './walker';

const FIVE_WALKS = [1, 2, 3, 4, 5].map((day) => `2026-05-0${day}T10:00Z`);

const choose = (page, name, label) => page.getByRole('combobox', { name }).selectOption({ label });

async function saveSixthWalk(page) {
  await openWithWalks(page, FIVE_WALKS);
  await recordWalk(page, { metres: 100, save: false });
  await tap(page, 'Save');
  await expect(page.getByText('£9.99 a year')).toBeVisible();
}

test('acceptance 5: the sixth walk meets the Paywall, and saves once an old one is deleted', async ({
  page,
}) => {
  await saveSixthWalk(page);
  await expectAccessible(page);
  await tap(page, 'Not now');
  await tap(page, 'Back');
  await openTab(page, 'History');
  await expect(historyRows(page)).toHaveCount(5);

  await historyRows(page).last().click();
  await tap(page, 'Delete');
  await tap(page, 'Delete walk');
  await expect(historyRows(page)).toHaveCount(4);

  await openTab(page, 'Walk');
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Unsaved walk/ }).click();
  await tap(page, 'Save');
  await expect(page).toHaveURL(/\/history/);
  await expect(historyRows(page)).toHaveCount(5);
  await expect(historyRows(page).first()).toContainText('Today');
});

test('acceptance 6: a purchase makes saving unlimited and saves the sixth walk', async ({
  page,
}) => {
  await saveSixthWalk(page);
  await tap(page, 'Subscribe');
  await expect(page).toHaveURL(/\/history/);
  await expect(historyRows(page)).toHaveCount(6);

  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Subscribed, Unlimited saved walks/ }).click();
  await choose(page, 'Account', 'Not subscribed');
  await expect(page.getByText('6 walks saved; the free plan holds 5').last()).toBeVisible();
  await tap(page, 'Not now');
  await openTab(page, 'History');
  await expect(historyRows(page)).toHaveCount(6);
});

test('no answer from the store loses the walk, and a purchase after Cancel counts', async ({
  page,
}) => {
  await saveSixthWalk(page);
  const subscribe = page.getByRole('button', { name: 'Subscribe', exact: true });
  for (const [behavior, message] of [
    ['Declines', /try again/],
    ['Needs approval', /waiting for approval/],
    ['Is unreachable', /try again/],
  ]) {
    await choose(page, 'Store', behavior);
    await subscribe.click();
    await expect(page.getByText(message)).toBeVisible();
  }
  await choose(page, 'Store', 'Is canceled');
  await subscribe.click();
  await expect(page.getByText(/try again/)).toBeHidden();
  await expect(subscribe).toBeVisible();

  await choose(page, 'Store', 'Is slow');
  await subscribe.click();
  await expect(page.getByRole('progressbar', { name: 'Waiting for the store' })).toBeVisible();
  await tap(page, 'Cancel');
  await expect(subscribe).toBeVisible();
  await page.clock.fastForward(30_000);
  await expect(page).toHaveURL(/\/history/);
  await expect(historyRows(page)).toHaveCount(6);
});
