import type { Schemas } from '@/api/types';
import type { Beach } from '@/catalog/beaches';
import type { Limits } from '@/preferences/model';
import type { BeachSummary } from '@/summaries/summary';

import { buildTimeline, getUpcomingRange, type RatedHour, rateHours } from './timeline';

/** Plan, Saved and Compare look this far ahead, so that they name the same window. */
export const OUTLOOK_HOUR_COUNT = 48;

/** A beach's summary with its coming hours rated against the user's limits. */
export type Outlook = { beach: Beach; summary: BeachSummary; hours: RatedHour[] };

export function rateUpcomingHours(
  forecastHours: readonly Schemas['PlanningHour'][],
  beach: Beach,
  limits: Limits,
  now: number,
): RatedHour[] {
  return rateHours(buildTimeline(forecastHours, getUpcomingRange(now, OUTLOOK_HOUR_COUNT), beach), limits);
}

export function createOutlook(beach: Beach, summary: BeachSummary, limits: Limits, now: number): Outlook {
  return { beach, summary, hours: rateUpcomingHours(summary.hours, beach, limits, now) };
}

/** How many hours ahead "no window" can be claimed: up to the first unknown hour. */
export function countKnownHours(hours: readonly RatedHour[]): number {
  const unknownIndex = hours.findIndex(({ fit }) => fit === 'unknown');
  return unknownIndex === -1 ? hours.length : unknownIndex;
}
