import type { ReactNode } from 'react';

import type { Beach } from '@/catalog/beaches';
import { useMarineLife } from '@/marine-life/hooks/useMarineLife';
import { ScreenHeader } from '@/navigation/HeaderTitle';
import { ScreenFailure } from '@/readings/LoadFailure';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';

import { SightingList } from './SightingList';
import { SightingRowSkeleton } from './SightingRow';

export function MarineLifeScreen({ beach }: { beach: Beach }): ReactNode {
  const query = useMarineLife(beach.id);
  return (
    <>
      <ScreenHeader title="Marine life" subtitle={beach.name} />
      {query.data ? (
        <SightingList marineLife={query.data} timeZone={beach.timeZone} query={query} />
      ) : (
        <Screen>
          {query.isFetched ? (
            <ScreenFailure subject="marine life" query={query} />
          ) : (
            <>
              <Skeleton height={28} width="60%" />
              <SightingRowSkeleton />
              <SightingRowSkeleton />
              <SightingRowSkeleton />
            </>
          )}
        </Screen>
      )}
    </>
  );
}
