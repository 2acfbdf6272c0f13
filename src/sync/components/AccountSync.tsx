import type { ReactNode } from 'react';

import { useSessionLifecycle } from '@/account/hooks/useSessionLifecycle';
import { useSyncEngine } from '@/sync/hooks/useSyncEngine';

/** Runs the session, sync and live updates. It draws nothing, so no screen waits for it. */
export function AccountSync(): ReactNode {
  useSessionLifecycle();
  useSyncEngine();
  return null;
}
