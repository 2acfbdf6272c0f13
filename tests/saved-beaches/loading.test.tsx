import { fireEvent, screen } from 'expo-router/testing-library';

import { createSummary, serveSummaries } from '@/tests/summaries/replies';
import { mockServer, NOW } from '@/tests/support/renderApp';
import { JONES_BEACH_ID } from '@/tests/support/replies';

import { advanceTime, getRow, renderWithSaved } from './support';

const HOUR_MS = 3_600_000;

/** Loads Jones Beach once and closes the app, which leaves its summary on the device. */
async function storeSummary() {
  serveSummaries();
  const { unmount } = await renderWithSaved([JONES_BEACH_ID]);
  await advanceTime(100);
  unmount();
  mockServer.reset();
}

function reopenApp(elapsedHours: number) {
  return renderWithSaved([JONES_BEACH_ID], '/', { now: NOW + elapsedHours * HOUR_MS });
}

test('reopening paints Saved before any request completes', async () => {
  await storeSummary();
  mockServer.onAny().reply(() => new Promise(() => {}));

  await reopenApp(1);

  expect(mockServer.history.get.map(({ url }) => url)).toContain('/beach-summaries');
  expect(getRow(JONES_BEACH_ID).getByText('72 °F')).toBeOnTheScreen();
  expect(getRow(JONES_BEACH_ID).getAllByText('4 h ago')).toHaveLength(2);
});

test('while the first request runs, old notices count as being checked and not as failed', async () => {
  await storeSummary();
  mockServer.onAny().reply(() => new Promise(() => {}));

  await reopenApp(1);

  expect(getRow(JONES_BEACH_ID).getByText('Checking official notices…')).toBeOnTheScreen();
});

test('a pending beach fills in', async () => {
  serveSummaries(jest.fn().mockReturnValueOnce(null).mockReturnValue(createSummary()));
  await renderWithSaved([JONES_BEACH_ID]);
  expect(screen.getByText('Checking…')).toBeOnTheScreen();

  await advanceTime(5500);

  expect(getRow(JONES_BEACH_ID).getByText('72 °F')).toBeOnTheScreen();
});

test('a pending reply leaves the stored values on screen', async () => {
  await storeSummary();
  serveSummaries(() => null);

  await reopenApp(1);

  expect(getRow(JONES_BEACH_ID).getByText('72 °F')).toBeOnTheScreen();
});

test('a server error leaves the stored values on screen and says so', async () => {
  await storeSummary();
  mockServer.onGet('/beach-summaries').reply(500);

  await reopenApp(1);
  await advanceTime(1500);

  expect(screen.getByText('Couldn’t refresh')).toBeOnTheScreen();
  expect(getRow(JONES_BEACH_ID).getByText('72 °F')).toBeOnTheScreen();
});

test('Retry loads a beach that failed', async () => {
  mockServer.onGet('/beach-summaries').reply(429);
  await renderWithSaved([JONES_BEACH_ID]);
  serveSummaries();

  fireEvent.press(screen.getByRole('button', { name: 'Retry this beach' }));

  expect(await screen.findByText('72 °F')).toBeOnTheScreen();
});

test('an unreachable server counts as offline, and stored values turn stale', async () => {
  await storeSummary();
  mockServer.onAny().networkError();

  await reopenApp(30);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(getRow(JONES_BEACH_ID).getAllByText('33 h ago, stale')).toHaveLength(2);
});

test('a window that has passed while offline is no longer shown', async () => {
  await storeSummary();
  mockServer.onAny().networkError();

  await reopenApp(5);

  expect(getRow(JONES_BEACH_ID).getByText('No window in the next 43 h')).toBeOnTheScreen();
});
