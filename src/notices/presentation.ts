import type { Beach } from '@/catalog/beaches';
import { formatDayAndTime, formatDayName, getLocalHour } from '@/time/localTime';
import { preventLineBreaks } from '@/ui/preventLineBreaks';

import type { AlertNotice, AlertSummary, RiskLevel, RiskSummary } from './types';

const NIGHT_START_HOUR = 18;
const RISK_WORDS: Record<RiskLevel, string> = { low: 'Low', moderate: 'Moderate', high: 'High' };

/** Low has no color of its own, because it does not mean safe. */
export const RISK_COLORS = { low: 'text', moderate: 'notice', high: 'severe' } as const;

export const COVERAGE_NOTE = 'Water quality and beach closures aren’t covered.';

export function getNoticeTone({ severity }: AlertSummary | RiskSummary): 'severe' | 'notice' {
  return severity === 'extreme' || severity === 'severe' || severity === 'high' ? 'severe' : 'notice';
}

/** "High Surf Advisory" or "Moderate rip current risk". */
export function formatNoticeLabel(notice: AlertSummary | RiskSummary): string {
  return notice.type === 'alert'
    ? notice.event
    : `${RISK_WORDS[notice.severity]} ${notice.label.toLowerCase()}`;
}

/** The name of the risk before the agency has stated one. */
export function getDefaultRiskLabel(beach: Beach): string {
  return beach.kind === 'great_lake' ? 'Swim risk' : 'Rip current risk';
}

/** "NWS Upton NY · issued 4:02 AM · until 9 PM", with the start of an alert that is still ahead. */
export function formatAlertSource(alert: AlertNotice, now: number, timeZone: string): string {
  const formatTime = (label: string, time: string): string =>
    preventLineBreaks(`${label} ${formatDayAndTime(Date.parse(time), now, timeZone)}`);
  return [
    alert.agency,
    formatTime('issued', alert.issued),
    Date.parse(alert.starts) > now && formatTime('from', alert.starts),
    alert.expires && formatTime('until', alert.expires),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "Today", "Tonight", "Tomorrow night" or "Today through Monday". */
export function formatRiskPeriod(risk: RiskSummary, now: number, timeZone: string): string {
  const starts = Date.parse(risk.starts);
  const firstDay = formatDayName(Math.max(starts, now), now, timeZone);
  if (getLocalHour(starts, timeZone) === NIGHT_START_HOUR) {
    return firstDay === 'Today' ? 'Tonight' : `${firstDay} night`;
  }
  const lastDay = formatDayName(Date.parse(risk.expires) - 1, now, timeZone);
  return firstDay === lastDay ? firstDay : `${firstDay} through ${lastDay.replace('Tomorrow', 'tomorrow')}`;
}

/** Joins the agency's hard-wrapped lines. Paragraphs, list items and table rows keep their line breaks. */
export function unwrapBulletin(text: string): string {
  const lines = text.split('\n');
  const isTableRow = (line: string): boolean => /\S {3,}\S/.test(line);
  return lines.reduce((result, line, index) => {
    const previousLine = lines[index - 1] ?? '';
    const isContinuation =
      previousLine.trim() !== '' &&
      /^(?![*-] )\S/.test(line) &&
      !isTableRow(line) &&
      !isTableRow(previousLine);
    return result + (isContinuation ? ' ' : '\n') + line;
  });
}

export function splitParagraphs(text: string): string[] {
  return unwrapBulletin(text).split(/\n+/);
}

/** The bulletin without blank lines and bullets, so that a few lines show as much as possible. */
export function condenseBulletin(text: string): string {
  return splitParagraphs(text).join('\n').replace(/^\* /gm, '').trim();
}
