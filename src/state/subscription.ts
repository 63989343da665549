import { isUnlimited } from '@core/entitlement';
import type { Entitlement } from '@core/model';
import { Refusal } from '@core/refusal';
import { withDatabase } from '@data/database';
import { readEntitlement, writeEntitlement } from '@data/entitlement';
import { openBilling } from '@lib/billing';
import type { Billing, Offer, PurchaseOutcome } from '@lib/billingTypes';
import type { UseQueryResult } from '@tanstack/react-query';
import { nowAndOnReturn } from './foreground';
import { changed, useStored } from './stored';

export type StoreAnswer = 'unlimited' | 'none' | 'pending' | 'cancelled';

let opened: Billing | undefined;

function billing(): Billing {
  return (opened ??= openBilling(async (entitlement) => {
    await withDatabase((db) => writeEntitlement(db, entitlement));
    changed('entitlement');
  }));
}

async function checkStore(): Promise<void> {
  await billing().getEntitlement();
}

/** Picks up purchases, renewals and lapses. While the store is silent, its last answer stands. */
export function subscriptionAtLaunch(): void {
  nowAndOnReturn(checkStore);
}

async function ask<T>(request: (store: Billing) => Promise<T>, failure: string): Promise<T> {
  try {
    return await request(billing());
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(failure, { cause: error });
  }
}

function answerOf(outcome: PurchaseOutcome): StoreAnswer {
  if (typeof outcome === 'string') return outcome;
  return isUnlimited(outcome, new Date()) ? 'unlimited' : 'none';
}

const UNREACHABLE = 'The store could not be reached. Check your connection, then try again.';
const NOT_COMPLETED =
  'The store did not complete the purchase. Check your connection and payment method, then try again.';

export function useOffer(): UseQueryResult<Offer> {
  return useStored([], ['offer'], () => billing().getOffer());
}

export async function subscribe(): Promise<StoreAnswer> {
  const answer = answerOf(await ask((store) => store.purchase(), NOT_COMPLETED));
  if (answer === 'none') throw new Refusal(NOT_COMPLETED);
  return answer;
}

export async function restoreSubscription(): Promise<StoreAnswer> {
  return answerOf(await ask((store) => store.restore(), UNREACHABLE));
}

export function useEntitlement(): UseQueryResult<Entitlement | null> {
  return useStored('entitlement', ['entitlement'], () => withDatabase(readEntitlement));
}
