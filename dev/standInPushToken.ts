import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { NotificationService } from '@/platform/notifications';

const STORAGE_KEY = 'dev.pushToken';

/** Replaces APNs and FCM, which need credentials. The dev server logs the pushes to this token. */
export const standInPushToken: Pick<NotificationService, 'getToken' | 'deleteToken' | 'addTokenListener'> = {
  async getToken() {
    const token = (await AsyncStorage.getItem(STORAGE_KEY)) ?? `dev-${Math.random().toString(36).slice(2)}`;
    await AsyncStorage.setItem(STORAGE_KEY, token);
    return { token, platform: Platform.OS === 'android' ? 'android' : 'ios' };
  },
  deleteToken: () => AsyncStorage.removeItem(STORAGE_KEY),
  addTokenListener: () => () => {},
};
