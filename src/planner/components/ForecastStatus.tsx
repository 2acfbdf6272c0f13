import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '@/api/connection';
import { findStaleTime, type NamedSeries } from '@/planner/sources';
import { joinWords } from '@/planner/words';
import { InlineFailure } from '@/readings/LoadFailure';
import { OfflineBanner } from '@/readings/OfflineBanner';
import { useNow } from '@/time/clock';
import { formatAge } from '@/time/durations';
import { getZoneSuffix } from '@/time/localTime';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { icons } from '@/ui/icons';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

type ForecastStatusProps = { query: UseQueryResult; namedSeries: NamedSeries[]; timeZone: string };

/** What to know before reading a forecast: it is offline, stale, partly missing, or in another time zone. */
export function ForecastStatus({ query, namedSeries, timeZone }: ForecastStatusProps): ReactNode {
  const now = useNow();
  const isOffline = useIsOffline();
  const staleTime = findStaleTime(namedSeries, now);
  const zoneSuffix = getZoneSuffix(now, timeZone);
  const failedNames = namedSeries.filter(({ series }) => series.status === 'failed').map(({ name }) => name);
  const failedSubject = query.isError ? 'a newer forecast' : joinWords(failedNames, 'or');
  return (
    <>
      <OfflineBanner />
      {staleTime !== null && (
        <Banner
          icon={icons.clock}
          title="Stale forecast"
          message={`From ${formatAge(staleTime, now)}. Conditions may have changed.`}
        />
      )}
      {!isOffline && failedSubject !== '' && (
        <Card>
          <InlineFailure subject={failedSubject} query={query} />
        </Card>
      )}
      {zoneSuffix !== '' && (
        <Text variant="caption" color="textSecondary" style={styles.zone}>
          Times are local to the beach ({zoneSuffix.trim()}).
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ zone: { paddingHorizontal: spacing.xs } });
