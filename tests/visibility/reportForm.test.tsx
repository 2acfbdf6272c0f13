import { act, screen } from 'expo-router/testing-library';

import { setDeviceConnected } from '@/api/connection';
import { updateUnits } from '@/preferences/actions';
import { ANA, BEN, renderAppAsMember, signInAs } from '@/tests/support/account';
import { pressButton, typeText } from '@/tests/support/interactions';
import { mockServer } from '@/tests/support/renderApp';
import { draftState } from '@/visibility/drafts';

import { BEACH_URL, createReport, mockReports, REPORTS_URL } from './fixtures';

async function fillForm(visibilityText = '30') {
  const result = await renderAppAsMember(BEACH_URL);
  await pressButton('Report visibility');
  await typeText(/^Visibility \(/, visibilityText);
  await typeText('Note (optional)', 'Clear');
  return result;
}

function listPostedBodies() {
  return mockServer.history.post.filter(({ url }) => url === REPORTS_URL).map(({ data }) => JSON.parse(data));
}

beforeEach(() => {
  draftState.draftsByKey = {};
  mockReports();
  mockServer.onPost(REPORTS_URL).reply(() => {
    const report = createReport({ firstName: 'Ana', isOwn: true });
    mockReports(report);
    return [201, report];
  });
});

test('posting returns to the beach with the report listed', async () => {
  const { getPathname } = await fillForm();

  await pressButton('Post report');

  expect(getPathname()).toBe(BEACH_URL);
  expect(screen.getByText(/Ana \(you\)/)).toBeOnTheScreen();
});

test('meters with a decimal comma are posted as feet', async () => {
  updateUnits({ lengthUnit: 'meters' });
  await fillForm(' 2,5 ');

  await pressButton('Post report');

  expect(listPostedBodies()).toEqual([{ visibilityFt: 8.2, note: 'Clear' }]);
});

test('a suggestion fills the distance', async () => {
  await fillForm('');

  await pressButton('15 ft');

  expect(screen.getByLabelText('Visibility (ft)')).toHaveDisplayValue('15');
});

test('a distance out of range is refused without a request', async () => {
  await fillForm('101');

  await pressButton('Post report');

  expect(screen.getByText('Enter a distance from 0 to 100 ft.')).toBeOnTheScreen();
  expect(listPostedBodies()).toEqual([]);
});

test('a rate-limited post names the wait and keeps the draft', async () => {
  mockServer.onPost(REPORTS_URL).reply(429, { code: 'rate_limited' }, { 'retry-after': '720' });
  await fillForm();

  await pressButton('Post report');

  expect(screen.getByText(/Try again in 12 min/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Clear');
});

test('offline, posting is disabled', async () => {
  await fillForm();

  await act(async () => setDeviceConnected(false));

  expect(screen.getByRole('button', { name: 'Post report' })).toBeDisabled();
});

test('the draft survives closing the sheet', async () => {
  await fillForm();

  await pressButton('Close');
  await pressButton('Report visibility');

  expect(screen.getByLabelText('Visibility (ft)')).toHaveDisplayValue('30');
});

test('a posted draft is cleared', async () => {
  await fillForm();

  await pressButton('Post report');
  await pressButton('Report visibility');

  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('');
});

test.each([
  ['the same member finds the draft', ANA, 'Clear'],
  ['another member does not', BEN, ''],
])('after a 401 and a new sign-in, %s', async (_description, member, expectedNote) => {
  mockServer.onPost(REPORTS_URL).reply(401);
  await fillForm();
  await pressButton('Post report');
  expect(screen.getByLabelText('Email')).toBeOnTheScreen();

  await signInAs(member);

  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue(expectedNote);
});
