import type { Schemas } from '@/api/types';
import { formatSpeed } from '@/planner/limitText';
import { THUNDER_WARNING } from '@/planner/warnings';
import { formatCompassPoint } from '@/units/compass';
import { formatMeasurement, measureHeight, measureTemperature, type Units } from '@/units/measurements';

type Hour = Schemas['ForecastHour'];

type HourColumn = {
  title: string;
  formatValue: (hour: Hour, units: Units) => string;
  formatDetail: (hour: Hour, units: Units) => string | null;
};

/** The models give one chance for rain and snow together. At or below this air temperature, it may be either. */
const MAX_SNOW_TEMP_F = 38;

export function formatRainChance(chancePct: number | null, airTempF: number | null): string | null {
  if (chancePct === null) return null;
  return `${chancePct}% ${airTempF !== null && airTempF > MAX_SNOW_TEMP_F ? 'rain' : 'precip.'}`;
}

export const HOUR_COLUMNS: HourColumn[] = [
  {
    title: 'Waves',
    formatValue: (hour, units) => formatMeasurement(measureHeight(hour.waveHeightFt, units)),
    formatDetail: ({ wavePeriodS }) => (wavePeriodS === null ? null : `${Math.round(wavePeriodS)} s`),
  },
  {
    title: 'Wind',
    formatValue: ({ windMph, windDirectionDeg }, units) =>
      formatSpeed(windMph, units) +
      (windMph === null || windDirectionDeg === null ? '' : ` ${formatCompassPoint(windDirectionDeg)}`),
    formatDetail: ({ gustMph }, units) => (gustMph === null ? null : `gusts ${formatSpeed(gustMph, units)}`),
  },
  {
    title: 'Air',
    formatValue: (hour, units) => formatMeasurement(measureTemperature(hour.airTempF, units)),
    formatDetail: ({ rainChancePct, airTempF }) => formatRainChance(rainChancePct, airTempF),
  },
];

/** Every column of one hour as sentences, for a screen reader. */
export function formatSpokenRow(hour: Hour, units: Units): string {
  const sentences = HOUR_COLUMNS.map(({ title, formatValue, formatDetail }) =>
    [`${title} ${formatValue(hour, units)}`, formatDetail(hour, units)].filter(Boolean).join(', '),
  );
  return [...sentences, ...(hour.thunder ? [THUNDER_WARNING.label] : [])].join('. ');
}
