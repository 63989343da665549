import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import type { Fix } from '@core/recording/events';
import { PALETTES } from '@ui/palette';

import { fixFrom } from './fixFrom';

/** Resolves once the fixes are stored. It may be given none. */
export type FixHandler = (fixes: Fix[]) => Promise<void>;

const TASK = 'record-walk';

// Time and distance are both required on Android, so any distance filter would hide a walker who
// stands still. Only this accuracy has none when the task is restored after the process died.
const EVERY_FIX = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...EVERY_FIX,
  activityType: Location.ActivityType.Fitness,
  // The native default is true, whatever the types say.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Recording your walk',
    notificationBody: 'Tap to see it, pause it or finish it.',
    notificationColor: PALETTES.light.green,
  },
};

/** The task is taken for stale after this long, and for silent after this many fixes missed. */
const STALE_MS = 10_000;
const SILENT_AFTER_FIXES = 20;
/**
 * The watch stands in once it is this many fixes ahead of the task. On unlocking, that lets jobs
 * held up for minutes arrive first: behind newer fixes they would be too late to count.
 */
const STAND_IN_AFTER_FIXES = 8;

const inTurn = pLimit(1);
let handler: FixHandler | undefined;
let watch: Location.LocationSubscription | undefined;
/** When this runtime last started the task or heard from it; null until it has started it. */
let taskAliveAt: number | null = null;
let missedCount = 0;
let missed: Fix[] = [];

/** Call this as the bundle loads: an event for a task that is not yet defined unregisters it. */
export function receiveFixes(onFixes: FixHandler): void {
  handler = onFixes;
  // On iOS an event may hold an error and no data, as when the signal is lost for a while.
  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) => {
    const fixes = (data?.locations ?? []).map(fixFrom);
    if (fixes.length > 0) {
      if (taskAliveAt !== null) taskAliveAt = Date.now();
      missedCount = 0;
      missed = missed.filter(({ t }) => fixes.every((fix) => fix.t < t));
    }
    return onFixes(fixes);
  });
}

function onWatched(location: Location.LocationObject): void {
  const fix = fixFrom(location);
  // On iOS the watch measures height from sea level and the task from the ellipsoid.
  missed.push(Platform.OS === 'ios' ? { ...fix, altitudeM: null } : fix);
  if (++missedCount >= STAND_IN_AFTER_FIXES) void handler?.(missed.splice(0));
}

/** The phone knows where it is, yet the task that must go on when it is locked reports nothing. */
export function isBackgroundSilent(): boolean {
  return missedCount >= SILENT_AFTER_FIXES;
}

/**
 * Starts the background task, and a foreground watch that stands in when the task is silent.
 * Call it again whenever the app comes to the front: only then may Android start its service.
 */
export function startFixes(): Promise<void> {
  return inTurn(async () => {
    // An error ends a watch on iOS for good.
    watch?.remove();
    watch = undefined;
    // Either may be refused while the other works, and `isBackgroundSilent` or the age of the last
    // fix will show it. A task is restarted in place: stopping it would cancel fixes not yet handed over.
    if (taskAliveAt === null || Date.now() - taskAliveAt > STALE_MS)
      taskAliveAt = await Location.startLocationUpdatesAsync(TASK, TASK_OPTIONS).then(
        () => Date.now(),
        () => null,
      );
    const options = { ...EVERY_FIX, mayShowUserSettingsDialog: false };
    watch = await Location.watchPositionAsync(options, onWatched).catch(() => undefined);
  });
}

export function stopFixes(): Promise<void> {
  return inTurn(async () => {
    watch?.remove();
    watch = undefined;
    taskAliveAt = null;
    missedCount = 0;
    missed = [];
    // Stopping a task that is not registered throws on Android.
    if (await Location.hasStartedLocationUpdatesAsync(TASK))
      await Location.stopLocationUpdatesAsync(TASK);
  });
}
