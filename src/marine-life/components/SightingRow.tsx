import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatPhotoCredit,
  formatReportCount,
  getDisplayName,
  type MarineSighting,
} from '@/marine-life/sightings';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { icons } from '@/ui/icons';
import { openWebPage } from '@/ui/openWebPage';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { SpeciesPicture } from './SpeciesPicture';

const PICTURE_SIZE = 88;

export function SightingRow({ sighting }: { sighting: MarineSighting }): ReactNode {
  const credit = formatPhotoCredit(sighting);
  return (
    <Touchable
      role="link"
      accessibilityHint="Opens the species page"
      onPress={() => openWebPage(sighting.sourceUrl)}
    >
      <Card>
        <View style={styles.row}>
          <SpeciesPicture sighting={sighting} size={PICTURE_SIZE} />
          <View style={styles.text}>
            <Text variant="heading" style={sighting.commonName === null && styles.scientificName}>
              {getDisplayName(sighting)}
            </Text>
            {sighting.commonName !== null && (
              <Text color="textSecondary" style={styles.scientificName}>
                {sighting.scientificName}
              </Text>
            )}
            <Text variant="label" style={styles.count}>
              {formatReportCount(sighting.count)}
            </Text>
          </View>
        </View>
        <View style={styles.row}>
          <Text variant="caption" color="textSecondary" style={styles.text}>
            {credit === null ? 'No openly licensed photo' : `Photo: ${credit}`}
          </Text>
          <Icon symbol={icons.externalLink} size={16} />
        </View>
      </Card>
    </Touchable>
  );
}

export function SightingRowSkeleton(): ReactNode {
  return (
    <Card>
      <View style={styles.row}>
        <Skeleton width={PICTURE_SIZE} height={PICTURE_SIZE} />
        <View style={[styles.text, styles.skeletonLines]}>
          <Skeleton height={18} width="80%" />
          <Skeleton height={14} width="60%" />
        </View>
      </View>
      <View style={styles.skeletonLines}>
        <Skeleton height={14} width="90%" />
        <Skeleton height={14} width="40%" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  scientificName: { fontStyle: 'italic' },
  count: { marginTop: spacing.xs },
  skeletonLines: { gap: spacing.sm },
});
