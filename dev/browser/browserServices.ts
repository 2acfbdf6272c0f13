import type { NativeStackNavigationOptions } from 'expo-router';

import { nativeLocation } from '@/platform/location';
import type { ConnectivityService, DialogService, SecureStoreService, Services } from '@/platform/services';
import { spacing } from '@/ui/theme';
import { showToast } from '@/ui/toast';

import { BrowserTabNavigator } from './BrowserTabNavigator';
import { createBrowserNotifications } from './notifications';
import { BrowserMapView } from '../map/BrowserMapView';

const connectivity: ConnectivityService = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

const secureStore: SecureStoreService = {
  getItem: async (key) => localStorage.getItem(`dev.secureStore.${key}`),
  setItem: async (key, value) => localStorage.setItem(`dev.secureStore.${key}`, value),
  deleteItem: async (key) => localStorage.removeItem(`dev.secureStore.${key}`),
};

const dialogs: DialogService = {
  confirm: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    showToast('Copied to the clipboard.');
  },
};

/** Native headers inset their buttons; the browser's header needs these styles to do the same. */
const stackOptions = {
  headerLeftContainerStyle: { paddingStart: spacing.lg },
  headerRightContainerStyle: { paddingEnd: spacing.lg },
  headerTitleContainerStyle: { maxWidth: '100%', marginHorizontal: 0 },
} as NativeStackNavigationOptions;

export function createBrowserServices(server: Pick<Services, 'apiUrl' | 'cacheScope'>): Services {
  return {
    ...server,
    // expo-location implements the same calls on the browser's Geolocation API.
    location: nativeLocation,
    connectivity,
    secureStore,
    dialogs,
    notifications: createBrowserNotifications(server.apiUrl),
    reportCrash: console.error,
    MapView: BrowserMapView,
    TabNavigator: BrowserTabNavigator,
    stackOptions,
  };
}
