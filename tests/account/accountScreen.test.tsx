import { act, fireEvent, screen } from 'expo-router/testing-library';

import { saveBeach } from '@/preferences/actions';
import { getSavedBeachIds } from '@/preferences/store';
import { ANA, DOCUMENT_PATH_PATTERN, mockAccountServer, renderAppAsMember } from '@/tests/support/account';
import { advanceTime, pressButton } from '@/tests/support/interactions';
import { mockServer, renderApp } from '@/tests/support/renderApp';

async function openAccount() {
  const result = await renderAppAsMember('/settings');
  await act(async () => saveBeach('ny556753'));
  await pressButton(/Manage account/);
  return result;
}

async function makeUnsentChange() {
  mockServer.onPut(DOCUMENT_PATH_PATTERN).reply(500);
  await act(async () => saveBeach('ny962496'));
  await advanceTime();
}

test('a visitor cannot stay on the account screen', async () => {
  const { getPathname } = await renderApp('/account');
  await advanceTime();

  expect(getPathname()).toBe('/');
});

test('signing out removes the account’s beaches and returns to Settings', async () => {
  const { getPathname } = await openAccount();

  await pressButton('Sign out');

  expect(getSavedBeachIds()).toEqual([]);
  expect(getPathname()).toBe('/settings');
});

test('signing out with unsent changes warns, and cancelling keeps them', async () => {
  const { services } = await openAccount();
  await makeUnsentChange();
  jest.mocked(services.dialogs.confirm).mockResolvedValue(false);

  await pressButton('Sign out');

  expect(services.dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Some changes haven’t synced' }),
  );
  expect(getSavedBeachIds()).toHaveLength(2);
});

test('a failed sync can be retried', async () => {
  const { account } = await openAccount();
  await makeUnsentChange();
  mockAccountServer(account);

  await pressButton('Retry sync');

  expect(screen.getByText('Synced')).toBeOnTheScreen();
});

test('a changed first name shows on the account screen', async () => {
  await openAccount();
  mockServer.onPatch('/me').reply(200, { ...ANA, firstName: 'Anita' });

  await pressButton('Change first name');
  fireEvent.changeText(screen.getByLabelText('First name'), 'Anita');
  await pressButton('Save');

  expect(screen.getByText('Anita')).toBeOnTheScreen();
});

test('deleting the account clears the device', async () => {
  await openAccount();
  mockServer.onDelete('/me').reply(204);

  await pressButton('Delete account');

  expect(getSavedBeachIds()).toEqual([]);
  expect(screen.getByText('Take your beaches with you')).toBeOnTheScreen();
});

test('a failed deletion says so and keeps the data', async () => {
  await openAccount();
  mockServer.onDelete('/me').reply(500);

  await pressButton('Delete account');

  expect(screen.getByText(/Couldn’t delete your account/)).toBeOnTheScreen();
  expect(getSavedBeachIds()).toHaveLength(1);
});
