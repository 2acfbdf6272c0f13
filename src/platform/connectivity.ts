import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService } from './services';

export const nativeConnectivity: ConnectivityService = {
  subscribe(listener) {
    // By default NetInfo probes a third-party host. The API client detects an unreachable server itself.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    // `isConnected` is null while the state is undetermined, which is not evidence of being offline.
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
