import { millisecondsInHour } from 'date-fns/constants';

import {
  countDaysAhead,
  formatClockLabel,
  formatClockTime,
  formatLocalDate,
  getLocalHour,
  getZoneAbbreviation,
} from '@/time/localTime';

import { type Fit, LIMIT_NAMES, type LimitName, type ValueName, type Verdict } from './fit';
import type { RatedHour } from './timeline';

const FIT_LABELS: Record<Fit, string> = {
  fit: 'fits',
  no_fit: 'doesn’t fit',
  unknown: 'is not known',
};

const VALUE_NOUNS: Record<ValueName, string> = {
  wave: 'waves',
  wind: 'wind',
  gust: 'gusts',
  direction: 'wind direction',
};

const LIMIT_SUBJECTS: Record<LimitName, string> = {
  wave: 'Your wave limit',
  wind: 'Your wind limit',
  gust: 'Your gust limit',
  onshore: 'Avoiding onshore wind',
  offshore: 'Avoiding offshore wind',
};

/** "a", "a and b" or "a, b and c". Hermes has no Intl.ListFormat. */
export function joinWords(words: readonly string[], conjunction = 'and'): string {
  return [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(` ${conjunction} `);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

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
export function formatHourVerdict({ start, fit }: RatedHour, now: number, timeZone: string): string {
  const day = countDaysAhead(start, now, timeZone) === 0 ? '' : formatLocalDate(start, timeZone, 'EEE ');
  const time = isRepeatedHour(start, timeZone)
    ? formatHourLabel(start, timeZone)
    : formatClockTime(start, timeZone);
  return `${day}${time} ${FIT_LABELS[fit]}`;
}

function explainExcess(exceededLimits: LimitName[]): string | null {
  const nouns = exceededLimits
    .filter((name) => name !== 'onshore' && name !== 'offshore')
    .map((name) => VALUE_NOUNS[name]);
  if (nouns.length === 0) return null;
  const subject = capitalizeText(joinWords(nouns));
  return `${subject} ${subject === 'Wind' ? 'is' : 'are'} over your ${nouns.length > 1 ? 'limits' : 'limit'}.`;
}

/** Why an hour has its verdict, in one to three sentences. */
export function explainVerdict({ fit, exceededLimits, missingValues }: Verdict): string {
  if (fit === 'fit') return 'Everything is within your limits.';
  const direction = exceededLimits.find((name) => name === 'onshore' || name === 'offshore');
  const missingNouns = missingValues.map((name) => VALUE_NOUNS[name]);
  return [
    missingNouns.length > 0 && `There’s no forecast for ${joinWords(missingNouns, 'or')}.`,
    explainExcess(exceededLimits),
    direction && `The wind is ${direction}, which you avoid.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The limit that the most hours exceed; the first in `LIMIT_NAMES` on a tie. */
function findMostRestrictiveLimit(hours: readonly RatedHour[]): { name: LimitName; hourCount: number } {
  return LIMIT_NAMES.map((name) => ({
    name,
    hourCount: hours.filter(({ exceededLimits }) => exceededLimits.includes(name)).length,
  })).reduce((highest, limit) => (limit.hourCount > highest.hourCount ? limit : highest));
}

export function areAllUnknown(hours: readonly RatedHour[]): boolean {
  return hours.every(({ fit }) => fit === 'unknown');
}

/** Why `hours` hold no window: the limit that excludes the most hours, and how many are unknown. */
export function explainNoWindow(hours: readonly RatedHour[]): string {
  if (areAllUnknown(hours)) return 'The forecast lacks values that your limits need.';
  const { name, hourCount } = findMostRestrictiveLimit(hours);
  const unknownCount = hours.filter(({ fit }) => fit === 'unknown').length;
  return [
    hourCount > 0
      ? `${LIMIT_SUBJECTS[name]} rules out the most hours: ${hourCount} of ${hours.length}.`
      : 'No two hours in a row fit.',
    unknownCount > 0 && `${unknownCount} ${unknownCount === 1 ? 'hour is' : 'hours are'} not known.`,
  ]
    .filter(Boolean)
    .join(' ');
}
