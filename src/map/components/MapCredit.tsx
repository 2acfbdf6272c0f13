import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/Text';
import { radius, spacing, useColors } from '@/ui/theme';

/** Sits on the right, clear of the platform's own map logo. */
export function MapCredit(): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.credit, { backgroundColor: colors.card }]}>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.text}>
        Map: GSHHG, NOAA, GeoNames
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  credit: {
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    opacity: 0.9,
    pointerEvents: 'none',
  },
  text: { fontSize: 11 },
});
