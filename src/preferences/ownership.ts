import { listChangesFromDefaults } from './changes';
import { recordChange } from './queue';
import { createDefaultUserData, type UserData } from './store';

/** Returns the visible data to a new visitor's. The queues, and the counter that numbers them, remain. */
function resetToVisitor(userData: UserData): void {
  const { queuesByOwnerId, lastChangeNumber } = userData;
  Object.assign(userData, { ...createDefaultUserData(), queuesByOwnerId, lastChangeNumber });
}

/**
 * Gives the device's data to the member who signed in. A visitor's data is queued for merging. Another
 * member's data is removed from view, and that member's queue waits for their next sign-in.
 */
export function assignOwner(userData: UserData, memberId: string, newDeviceId: string): void {
  if (userData.ownerId !== null && userData.ownerId !== memberId) resetToVisitor(userData);
  const visitorChanges = userData.ownerId === null ? listChangesFromDefaults(userData) : [];

  // A queue with entries keeps its device id, by which the server recognizes changes that it has applied.
  if (!userData.queuesByOwnerId[memberId]?.entries.length) {
    userData.queuesByOwnerId[memberId] = { deviceId: newDeviceId, entries: [] };
  }
  userData.ownerId = memberId;
  visitorChanges.forEach((change) => recordChange(userData, change));
}

/** Removes a member's data and unsent changes from the device. */
export function removeOwnerData(userData: UserData, memberId: string): void {
  delete userData.queuesByOwnerId[memberId];
  if (userData.ownerId === memberId) resetToVisitor(userData);
}
