import { useQueries } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApi } from '@/api/client';
import type { Beach } from '@/catalog/beaches';
import { createDayOutlook } from '@/compare/dayCells';
import { buildRows, type ComparisonRow, CURRENT_ROWS, DAY_ROWS } from '@/compare/rows';
import { createForecastQuery } from '@/conditions/queries';
import { listForecastDays } from '@/forecast/days';
import { createOutlook } from '@/planner/outlook';
import { useUserData } from '@/preferences/store';
import { useIsCheckingNotices, useSummaries, useSummaryRefresh } from '@/summaries/hooks/useSummaries';
import { hasUnansweredSource, isForecastUnanswered } from '@/summaries/summary';
import { useNow } from '@/time/clock';

type ComparisonState = {
  rows: ComparisonRow[];
  /** No beach has values, and none is loading. */
  hasFailed: boolean;
  /** A retry could add a value. */
  hasFailedPart: boolean;
  /** Earlier values stand in for a request that failed. */
  hasFailedRefresh: boolean;
  refresh: { isFetching: boolean; refetch: () => Promise<unknown> };
};

type Entry = { data: unknown; isLoading: boolean; isError: boolean; isIncomplete: boolean };

function describeFailures(entries: Entry[]): Omit<ComparisonState, 'rows' | 'refresh'> {
  return {
    hasFailed: entries.every(({ data, isLoading }) => !data && !isLoading),
    hasFailedPart: entries.some(({ data, isLoading, isIncomplete }) => !isLoading && (!data || isIncomplete)),
    hasFailedRefresh: entries.some(({ data, isError }) => data && isError),
  };
}

/** The rows for `beaches`: their current conditions if `date` is null, otherwise that day's forecast. */
export function useComparison(beaches: Beach[], date: string | null): ComparisonState {
  const api = useApi();
  const now = useNow();
  const { limits, units } = useUserData();
  const beachIds = beaches.map(({ id }) => id);
  const states = useSummaries(beachIds);
  const summaryRefresh = useSummaryRefresh(beachIds);
  const needsForecasts = useIsFocused() && date !== null;
  const forecastQueries = useQueries({
    queries: beachIds.map((beachId) => ({ ...createForecastQuery(api, beachId), enabled: needsForecasts })),
  });
  const context = { units, now, isCheckingNotices: useIsCheckingNotices(states) };

  if (date === null) {
    const entries = beaches.map((beach, index) => {
      const { summary, isLoading = false, isError = false } = states[index] ?? {};
      const data = summary ? createOutlook(beach, summary, limits, now) : undefined;
      return { beach, data, isLoading, isError, isIncomplete: !!summary && hasUnansweredSource(summary) };
    });
    return {
      rows: buildRows(CURRENT_ROWS, entries, context),
      ...describeFailures(entries),
      refresh: summaryRefresh,
    };
  }

  const entries = beaches.map((beach, index) => {
    const { data: forecast, isPending = false, isError = false } = forecastQueries[index] ?? {};
    const day = listForecastDays(now, beach.timeZone).find((each) => each.date === date);
    const data =
      forecast && day && createDayOutlook(beach, forecast, states[index]?.summary?.notices, day, limits);
    return {
      beach,
      data,
      isLoading: isPending,
      isError,
      isIncomplete: !!forecast && isForecastUnanswered(forecast),
    };
  });
  return {
    rows: buildRows(DAY_ROWS, entries, context),
    ...describeFailures(entries),
    refresh: {
      isFetching: forecastQueries.some(({ isFetching }) => isFetching),
      refetch: () =>
        Promise.all([summaryRefresh.refetch(), ...forecastQueries.map((query) => query.refetch())]),
    },
  };
}
