import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/ui/Skeleton';

/** Stands in for a card's value and source line. `height` is that of the loaded content. */
export function ReadingSkeleton({ height }: { height: number }): ReactNode {
  return (
    <View role="progressbar" aria-label="Loading" style={[styles.column, { height }]}>
      <Skeleton height={44} width="35%" />
      <Skeleton height={16} width="70%" />
    </View>
  );
}

const styles = StyleSheet.create({ column: { justifyContent: 'space-between', paddingVertical: 4 } });
