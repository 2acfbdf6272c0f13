import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/platform/services';

import { ApiContext, createApiClient } from './client';
import { setDeviceConnected, useIsOffline } from './connection';
import { createQueryClient } from './queryClient';

const PROBE_INTERVAL_MS = 10_000;

type ApiProviderProps = {
  /** The beaches whose cached replies are evicted last. */
  getPinnedBeachIds: () => string[];
  children: ReactNode;
};

/** Provides the public client and the query cache, and refetches on reconnect and on foreground. */
export function ApiProvider({ getPinnedBeachIds, children }: ApiProviderProps): ReactNode {
  const { apiUrl, cacheScope, connectivity } = useServices();
  const [api] = useState(() => createApiClient({ baseUrl: apiUrl }));
  const [queryClient] = useState(() => createQueryClient({ cacheScope, getPinnedBeachIds }));
  const isOffline = useIsOffline();

  useEffect(() => connectivity.subscribe(setDeviceConnected), [connectivity]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    onlineManager.setOnline(!isOffline);
    if (!isOffline) return;
    // The client records the outcome of every request, so a successful probe marks the server reachable.
    const timer = setInterval(() => api.get('/health').catch(() => undefined), PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api, isOffline]);

  return (
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
}
