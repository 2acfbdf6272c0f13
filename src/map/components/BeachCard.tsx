import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsOffline } from '@/api/connection';
import { type Beach, formatBeachLocation } from '@/catalog/beaches';
import { findReading } from '@/conditions/readings';
import { useUnits } from '@/preferences/store';
import { InlineFailure } from '@/readings/LoadFailure';
import { MeasuredValue } from '@/readings/MeasuredValue';
import { OpenMeteoCredit } from '@/readings/ReadingsFooter';
import { SourceProvenance } from '@/readings/SourceProvenance';
import { useSummary } from '@/summaries/hooks/useSummaries';
import { Icon } from '@/ui/Icon';
import { icons } from '@/ui/icons';
import { Row } from '@/ui/Row';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { measureTemperature } from '@/units/measurements';

import { BottomCard } from './BottomCard';

const SOURCE_LINE_HEIGHT = 18;
/** Under large text the names need more than this, and the temperature moves to its own line. */
const MIN_NAMES_WIDTH = 130;

/** The selected beach and its water temperature. Pressing it opens the beach. */
export function BeachCard({ beach, onClose }: { beach: Beach; onClose: () => void }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const units = useUnits();
  const isOffline = useIsOffline();
  const query = useSummary(beach.id);
  const reading = findReading(query.summary?.readings, 'water_temp');
  const temperature = measureTemperature(reading?.value ?? null, units);
  const isLoading = !temperature && query.isLoading;
  const hasFailed = !temperature && !isLoading && (query.isError || reading?.status === 'failed');

  return (
    <BottomCard onClose={onClose}>
      <Touchable style={styles.summary} onPress={() => router.push(`/beaches/${beach.id}`)}>
        <Row isSpread>
          <View style={{ flexGrow: 1, flexBasis: MIN_NAMES_WIDTH * fontScale }}>
            <Text variant="heading">{beach.name}</Text>
            <Text color="textSecondary">{formatBeachLocation(beach)}</Text>
          </View>
          {isLoading && <Skeleton width={60} height={30} />}
          {!isLoading && !hasFailed && <MeasuredValue measurement={temperature} size="value" />}
          <Icon symbol={icons.chevronRight} />
        </Row>
        {isLoading && <Skeleton width="70%" height={SOURCE_LINE_HEIGHT} />}
        <SourceProvenance of={reading} subject="Water" layout="line" />
      </Touchable>
      {hasFailed && isOffline && (
        <Text variant="caption" color="textSecondary">
          The water temperature loads when you’re back online.
        </Text>
      )}
      {hasFailed && !isOffline && <InlineFailure subject="the water temperature" query={query} />}
      {temperature && reading?.sourceId === 'open_meteo' && <OpenMeteoCredit />}
    </BottomCard>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.sm } });
