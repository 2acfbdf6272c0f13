import type { Schemas } from '@/api/types';
import { getHourStart } from '@/time/localTime';

/** Up to `hourCount` hours of `forecast`, starting with the one that contains `now`. */
export function listUpcomingHours(
  forecast: Schemas['Forecast'] | undefined,
  now: number,
  hourCount: number,
): Schemas['ForecastHour'][] {
  const hours = forecast?.hours ?? [];
  return hours.filter(({ time }) => Date.parse(time) >= getHourStart(now)).slice(0, hourCount);
}
