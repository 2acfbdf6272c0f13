import { applyChange, type Change, getChangedSection, isEmptyChange } from './changes';
import { createDefaultPreferences, type Preferences, type Section } from './model';
import type { ChangeQueue, UserData } from './store';

function getOwnerQueue({ ownerId, queuesByOwnerId }: UserData): ChangeQueue | undefined {
  return ownerId === null ? undefined : queuesByOwnerId[ownerId];
}

/** The owner's unacknowledged changes to `section`, oldest first. */
export function listQueueEntries(userData: UserData, section: Section): ChangeQueue['entries'] {
  return getOwnerQueue(userData)?.entries.filter(({ change }) => getChangedSection(change) === section) ?? [];
}

/** Applies `change` at once and, when the data has an owner, queues it for that owner's account. */
export function recordChange(userData: UserData, change: Change): void {
  if (isEmptyChange(change)) return;
  applyChange(userData, change);
  const queue = getOwnerQueue(userData);
  if (!queue) return;
  // If the app ends after sending a change but before storing the counter, a plain increment would reuse
  // an acknowledged number, and the next change would be dropped. The clock keeps numbers rising.
  userData.lastChangeNumber = Math.max(userData.lastChangeNumber + 1, Date.now());
  queue.entries.push({ changeNumber: userData.lastChangeNumber, change });
}

/** Drops the changes that `serverValue` includes, and sets `section` to `serverValue` plus the remaining ones. */
export function rebaseSection<Name extends Section>(
  userData: UserData,
  section: Name,
  serverValue: Preferences[Name],
  lastAppliedChangeNumber: number,
): void {
  const queue = getOwnerQueue(userData);
  if (!queue) return;
  const remainingEntries = queue.entries.filter(
    ({ changeNumber, change }) =>
      getChangedSection(change) !== section || changeNumber > lastAppliedChangeNumber,
  );
  if (remainingEntries.length < queue.entries.length) queue.entries = remainingEntries;

  const rebased: Preferences = { ...createDefaultPreferences(), [section]: serverValue };
  listQueueEntries(userData, section).forEach(({ change }) => applyChange(rebased, change));
  // Assigning an equal value would still re-render the screens and rewrite the storage.
  if (JSON.stringify(rebased[section]) !== JSON.stringify(userData[section])) {
    Object.assign(userData, { [section]: rebased[section] });
  }
}
