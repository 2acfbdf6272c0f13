import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createNativeNotifications } from '@/platform/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  addPushTokenListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const system = jest.mocked(Notifications);
const isAndroid = Platform.OS === 'android';
const GRANTED = { status: 'granted', canAskAgain: true };

beforeEach(() => {
  jest.clearAllMocks();
  system.setNotificationChannelAsync.mockResolvedValue({ importance: 6 } as never);
  system.getPermissionsAsync.mockResolvedValue(GRANTED as never);
  system.requestPermissionsAsync.mockResolvedValue(GRANTED as never);
  system.getLastNotificationResponse.mockReturnValue(null);
});

test('reading the permission shows no prompt', async () => {
  system.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    canAskAgain: false,
    expires: 'never',
  } as never);

  expect(await createNativeNotifications().getPermission()).toEqual({ status: 'denied', canAskAgain: false });
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('Android alone has a channel by the time that the prompt shows', async () => {
  let channelIds: string[] | undefined;
  system.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = system.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return GRANTED as never;
  });

  await createNativeNotifications().requestPermission();

  expect(channelIds).toEqual(isAndroid ? ['morning-alerts'] : []);
});

test('a blocked channel counts as a denial on Android alone', async () => {
  system.setNotificationChannelAsync.mockResolvedValue({ importance: 2 } as never);

  expect((await createNativeNotifications().getPermission()).status).toBe(isAndroid ? 'denied' : 'granted');
});

test('the token is the native one, with its platform', async () => {
  system.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' } as never);

  expect(await createNativeNotifications().getToken()).toEqual({ token: 'abc', platform: Platform.OS });
});

test('a changed token reaches the listener', () => {
  const listener = jest.fn();
  createNativeNotifications().addTokenListener(listener);

  system.addPushTokenListener.mock.lastCall![0]({ type: Platform.OS, data: 'new' } as never);

  expect(listener).toHaveBeenCalledWith({ token: 'new', platform: Platform.OS });
});

test('deleting the token unregisters the phone from its push service', async () => {
  await createNativeNotifications().deleteToken();

  expect(system.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('a tap while the app runs reaches the listener', () => {
  const listener = jest.fn();
  createNativeNotifications().addTapListener(listener);

  system.addNotificationResponseReceivedListener.mock.lastCall![0]({} as never);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('the tap that launched the app is delivered once', () => {
  system.getLastNotificationResponse.mockReturnValue({} as never);
  system.clearLastNotificationResponse.mockImplementationOnce(() =>
    system.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();
  const notifications = createNativeNotifications();

  notifications.addTapListener(listener);
  notifications.addTapListener(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a push that arrives in the foreground is shown', async () => {
  createNativeNotifications();

  const behavior = await system.setNotificationHandler.mock.lastCall![0]!.handleNotification({} as never);

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('the settings link opens the system’s page for the app', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await createNativeNotifications().openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
