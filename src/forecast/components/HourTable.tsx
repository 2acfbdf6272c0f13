import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { WarningLine } from '@/planner/components/WarningLine';
import { formatHourLabel } from '@/planner/explanations';
import { formatSpeed } from '@/planner/limitText';
import { THUNDER_WARNING } from '@/planner/warnings';
import { useUnits } from '@/preferences/store';
import { Divider } from '@/ui/Divider';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { formatCompassPoint } from '@/units/compass';
import { formatMeasurement, measureHeight, measureTemperature, type Units } from '@/units/measurements';

type Hour = Schemas['ForecastHour'];

type Column = {
  title: string;
  minWidth: `${number}%`;
  formatValue: (hour: Hour, units: Units) => string;
  formatDetail: (hour: Hour, units: Units) => string | null;
};

const COLUMNS: Column[] = [
  {
    title: 'Waves',
    minWidth: '19%',
    formatValue: (hour, units) => formatMeasurement(measureHeight(hour.waveHeightFt, units)),
    formatDetail: ({ wavePeriodS }) => (wavePeriodS === null ? null : `${Math.round(wavePeriodS)} s`),
  },
  {
    title: 'Wind',
    minWidth: '38%',
    formatValue: ({ windMph, windDirectionDeg }, units) =>
      formatSpeed(windMph, units) +
      (windDirectionDeg === null ? '' : ` ${formatCompassPoint(windDirectionDeg)}`),
    formatDetail: ({ gustMph }, units) => (gustMph === null ? null : `gusts ${formatSpeed(gustMph, units)}`),
  },
  {
    title: 'Air',
    minWidth: '22%',
    formatValue: (hour, units) => formatMeasurement(measureTemperature(hour.airTempF, units)),
    formatDetail: ({ rainChancePct }) => (rainChancePct === null ? null : `${rainChancePct}% rain`),
  },
];

function HourRow({ hour, timeZone }: { hour: Hour; timeZone: string }): ReactNode {
  const units = useUnits();
  return (
    <View accessible testID="hour-row" style={styles.row}>
      <Row style={styles.cells}>
        <Text variant="label" style={styles.time}>
          {formatHourLabel(Date.parse(hour.time), timeZone)}
        </Text>
        {COLUMNS.map(({ title, minWidth, formatValue, formatDetail }) => (
          <View key={title} style={[styles.cell, { minWidth }]}>
            <Text>{formatValue(hour, units)}</Text>
            <Text variant="caption" color="textSecondary">
              {formatDetail(hour, units)}
            </Text>
          </View>
        ))}
      </Row>
      {hour.thunder && <WarningLine {...THUNDER_WARNING} />}
    </View>
  );
}

export function HourTable({ hours, timeZone }: { hours: Hour[]; timeZone: string }): ReactNode {
  if (hours.length === 0)
    return <Text color="textSecondary">This phone has no forecast for this day yet.</Text>;
  return (
    <View>
      <Row aria-hidden style={[styles.row, styles.cells]}>
        <View style={styles.time} />
        {COLUMNS.map(({ title, minWidth }) => (
          <Text key={title} variant="captionStrong" color="textSecondary" style={[styles.cell, { minWidth }]}>
            {title}
          </Text>
        ))}
      </Row>
      {hours.map((hour) => (
        <Fragment key={hour.time}>
          <Divider />
          <HourRow hour={hour} timeZone={timeZone} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.xs, paddingVertical: 6 },
  cells: { alignItems: 'flex-start', columnGap: 0 },
  time: { minWidth: '21%', paddingRight: spacing.xs },
  cell: { paddingRight: spacing.xs },
});
