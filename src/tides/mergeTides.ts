import type { Schemas } from '@/api/types';

type Tides = Schemas['Tides'];

/** Returns `tides` with each failed day replaced by that day from `source`, if it loaded there. */
export function fillFailedDays(tides: Tides, source: Tides | undefined): Tides {
  if (!tides.station || source?.station?.id !== tides.station.id) return tides;
  const loadedDays = source.days.filter((day) => day.status === 'loaded');
  const isSameDayAt = (index: number): boolean => source.days.at(index)?.date === tides.days.at(index)?.date;
  return {
    ...tides,
    station: { ...tides.station, fetchedAt: tides.station.fetchedAt ?? source.station.fetchedAt },
    days: tides.days.map((day) =>
      day.status === 'loaded' ? day : (loadedDays.find(({ date }) => date === day.date) ?? day),
    ),
    previousEvent: tides.previousEvent ?? (isSameDayAt(0) ? source.previousEvent : null),
    nextEvent: tides.nextEvent ?? (isSameDayAt(-1) ? source.nextEvent : null),
  };
}
