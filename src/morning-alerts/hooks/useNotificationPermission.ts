import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { NotificationPermission } from '@/platform/notifications';
import { useServices } from '@/platform/services';

const QUERY_KEY = ['notification-permission'];

/** Undefined until the first read. It is read again on each return to the foreground. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: notifications.getPermission,
    refetchOnWindowFocus: 'always',
    refetchInterval: false,
  }).data;
}

/** Returns the function that shows the system prompt, if the system still allows one. */
export function usePermissionRequest(): () => void {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(QUERY_KEY, permission),
  });
  return () => mutate();
}
