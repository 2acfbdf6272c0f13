import { screen } from 'expo-router/testing-library';

import {
  createHours,
  createNotices,
  createSummary,
  serveSummaries,
  SURF_ADVISORY,
} from '@/tests/summaries/replies';
import { advanceTime } from '@/tests/support/interactions';
import { mockServer, NOW, renderApp } from '@/tests/support/renderApp';

import { SHEET_URL } from './support';

/** The summary's hours start at 9 AM today, and the next alert is at 6 AM tomorrow. */
const ALERT_HOUR_INDEX = 21;

function createFitHours(firstOffset: number, lastOffset: number) {
  return createHours(
    (index) => index >= ALERT_HOUR_INDEX + firstOffset && index <= ALERT_HOUR_INDEX + lastOffset,
  );
}

async function renderPreview(overrides: Parameters<typeof createSummary>[0], now = NOW) {
  serveSummaries(() => createSummary(overrides));
  await renderApp(SHEET_URL, { now });
  await advanceTime();
}

test('tomorrow’s window is named', async () => {
  await renderPreview({ hours: createFitHours(1, 3) });

  expect(screen.getByText('Tomorrow’s forecast')).toBeOnTheScreen();
  expect(screen.getByText(/^Fits 7–10 AM/)).toBeOnTheScreen();
});

test('before the alert time, the preview is of today', async () => {
  await renderPreview({}, Date.parse('2027-07-18T05:00-04:00'));

  expect(screen.getByText('Today’s forecast')).toBeOnTheScreen();
});

test('a window needs two hours within 12 hours of the alert', async () => {
  await renderPreview({ hours: createFitHours(11, 15) });

  expect(screen.getByText('No window')).toBeOnTheScreen();
});

test('missing hours are not known, rather than no window', async () => {
  await renderPreview({ hours: createHours(() => false).slice(0, ALERT_HOUR_INDEX + 4) });

  expect(screen.getByText('Not known yet')).toBeOnTheScreen();
});

test('a stale forecast names no window', async () => {
  const { series } = createSummary();
  const waveHeight = { ...series.waveHeight, observedAt: '2027-07-16T12:00:00Z' };

  await renderPreview({ hours: createFitHours(1, 3), series: { ...series, waveHeight } });

  expect(screen.getByText('Forecast is stale')).toBeOnTheScreen();
});

test('a window carries an overlapping official alert', async () => {
  const notices = createNotices([{ ...SURF_ADVISORY, expires: '2027-07-18T20:00:00Z' }]);

  await renderPreview({ hours: createFitHours(1, 3), notices });

  expect(screen.getByText(/High Surf Advisory/)).toBeOnTheScreen();
});

test('a failed forecast offers a retry', async () => {
  mockServer.onGet('/beach-summaries').reply(429);

  await renderApp(SHEET_URL);
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Retry the forecast' })).toBeOnTheScreen();
});
