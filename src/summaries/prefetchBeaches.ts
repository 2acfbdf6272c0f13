import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { millisecondsInHour } from 'date-fns/constants';

import type { BeachQueryOptions } from '@/api/beachQuery';
import { createConditionsQuery, createForecastQuery } from '@/conditions/queries';
import { createNoticesQuery } from '@/notices/hooks/useNotices';
import { createTidesQuery } from '@/tides/queries';

/** Lets the first screen load and paint before any background request starts. */
const START_DELAY_MS = 2000;
/** Leaves the network and the JavaScript thread to the visible screen between two beaches. */
const BEACH_INTERVAL_MS = 500;

function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Requests `query` unless the device holds a copy that is younger than `maxAgeMs`. Never rejects. */
async function refreshStoredCopy<Reply>(
  queryClient: QueryClient,
  query: BeachQueryOptions<Reply>,
  maxAgeMs: number,
): Promise<void> {
  // With nothing in memory, the persister answers from the device and sets the copy's age one task later.
  await queryClient.prefetchQuery({ ...query, staleTime: Infinity });
  if (!queryClient.getQueryData(query.queryKey)) return;
  await sleep(0);
  await queryClient.prefetchQuery({ ...query, staleTime: maxAgeMs });
}

/** Stores what Beach, Plan and Forecast show, for one beach at a time in the order of `beachIds`. */
export async function prefetchBeaches(
  queryClient: QueryClient,
  api: AxiosInstance,
  beachIds: readonly string[],
  signal: AbortSignal,
): Promise<void> {
  await sleep(START_DELAY_MS);
  for (const beachId of beachIds) {
    if (signal.aborted) return;
    await Promise.all([
      refreshStoredCopy(queryClient, createNoticesQuery(api, beachId), millisecondsInHour / 2),
      refreshStoredCopy(queryClient, createConditionsQuery(api, beachId), millisecondsInHour / 2),
      refreshStoredCopy(queryClient, createForecastQuery(api, beachId), millisecondsInHour),
      refreshStoredCopy(queryClient, createTidesQuery(api, beachId), 6 * millisecondsInHour),
    ]);
    await sleep(BEACH_INTERVAL_MS);
  }
}
