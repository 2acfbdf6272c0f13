import { useEffect } from 'react';
import { subscribe, useSnapshot } from 'valtio';

import { useServices } from '@/platform/services';

import { openEventSocket } from './eventSocket';
import { dispatchLiveEvent, listSubscribedBeachIds, subscribedBeachIds } from './subscriptions';
import { useIsActive } from './useIsActive';

/**
 * Keeps the app's one socket open while the app is active and a member or a beach needs events.
 * `getToken` is null for a visitor. The socket reconnects when its identity changes.
 */
export function useEventSocket(getToken: (() => string) | null): void {
  const { apiUrl } = useServices();
  const isActive = useIsActive();
  const hasSubscriptions = useSnapshot(subscribedBeachIds, { sync: true }).length > 0;
  const shouldConnect = isActive && (getToken !== null || hasSubscriptions);

  useEffect(() => {
    if (!shouldConnect) return;
    const socket = openEventSocket({
      apiUrl,
      getToken: () => getToken?.() ?? null,
      getBeachIds: listSubscribedBeachIds,
      onEvent: dispatchLiveEvent,
    });
    const unsubscribe = subscribe(subscribedBeachIds, socket.sendSubscription);
    return () => {
      unsubscribe();
      socket.close();
    };
  }, [apiUrl, getToken, shouldConnect]);
}
