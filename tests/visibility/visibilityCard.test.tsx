import { act, screen } from 'expo-router/testing-library';

import { signOut } from '@/account/session';
import { updateUnits } from '@/preferences/actions';
import { ANA, renderAppAsMember } from '@/tests/support/account';
import { FakeWebSocket } from '@/tests/support/FakeWebSocket';
import { advanceTime, pressButton } from '@/tests/support/interactions';
import { mockServer, renderApp } from '@/tests/support/renderApp';

import { BEACH_ID, BEACH_URL, createReport, mockReports, REPORTS_URL } from './fixtures';

async function openBeach(options?: Parameters<typeof renderApp>[1]) {
  const result = await renderApp(BEACH_URL, options);
  await advanceTime();
  return result;
}

test('without reports, visibility is unreported', async () => {
  mockReports();

  await openBeach();

  expect(screen.getByText('Unreported')).toBeOnTheScreen();
});

test('a failed request is not shown as unreported', async () => {
  mockServer.onGet(REPORTS_URL).networkError();

  await openBeach();

  expect(screen.getByText('Couldn’t load today’s reports.')).toBeOnTheScreen();
});

test('a report shows its distance, note, first name and time', async () => {
  mockReports(createReport({ note: 'Clear by the rocks' }));

  await openBeach();

  expect(screen.getByLabelText('Underwater visibility')).toHaveTextContent(
    /30\sft.*“Clear by the rocks”Maya · 8:55 AM · 46 min ago/,
  );
});

test('a report shows in the user’s unit', async () => {
  mockReports(createReport());
  updateUnits({ lengthUnit: 'meters' });

  await openBeach();

  expect(screen.getByText('9.1 m')).toBeOnTheScreen();
});

test('reports beyond three show on request', async () => {
  mockReports(...['A', 'B', 'C', 'Dee'].map((firstName) => createReport({ id: firstName, firstName })));
  await openBeach();
  expect(screen.queryByText(/Dee/)).toBeNull();

  await pressButton('Show all 4 reports');

  expect(screen.getByText(/Dee/)).toBeOnTheScreen();
});

test.each([
  { type: 'visibility_changed', beachId: BEACH_ID },
  { type: 'subscribed', beachIds: [BEACH_ID] },
])('the $type event fetches a new report', async (event) => {
  mockReports();
  await openBeach();
  mockReports(createReport());

  FakeWebSocket.getLatest().receiveMessage(event);
  await advanceTime();

  expect(screen.getByText(/Maya/)).toBeOnTheScreen();
});

test.each([
  ['2027-07-18T03:59:00Z', 1],
  ['2027-07-18T04:00:00Z', 0],
])('offline at %s, the cache shows %d reports', async (time, expectedCount) => {
  mockReports(createReport());
  (await openBeach()).unmount();
  mockServer.onGet(REPORTS_URL).networkError();

  await openBeach({ now: Date.parse(time) });

  expect(screen.queryAllByText(/Maya/)).toHaveLength(expectedCount);
});

test('an offline sign-out removes the own-report mark and keeps the report', async () => {
  mockReports(createReport({ firstName: 'Ana', isOwn: true }));
  await renderAppAsMember(BEACH_URL);
  expect(screen.getByText(/Ana \(you\)/)).toBeOnTheScreen();
  mockServer.onGet(REPORTS_URL).networkError();

  await act(async () => signOut(ANA.id));
  await advanceTime();

  expect(screen.getByText(/^Ana · 8:55 AM/)).toBeOnTheScreen();
});

test('only the reports request carries a member’s token', async () => {
  mockReports();
  await renderAppAsMember(BEACH_URL);

  await advanceTime(5 * 60_000);

  const urls = mockServer.history
    .filter(({ url, headers }) => url?.startsWith('/beach') && headers?.Authorization)
    .map(({ url }) => url);
  expect(new Set(urls)).toEqual(new Set([REPORTS_URL]));
});

test('a member deletes their own report', async () => {
  mockReports(createReport({ isOwn: true }));
  await renderAppAsMember(BEACH_URL);
  mockServer.onDelete('/visibility/report-1').reply(204);
  mockReports();

  await pressButton('Delete your report');

  expect(screen.getByText('Unreported')).toBeOnTheScreen();
});

test('a flagged report is hidden even if the refetch fails', async () => {
  mockReports(createReport());
  await renderAppAsMember(BEACH_URL);
  mockServer.onPost('/visibility/report-1/flags').reply(204);
  mockServer.onGet(REPORTS_URL).networkError();

  await pressButton('Flag Maya’s report');

  expect(screen.getByLabelText('Underwater visibility')).not.toHaveTextContent(/Maya/);
});

test('a visitor who flags is asked to sign in', async () => {
  mockReports(createReport());
  await openBeach();

  await pressButton('Flag Maya’s report');

  expect(screen.getByText('Sign in to flag a report.')).toBeOnTheScreen();
});
