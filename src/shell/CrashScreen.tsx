import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useServices } from '@/platform/services';
import { clearCacheStorage } from '@/storage/cacheStorage';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { icons } from '@/ui/icons';
import { Screen } from '@/ui/Screen';

import { AppFrame } from './AppFrame';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { reportCrash } = useServices();
  useEffect(() => reportCrash(error), [error, reportCrash]);

  // A stored reply that a screen cannot render would crash it again. User data is stored separately.
  async function restart(): Promise<void> {
    await clearCacheStorage().catch(() => undefined);
    await retry();
  }

  return (
    <AppFrame>
      <Screen>
        <EmptyState
          icon={icons.warning}
          title="Something went wrong"
          message="Your saved beaches and limits are still on this phone."
        >
          <Button label="Try again" onPress={restart} />
        </EmptyState>
      </Screen>
    </AppFrame>
  );
}
