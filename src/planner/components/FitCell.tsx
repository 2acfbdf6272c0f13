import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Fit } from '@/planner/fit';
import { Icon } from '@/ui/Icon';
import { icons } from '@/ui/icons';
import { useColors } from '@/ui/theme';

const MIN_CHECKED_HEIGHT = 20;
const NIGHT_OPACITY = 0.45;
const NO_FIT_HEIGHT_RATIO = 0.36;

type FitCellProps = { fit: Fit; isDaylight: boolean; height: number };

/** One hour: a full block if it fits, a low bar if it does not, a dashed outline if it is unknown. */
export const FitCell = memo(function FitCell({ fit, isDaylight, height }: FitCellProps): ReactNode {
  const colors = useColors();
  const shape = { height, borderRadius: Math.max(3, height / 4) };
  if (fit === 'unknown') {
    return <View style={[styles.cell, styles.unknown, shape, { borderColor: colors.textSecondary }]} />;
  }
  if (fit === 'no_fit') {
    const barHeight = Math.round(height * NO_FIT_HEIGHT_RATIO);
    return <View style={[styles.cell, shape, { height: barHeight, backgroundColor: colors.noFit }]} />;
  }
  return (
    <View
      style={[styles.cell, shape, { backgroundColor: colors.fit, opacity: isDaylight ? 1 : NIGHT_OPACITY }]}
    >
      {height >= MIN_CHECKED_HEIGHT && <Icon symbol={icons.check} size={14} color="onAccent" />}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  unknown: { borderWidth: 1, borderStyle: 'dashed', opacity: 0.6 },
});
