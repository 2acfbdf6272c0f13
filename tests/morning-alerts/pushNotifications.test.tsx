import { act, screen } from 'expo-router/testing-library';

import { signOut } from '@/account/session';
import { ANA, BEN, signInAs } from '@/tests/support/account';
import { advanceTime, pressButton } from '@/tests/support/interactions';
import { mockServer, renderApp } from '@/tests/support/renderApp';

import { createFakeNotifications } from './fakeNotifications';
import {
  listRegisteredTokens,
  listRegistrations,
  renderWithAlert,
  returnToForeground,
  SHEET_URL,
} from './support';

test('a member’s phone is registered once', async () => {
  await renderWithAlert('/settings');

  expect(listRegistrations().map(({ data }) => JSON.parse(data))).toEqual([
    { token: 'first-token', platform: 'ios' },
  ]);
});

test('a visitor’s phone is never asked for a token', async () => {
  const notifications = createFakeNotifications('granted');

  await renderApp('/settings', { notifications });
  await advanceTime();

  expect(notifications.getToken).not.toHaveBeenCalled();
});

test('a changed token is registered', async () => {
  const { notifications } = await renderWithAlert('/');

  act(() =>
    notifications.device.tokenListeners.forEach((listener) => listener({ token: 'new', platform: 'ios' })),
  );
  await advanceTime();

  expect(listRegisteredTokens()).toEqual(['first-token', 'new']);
});

test('a withdrawn permission removes the registration', async () => {
  const { notifications } = await renderWithAlert('/');

  notifications.device.status = 'denied';
  await returnToForeground();

  expect(mockServer.history.delete.map(({ url }) => url)).toEqual(['/me/push-tokens']);
});

test('a restored permission registers the phone again', async () => {
  const { notifications } = await renderWithAlert('/');
  notifications.device.status = 'denied';
  await returnToForeground();
  mockServer.resetHistory();

  notifications.device.status = 'granted';
  await returnToForeground();

  expect(
    mockServer.history.filter(({ url }) => url === '/me/push-tokens').map(({ method }) => method),
  ).toEqual(['put']);
});

test('the next member on the phone registers it under their own session', async () => {
  await renderWithAlert('/');
  act(() => signOut(ANA.id));
  await advanceTime();

  await signInAs(BEN);

  expect(listRegistrations().at(-1)?.headers?.Authorization).toBe('Bearer token-member-ben');
});

test('signing out deletes the phone’s token', async () => {
  const { notifications } = await renderWithAlert('/');

  act(() => signOut(ANA.id));
  await advanceTime();

  expect(notifications.deleteToken).toHaveBeenCalledTimes(1);
});

test('a refused session deletes the phone’s token', async () => {
  const { notifications } = await renderWithAlert('/');
  mockServer.onPost('/auth/refresh').reply(401);

  await returnToForeground();

  expect(notifications.deleteToken).toHaveBeenCalledTimes(1);
});

test('a failed registration is shown until a retry succeeds', async () => {
  mockServer.onPut('/me/push-tokens').reply(429);
  await renderWithAlert('/settings');
  mockServer.onPut('/me/push-tokens').reply(204);

  await pressButton('Retry setting up this phone');

  expect(screen.queryByText('Couldn’t set up this phone')).toBeNull();
});

test('a token that could not be read is tried again after a minute', async () => {
  const notifications = createFakeNotifications('granted');
  notifications.getToken.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
  await renderWithAlert('/', notifications);
  expect(listRegisteredTokens()).toEqual([]);

  await advanceTime(60_000);
  await advanceTime();

  expect(listRegisteredTokens()).toEqual(['first-token']);
});

test.each(['/settings', SHEET_URL, '/'])('a tap opens Saved from %s', async (url) => {
  const { notifications, getPathname } = await renderWithAlert(url);

  act(() => notifications.device.tapListeners.forEach((listener) => listener()));
  await advanceTime();

  expect(getPathname()).toBe('/');
});

test('a tap requests the saved beaches again', async () => {
  const { notifications } = await renderWithAlert('/');
  mockServer.resetHistory();

  act(() => notifications.device.tapListeners.forEach((listener) => listener()));
  await advanceTime();

  expect(mockServer.history.get.map(({ url }) => url)).toContain('/beach-summaries');
});

test('a tap that launched the app opens Saved', async () => {
  const notifications = createFakeNotifications('granted');
  notifications.addTapListener = (listener) => {
    listener();
    return () => undefined;
  };

  const { getPathname } = await renderApp('/settings', { notifications });
  await advanceTime();

  expect(getPathname()).toBe('/');
});
