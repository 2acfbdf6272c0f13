import { getActiveNotices, getDayRisk } from '@/notices/activeNotices';

import { createAlert, createNotices, createRisk } from './replies';

const NOW = Date.parse('2027-07-17T13:41:00Z');
const TIME_ZONE = 'America/New_York';
const TODAY = createRisk({ severity: 'low', expires: '2027-07-17T22:00:00Z' });
const TONIGHT = createRisk({
  severity: 'high',
  starts: '2027-07-17T22:00:00Z',
  expires: '2027-07-18T10:00:00Z',
});
const TOMORROW = createRisk({
  severity: 'moderate',
  starts: '2027-07-18T10:00:00Z',
  expires: '2027-07-19T04:00:00Z',
});
const RISKS = createNotices([TODAY, TONIGHT, TOMORROW]);

test('an alert drops out at its end time', () => {
  const notices = createNotices([createAlert({ expires: '2027-07-17T13:41:00Z' })]);
  expect(getActiveNotices(notices, NOW).alerts).toEqual([]);
});

test('an alert that starts later is listed', () => {
  const notices = createNotices([createAlert({ starts: '2027-07-17T20:00:00Z' })]);
  expect(getActiveNotices(notices, NOW).alerts).toHaveLength(1);
});

test('the current risk follows the clock', () => {
  expect(getActiveNotices(RISKS, Date.parse(TONIGHT.starts)).currentRisk).toBe(TONIGHT);
});

test('a later period is not the current risk', () => {
  expect(getActiveNotices(createNotices([TOMORROW]), NOW).currentRisk).toBeUndefined();
});

test('a day has the highest risk among its periods', () => {
  expect(getDayRisk(RISKS, '2027-07-17', TIME_ZONE, NOW)).toBe(TONIGHT);
});

test('a day does not inherit the previous night’s risk', () => {
  expect(getDayRisk(RISKS, '2027-07-18', TIME_ZONE, NOW)).toBe(TOMORROW);
});

test('a day beyond the forecast has no risk', () => {
  expect(getDayRisk(RISKS, '2027-07-19', TIME_ZONE, NOW)).toBeUndefined();
});
