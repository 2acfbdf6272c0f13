import type { Beach } from '@/catalog/beaches';
import { listForecastDays } from '@/forecast/days';

/** The yyyy-MM-dd dates after today that every one of `beaches` has a forecast for, in its own zone. */
export function listComparedDates(beaches: readonly Beach[], now: number): string[] {
  const [firstDates = [], ...otherDateLists] = beaches.map(({ timeZone }) =>
    listForecastDays(now, timeZone).map(({ date }) => date),
  );
  return firstDates.slice(1).filter((date) => otherDateLists.every((dates) => dates.includes(date)));
}
