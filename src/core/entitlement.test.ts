import { allowanceText, saveAllowance } from './entitlement';

const now = new Date('2026-05-10T12:00Z');
const until = (expiresAt) => ({ unlimited: true, expiresAt, lastCheckedAt: '2026-01-01T00:00Z' });

test.each([
  ['no answer yet', null, 3, 2, '3 of 5 free walks saved'],
  ['no subscription', { ...until(null), unlimited: false }, 5, 0, '5 of 5 free walks saved'],
  ['a running subscription', until('2026-05-10T12:01Z'), 9, Infinity, 'Unlimited saved walks'],
  ['one with no known expiry', until(null), 9, Infinity, 'Unlimited saved walks'],
  ['a lapsed one', until('2026-05-10T12:00Z'), 9, 0, '9 walks saved; the free plan holds 5'],
])('the allowance with %s', (_, entitlement, saved, left, text) => {
  const allowance = saveAllowance(entitlement, saved, now);
  expect(allowance.left).toBe(left);
  expect(allowanceText(allowance)).toBe(text);
});
