import type { UseQueryResult } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { type BeachQueryOptions, createBeachQuery, useScreenQuery } from '@/api/beachQuery';
import { useApi } from '@/api/client';
import { getRefreshIntervalMs } from '@/api/queryClient';
import type { Schemas } from '@/api/types';

import { mergeReadings, mergeSeries } from './mergeReplies';

export type ConditionsQuery = UseQueryResult<Schemas['Conditions']>;

function isPending({ status }: Schemas['Provenance']): boolean {
  return status === 'pending';
}

export function createConditionsQuery(
  api: AxiosInstance,
  beachId: string,
): BeachQueryOptions<Schemas['Conditions']> {
  return {
    ...createBeachQuery(api, beachId, 'conditions', mergeReadings),
    refetchInterval: ({ state }) => getRefreshIntervalMs(state, ({ readings }) => readings.some(isPending)),
  };
}

export function createForecastQuery(
  api: AxiosInstance,
  beachId: string,
): BeachQueryOptions<Schemas['Forecast']> {
  return {
    ...createBeachQuery(api, beachId, 'forecast', mergeSeries),
    refetchInterval: ({ state }) =>
      getRefreshIntervalMs(state, ({ series }) => Object.values(series).some(isPending)),
  };
}

export function useConditions(beachId: string): ConditionsQuery {
  return useScreenQuery(createConditionsQuery(useApi(), beachId));
}

export function useForecast(beachId: string): UseQueryResult<Schemas['Forecast']> {
  return useScreenQuery(createForecastQuery(useApi(), beachId));
}
