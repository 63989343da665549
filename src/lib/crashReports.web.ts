// The browser preview sends no crash reports: Bugsnag's Expo client runs only on a phone.

export function startCrashReports(): void {}

export function reportCrash(_error: Error): void {}

export function removeQueuedCrashReports(): void {}
