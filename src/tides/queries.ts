import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import {
  type BeachQueryOptions,
  createBeachQuery,
  fetchBeachResource,
  useScreenQuery,
} from '@/api/beachQuery';
import { useApi } from '@/api/client';
import { createBeachQueryKey } from '@/api/queryClient';
import type { Schemas } from '@/api/types';

import { fillFailedDays } from './mergeTides';

type Tides = Schemas['Tides'];

export function createTidesQuery(api: AxiosInstance, beachId: string): BeachQueryOptions<Tides> {
  // Predictions do not change, so a day that loaded once survives a refresh in which it fails.
  return createBeachQuery(api, beachId, 'tides', (cached, received) => fillFailedDays(received, cached));
}

export function useTides(beachId: string): UseQueryResult<Tides> {
  return useScreenQuery(createTidesQuery(useApi(), beachId));
}

/** `mutate(date)` requests that local day alone and fills it in. It fails if the day is still missing. */
export function useTideDayRetry(beachId: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(date: string) {
      const dayTides = await fetchBeachResource(api, beachId, 'tides', { date });
      if (dayTides.days[0]?.status !== 'loaded') throw new Error(`Tides for ${date} failed to load.`);
      queryClient.setQueryData<Tides>(
        createBeachQueryKey(beachId, 'tides'),
        (tides) => tides && fillFailedDays(tides, dayTides),
      );
    },
  });
}
