import type { Schemas } from '@/api/types';
import { isStale } from '@/readings/staleness';

/** A forecast series under the name that the screen gives it. */
export type NamedSeries = { name: string; series: Schemas['Provenance'] };

export function listPlanningSeries({ series }: { series: Schemas['PlanningSeries'] }): NamedSeries[] {
  return [
    { name: 'waves', series: series.waveHeight },
    { name: 'wind', series: series.windSpeed },
    { name: 'gusts', series: series.windGust },
  ];
}

/** Joins series that have the same source and time, so that they share one line. */
export function groupBySource(
  namedSeries: NamedSeries[],
): { names: string[]; series: Schemas['Provenance'] }[] {
  const groups = new Map<string, { names: string[]; series: Schemas['Provenance'] }>();
  for (const { name, series } of namedSeries) {
    const key = `${series.source} ${series.observedAt}`;
    groups.set(key, { names: [...(groups.get(key)?.names ?? []), name], series });
  }
  return [...groups.values()];
}

/** The time of the oldest series that is stale at `now`, or null if none is. */
export function findStaleTime(namedSeries: NamedSeries[], now: number): number | null {
  const staleTimes = namedSeries.flatMap(({ series: { kind, observedAt } }) =>
    observedAt && isStale(kind, Date.parse(observedAt), now) ? [Date.parse(observedAt)] : [],
  );
  return staleTimes.length > 0 ? Math.min(...staleTimes) : null;
}
