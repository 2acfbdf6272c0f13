import type { Schemas } from '@/api/types';
import { createDefaultPreferences } from '@/preferences/model';

type Write = { baseRevision: number; deviceId: string; changeNumber: number; value: unknown };
type StoredDocument = { revision: number; value: unknown; changeNumbersByDeviceId: Record<string, number> };
export type Reply = [status: number, body: unknown];

function createDocument(value: unknown): StoredDocument {
  return { revision: 0, value, changeNumbersByDeviceId: {} };
}

/** One member's documents, under the protocol of server/seaward/preferences/revisions.py. */
export class FakeAccountServer {
  private documents: Record<string, StoredDocument> = {
    '/me/saved-beaches': createDocument([]),
    '/me/limits': createDocument(createDefaultPreferences().limits),
    '/me/settings': createDocument(createDefaultPreferences().units),
  };

  readDocument(path: string, deviceId: string): Reply {
    const { revision, value, changeNumbersByDeviceId } = this.documents[path]!;
    const lastAppliedChangeNumber = changeNumbersByDeviceId[deviceId] ?? 0;
    return [200, JSON.parse(JSON.stringify({ revision, lastAppliedChangeNumber, updatedAt: null, value }))];
  }

  writeDocument(path: string, { baseRevision, deviceId, changeNumber, value }: Write): Reply {
    const document = this.documents[path]!;
    if (Array.isArray(value) && new Set(value.map(({ beachId }) => beachId)).size < value.length) {
      return [422, { code: 'invalid_request' }];
    }
    if (baseRevision !== document.revision) return [409, { code: 'revision_conflict' }];
    document.revision += 1;
    document.value = value;
    document.changeNumbersByDeviceId[deviceId] = changeNumber;
    return this.readDocument(path, deviceId);
  }

  /** Writes as a device that the test does not run. */
  replaceDocument(path: string, value: unknown) {
    const baseRevision = this.documents[path]!.revision;
    this.writeDocument(path, { baseRevision, deviceId: 'other', changeNumber: baseRevision + 1, value });
  }

  getSavedBeachIds() {
    return this.getPreferences().savedBeaches.map(({ beachId }) => beachId);
  }

  getPreferences() {
    const savedBeaches = this.documents['/me/saved-beaches']!.value as Schemas['SavedBeach'][];
    return {
      savedBeaches: savedBeaches.map(({ order: _order, ...beach }) => beach),
      limits: this.documents['/me/limits']!.value as Schemas['Limits'],
      units: this.documents['/me/settings']!.value as Schemas['UnitSettings'],
    };
  }
}
