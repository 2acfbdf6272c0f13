import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { getErrorCode } from '@/account/errorMessages';
import { requireSession } from '@/account/session';
import { accountState, createMemberQueryKey } from '@/account/store';
import { createBeachQueryKey } from '@/api/queryClient';
import type { Schemas } from '@/api/types';

import { type PublicReport, type Report, toPublicReport } from './reports';

// One reply fills two queries: the public reports, which are kept on the device for offline use, and the
// ids of the member's own, which leave with the session.

export function createReportsKey(beachId: string): string[] {
  return createBeachQueryKey(beachId, 'visibility');
}

export function createOwnReportIdsKey(memberId: string, beachId: string): string[] {
  return createMemberQueryKey(memberId, 'ownReportIds', beachId);
}

export async function fetchReports(
  queryClient: QueryClient,
  publicApi: AxiosInstance,
  beachId: string,
  signal: AbortSignal,
): Promise<PublicReport[]> {
  const { session } = accountState;
  const api = session?.api ?? publicApi;
  const { data } = await api.get<Schemas['VisibilityReports']>(`/beaches/${beachId}/visibility`, {
    params: { day: 'today' },
    signal,
  });
  if (session) {
    const ownReportIds = data.reports.filter(({ isOwn }) => isOwn).map(({ id }) => id);
    queryClient.setQueryData(createOwnReportIdsKey(session.member.id, beachId), ownReportIds);
  }
  return data.reports.map(toPublicReport);
}

/** Invalidation alone would join a first request that is still in flight, and accept its older reply. */
export async function refetchReports(queryClient: QueryClient, beachId: string): Promise<void> {
  const queryKey = createReportsKey(beachId);
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Shows the result of an accepted write at once, then refetches. */
async function updateReports(
  queryClient: QueryClient,
  beachId: string,
  update: (reports: PublicReport[]) => PublicReport[],
): Promise<void> {
  const queryKey = createReportsKey(beachId);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<PublicReport[]>(queryKey, (reports = []) => update(reports));
  void queryClient.invalidateQueries({ queryKey });
}

export async function postReport(
  queryClient: QueryClient,
  beachId: string,
  content: Schemas['VisibilityReportCreate'],
): Promise<void> {
  const session = requireSession();
  const { data: report } = await session.api.post<Report>(`/beaches/${beachId}/visibility`, content);
  if (accountState.session === session) {
    const ownReportIdsKey = createOwnReportIdsKey(session.member.id, beachId);
    queryClient.setQueryData<string[]>(ownReportIdsKey, (ids = []) => [...ids, report.id]);
  }
  await updateReports(queryClient, beachId, (reports) => [
    toPublicReport(report),
    ...reports.filter(({ id }) => id !== report.id),
  ]);
}

/** Deletes the member's own report, or flags another's. Either way it leaves the member's list. */
export async function dismissReport(queryClient: QueryClient, report: Report): Promise<void> {
  const { api } = requireSession();
  try {
    await (report.isOwn
      ? api.delete(`/visibility/${report.id}`)
      : api.post(`/visibility/${report.id}/flags`));
  } catch (error) {
    if (getErrorCode(error) !== 'report_not_found') throw error;
  }
  await updateReports(queryClient, report.beachId, (reports) => reports.filter(({ id }) => id !== report.id));
}
