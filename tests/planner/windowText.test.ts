import { formatDatedWindow, formatFitCount, formatWindow, formatWindowPeaks } from '@/planner/windowText';

import { DEFAULT_LIMITS, METRIC, NEW_YORK, parseHours, parseRange } from './hours';

const NOW = Date.parse('2027-07-17T07:41-04:00');

test.each([
  ['2027-07-17T07:00-04:00', '2027-07-17T13:00-04:00', 'Now until 1 PM'],
  ['2027-07-17T07:00-04:00', '2027-07-18T00:00-04:00', 'Now until midnight'],
  ['2027-07-17T07:00-04:00', '2027-07-18T11:00-04:00', 'Now until Sun 11 AM'],
  ['2027-07-17T09:00-04:00', '2027-07-17T11:00-04:00', 'Today 9–11 AM'],
  ['2027-07-17T09:00-04:00', '2027-07-17T12:00-04:00', 'Today 9 AM–12 PM'],
  ['2027-07-17T22:00-04:00', '2027-07-18T00:00-04:00', 'Today 10 PM–midnight'],
  ['2027-07-17T09:00-04:00', '2027-07-18T10:00-04:00', 'Today 9 AM–Sun 10 AM'],
  ['2027-07-18T00:00-04:00', '2027-07-18T02:00-04:00', 'Tomorrow 12–2 AM'],
  ['2027-07-19T14:00-04:00', '2027-07-19T16:00-04:00', 'Monday 2–4 PM'],
])('%s to %s reads "%s"', (start, end, expectedText) => {
  expect(formatWindow(parseRange(start, end), NOW, NEW_YORK)).toBe(expectedText);
});

test('a beach in another zone uses its own day and names its zone', () => {
  const window = parseRange('2027-07-17T09:00-10:00', '2027-07-17T11:00-10:00');
  const phoneNow = Date.parse('2027-07-17T01:00-04:00');

  expect(formatWindow(window, phoneNow, 'Pacific/Honolulu')).toBe('Tomorrow 9–11 AM HST');
});

test('a window across the start of daylight saving names both zones', () => {
  const window = parseRange('2027-03-14T01:00-05:00', '2027-03-14T04:00-04:00');

  expect(formatWindow(window, Date.parse('2027-03-13T12:00-05:00'), NEW_YORK)).toBe(
    'Tomorrow 1 AM EST–4 AM EDT',
  );
});

test('a window across the end of daylight saving names both zones', () => {
  const window = parseRange('2027-11-07T00:00-04:00', '2027-11-07T01:00-05:00');

  expect(formatWindow(window, Date.parse('2027-11-06T12:00-04:00'), NEW_YORK)).toBe(
    'Tomorrow 12 AM EDT–1 AM EST',
  );
});

test('a dated window names its zone even on a phone in that zone', () => {
  const window = parseRange('2027-07-17T09:00-04:00', '2027-07-17T12:00-04:00');

  expect(formatDatedWindow(window, NEW_YORK)).toBe('Sat, Jul 17, 9 AM–12 PM EDT');
});

test('the count of fit hours names the unknown ones', () => {
  expect(formatFitCount(parseHours('DNx?'))).toBe('2 of 4 hours fit, 1 not known');
});

test('in meters, waves at the limit do not read as over it', () => {
  const hours = parseHours('DD').map((hour) => ({ ...hour, waveHeightFt: 2.5 }));
  const limits = { ...DEFAULT_LIMITS, maxWaveFt: 2.5 };

  const { wave } = formatWindowPeaks({ start: 0, end: 0, hours }, { limits, units: METRIC });

  expect(wave).toBe('0.76 m');
});
