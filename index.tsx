import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';

import { startCrashReports } from '@/platform/crashReports';
import { createNativeServices } from '@/platform/nativeServices';
import { Root } from '@/Root';

const { apiUrl, sentryDsn } = Constants.expoConfig?.extra ?? {};

startCrashReports(sentryDsn);

// The app hides the splash screen once stored user data has loaded.
void SplashScreen.preventAutoHideAsync();

const services = createNativeServices({ apiUrl, cacheScope: 'live' });

registerRootComponent(() => <Root services={services} />);
