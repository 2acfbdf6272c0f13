import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';

import { createNativeServices } from '@/platform/nativeServices';
import { Root } from '@/Root';

// The app hides the splash screen once stored user data has loaded.
void SplashScreen.preventAutoHideAsync();

const services = createNativeServices({ apiUrl: Constants.expoConfig?.extra?.apiUrl, cacheScope: 'live' });

registerRootComponent(() => <Root services={services} />);
