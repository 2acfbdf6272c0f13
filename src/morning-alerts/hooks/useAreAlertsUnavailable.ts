import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/api/client';
import type { Schemas } from '@/api/types';

/** True once the server has said that it cannot send alerts. A failed request leaves it false. */
export function useAreAlertsUnavailable(): boolean {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['morning-alerts'],
    queryFn: async () => (await api.get<Schemas['AlertAvailability']>('/morning-alerts')).data,
  });
  return data?.isAvailable === false;
}
