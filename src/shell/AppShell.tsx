import { type ReactNode, useEffect } from 'react';

import { ApiProvider } from '@/api/ApiProvider';
import { PushNotifications } from '@/morning-alerts/components/PushNotifications';
import { getSavedBeachIds } from '@/preferences/store';
import { AccountSync } from '@/sync/components/AccountSync';
import { startClock } from '@/time/clock';

import { AppFrame } from './AppFrame';
import { BackgroundTasks } from './BackgroundTasks';
import { RootStack } from './RootStack';
import { StoredDataGate } from './StoredDataGate';

/** Starts everything that outlives a screen, around the navigator. */
export function AppShell(): ReactNode {
  useEffect(() => startClock(), []);
  return (
    <AppFrame>
      <StoredDataGate>
        <ApiProvider getPinnedBeachIds={getSavedBeachIds}>
          <AccountSync />
          <RootStack />
          <PushNotifications />
          <BackgroundTasks />
        </ApiProvider>
      </StoredDataGate>
    </AppFrame>
  );
}
