import { type Change, listChangesFromDefaults } from './changes';
import { recordChange } from './queue';
import { createDefaultUserData, type UserData } from './store';

/** Returns the visible data to a new visitor's. The queues, and what labels their entries, remain. */
function resetToVisitor(userData: UserData): void {
  const { queuesByOwnerId, lastChangeNumber, deviceId } = userData;
  Object.assign(userData, { ...createDefaultUserData(), queuesByOwnerId, lastChangeNumber, deviceId });
}

/** What no account owns: all of a visitor's data, or the beaches saved since the owner's session expired. */
function listVisitorChanges(userData: UserData): Change[] {
  const { ownerId, beachIdsAtExpiry, savedBeaches } = userData;
  if (ownerId === null) return listChangesFromDefaults(userData);
  if (beachIdsAtExpiry === null) return [];
  return savedBeaches
    .filter(({ beachId }) => !beachIdsAtExpiry.includes(beachId))
    .map(({ beachId }) => ({ type: 'saveBeach', beachId }));
}

/**
 * Gives the device to the member who signed in, and queues the visitor's data for merging. Another
 * member's data is removed from view, and that member's queue waits for their next sign-in.
 */
export function assignOwner(userData: UserData, memberId: string): void {
  if (userData.ownerId !== memberId) {
    const visitorChanges = listVisitorChanges(userData);
    if (userData.ownerId !== null) resetToVisitor(userData);
    userData.ownerId = memberId;
    visitorChanges.forEach((change) => recordChange(userData, change));
  }
  userData.beachIdsAtExpiry = null;
}

/** Records that the owner's session has ended without a sign-out. The data stays theirs. */
export function markOwnerExpired(userData: UserData): void {
  if (userData.ownerId === null) return;
  userData.beachIdsAtExpiry ??= userData.savedBeaches.map(({ beachId }) => beachId);
}

/** Removes a member's data and unsent changes from the device. */
export function removeOwnerData(userData: UserData, memberId: string): void {
  delete userData.queuesByOwnerId[memberId];
  if (userData.ownerId === memberId) resetToVisitor(userData);
}
