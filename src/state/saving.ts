import type { SaveAllowance } from '@core/entitlement';
import { inTransaction, withDatabase } from '@data/database';
import { readSaveAllowance, saveWithinLimit, type SaveOutcome } from '@data/saving';
import type { UseQueryResult } from '@tanstack/react-query';
import { changed, useStored } from './stored';

/** Puts a finished walk in History. At the free limit it stays as it is. Safe to repeat. */
export async function saveWalk(id: string): Promise<SaveOutcome> {
  const outcome = await inTransaction((db) => saveWithinLimit(db, id));
  // A refusal can be news too, when a subscription has run out since a screen read it.
  changed(outcome === 'saved' ? 'walks' : 'entitlement');
  return outcome;
}

export function useSaveAllowance(): UseQueryResult<SaveAllowance> {
  return useStored(['walks', 'entitlement'], ['allowance'], () => withDatabase(readSaveAllowance));
}
