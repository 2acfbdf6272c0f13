import { explainNoWindow, explainVerdict } from '@/planner/explanations';
import { formatHourLabel } from '@/planner/hourDescription';

import { createRatedHour, DEFAULT_LIMITS, NEW_YORK, parseHours } from './hours';

test.each([
  [{}, 'Everything is within your limits.'],
  [{ windMph: 13 }, 'Wind is over your limit.'],
  [{ waveHeightFt: 4, windMph: 13, gustMph: 19 }, 'Waves, wind and gusts are over your limits.'],
  [{ windRelation: 'offshore' }, 'The wind is offshore, which you avoid.'],
  [{ waveHeightFt: null, windRelation: null }, 'There’s no forecast for waves or wind direction.'],
  [{ waveHeightFt: null, gustMph: 30 }, 'There’s no forecast for waves. Gusts are over your limit.'],
] as const)('an hour with %j reads "%s"', (values, expectedText) => {
  const hour = createRatedHour(0, values, { ...DEFAULT_LIMITS, avoidOffshore: true });

  expect(explainVerdict(hour)).toBe(expectedText);
});

test('the two 1 AM hours at the end of daylight saving have distinct labels', () => {
  const starts = ['2027-11-07T01:00-04:00', '2027-11-07T01:00-05:00', '2027-11-07T02:00-05:00'];

  expect(starts.map((start) => formatHourLabel(Date.parse(start), NEW_YORK))).toEqual([
    '1 AM EDT',
    '1 AM EST',
    '2 AM',
  ]);
});

describe('without a window', () => {
  test('names the limit that excludes the most hours', () => {
    const hours = [{ waveHeightFt: 4, gustMph: 20 }, { gustMph: 20 }, {}].map((values, index) =>
      createRatedHour(index, values),
    );

    expect(explainNoWindow(hours)).toBe('Your gust limit rules out 2 of 3 hours.');
  });

  test('names no limit when only unknown hours separate the fit ones', () => {
    expect(explainNoWindow(parseHours('D?D'))).toBe('No two hours in a row fit. 1 hour is not known.');
  });

  test('names no limit when every hour is unknown', () => {
    expect(explainNoWindow(parseHours('???'))).toBe('The wave or wind forecast is missing.');
  });
});
