import { format, parseISO } from 'date-fns';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useIsOffline } from '@/api/connection';
import type { Beach } from '@/catalog/beaches';
import { listComparedDates } from '@/compare/comparedDays';
import { useComparison } from '@/compare/hooks/useComparison';
import { selectTableLayout, WIDEST_CELL_TEXT } from '@/compare/layout';
import { ScreenHeader } from '@/navigation/HeaderTitle';
import { InlineFailure, ScreenFailure } from '@/readings/LoadFailure';
import { OfflineBanner } from '@/readings/OfflineBanner';
import { ReadingsFooter } from '@/readings/ReadingsFooter';
import { RefreshFailure } from '@/summaries/RefreshFailure';
import { useNow } from '@/time/clock';
import { Card } from '@/ui/Card';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { ColumnHeaders } from './ColumnHeaders';
import { ComparisonCard } from './ComparisonCard';
import { DayPicker } from './DayPicker';

/** The width of WIDEST_CELL_TEXT at the default text size, used until it is measured. */
const DEFAULT_TEXT_WIDTH = 58;

export function Comparison({ beaches }: { beaches: Beach[] }): ReactNode {
  const isOffline = useIsOffline();
  const dates = listComparedDates(beaches, useNow());
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  // A chosen day gives way to the current conditions once it has begun.
  const date = dates.find((each) => each === chosenDate) ?? null;
  const { rows, hasFailed, hasFailedPart, hasFailedRefresh, refresh } = useComparison(beaches, date);
  const [textWidth, setTextWidth] = useState(DEFAULT_TEXT_WIDTH);
  const layout = selectTableLayout(useWindowDimensions().width, beaches.length, textWidth);

  return (
    <>
      <ScreenHeader
        title="Compare"
        subtitle={date === null ? `${beaches.length} beaches` : format(parseISO(date), 'EEEE, MMM d')}
      />
      <Text
        aria-hidden
        variant="caption"
        style={styles.textSample}
        onLayout={({ nativeEvent }) => setTextWidth(nativeEvent.layout.width)}
      >
        {WIDEST_CELL_TEXT}
      </Text>
      <DayPicker dates={dates} selectedDate={date} onSelect={setChosenDate} />
      {layout !== 'stacked' && !hasFailed && (
        <ColumnHeaders beaches={beaches} isNarrow={layout === 'narrow'} />
      )}
      {hasFailed ? (
        <Screen>
          <ScreenFailure subject="the comparison" query={refresh} />
        </Screen>
      ) : (
        <Screen onRefresh={refresh.refetch}>
          <OfflineBanner />
          {hasFailedRefresh && <RefreshFailure refresh={refresh} />}
          {hasFailedPart && !isOffline && (
            <Card>
              <InlineFailure subject="some values" query={refresh} />
            </Card>
          )}
          {rows.map((row) => (
            <ComparisonCard key={row.title} row={row} layout={layout} />
          ))}
          <ReadingsFooter>
            {date !== null && (
              <Text variant="caption" color="textSecondary">
                Values cover the daylight hours. Official notices for that day may not be issued yet.
              </Text>
            )}
          </ReadingsFooter>
        </Screen>
      )}
    </>
  );
}

const styles = StyleSheet.create({ textSample: { position: 'absolute', opacity: 0 } });
