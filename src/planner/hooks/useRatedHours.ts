import type { Schemas } from '@/api/types';
import type { Beach } from '@/catalog/beaches';
import { buildTimeline, getUpcomingRange, type RatedHour, rateHours } from '@/planner/timeline';
import { useUserData } from '@/preferences/store';
import { useNow } from '@/time/clock';

/** The next `hourCount` hours against the user's limits. Past hours drop out as the clock advances. */
export function useRatedHours(
  forecastHours: readonly Schemas['PlanningHour'][],
  beach: Beach,
  hourCount: number,
): RatedHour[] {
  const { start, end } = getUpcomingRange(useNow(), hourCount);
  const { limits } = useUserData();
  return rateHours(buildTimeline(forecastHours, { start, end }, beach), limits);
}
