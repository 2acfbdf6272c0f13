import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUnits } from '@/preferences/store';
import type { NearbyBeach } from '@/search/nearestBeaches';
import { ListSection } from '@/ui/ListSection';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { spacing } from '@/ui/theme';
import { formatMeasurement, measureDistance } from '@/units/measurements';

import { BeachList } from './BeachList';
import { BeachRow, beachRowStyles } from './BeachRow';
import { SectionHeader } from './SectionHeader';
import { SHORE_GLYPH_SIZE } from './ShoreGlyph';

const SKELETON_NAME_WIDTHS = ['62%', '48%', '70%', '55%', '66%', '44%'] as const;

export function NearbyBeachesSkeleton({ onCancel }: { onCancel: () => void }): ReactNode {
  return (
    <Screen contentContainerStyle={styles.skeletonScreen}>
      <SectionHeader
        title="Finding your location…"
        action={<TextButton label="Cancel" onPress={onCancel} />}
      />
      <ListSection>
        {SKELETON_NAME_WIDTHS.map((width) => (
          <View key={width} style={beachRowStyles.row}>
            <View style={styles.skeletonGlyph}>
              <Skeleton height={SHORE_GLYPH_SIZE} />
            </View>
            <View style={styles.skeletonText}>
              <Skeleton height={16} width={width} />
              <Skeleton height={14} width="36%" />
            </View>
          </View>
        ))}
      </ListSection>
    </Screen>
  );
}

type NearbyBeachesProps = { nearbyBeaches: NearbyBeach[]; onClose: () => void };

export function NearbyBeaches({ nearbyBeaches, onClose }: NearbyBeachesProps): ReactNode {
  const units = useUnits();
  return (
    <BeachList
      items={nearbyBeaches}
      header={
        <SectionHeader title="Nearest beaches" action={<TextButton label="Done" onPress={onClose} />} />
      }
      footer={
        <Text variant="caption" color="textSecondary" style={styles.footer}>
          Distances are in a straight line. Your location was used once, on this phone, and was not kept.
        </Text>
      }
      renderRow={({ beach, distanceMi }) => (
        <BeachRow beach={beach} distanceText={formatMeasurement(measureDistance(distanceMi, units))} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  skeletonScreen: { gap: 0 },
  skeletonGlyph: { width: SHORE_GLYPH_SIZE, borderRadius: SHORE_GLYPH_SIZE / 2, overflow: 'hidden' },
  skeletonText: { flex: 1, gap: spacing.sm, paddingVertical: 3 },
  footer: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
