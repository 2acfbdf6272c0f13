import fc from 'fast-check';

import {
  ALERT_TIME_COUNT,
  findAlertTimeIndex,
  formatAlertTime,
  formatPhoneAlertTime,
  getAlertTimeAt,
  getNextAlertTime,
} from '@/morning-alerts/alertTimes';

test('the selectable times run from 05:00 to 09:00', () => {
  expect([0, 1, ALERT_TIME_COUNT - 1].map(getAlertTimeAt)).toEqual(['05:00', '05:15', '09:00']);
});

test('each selectable time maps back to its index', () => {
  fc.assert(
    fc.property(fc.nat(ALERT_TIME_COUNT - 1), (index) => findAlertTimeIndex(getAlertTimeAt(index)) === index),
    { seed: 1 },
  );
});

test.each([
  ['today before the time', 'Pacific/Honolulu', '2027-07-17T15:59Z', '2027-07-17T16:00Z'],
  ['tomorrow from the time on', 'Pacific/Honolulu', '2027-07-17T16:00Z', '2027-07-18T16:00Z'],
  ['on Guam’s next date', 'Pacific/Guam', '2027-07-17T13:00Z', '2027-07-17T20:00Z'],
  ['23 hours later in spring', 'America/New_York', '2027-03-13T11:00Z', '2027-03-14T10:00Z'],
  ['25 hours later in fall', 'America/New_York', '2027-11-06T10:00Z', '2027-11-07T11:00Z'],
])('the next alert is %s', (_name, timeZone, now, expected) => {
  expect(getNextAlertTime('06:00', timeZone, Date.parse(now))).toBe(Date.parse(expected));
});

test('a time is labeled with the zone in effect at the next alert', () => {
  expect(formatAlertTime('06:30', 'America/New_York', Date.parse('2027-03-13T20:00Z'))).toBe('6:30 AM EDT');
});

test.each([
  ['Pacific/Honolulu', '12:30 PM'],
  ['America/Detroit', null],
])('6:30 AM in %s is %s on a phone on Eastern time', (timeZone, expected) => {
  expect(formatPhoneAlertTime('06:30', timeZone, Date.parse('2027-07-17T20:00Z'))).toBe(expected);
});
