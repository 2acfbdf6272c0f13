import { millisecondsInHour } from 'date-fns/constants';

import { WIND_RELATION_LABELS } from '@/conditions/readings';
import {
  countDaysAhead,
  formatClockLabel,
  formatClockTime,
  formatLocalDate,
  getLocalHour,
  getZoneAbbreviation,
} from '@/time/localTime';
import type { Units } from '@/units/measurements';

import { explainVerdict } from './explanations';
import type { Fit } from './fit';
import { formatSpeed, formatWaveAgainstLimit } from './limitText';
import type { RatedHour } from './timeline';
import { THUNDER_WARNING } from './warnings';

const FIT_LABELS: Record<Fit, string> = {
  fit: 'fits',
  no_fit: 'doesn’t fit',
  unknown: 'is not known',
};

export type HourDescription = {
  verdict: string;
  reason: string;
  values: { label: string; text: string }[];
  hasThunder: boolean;
};

type DisplayOptions = { now: number; timeZone: string; maxWaveFt: number; units: Units };

function isRepeatedHour(start: number, timeZone: string): boolean {
  const neighbors = [start - millisecondsInHour, start + millisecondsInHour];
  return neighbors.some((time) => getLocalHour(time, timeZone) === getLocalHour(start, timeZone));
}

/** "3 PM". The two 1 AM hours at the end of daylight saving are "1 AM EDT" and "1 AM EST". */
export function formatHourLabel(start: number, timeZone: string): string {
  const label = formatClockLabel(start, timeZone);
  return isRepeatedHour(start, timeZone) ? `${label} ${getZoneAbbreviation(start, timeZone)}` : label;
}

/** "3 PM doesn’t fit" or "Sun 9 AM fits". */
function formatHourVerdict({ start, fit }: RatedHour, now: number, timeZone: string): string {
  const day = countDaysAhead(start, now, timeZone) === 0 ? '' : formatLocalDate(start, timeZone, 'EEE ');
  const time = isRepeatedHour(start, timeZone)
    ? formatHourLabel(start, timeZone)
    : formatClockTime(start, timeZone);
  return `${day}${time} ${FIT_LABELS[fit]}`;
}

export function describeHour(
  hour: RatedHour,
  { now, timeZone, maxWaveFt, units }: DisplayOptions,
): HourDescription {
  const windLabel = hour.windRelation ? `${WIND_RELATION_LABELS[hour.windRelation]} wind` : 'Wind';
  return {
    verdict: formatHourVerdict(hour, now, timeZone),
    reason: explainVerdict(hour),
    values: [
      { label: 'Waves', text: formatWaveAgainstLimit(hour.waveHeightFt, maxWaveFt, units) },
      { label: windLabel, text: formatSpeed(hour.windMph, units) },
      { label: 'Gusts', text: formatSpeed(hour.gustMph, units) },
    ],
    hasThunder: hour.thunder === true,
  };
}

/** The whole description as sentences, for a screen reader. */
export function formatSpokenHour({ verdict, reason, values, hasThunder }: HourDescription): string {
  const valueText = values.map(({ label, text }) => `${label} ${text}`).join(', ');
  return `${verdict}. ${reason} ${valueText}.${hasThunder ? ` ${THUNDER_WARNING.label}.` : ''}`;
}
