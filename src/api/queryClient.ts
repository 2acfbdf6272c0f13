import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import { QueryClient, type QueryState } from '@tanstack/react-query';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

import { CACHE_KEY_PREFIX, createCacheStorage } from '@/storage/cacheStorage';

import { getErrorStatus } from './client';

/** Raise this when a reply's shape changes. Entries of another version are discarded. */
const CACHE_FORMAT_VERSION = 1;
const MAX_CACHE_AGE_MS = 30 * millisecondsInDay;
export const REFRESH_INTERVAL_MS = 5 * millisecondsInMinute;
const INCOMPLETE_REFRESH_STEP_MS = 5000;

/** Queries under this key prefix are kept on the device for offline use. */
const PERSISTED_KEY = 'beaches';

/** The key of one beach's public data. Without `resource`, it matches all of that beach's queries. */
export function createBeachQueryKey(beachId: string, resource?: string): string[] {
  return resource ? [PERSISTED_KEY, beachId, resource] : [PERSISTED_KEY, beachId];
}

/**
 * The server keeps fetching after its deadline, so an incomplete reply is soon requested again. The delay
 * grows with each reply up to `regularIntervalMs`, since some replies never become complete.
 */
export function getRefreshIntervalMs<Reply>(
  { data, error, dataUpdateCount }: QueryState<Reply>,
  isIncomplete: (reply: Reply) => boolean,
  regularIntervalMs = REFRESH_INTERVAL_MS,
): number {
  if (!data || error || !isIncomplete(data)) return regularIntervalMs;
  return Math.min(dataUpdateCount * INCOMPLETE_REFRESH_STEP_MS, regularIntervalMs);
}

// Compression is what lets the forecasts of 100 saved beaches fit into the bounded storage.
function serializeQuery(query: PersistedQuery): string {
  return btoa(strFromU8(deflateSync(strToU8(JSON.stringify(query)), { level: 1 }), true));
}

function deserializeQuery(text: string): PersistedQuery {
  return JSON.parse(strFromU8(inflateSync(strToU8(atob(text), true))));
}

function shouldRetry(failureCount: number, error: unknown): boolean {
  return failureCount < 1 && (getErrorStatus(error) ?? 0) >= 500;
}

type QueryClientOptions = { cacheScope: string; getPinnedBeachIds: () => string[] };

export function createQueryClient({ cacheScope, getPinnedBeachIds }: QueryClientOptions): QueryClient {
  // A storage key ends with the query key as JSON, so it holds the beach id in quotes.
  const isPinned = (key: string): boolean =>
    getPinnedBeachIds().some((beachId) => key.includes(`"${beachId}"`));
  const { persisterFn } = experimental_createQueryPersister({
    storage: createCacheStorage(isPinned),
    prefix: `${CACHE_KEY_PREFIX}.${cacheScope}`,
    buster: String(CACHE_FORMAT_VERSION),
    maxAge: MAX_CACHE_AGE_MS,
    serialize: serializeQuery,
    deserialize: deserializeQuery,
  });

  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // Queries also run offline: that restores the stored reply, or fails at once instead of pausing.
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: millisecondsInMinute,
        refetchInterval: REFRESH_INTERVAL_MS,
        retry: shouldRetry,
      },
      mutations: { networkMode: 'always' },
    },
  });
  queryClient.setQueryDefaults([PERSISTED_KEY], { persister: persisterFn });
  return queryClient;
}
