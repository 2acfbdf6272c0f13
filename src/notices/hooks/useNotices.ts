import type { UseQueryResult } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { millisecondsInMinute } from 'date-fns/constants';

import { type BeachQueryOptions, createBeachQuery, useScreenQuery } from '@/api/beachQuery';
import { useApi } from '@/api/client';
import { getRefreshIntervalMs } from '@/api/queryClient';
import { mergeNotices } from '@/notices/mergeNotices';
import type { BeachNotices } from '@/notices/types';

const NOTICES_REFRESH_INTERVAL_MS = 2 * millisecondsInMinute;

function hasIncompleteCheck({ checks }: BeachNotices): boolean {
  return Object.values(checks).some(({ status }) => status !== 'ok');
}

export function createNoticesQuery(api: AxiosInstance, beachId: string): BeachQueryOptions<BeachNotices> {
  return {
    ...createBeachQuery(api, beachId, 'notices', mergeNotices),
    refetchInterval: ({ state }) =>
      getRefreshIntervalMs(state, hasIncompleteCheck, NOTICES_REFRESH_INTERVAL_MS),
  };
}

export function useNotices(beachId: string): UseQueryResult<BeachNotices> {
  return useScreenQuery(createNoticesQuery(useApi(), beachId));
}
