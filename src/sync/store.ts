import { proxy, ref } from 'valtio';

import type { SyncEngine, SyncOutcome } from './engine';

type SyncState = {
  engine: SyncEngine | null;
  /** The outcome of the last run. Null before the session's first one, and during a retry that the user asked for. */
  outcome: SyncOutcome | null;
};

export const syncState = proxy<SyncState>({ engine: null, outcome: null });

export function setSyncEngine(engine: SyncEngine | null): void {
  syncState.engine = engine && ref(engine);
  syncState.outcome = null;
}

export function setSyncOutcome(outcome: SyncOutcome): void {
  syncState.outcome = outcome;
}

export function retrySync(): void {
  syncState.outcome = null;
  syncState.engine?.requestSync();
}
