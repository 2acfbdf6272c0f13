import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Beach } from '@/catalog/beaches';
import { useMarineLife } from '@/marine-life/hooks/useMarineLife';
import { ScreenHeader } from '@/navigation/HeaderTitle';
import { ScreenFailure } from '@/readings/LoadFailure';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';
import { spacing } from '@/ui/theme';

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
            <ScreenFailure subject="the species list" query={query} />
          ) : (
            <>
              <View style={styles.headerSkeleton}>
                <Skeleton height={26} width="60%" />
                <Skeleton height={18} width="50%" />
              </View>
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

const styles = StyleSheet.create({ headerSkeleton: { gap: spacing.sm, paddingHorizontal: spacing.xs } });
