import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { subscribeKey } from 'valtio/utils';

import { accountState, useMember } from '@/account/store';
import { useScreenQuery } from '@/api/beachQuery';
import { useApi } from '@/api/client';
import { addLiveEventListener, subscribeToBeach } from '@/live-updates/subscriptions';
import { useNow } from '@/time/clock';
import { type PublicReport, type Report, selectCurrentReports } from '@/visibility/reports';
import { createOwnReportIdsKey, createReportsKey, fetchReports, refetchReports } from '@/visibility/requests';

/** Today's reports for a beach, newest first, kept current while the component is mounted. */
export function useReports(beachId: string): { reports: Report[]; query: UseQueryResult<PublicReport[]> } {
  const api = useApi();
  const queryClient = useQueryClient();
  const memberId = useMember()?.id ?? '';
  const now = useNow();

  const query = useScreenQuery({
    queryKey: createReportsKey(beachId),
    queryFn: ({ signal }) => fetchReports(queryClient, api, beachId, signal),
    // The cached list may have been fetched for another session.
    staleTime: 0,
  });
  const { data: ownReportIds = [] } = useQuery<string[]>({
    queryKey: createOwnReportIdsKey(memberId, beachId),
    queryFn: skipToken,
  });

  useEffect(() => subscribeToBeach(beachId), [beachId]);

  useEffect(
    () => subscribeKey(accountState, 'session', () => refetchReports(queryClient, beachId)),
    [beachId, queryClient],
  );

  useEffect(
    () =>
      addLiveEventListener((event) => {
        const hasChanged = event.type === 'visibility_changed' && event.beachId === beachId;
        const mayHaveMissedEvents = event.type === 'subscribed' && event.beachIds.includes(beachId);
        if (hasChanged || mayHaveMissedEvents) void refetchReports(queryClient, beachId);
      }),
    [beachId, queryClient],
  );

  return { reports: selectCurrentReports(query.data ?? [], ownReportIds, now), query };
}
