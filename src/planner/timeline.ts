import { millisecondsInHour } from 'date-fns/constants';

import type { Schemas } from '@/api/types';
import type { Beach } from '@/catalog/beaches';
import type { Limits } from '@/preferences/model';
import { getHourStart, type TimeRange } from '@/time/localTime';
import { isDaylight } from '@/time/sun';

import { evaluateFit, type Verdict } from './fit';

type PlanningHour = Schemas['PlanningHour'];

export type TimelineHour = TimeRange & Omit<PlanningHour, 'time'> & { isDaylight: boolean };
export type RatedHour = TimelineHour & Verdict;

/** The range of `hourCount` whole hours that starts with the hour containing `now`. */
export function getUpcomingRange(now: number, hourCount: number): TimeRange {
  const start = getHourStart(now);
  return { start, end: start + hourCount * millisecondsInHour };
}

/** One entry per hour of `range`. An hour that `forecastHours` lacks has null values. */
export function buildTimeline(
  forecastHours: readonly PlanningHour[],
  range: TimeRange,
  coordinates: Pick<Beach, 'lat' | 'lon'>,
): TimelineHour[] {
  const hoursByStart = new Map(forecastHours.map((hour) => [Date.parse(hour.time), hour]));
  const timeline: TimelineHour[] = [];
  for (let start = range.start; start < range.end; start += millisecondsInHour) {
    const hour = hoursByStart.get(start);
    timeline.push({
      start,
      end: start + millisecondsInHour,
      isDaylight: isDaylight(start + millisecondsInHour / 2, coordinates),
      waveHeightFt: hour?.waveHeightFt ?? null,
      windMph: hour?.windMph ?? null,
      gustMph: hour?.gustMph ?? null,
      windRelation: hour?.windRelation ?? null,
      thunder: hour?.thunder ?? null,
    });
  }
  return timeline;
}

export function rateHours(timeline: readonly TimelineHour[], limits: Limits): RatedHour[] {
  return timeline.map((hour) => ({ ...hour, ...evaluateFit(hour, limits) }));
}
