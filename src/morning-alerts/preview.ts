import type { Beach } from '@/catalog/beaches';
import { findStaleTime, listPlanningSeries, type NamedSeries } from '@/planner/sources';
import { buildTimeline, getUpcomingRange, type RatedHour, rateHours } from '@/planner/timeline';
import { findWindows, type FitWindow } from '@/planner/windows';
import type { Limits } from '@/preferences/model';
import type { BeachSummary } from '@/summaries/summary';

/** The server looks this far ahead of the alert time. */
export const ALERT_HOUR_COUNT = 12;

export type AlertPreview = { hours: RatedHour[]; namedSeries: NamedSeries[] } & (
  { verdict: 'window'; window: FitWindow } | { verdict: 'noWindow' | 'unknown' | 'stale' }
);

type PreviewInput = { beach: Beach; summary: BeachSummary; limits: Limits; alertTime: number; now: number };

/** What the server would decide at `alertTime`, if the forecast stayed as it is `now`. */
export function buildAlertPreview({ beach, summary, limits, alertTime, now }: PreviewInput): AlertPreview {
  const range = getUpcomingRange(alertTime, ALERT_HOUR_COUNT);
  const hours = rateHours(buildTimeline(summary.hours, range, beach), limits);
  const namedSeries = listPlanningSeries(summary);
  if (findStaleTime(namedSeries, now) !== null) return { hours, namedSeries, verdict: 'stale' };
  const [window] = findWindows(hours);
  if (window) return { hours, namedSeries, verdict: 'window', window };
  return { hours, namedSeries, verdict: hours.some(({ fit }) => fit === 'unknown') ? 'unknown' : 'noWindow' };
}
