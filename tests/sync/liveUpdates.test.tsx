import { focusManager } from '@tanstack/react-query';
import { act, screen } from 'expo-router/testing-library';

import { userDataState } from '@/preferences/store';
import { ANA, renderAppAsMember } from '@/tests/support/account';
import { FakeWebSocket } from '@/tests/support/FakeWebSocket';
import { advanceTime } from '@/tests/support/interactions';
import { mockServer, renderApp } from '@/tests/support/renderApp';

const METRIC_UNITS = { temperatureUnit: 'celsius', lengthUnit: 'meters' };

async function setForeground(isFocused: boolean) {
  await act(async () => focusManager.setFocused(isFocused));
  await advanceTime();
}

afterEach(() => act(async () => focusManager.setFocused(true)));

test('a visitor with no beach open has no socket', async () => {
  await renderApp('/settings');

  expect(FakeWebSocket.instances).toEqual([]);
});

test.each([{ type: 'document_changed', document: 'settings', revision: 1 }, { type: 'authenticated' }])(
  'the $type event fetches another device’s change',
  async (event) => {
    const { account } = await renderAppAsMember('/settings');
    account.replaceDocument('/me/settings', METRIC_UNITS);

    FakeWebSocket.getLatest().receiveMessage(event);
    await advanceTime();

    expect(userDataState.units).toEqual(METRIC_UNITS);
  },
);

test('the socket closes in the background', async () => {
  await renderAppAsMember('/settings');

  await setForeground(false);

  expect(FakeWebSocket.getLatest().readyState).toBe(FakeWebSocket.CLOSED);
});

test('returning to the foreground fetches changes without the socket', async () => {
  const { account } = await renderAppAsMember('/settings');
  await setForeground(false);
  account.replaceDocument('/me/settings', METRIC_UNITS);

  await setForeground(true);

  expect(userDataState.units).toEqual(METRIC_UNITS);
});

test.each([
  [401, 'You’ve been signed out'],
  [200, ANA.email],
])('after the socket refuses the token, an HTTP %d shows %j', async (status, expectedText) => {
  await renderAppAsMember('/settings');
  mockServer.onGet('/me').reply(status, ANA);

  FakeWebSocket.getLatest().close(4401);
  await advanceTime();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
