import type { TimeRange } from '@/time/localTime';

import { getActiveNotices, isOverlapping } from './activeNotices';
import { areWarningsChecked } from './checks';
import { formatNoticeLabel, getNoticeTone } from './presentation';
import type { NoticeSet } from './types';

export type WindowWarning = { label: string; tone: 'severe' | 'notice' };

const UNCHECKED_WARNING: WindowWarning = { label: 'Couldn’t check official notices', tone: 'notice' };

export type WindowWarnings = {
  /** Each overlapping alert, then each risk of Moderate or higher. Labels are distinct. */
  warnings: WindowWarning[];
  /** Set when a check is missing, failed, partial or old, so that `warnings` may be incomplete. */
  uncheckedWarning: WindowWarning | null;
};

/** What every presentation of the window `range` has to show with it. */
export function getWindowWarnings(
  noticeSet: NoticeSet | null | undefined,
  range: TimeRange,
  now: number,
): WindowWarnings {
  const { alerts, risks } = getActiveNotices(noticeSet, now);
  const warnings = [...alerts, ...risks.filter((risk) => risk.severity !== 'low')]
    .filter((notice) => isOverlapping(notice, range))
    .map((notice) => ({ label: formatNoticeLabel(notice), tone: getNoticeTone(notice) }));
  return {
    warnings: warnings.filter(
      ({ label }, index) => warnings.findIndex((each) => each.label === label) === index,
    ),
    uncheckedWarning: areWarningsChecked(noticeSet, now) ? null : UNCHECKED_WARNING,
  };
}
