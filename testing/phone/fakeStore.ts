// expo-iap's native module, as StoreKit or Play Billing. The library's own JavaScript runs on top.

const SKU = 'unlimited_annual';
const YEAR_MS = 365 * 24 * 3600_000;

const storeError = (code) => Object.assign(new Error(`Store error: ${code}`), { code });
const phase = (billingPeriod, formattedPrice) => ({ billingPeriod, formattedPrice });
const offer = (offerTokenAndroid, ...pricingPhaseList) => ({
  offerTokenAndroid,
  displayPrice: pricingPhaseList[0].formattedPrice,
  pricingPhasesAndroid: { pricingPhaseList },
});

const PRODUCTS = {
  ios: { id: SKU, platform: 'ios', displayPrice: '9,99 €' },
  // The product's own price, and its first offer, are those of a free trial.
  android: {
    id: SKU,
    platform: 'android',
    displayPrice: 'Free',
    subscriptionOffers: [
      offer('trial-token', phase('P1W', 'Free'), phase('P1Y', '9,99 €')),
      offer('monthly-token', phase('P1M', '1,99 €')),
      offer('annual-token', phase('P1Y', '9,99 €')),
    ],
  },
};

/** The store and the user's account with it, which outlive the app's process. */
export function fakeStore(os) {
  let listeners = [];
  let connected = false;
  let transactions = 0;
  const emit = (name, payload) =>
    listeners.filter((entry) => entry.name === name).forEach(({ listener }) => listener(payload));

  function reach() {
    if (!connected) throw storeError('not-prepared');
    if (!store.reachable) throw storeError('network-error');
  }

  const store = {
    reachable: true,
    connections: 0,
    disconnect: () => (connected = false),
    products: [PRODUCTS[os]],
    owned: [],
    finished: new Set(),
    /** The request on the store's payment sheet; the test ends it with `pay` or `refuse`. */
    sheet: null,
    /** Awaited between taking a query's answer and giving it. */
    beforeAnswer: null,
    signInCancelled: false,

    transaction(rest = {}) {
      const id = `transaction-${++transactions}`;
      const own =
        os === 'ios'
          ? { store: 'apple', transactionId: id, expirationDateIOS: Date.now() + YEAR_MS }
          : { store: 'google', purchaseToken: id, isAcknowledgedAndroid: false };
      const common = { transactionDate: Date.now(), quantity: 1, isAutoRenewing: true };
      return { id, productId: SKU, purchaseState: 'purchased', ...common, ...own, ...rest };
    },
    announce: (purchase) => emit('purchase-updated', purchase),
    /** The outcome comes as an event, after a reply that says nothing. */
    pay(rest) {
      const purchase = store.transaction(rest);
      store.owned = [purchase];
      store.closeSheet((sheet) => sheet.resolve(os === 'ios' ? null : []));
      setImmediate(() => store.announce(purchase));
      return purchase;
    },
    /** An error comes as an event and, on iOS, as a rejection too. */
    refuse(code) {
      emit('purchase-error', { code, message: code });
      store.closeSheet((sheet) =>
        os === 'ios' ? sheet.reject(storeError(code)) : sheet.resolve([]),
      );
    },
    closeSheet(end) {
      if (store.sheet) end(store.sheet);
      store.sheet = null;
    },

    /** Call in each new process, before expo-iap is loaded. */
    install() {
      listeners = [];
      connected = false;
      store.sheet = null;
      jest.doMock('expo-iap/build/ExpoIapModule', () => ({
        __esModule: true,
        default: native,
        getNativeModule: () => native,
        NATIVE_ERROR_CODES: {},
      }));
    },
  };

  const native = {
    addListener: (name, listener) => void listeners.push({ name, listener }),
    initConnection: async () => (store.connections++, (connected = true)),
    fetchProducts: async () => (reach(), store.products),
    async getAvailableItems() {
      reach();
      const answer = store.owned.map((purchase) =>
        os === 'ios'
          ? purchase
          : { ...purchase, isAcknowledgedAndroid: store.finished.has(purchase.id) },
      );
      await store.beforeAnswer?.();
      return answer;
    },
    async requestPurchase(request) {
      reach();
      if (os === 'android' && request.subscriptionOffers.length === 0)
        throw storeError('sku-offer-mismatch');
      return new Promise((resolve, reject) => (store.sheet = { request, resolve, reject }));
    },
    finishTransaction: async ({ id }) => (reach(), store.finished.add(id)),
    acknowledgePurchaseAndroid: async (token) => (reach(), store.finished.add(token)),
    async syncIOS() {
      reach();
      if (store.signInCancelled) throw storeError('user-cancelled');
      return true;
    },
  };
  return store;
}
