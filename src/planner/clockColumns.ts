import { getLocalHour } from '@/time/localTime';

const CLOCK_HOUR_COUNT = 24;

/**
 * Arranges the hours of one local day under the 24 hours of the clock. A column is empty for an hour
 * that has passed or that daylight saving skips, and holds two for the hour that it repeats.
 */
export function groupByClockHour<Hour extends { start: number }>(
  hours: readonly Hour[],
  timeZone: string,
): Hour[][] {
  const columns = Array.from({ length: CLOCK_HOUR_COUNT }, (): Hour[] => []);
  for (const hour of hours) columns[getLocalHour(hour.start, timeZone)]?.push(hour);
  return columns;
}
