import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { useForecast } from '@/conditions/queries';
import { listUpcomingHours } from '@/conditions/upcomingHours';
import { useUnits } from '@/preferences/store';
import { useNow } from '@/time/clock';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { formatMeasurement, measureHeight } from '@/units/measurements';

const HOUR_COUNT = 24;
const WIDTH = 136;
const HEIGHT = 32;
const PADDING = 4;
/** The smallest range that fills the chart's height, so that a steady sea draws a flat line. */
const MIN_SPAN_FT = 1.5;

/** Wave height over the next 24 hours. It is left out unless all of them are known. */
export function WaveTrend({ beachId }: { beachId: string }): ReactNode {
  const colors = useColors();
  const units = useUnits();
  const now = useNow();
  const hours = listUpcomingHours(useForecast(beachId).data, now, HOUR_COUNT);
  const heights = hours.flatMap(({ waveHeightFt }) => waveHeightFt ?? []);
  if (heights.length < HOUR_COUNT) return null;

  const [lowest, highest] = [Math.min(...heights), Math.max(...heights)];
  const span = Math.max(highest - lowest, MIN_SPAN_FT);
  const points = heights.map((height, index) => [
    PADDING + (index / (HOUR_COUNT - 1)) * (WIDTH - 2 * PADDING),
    HEIGHT / 2 - ((height - (lowest + highest) / 2) / span) * (HEIGHT - 2 * PADDING),
  ]);
  const peak = formatMeasurement(measureHeight(highest, units));

  return (
    <View accessible role="img" aria-label={`Waves reach ${peak} in the next 24 hours`} style={styles.trend}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={colors.fit}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={points[0]?.[0]} cy={points[0]?.[1]} r={PADDING} fill={colors.text} />
      </Svg>
      <Text variant="caption" color="textSecondary" allowFontScaling={false}>
        Next 24 h: up to {peak}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ trend: { alignItems: 'flex-end' } });
