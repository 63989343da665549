import { withDatabase } from '@data/database';
import { eraseDatabase } from '@data/erase';
import { removeQueuedCrashReports } from '@lib/crashReports';
import { removeExportedFiles } from '@lib/share';
import { removeDownloadedAreas } from './areas';
import { forgetPlanning } from './planning';
import { abandonRecording } from './recording';
import { cancelAllReminders } from './schedule';
import { reloadSettings } from './settings';
import { changed } from './stored';

// Whatever writes to the database is stopped before it is erased.
const STEPS: (() => unknown)[] = [
  abandonRecording,
  removeDownloadedAreas,
  () => withDatabase(eraseDatabase),
  cancelAllReminders,
  removeExportedFiles,
  removeQueuedCrashReports,
  forgetPlanning,
  reloadSettings,
];

/** Leaves the app as it was installed. A step that fails is reported, after the rest have run. */
export async function deleteAllData(): Promise<void> {
  const failures: unknown[] = [];
  for (const step of STEPS) {
    try {
      await step();
    } catch (error) {
      failures.push(error);
    }
  }
  changed();
  if (failures.length > 0) throw failures[0];
}
