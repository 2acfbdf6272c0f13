import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimelineHour } from '@/planner/timeline';
import { formatClockLabel, formatLocalDate, getLocalHour } from '@/time/localTime';
import { Text } from '@/ui/Text';

import { CHART_PADDING, COLUMN_WIDTH, MAX_CHART_TEXT_SCALE } from './chartLayout';

const LABEL_INTERVAL_HOURS = 3;
/** A label needs this many columns before the next label or the chart's end. */
const MIN_LABEL_COLUMN_COUNT = 2;

/** "Now", then every third clock hour, with the weekday in place of midnight. */
export function HourAxis({
  hours,
  timeZone,
}: {
  hours: readonly TimelineHour[];
  timeZone: string;
}): ReactNode {
  return (
    <View style={styles.axis}>
      <Text variant="captionStrong" maxFontSizeMultiplier={MAX_CHART_TEXT_SCALE}>
        Now
      </Text>
      {hours.map(({ start }, index) => {
        const clockHour = getLocalHour(start, timeZone);
        const hasRoom = index >= MIN_LABEL_COLUMN_COUNT && index <= hours.length - MIN_LABEL_COLUMN_COUNT;
        if (!hasRoom || clockHour % LABEL_INTERVAL_HOURS !== 0) return null;
        const isMidnight = clockHour === 0;
        return (
          <Text
            key={start}
            variant={isMidnight ? 'captionStrong' : 'caption'}
            color={isMidnight ? 'text' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHART_TEXT_SCALE}
            style={[styles.label, { left: index * COLUMN_WIDTH }]}
          >
            {isMidnight ? formatLocalDate(start, timeZone, 'EEE') : formatClockLabel(start, timeZone)}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { marginTop: 2, marginLeft: CHART_PADDING },
  label: { position: 'absolute' },
});
