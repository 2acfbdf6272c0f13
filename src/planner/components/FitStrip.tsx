import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { groupByClockHour } from '@/planner/clockColumns';
import type { RatedHour } from '@/planner/timeline';

import { FitCell } from './FitCell';

export const FIT_STRIP_SIZES = {
  small: { height: 10, gap: 2 },
  medium: { height: 16, gap: 2 },
  large: { height: 22, gap: 4 },
} as const;

type FitStripProps = {
  hours: readonly RatedHour[];
  size?: keyof typeof FIT_STRIP_SIZES;
  /** Aligns the hours of one local day with a 24-hour clock in this zone. */
  clockTimeZone?: string;
};

/** The hourly fit strip. It fills its parent's width, and the text beside it serves screen readers. */
export function FitStrip({ hours, size = 'small', clockTimeZone }: FitStripProps): ReactNode {
  const { height, gap } = FIT_STRIP_SIZES[size];
  const columns = clockTimeZone ? groupByClockHour(hours, clockTimeZone) : hours.map((hour) => [hour]);
  return (
    <View aria-hidden style={[styles.strip, { height, gap }]}>
      {columns.map((column, index) => (
        <View key={index} style={styles.column}>
          {column.map(({ start, fit, isDaylight }) => (
            <FitCell key={start} fit={fit} isDaylight={isDaylight} height={height} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  column: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 1 },
});
