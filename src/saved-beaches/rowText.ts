import { getActiveNotices } from '@/notices/activeNotices';
import { formatNoticeLabel, getNoticeTone } from '@/notices/presentation';
import type { NoticeSet } from '@/notices/types';
import type { WindowWarning } from '@/notices/windowWarnings';
import { countKnownHours } from '@/planner/outlook';
import { getUpcomingRange, type RatedHour } from '@/planner/timeline';
import { includesWarning, listWindowWarnings } from '@/planner/warnings';
import { type FitWindow, isAfterDark } from '@/planner/windows';
import { formatWindow } from '@/planner/windowText';

/** "Fits now until 1 PM", "Fits Sunday 6–9 AM" or "Fits today 9–11 PM, after dark". */
export function describeWindow(window: FitWindow, now: number, timeZone: string): string {
  const text = formatWindow(window, now, timeZone).replace(/^(Now|Today|Tomorrow)/, (word) =>
    word.toLowerCase(),
  );
  return `Fits ${text}${isAfterDark(window) ? ', after dark' : ''}`;
}

export function describeMissingWindow(hours: readonly RatedHour[]): string {
  const hourCount = countKnownHours(hours);
  return hourCount === 0 ? 'Next window not known' : `No window in the next ${hourCount} h`;
}

/** The warnings of `window`, or without one of the current hour. A current risk is always among them. */
export function listRowWarnings(
  window: FitWindow | undefined,
  notices: NoticeSet,
  now: number,
  isCheckingNotices: boolean,
): WindowWarning[] {
  const range = window ?? { ...getUpcomingRange(now, 1), hours: [] };
  const warnings = listWindowWarnings(range, notices, now, isCheckingNotices);
  const { currentRisk } = getActiveNotices(notices, now);
  if (!currentRisk || currentRisk.severity === 'low') return warnings;
  const label = formatNoticeLabel(currentRisk);
  if (includesWarning(warnings, label)) return warnings;
  return [{ label: `${label} now`, tone: getNoticeTone(currentRisk) }, ...warnings];
}
