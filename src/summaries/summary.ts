import type { Schemas } from '@/api/types';

export type BeachSummary = Schemas['BeachSummary'];

/** Whether the source gave no answer, as opposed to answering that it has no value. */
export function isUnanswered({ status }: Schemas['Provenance']): boolean {
  return status === 'failed' || status === 'pending';
}

/** Whether the hours lack waves or wind because a source gave no answer. */
export function isForecastUnanswered({ series }: BeachSummary): boolean {
  return [series.waveHeight, series.windSpeed, series.windGust].some(isUnanswered);
}
