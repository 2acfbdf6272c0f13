export { AppShell as default } from '@/shell/AppShell';
export { CrashScreen as ErrorBoundary } from '@/shell/CrashScreen';

/** A screen opened by a link has the tabs beneath it, so Back stays inside the app. */
export const unstable_settings = { anchor: '(tabs)' };
