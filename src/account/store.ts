import type { AxiosInstance } from 'axios';
import { proxy, useSnapshot } from 'valtio';

import type { Schemas } from '@/api/types';

export type Member = Schemas['MemberProfile'];

/** One sign-in. `api` and `getToken` belong to it alone, and keep their identity while it lasts. */
export type Session = { token: string; member: Member; api: AxiosInstance; getToken: () => string };

type AccountState = {
  /** False until the secure store has been read, shortly after the first screen appears. */
  isLoaded: boolean;
  session: Session | null;
  /** Tokens of ended sessions that the server has yet to revoke. */
  tokensToRevoke: string[];
};

export function createInitialAccountState(): AccountState {
  return { isLoaded: false, session: null, tokensToRevoke: [] };
}

export const accountState = proxy(createInitialAccountState());

export function useIsSessionLoaded(): boolean {
  return useSnapshot(accountState).isLoaded;
}

/** The signed-in member, or null for a visitor. */
export function useMember(): Member | null {
  return useSnapshot(accountState).session?.member ?? null;
}

/** The client that sends the session's token and ends the session on a 401, or null for a visitor. */
export function useMemberApi(): AxiosInstance | null {
  return useSnapshot(accountState).session?.api ?? null;
}

/** Queries under this key stay in memory only, and are removed when the member's session ends. */
export function createMemberQueryKey(memberId: string, ...parts: string[]): string[] {
  return ['members', memberId, ...parts];
}
