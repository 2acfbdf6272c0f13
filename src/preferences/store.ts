import * as v from 'valibot';
import { proxy, type Snapshot, useSnapshot } from 'valtio';

import { persistStore } from '@/storage/persistStore';
import type { Units } from '@/units/measurements';

import { createDefaultPreferences, limitsSchema, preferencesSchema } from './model';

const userDataSchema = v.object({
  ...preferencesSchema.entries,
  /** The user's own limits, kept while a preset is in use. */
  customLimits: v.nullable(limitsSchema),
  /** Most recent first. */
  recentBeachIds: v.array(v.string()),
});

export type UserData = v.InferOutput<typeof userDataSchema>;

export function createDefaultUserData(): UserData {
  return { ...createDefaultPreferences(), customLimits: null, recentBeachIds: [] };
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
