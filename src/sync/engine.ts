import { millisecondsInMinute } from 'date-fns/constants';
import { subscribeKey } from 'valtio/utils';

import { getBackoffDelayMs } from '@/live-updates/backoff';
import type { Section } from '@/preferences/model';
import { listQueueEntries } from '@/preferences/queue';

import { SECTIONS } from './documents';
import { type SyncContext, syncSection } from './syncSection';

/** Batches a burst of changes, such as a slider's, into one write. */
const DEBOUNCE_MS = 150;
/** Picks up other devices' changes when the socket is unavailable. */
const POLL_INTERVAL_MS = 5 * millisecondsInMinute;

export type SyncOutcome = 'succeeded' | 'failed';

type SyncEngineOptions = Omit<SyncContext, 'signal'> & { onOutcome: (outcome: SyncOutcome) => void };

export type SyncEngine = { requestSync: (sections?: Section[]) => void; stop: () => void };

/** Syncs `userData` with one member's account: at the start, after each change and on request. One run at a time. */
export function startSyncEngine({ onOutcome, ...options }: SyncEngineOptions): SyncEngine {
  const { userData } = options;
  const controller = new AbortController();
  const context = { ...options, signal: controller.signal };
  const dueSections = new Set<Section>();
  let runTimer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let failureCount = 0;

  function scheduleRun(delayMs: number): void {
    clearTimeout(runTimer);
    runTimer = setTimeout(syncDueSections, delayMs);
  }

  async function syncDueSections(): Promise<void> {
    const sections = [...dueSections];
    dueSections.clear();
    isRunning = true;
    const results = await Promise.allSettled(sections.map((section) => syncSection(context, section)));
    isRunning = false;
    if (controller.signal.aborted) return;

    const failedSections = sections.filter((_, index) => results[index]?.status === 'rejected');
    failedSections.forEach((section) => dueSections.add(section));
    failureCount = failedSections.length > 0 ? failureCount + 1 : 0;
    onOutcome(failureCount > 0 ? 'failed' : 'succeeded');
    if (dueSections.size > 0) scheduleRun(failureCount > 0 ? getBackoffDelayMs(failureCount) : DEBOUNCE_MS);
  }

  function requestSync(sections = SECTIONS): void {
    sections.forEach((section) => dueSections.add(section));
    if (!isRunning) scheduleRun(DEBOUNCE_MS);
  }

  const pollTimer = setInterval(() => requestSync(), POLL_INTERVAL_MS);
  const unsubscribe = subscribeKey(userData, 'lastChangeNumber', () =>
    requestSync(SECTIONS.filter((section) => listQueueEntries(userData, section).length > 0)),
  );

  function stop(): void {
    controller.abort();
    unsubscribe();
    clearTimeout(runTimer);
    clearInterval(pollTimer);
  }

  requestSync();
  return { requestSync, stop };
}
