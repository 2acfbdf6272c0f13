import type { Schemas } from '@/api/types';
import { findValueRange, type ValueRange } from '@/planner/valueRange';
import type { Measurement } from '@/units/measurements';

import { isWithinRange, type LocalDay } from './days';

export type DaySummary = LocalDay & {
  hours: Schemas['ForecastHour'][];
  waveRangeFt: ValueRange | null;
  windRangeMph: ValueRange | null;
  /** The mean of the known hours. */
  waterTempF: number | null;
  hasThunder: boolean;
};

function calculateMean(values: (number | null)[]): number | null {
  const knownValues = values.filter((value) => value !== null);
  if (knownValues.length === 0) return null;
  return knownValues.reduce((sum, value) => sum + value) / knownValues.length;
}

/** Where no model covers the water, the series is a satellite estimate of the present. */
export function hasWaterForecast({ series: { waterTemp } }: Schemas['Forecast']): boolean {
  return waterTemp.status === 'available' && !waterTemp.isSatelliteEstimate;
}

export function summarizeDay(day: LocalDay, forecastHours: Schemas['ForecastHour'][]): DaySummary {
  const hours = forecastHours.filter((hour) => isWithinRange(Date.parse(hour.time), day));
  return {
    ...day,
    hours,
    waveRangeFt: findValueRange(hours.map((hour) => hour.waveHeightFt)),
    windRangeMph: findValueRange(hours.map((hour) => hour.windMph)),
    waterTempF: calculateMean(hours.map((hour) => hour.waterTempF)),
    hasThunder: hours.some((hour) => hour.thunder),
  };
}

/** { value: "1.8–3.2", unit: "ft" }, with a single number when both ends display alike. */
export function measureRange(
  range: ValueRange | null,
  measureValue: (value: number) => Measurement | null,
): Measurement | null {
  const lowest = range && measureValue(range.min);
  const highest = range && measureValue(range.max);
  if (!lowest || !highest) return null;
  return lowest.value === highest.value
    ? lowest
    : { value: `${lowest.value}–${highest.value}`, unit: lowest.unit };
}
