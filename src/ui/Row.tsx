import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from './theme';

/** Lays children out side by side, and wraps them when large text leaves no room. */
export function Row({ isSpread, style, ...props }: ViewProps & { isSpread?: boolean }): ReactNode {
  return <View style={[styles.row, isSpread && styles.spread, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  spread: { justifyContent: 'space-between' },
});
