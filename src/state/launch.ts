import { reloadSettings } from './settings';

/** What must be ready before the first screen. It fails if the database cannot be opened. */
export async function launch(): Promise<void> {
  await reloadSettings();
}
