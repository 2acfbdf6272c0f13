import type { AxiosInstance } from 'axios';

import { getErrorStatus } from '@/api/client';
import type { Section } from '@/preferences/model';
import { acknowledgeChanges, listQueueEntries, rebaseSection, replayChanges } from '@/preferences/queue';
import type { UserData } from '@/preferences/store';

import { DOCUMENT_FORMATS, type ServerDocuments } from './documents';

const MAX_CONFLICT_COUNT = 5;

export type SyncContext = { userData: UserData; memberId: string; api: AxiosInstance; signal: AbortSignal };

/**
 * Reads the server's document and writes it back with the queued changes of the oldest device id. A write
 * holds one id's changes, because the server records it under one id.
 */
async function exchangeDocument<Name extends Section>(
  { userData, memberId, api, signal }: SyncContext,
  section: Name,
): Promise<void> {
  const { name, decode, encode } = DOCUMENT_FORMATS[section];
  const { deviceId } = listQueueEntries(userData, section)[0] ?? userData;

  function adoptDocument(document: ServerDocuments[Name]): void {
    if (userData.ownerId !== memberId) throw new Error(`The data no longer belongs to member ${memberId}.`);
    acknowledgeChanges(userData, section, deviceId, document.lastAppliedChangeNumber);
    rebaseSection(userData, section, decode(document));
  }

  const { data: document } = await api.get<ServerDocuments[Name]>(`/me/${name}`, {
    params: { deviceId },
    signal,
  });
  adoptDocument(document);

  const entries = listQueueEntries(userData, section).filter((entry) => entry.deviceId === deviceId);
  const changeNumber = entries.at(-1)?.changeNumber;
  if (changeNumber === undefined) return;
  const value = encode(replayChanges(section, decode(document), entries));
  const write = { baseRevision: document.revision, deviceId, changeNumber, value };
  adoptDocument((await api.put<ServerDocuments[Name]>(`/me/${name}`, write, { signal })).data);
}

/** Exchanges the document until no change to `section` is queued. A 409 means another device wrote first. */
export async function syncSection(context: SyncContext, section: Section): Promise<void> {
  let conflictCount = 0;
  do {
    try {
      await exchangeDocument(context, section);
    } catch (error) {
      conflictCount += 1;
      if (getErrorStatus(error) !== 409 || conflictCount === MAX_CONFLICT_COUNT) throw error;
    }
  } while (listQueueEntries(context.userData, section).length > 0);
}
