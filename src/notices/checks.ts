import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { BeachNotices, NoticeCheck, NoticeSet } from './types';

export type CheckName = keyof BeachNotices['checks'];

/** The type of the notices that each check covers. */
export const NOTICE_TYPES = { alert: 'alert', ripCurrent: 'rip_current', uv: 'uv' } as const;

/** How long a successful check supports the statement that nothing else was issued. */
const MAX_CHECK_AGE_MS: Record<CheckName, number> = {
  alert: 15 * millisecondsInMinute,
  ripCurrent: 3 * millisecondsInHour,
  uv: 6 * millisecondsInHour,
};

/** Only `current` may be presented as "none issued". */
export type CheckState = 'current' | 'outdated' | 'partial' | 'failed';

export function getCheckState(name: CheckName, check: NoticeCheck | undefined, now: number): CheckState {
  if (!check?.checkedAt || check.status === 'failed') return 'failed';
  if (now - Date.parse(check.checkedAt) > MAX_CHECK_AGE_MS[name]) return 'outdated';
  return check.status === 'ok' ? 'current' : 'partial';
}

/** Whether both the alerts and the risk were checked recently and in full. */
export function areWarningsChecked(noticeSet: NoticeSet | null | undefined, now: number): boolean {
  return (
    getCheckState('alert', noticeSet?.checks.alert, now) === 'current' &&
    getCheckState('ripCurrent', noticeSet?.checks.ripCurrent, now) === 'current'
  );
}
