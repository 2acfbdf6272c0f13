import fc from 'fast-check';

import { describeTide, findStretches } from '@/forecast/stretches';
import { findWindows } from '@/planner/windows';
import { getIndexRange, parseHours, parseRange, patternArbitrary } from '@/tests/planner/hours';
import { createTides } from '@/tests/support/replies';
import { listTideSegments } from '@/tides/tideCurve';

test('five fit hours give two stretches', () => {
  expect(findStretches(parseHours('DDDDD')).map(getIndexRange)).toEqual([
    [0, 2],
    [2, 4],
  ]);
});

test('an hour before dawn does not split the daylight stretch after it', () => {
  expect(findStretches(parseHours('NDDx')).map(getIndexRange)).toEqual([[1, 3]]);
});

test('every stretch is two consecutive fit hours', () => {
  fc.assert(
    fc.property(patternArbitrary, (pattern) => {
      for (const [start, end] of findStretches(parseHours(pattern)).map(getIndexRange)) {
        expect(pattern.slice(start, end)).toMatch(/^[DN]{2}$/);
      }
    }),
  );
});

test('stretches are in order and never overlap', () => {
  fc.assert(
    fc.property(patternArbitrary, (pattern) => {
      const bounds = findStretches(parseHours(pattern)).flatMap(getIndexRange);
      expect(bounds).toEqual([...bounds].sort((first, second) => first - second));
    }),
  );
});

test('no two consecutive fit hours are left outside the stretches', () => {
  fc.assert(
    fc.property(patternArbitrary, (pattern) => {
      const hours = parseHours(pattern);
      const pairedHours = findStretches(hours).flatMap((stretch) => stretch.hours);
      expect(findWindows(hours.filter((hour) => !pairedHours.includes(hour)))).toEqual([]);
    }),
  );
});

test.each([
  ['2027-07-17T06:00-04:00', '2027-07-17T08:00-04:00', 'low tide'],
  ['2027-07-17T08:00-04:00', '2027-07-17T10:00-04:00', 'rising'],
  ['2027-07-17T12:00-04:00', '2027-07-17T14:00-04:00', 'high tide'],
  ['2027-07-17T14:00-04:00', '2027-07-17T16:00-04:00', 'falling'],
  ['2027-07-20T12:00-04:00', '2027-07-20T14:00-04:00', 'tide not known'],
])('the tide from %s to %s is "%s"', (start, end, expectedText) => {
  expect(describeTide(listTideSegments(createTides(['2027-07-20'])), parseRange(start, end))).toBe(
    expectedText,
  );
});
