import type { Entitlement } from '@core/model';

export interface Offer {
  /** A year's price as the store writes it, in the user's currency. */
  price: string;
}

/** "pending" is a payment that waits for approval or cash, and may complete days later. */
export type PurchaseOutcome = Entitlement | 'pending' | 'cancelled';

/** Each call rejects when the store is unreachable or refuses, and may take as long as it likes. */
export interface Billing {
  getOffer(): Promise<Offer>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement | 'cancelled'>;
  getEntitlement(): Promise<Entitlement>;
}

/**
 * Stores an answer from the store, asked for or not. A purchase is acknowledged only after this
 * has resolved, so the store delivers it again if the app dies first.
 */
export type KeepEntitlement = (entitlement: Entitlement) => Promise<void>;
