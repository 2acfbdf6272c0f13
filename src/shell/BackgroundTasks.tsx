import type { ReactNode } from 'react';

import { useOfflinePrefetch } from '@/summaries/hooks/useOfflinePrefetch';

/** Hooks that run beside the navigator, in a component of their own so that they never re-render it. */
export function BackgroundTasks(): ReactNode {
  useOfflinePrefetch();
  return null;
}
