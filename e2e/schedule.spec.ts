import { expect, expectAccessible, openTab, tap, test } from './app';
import { historyRows, NOON, openWithWalks } from './pastWalks';
import { chooseSimulatedWalker, finishWalk, walkOn } from './walker';

const MINUTE_MS = 60_000;

const choose = (page, name, label) => page.getByRole('combobox', { name }).selectOption({ label });
const scheduled = (page, text) => page.getByRole('button', { name: text });

async function openSheet(page, time) {
  await tap(page, 'Schedule');
  await page.getByRole('textbox', { name: 'Time' }).fill(time);
}

async function skipTo(page, minutes) {
  await page.clock.setSystemTime(Date.parse(NOON) + minutes * MINUTE_MS);
  await page.clock.fastForward(MINUTE_MS);
}

test.beforeEach(async ({ page }) => {
  await openWithWalks(page, ['2026-05-10T10:00Z']);
  await historyRows(page).click();
});

test('acceptance 9: a walk 20 min ahead with a 15 min lead is announced 5 min later', async ({
  page,
}) => {
  await openSheet(page, '12:20');
  await choose(page, 'When', '15 min before');
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect(page.getByText('Scheduled: Today, 12:20. Reminder 15 min before.')).toBeVisible();

  const notification = page.getByText(/notification: Your walk is at 12:20/);
  await skipTo(page, 3);
  await expect(notification).toBeHidden();
  await skipTo(page, 4);
  await expect(notification).toBeVisible();

  await tap(page, 'Open route');
  await expect(page).toHaveURL(/\/route\//);
  await tap(page, 'Start');
  await chooseSimulatedWalker(page);
  await walkOn(page, 200);
  await finishWalk(page);
  await tap(page, 'Save');
  await openTab(page, 'Walk');
  await expect(scheduled(page, /Today, 12:20.*Done/)).toBeVisible();
});

test('acceptance 9: with notifications denied, a notice appears and the walk is saved', async ({
  page,
}) => {
  await openSheet(page, '12:20');
  await choose(page, 'Notifications', 'Denied');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Saved without a reminder');
  await tap(page, 'Done');
  await tap(page, 'Back');
  await openTab(page, 'Walk');
  await expect(scheduled(page, /Today, 12:20.*No reminder/)).toBeVisible();

  await skipTo(page, 79);
  await expect(scheduled(page, /Today, 12:20.*Missed/)).toBeVisible();
});

test('a past time is refused, a long lead is shortened, and a walk can be removed', async ({
  page,
}) => {
  await openSheet(page, '11:59');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('That time has passed');
  await page.getByRole('textbox', { name: 'Time' }).fill('12:25');
  await choose(page, 'When', '60 min before');
  await expect(page.getByText(/the reminder will come 15 min before/)).toBeVisible();
  await tap(page, 'Save');

  await tap(page, 'Back');
  await openTab(page, 'Walk');
  await page.getByRole('button', { name: /^All scheduled walks/ }).click();
  await expect(scheduled(page, /Today, 12:25.*Reminder 15 min before/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Remove from schedule/ }).click();
  await tap(page, 'Remove');
  await expect(page.getByText('Nothing is scheduled', { exact: true })).toBeVisible();
  await skipTo(page, 15);
  await expect(page.getByText(/Preview notification/)).toBeHidden();
});
