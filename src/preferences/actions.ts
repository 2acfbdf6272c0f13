import type { Units } from '@/units/measurements';

import { DEFAULT_ALERT_TIME, type Limits, MAX_SAVED_BEACH_COUNT, type SavedBeach } from './model';
import { getSavedBeachIds, userDataState } from './store';

const MAX_RECENT_BEACH_COUNT = 8;

/** Appends a beach to the saved list. Returns false, and changes nothing, when the list is full. */
export function saveBeach(beachId: string): boolean {
  if (getSavedBeachIds().includes(beachId)) return true;
  if (userDataState.savedBeaches.length >= MAX_SAVED_BEACH_COUNT) return false;
  userDataState.savedBeaches.push({ beachId, alertEnabled: false, alertLocalTime: DEFAULT_ALERT_TIME });
  return true;
}

/** Removes a saved beach. Returns the function that restores it, with its position and alert. */
export function removeSavedBeach(beachId: string): () => void {
  const index = getSavedBeachIds().indexOf(beachId);
  const [removedBeach] = index === -1 ? [] : userDataState.savedBeaches.splice(index, 1);
  return () => {
    if (!removedBeach || getSavedBeachIds().includes(beachId)) return;
    userDataState.savedBeaches.splice(index, 0, removedBeach);
  };
}

/** Moves a saved beach directly after `previousBeachId`, or to the top for null. */
export function moveSavedBeach(beachId: string, previousBeachId: string | null): void {
  const movedBeaches = userDataState.savedBeaches.filter((beach) => beach.beachId === beachId);
  const otherBeaches = userDataState.savedBeaches.filter((beach) => beach.beachId !== beachId);
  const index = otherBeaches.findIndex((beach) => beach.beachId === previousBeachId) + 1;
  userDataState.savedBeaches = otherBeaches.toSpliced(index, 0, ...movedBeaches);
}

export function updateAlert(beachId: string, alert: Partial<Omit<SavedBeach, 'beachId'>>): void {
  const savedBeach = userDataState.savedBeaches.find((beach) => beach.beachId === beachId);
  if (savedBeach) Object.assign(savedBeach, alert);
}

export function updateLimits(limits: Partial<Limits>): void {
  Object.assign(userDataState.limits, limits);
}

export function setCustomLimits(limits: Limits): void {
  userDataState.customLimits = { ...limits };
}

export function updateUnits(units: Partial<Units>): void {
  Object.assign(userDataState.units, units);
}

export function addRecentBeach(beachId: string): void {
  const otherIds = userDataState.recentBeachIds.filter((id) => id !== beachId);
  userDataState.recentBeachIds = [beachId, ...otherIds].slice(0, MAX_RECENT_BEACH_COUNT);
}

export function clearRecentBeaches(): void {
  userDataState.recentBeachIds = [];
}
