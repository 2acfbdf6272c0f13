import { LIMIT_NAMES, type LimitName, type ValueName, type Verdict } from './fit';
import type { RatedHour } from './timeline';
import { capitalizeText, joinWords } from './words';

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
export function explainNoWindow(hours: readonly RatedHour[], hoursNoun = 'hours'): string {
  if (areAllUnknown(hours)) return 'The wave or wind forecast is missing.';
  const { name, hourCount } = findMostRestrictiveLimit(hours);
  const quantifier = hourCount === hours.length ? 'all' : `${hourCount} of`;
  const unknownCount = hours.filter(({ fit }) => fit === 'unknown').length;
  return [
    hourCount > 0
      ? `${LIMIT_SUBJECTS[name]} rules out ${quantifier} ${hours.length} ${hoursNoun}.`
      : `No two ${hoursNoun} in a row fit.`,
    unknownCount > 0 && `${unknownCount} ${unknownCount === 1 ? 'hour is' : 'hours are'} not known.`,
  ]
    .filter(Boolean)
    .join(' ');
}
