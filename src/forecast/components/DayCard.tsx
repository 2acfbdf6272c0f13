import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Beach } from '@/catalog/beaches';
import { type DaySummary, measureRange } from '@/forecast/daySummary';
import type { NoticeSet } from '@/notices/types';
import { useUnits } from '@/preferences/store';
import { useNow } from '@/time/clock';
import { formatDayName, formatLocalDate } from '@/time/localTime';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { icons } from '@/ui/icons';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { formatMeasurement, measureHeight, measureSpeed, measureTemperature } from '@/units/measurements';

import { DayBadges } from './DayBadges';
import { DayTides, type TidesQuery } from './DayTides';
import { HourTable } from './HourTable';
import { RangeMeter } from './RangeMeter';

type DayCardProps = {
  beach: Beach;
  day: DaySummary;
  /** The right ends of the week's range meters. */
  scale: { waveFt: number; windMph: number };
  hasWaterForecast: boolean;
  notices: NoticeSet | undefined;
  tidesQuery: TidesQuery;
};

export function DayCard({
  beach,
  day,
  scale,
  hasWaterForecast,
  notices,
  tidesQuery,
}: DayCardProps): ReactNode {
  const units = useUnits();
  const [isExpanded, setIsExpanded] = useState(false);
  const dayName = formatDayName(day.start, useNow(), beach.timeZone);
  const waves = measureRange(day.waveRangeFt, (feet) => measureHeight(feet, units));
  const wind = measureRange(day.windRangeMph, (mph) => measureSpeed(mph, units));
  const water = measureTemperature(day.waterTempF, units);
  const spokenWater = hasWaterForecast ? `, water ${formatMeasurement(water)}` : '';
  return (
    <Card testID={`day-${day.date}`} style={styles.card}>
      <Touchable
        aria-label={`${dayName}. Waves ${formatMeasurement(waves)}, wind ${formatMeasurement(wind)}${spokenWater}`}
        aria-expanded={isExpanded}
        accessibilityHint="Shows or hides the day’s hours"
        style={styles.summary}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View style={styles.header}>
          <Row isSpread style={styles.titles}>
            <Text variant="heading">
              {dayName}{' '}
              <Text color="textSecondary" style={styles.date}>
                {formatLocalDate(day.start, beach.timeZone, 'MMM d')}
              </Text>
            </Text>
            {hasWaterForecast && (
              <Row style={styles.water}>
                <Text variant="caption" color="textSecondary">
                  Water
                </Text>
                <Text variant={water ? 'heading' : 'caption'} color={water ? 'text' : 'textSecondary'}>
                  {water ? formatMeasurement(water) : 'not known'}
                </Text>
              </Row>
            )}
          </Row>
          <Icon symbol={isExpanded ? icons.chevronUp : icons.chevronDown} size={18} />
        </View>
        <Row style={styles.meters}>
          <RangeMeter
            icon={icons.waves}
            measurement={waves}
            range={day.waveRangeFt}
            scaleMaximum={scale.waveFt}
          />
          <RangeMeter
            icon={icons.wind}
            measurement={wind}
            range={day.windRangeMph}
            scaleMaximum={scale.windMph}
          />
        </Row>
      </Touchable>
      <DayTides beach={beach} date={day.date} query={tidesQuery} />
      <DayBadges beach={beach} day={day} notices={notices} />
      {isExpanded && <HourTable hours={day.hours} timeZone={beach.timeZone} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titles: { flex: 1, rowGap: 0 },
  date: { fontWeight: '400' },
  water: { columnGap: spacing.xs },
  meters: { columnGap: spacing.lg, rowGap: spacing.sm },
});
