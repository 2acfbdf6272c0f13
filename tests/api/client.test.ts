import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { type ApiClientOptions, createApiClient } from '@/api/client';
import { connectionState } from '@/api/connection';

function createClient(options: Partial<ApiClientOptions> = {}) {
  const client = createApiClient({ baseUrl: 'https://api.seaward.test', ...options });
  return { client, server: new MockAdapter(client) };
}

function sleep(durationMs: number) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

test('the public client sends no token', async () => {
  const { client, server } = createClient();
  server.onGet().reply(200);

  await client.get('/health');

  expect(server.history.get[0]?.headers).not.toHaveProperty('Authorization');
});

test('a 401 reports the token that was refused, not the current one', async () => {
  const onUnauthorized = jest.fn();
  const getToken = jest.fn().mockReturnValueOnce('first').mockReturnValue('second');
  const { client, server } = createClient({ getToken, onUnauthorized });
  server.onGet().reply(401);

  await client.get('/me').catch(() => {});

  expect(onUnauthorized.mock.calls).toEqual([['first']]);
});

test.each([
  [500, true],
  [502, false],
])('after status %i the server counts as reachable: %s', async (status, expected) => {
  const { client, server } = createClient();
  server.onGet().reply(status);

  await client.get('/health').catch(() => {});

  expect(connectionState.isServerReachable).toBe(expected);
});

test('a timeout does not count as offline when another request was answered meanwhile', async () => {
  jest.useFakeTimers();
  const { client, server } = createClient();
  server.onGet('/slow').reply(async (config) => {
    await sleep(15_000);
    throw new AxiosError('timeout', AxiosError.ECONNABORTED, config as InternalAxiosRequestConfig);
  });
  server.onGet('/fast').reply(() => sleep(1000).then(() => [200]));

  const requests = Promise.allSettled([client.get('/slow'), client.get('/fast')]);
  await jest.advanceTimersByTimeAsync(15_000);
  await requests;

  expect(connectionState.isServerReachable).toBe(true);
});
