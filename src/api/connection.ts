import { proxy, useSnapshot } from 'valtio';

type Connection = { isDeviceConnected: boolean; isServerReachable: boolean };

export const connectionState = proxy<Connection>({ isDeviceConnected: true, isServerReachable: true });

export function setDeviceConnected(isConnected: boolean): void {
  // A regained network is assumed to reach the server until a request shows otherwise.
  if (isConnected && !connectionState.isDeviceConnected) connectionState.isServerReachable = true;
  connectionState.isDeviceConnected = isConnected;
}

export function setServerReachable(isReachable: boolean): void {
  connectionState.isServerReachable = isReachable;
}

/** An unreachable server counts as offline. */
export function useIsOffline(): boolean {
  const { isDeviceConnected, isServerReachable } = useSnapshot(connectionState);
  return !isDeviceConnected || !isServerReachable;
}
