import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { act, renderRouter } from 'expo-router/testing-library';

import { connectionState } from '@/api/connection';
import { type Services, ServicesContext } from '@/platform/services';
import { createDefaultUserData, userDataState } from '@/preferences/store';

import { createTestServices } from './services';

/** 9:41 AM EDT on Saturday, 17 July 2027. */
export const NOW = Date.parse('2027-07-17T13:41:00Z');

/** Answers the app's requests. A request without a handler gets 404. */
export const mockServer = new MockAdapter(axios);

beforeEach(() => {
  mockServer.reset();
  Object.assign(userDataState, createDefaultUserData());
  Object.assign(connectionState, { isDeviceConnected: true, isServerReachable: true });
});

/** Renders the real routes at `url`, on fake timers that start at `now`. */
export async function renderApp(
  url: string,
  { now = NOW, ...overrides }: Partial<Services> & { now?: number } = {},
) {
  const services = createTestServices(overrides);
  jest.useFakeTimers({ now });
  const result = renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { ...result, services };
}
