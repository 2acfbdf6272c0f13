import type { Limits } from '@/preferences/model';
import {
  formatMeasurement,
  measureHeight,
  measureSpeed,
  METERS_PER_FOOT,
  type Units,
} from '@/units/measurements';

import type { NumericLimitKey } from './limitScales';
import { replaceBreakingSpaces } from './words';

const FORECAST_STEP_FT = 0.1;

function formatHeight(feet: number | null, units: Units): string {
  return formatMeasurement(measureHeight(feet, units));
}

/**
 * A wave height to read beside its limit. In meters, 3.0 ft and 3.1 ft both round to 0.9 m, so a height
 * that rounds to the same text as the first one over `maxWaveFt` and as the limit gets a second decimal.
 */
export function formatWaveAgainstLimit(waveHeightFt: number | null, maxWaveFt: number, units: Units): string {
  const text = formatHeight(waveHeightFt, units);
  const isAmbiguous = [maxWaveFt, maxWaveFt + FORECAST_STEP_FT].every(
    (feet) => formatHeight(feet, units) === text,
  );
  return waveHeightFt !== null && isAmbiguous ? `${(waveHeightFt * METERS_PER_FOOT).toFixed(2)} m` : text;
}

export function formatSpeed(mph: number | null, units: Units): string {
  return formatMeasurement(measureSpeed(mph, units));
}

/** "3 ft", "0.91 m" or "12 mph". */
export function formatLimit(key: NumericLimitKey, value: number, units: Units): string {
  if (key !== 'maxWaveFt') return formatSpeed(value, units);
  return formatWaveAgainstLimit(value, value, units).replace('.0 ', ' ');
}

/** "not onshore", "not offshore", "cross-shore only", or null without a direction limit. */
function formatDirectionLimit({ avoidOnshore, avoidOffshore }: Limits): string | null {
  if (avoidOnshore && avoidOffshore) return 'cross-shore only';
  if (avoidOnshore) return 'not onshore';
  return avoidOffshore ? 'not offshore' : null;
}

/** "Waves up to 3 ft, wind 12 mph (not onshore), gusts 18 mph". */
export function formatLimits(limits: Limits, units: Units): string {
  const direction = formatDirectionLimit(limits);
  const [wave, wind, gust] = (['maxWaveFt', 'maxWindMph', 'maxGustMph'] as const).map((key) =>
    replaceBreakingSpaces(formatLimit(key, limits[key], units)),
  );
  return `Waves up to ${wave}, wind ${wind}${direction ? ` (${direction})` : ''}, gusts ${gust}`;
}
