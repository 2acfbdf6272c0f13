import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isWithinRange, type LocalDay } from '@/forecast/days';
import { FitStrip } from '@/planner/components/FitStrip';
import type { RatedHour } from '@/planner/timeline';
import { findWindows } from '@/planner/windows';
import { formatFitCount, formatHourRange } from '@/planner/windowText';
import { useNow } from '@/time/clock';
import { formatDayName, formatLocalDate } from '@/time/localTime';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

const AXIS_LABELS = ['12 AM', '6 AM', 'Noon', '6 PM'];
/** Each label has a quarter of the grid's width. */
const MAX_AXIS_TEXT_SCALE = 1.15;
const MIN_DAY_COLUMN_WIDTH = 48;

function GridRow({
  day,
  hours,
  timeZone,
}: {
  day: LocalDay;
  hours: RatedHour[];
  timeZone: string;
}): ReactNode {
  const dayName = formatDayName(day.start, useNow(), timeZone);
  const windowRanges = findWindows(hours).map((window) => formatHourRange(window, timeZone));
  return (
    <View
      accessible
      role="img"
      aria-label={[`${dayName}: ${formatFitCount(hours)}`, ...windowRanges].join(', ')}
      style={styles.row}
    >
      <FitStrip hours={hours} size="medium" clockTimeZone={timeZone} />
    </View>
  );
}

type WeekGridProps = { days: LocalDay[]; hours: RatedHour[]; timeZone: string };

/** One fit strip per day under a shared clock. A screen reader steps through it day by day. */
export function WeekGrid({ days, hours, timeZone }: WeekGridProps): ReactNode {
  const [dayColumnWidth, setDayColumnWidth] = useState(MIN_DAY_COLUMN_WIDTH);
  return (
    <View>
      <View style={styles.grid}>
        <View
          aria-hidden
          style={styles.dayColumn}
          onLayout={({ nativeEvent }) => setDayColumnWidth(nativeEvent.layout.width)}
        >
          {days.map((day, index) => (
            <Text key={day.date} variant="captionStrong" style={styles.dayName}>
              {index === 0 ? 'Today' : formatLocalDate(day.start, timeZone, 'EEE')}
            </Text>
          ))}
        </View>
        <View style={styles.fill}>
          {days.map((day) => (
            <GridRow
              key={day.date}
              day={day}
              hours={hours.filter(({ start }) => isWithinRange(start, day))}
              timeZone={timeZone}
            />
          ))}
        </View>
      </View>
      <View role="img" aria-hidden style={[styles.grid, { marginLeft: dayColumnWidth }]}>
        {AXIS_LABELS.map((label) => (
          <Text
            key={label}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_AXIS_TEXT_SCALE}
            style={styles.fill}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row' },
  fill: { flex: 1 },
  dayColumn: { minWidth: MIN_DAY_COLUMN_WIDTH, paddingRight: spacing.sm },
  dayName: { paddingVertical: 3 },
  row: { flex: 1, justifyContent: 'center' },
});
