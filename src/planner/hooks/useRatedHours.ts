import type { Schemas } from '@/api/types';
import type { Beach } from '@/catalog/beaches';
import { rateUpcomingHours } from '@/planner/outlook';
import type { RatedHour } from '@/planner/timeline';
import { useUserData } from '@/preferences/store';
import { useNow } from '@/time/clock';
import { getHourStart } from '@/time/localTime';

/** The coming hours against the user's limits. Past hours drop out as the clock advances. */
export function useRatedHours(forecastHours: readonly Schemas['PlanningHour'][], beach: Beach): RatedHour[] {
  const hourStart = getHourStart(useNow());
  const { limits } = useUserData();
  return rateUpcomingHours(forecastHours, beach, limits, hourStart);
}
