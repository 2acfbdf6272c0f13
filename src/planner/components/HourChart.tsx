import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import type { TimelineHour } from '@/planner/timeline';
import { spacing, useColors } from '@/ui/theme';

import { ChartLabels, LABEL_COLUMN_WIDTH } from './ChartLabels';
import { BAR_GAP, CHART_PADDING, COLUMN_WIDTH, getColumnIndex, getColumnLeft, ROW_GAP } from './chartLayout';
import { ChartRows } from './ChartRows';
import { HourAxis } from './HourAxis';

/** A drag that starts sooner scrolls the chart or the screen. */
const SCRUB_DELAY_MS = 220;
const MAX_TAP_DISTANCE = 10;
/** The screen's two margins, the card's left padding and the labels. */
const NON_SCROLLING_WIDTH = 3 * spacing.lg + LABEL_COLUMN_WIDTH;

type HourChartProps = {
  timeline: readonly TimelineHour[];
  timeZone: string;
  selectedIndex: number;
  onSelect: (index: number) => void;
};

function NightShading({ timeline }: Pick<HourChartProps, 'timeline'>): ReactNode {
  const colors = useColors();
  return timeline.map(
    ({ start, isDaylight }, index) =>
      !isDaylight && (
        <View
          key={start}
          style={[styles.column, { left: getColumnLeft(index), backgroundColor: colors.night }]}
        />
      ),
  );
}

/** The hours as a sideways-scrolling chart. A tap selects an hour; a touch and hold scrubs. */
export function HourChart({ timeline, timeZone, selectedIndex, onSelect }: HourChartProps): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const viewportWidth = useWindowDimensions().width - NON_SCROLLING_WIDTH;
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);

  // Keeps the selected hour in view. Scrolling no further than that keeps a scrub under the finger.
  useEffect(() => {
    const minOffset = getColumnLeft(selectedIndex + 1) + CHART_PADDING - viewportWidth;
    const maxOffset = selectedIndex * COLUMN_WIDTH;
    const x = Math.min(Math.max(scrollOffsetRef.current, minOffset), maxOffset);
    if (x !== scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedIndex, viewportWidth, isMotionReduced]);

  const selectAt = ({ x }: { x: number }): void => onSelect(getColumnIndex(x, timeline.length));
  const gesture = Gesture.Race(
    Gesture.Pan().activateAfterLongPress(SCRUB_DELAY_MS).runOnJS(true).onStart(selectAt).onUpdate(selectAt),
    Gesture.Tap().maxDistance(MAX_TAP_DISTANCE).runOnJS(true).onStart(selectAt),
  );

  return (
    <View style={styles.chart}>
      <ChartLabels timeline={timeline} />
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.x)}
        contentContainerStyle={styles.content}
      >
        <GestureDetector gesture={gesture} touchAction="manipulation">
          <View
            testID="hour-chart"
            collapsable={false}
            style={{ width: timeline.length * COLUMN_WIDTH - BAR_GAP + 2 * CHART_PADDING }}
          >
            <View style={styles.plot}>
              <NightShading timeline={timeline} />
              <ChartRows timeline={timeline} />
              <View
                style={[
                  styles.column,
                  styles.outline,
                  { left: getColumnLeft(selectedIndex), borderColor: colors.text },
                ]}
              />
            </View>
            <HourAxis hours={timeline} timeZone={timeZone} />
          </View>
        </GestureDetector>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // The hours run to the card's right edge.
  chart: { flexDirection: 'row', marginRight: -spacing.lg },
  content: { paddingRight: spacing.md },
  plot: { gap: ROW_GAP, padding: CHART_PADDING },
  column: { position: 'absolute', top: 0, bottom: 0, width: COLUMN_WIDTH },
  outline: { width: COLUMN_WIDTH + 2, marginLeft: -1, borderWidth: 1.5, borderRadius: 9 },
});
