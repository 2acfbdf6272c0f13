import * as v from 'valibot';
import { proxy, type Snapshot, useSnapshot } from 'valtio';

import { persistStore } from '@/storage/persistStore';
import type { Units } from '@/units/measurements';

import { changeSchema } from './changes';
import { createDefaultPreferences, limitsSchema, preferencesSchema } from './model';

const changeQueueSchema = v.object({
  /** The name under which the server records the last change that it applied from this queue. */
  deviceId: v.string(),
  /** The changes that the server has not acknowledged, oldest first. */
  entries: v.array(v.object({ changeNumber: v.number(), change: changeSchema })),
});

const userDataSchema = v.object({
  ...preferencesSchema.entries,
  /** The user's own limits, kept while a preset is in use. */
  customLimits: v.nullable(limitsSchema),
  /** Most recent first. */
  recentBeachIds: v.array(v.string()),
  /** The id of the member whose data this is, or null for a visitor's. It outlives an expired session. */
  ownerId: v.optional(v.nullable(v.string()), null),
  queuesByOwnerId: v.optional(v.record(v.string(), changeQueueSchema), () => ({})),
  lastChangeNumber: v.optional(v.number(), 0),
});

export type ChangeQueue = v.InferOutput<typeof changeQueueSchema>;
export type UserData = v.InferOutput<typeof userDataSchema>;

export function createDefaultUserData(): UserData {
  return {
    ...createDefaultPreferences(),
    customLimits: null,
    recentBeachIds: [],
    ownerId: null,
    queuesByOwnerId: {},
    lastChangeNumber: 0,
  };
}

export const userDataState = proxy<UserData>(createDefaultUserData());

/** Loads the stored user data and keeps it stored. Resolves to the function that stops writing. */
export function persistUserData(): Promise<() => void> {
  return persistStore(userDataState, { key: 'seaward.userData', version: 1, schema: userDataSchema });
}

export function useUserData(): Snapshot<UserData> {
  return useSnapshot(userDataState);
}

export function useUnits(): Units {
  return useUserData().units;
}

export function getSavedBeachIds(): string[] {
  return userDataState.savedBeaches.map(({ beachId }) => beachId);
}

/** The number of the owner's changes that the server has not acknowledged. */
export function useUnsentChangeCount(): number {
  const { ownerId, queuesByOwnerId } = useUserData();
  return ownerId === null ? 0 : (queuesByOwnerId[ownerId]?.entries.length ?? 0);
}
