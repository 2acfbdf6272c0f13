import { millisecondsInMinute } from 'date-fns/constants';
import { getPosition } from 'suncalc';

import type { TimeRange } from './localTime';

type Coordinates = { lat: number; lon: number };

/** The altitude of the sun's center at sunrise and sunset, with refraction. */
const HORIZON_ALTITUDE_DEG = -0.833;
const NIGHT_SAMPLE_INTERVAL_MS = 10 * millisecondsInMinute;

export function getSunAltitudeDeg(time: number, { lat, lon }: Coordinates): number {
  return (getPosition(new Date(time), lat, lon).altitude * 180) / Math.PI;
}

export function isDaylight(time: number, coordinates: Coordinates): boolean {
  return getSunAltitudeDeg(time, coordinates) > HORIZON_ALTITUDE_DEG;
}

/** The parts of `range` between sunset and sunrise. Sampling also covers Arctic days that have neither. */
export function findNightRanges(range: TimeRange, coordinates: Coordinates): TimeRange[] {
  const nightRanges: TimeRange[] = [];
  for (let start = range.start; start < range.end; start += NIGHT_SAMPLE_INTERVAL_MS) {
    if (isDaylight(start, coordinates)) continue;
    const end = Math.min(start + NIGHT_SAMPLE_INTERVAL_MS, range.end);
    const lastRange = nightRanges.at(-1);
    if (lastRange?.end === start) lastRange.end = end;
    else nightRanges.push({ start, end });
  }
  return nightRanges;
}
