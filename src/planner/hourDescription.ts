import { WIND_RELATION_LABELS } from '@/conditions/readings';
import type { Units } from '@/units/measurements';

import { explainVerdict, formatHourVerdict } from './explanations';
import { formatSpeed, formatWaveAgainstLimit } from './limitText';
import type { RatedHour } from './timeline';
import { THUNDER_WARNING } from './warnings';

export type HourDescription = {
  verdict: string;
  reason: string;
  values: { label: string; text: string }[];
  hasThunder: boolean;
};

type DisplayOptions = { now: number; timeZone: string; maxWaveFt: number; units: Units };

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
