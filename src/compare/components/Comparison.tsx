import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useIsOffline } from '@/api/connection';
import type { Beach } from '@/catalog/beaches';
import {
  createTideCell,
  createWaterCell,
  createWaveCell,
  createWindCell,
  createWindowCell,
  UNKNOWN_CELL,
} from '@/compare/cells';
import { selectTableLayout, WIDEST_CELL_TEXT } from '@/compare/layout';
import { createOutlook } from '@/compare/outlook';
import { ScreenHeader } from '@/navigation/HeaderTitle';
import { useUserData } from '@/preferences/store';
import { InlineFailure, ScreenFailure } from '@/readings/LoadFailure';
import { OfflineBanner } from '@/readings/OfflineBanner';
import { ReadingsFooter, WAVE_LABEL } from '@/readings/ReadingsFooter';
import { useSummaries, useSummaryRefresh } from '@/summaries/hooks/useSummaries';
import { RefreshFailure } from '@/summaries/RefreshFailure';
import { hasUnansweredSource } from '@/summaries/summary';
import { useNow } from '@/time/clock';
import { Card } from '@/ui/Card';
import { icons } from '@/ui/icons';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { ColumnHeaders } from './ColumnHeaders';
import { ComparisonCard } from './ComparisonCard';

const ROWS = [
  { title: 'Water', icon: icons.thermometer, createCell: createWaterCell, detailCount: 0 },
  { title: WAVE_LABEL, icon: icons.waves, createCell: createWaveCell, detailCount: 1 },
  { title: 'Wind', icon: icons.wind, createCell: createWindCell, detailCount: 2 },
  { title: 'Next tide', icon: icons.tide, createCell: createTideCell, detailCount: 2 },
  { title: 'Window that fits your limits', icon: icons.clock, createCell: createWindowCell, detailCount: 1 },
];

/** The width of WIDEST_CELL_TEXT at the default text size, used until it is measured. */
const DEFAULT_TEXT_WIDTH = 54;

export function Comparison({ beaches }: { beaches: Beach[] }): ReactNode {
  const { limits, units } = useUserData();
  const now = useNow();
  const isOffline = useIsOffline();
  const beachIds = beaches.map(({ id }) => id);
  const states = useSummaries(beachIds);
  const refresh = useSummaryRefresh(beachIds);
  const [textWidth, setTextWidth] = useState(DEFAULT_TEXT_WIDTH);
  const layout = selectTableLayout(useWindowDimensions().width, beaches.length, textWidth);
  const header = <ScreenHeader title="Compare" subtitle={`${beaches.length} beaches`} />;

  if (states.every(({ summary, isLoading }) => !summary && !isLoading)) {
    return (
      <Screen>
        {header}
        <ScreenFailure subject="these beaches" query={refresh} />
      </Screen>
    );
  }

  const columns = beaches.map((beach, index) => {
    const { summary, isLoading } = states[index] ?? {};
    return { beach, isLoading, outlook: summary && createOutlook(beach, summary, limits, now) };
  });
  const context = { units, now, isFetching: states.some(({ isFetching }) => isFetching) };
  const hasFailedPart = states.some(
    ({ summary, isLoading }) => !isLoading && (!summary || hasUnansweredSource(summary)),
  );
  return (
    <>
      {header}
      <Text
        aria-hidden
        variant="caption"
        style={styles.textSample}
        onLayout={({ nativeEvent }) => setTextWidth(nativeEvent.layout.width)}
      >
        {WIDEST_CELL_TEXT}
      </Text>
      {layout !== 'stacked' && <ColumnHeaders beaches={beaches} isNarrow={layout === 'narrow'} />}
      <Screen onRefresh={refresh.refetch}>
        <OfflineBanner />
        <RefreshFailure states={states} refresh={refresh} />
        {hasFailedPart && !isOffline && (
          <Card>
            <InlineFailure subject="some values" query={refresh} />
          </Card>
        )}
        {ROWS.map(({ createCell, ...row }) => (
          <ComparisonCard
            key={row.title}
            layout={layout}
            columns={columns.map(({ beach, isLoading, outlook }) => {
              if (outlook) return { beach, cell: createCell(outlook, context) };
              return { beach, cell: isLoading ? null : UNKNOWN_CELL };
            })}
            {...row}
          />
        ))}
        <ReadingsFooter />
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({ textSample: { position: 'absolute', opacity: 0 } });
