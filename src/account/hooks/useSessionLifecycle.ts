import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSnapshot } from 'valtio';

import { reloadMember, renewSession, revokeToken } from '@/account/session';
import { persistAccount } from '@/account/sessionStorage';
import { accountState, createMemberQueryKey } from '@/account/store';
import type { LiveEvent } from '@/live-updates/eventSocket';
import { addLiveEventListener } from '@/live-updates/subscriptions';
import { useEventSocket } from '@/live-updates/useEventSocket';
import { useIsActive } from '@/live-updates/useIsActive';
import { useServices } from '@/platform/services';

/** The handler for requests that run again each time the app becomes active. */
function ignoreFailure(): void {}

function handleLiveEvent({ type }: LiveEvent): void {
  // Only an HTTP 401 ends a session, so a refused token is confirmed with a request.
  if (type === 'authenticated' || type === 'member_changed' || type === 'token_refused') {
    reloadMember().catch(ignoreFailure);
  }
}

/** Restores, renews and revokes sessions, and authenticates the socket. Mount it once. */
export function useSessionLifecycle(): void {
  const { apiUrl, secureStore } = useServices();
  const queryClient = useQueryClient();
  const isActive = useIsActive();
  const { session, tokensToRevoke } = useSnapshot(accountState);
  const memberId = session?.member.id;
  const tokenToRevoke = tokensToRevoke[0];

  useEventSocket(session?.getToken ?? null);

  useEffect(() => persistAccount(secureStore, apiUrl), [secureStore, apiUrl]);

  useEffect(() => addLiveEventListener(handleLiveEvent), []);

  useEffect(() => {
    if (isActive && memberId) renewSession().catch(ignoreFailure);
  }, [isActive, memberId]);

  useEffect(() => {
    if (isActive && tokenToRevoke) revokeToken(apiUrl, tokenToRevoke).catch(ignoreFailure);
  }, [apiUrl, isActive, tokenToRevoke]);

  useEffect(() => {
    if (!memberId) return;
    return () => queryClient.removeQueries({ queryKey: createMemberQueryKey(memberId) });
  }, [memberId, queryClient]);
}
