import type { AxiosInstance } from 'axios';

import { getErrorStatus } from '@/api/client';
import type { Section } from '@/preferences/model';
import { listQueueEntries, rebaseSection } from '@/preferences/queue';
import type { UserData } from '@/preferences/store';

import { DOCUMENT_FORMATS, type ServerDocuments } from './documents';

const MAX_ATTEMPT_COUNT = 5;

export type SyncContext = { userData: UserData; memberId: string; api: AxiosInstance; signal: AbortSignal };

/** Reads the server's document, replays the queued changes on it, and writes the result if there were any. */
async function exchangeDocument<Name extends Section>(
  { userData, memberId, api, signal }: SyncContext,
  section: Name,
): Promise<void> {
  const { name, decode, encode } = DOCUMENT_FORMATS[section];
  const deviceId = userData.queuesByOwnerId[memberId]?.deviceId;

  function adoptDocument(document: ServerDocuments[Name]): void {
    if (userData.ownerId !== memberId) throw new Error(`The data no longer belongs to member ${memberId}.`);
    rebaseSection(userData, section, decode(document), document.lastAppliedChangeNumber);
  }

  const { data: document } = await api.get<ServerDocuments[Name]>(`/me/${name}`, {
    params: { deviceId },
    signal,
  });
  adoptDocument(document);

  const changeNumber = listQueueEntries(userData, section).at(-1)?.changeNumber;
  if (changeNumber === undefined) return;
  const write = { baseRevision: document.revision, deviceId, changeNumber, value: encode(userData) };
  adoptDocument((await api.put<ServerDocuments[Name]>(`/me/${name}`, write, { signal })).data);
}

/** Brings `section` and its server document into agreement, starting over when another device writes first. */
export async function syncSection(context: SyncContext, section: Section): Promise<void> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await exchangeDocument(context, section);
    } catch (error) {
      if (getErrorStatus(error) !== 409 || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
