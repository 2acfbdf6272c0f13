import type { Beach } from '@/catalog/beaches';
import type { Outlook } from '@/planner/outlook';
import { findNextDaylightWindow, type FitWindow } from '@/planner/windows';
import type { BeachSummary } from '@/summaries/summary';

export type BeachWindow = { beach: Beach; summary: BeachSummary; window: FitWindow };

/** The daylight window that starts first. Of two that start together, the earlier in `outlooks` wins. */
export function findEarliestDaylightWindow(outlooks: readonly Outlook[]): BeachWindow | undefined {
  const beachWindows = outlooks.flatMap(({ beach, summary, hours }) => {
    const window = findNextDaylightWindow(hours);
    return window ? [{ beach, summary, window }] : [];
  });
  return beachWindows.sort((first, second) => first.window.start - second.window.start)[0];
}
