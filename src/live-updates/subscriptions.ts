import { proxy } from 'valtio';

import type { LiveEvent } from './eventSocket';

/** The server's limit for one socket. */
const MAX_SUBSCRIBED_BEACH_COUNT = 20;

type LiveEventListener = (event: LiveEvent) => void;

const listeners = new Set<LiveEventListener>();

/** One entry for each subscription, oldest first, so a beach can occur more than once. */
export const subscribedBeachIds = proxy<string[]>([]);

/** Calls `listener` with each event of the socket. Returns the function that removes it. */
export function addLiveEventListener(listener: LiveEventListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function dispatchLiveEvent(event: LiveEvent): void {
  listeners.forEach((listener) => listener(event));
}

/** Requests the events of a beach. Returns the unsubscribe function. */
export function subscribeToBeach(beachId: string): () => void {
  subscribedBeachIds.push(beachId);
  return () => subscribedBeachIds.splice(subscribedBeachIds.lastIndexOf(beachId), 1);
}

/** The most recently subscribed beaches, up to the server's limit. */
export function listSubscribedBeachIds(): string[] {
  return [...new Set(subscribedBeachIds.toReversed())].slice(0, MAX_SUBSCRIBED_BEACH_COUNT);
}
