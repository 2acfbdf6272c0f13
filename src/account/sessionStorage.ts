import * as v from 'valibot';
import { type Snapshot, snapshot, subscribe } from 'valtio';

import type { SecureStoreService } from '@/platform/services';
import { markOwnerExpired } from '@/preferences/ownership';
import { userDataState } from '@/preferences/store';
import { showToast } from '@/ui/toast';

import { startSession } from './session';
import { accountState, createInitialAccountState } from './store';

const STORAGE_KEY = 'seaward.account';

const memberSchema = v.object({ id: v.string(), email: v.string(), firstName: v.nullable(v.string()) });

const storedAccountSchema = v.object({
  version: v.literal(1),
  credentials: v.nullable(v.object({ token: v.string(), member: memberSchema })),
  tokensToRevoke: v.array(v.string()),
});

type StoredAccount = v.InferOutput<typeof storedAccountSchema>;

const EMPTY_ACCOUNT: StoredAccount = { version: 1, credentials: null, tokensToRevoke: [] };

async function readAccount(secureStore: SecureStoreService): Promise<StoredAccount> {
  try {
    const text = await secureStore.getItem(STORAGE_KEY);
    return text === null ? EMPTY_ACCOUNT : v.parse(storedAccountSchema, JSON.parse(text));
  } catch {
    // Android cannot decrypt an item whose key was invalidated. Signing in again restores the session.
    return EMPTY_ACCOUNT;
  }
}

function writeAccount(secureStore: SecureStoreService, state: Snapshot<typeof accountState>): Promise<void> {
  const { session, tokensToRevoke } = state;
  if (!session && tokensToRevoke.length === 0) return secureStore.deleteItem(STORAGE_KEY);
  const credentials = session && { token: session.token, member: session.member };
  const account: StoredAccount = { version: 1, credentials, tokensToRevoke: [...tokensToRevoke] };
  return secureStore.setItem(STORAGE_KEY, JSON.stringify(account));
}

function restoreAccount(apiUrl: string, { credentials, tokensToRevoke }: StoredAccount): void {
  accountState.tokensToRevoke = [...tokensToRevoke];
  if (credentials?.member.id === userDataState.ownerId) {
    startSession(apiUrl, credentials);
  } else {
    markOwnerExpired(userDataState);
    // The iOS keychain survives a reinstall and the user data does not: this session is a leftover.
    if (credentials) accountState.tokensToRevoke.push(credentials.token);
  }
  accountState.isLoaded = true;
}

/** Loads the account state and keeps it in the secure store. Call it after the user data has loaded. */
export function persistAccount(secureStore: SecureStoreService, apiUrl: string): () => void {
  let isStopped = false;
  let stopWriting: (() => void) | undefined;
  let lastWrite = Promise.resolve();

  void readAccount(secureStore).then((account) => {
    if (isStopped) return;
    restoreAccount(apiUrl, account);
    stopWriting = subscribe(accountState, () => {
      const state = snapshot(accountState);
      lastWrite = lastWrite
        .then(() => writeAccount(secureStore, state))
        .catch(() => showToast('Couldn’t store your sign-in on this phone. You may need to sign in again.'));
    });
  });

  return () => {
    isStopped = true;
    stopWriting?.();
    Object.assign(accountState, createInitialAccountState());
  };
}
