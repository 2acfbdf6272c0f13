import fc from 'fast-check';

import {
  condenseBulletin,
  formatAlertSource,
  formatRiskPeriod,
  unwrapBulletin,
} from '@/notices/presentation';

import { createAlert, createRisk } from './replies';

const NOW = Date.parse('2027-07-17T13:41:00Z');
const TIME_ZONE = 'America/New_York';

test('hard-wrapped lines are joined within a paragraph', () => {
  expect(unwrapBulletin('Large\nwaves.\n\nStay\nashore.')).toBe('Large waves.\n\nStay ashore.');
});

test.each(['Impacts:\n- Erosion\n- Flooding', 'Site    Tide\nInlet   6.1\nBay     5.2'])(
  'lists and tables keep their lines: %j',
  (text) => expect(unwrapBulletin(text)).toBe(text),
);

test('unwrapping changes nothing but line breaks', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom('a', ' ', '\n', '*', '-', '.') }), (text) => {
      expect(unwrapBulletin(text).replaceAll('\n', ' ')).toBe(text.replaceAll('\n', ' '));
    }),
  );
});

test('the preview has no bullets or blank lines', () => {
  expect(condenseBulletin('* WHAT...Surf.\n\n* WHERE...Shore.')).toBe('WHAT...Surf.\nWHERE...Shore.');
});

test('an alert that starts later states its start', () => {
  const alert = createAlert({ starts: '2027-07-18T12:00:00Z', expires: null });
  expect(formatAlertSource(alert, NOW, TIME_ZONE)).toMatch(
    /^NWS Upton NY · issued\s4:02\sAM.* · from\sSun\s8\sAM/,
  );
});

test.each([
  ['2027-07-17T04:00:00Z', '2027-07-18T04:00:00Z', 'Today'],
  ['2027-07-16T04:00:00Z', '2027-07-18T04:00:00Z', 'Today'],
  ['2027-07-17T22:00:00Z', '2027-07-18T10:00:00Z', 'Tonight'],
  ['2027-07-19T22:00:00Z', '2027-07-20T10:00:00Z', 'Monday night'],
  ['2027-07-17T04:00:00Z', '2027-07-19T04:00:00Z', 'Today through tomorrow'],
])('the period from %s to %s is named %s', (starts, expires, expected) => {
  expect(formatRiskPeriod(createRisk({ starts, expires }), NOW, TIME_ZONE)).toBe(expected);
});
