import * as Sentry from '@sentry/react-native';

/**
 * Rebuilds a crash from an allowlist: the error's type and stack, the app's version and the system's.
 * The error's message is left out, because it can quote what the user typed. Other events are dropped.
 */
function reduceToCrash(event: Sentry.ErrorEvent): Sentry.ErrorEvent | null {
  if (event.level !== 'fatal') return null;
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  const values = event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    stacktrace,
    mechanism,
  }));
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    exception: { values },
    contexts: { os: event.contexts?.os },
  };
}

/** Starts Sentry for crashes alone. Without a `dsn`, the SDK is never started. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    patchGlobalPromise: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    enableCaptureFailedRequests: false,
    beforeSend: reduceToCrash,
  });
}

export function reportCrash(error: Error): void {
  Sentry.captureException(error, { level: 'fatal' });
}
