import { proxy } from 'valtio';

import { createApiClient, getErrorStatus } from '@/api/client';
import type { Schemas } from '@/api/types';
import { assignOwner, markOwnerExpired, removeOwnerData } from '@/preferences/ownership';
import { userDataState } from '@/preferences/store';
import { showToast } from '@/ui/toast';

import { accountState, type Member, type Session } from './store';

// A function that awaits the server writes to the session that it started with, so a late reply cannot
// change a later session.

export type Credentials = Pick<Session, 'token' | 'member'>;

/** Returns to visitor mode. The data and the unsent changes stay on the device under their owner. */
function expireSession(refusedToken: string): void {
  if (accountState.session?.token !== refusedToken) return;
  accountState.session = null;
  markOwnerExpired(userDataState);
  showToast('You’ve been signed out. Your saved beaches are still on this phone.');
}

function createSession(apiUrl: string, { token, member }: Credentials): Session {
  const getToken = (): string => session.token;
  const api = createApiClient({ baseUrl: apiUrl, getToken, onUnauthorized: expireSession });
  const session: Session = proxy({ token, member, api, getToken });
  return session;
}

export function startSession(apiUrl: string, credentials: Credentials): void {
  if (accountState.session) accountState.tokensToRevoke.push(accountState.session.token);
  assignOwner(userDataState, credentials.member.id);
  accountState.session = createSession(apiUrl, credentials);
}

export async function renewSession(): Promise<void> {
  const { session } = accountState;
  if (!session) return;
  const { data } = await session.api.post<Schemas['AuthSession']>('/auth/refresh');
  session.token = data.token;
  session.member = data.member;
}

export async function reloadMember(): Promise<void> {
  const { session } = accountState;
  if (!session) return;
  session.member = (await session.api.get<Member>('/me')).data;
}

export function requireSession(): Session {
  if (!accountState.session) throw new Error('This action requires a session.');
  return accountState.session;
}

export async function updateFirstName(firstName: string): Promise<void> {
  const session = requireSession();
  const update: Schemas['MemberUpdate'] = { firstName };
  session.member = (await session.api.patch<Member>('/me', update)).data;
}

/** Removes the member's data from the device at once. The token is revoked when the server is reachable. */
export function signOut(memberId: string): void {
  if (accountState.session?.member.id === memberId) {
    accountState.tokensToRevoke.push(accountState.session.token);
    accountState.session = null;
  }
  removeOwnerData(userDataState, memberId);
}

export async function deleteAccount(): Promise<void> {
  const { api, member } = requireSession();
  await api.delete('/me');
  signOut(member.id);
}

/** Rejects, and keeps `token` for another attempt, unless the server revokes it or has done so already. */
export async function revokeToken(apiUrl: string, token: string): Promise<void> {
  try {
    await createApiClient({ baseUrl: apiUrl, getToken: () => token }).post('/auth/sign-out');
  } catch (error) {
    if (getErrorStatus(error) !== 401) throw error;
  }
  accountState.tokensToRevoke = accountState.tokensToRevoke.filter((otherToken) => otherToken !== token);
}
