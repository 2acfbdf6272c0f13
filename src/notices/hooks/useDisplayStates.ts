import type { UseQueryResult } from '@tanstack/react-query';

import { useIsOffline } from '@/api/connection';
import { hasEnded } from '@/notices/activeNotices';
import { type CheckName, type CheckState, getCheckState, NOTICE_TYPES } from '@/notices/checks';
import type { BeachNotices } from '@/notices/types';
import { useNow } from '@/time/clock';

export type DisplayState = CheckState | 'loading';

/** A forecast whose periods have all ended, such as yesterday's, does not show that none is issued now. */
function getForecastState(name: CheckName, { notices, checks }: BeachNotices, now: number): CheckState {
  const periods = notices.filter(({ type }) => type === NOTICE_TYPES[name]);
  const haveAllEnded = periods.length > 0 && periods.every((period) => hasEnded(period, now));
  return haveAllEnded ? 'outdated' : getCheckState(name, checks[name], now);
}

/** The state of each check. A missing or outdated one counts as loading until its request has failed. */
export function useDisplayStates(query: UseQueryResult<BeachNotices>): Record<CheckName, DisplayState> {
  const now = useNow();
  const isOffline = useIsOffline();
  const hasFailed = query.errorUpdatedAt > query.dataUpdatedAt;

  if (!query.data) {
    const state = hasFailed ? 'failed' : 'loading';
    return { alert: state, ripCurrent: state, uv: state };
  }
  const isRefreshing = query.isFetching && !hasFailed && !isOffline;
  const getDisplayState = (state: CheckState): DisplayState =>
    state === 'outdated' && isRefreshing ? 'loading' : state;
  return {
    alert: getDisplayState(getCheckState('alert', query.data.checks.alert, now)),
    ripCurrent: getDisplayState(getForecastState('ripCurrent', query.data, now)),
    uv: getDisplayState(getForecastState('uv', query.data, now)),
  };
}
