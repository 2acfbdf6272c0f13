import { proxy, useSnapshot } from 'valtio';

type Connection = { isDeviceConnected: boolean; isServerReachable: boolean };

export const connectionState = proxy<Connection>({ isDeviceConnected: true, isServerReachable: true });

let lastReplyTime = 0;

export function setDeviceConnected(isConnected: boolean): void {
  // A regained network is assumed to reach the server until a request shows otherwise.
  if (isConnected && !connectionState.isDeviceConnected) connectionState.isServerReachable = true;
  connectionState.isDeviceConnected = isConnected;
}

export function recordReply(): void {
  lastReplyTime = Date.now();
  connectionState.isServerReachable = true;
}

/** Records a request that got no reply. If another was answered while it waited, the server is reachable. */
export function recordFailure(sendTime: number): void {
  const hasReplyArrivedSince = sendTime < lastReplyTime && lastReplyTime <= Date.now();
  if (!hasReplyArrivedSince) connectionState.isServerReachable = false;
}

/** An unreachable server counts as offline. */
export function useIsOffline(): boolean {
  const { isDeviceConnected, isServerReachable } = useSnapshot(connectionState);
  return !isDeviceConnected || !isServerReachable;
}
