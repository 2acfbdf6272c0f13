import type { Beach } from '@/catalog/beaches';
import { useDisplayStates } from '@/notices/hooks/useDisplayStates';
import { useNotices } from '@/notices/hooks/useNotices';
import type { WindowWarning } from '@/notices/windowWarnings';
import { type PlanningForecast, selectLatestNotices } from '@/planner/latestData';
import { findStaleTime, listPlanningSeries } from '@/planner/sources';
import { listWindowWarnings } from '@/planner/warnings';
import type { FitWindow } from '@/planner/windows';
import { formatDatedWindow, formatWindowPeaks } from '@/planner/windowText';
import { useUserData } from '@/preferences/store';
import { useShareBeach } from '@/sharing/useShareBeach';
import { useCachedSummary } from '@/summaries/hooks/useSummaries';
import { useNow } from '@/time/clock';
import { formatAge } from '@/time/durations';

/** What a screen needs to present any window of one beach. */
export type WindowContext = {
  listWarnings: (window: FitWindow) => WindowWarning[];
  shareWindow: (window: FitWindow) => void;
};

/** `linkedScreen` is the screen that a shared window's link opens. */
export function useWindowContext(
  beach: Beach,
  forecast: PlanningForecast,
  linkedScreen: 'plan' | 'week',
): WindowContext {
  const now = useNow();
  const { limits, units } = useUserData();
  const shareBeach = useShareBeach(beach);
  const noticesQuery = useNotices(beach.id);
  const notices = selectLatestNotices(noticesQuery.data, useCachedSummary(beach.id)?.notices);
  const { alert, ripCurrent } = useDisplayStates(noticesQuery);
  const isCheckingNotices = alert === 'loading' || ripCurrent === 'loading';

  function shareWindow(window: FitWindow): void {
    const { wave, wind } = formatWindowPeaks(window, { limits, units });
    const staleTime = findStaleTime(listPlanningSeries(forecast), now);
    const lines = [
      `${formatDatedWindow(window, beach.timeZone)} fits my limits.`,
      `Forecast: offshore waves up to ${wave} (not breaking surf), wind up to ${wind}.`,
      ...(staleTime === null ? [] : [`This forecast is stale, from ${formatAge(staleTime, now)}.`]),
      ...listWindowWarnings(window, notices, now).map(({ label }) => `${label}.`),
    ];
    shareBeach(lines, linkedScreen);
  }

  return {
    listWarnings: (window) => listWindowWarnings(window, notices, now, isCheckingNotices),
    shareWindow,
  };
}
