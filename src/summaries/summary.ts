import type { Schemas } from '@/api/types';
import { isUnanswered } from '@/conditions/mergeReplies';

export type BeachSummary = Schemas['BeachSummary'];

const SHOWN_METRICS: Schemas['Metric'][] = ['water_temp', 'wave_height', 'wind_speed'];

/** Whether the hours lack waves or wind because a source gave no answer. */
export function isForecastUnanswered({ series }: Pick<BeachSummary, 'series'>): boolean {
  return [series.waveHeight, series.windSpeed, series.windGust].some(isUnanswered);
}

/** Whether a retry could add a value that Saved or Compare shows. */
export function hasUnansweredSource(summary: BeachSummary): boolean {
  const readings = summary.readings.filter(({ metric }) => SHOWN_METRICS.includes(metric));
  return isForecastUnanswered(summary) || readings.some(isUnanswered);
}
