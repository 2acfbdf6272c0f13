import fc from 'fast-check';

import type { BeachNotices } from '@/notices/types';
import { getWindowWarnings } from '@/notices/windowWarnings';

import { createAlert, createNotices, createRisk, FAILED_CHECK, OK_CHECK } from './replies';

const NOW = Date.parse('2027-07-17T13:41:00Z');
const HOUR_MS = 3_600_000;
const WINDOW = { start: Date.parse('2027-07-17T15:00:00Z'), end: Date.parse('2027-07-17T17:00:00Z') };

function listLabels(...notices: BeachNotices['notices']) {
  return getWindowWarnings(createNotices(notices), WINDOW, NOW).warnings.map(({ label }) => label);
}

test('a window carries overlapping alerts, then risks of Moderate or higher', () => {
  expect(listLabels(createRisk({ severity: 'moderate' }), createAlert())).toEqual([
    'High Surf Advisory',
    'Moderate rip current risk',
  ]);
});

test('a Low risk is not a warning', () => {
  expect(listLabels(createRisk({ severity: 'low' }))).toEqual([]);
});

test('an alert without an end time overlaps', () => {
  expect(listLabels(createAlert({ expires: null }))).toEqual(['High Surf Advisory']);
});

test('two alerts for the same event are named once', () => {
  expect(listLabels(createAlert({ id: 'a' }), createAlert({ id: 'b' }))).toEqual(['High Surf Advisory']);
});

test('an alert is carried exactly when it shares an hour with the window', () => {
  fc.assert(
    fc.property(fc.integer({ min: -5, max: 5 }), fc.integer({ min: 1, max: 6 }), (startOffset, hourCount) => {
      const alertHours = Array.from({ length: hourCount }, (_, index) => startOffset + index);
      const alert = createAlert({
        starts: new Date(WINDOW.start + startOffset * HOUR_MS).toISOString(),
        expires: new Date(WINDOW.start + (startOffset + hourCount) * HOUR_MS).toISOString(),
      });
      expect(listLabels(alert).length > 0).toBe(alertHours.includes(0) || alertHours.includes(1));
    }),
  );
});

test('recent complete checks add no caveat', () => {
  expect(getWindowWarnings(createNotices(), WINDOW, NOW)).toEqual({ warnings: [], uncheckedWarning: null });
});

test.each([
  ['missing notices', undefined],
  ['a failed alert check', createNotices([], { alert: { ...OK_CHECK, status: 'failed' } })],
  ['a partial alert check', createNotices([], { alert: { ...OK_CHECK, status: 'partial' } })],
  ['an old alert check', createNotices([], { alert: { status: 'ok', checkedAt: '2027-07-17T13:25:00Z' } })],
  ['a failed risk check', createNotices([], { ripCurrent: FAILED_CHECK })],
])('a window with %s says that notices could not be checked', (_, notices) => {
  expect(getWindowWarnings(notices, WINDOW, NOW).uncheckedWarning?.label).toBe(
    'Couldn’t check official notices',
  );
});

test('a known alert is still carried after a failed check', () => {
  const notices = createNotices([createAlert()], { alert: FAILED_CHECK });
  expect(getWindowWarnings(notices, WINDOW, NOW).warnings).toHaveLength(1);
});
