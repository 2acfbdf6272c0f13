import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { findMaximum } from '@/planner/valueRange';
import { useColors } from '@/ui/theme';

import { BAR_GAP, BAR_WIDTH, COLUMN_WIDTH, PLOT_HEIGHT } from './chartLayout';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = PLOT_HEIGHT - 6;
/** Keeps the scale above 0 when the limit and every value are 0. */
const MIN_SCALE_MAXIMUM = 1;

// The React Compiler does not memoize the items of a list, and a slider step changes few of them.
const BarShape = memo(function BarShape({
  height,
  isExcluded,
}: {
  height: number;
  isExcluded: boolean;
}): ReactNode {
  const colors = useColors();
  const fill = isExcluded
    ? { backgroundColor: colors.textSecondary }
    : { backgroundColor: colors.fit, opacity: 0.32 };
  return <View style={[styles.bar, fill, { height }]} />;
});

export type Bar = { value: number | null; isExcluded: boolean };

type LimitBarsProps = { bars: Bar[]; limit: number };

/** One bar per hour under a dashed line at `limit`. An unknown value has no bar. */
export function LimitBars({ bars, limit }: LimitBarsProps): ReactNode {
  const colors = useColors();
  const scaleMaximum = Math.max(findMaximum(bars.map(({ value }) => value)) ?? 0, limit, MIN_SCALE_MAXIMUM);
  const getHeight = (value: number): number =>
    MIN_BAR_HEIGHT + (value / scaleMaximum) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
  const width = bars.length * COLUMN_WIDTH - BAR_GAP;
  return (
    <View style={styles.plot}>
      {bars.map(({ value, isExcluded }, index) => (
        <BarShape key={index} height={value === null ? 0 : getHeight(value)} isExcluded={isExcluded} />
      ))}
      <Svg width={width} height={2} style={[styles.limitLine, { bottom: getHeight(limit) - 1 }]}>
        <Line
          x1={0}
          x2={width}
          y1={1}
          y2={1}
          stroke={colors.text}
          strokeOpacity={0.6}
          strokeDasharray="3 4"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', alignItems: 'flex-end', gap: BAR_GAP, height: PLOT_HEIGHT },
  bar: { width: BAR_WIDTH, borderRadius: 5 },
  limitLine: { position: 'absolute', left: 0 },
});
