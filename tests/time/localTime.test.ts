import fc from 'fast-check';

import { formatAge, formatCountdown } from '@/time/durations';
import {
  formatClockTime,
  formatDayAndTime,
  formatDayName,
  getLocalDate,
  getLocalHour,
  parseLocalTime,
} from '@/time/localTime';
import { findNightRanges } from '@/time/sun';

const ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Adak',
  'Pacific/Honolulu',
  'Pacific/Guam',
  'Pacific/Pago_Pago',
];
const MINUTE = 60_000;

test('the local date and hour agree with Intl in every zone', () => {
  const times = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });
  fc.assert(
    fc.property(times, fc.constantFrom(...ZONES), (time, timeZone) => {
      const hour = String(getLocalHour(time, timeZone)).padStart(2, '0');
      expect(`${getLocalDate(time, timeZone)} ${hour}`).toBe(
        new Date(time).toLocaleString('sv', { timeZone }).slice(0, 13),
      );
    }),
  );
});

test('a time in the phone’s zone has no abbreviation', () => {
  expect(formatClockTime(Date.parse('2027-07-17T13:41:00Z'), 'America/New_York')).toBe('9:41 AM');
});

test('a time in another zone has its abbreviation', () => {
  expect(formatClockTime(Date.parse('2027-07-17T16:00:00Z'), 'Pacific/Honolulu')).toBe('6 AM HST');
});

test('Guam has its own abbreviation instead of an offset', () => {
  expect(formatClockTime(Date.parse('2027-07-17T20:00:00Z'), 'Pacific/Guam')).toBe('6 AM ChST');
});

test('the abbreviation follows daylight saving time', () => {
  const times = ['2027-01-17T12:00:00Z', '2027-07-17T12:00:00Z'].map(Date.parse);

  expect(times.map((time) => formatClockTime(time, 'America/Chicago'))).toEqual(['6 AM CST', '7 AM CDT']);
});

test.each([
  ['2027-07-17T08:00:00Z', '4 AM'],
  ['2027-07-16T08:00:00Z', 'Fri 4 AM'],
  ['2027-07-10T08:00:00Z', 'Jul 10 4 AM'],
])('on 17 July, %s reads "%s"', (time, expectedText) => {
  const now = Date.parse('2027-07-17T13:41:00Z');

  expect(formatDayAndTime(Date.parse(time), now, 'America/New_York')).toBe(expectedText);
});

test('a beach time that the phone’s zone skips that night is shown unchanged', () => {
  expect(formatClockTime(Date.parse('2027-03-14T12:30:00Z'), 'Pacific/Honolulu')).toBe('2:30 AM HST');
});

test.each([
  ['2027-03-14', '2027-03-15', 23],
  ['2027-11-07', '2027-11-08', 25],
])('from %s to %s is %i hours in Chicago', (date, nextDate, expectedHourCount) => {
  const duration =
    parseLocalTime(nextDate, '00:00', 'America/Chicago') - parseLocalTime(date, '00:00', 'America/Chicago');

  expect(duration).toBe(expectedHourCount * 60 * MINUTE);
});

test('day names follow the beach’s midnight', () => {
  const now = Date.parse('2027-07-17T13:41:00Z');

  expect(formatDayName(now + 30 * MINUTE, now, 'Pacific/Guam')).toBe('Tomorrow');
});

test.each([
  [-2, 'just now'],
  [59, '59 min ago'],
  [60, '1 h ago'],
  [47 * 60, '47 h ago'],
  [72 * 60, '3 days ago'],
])('an age of %i minutes reads "%s"', (minuteCount, expectedText) => {
  expect(formatAge(0, minuteCount * MINUTE)).toBe(expectedText);
});

test.each([
  [17, 'in 17 min'],
  [180, 'in 3 h'],
  [197, 'in 3 h 17 min'],
])('a countdown of %i minutes reads "%s"', (minuteCount, expectedText) => {
  expect(formatCountdown(minuteCount * MINUTE, 0)).toBe(expectedText);
});

test('an Arctic summer day has no night', () => {
  const range = { start: Date.parse('2027-06-21'), end: Date.parse('2027-06-22') };

  expect(findNightRanges(range, { lat: 71.3, lon: -156.8 })).toEqual([]);
});
