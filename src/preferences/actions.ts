import type { Units } from '@/units/measurements';

import { selectChangedFields } from './changes';
import { type Limits, MAX_SAVED_BEACH_COUNT, type SavedBeach } from './model';
import { recordChange } from './queue';
import { getSavedBeachIds, userDataState } from './store';

const MAX_RECENT_BEACH_COUNT = 8;

/** Appends a beach to the saved list. Returns false, and changes nothing, when the list is full. */
export function saveBeach(beachId: string): boolean {
  if (getSavedBeachIds().includes(beachId)) return true;
  if (userDataState.savedBeaches.length >= MAX_SAVED_BEACH_COUNT) return false;
  recordChange(userDataState, { type: 'saveBeach', beachId });
  return true;
}

/** Removes a saved beach. Returns the function that restores it, with its position and alert. */
export function removeSavedBeach(beachId: string): () => void {
  const { ownerId, savedBeaches } = userDataState;
  const index = getSavedBeachIds().indexOf(beachId);
  const removedBeach = savedBeaches[index];
  if (removedBeach) recordChange(userDataState, { type: 'removeBeach', beachId });
  return () => {
    if (!removedBeach || userDataState.ownerId !== ownerId || getSavedBeachIds().includes(beachId)) return;
    const previousBeachId = getSavedBeachIds().slice(0, index).at(-1) ?? null;
    recordChange(userDataState, { type: 'saveBeach', beachId });
    moveSavedBeach(beachId, previousBeachId);
    updateAlert(beachId, removedBeach);
  };
}

/** Moves a saved beach directly after `previousBeachId`, or to the top for null. */
export function moveSavedBeach(beachId: string, previousBeachId: string | null): void {
  recordChange(userDataState, { type: 'moveBeach', beachId, previousBeachId });
}

// An update records only the fields that differ, so that it keeps another device's edits of the others.

export function updateAlert(beachId: string, alert: Partial<Omit<SavedBeach, 'beachId'>>): void {
  const savedBeach = userDataState.savedBeaches.find((beach) => beach.beachId === beachId);
  if (!savedBeach) return;
  recordChange(userDataState, {
    type: 'updateAlert',
    beachId,
    fields: selectChangedFields(savedBeach, alert),
  });
}

export function updateLimits(limits: Partial<Limits>): void {
  recordChange(userDataState, {
    type: 'updateLimits',
    fields: selectChangedFields(userDataState.limits, limits),
  });
}

export function updateUnits(units: Partial<Units>): void {
  recordChange(userDataState, {
    type: 'updateUnits',
    fields: selectChangedFields(userDataState.units, units),
  });
}

export function setCustomLimits(limits: Limits): void {
  userDataState.customLimits = { ...limits };
}

export function addRecentBeach(beachId: string): void {
  const otherIds = userDataState.recentBeachIds.filter((id) => id !== beachId);
  userDataState.recentBeachIds = [beachId, ...otherIds].slice(0, MAX_RECENT_BEACH_COUNT);
}

export function clearRecentBeaches(): void {
  userDataState.recentBeachIds = [];
}
