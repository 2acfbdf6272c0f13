import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

export type NotificationPermission = {
  status: 'granted' | 'denied' | 'undetermined';
  /** Whether `requestPermission` shows the system prompt. Android shows it again after one denial. */
  canAskAgain: boolean;
};

export type PushToken = { token: string; platform: 'ios' | 'android' };

export type NotificationService = {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  openSettings: () => Promise<void>;
  /** The APNs or FCM token. Rejects when the phone cannot reach its push service. */
  getToken: () => Promise<PushToken>;
  /** Stops delivery to the current token. The next `getToken` registers again. */
  deleteToken: () => Promise<void>;
  /** Returns the unsubscribe function. `getToken` also calls the listener. */
  addTokenListener: (listener: (token: PushToken) => void) => () => void;
  /** Returns the unsubscribe function. A tap that launched the app calls `listener` at once. */
  addTapListener: (listener: () => void) => () => void;
};

/** Also `defaultChannel` in app.config.ts, which receives the pushes that name no channel. */
const ANDROID_CHANNEL_ID = 'morning-alerts';

/** Creates the Android channel, or reads the existing one. Resolves to whether the user has turned it off. */
async function checkChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Morning alerts',
    description: 'One notification on mornings when a beach fits your limits',
    importance: Notifications.AndroidImportance.HIGH,
  });
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** The channel comes first, because Android shows its prompt only once one exists. */
async function resolvePermission(
  querySystem: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<NotificationPermission> {
  if (await checkChannelBlocked()) return { status: 'denied', canAskAgain: false };
  const { status, canAskAgain } = await querySystem();
  return { status, canAskAgain };
}

function convertToken({ data }: Notifications.DevicePushToken): PushToken {
  return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}

function addTapListener(listener: () => void): () => void {
  function handleTap(): void {
    Notifications.clearLastNotificationResponse();
    listener();
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
  if (Notifications.getLastNotificationResponse()) handleTap();
  return () => subscription.remove();
}

export function createNativeNotifications(): NotificationService {
  // Without a handler, a push that arrives while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission: () => resolvePermission(Notifications.getPermissionsAsync),
    requestPermission: () => resolvePermission(Notifications.requestPermissionsAsync),
    openSettings: () => Linking.openSettings(),
    getToken: async () => convertToken(await Notifications.getDevicePushTokenAsync()),
    deleteToken: () => Notifications.unregisterForNotificationsAsync(),
    addTokenListener(listener) {
      const subscription = Notifications.addPushTokenListener((token) => listener(convertToken(token)));
      return () => subscription.remove();
    },
    addTapListener,
  };
}
