import { useEffect } from 'react';

import { useMember, useMemberApi } from '@/account/store';
import type { LiveEvent } from '@/live-updates/eventSocket';
import { addLiveEventListener } from '@/live-updates/subscriptions';
import { useIsActive } from '@/live-updates/useIsActive';
import { userDataState } from '@/preferences/store';
import { DOCUMENT_FORMATS, SECTIONS } from '@/sync/documents';
import { startSyncEngine } from '@/sync/engine';
import { setSyncEngine, setSyncOutcome, syncState } from '@/sync/store';

function handleLiveEvent(event: LiveEvent): void {
  // Changes made before the socket was authenticated produced no event for this device.
  if (event.type === 'authenticated') syncState.engine?.requestSync();
  if (event.type === 'document_changed') {
    syncState.engine?.requestSync(
      SECTIONS.filter((section) => DOCUMENT_FORMATS[section].name === event.document),
    );
  }
}

/** Runs one engine for each session. Mount it once. */
export function useSyncEngine(): void {
  const api = useMemberApi();
  const memberId = useMember()?.id;
  const isActive = useIsActive();

  useEffect(() => {
    if (!api || !memberId) return;
    const engine = startSyncEngine({ userData: userDataState, memberId, api, onOutcome: setSyncOutcome });
    setSyncEngine(engine);
    return () => {
      engine.stop();
      setSyncEngine(null);
    };
  }, [api, memberId]);

  useEffect(() => {
    if (isActive) syncState.engine?.requestSync();
  }, [isActive]);

  useEffect(() => addLiveEventListener(handleLiveEvent), []);
}
