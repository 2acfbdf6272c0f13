import { skipToken, useQuery } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { millisecondsInMinute } from 'date-fns/constants';

import { createMemberQueryKey, useMember, useMemberApi } from '@/account/store';
import type { Schemas } from '@/api/types';
import type { NotificationService } from '@/platform/notifications';
import { useServices } from '@/platform/services';

import { useNotificationPermission } from './useNotificationPermission';

/** Both steps are idempotent. They repeat on foreground, on reconnect, and each minute after a failure. */
const REPEAT_OPTIONS = {
  staleTime: 0,
  refetchOnMount: false,
  refetchInterval: ({ state }: { state: { status: string } }) =>
    state.status === 'error' && millisecondsInMinute,
} as const;

export function createTokenQueryKey(memberId: string): string[] {
  return createMemberQueryKey(memberId, 'push-token');
}

/** Stores `token` as the session's device, or removes the device for null. */
async function writeRegistration(
  api: AxiosInstance,
  notifications: NotificationService,
  token: Schemas['PushTokenRegistration'] | null,
): Promise<null> {
  // On foreground this runs before a changed permission renders, and must not race the opposite request.
  const { status } = await notifications.getPermission();
  if (token && status === 'granted') await api.put('/me/push-tokens', token);
  if (!token && status === 'denied') await api.delete('/me/push-tokens');
  return null;
}

type PushRegistration = { hasFailed: boolean; isFetching: boolean; retry: () => void };

/** Keeps the server's record of this phone in step with its permission and its token. */
export function usePushRegistration(): PushRegistration {
  const { notifications } = useServices();
  const api = useMemberApi();
  const memberId = useMember()?.id ?? '';
  const status = useNotificationPermission()?.status;

  const tokenQuery = useQuery({
    ...REPEAT_OPTIONS,
    queryKey: createTokenQueryKey(memberId),
    queryFn: api && status === 'granted' ? notifications.getToken : skipToken,
  });
  const token = status === 'granted' ? (tokenQuery.data ?? null) : null;
  const registrationQuery = useQuery({
    ...REPEAT_OPTIONS,
    queryKey: createMemberQueryKey(memberId, 'push-registration', token?.token ?? ''),
    queryFn:
      api && (token || status === 'denied') ? () => writeRegistration(api, notifications, token) : skipToken,
  });

  const currentStep = token ? registrationQuery : tokenQuery;
  return {
    hasFailed: status === 'granted' && currentStep.isError,
    isFetching: currentStep.isFetching,
    retry: () => void currentStep.refetch(),
  };
}
