import type { Settings } from '@core/model';
import { inTransaction, withDatabase } from '@data/database';
import { INITIAL_SETTINGS, readSettings, writeSettings } from '@data/settings';
import { create } from 'zustand';

export const useSettings = create<Settings>(() => INITIAL_SETTINGS);

export async function reloadSettings(): Promise<void> {
  useSettings.setState(await withDatabase(readSettings));
}

/** Shows the change at once, and takes it back if it cannot be stored. */
export async function changeSettings(patch: Partial<Settings>): Promise<void> {
  useSettings.setState(patch);
  try {
    await inTransaction((db) => writeSettings(db, patch));
  } catch (error) {
    await reloadSettings();
    throw error;
  }
}
