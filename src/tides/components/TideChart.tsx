import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';

import type { Beach } from '@/catalog/beaches';
import { useUnits } from '@/preferences/store';
import { createChartLayout, getChartRange, PLOT_HEIGHT, type TideChartLayout } from '@/tides/chartLayout';
import { getTideState, type TideSegment } from '@/tides/tideCurve';
import { describeNextTurn, describeTideAt, getDirectionLabel } from '@/tides/tideText';
import { useNow } from '@/time/clock';
import { getHourStart } from '@/time/localTime';
import { playSelectionHaptic } from '@/ui/haptics';
import { Text } from '@/ui/Text';
import { spacing, useColors } from '@/ui/theme';
import { useLayoutWidth } from '@/ui/useLayoutWidth';

import { TidePlot } from './TidePlot';

const TIME_LABEL_HEIGHT = 24;
const SCRUB_STEP_MS = 10 * millisecondsInMinute;

type TideChartProps = { beach: Beach; segments: TideSegment[] };

/** The tide's state and its curve. Dragging across the curve reads the height at another time. */
export function TideChart({ beach, segments }: TideChartProps): ReactNode {
  const now = useNow();
  const [width, measureWidth] = useLayoutWidth();
  const layout = createChartLayout(segments, getChartRange(segments, now), width);
  return (
    <View style={styles.chart} onLayout={measureWidth}>
      <TideScrubber beach={beach} segments={segments} layout={layout} width={width}>
        {width > 0 && <TidePlot beach={beach} layout={layout} width={width} />}
      </TideScrubber>
    </View>
  );
}

type TideScrubberProps = TideChartProps & { layout: TideChartLayout; width: number; children: ReactNode };

/** Holds the scrubbed time, so that the plot in `children` does not re-render while scrubbing. */
function TideScrubber({ beach, segments, layout, width, children }: TideScrubberProps): ReactNode {
  const colors = useColors();
  const units = useUnits();
  const now = useNow();
  const [scrubbedTime, setScrubbedTime] = useState<number | null>(null);
  const { range, getX, getY } = layout;
  const time = scrubbedTime ?? now;
  const state = getTideState(segments, time);
  const reading = describeTideAt(time, state, { now, units, timeZone: beach.timeZone });

  function scrubTo(targetTime: number): void {
    const clampedTime = Math.min(Math.max(targetTime, range.start), range.end);
    const steppedTime = Math.round(clampedTime / SCRUB_STEP_MS) * SCRUB_STEP_MS;
    if (getHourStart(steppedTime) !== getHourStart(time)) playSelectionHaptic();
    setScrubbedTime(steppedTime);
  }

  // A vertical drag fails the gesture, which leaves it to the scroll view.
  const scrubGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-12, 12])
    .onUpdate(({ x }) => scrubTo(range.start + (x / width) * (range.end - range.start)))
    .onFinalize(() => setScrubbedTime(null));

  return (
    <>
      <View style={styles.summary}>
        <Text variant="value">{getDirectionLabel(state)}</Text>
        <Text style={styles.detail}>
          {scrubbedTime === null && state ? describeNextTurn(state, now, units) : reading}
        </Text>
      </View>
      <GestureDetector gesture={scrubGesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label="Tide chart"
          aria-valuemin={0}
          aria-valuemax={24}
          aria-valuenow={Math.round((time - range.start) / millisecondsInHour)}
          aria-valuetext={`${reading}, ${getDirectionLabel(state)}`}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            scrubTo(
              getHourStart(time) + (nativeEvent.actionName === 'increment' ? 1 : -1) * millisecondsInHour,
            )
          }
          style={styles.plot}
        >
          {children}
          <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
            {/* The line starts at the curve, because the height labels lie above it. */}
            <Line
              x1={getX(time)}
              x2={getX(time)}
              y1={state ? getY(state.heightFt) : 0}
              y2={PLOT_HEIGHT}
              stroke={colors.textSecondary}
              strokeDasharray="2 4"
            />
            {state && (
              <Circle
                cx={getX(time)}
                cy={getY(state.heightFt)}
                r={7}
                fill={colors.text}
                stroke={colors.card}
                strokeWidth={2.5}
              />
            )}
          </Svg>
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs, marginHorizontal: -spacing.lg },
  // There is room for two lines of detail, so that the chart stays under the finger as the text changes.
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 40,
    paddingHorizontal: spacing.lg,
  },
  detail: { flex: 1, textAlign: 'right' },
  plot: { height: PLOT_HEIGHT + TIME_LABEL_HEIGHT },
});
