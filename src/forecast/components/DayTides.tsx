import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Schemas } from '@/api/types';
import type { Beach } from '@/catalog/beaches';
import { useUnits } from '@/preferences/store';
import { useTideDayRetry } from '@/tides/queries';
import { formatClockLabel } from '@/time/localTime';
import { Row } from '@/ui/Row';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { spacing } from '@/ui/theme';
import { showToast } from '@/ui/toast';
import { formatMeasurement, measureHeight } from '@/units/measurements';

export type TidesQuery = UseQueryResult<Schemas['Tides']>;

const TIDE_ROW_HEIGHT = 36;

function TideTurn({ event, timeZone }: { event: Schemas['TideEvent']; timeZone: string }): ReactNode {
  const height = formatMeasurement(measureHeight(event.heightFt, useUnits()));
  const time = formatClockLabel(Date.parse(event.time), timeZone);
  const hasLargeText = useWindowDimensions().fontScale > 1.2;
  const isHigh = event.type === 'H';
  return (
    <View
      accessible
      role="img"
      aria-label={`${isHigh ? 'High' : 'Low'} tide, ${height} at ${time}`}
      style={[styles.turn, hasLargeText && styles.wideTurn]}
    >
      <Text variant="captionStrong" style={styles.narrow}>
        {isHigh ? '↑' : '↓'} {height}
      </Text>
      <Text variant="caption" color="textSecondary" style={styles.narrow}>
        {time}
      </Text>
    </View>
  );
}

function MissingTides({ isRetrying, onRetry }: { isRetrying: boolean; onRetry: () => void }): ReactNode {
  return (
    <Row style={styles.missing}>
      <Text color="notice">Tides missing for this day — </Text>
      <TextButton label={isRetrying ? 'Retrying…' : 'Retry'} disabled={isRetrying} onPress={onRetry} />
    </Row>
  );
}

type DayTidesProps = { beach: Beach; date: string; query: TidesQuery };

/** One day's highs and lows. Renders nothing for a beach without tides, or when the whole request failed. */
export function DayTides({ beach, date, query }: DayTidesProps): ReactNode {
  const dayRetry = useTideDayRetry(beach.id);
  if (!query.data)
    return beach.kind === 'ocean' && query.errorUpdateCount === 0 && <Skeleton height={TIDE_ROW_HEIGHT} />;
  if (!query.data.station) return null;

  const day = query.data.days.find((candidate) => candidate.date === date);
  // A reply that was cached on an earlier day ends before the forecast's last day.
  if (!day) return <MissingTides isRetrying={query.isFetching} onRetry={() => query.refetch()} />;
  if (day.status === 'failed') {
    const onError = (): void => showToast('Still couldn’t load that day’s tides.');
    return (
      <MissingTides isRetrying={dayRetry.isPending} onRetry={() => dayRetry.mutate(date, { onError })} />
    );
  }
  if (day.events.length === 0) return <Text color="textSecondary">No high or low tide on this day</Text>;
  return (
    <Row style={styles.turns}>
      {day.events.map((event) => (
        <TideTurn key={event.time} event={event} timeZone={beach.timeZone} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  turns: { columnGap: 0 },
  turn: { minWidth: '25%', paddingRight: spacing.xs },
  wideTurn: { minWidth: '50%' },
  // Four turns have to share one line on a 320 pt screen.
  narrow: { fontVariant: ['proportional-nums'], letterSpacing: -0.2 },
  missing: { minHeight: TIDE_ROW_HEIGHT, alignContent: 'center', columnGap: 0 },
});
