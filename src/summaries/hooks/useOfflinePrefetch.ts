import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import { useApi } from '@/api/client';
import { useIsOffline } from '@/api/connection';
import { findBeach } from '@/catalog/beaches';
import { useUserData } from '@/preferences/store';
import { prefetchBeaches } from '@/summaries/prefetchBeaches';

const PASS_INTERVAL_MS = 15 * millisecondsInMinute;

/**
 * Keeps the screens of saved beaches stored for offline use. A pass is a query, so it repeats on its
 * interval and on return to the foreground, and a changed key aborts it and starts the next.
 */
export function useOfflinePrefetch(): void {
  const api = useApi();
  const isOffline = useIsOffline();
  const savedIds = useUserData().savedBeaches.map(({ beachId }) => beachId);
  const beachIds = isOffline ? [] : savedIds;

  useQuery({
    queryKey: ['offline-prefetch', beachIds],
    async queryFn({ client, signal }) {
      await prefetchBeaches(client, api, beachIds.filter(findBeach), signal);
      return null;
    },
    enabled: beachIds.length > 0,
    staleTime: PASS_INTERVAL_MS,
    refetchInterval: PASS_INTERVAL_MS,
    gcTime: 0,
    notifyOnChangeProps: [],
  });
}
