import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Beach } from '@/catalog/beaches';
import { useMarineLife } from '@/marine-life/hooks/useMarineLife';
import {
  formatPastYearsTitle,
  formatPhotoCredit,
  formatReportCount,
  formatReportPeriod,
  getDisplayName,
  type MarineLife,
} from '@/marine-life/sightings';
import { InlineFailure } from '@/readings/LoadFailure';
import { useNow } from '@/time/clock';
import { Card, CardHeader } from '@/ui/Card';
import type { IconSymbol } from '@/ui/icons';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { spacing } from '@/ui/theme';

import { MarineLifeSource } from './MarineLifeSource';
import { SpeciesPicture } from './SpeciesPicture';

const MARINE_LIFE_ICON: IconSymbol = { ios: 'fish', android: 'scuba_diving' };
const PREVIEW_COUNT = 3;
const PICTURE_SIZE = 74;

export function MarineLifeCard({ beach }: { beach: Beach }): ReactNode {
  const query = useMarineLife(beach.id);
  const seeAllButton = (
    <TextButton
      label="See all"
      aria-label="See all marine life"
      onPress={() => router.push(`/beaches/${beach.id}/marine-life`)}
    />
  );
  return (
    <Card testID="marine-life-card">
      <CardHeader icon={MARINE_LIFE_ICON} title="Marine life" accessory={query.data && seeAllButton} />
      {query.data && <MarineLifePreview marineLife={query.data} timeZone={beach.timeZone} />}
      {!query.data && query.isFetched && <InlineFailure subject="marine life" query={query} />}
      {!query.data && !query.isFetched && <MarineLifeSkeleton />}
    </Card>
  );
}

function MarineLifeSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={22} width="70%" />
      {Array.from({ length: PREVIEW_COUNT }, (_, index) => (
        <View key={index} style={styles.sighting}>
          <Skeleton height={PICTURE_SIZE} width={PICTURE_SIZE} />
          <View style={[styles.text, styles.skeletonLines]}>
            <Skeleton height={16} width="70%" />
            <Skeleton height={14} width="40%" />
          </View>
        </View>
      ))}
      <Skeleton height={24} width="60%" />
    </>
  );
}

type MarineLifePreviewProps = { marineLife: MarineLife; timeZone: string };

function MarineLifePreview({ marineLife, timeZone }: MarineLifePreviewProps): ReactNode {
  const period = formatReportPeriod(marineLife, useNow(), timeZone);
  const speciesCount = marineLife.thisMonth.length;
  const sightings = speciesCount > 0 ? marineLife.thisMonth : (marineLife.pastYears ?? []);
  return (
    <>
      <Text variant="heading">
        {speciesCount > 0 ? `Reported nearby ${period}` : `No reports nearby ${period}`}
      </Text>
      {speciesCount === 0 && sightings.length > 0 && (
        <Text color="textSecondary">{formatPastYearsTitle(marineLife)}</Text>
      )}
      {sightings.slice(0, PREVIEW_COUNT).map((sighting) => (
        <View key={sighting.taxonId} accessible style={styles.sighting}>
          <SpeciesPicture sighting={sighting} size={PICTURE_SIZE} />
          <View style={styles.text}>
            <Text variant="label">{getDisplayName(sighting)}</Text>
            <Text variant="caption">{formatReportCount(sighting.count)}</Text>
            <Text variant="caption" color="textSecondary">
              {formatPhotoCredit(sighting) ?? 'No openly licensed photo'}
            </Text>
          </View>
        </View>
      ))}
      <MarineLifeSource marineLife={marineLife} />
    </>
  );
}

const styles = StyleSheet.create({
  sighting: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  text: { flex: 1 },
  skeletonLines: { gap: spacing.sm },
});
