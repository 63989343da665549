import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ProductSubscription,
  type Purchase,
  type PurchaseAndroid,
  type PurchaseIOS,
} from 'expo-iap';
import { isUnlimited } from '@core/entitlement';
import type { Entitlement } from '@core/model';
import type { Billing, KeepEntitlement, Offer, PurchaseOutcome } from './billingTypes';
import { buildSettings } from './buildSettings';

type EitherPurchase = Purchase & Partial<Omit<PurchaseAndroid & PurchaseIOS, keyof Purchase>>;

const sku = buildSettings.productId;

function codeOf(error: unknown): unknown {
  return (error as { code?: unknown } | null)?.code;
}

/** What one purchase grants now, or null. Google Play tells no expiry without a server. */
function grantOf(purchase: EitherPurchase): Entitlement | null {
  const isPaid = purchase.purchaseState === 'purchased';
  if (!isPaid || purchase.isSuspendedAndroid || purchase.revocationDateIOS) return null;
  const until = Math.max(
    purchase.expirationDateIOS ?? 0,
    purchase.renewalInfoIOS?.gracePeriodExpirationDate ?? 0,
  );
  const now = new Date();
  const grant = {
    unlimited: true,
    expiresAt: until > 0 ? new Date(until).toISOString() : null,
    lastCheckedAt: now.toISOString(),
  };
  return isUnlimited(grant, now) ? grant : null;
}

let connection: Promise<boolean> | undefined;

/**
 * Connects once, and again only after a failure. The app checks the store as the payment sheet
 * closes, and a new connection then could cut off the purchase.
 */
async function connected<T>(call: () => Promise<T>): Promise<T> {
  try {
    if (!(await (connection ??= initConnection()))) throw new Error('This phone has no store.');
    return await call();
  } catch (error) {
    connection = undefined;
    throw error;
  }
}

async function fetchPlan(): Promise<Offer & { offerToken?: string }> {
  const products = await connected(() => fetchProducts({ skus: [sku], type: 'subs' }));
  const product = products?.[0] as ProductSubscription | undefined;
  if (product?.platform === 'ios') return { price: product.displayPrice };
  // Google Play sells base plans and offers on them. The base plan has a single pricing phase.
  for (const offer of product?.subscriptionOffers ?? []) {
    const [phase, ...later] = offer.pricingPhasesAndroid?.pricingPhaseList ?? [];
    if (phase?.billingPeriod === 'P1Y' && later.length === 0 && offer.offerTokenAndroid)
      return { price: phase.formattedPrice, offerToken: offer.offerTokenAndroid };
  }
  throw new Error('The store does not offer the annual plan.');
}

/** Call once: it listens to the store for as long as the app runs. */
export function openBilling(keep: KeepEntitlement): Billing {
  let grantsReceived = 0;
  /** Settles the newest call of `purchase`, whose outcome may come as an event. */
  let settle: (outcome: Promise<PurchaseOutcome>) => void = () => {};

  async function acknowledge(purchase: EitherPurchase): Promise<void> {
    if (purchase.purchaseState !== 'purchased' || purchase.isAcknowledgedAndroid) return;
    // If this fails the purchase is still ours, and the next check acknowledges it.
    await finishTransaction({ purchase, isConsumable: false }).catch(() => {});
  }

  async function getEntitlement(): Promise<Entitlement> {
    const receivedBefore = grantsReceived;
    const owned = (await connected(getAvailablePurchases)).filter(
      ({ productId }) => productId === sku,
    );
    // An answer from before a purchase that has just arrived would take the purchase away.
    if (grantsReceived !== receivedBefore) return getEntitlement();
    const entitlement = owned.map(grantOf).find(Boolean) ?? {
      unlimited: false,
      expiresAt: null,
      lastCheckedAt: new Date().toISOString(),
    };
    await keep(entitlement);
    await Promise.all(owned.map(acknowledge));
    return entitlement;
  }

  async function receive(purchase: Purchase): Promise<PurchaseOutcome> {
    if (purchase.purchaseState === 'pending') return 'pending';
    const grant = grantOf(purchase);
    if (grant) {
      grantsReceived += 1;
      await keep(grant);
    }
    // A refund, or an old renewal that iOS replays, does not say what the user owns today.
    const entitlement = grant ?? (await getEntitlement());
    await acknowledge(purchase);
    return entitlement;
  }

  async function outcomeOfError(error: unknown): Promise<PurchaseOutcome> {
    const code = codeOf(error);
    if (code === ErrorCode.UserCancelled) return 'cancelled';
    if (code === ErrorCode.Pending || code === ErrorCode.DeferredPayment) return 'pending';
    if (code === ErrorCode.AlreadyOwned) return getEntitlement();
    throw error;
  }

  purchaseUpdatedListener((purchase) => {
    if (purchase.productId !== sku) return;
    const outcome = receive(purchase);
    // Often no screen is waiting for it, and the next check of the store makes up for a failure.
    outcome.catch(() => {});
    if (grantOf(purchase) || purchase.purchaseState === 'pending') settle(outcome);
  });
  purchaseErrorListener((error) => {
    const outcome = outcomeOfError(error);
    outcome.catch(() => {});
    settle(outcome);
  });

  async function purchase(): Promise<PurchaseOutcome> {
    const { offerToken } = await fetchPlan();
    const subscriptionOffers = offerToken ? [{ sku, offerToken }] : undefined;
    const request = { apple: { sku }, google: { skus: [sku], subscriptionOffers } };
    const byEvent = new Promise<PurchaseOutcome>((resolve) => (settle = resolve));
    // iOS raises no event for a transaction that it has reported before, but does return it.
    const byReply = requestPurchase({ type: 'subs', request }).then((reply) => {
      const [returned] = [reply ?? []].flat();
      return returned ? receive(returned) : byEvent;
    }, outcomeOfError);
    return Promise.race([byEvent, byReply]);
  }

  async function restore(): Promise<Entitlement | 'cancelled'> {
    try {
      await connected(restorePurchases);
    } catch (error) {
      if (codeOf(error) === ErrorCode.UserCancelled) return 'cancelled';
      throw error;
    }
    return getEntitlement();
  }

  return { getOffer: fetchPlan, purchase, restore, getEntitlement };
}
