import { NativeTabNavigator } from '@/platform/NativeTabNavigator';
import type { Services } from '@/platform/services';
import { createFakeNotifications } from '@/tests/morning-alerts/fakeNotifications';

export function createTestServices(overrides: Partial<Services> = {}): Services {
  const secureItems = new Map<string, string>();
  return {
    apiUrl: 'https://api.seaward.test',
    cacheScope: 'test',
    location: {
      requestPermission: jest.fn(async () => true),
      getPosition: jest.fn(async () => ({ latitude: 40.59, longitude: -73.51 })),
    },
    connectivity: { subscribe: () => () => {} },
    secureStore: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
      deleteItem: async (key) => void secureItems.delete(key),
    },
    dialogs: { confirm: jest.fn(async () => true), shareText: jest.fn(async () => {}) },
    notifications: createFakeNotifications(),
    reportCrash: jest.fn(),
    MapView: null,
    TabNavigator: NativeTabNavigator,
    ...overrides,
  };
}
