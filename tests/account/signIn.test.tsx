import { fireEvent, screen } from 'expo-router/testing-library';

import { resetSignIn } from '@/account/signIn';
import { ANA, createCredentials, mockAccountServer } from '@/tests/support/account';
import { advanceTime, pressButton, typeText } from '@/tests/support/interactions';
import { mockServer, renderApp } from '@/tests/support/renderApp';

async function submitEmail(email = ANA.email) {
  const result = await renderApp('/settings');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign in' })[0]!);
  await typeText('Email', email);
  await pressButton('Send code');
  return result;
}

function listRequestBodies(url: string) {
  return mockServer.history.post.filter((request) => request.url === url).map(({ data }) => JSON.parse(data));
}

beforeEach(() => {
  resetSignIn();
  mockAccountServer();
  mockServer.onPost('/auth/request-code').reply(200, { requestId: 'request-1' });
  mockServer.onPost('/auth/verify').reply(200, createCredentials(ANA));
});

test('a pasted code signs in and returns to the screen that asked', async () => {
  const { getPathname } = await submitEmail();

  await typeText('Code', '1234 5678');

  expect(listRequestBodies('/auth/verify')).toEqual([{ requestId: 'request-1', code: '12345678' }]);
  expect(getPathname()).toBe('/settings');
  expect(screen.getByRole('button', { name: `Manage account, ${ANA.email}` })).toBeOnTheScreen();
});

test('a new member is asked for a first name', async () => {
  mockServer.onPost('/auth/verify').reply(200, createCredentials({ ...ANA, firstName: null }));
  mockServer.onPatch('/me', { firstName: 'Ana' }).reply(200, ANA);
  const { getPathname } = await submitEmail();
  await typeText('Code', '12345678');

  await typeText('First name', ' Ana ');
  await pressButton('Continue');

  expect(getPathname()).toBe('/settings');
  expect(screen.getByText('Ana')).toBeOnTheScreen();
});

test('a malformed email is refused without a request', async () => {
  await submitEmail('ana@example');

  expect(screen.getByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
  expect(listRequestBodies('/auth/request-code')).toEqual([]);
});

test.each([
  [429, 'rate_limited', 'Too many attempts. Try again in 12 min.'],
  [503, 'mail_unavailable', /We couldn’t send the email/],
  [422, 'invalid_request', /We can’t send email to that address/],
  [500, 'internal_error', /Something went wrong on our side/],
])('a code request that gets %d %s says why', async (status, code, expectedMessage) => {
  mockServer.onPost('/auth/request-code').reply(status, { code }, { 'retry-after': '700' });

  await submitEmail();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('an unreachable server keeps the typed email', async () => {
  mockServer.onPost('/auth/request-code').networkError();

  await submitEmail();

  expect(screen.getByText(/Couldn’t reach Seaward/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(ANA.email);
});

test.each([
  ['code_incorrect', /That code isn’t right/],
  ['code_expired', /That code has expired/],
  ['code_attempts_exhausted', /Too many wrong tries/],
])('a code refused with %s says why', async (code, expectedMessage) => {
  mockServer.onPost('/auth/verify').reply(400, { code });
  await submitEmail();

  await typeText('Code', '12345678');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('resending is disabled for 30 seconds', async () => {
  await submitEmail();
  expect(screen.getByRole('button', { name: /Resend in \d+ s/ })).toBeDisabled();

  await advanceTime(31_000);

  expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
});

test('a resent code is verified against the new request', async () => {
  await submitEmail();
  await advanceTime(31_000);
  mockServer.onPost('/auth/request-code').reply(200, { requestId: 'request-2' });

  await pressButton('Resend code');
  await typeText('Code', '12345678');

  expect(listRequestBodies('/auth/verify')).toMatchObject([{ requestId: 'request-2' }]);
});

test('reopening the sheet continues at the code', async () => {
  await submitEmail();
  await pressButton('Close');

  fireEvent.press(screen.getAllByRole('button', { name: 'Sign in' })[0]!);

  expect(screen.getByLabelText('Code')).toBeOnTheScreen();
});
