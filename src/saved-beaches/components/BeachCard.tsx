import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '@/api/connection';
import { type Beach, formatBeachLocation } from '@/catalog/beaches';
import { findReading } from '@/conditions/readings';
import { useUnits } from '@/preferences/store';
import { InlineFailure } from '@/readings/LoadFailure';
import { createRowActionProps } from '@/saved-beaches/listActions';
import { useIsCheckingNotices, useSummary } from '@/summaries/hooks/useSummaries';
import { hasUnansweredSource } from '@/summaries/summary';
import { Card } from '@/ui/Card';
import { playImpactHaptic } from '@/ui/haptics';
import { Row } from '@/ui/Row';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { measureHeight, measureTemperature } from '@/units/measurements';

import { RowOutlook, RowOutlookSkeleton } from './RowOutlook';
import { RowSources } from './RowSources';
import { RowValue } from './RowValue';

/** A press this long starts a drag, and no longer opens the beach. */
export const LONG_PRESS_DELAY_MS = 300;

/** A longer name takes the card's full width, above the values. */
const MAX_INLINE_NAME_LENGTH = 32;

function LoadingLines(): ReactNode {
  return (
    <>
      <RowOutlookSkeleton />
      <View style={styles.sourceSkeleton}>
        <Skeleton height={10} width="70%" />
      </View>
    </>
  );
}

export function BeachCard({ beach, isDisabled }: { beach: Beach; isDisabled: boolean }): ReactNode {
  const units = useUnits();
  const isOffline = useIsOffline();
  const query = useSummary(beach.id);
  const { summary, isLoading } = query;
  const isCheckingNotices = useIsCheckingNotices([query]);
  const waterTemp = findReading(summary?.readings, 'water_temp');
  const waveHeight = findReading(summary?.readings, 'wave_height');
  const hasFailed = !isLoading && !isOffline && (!summary || hasUnansweredSource(summary));

  return (
    <Card testID={`saved-beach-${beach.id}`} style={styles.card}>
      <Touchable
        style={styles.content}
        disabled={isDisabled}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onLongPress={playImpactHaptic}
        onPress={() => router.push(`/beaches/${beach.id}`)}
        {...createRowActionProps(beach.id)}
      >
        <Row style={styles.header}>
          <View style={[styles.names, beach.name.length > MAX_INLINE_NAME_LENGTH && styles.longNames]}>
            <Text variant="heading">{beach.name}</Text>
            <Text color="textSecondary">{formatBeachLocation(beach)}</Text>
          </View>
          <Row style={styles.values}>
            <RowValue
              label="Water"
              reading={waterTemp}
              measurement={measureTemperature(waterTemp?.value ?? null, units)}
              isLoading={isLoading}
            />
            <RowValue
              label="Waves"
              reading={waveHeight}
              measurement={measureHeight(waveHeight?.value ?? null, units)}
              isLoading={isLoading}
            />
          </Row>
        </Row>
        {summary && <RowOutlook beach={beach} summary={summary} isCheckingNotices={isCheckingNotices} />}
        <RowSources waterTemp={waterTemp} waveHeight={waveHeight} />
        {!summary && isLoading && <LoadingLines />}
        {!summary && !isLoading && isOffline && (
          <Text color="textSecondary" style={styles.offlineNote}>
            Loads when you’re back online.
          </Text>
        )}
      </Touchable>
      {hasFailed && (
        <View style={styles.failure}>
          <InlineFailure subject={summary ? 'some values' : 'this beach'} query={query} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  content: { padding: spacing.lg, paddingVertical: spacing.md, gap: 2 },
  header: { alignItems: 'flex-start', justifyContent: 'flex-end' },
  // The values move to a line of their own when they would leave the name less than this share.
  names: { flexGrow: 1, flexBasis: '32%', gap: 2, paddingTop: 2 },
  longNames: { flexBasis: '100%' },
  values: { alignItems: 'flex-start', justifyContent: 'flex-end', columnGap: 14, maxWidth: '100%' },
  sourceSkeleton: { height: 18, justifyContent: 'center' },
  offlineNote: { marginTop: spacing.sm },
  failure: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
