import { nativeConnectivity } from './connectivity';
import { reportCrash } from './crashReports';
import { nativeDialogs } from './dialogs';
import { nativeLocation } from './location';
import { NativeTabNavigator } from './NativeTabNavigator';
import { nativeSecureStore } from './secureStore';
import type { Services } from './services';

export function createNativeServices(server: Pick<Services, 'apiUrl' | 'cacheScope'>): Services {
  return {
    ...server,
    location: nativeLocation,
    connectivity: nativeConnectivity,
    secureStore: nativeSecureStore,
    dialogs: nativeDialogs,
    reportCrash,
    TabNavigator: NativeTabNavigator,
  };
}
