import Bugsnag, { type Event } from '@bugsnag/expo';
import { Directory, Paths } from 'expo-file-system';
import { bareFileName, withoutPlaces } from '@core/crashText';
import { buildSettings } from './buildSettings';
import { isConnected } from './network';

function anonymize(event: Event): void {
  event.setUser();
  delete event.device.id;
  for (const error of event.errors) {
    error.errorClass = withoutPlaces(error.errorClass);
    error.errorMessage = withoutPlaces(error.errorMessage);
    // The stack begins with the message, and the parser can take its lines for frames.
    error.stacktrace = error.stacktrace
      .filter((frame) => /bundle\b/.test(frame.file ?? ''))
      .map((frame) => ({
        ...frame,
        file: bareFileName(frame.file),
        method: withoutPlaces(frame.method ?? ''),
      }));
  }
}

/** Reports JavaScript errors and nothing else, and only in a build that has a Bugsnag key. */
export function startCrashReports(): void {
  if (!buildSettings.bugsnagKey || Bugsnag.isStarted()) return;
  Bugsnag.start({
    apiKey: buildSettings.bugsnagKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    // A thrown value that is not an Error is copied whole into the metadata.
    redactedKeys: [/^/],
    logger: null,
    onError: (event) => {
      anonymize(event);
      // Bugsnag would queue the report until the network is back; false drops it.
      return isConnected().catch(() => false);
    },
  });
}

export function reportCrash(error: Error): void {
  if (Bugsnag.isStarted()) Bugsnag.notify(error);
}

export function removeQueuedCrashReports(): void {
  const queue = new Directory(Paths.cache, 'bugsnag');
  if (queue.exists) queue.delete();
}
