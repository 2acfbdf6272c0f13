import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { formatSpokenRow, HOUR_COLUMNS } from '@/forecast/hourColumns';
import { formatHourLabel } from '@/planner/hourDescription';
import { useUnits } from '@/preferences/store';
import { Text } from '@/ui/Text';
import { spacing, useColors } from '@/ui/theme';

/** Gives an empty line its height, so that the rows of all columns align. */
const BLANK_LINE = '\u00A0';

type HourTableProps = { hours: Schemas['ForecastHour'][]; timeZone: string };

/**
 * Each column is as wide as its widest cell, and the table scrolls sideways when large text needs it to.
 * A screen reader gets a whole row from the row's first cell.
 */
export function HourTable({ hours, timeZone }: HourTableProps): ReactNode {
  const units = useUnits();
  const cellStyle = [styles.cell, { borderColor: useColors().inset }];
  if (hours.length === 0)
    return <Text color="textSecondary">This phone has no forecast for this day yet.</Text>;
  return (
    <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.column}>
      <View style={styles.column}>
        <Text aria-hidden variant="captionStrong" color="textSecondary" style={styles.title}>
          Time
        </Text>
        {hours.map((hour) => {
          const label = formatHourLabel(Date.parse(hour.time), timeZone);
          return (
            <View
              key={hour.time}
              accessible
              role="group"
              testID="hour-row"
              aria-label={`${label}. ${formatSpokenRow(hour, units)}`}
              style={cellStyle}
            >
              <Text variant="label">{label}</Text>
              <Text variant="captionStrong" color="notice">
                {hour.thunder ? 'Thunder' : BLANK_LINE}
              </Text>
            </View>
          );
        })}
      </View>
      {HOUR_COLUMNS.map(({ title, formatValue, formatDetail }) => (
        <View key={title} aria-hidden style={styles.column}>
          <Text variant="captionStrong" color="textSecondary" style={[styles.title, styles.gutter]}>
            {title}
          </Text>
          {hours.map((hour) => (
            <View key={hour.time} style={[cellStyle, styles.gutter]}>
              <Text>{formatValue(hour, units)}</Text>
              <Text variant="caption" color="textSecondary">
                {formatDetail(hour, units) ?? BLANK_LINE}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
  title: { paddingBottom: 6 },
  cell: { paddingVertical: 6, borderTopWidth: 1 },
  gutter: { paddingLeft: spacing.sm },
});
