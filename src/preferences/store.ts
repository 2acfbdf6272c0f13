import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';
import { proxy, type Snapshot, useSnapshot } from 'valtio';

import { persistStore } from '@/storage/persistStore';
import type { Units } from '@/units/measurements';

import { changeSchema } from './changes';
import { createDefaultPreferences, limitsSchema, preferencesSchema } from './model';

/** The server records the last `changeNumber` that it applied for each `deviceId`. */
const queueEntrySchema = v.object({ deviceId: v.string(), changeNumber: v.number(), change: changeSchema });

const storedUserDataSchema = v.object({
  ...preferencesSchema.entries,
  /** The user's own limits, kept while a preset is in use. */
  customLimits: v.nullable(limitsSchema),
  /** Most recent first. */
  recentBeachIds: v.array(v.string()),
  /** The id of the member whose data this is, or null for a visitor's. It outlives an expired session. */
  ownerId: v.optional(v.nullable(v.string()), null),
  /** The beaches that were saved when the owner's session expired. Null while it lasts, and for a visitor. */
  beachIdsAtExpiry: v.optional(v.nullable(v.array(v.string())), null),
  /** The changes that the server has not acknowledged, oldest first. */
  queuesByOwnerId: v.optional(v.record(v.string(), v.array(queueEntrySchema)), () => ({})),
  lastChangeNumber: v.optional(v.number(), 0),
});

export type QueueEntry = v.InferOutput<typeof queueEntrySchema>;
type StoredUserData = v.InferOutput<typeof storedUserDataSchema>;

export type UserData = StoredUserData & {
  /**
   * Labels new changes. It is never loaded from storage: after a crash, or on a phone restored from a
   * backup, the server may already have seen the next `lastChangeNumber` under the earlier id.
   */
  deviceId: string;
};

export function createDefaultUserData(): UserData {
  return {
    ...createDefaultPreferences(),
    customLimits: null,
    recentBeachIds: [],
    ownerId: null,
    beachIdsAtExpiry: null,
    queuesByOwnerId: {},
    lastChangeNumber: 0,
    deviceId: randomUUID(),
  };
}

export const userDataState = proxy<UserData>(createDefaultUserData());

/** Loads the stored user data and keeps it stored. Resolves to the function that stops writing. */
export function persistUserData(): Promise<() => void> {
  return persistStore<StoredUserData>(userDataState, {
    key: 'seaward.userData',
    version: 1,
    schema: storedUserDataSchema,
  });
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
  return ownerId === null ? 0 : (queuesByOwnerId[ownerId]?.length ?? 0);
}
