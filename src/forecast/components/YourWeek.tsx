import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import type { Beach } from '@/catalog/beaches';
import { isWithinRange, type LocalDay } from '@/forecast/days';
import { findStretches } from '@/forecast/stretches';
import { areAllUnknown, explainNoWindow } from '@/planner/explanations';
import { useWindowContext } from '@/planner/hooks/useWindowContext';
import { formatLimits } from '@/planner/limitText';
import { buildTimeline, rateHours } from '@/planner/timeline';
import { useUserData } from '@/preferences/store';
import { listTideSegments } from '@/tides/tideCurve';
import { useNow } from '@/time/clock';
import { formatDayName } from '@/time/localTime';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { spacing } from '@/ui/theme';

import { DayStretches } from './DayStretches';
import { FitLegend } from './FitLegend';
import { WeekGrid } from './WeekGrid';

type YourWeekProps = {
  beach: Beach;
  forecast: Schemas['Forecast'];
  days: LocalDay[];
  tides: Schemas['Tides'] | undefined;
};

export function YourWeek({ beach, forecast, days, tides }: YourWeekProps): ReactNode {
  const now = useNow();
  const { limits, units } = useUserData();
  const context = useWindowContext(beach, forecast, 'week');
  const hours = rateHours(
    days.flatMap((day) => buildTimeline(forecast.hours, day, beach)),
    limits,
  );
  const stretches = findStretches(hours);
  const tideSegments = tides?.station ? listTideSegments(tides) : null;
  return (
    <>
      <Card>
        <Row isSpread>
          <Text role="heading" variant="heading">
            Hours that fit
          </Text>
          <TextButton label="Edit limits" onPress={() => router.push('/limits')} />
        </Row>
        <Text color="textSecondary" style={styles.limits}>
          {formatLimits(limits, units)}
        </Text>
        <WeekGrid days={days} hours={hours} timeZone={beach.timeZone} />
        <FitLegend />
      </Card>
      {stretches.length > 0 ? (
        <>
          <Text variant="caption" color="textSecondary" style={styles.note}>
            Two-hour stretches, with their highest waves and wind. Tap one to share it.
          </Text>
          {days.map((day) => (
            <DayStretches
              key={day.date}
              dayName={formatDayName(day.start, now, beach.timeZone)}
              hours={hours.filter(({ start }) => isWithinRange(start, day))}
              stretches={stretches.filter(({ start }) => isWithinRange(start, day))}
              tideSegments={tideSegments}
              timeZone={beach.timeZone}
              context={context}
            />
          ))}
          <Text variant="caption" color="textSecondary" style={styles.note}>
            Official notices for later days may not be issued yet.
          </Text>
        </>
      ) : (
        <Card>
          <Text role="heading" variant="heading">
            {areAllUnknown(hours) ? 'Can’t tell which hours fit' : 'No two-hour stretch this week'}
          </Text>
          <Text color="textSecondary">{explainNoWindow(hours)}</Text>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  limits: { marginTop: -spacing.xs },
  note: { paddingHorizontal: spacing.xs },
});
