import type { ReactNode } from 'react';

import { useIsOffline } from '@/api/connection';
import { Banner } from '@/ui/Banner';
import { icons } from '@/ui/icons';

/** Renders nothing while the server is reachable. */
export function OfflineBanner(): ReactNode {
  if (!useIsOffline()) return null;
  return <Banner icon={icons.offline} title="Offline" message="Values update when you’re back online." />;
}
