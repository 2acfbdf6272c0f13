import type { NativeStackNavigationOptions } from 'expo-router';
import { type ComponentType, createContext, use } from 'react';

import type { IconSymbol } from '@/ui/icons';

import type { MapViewProps } from './map/types';
import type { NotificationService } from './notifications';

export type Position = { latitude: number; longitude: number };

export type LocationService = {
  /** Shows the system prompt if needed, and resolves to whether access is granted. */
  requestPermission: () => Promise<boolean>;
  /** Takes one position fix. Rejects when the phone cannot provide one. */
  getPosition: () => Promise<Position>;
};

export type ConnectivityService = {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
};

export type SecureStoreService = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
};

export type Confirmation = { title: string; message: string; confirmLabel: string };

export type DialogService = {
  /** Asks before a destructive action, and resolves to whether the user confirmed it. */
  confirm: (confirmation: Confirmation) => Promise<boolean>;
  shareText: (text: string) => Promise<void>;
};

export type Tab = { routeName: string; title: string; icon: IconSymbol };

/** Everything that needs a phone. The entry point supplies it, and features read it with useServices. */
export type Services = {
  apiUrl: string;
  /** Separates the cached server replies of different data sources on one device. */
  cacheScope: string;
  location: LocationService;
  connectivity: ConnectivityService;
  secureStore: SecureStoreService;
  dialogs: DialogService;
  notifications: NotificationService;
  /** Reports an error that the error boundary caught. */
  reportCrash: (error: Error) => void;
  /** Null in an Android build without a Maps SDK key. */
  MapView: ComponentType<MapViewProps> | null;
  TabNavigator: ComponentType<{ tabs: Tab[] }>;
  /** Options that the stack navigator adds to every screen. */
  stackOptions?: NativeStackNavigationOptions;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider.');
  return services;
}
