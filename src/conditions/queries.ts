import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { type BeachQueryOptions, createBeachQuery } from '@/api/beachQuery';
import { useApi } from '@/api/client';
import { REFRESH_INTERVAL_MS } from '@/api/queryClient';
import type { Schemas } from '@/api/types';

/** How soon to ask again while the server is still fetching a value, such as a satellite estimate. */
const PENDING_REFRESH_INTERVAL_MS = 5000;

export type ConditionsQuery = UseQueryResult<Schemas['Conditions']>;

function getRefreshInterval(sources: Schemas['Provenance'][]): number {
  return sources.some(({ status }) => status === 'pending')
    ? PENDING_REFRESH_INTERVAL_MS
    : REFRESH_INTERVAL_MS;
}

export function createConditionsQuery(
  api: AxiosInstance,
  beachId: string,
): BeachQueryOptions<Schemas['Conditions']> {
  return {
    ...createBeachQuery(api, beachId, 'conditions'),
    refetchInterval: ({ state }) => getRefreshInterval(state.data?.readings ?? []),
  };
}

export function createForecastQuery(
  api: AxiosInstance,
  beachId: string,
): BeachQueryOptions<Schemas['Forecast']> {
  return {
    ...createBeachQuery(api, beachId, 'forecast'),
    refetchInterval: ({ state }) => getRefreshInterval(Object.values(state.data?.series ?? {})),
  };
}

export function useConditions(beachId: string): ConditionsQuery {
  return useQuery(createConditionsQuery(useApi(), beachId));
}

export function useForecast(beachId: string): UseQueryResult<Schemas['Forecast']> {
  return useQuery(createForecastQuery(useApi(), beachId));
}
