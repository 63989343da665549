import { newPhone, setClock, settle } from '@testing/plans';
import { disk } from '@testing/sqlite';

const DAY_MS = 24 * 3600_000;
let phone, store, app;

async function launch() {
  app = { ...phone.launch(), ...require('./subscription'), ...require('./saving') };
  app.subscriptionAtLaunch();
  await settle();
}

/** Five saved walks, and a sixth that is finished. */
async function installAtLimit(os) {
  setClock('2026-05-10T12:00Z');
  phone = newPhone(os);
  store = phone.store;
  await launch();
  for (const id of 'abcde') await app.addWalk(id);
  await app.addWalk('sixth', { state: 'finished' });
}

const stored = () => app.withDatabase(require('@data/entitlement').readEntitlement);
const stateOf = async (id) =>
  (await app.rows(`SELECT state FROM walks WHERE id = '${id}'`))[0].state;

/** Taps Subscribe, does something on the store's sheet, and gives the answer or the message. */
async function subscribe(onSheet) {
  const answer = app.subscribe().catch((error) => error.message);
  await settle();
  onSheet();
  await settle();
  return answer;
}

describe('the save limit', () => {
  beforeEach(() => installAtLimit('ios'));

  test('keeps the sixth walk waiting until an old one is deleted', async () => {
    expect(await app.saveWalk('sixth')).toBe('limit');
    expect(await stateOf('sixth')).toBe('finished');
    await app.rows("DELETE FROM walks WHERE id = 'a'");
    expect(await app.saveWalk('sixth')).toBe('saved');
    expect(await app.saveWalk('sixth')).toBe('saved');
  });

  test('gives the last place to one of two saves at once', async () => {
    await app.rows("UPDATE walks SET state = 'finished' WHERE id = 'a'");
    expect(await Promise.all([app.saveWalk('a'), app.saveWalk('sixth')])).toEqual([
      'saved',
      'limit',
    ]);
  });

  test('refuses a walk that is gone or still under way', async () => {
    await app.addWalk('live', { state: 'recording' });
    await expect(app.saveWalk('live')).rejects.toThrow('no longer waiting');
    await expect(app.saveWalk('gone')).rejects.toThrow('no longer waiting');
  });
});

describe.each(['ios', 'android'])('on %s', (os) => {
  beforeEach(() => installAtLimit(os));

  test('acceptance 6: a purchase makes the entitlement unlimited and the sixth walk saves', async () => {
    expect(await app.saveWalk('sixth')).toBe('limit');
    let purchase;
    expect(await subscribe(() => (purchase = store.pay()))).toBe('unlimited');
    expect(await stored()).toEqual({
      unlimited: true,
      expiresAt: os === 'ios' ? '2027-05-10T12:00:00.000Z' : null,
      lastCheckedAt: '2026-05-10T12:00:00.000Z',
    });
    expect([...store.finished]).toEqual([purchase.id]);
    expect(await app.saveWalk('sixth')).toBe('saved');
  });

  test('the offer is the annual plan at the store’s own price', async () => {
    const billing = require('@lib/billing').openBilling(async () => {});
    expect((await billing.getOffer()).price).toBe('9,99 €');
    store.products = [];
    await expect(billing.getOffer()).rejects.toThrow('does not offer');
  });

  test.each([
    ['user-cancelled', /^cancelled$/],
    ['deferred-payment', /^pending$/],
    ['pending', /^pending$/],
    ['service-error', /did not complete the purchase.*try again/],
    ['already-owned', /did not complete the purchase/],
  ])('the error %s grants nothing and loses nothing', async (code, answer) => {
    expect(await subscribe(() => store.refuse(code))).toMatch(answer);
    expect(await app.saveWalk('sixth')).toBe('limit');
    expect(await stateOf('sixth')).toBe('finished');
  });

  test('"already owned" restores what is owned', async () => {
    store.owned = [store.transaction()];
    expect(await subscribe(() => store.refuse('already-owned'))).toBe('unlimited');
  });

  test('a pending payment is not acknowledged, and counts once it is paid', async () => {
    expect(await subscribe(() => store.pay({ purchaseState: 'pending' }))).toBe('pending');
    await app.returnToFront();
    expect([await app.saveWalk('sixth'), store.finished.size]).toEqual(['limit', 0]);
    store.pay();
    await settle();
    expect([await app.saveWalk('sixth'), store.finished.size]).toEqual(['saved', 1]);
  });

  test('a purchase completed while the app was closed counts at the next launch', async () => {
    store.owned = [store.transaction()];
    await launch();
    expect([await app.saveWalk('sixth'), store.finished.size]).toEqual(['saved', 1]);
  });

  test('a purchase that could not be stored is not acknowledged until it is', async () => {
    disk.setFull(true);
    expect(await subscribe(() => store.pay())).toMatch('storage is full');
    expect(store.finished.size).toBe(0);
    disk.setFull(false);
    await app.returnToFront();
    expect([(await stored()).unlimited, store.finished.size]).toEqual([true, 1]);
  });

  test('a slow answer from before a purchase does not take the purchase away', async () => {
    let answer;
    store.beforeAnswer = () => new Promise((resolve) => (answer = resolve));
    await app.returnToFront();
    store.beforeAnswer = null;
    await subscribe(() => store.pay());
    answer();
    await settle();
    expect((await stored()).unlimited).toBe(true);
  });

  test('with the store unreachable, the stored entitlement applies', async () => {
    await subscribe(() => store.pay());
    store.reachable = false;
    await launch();
    await expect(app.subscribe()).rejects.toThrow('try again');
    await expect(app.restoreSubscription()).rejects.toThrow('could not be reached');
    expect(await app.saveWalk('sixth')).toBe('saved');
  });

  test('the store is connected once, and again after the connection is lost', async () => {
    await subscribe(() => store.pay());
    await app.returnToFront();
    expect(store.connections).toBe(1);
    store.disconnect();
    await expect(app.restoreSubscription()).rejects.toThrow('try again');
    expect([await app.restoreSubscription(), store.connections]).toEqual(['unlimited', 2]);
  });

  test('a lapse keeps every saved walk and allows no more', async () => {
    await subscribe(() => store.pay());
    await app.saveWalk('sixth');
    store.owned = [];
    await app.returnToFront();
    await app.addWalk('seventh', { state: 'finished' });
    expect(await app.saveWalk('seventh')).toBe('limit');
    expect(await app.rows("SELECT id FROM walks WHERE state = 'saved'")).toHaveLength(6);
  });

  test('Restore finds a subscription, and no other product', async () => {
    store.owned = [store.transaction({ productId: 'other' })];
    store.announce(store.owned[0]);
    expect(await app.restoreSubscription()).toBe('none');
    store.owned.push(store.transaction());
    expect(await app.restoreSubscription()).toBe('unlimited');
  });
});

describe('Google Play', () => {
  beforeEach(() => installAtLimit('android'));

  test('is asked for the annual base plan', async () => {
    void app.subscribe();
    await settle();
    expect(store.sheet.request).toMatchObject({
      type: 'subs',
      subscriptionOffers: [{ sku: 'unlimited_annual', offerToken: 'annual-token' }],
    });
  });

  test('grants nothing for a suspended subscription', async () => {
    store.owned = [store.transaction({ isSuspendedAndroid: true })];
    expect(await app.restoreSubscription()).toBe('none');
  });
});

describe('the App Store', () => {
  beforeEach(() => installAtLimit('ios'));

  test('replaying an old renewal leaves the running subscription alone', async () => {
    await subscribe(() => store.pay());
    const old = store.transaction({ expirationDateIOS: Date.now() - DAY_MS });
    store.announce(old);
    await settle();
    expect([(await stored()).unlimited, store.finished.has(old.id)]).toEqual([true, true]);
  });

  test('may return a transaction without an event', async () => {
    const answer = subscribe(() => store.closeSheet((sheet) => sheet.resolve(store.transaction())));
    expect(await answer).toBe('unlimited');
  });

  test('ends the subscription with a refund', async () => {
    await subscribe(() => store.pay());
    store.owned = [];
    store.announce(store.transaction({ revocationDateIOS: Date.now() }));
    await settle();
    expect((await stored()).unlimited).toBe(false);
  });

  test('gives an expiry, which with its grace period holds offline too', async () => {
    const renewalInfoIOS = { gracePeriodExpirationDate: Date.now() + DAY_MS };
    store.owned = [store.transaction({ expirationDateIOS: Date.now() - DAY_MS, renewalInfoIOS })];
    expect(await app.restoreSubscription()).toBe('unlimited');
    store.reachable = false;
    setClock(Date.now() + DAY_MS);
    expect(await app.saveWalk('sixth')).toBe('limit');
  });

  test('may ask for a sign-in on Restore, and declining it is no failure', async () => {
    store.signInCancelled = true;
    expect(await app.restoreSubscription()).toBe('cancelled');
  });
});
