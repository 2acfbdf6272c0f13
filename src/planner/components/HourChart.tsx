import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Animated, type ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import type { TimelineHour } from '@/planner/timeline';
import { spacing, useColors } from '@/ui/theme';

import { BAR_GAP, CHART_PADDING, COLUMN_WIDTH, getColumnIndex, getColumnLeft } from './chartLayout';
import { ChartRows } from './ChartRows';
import { HourAxis } from './HourAxis';

/** A drag that starts sooner scrolls the chart or the screen. */
const SCRUB_DELAY_MS = 220;
const MAX_TAP_DISTANCE = 10;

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
  const isMotionReduced = useReducedMotion();
  const viewportWidth = useWindowDimensions().width - 2 * spacing.lg;
  const scrollViewRef = useRef<ScrollView>(null);
  const [scrollX] = useState(() => new Animated.Value(0));
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    const listenerId = scrollX.addListener(({ value }) => (scrollOffsetRef.current = value));
    return () => scrollX.removeListener(listenerId);
  }, [scrollX]);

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
    <Animated.ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
      })}
      style={styles.scrollView}
    >
      <GestureDetector gesture={gesture} touchAction="manipulation">
        <View
          testID="hour-chart"
          collapsable={false}
          style={{ width: timeline.length * COLUMN_WIDTH - BAR_GAP + 2 * CHART_PADDING }}
        >
          <View style={styles.plot}>
            <NightShading timeline={timeline} />
            <ChartRows timeline={timeline} selectedIndex={selectedIndex} scrollX={scrollX} />
          </View>
          <View style={styles.axis}>
            <HourAxis hours={timeline} timeZone={timeZone} />
          </View>
        </View>
      </GestureDetector>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  plot: { paddingHorizontal: CHART_PADDING, paddingBottom: spacing.xs },
  axis: { paddingHorizontal: CHART_PADDING },
  column: { position: 'absolute', top: 0, bottom: 0, width: COLUMN_WIDTH },
});
