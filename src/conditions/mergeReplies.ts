import type { Schemas } from '@/api/types';

import { findReading } from './readings';

type CurrentValues = Pick<Schemas['Conditions'], 'readings' | 'windRelation'>;
type SeriesName = keyof Schemas['ForecastSeries'];
type HourField = Exclude<keyof Schemas['ForecastHour'], 'time'>;

/** A forecast, or a summary, which has fewer series. */
type HourlyValues = {
  hours: (Schemas['PlanningHour'] & Partial<Schemas['ForecastHour']>)[];
  series: Partial<Schemas['ForecastSeries']>;
};

const FIELDS_BY_SERIES: Record<SeriesName, HourField[]> = {
  waveHeight: ['waveHeightFt'],
  wavePeriod: ['wavePeriodS'],
  windSpeed: ['windMph'],
  windGust: ['gustMph'],
  windDirection: ['windRelation', 'windDirectionDeg'],
  waterTemp: ['waterTempF'],
  airTemp: ['airTempF'],
  rainChance: ['rainChancePct'],
  thunder: ['thunder'],
};

/** Whether the source gave no answer, as opposed to answering that it has no value. */
export function isUnanswered(provenance: Schemas['Provenance'] | undefined): boolean {
  return provenance?.status === 'failed' || provenance?.status === 'pending';
}

/** Keeps each `cached` reading, with its age, whose source gave no answer in `received`. */
export function mergeReadings<Reply extends CurrentValues>(
  cached: Reply | undefined,
  received: Reply,
): Reply {
  if (!cached) return received;
  const readings = received.readings.map((reading) => {
    const cachedReading = findReading(cached.readings, reading.metric);
    return isUnanswered(reading) && cachedReading?.status === 'available' ? cachedReading : reading;
  });
  const { windRelation } = isUnanswered(findReading(received.readings, 'wind_dir')) ? cached : received;
  return { ...received, readings, windRelation };
}

/** Keeps each `cached` series, with its age, whose source gave no answer in `received`. */
export function mergeSeries<Reply extends HourlyValues>(cached: Reply | undefined, received: Reply): Reply {
  const cachedHours = new Map(cached?.hours.map((hour) => [hour.time, hour]));
  if (!cached || !received.hours.some(({ time }) => cachedHours.has(time))) return received;

  const series = { ...received.series };
  const hours = received.hours.map((hour) => ({ ...hour }));
  for (const name of Object.keys(series) as SeriesName[]) {
    if (!isUnanswered(series[name]) || cached.series[name]?.status !== 'available') continue;
    series[name] = cached.series[name];
    for (const hour of hours) {
      for (const field of FIELDS_BY_SERIES[name].filter((each) => each in hour)) {
        Object.assign(hour, { [field]: cachedHours.get(hour.time)?.[field] ?? null });
      }
    }
  }
  return { ...received, hours, series };
}
