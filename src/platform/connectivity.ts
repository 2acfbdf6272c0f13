import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { ConnectivityService } from './services';

export const nativeConnectivity: ConnectivityService = {
  subscribe(listener) {
    // By default NetInfo probes a third-party host. The API client detects an unreachable server itself.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    // `isConnected` is null while the state is undetermined, which is not evidence of being offline.
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
    // iOS does not deliver network changes to a suspended app.
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
