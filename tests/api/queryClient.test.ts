import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryState } from '@tanstack/react-query';

import {
  createBeachQueryKey,
  createQueryClient,
  getRefreshIntervalMs,
  REFRESH_INTERVAL_MS,
} from '@/api/queryClient';

const queryKey = createBeachQueryKey('hi244505', 'conditions');

/** Fetches through a new client, as after a restart, and lets the stored copy be written. */
async function fetchAfterRestart(cacheScope: string, reply: string) {
  const queryClient = createQueryClient({ cacheScope, getPinnedBeachIds: () => [] });
  const data = await queryClient.fetchQuery({ queryKey, queryFn: () => reply });
  await jest.advanceTimersByTimeAsync(10);
  return data;
}

beforeEach(() => jest.useFakeTimers());

test('a stored reply is restored after a restart', async () => {
  await fetchAfterRestart('live', 'Waikīkī 80°F');

  expect(await fetchAfterRestart('live', 'new reply')).toBe('Waikīkī 80°F');
});

test('sample replies never reach a run against live data', async () => {
  await fetchAfterRestart('sample', 'sample reply');

  expect(await fetchAfterRestart('live', 'live reply')).toBe('live reply');
});

test('a corrupt entry is fetched again', async () => {
  await fetchAfterRestart('live', 'old reply');
  const [storageKey] = await AsyncStorage.getAllKeys();
  await AsyncStorage.setItem(storageKey!, 'not compressed');

  expect(await fetchAfterRestart('live', 'new reply')).toBe('new reply');
});

test.each([
  ['the first incomplete reply', { dataUpdateCount: 1 }, 5000],
  ['the fourth incomplete reply', { dataUpdateCount: 4 }, 20_000],
  ['a reply that never completes', { dataUpdateCount: 1000 }, REFRESH_INTERVAL_MS],
  ['a failed request', { dataUpdateCount: 1, error: new Error('offline') }, REFRESH_INTERVAL_MS],
])('refresh interval after %s', (_, state, expectedMs) => {
  expect(getRefreshIntervalMs({ data: 'reply', ...state } as QueryState<string>, () => true)).toBe(
    expectedMs,
  );
});
