import type { UseQueryResult } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import { createBeachQuery, useScreenQuery } from '@/api/beachQuery';
import { useApi } from '@/api/client';
import type { MarineLife } from '@/marine-life/sightings';

export function useMarineLife(beachId: string): UseQueryResult<MarineLife> {
  return useScreenQuery({
    ...createBeachQuery(useApi(), beachId, 'marine-life'),
    staleTime: millisecondsInHour,
    refetchInterval: millisecondsInHour,
  });
}
