import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type MapRegion, REGIONS } from '@/map/regions';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { spacing } from '@/ui/theme';

import { BottomCard, BottomCardHeader } from './BottomCard';

type RegionCardProps = { onSelect: (region: MapRegion) => void; onClose: () => void };

export function RegionCard({ onSelect, onClose }: RegionCardProps): ReactNode {
  return (
    <BottomCard onClose={onClose}>
      <BottomCardHeader title="Go to a region" onClose={onClose} />
      <Row style={styles.regions}>
        {REGIONS.map((region) => (
          <Button
            key={region.name}
            label={region.name}
            variant="secondary"
            size="small"
            style={styles.region}
            onPress={() => onSelect(region)}
          />
        ))}
      </Row>
    </BottomCard>
  );
}

const styles = StyleSheet.create({
  regions: { rowGap: spacing.sm, marginTop: spacing.xs },
  region: { flexGrow: 1, flexShrink: 1 },
});
