import type { ReactNode } from 'react';

import type { Beach } from '@/catalog/beaches';
import type { DaySummary } from '@/forecast/daySummary';
import { getActiveNotices, getDayRisk, isOverlapping } from '@/notices/activeNotices';
import { formatNoticeLabel, getNoticeTone } from '@/notices/presentation';
import type { NoticeSet } from '@/notices/types';
import { WarningBadges } from '@/planner/components/WarningBadges';
import { THUNDER_WARNING } from '@/planner/warnings';
import { useNow } from '@/time/clock';
import { Badge } from '@/ui/Badge';
import { Row } from '@/ui/Row';

type DayBadgesProps = { beach: Beach; day: DaySummary; notices: NoticeSet | undefined };

/** The day's alerts, its rip current or swim risk, and thunderstorms. A Low risk is stated, but is no warning. */
export function DayBadges({ beach, day, notices }: DayBadgesProps): ReactNode {
  const now = useNow();
  const alerts = getActiveNotices(notices, now).alerts.filter((alert) => isOverlapping(alert, day));
  const risk = getDayRisk(notices, day.date, beach.timeZone, now);
  const warningNotices = risk && risk.severity !== 'low' ? [...alerts, risk] : alerts;
  const warnings = warningNotices
    .map((notice) => ({ label: formatNoticeLabel(notice), tone: getNoticeTone(notice) }))
    .filter(({ label }, index, all) => all.findIndex((each) => each.label === label) === index);
  if (warnings.length === 0 && !risk && !day.hasThunder) return null;
  return (
    <Row>
      <WarningBadges warnings={day.hasThunder ? [...warnings, THUNDER_WARNING] : warnings} />
      {risk?.severity === 'low' && <Badge label={formatNoticeLabel(risk)} />}
    </Row>
  );
}
