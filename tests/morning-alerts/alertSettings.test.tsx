import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Switch } from 'react-native';

import { getAllBeaches } from '@/catalog/beaches';
import { saveBeach, updateAlert } from '@/preferences/actions';
import { renderAppAsMember } from '@/tests/support/account';
import { advanceTime, pressButton } from '@/tests/support/interactions';
import { mockServer, renderApp } from '@/tests/support/renderApp';

import { createFakeNotifications } from './fakeNotifications';
import {
  JONES_BEACH_ID,
  renderWithAlert,
  returnToForeground,
  setSwitch,
  SHEET_URL,
  WAIKIKI_BEACH_ID,
} from './support';

test('a visitor is told what signing in adds, and has no switch', async () => {
  await renderApp(SHEET_URL);
  await advanceTime();

  expect(screen.getByText('Alerts need an account. Signing in adds:')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Alert me')).toBeNull();
});

test('switching on the alert of an unsaved beach saves it to the account', async () => {
  const { account } = await renderAppAsMember(SHEET_URL);

  await setSwitch('Alert me', true);

  expect(account.getPreferences().savedBeaches).toEqual([
    { beachId: JONES_BEACH_ID, alertEnabled: true, alertLocalTime: '06:00' },
  ]);
});

test('permission is requested only when an alert is switched on', async () => {
  const { services } = await renderAppAsMember(SHEET_URL);
  expect(services.notifications.requestPermission).not.toHaveBeenCalled();

  await setSwitch('Alert me', true);

  expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('a step of the slider moves the time by 15 minutes', async () => {
  const { account } = await renderWithAlert(SHEET_URL);

  fireEvent(screen.getByLabelText('Alert time'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await advanceTime();

  expect(account.getPreferences().savedBeaches[0]?.alertLocalTime).toBe('06:15');
});

test('the sheet leads to the limits that the alert uses', async () => {
  const { getPathname } = await renderAppAsMember(SHEET_URL);

  await pressButton(/^Your limits/);

  expect(getPathname()).toBe('/limits');
});

test('a denial at the prompt links to the system’s settings', async () => {
  const notifications = createFakeNotifications();
  notifications.device.promptAnswer = 'denied';
  await renderAppAsMember(SHEET_URL, { notifications });
  await setSwitch('Alert me', true);

  fireEvent.press(screen.getByRole('link', { name: 'Open settings' }));

  expect(notifications.openSettings).toHaveBeenCalledTimes(1);
});

test('a later denial shows on return to the foreground', async () => {
  const { notifications } = await renderWithAlert('/settings');
  expect(screen.queryByText('Notifications are off')).toBeNull();

  notifications.device.status = 'denied';
  await returnToForeground();

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

test('a phone that was never asked offers the prompt for an alert from another device', async () => {
  await renderWithAlert('/settings', createFakeNotifications('undetermined'));

  await pressButton('Allow notifications');

  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('a server without a gateway makes alerts unavailable', async () => {
  mockServer.onGet('/morning-alerts').reply(200, { isAvailable: false });

  await renderAppAsMember(SHEET_URL);

  expect(screen.getByText('Morning alerts are unavailable')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Switch).props.disabled).toBe(true);
});

test('Settings labels each time with its beach’s zone', async () => {
  await renderWithAlert('/settings');

  act(() => {
    saveBeach(WAIKIKI_BEACH_ID);
    updateAlert(WAIKIKI_BEACH_ID, { alertEnabled: true, alertLocalTime: '07:30' });
  });
  await advanceTime();

  expect(screen.getByText('6:00 AM EDT')).toBeOnTheScreen();
  expect(screen.getByText('7:30 AM HST')).toBeOnTheScreen();
});

test('Settings switches an alert off in place', async () => {
  const { account } = await renderWithAlert('/settings');

  await setSwitch(/^Morning alert for Jones/, false);

  expect(account.getPreferences().savedBeaches[0]?.alertEnabled).toBe(false);
});

test('Settings shows a long list of beaches on request', async () => {
  await renderAppAsMember('/settings');
  act(() =>
    getAllBeaches()
      .slice(0, 8)
      .forEach(({ id }) => saveBeach(id)),
  );
  await advanceTime();

  await pressButton('Show all 8 beaches');

  expect(screen.getAllByLabelText(/^Morning alert for/)).toHaveLength(8);
});

test('the Beach screen shows the alert’s time and opens its sheet', async () => {
  const { getPathname } = await renderWithAlert(`/beaches/${JONES_BEACH_ID}`);

  await pressButton(/On · 6:00 AM EDT/);

  expect(getPathname()).toBe(SHEET_URL);
});
