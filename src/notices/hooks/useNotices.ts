import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { millisecondsInMinute } from 'date-fns/constants';

import { type BeachQueryOptions, createBeachQuery } from '@/api/beachQuery';
import { useApi } from '@/api/client';
import type { BeachNotices } from '@/notices/types';

const REFRESH_INTERVAL_MS = 2 * millisecondsInMinute;
/** The server keeps fetching after its deadline, so a check that timed out often succeeds soon after. */
const INCOMPLETE_REFRESH_INTERVAL_MS = 15_000;

function getRefreshIntervalMs(notices: BeachNotices | undefined): number {
  const isComplete = notices && Object.values(notices.checks).every((check) => check.status === 'ok');
  return isComplete ? REFRESH_INTERVAL_MS : INCOMPLETE_REFRESH_INTERVAL_MS;
}

export function createNoticesQuery(api: AxiosInstance, beachId: string): BeachQueryOptions<BeachNotices> {
  return {
    ...createBeachQuery(api, beachId, 'notices'),
    refetchInterval: (query) => getRefreshIntervalMs(query.state.data),
  };
}

export function useNotices(beachId: string): UseQueryResult<BeachNotices> {
  return useQuery(createNoticesQuery(useApi(), beachId));
}
