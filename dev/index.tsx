import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Services } from '@/platform/services';
import { Root } from '@/Root';

import { SampleDataFrame } from './SampleDataFrame';
import { standInPushToken } from './standInPushToken';

const API_PORT = 8000;
const hasRealProviders = process.env.EXPO_PUBLIC_REAL_PROVIDERS === '1';
const cacheScope = hasRealProviders ? 'live' : 'sample';

// The inline requires keep each platform from evaluating the other's modules.
/* eslint-disable @typescript-eslint/no-require-imports */
function createServices(): Services {
  if (Platform.OS === 'web') {
    // End-to-end tests run their own API on a free port, and store its address under this key.
    const apiUrl = localStorage.getItem('dev.apiUrl') ?? `http://${location.hostname}:${API_PORT}`;
    return require('./browser/browserServices').createBrowserServices({ apiUrl, cacheScope });
  }
  // The phone loaded its bundle from the development machine, which also runs the API.
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0];
  const apiUrl = `http://${hostname}:${API_PORT}`;
  const native: Services = require('@/platform/nativeServices').createNativeServices({ apiUrl, cacheScope });
  return { ...native, notifications: { ...native.notifications, ...standInPushToken } };
}

const services = createServices();

registerRootComponent(() => {
  const app = <Root services={services} />;
  return hasRealProviders ? app : <SampleDataFrame>{app}</SampleDataFrame>;
});
