import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';

import { listForecastDays } from '@/forecast/days';
import { summarizeDay } from '@/forecast/daySummary';
import { NEW_YORK } from '@/tests/planner/hours';
import { createForecast } from '@/tests/support/replies';
import { getLocalDate } from '@/time/localTime';

function countHoursPerDay(now: string) {
  return listForecastDays(Date.parse(now), NEW_YORK).map(
    ({ start, end }) => (end - start) / millisecondsInHour,
  );
}

test('the day on which daylight saving starts has 23 hours', () => {
  expect(countHoursPerDay('2027-03-13T00:00-05:00')).toEqual([24, 23, 24, 24, 24, 24, 24]);
});

test('the day on which daylight saving ends has 25 hours', () => {
  expect(countHoursPerDay('2027-11-06T00:00-04:00')).toEqual([24, 25, 24, 24, 24, 24, 24]);
});

test('today is the beach’s date, not the phone’s', () => {
  expect(listForecastDays(Date.parse('2027-07-17T11:00-04:00'), 'Pacific/Guam')[0]?.date).toBe('2027-07-18');
});

test('days follow each other without a gap, each within its own date', () => {
  const nowArbitrary = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });
  const zoneArbitrary = fc.constantFrom(NEW_YORK, 'America/Anchorage', 'Pacific/Honolulu', 'Pacific/Guam');
  fc.assert(
    fc.property(nowArbitrary, zoneArbitrary, (now, timeZone) => {
      const days = listForecastDays(now, timeZone);
      const dates = days.map(({ date }) => date);
      expect(days.slice(1).map(({ start }) => start)).toEqual(days.slice(0, -1).map(({ end }) => end));
      expect(days.map(({ start }) => getLocalDate(start, timeZone))).toEqual(dates);
      expect(days.map(({ end }) => getLocalDate(end - 1, timeZone))).toEqual(dates);
    }),
  );
});

describe('the summary of today at 9:41 AM', () => {
  const today = listForecastDays(Date.parse('2027-07-17T09:41-04:00'), NEW_YORK)[0]!;

  test('covers only the remaining hours', () => {
    const { hours } = createForecast((index) => ({ windMph: index }));

    expect(summarizeDay(today, hours).windRangeMph).toEqual({ min: 9, max: 23 });
  });

  test('does not count a null as 0', () => {
    const { hours } = createForecast((index) =>
      index === 12 ? { waveHeightFt: null, waterTempF: null } : {},
    );

    expect(summarizeDay(today, hours)).toMatchObject({ waveRangeFt: { min: 2, max: 2 }, waterTempF: 72 });
  });

  test('has no values without hours', () => {
    expect(summarizeDay(today, [])).toMatchObject({
      waveRangeFt: null,
      windRangeMph: null,
      waterTempF: null,
    });
  });
});
