import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

export { expect };

/**
 * Every test fails on a console error, and on any request beyond the preview, which is blocked.
 * A test that provokes an error names it: `test.use({ expectedErrors: /404/ })`.
 */
export const test = base.extend({
  expectedErrors: [null, { option: true }],
  guards: [
    async ({ context, baseURL, expectedErrors }, run) => {
      const faults = [];
      const isElsewhere = (url) => /^(http|ws)/.test(url.protocol) && url.origin !== baseURL;
      await context.route(isElsewhere, (route) => {
        faults.push(`request to ${route.request().url()}`);
        return route.abort();
      });
      const complain = (text) => expectedErrors?.test(text) || faults.push(text);
      context.on('console', (message) => message.type() === 'error' && complain(message.text()));
      context.on('weberror', (error) => complain(String(error.error().stack)));
      await run();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function tap(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Scans what is on screen with axe, once any fade has ended. */
export async function expectAccessible(page) {
  const scan = async () => {
    const { violations } = await new AxeBuilder({ page })
      .exclude('iframe')
      .setLegacyMode()
      .analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`));
  };
  await expect.poll(scan).toEqual([]);
}
