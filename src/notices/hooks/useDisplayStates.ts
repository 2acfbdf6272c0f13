import type { UseQueryResult } from '@tanstack/react-query';

import { useIsOffline } from '@/api/connection';
import { type CheckState, getCheckState, type NoticeType } from '@/notices/checks';
import type { BeachNotices } from '@/notices/types';
import { useNow } from '@/time/clock';

export type DisplayState = CheckState | 'loading';

/** The state of each check. A missing or outdated one counts as loading until its request has failed. */
export function useDisplayStates(query: UseQueryResult<BeachNotices>): Record<NoticeType, DisplayState> {
  const now = useNow();
  const isOffline = useIsOffline();
  const hasFailed = query.errorUpdatedAt > query.dataUpdatedAt;

  function getDisplayState(type: NoticeType): DisplayState {
    if (!query.data) return hasFailed ? 'failed' : 'loading';
    const state = getCheckState(type, query.data.checks[type], now);
    return state === 'outdated' && query.isFetching && !hasFailed && !isOffline ? 'loading' : state;
  }
  return {
    alert: getDisplayState('alert'),
    ripCurrent: getDisplayState('ripCurrent'),
    uv: getDisplayState('uv'),
  };
}
