import fc from 'fast-check';

import { findNextDaylightWindow, findNextWindow, findWindows, isAfterDark } from '@/planner/windows';

import { createRatedHour, getIndexRange, parseHours, patternArbitrary } from './hours';
import fitCases from '../../server/tests/fit_cases.json';

test.each(fitCases.windowCases)('windows when $name', ({ waveHeightsFt, expectedWindows }) => {
  const hours = waveHeightsFt.map((waveHeightFt, index) =>
    createRatedHour(index, { waveHeightFt }, fitCases.baseLimits),
  );

  expect(findWindows(hours).map(getIndexRange)).toEqual(expectedWindows);
});

test('windows are exactly the maximal runs of two or more fit hours', () => {
  fc.assert(
    fc.property(patternArbitrary, (pattern) => {
      const expectedRanges = [...pattern.matchAll(/[DN]{2,}/g)].map((run) => [
        run.index,
        run.index + run[0].length,
      ]);
      expect(findWindows(parseHours(pattern)).map(getIndexRange)).toEqual(expectedRanges);
    }),
  );
});

test('the next daylight window is the first run of two or more fit daylight hours', () => {
  fc.assert(
    fc.property(patternArbitrary, (pattern) => {
      const run = /D{2,}/.exec(pattern);
      const window = findNextDaylightWindow(parseHours(pattern));
      expect(window ? getIndexRange(window) : null).toEqual(run && [run.index, run.index + run[0].length]);
    }),
  );
});

test('fit hours with a gap in time between them form no window', () => {
  expect(findWindows([createRatedHour(0), createRatedHour(2)])).toEqual([]);
});

test('the leading window is in daylight even if one at night comes first', () => {
  expect(getIndexRange(findNextWindow(parseHours('NNxDD'))!)).toEqual([3, 5]);
});

test('the leading window is at night if daylight has none', () => {
  expect(getIndexRange(findNextWindow(parseHours('DxNN'))!)).toEqual([2, 4]);
});

test.each([
  ['NND', true],
  ['NDD', false],
])('window %s is after dark: %s', (pattern, expected) => {
  expect(isAfterDark(findWindows(parseHours(pattern))[0]!)).toBe(expected);
});
