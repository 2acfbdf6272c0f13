import fc from 'fast-check';
import * as v from 'valibot';

import { createVisibilitySchema, noteSchema } from '@/visibility/fields';

test.each([
  ['30', 'feet', 30],
  ['0', 'feet', 0],
  ['100', 'feet', 100],
  [' 12,5 ', 'feet', 12.5],
  ['12, 5', 'feet', 12.5],
  ['.5', 'feet', 0.5],
  ['8.', 'feet', 8],
  ['30 FT', 'feet', 30],
  ['３０', 'feet', 30],
  ['10 m', 'meters', 32.81],
  ['30,48', 'meters', 100],
] as const)('%j in %s is %d ft', (text, lengthUnit, expectedFeet) => {
  expect(v.parse(createVisibilitySchema(lengthUnit), text)).toBe(expectedFeet);
});

test.each([
  ['  ', 'feet', 'Enter how far you could see.'],
  ['100.1', 'feet', 'Enter a distance from 0 to 100 ft.'],
  ['31', 'meters', 'Enter a distance from 0 to 30 m.'],
  ...['-1', '1e1', '1,000', '1 2', '10 m', 'clear', '1.2.3'].map(
    (text) => [text, 'feet', 'Enter a number from 0 to 100 ft, like 8 or 2.5.'] as const,
  ),
] as const)('%j in %s is refused with %j', (text, lengthUnit, expectedMessage) => {
  expect(() => v.parse(createVisibilitySchema(lengthUnit), text)).toThrow(expectedMessage);
});

test('any accepted text is within the server’s range', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789.,- em'), maxLength: 6 });
  fc.assert(
    fc.property(text, fc.constantFrom('feet', 'meters'), (text, lengthUnit) => {
      const result = v.safeParse(createVisibilitySchema(lengthUnit), text);
      return !result.success || (result.output >= 0 && result.output <= 100);
    }),
    { numRuns: 1000 },
  );
});

test('a note counts code points, so 280 emoji fit', () => {
  expect(v.parse(noteSchema, '🐠'.repeat(280))).toHaveLength(560);
});

test('a note of 281 code points is refused with its length', () => {
  expect(() => v.parse(noteSchema, '🐠'.repeat(281))).toThrow('That’s 281 characters. Shorten it to 280.');
});

test('a blank note is null', () => {
  expect(v.parse(noteSchema, ' \n ')).toBeNull();
});

test('a note keeps line breaks and loses other control characters', () => {
  expect(v.parse(noteSchema, 'Clear\u0000\nCalm')).toBe('Clear\nCalm');
});
