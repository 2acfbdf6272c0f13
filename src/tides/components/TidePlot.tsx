import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { Beach } from '@/catalog/beaches';
import { useUnits } from '@/preferences/store';
import { LABEL_WIDTH, PLOT_HEIGHT, type TideChartLayout } from '@/tides/chartLayout';
import { formatClockLabel } from '@/time/localTime';
import { findNightRanges } from '@/time/sun';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { measureHeight } from '@/units/measurements';

const HEIGHT_LABEL_OFFSET = 30;

type TidePlotProps = { beach: Beach; layout: TideChartLayout; width: number };

/** The part of the tide chart that stays still while scrubbing: night, curve and labeled turns. */
export function TidePlot({ beach, layout, width }: TidePlotProps): ReactNode {
  const colors = useColors();
  const units = useUnits();
  const gradientId = useId();
  const { range, labeledTurns, linePath, areaPath, getX, getY } = layout;

  return (
    <>
      <Svg width={width} height={PLOT_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.fit} stopOpacity={0.42} />
            <Stop offset="1" stopColor={colors.fit} stopOpacity={0.03} />
          </LinearGradient>
        </Defs>
        {findNightRanges(range, beach).map(({ start, end }) => (
          <Rect
            key={start}
            x={getX(start)}
            width={getX(end) - getX(start)}
            height={PLOT_HEIGHT}
            fill={colors.night}
          />
        ))}
        <Path d={areaPath} fill={`url(#${gradientId})`} />
        <Path d={linePath} fill="none" stroke={colors.fit} strokeWidth={2.5} strokeLinejoin="round" />
        {labeledTurns.map(({ time, heightFt }) => (
          <Circle key={time} cx={getX(time)} cy={getY(heightFt)} r={4} fill={colors.fit} />
        ))}
      </Svg>
      {labeledTurns.map(({ time, heightFt }) => (
        <View
          key={time}
          style={[
            styles.labels,
            { left: getX(time) - LABEL_WIDTH / 2, top: getY(heightFt) - HEIGHT_LABEL_OFFSET },
          ]}
        >
          <Text variant="label" allowFontScaling={false}>
            {measureHeight(heightFt, units)?.value}
          </Text>
          <Text variant="caption" color="textSecondary" allowFontScaling={false}>
            {formatClockLabel(time, beach.timeZone)}
          </Text>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  labels: {
    position: 'absolute',
    bottom: 0,
    width: LABEL_WIDTH,
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
});
