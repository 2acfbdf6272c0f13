import {
  useMutation,
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '@/api/client';
import { useIsOffline } from '@/api/connection';
import { createBeachQueryKey } from '@/api/queryClient';
import type { BeachSummary } from '@/summaries/summary';
import { createSummaryQuery, type SummaryResult } from '@/summaries/summaryQuery';

export type SummaryState = {
  /** The latest values, from the server or from the device. Null while there are none. */
  summary: BeachSummary | null;
  /** More is on its way: the first request is running, or the server reported the beach as pending. */
  isLoading: boolean;
  /** A request is running, possibly behind values that are already shown. */
  isFetching: boolean;
  /** The latest request failed. `summary` still holds any earlier values. */
  isError: boolean;
};

function getSummaryState({
  data,
  isPending,
  isFetching,
  isError,
}: UseQueryResult<SummaryResult>): SummaryState {
  return {
    summary: data?.summary ?? null,
    isLoading: isPending || (data?.status === 'pending' && !isError),
    isFetching,
    isError,
  };
}

function getSummaryStates(queries: UseQueryResult<SummaryResult>[]): SummaryState[] {
  return queries.map(getSummaryState);
}

/** The result also serves as the `query` of InlineFailure. */
export function useSummary(beachId: string): SummaryState & Pick<UseQueryResult<SummaryResult>, 'refetch'> {
  const query = useQuery(createSummaryQuery(useApi(), beachId));
  return { ...getSummaryState(query), refetch: query.refetch };
}

/** The summary that Saved, Compare or the map has loaded, if any. It requests nothing. */
export function useCachedSummary(beachId: string): BeachSummary | undefined {
  return useQuery({ ...createSummaryQuery(useApi(), beachId), enabled: false }).data?.summary ?? undefined;
}

/** One state per id, in order. A state keeps its identity until it changes. */
export function useSummaries(beachIds: readonly string[]): SummaryState[] {
  const api = useApi();
  return useQueries({
    queries: beachIds.map((beachId) => createSummaryQuery(api, beachId)),
    combine: getSummaryStates,
  });
}

/** Whether newer notices are on their way. Offline, a running request is unlikely to bring any. */
export function useIsCheckingNotices(states: readonly SummaryState[]): boolean {
  return !useIsOffline() && states.some(({ isFetching }) => isFetching);
}

/** Requests the summaries of `beachIds` again. The result serves as the `query` of InlineFailure. */
export function useSummaryRefresh(beachIds: readonly string[]): {
  isFetching: boolean;
  refetch: () => Promise<unknown>;
} {
  const queryClient = useQueryClient();
  const { isPending, mutateAsync } = useMutation({
    mutationFn: () =>
      Promise.all(
        beachIds.map((beachId) =>
          queryClient.refetchQueries({ queryKey: createBeachQueryKey(beachId, 'summary') }),
        ),
      ),
  });
  return { isFetching: isPending, refetch: () => mutateAsync() };
}
