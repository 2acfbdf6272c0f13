import * as v from 'valibot';

import { countCodePoints } from '@/account/fields';
import { METERS_PER_FOOT, type Units } from '@/units/measurements';

const MAX_VISIBILITY_FT = 100;
export const MAX_NOTE_LENGTH = 280;

/** Up to two decimals after a point or a comma. Three would let "1,000" pass as 1. */
const DECIMAL_PATTERN = /^(\d+\.?|\d*\.\d{1,2})$/;

/** The C0 and C1 control characters other than tab and line breaks, which the server refuses. */
const CONTROL_CHARACTER_PATTERN = /(?![\t\n\r])\p{Cc}/gu;

export const VISIBILITY_UNITS = {
  feet: { symbol: 'ft', feetPerUnit: 1, range: '0 to 100 ft', suggestions: [5, 15, 30, 60] },
  meters: { symbol: 'm', feetPerUnit: 1 / METERS_PER_FOOT, range: '0 to 30 m', suggestions: [2, 5, 10, 20] },
};

/** Parses a distance typed in `lengthUnit`, with or without its symbol, into feet. */
export function createVisibilitySchema(lengthUnit: Units['lengthUnit']): v.GenericSchema<string, number> {
  const { symbol, feetPerUnit, range } = VISIBILITY_UNITS[lengthUnit];
  return v.pipe(
    v.string(),
    v.normalize('NFKC'),
    v.transform((text) => text.replace(new RegExp(`${symbol}\\s*$`, 'i'), '').replace(/\s*[.,]\s*/, '.')),
    v.trim(),
    v.nonEmpty('Enter how far you could see.'),
    v.regex(DECIMAL_PATTERN, `Enter a number from ${range}, like 8 or 2.5.`),
    v.transform((text) => Number((Number(text) * feetPerUnit).toFixed(2))),
    v.maxValue(MAX_VISIBILITY_FT, `Enter a distance from ${range}.`),
  );
}

export function normalizeNote(text: string): string {
  return text.replace(CONTROL_CHARACTER_PATTERN, '').trim();
}

/** Parses a note into the text to send, or null when it is blank. */
export const noteSchema = v.pipe(
  v.string(),
  v.transform(normalizeNote),
  v.check(
    (note) => countCodePoints(note) <= MAX_NOTE_LENGTH,
    ({ input }) => `That’s ${countCodePoints(input)} characters. Shorten it to ${MAX_NOTE_LENGTH}.`,
  ),
  v.transform((note) => note || null),
);
