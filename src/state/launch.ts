import { areasAtLaunch } from './areas';
import { attempt } from './notices';
import { recordingAtLaunch } from './recording';
import { scheduleAtLaunch } from './schedule';
import { reloadSettings } from './settings';
import { subscriptionAtLaunch } from './subscription';

/** The walk that the last run left unfinished or unsaved, if there is one. */
export type LeftOff = Awaited<ReturnType<typeof recordingAtLaunch>>;

/** Does what must precede the first screen. It fails only if the database cannot be opened. */
export async function launch(): Promise<LeftOff> {
  await reloadSettings();
  const [leftOff] = await Promise.all([attempt(recordingAtLaunch), areasAtLaunch()]);
  scheduleAtLaunch();
  subscriptionAtLaunch();
  return leftOff ?? null;
}
