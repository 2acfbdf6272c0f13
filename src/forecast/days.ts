import { millisecondsInDay } from 'date-fns/constants';

import { getHourStart, getLocalDate, parseLocalTime, type TimeRange } from '@/time/localTime';

export const FORECAST_DAY_COUNT = 7;

/** A local calendar day, of 23, 24 or 25 hours. `date` is yyyy-MM-dd. */
export type LocalDay = TimeRange & { date: string };

/** Today and the six days after it in `timeZone`. Today starts with the hour that contains `now`. */
export function listForecastDays(now: number, timeZone: string): LocalDay[] {
  // Dates are counted in UTC, where every day has 24 hours.
  const today = Date.parse(getLocalDate(now, timeZone));
  const getDate = (dayIndex: number): string => getLocalDate(today + dayIndex * millisecondsInDay, 'UTC');
  const getMidnight = (dayIndex: number): number => parseLocalTime(getDate(dayIndex), '00:00', timeZone);
  return Array.from({ length: FORECAST_DAY_COUNT }, (_, dayIndex) => ({
    date: getDate(dayIndex),
    start: dayIndex === 0 ? getHourStart(now) : getMidnight(dayIndex),
    end: getMidnight(dayIndex + 1),
  }));
}

export function isWithinRange(time: number, { start, end }: TimeRange): boolean {
  return start <= time && time < end;
}
