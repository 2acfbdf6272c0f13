import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { accountState, useMember } from '@/account/store';
import { createBeachQueryKey } from '@/api/queryClient';
import { createTokenQueryKey, usePushRegistration } from '@/morning-alerts/hooks/usePushRegistration';
import { useServices } from '@/platform/services';
import { getSavedBeachIds } from '@/preferences/store';

/** Registers this phone for alerts and handles taps on them. Mount it once, after the navigator. */
export function PushNotifications(): ReactNode {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const memberId = useMember()?.id;

  usePushRegistration();

  useEffect(() => {
    if (!memberId) return;
    const removeListener = notifications.addTokenListener((token) =>
      queryClient.setQueryData(createTokenQueryKey(memberId), token),
    );
    return () => {
      removeListener();
      // The server drops the token with the session, but does not learn of every end of one at once.
      if (!accountState.session) notifications.deleteToken().catch(() => undefined);
    };
  }, [memberId, notifications, queryClient]);

  useEffect(
    () =>
      notifications.addTapListener(() => {
        if (router.canDismiss()) router.dismissAll();
        router.navigate('/');
        for (const beachId of getSavedBeachIds()) {
          void queryClient.invalidateQueries({ queryKey: createBeachQueryKey(beachId) });
        }
      }),
    [notifications, queryClient],
  );

  return null;
}
