import { type ReactNode, useEffect } from 'react';

import { ApiProvider } from '@/api/ApiProvider';
import { getSavedBeachIds } from '@/preferences/store';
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
          <RootStack />
          <BackgroundTasks />
        </ApiProvider>
      </StoredDataGate>
    </AppFrame>
  );
}
