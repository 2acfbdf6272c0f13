import * as Sentry from '@sentry/react-native';

import { reportCrash, startCrashReports } from '@/platform/crashReports';

jest.useFakeTimers();

const mockSendEnvelope = jest.fn(async (_envelope: unknown) => ({}));

// The real SDK builds the events. Only its transport is replaced, so nothing leaves the process.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: mockSendEnvelope, flush: async () => true });
  return { ...sdk, init: jest.fn((options) => sdk.init({ ...options, enableNative: false, transport })) };
});

async function getSentText() {
  await jest.advanceTimersByTimeAsync(1000);
  return JSON.stringify(mockSendEnvelope.mock.calls);
}

beforeEach(() => {
  jest.clearAllMocks();
  // The SDK asks the development server to symbolicate, which a release build does not do.
  Object.assign(globalThis, { __DEV__: false });
});

test('without a DSN the SDK is not started', () => {
  startCrashReports(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

describe('with a DSN', () => {
  beforeEach(() => startCrashReports('https://key@sentry.seaward.test/1'));

  test('a crash is sent with its type and stack', async () => {
    reportCrash(new RangeError('invalid index'));

    expect(await getSentText()).toMatch(/"type":"RangeError","stacktrace":\{"frames":\[\{/);
  });

  test('a crash holds no user content, position or breadcrumb', async () => {
    Sentry.setUser({ email: 'private@example.com' });
    Sentry.setExtra('position', 'private 40.59,-73.51');
    Sentry.addBreadcrumb({ message: 'private search' });

    reportCrash(new Error('private note'));

    expect(await getSentText()).not.toContain('private');
  });

  test('an error that is not a crash is dropped', async () => {
    Sentry.captureException(new Error('handled'));

    expect(await getSentText()).toBe('[]');
  });

  test('sessions and traces are off', () => {
    const options = Sentry.getClient()?.getOptions();

    expect(options).toMatchObject({ enableAutoSessionTracking: false, enableAutoPerformanceTracing: false });
    expect(options?.tracesSampleRate).toBeUndefined();
  });
});
