import { startCrashReports } from '@lib/crashReports';

// On import, so that an error in any later import is reported too.
startCrashReports();
