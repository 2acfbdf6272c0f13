import type { Schemas } from '@/api/types';
import type { Beach } from '@/catalog/beaches';
import { useDisplayStates } from '@/notices/hooks/useDisplayStates';
import { useNotices } from '@/notices/hooks/useNotices';
import type { NoticeSet } from '@/notices/types';
import { findStaleTime, listPlanningSeries } from '@/planner/sources';
import { listWindowWarnings } from '@/planner/warnings';
import type { FitWindow } from '@/planner/windows';
import { formatDatedWindow, formatWindowPeaks } from '@/planner/windowText';
import { useUnits } from '@/preferences/store';
import { useShareBeach } from '@/sharing/useShareBeach';
import { useNow } from '@/time/clock';
import { formatAge } from '@/time/durations';

/** What a screen needs to present any window of one beach. */
export type WindowContext = {
  notices: NoticeSet | undefined;
  isCheckingNotices: boolean;
  shareWindow: (window: FitWindow) => void;
};

/** `linkedScreen` is the screen that a shared window's link opens. */
export function useWindowContext(
  beach: Beach,
  forecast: Schemas['Forecast'],
  linkedScreen: 'plan' | 'forecast',
): WindowContext {
  const now = useNow();
  const units = useUnits();
  const shareBeach = useShareBeach(beach);
  const noticesQuery = useNotices(beach.id);
  const checkStates = useDisplayStates(noticesQuery);

  function shareWindow(window: FitWindow): void {
    const { wave, wind } = formatWindowPeaks(window, units);
    const staleTime = findStaleTime(listPlanningSeries(forecast), now);
    const lines = [
      `${formatDatedWindow(window, beach.timeZone)} fits my limits.`,
      `Forecast: offshore waves up to ${wave} (not breaking surf), wind up to ${wind}.`,
      ...(staleTime === null ? [] : [`This forecast is stale, from ${formatAge(staleTime, now)}.`]),
      ...listWindowWarnings(window, noticesQuery.data, now).map(({ label }) => `${label}.`),
    ];
    shareBeach(lines, linkedScreen);
  }

  return {
    notices: noticesQuery.data,
    isCheckingNotices: checkStates.alert === 'loading' || checkStates.ripCurrent === 'loading',
    shareWindow,
  };
}
