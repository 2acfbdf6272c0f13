import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FitCell } from '@/planner/components/FitCell';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

const ENTRIES = [
  { label: 'Fits', fit: 'fit', isDaylight: true },
  { label: 'At night', fit: 'fit', isDaylight: false },
  { label: 'Doesn’t fit', fit: 'no_fit', isDaylight: true },
  { label: 'Not known', fit: 'unknown', isDaylight: true },
] as const;

export function FitLegend(): ReactNode {
  return (
    <Row aria-hidden style={styles.legend}>
      {ENTRIES.map(({ label, ...cell }) => (
        <View key={label} style={styles.entry}>
          <View style={styles.swatch}>
            <FitCell {...cell} height={14} />
          </View>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { flexDirection: 'row', width: 10 },
});
