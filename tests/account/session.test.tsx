import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from 'expo-router/testing-library';

import { reloadMember, signOut } from '@/account/session';
import { accountState } from '@/account/store';
import { saveBeach } from '@/preferences/actions';
import { createDefaultUserData, getSavedBeachIds, userDataState } from '@/preferences/store';
import {
  ANA,
  BEN,
  createCredentials,
  DOCUMENT_PATH_PATTERN,
  mockAccountServer,
  renderAppAsMember,
  signInAs,
} from '@/tests/support/account';
import { advanceTime } from '@/tests/support/interactions';
import { mockServer, renderApp } from '@/tests/support/renderApp';
import { createTestServices } from '@/tests/support/services';

const JONES_BEACH_ID = 'ny556753';
const WAILEA_BEACH_ID = 'hi278988';
const ANA_TOKEN = createCredentials(ANA).token;

async function restartApp({ unmount, services }: Awaited<ReturnType<typeof renderApp>>) {
  unmount();
  await advanceTime();
  Object.assign(userDataState, createDefaultUserData());
  await renderApp('/settings', services);
  await advanceTime();
}

function listRevocations() {
  return mockServer.history.post
    .filter(({ url }) => url === '/auth/sign-out')
    .map(({ headers }) => headers?.Authorization);
}

async function saveBeachAndSync() {
  await act(async () => saveBeach(JONES_BEACH_ID));
  await advanceTime();
}

test('a visitor calls no account route', async () => {
  await renderApp('/settings');

  await saveBeachAndSync();

  expect(mockServer.history.filter(({ url }) => /^\/(me|auth)/.test(url!))).toEqual([]);
});

test('the first screen does not wait for the secure store', async () => {
  const secureStore = { ...createTestServices().secureStore, getItem: () => new Promise<null>(() => {}) };

  await renderApp('/', { secureStore });

  expect(screen.getByText('No saved beaches yet')).toBeOnTheScreen();
});

test('an unreadable secure store leaves a visitor', async () => {
  const secureStore = {
    ...createTestServices().secureStore,
    getItem: () => Promise.reject(new Error('Key invalidated')),
  };

  await renderApp('/settings', { secureStore });

  expect(screen.getByText('Take your beaches with you')).toBeOnTheScreen();
});

test('the session survives a restart with its renewed token', async () => {
  mockServer.onPost('/auth/refresh').replyOnce(200, { token: 'renewed', member: ANA });
  const app = await renderAppAsMember('/settings');

  await restartApp(app);

  expect(accountState.session).toMatchObject({ token: 'renewed', member: ANA });
});

test('the token is kept out of ordinary storage', async () => {
  await renderAppAsMember('/settings');

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(entries)).not.toContain(ANA_TOKEN);
});

test('a session that the keychain kept through a reinstall is revoked, not restored', async () => {
  const app = await renderAppAsMember('/settings');
  await AsyncStorage.clear();

  await restartApp(app);

  expect(accountState.session).toBeNull();
  expect(listRevocations()).toEqual([`Bearer ${ANA_TOKEN}`]);
});

test('a sign-out made offline reaches the server after a restart', async () => {
  const app = await renderAppAsMember('/settings');
  mockServer.onPost('/auth/sign-out').networkErrorOnce().onPost('/auth/sign-out').reply(204);
  mockServer.onGet('/health').reply(200);
  await act(async () => signOut(ANA.id));
  await advanceTime();

  await restartApp(app);
  await advanceTime(10_000);

  expect(listRevocations()).toEqual([`Bearer ${ANA_TOKEN}`, `Bearer ${ANA_TOKEN}`]);
  expect(await app.services.secureStore.getItem('seaward.account')).toBeNull();
});

describe('after a 401', () => {
  beforeEach(async () => {
    await renderAppAsMember('/settings');
    mockServer.onGet(DOCUMENT_PATH_PATTERN).reply(401);
    await saveBeachAndSync();
  });

  test('the app is in visitor mode with the beaches still saved', () => {
    expect(screen.getByText('You’ve been signed out')).toBeOnTheScreen();
    expect(getSavedBeachIds()).toEqual([JONES_BEACH_ID]);
  });

  test('the same member’s sign-in sends the unsent change', async () => {
    const account = mockAccountServer();

    await signInAs(ANA);

    expect(account.getSavedBeachIds()).toEqual([JONES_BEACH_ID]);
  });

  test('another member’s account receives nothing', async () => {
    const account = mockAccountServer();

    await signInAs(BEN);

    expect(account.getSavedBeachIds()).toEqual([]);
    expect(getSavedBeachIds()).toEqual([]);
  });

  test('a beach saved as a visitor reaches the next member’s account', async () => {
    await act(async () => saveBeach(WAILEA_BEACH_ID));
    const account = mockAccountServer();

    await signInAs(BEN);

    expect(account.getSavedBeachIds()).toEqual([WAILEA_BEACH_ID]);
  });
});

test.each([401, 200])('a late %d for an earlier session leaves the next one alone', async (status) => {
  await renderAppAsMember('/settings');
  mockServer.onGet('/me').reply(() => new Promise((resolve) => setTimeout(resolve, 5000, [status, ANA])));
  reloadMember().catch(() => {});
  await act(async () => signOut(ANA.id));
  await signInAs(BEN);

  await advanceTime(5000);

  expect(accountState.session?.member).toEqual(BEN);
});
