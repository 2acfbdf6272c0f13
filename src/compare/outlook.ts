import type { Beach } from '@/catalog/beaches';
import { buildTimeline, getUpcomingRange, type RatedHour, rateHours } from '@/planner/timeline';
import type { Limits } from '@/preferences/model';
import type { BeachSummary } from '@/summaries/summary';

/** The same span as Plan, so that every screen names the same window. */
export const OUTLOOK_HOUR_COUNT = 48;

/** A beach's summary with its coming hours rated against the user's limits. */
export type Outlook = { beach: Beach; summary: BeachSummary; hours: RatedHour[] };

export function createOutlook(beach: Beach, summary: BeachSummary, limits: Limits, now: number): Outlook {
  const timeline = buildTimeline(summary.hours, getUpcomingRange(now, OUTLOOK_HOUR_COUNT), beach);
  return { beach, summary, hours: rateHours(timeline, limits) };
}

/** How many hours ahead "no window" can be claimed: up to the first unknown hour. */
export function countKnownHours(hours: readonly RatedHour[]): number {
  const unknownIndex = hours.findIndex(({ fit }) => fit === 'unknown');
  return unknownIndex === -1 ? hours.length : unknownIndex;
}
