import { deepClone } from 'valtio/utils';

import { applyChange, type Change, getChangedSection, isEmptyChange } from './changes';
import { createDefaultPreferences, type Preferences, type Section } from './model';
import type { QueueEntry, UserData } from './store';

function getOwnerQueue({ ownerId, queuesByOwnerId }: UserData): QueueEntry[] {
  return ownerId === null ? [] : (queuesByOwnerId[ownerId] ?? []);
}

function setOwnerQueue({ ownerId, queuesByOwnerId }: UserData, entries: QueueEntry[]): void {
  if (ownerId !== null) queuesByOwnerId[ownerId] = entries;
}

/** The owner's unacknowledged changes to `section`, oldest first. */
export function listQueueEntries(userData: UserData, section: Section): QueueEntry[] {
  return getOwnerQueue(userData).filter(({ change }) => getChangedSection(change) === section);
}

/** Applies `change` at once and, when the data has an owner, queues it for that owner's account. */
export function recordChange(userData: UserData, change: Change): void {
  if (isEmptyChange(change)) return;
  applyChange(userData, change);
  if (userData.ownerId === null) return;
  userData.lastChangeNumber += 1;
  const entry = { deviceId: userData.deviceId, changeNumber: userData.lastChangeNumber, change };
  setOwnerQueue(userData, [...getOwnerQueue(userData), entry]);
}

/** Drops the changes to `section` that the server has applied: those of `deviceId` up to `changeNumber`. */
export function acknowledgeChanges(
  userData: UserData,
  section: Section,
  deviceId: string,
  changeNumber: number,
): void {
  const isApplied = (entry: QueueEntry): boolean =>
    getChangedSection(entry.change) === section &&
    entry.deviceId === deviceId &&
    entry.changeNumber <= changeNumber;
  const queue = getOwnerQueue(userData);
  if (queue.some(isApplied))
    setOwnerQueue(
      userData,
      queue.filter((entry) => !isApplied(entry)),
    );
}

/** Preferences whose `section` is a copy of `serverValue` with `entries` applied. */
export function replayChanges<Name extends Section>(
  section: Name,
  serverValue: Preferences[Name],
  entries: QueueEntry[],
): Preferences {
  const preferences = { ...createDefaultPreferences(), [section]: deepClone(serverValue) };
  entries.forEach(({ change }) => applyChange(preferences, change));
  return preferences;
}

/** Sets `section` to `serverValue` plus the changes that are still queued. */
export function rebaseSection<Name extends Section>(
  userData: UserData,
  section: Name,
  serverValue: Preferences[Name],
): void {
  const value = replayChanges(section, serverValue, listQueueEntries(userData, section))[section];
  // Assigning an equal value would still re-render the screens and rewrite the storage.
  if (JSON.stringify(value) !== JSON.stringify(userData[section]))
    Object.assign(userData, { [section]: value });
}
