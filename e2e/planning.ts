import type { Locator, Page } from '@playwright/test';

import { expect, tap } from './app';

export function loopCards(page: Page): Locator {
  return page.getByRole('button', { name: /^Loop [ABC]:/ });
}

/** From Plan, with the target that it shows, to Loop Compare. */
export async function findLoops(page: Page): Promise<void> {
  await tap(page, 'Find loops');
  await expect(loopCards(page).first()).toBeVisible();
}

/** From Plan to the first loop's Route Detail. */
export async function openLoop(page: Page): Promise<void> {
  await findLoops(page);
  await loopCards(page).first().click();
  await expect(page.getByRole('button', { name: 'Save route' })).toBeVisible();
}

/** Fills in the dialog that asks for a name. */
export async function giveName(page: Page, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await tap(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function saveRouteAs(page: Page, name: string): Promise<void> {
  await tap(page, 'Save route');
  await giveName(page, name);
}

/** A figure of the screen in front, such as "Length: 2.06 km". */
export function figure(page: Page, label: string): Locator {
  return page.getByRole('group', { name: new RegExp(`^${label}:`) });
}

export function stopRows(page: Page): Locator {
  return page.getByRole('list', { name: 'Stops' }).getByRole('listitem');
}
