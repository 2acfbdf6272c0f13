import { METERS_PER_FOOT, type Units } from '@/units/measurements';

export type NumericLimitKey = 'maxWaveFt' | 'maxWindMph' | 'maxGustMph';

function listMultiples(first: number, last: number, step: number): number[] {
  return Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);
}

/** The highest forecast value, in steps of 0.1 ft, that displays as `decimeters`. */
function convertMetricStop(decimeters: number): number {
  return Math.floor((decimeters + 0.5) / METERS_PER_FOOT) / 10;
}

// Stops are dense among the values that most people choose, and sparse up to each limit's maximum.
const WAVE_STOPS_FT: Record<Units['lengthUnit'], number[]> = {
  feet: [...listMultiples(0, 6, 0.5), ...listMultiples(7, 12, 1), ...listMultiples(14, 20, 2), 25, 30],
  meters: [...listMultiples(0, 20, 1), ...listMultiples(25, 50, 5), 60, 70, 80, 91].map(convertMetricStop),
};
const WIND_STOPS_MPH = [...listMultiples(0, 25, 1), ...listMultiples(30, 60, 5)];
const GUST_STOPS_MPH = [...listMultiples(0, 35, 1), ...listMultiples(40, 80, 5)];

/** The ascending values that the slider for `key` offers, in ft or mph. */
export function getLimitStops(key: NumericLimitKey, units: Units): number[] {
  if (key === 'maxWaveFt') return WAVE_STOPS_FT[units.lengthUnit];
  return key === 'maxWindMph' ? WIND_STOPS_MPH : GUST_STOPS_MPH;
}

export function findNearestStopIndex(stops: readonly number[], value: number): number {
  const distances = stops.map((stop) => Math.abs(stop - value));
  return distances.indexOf(Math.min(...distances));
}
