import type { NoticeSet } from '@/notices/types';
import type { BeachSummary } from '@/summaries/summary';

import { OUTLOOK_HOUR_COUNT } from './outlook';
import { listPlanningSeries } from './sources';
import { getUpcomingRange } from './timeline';

/** The part of a forecast or a summary that decides which hours fit. */
export type PlanningForecast = Pick<BeachSummary, 'hours' | 'series'>;

function parseOptionalTime(time: string | null): number {
  return time === null ? 0 : Date.parse(time);
}

function hasNewerRun(candidate: PlanningForecast, other: PlanningForecast): boolean {
  const otherSeries = listPlanningSeries(other);
  return listPlanningSeries(candidate).some(
    ({ series }, index) =>
      parseOptionalTime(series.observedAt) > parseOptionalTime(otherSeries[index]?.series.observedAt ?? null),
  );
}

/**
 * Puts the hours of a newer `summary` over those of `forecast`, so that Plan agrees with Saved while the
 * forecast request is slow or fails. The sources are those of the older reply as long as it supplies an hour.
 */
export function combineForecasts(
  forecast: PlanningForecast | undefined,
  summary: PlanningForecast | undefined,
  now: number,
): PlanningForecast | undefined {
  if (!forecast || !summary) return forecast ?? summary;
  if (!hasNewerRun(summary, forecast) || hasNewerRun(forecast, summary)) return forecast;
  const { start, end } = getUpcomingRange(now, OUTLOOK_HOUR_COUNT);
  const summaryEnd = parseOptionalTime(summary.hours.at(-1)?.time ?? null);
  const laterHours = forecast.hours.filter((hour) => {
    const time = Date.parse(hour.time);
    return time > summaryEnd && time >= start && time < end;
  });
  return laterHours.length > 0
    ? { hours: [...summary.hours, ...laterHours], series: forecast.series }
    : summary;
}

/** The set whose alerts were checked last; `first` on a tie. */
export function selectLatestNotices(
  first: NoticeSet | undefined,
  second: NoticeSet | undefined,
): NoticeSet | undefined {
  if (!first || !second) return first ?? second;
  const getCheckTime = ({ checks }: NoticeSet): number => parseOptionalTime(checks.alert.checkedAt);
  return getCheckTime(second) > getCheckTime(first) ? second : first;
}
