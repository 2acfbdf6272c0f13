import type { ReactNode } from 'react';

import type { Schemas } from '@/api/types';
import type { ConditionsQuery } from '@/conditions/queries';
import { findReading, type Reading } from '@/conditions/readings';
import { useUnits } from '@/preferences/store';
import { InlineFailure } from '@/readings/LoadFailure';
import { SourceProvenance } from '@/readings/SourceProvenance';
import { preventLineBreaks } from '@/ui/preventLineBreaks';
import { Text } from '@/ui/Text';
import { formatMeasurement, measureDistance, type Units } from '@/units/measurements';

const METRIC_LABELS: Record<Schemas['Metric'], string> = {
  water_temp: 'Water',
  wave_height: 'Height',
  wave_period: 'Period',
  swell_dir: 'Direction',
  wind_speed: 'Speed',
  wind_gust: 'Gusts',
  wind_dir: 'Direction',
  air_temp: 'Air',
  rain_chance: 'Rain',
  thunder: 'Thunder',
};

function describeSource({ source, station }: Reading, units: Units): string {
  if (!station) return source;
  const distance = formatMeasurement(measureDistance(station.distanceMi, units));
  return `${source}, ${station.name}, ${preventLineBreaks(distance)} away`;
}

type ReadingSourcesProps = { metrics: Schemas['Metric'][]; subject: string; query: ConditionsQuery };

/**
 * Ends a card: one line for each source of its `metrics`, since the backup can supply single metrics,
 * and the reason when values are missing.
 */
export function ReadingSources({ metrics, subject, query }: ReadingSourcesProps): ReactNode {
  const units = useUnits();
  const readings = metrics.flatMap((metric) => findReading(query.data?.readings, metric) ?? []);
  const knownReadings = readings.filter(({ value }) => value !== null);
  const firstReadingPerSource = knownReadings.filter(
    (reading) => reading === knownReadings.find(({ source }) => source === reading.source),
  );
  const hasStatus = (status: Reading['status']): boolean =>
    readings.some((reading) => reading.status === status);
  // A pending value cannot arrive while requests fail.
  const hasFailed = hasStatus('failed') || (hasStatus('pending') && query.isError);

  function listMetrics(source: string): string {
    const sourceReadings = knownReadings.filter((reading) => reading.source === source);
    return sourceReadings.map(({ metric }) => METRIC_LABELS[metric]).join(', ');
  }

  return (
    <>
      {firstReadingPerSource.map((reading) => (
        <SourceProvenance
          key={reading.source}
          of={{ ...reading, source: describeSource(reading, units) }}
          subject={firstReadingPerSource.length > 1 ? listMetrics(reading.source) : undefined}
        />
      ))}
      {hasFailed && (
        <InlineFailure subject={knownReadings.length > 0 ? `all of ${subject}` : subject} query={query} />
      )}
      {knownReadings.length === 0 && !hasFailed && (
        <Text variant="caption" color="textSecondary">
          {hasStatus('pending')
            ? 'Still checking. This updates automatically.'
            : 'No source has a value for this beach right now.'}
        </Text>
      )}
    </>
  );
}
