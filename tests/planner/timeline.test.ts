import { groupByClockHour } from '@/planner/clockColumns';
import { buildTimeline, getUpcomingRange, rateHours } from '@/planner/timeline';
import { createForecast } from '@/tests/support/replies';

import { DEFAULT_LIMITS, NEW_YORK, parseRange } from './hours';

const LONG_ISLAND = { lat: 40.6, lon: -73.5 };
const { hours } = createForecast();

test('the timeline starts with the current hour', () => {
  const timeline = buildTimeline(
    hours,
    getUpcomingRange(Date.parse('2027-07-17T09:59-04:00'), 48),
    LONG_ISLAND,
  );

  expect(timeline).toHaveLength(48);
  expect(timeline[0]?.start).toBe(Date.parse('2027-07-17T09:00-04:00'));
});

test('hours past the end of a stored forecast are unknown', () => {
  const timeline = buildTimeline(
    hours,
    getUpcomingRange(Date.parse('2027-07-23T22:00-04:00'), 3),
    LONG_ISLAND,
  );

  expect(rateHours(timeline, DEFAULT_LIMITS).map(({ fit }) => fit)).toEqual(['fit', 'fit', 'unknown']);
});

test('an hour is daylight if the sun is up at its middle', () => {
  const timeline = buildTimeline(
    hours,
    parseRange('2027-07-17T19:00-04:00', '2027-07-17T21:00-04:00'),
    LONG_ISLAND,
  );

  expect(timeline.map(({ isDaylight }) => isDaylight)).toEqual([true, false]);
});

describe('clock columns', () => {
  function countHoursPerColumn(start: string, end: string) {
    const columns = groupByClockHour(buildTimeline([], parseRange(start, end), LONG_ISLAND), NEW_YORK);
    return columns.map((column) => column.length).join('');
  }

  test('a 23-hour day leaves 2 AM empty', () => {
    expect(countHoursPerColumn('2027-03-14T00:00-05:00', '2027-03-15T00:00-04:00')).toBe(
      '110'.padEnd(24, '1'),
    );
  });

  test('a 25-hour day has two hours at 1 AM', () => {
    expect(countHoursPerColumn('2027-11-07T00:00-04:00', '2027-11-08T00:00-05:00')).toBe(
      '12'.padEnd(24, '1'),
    );
  });
});
