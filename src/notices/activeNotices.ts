import { parseLocalTime, type TimeRange } from '@/time/localTime';

import type { AlertSummary, AnyNotice, NoticeSet, RiskLevel, RiskSummary } from './types';

const RISK_RANKS: Record<RiskLevel, number> = { low: 0, moderate: 1, high: 2 };

export function isOverlapping(notice: AnyNotice, range: TimeRange): boolean {
  return Date.parse(notice.starts) < range.end && !hasEnded(notice, range.start);
}

export function hasEnded(notice: AnyNotice, now: number): boolean {
  return notice.expires !== null && Date.parse(notice.expires) <= now;
}

function isInEffect(notice: AnyNotice, now: number): boolean {
  return Date.parse(notice.starts) <= now && !hasEnded(notice, now);
}

export type ActiveNotices<Notice> = {
  /** Most severe first, including alerts that start later. */
  alerts: Extract<Notice, AlertSummary>[];
  /** The current and later periods, in order. */
  risks: Extract<Notice, RiskSummary>[];
  currentRisk: Extract<Notice, RiskSummary> | undefined;
};

/** The alerts and risk periods that have not ended. A cached reply loses them as `now` advances. */
export function getActiveNotices<Notice extends AnyNotice>(
  noticeSet: { notices: Notice[] } | null | undefined,
  now: number,
): ActiveNotices<Notice> {
  const notices = (noticeSet?.notices ?? []).filter((notice) => !hasEnded(notice, now));
  const alerts = notices.filter((notice): notice is Extract<Notice, AlertSummary> => notice.type === 'alert');
  const risks = notices.filter(
    (notice): notice is Extract<Notice, RiskSummary> => notice.type === 'rip_current',
  );
  return { alerts, risks, currentRisk: risks.find((risk) => isInEffect(risk, now)) };
}

/** The highest risk on `localDate` (yyyy-MM-dd). The hours before 6 AM belong to the previous night. */
export function getDayRisk(
  noticeSet: NoticeSet | null | undefined,
  localDate: string,
  timeZone: string,
  now: number,
): RiskSummary | undefined {
  const day = {
    start: parseLocalTime(localDate, '06:00', timeZone),
    end: parseLocalTime(localDate, '23:59', timeZone),
  };
  const dayRisks = getActiveNotices(noticeSet, now).risks.filter((risk) => isOverlapping(risk, day));
  return dayRisks.sort((first, second) => RISK_RANKS[second.severity] - RISK_RANKS[first.severity])[0];
}
