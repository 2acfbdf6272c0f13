import { nativeConnectivity } from './connectivity';
import { reportCrash } from './crashReports';
import { nativeDialogs } from './dialogs';
import { nativeLocation } from './location';
import { getNativeMapView } from './map/nativeMap';
import { NativeTabNavigator } from './NativeTabNavigator';
import { createNativeNotifications } from './notifications';
import { nativeSecureStore } from './secureStore';
import type { Services } from './services';

export function createNativeServices(server: Pick<Services, 'apiUrl' | 'cacheScope'>): Services {
  return {
    ...server,
    location: nativeLocation,
    connectivity: nativeConnectivity,
    secureStore: nativeSecureStore,
    dialogs: nativeDialogs,
    notifications: createNativeNotifications(),
    reportCrash,
    MapView: getNativeMapView(),
    TabNavigator: NativeTabNavigator,
  };
}
