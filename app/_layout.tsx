export { ScreenCrash as ErrorBoundary } from '@features/crash/ScreenCrash';
export { AppShell as default } from '@features/shell/AppShell';

// A screen opened by a link or a reminder still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
