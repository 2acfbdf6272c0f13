import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import type { Beach } from '@/catalog/beaches';
import { useForecast } from '@/conditions/queries';
import { ScreenHeader } from '@/navigation/HeaderTitle';
import { useNotices } from '@/notices/hooks/useNotices';
import { combineForecasts } from '@/planner/latestData';
import { OUTLOOK_HOUR_COUNT } from '@/planner/outlook';
import { listPlanningSeries } from '@/planner/sources';
import { ScreenFailure } from '@/readings/LoadFailure';
import { useCachedSummary } from '@/summaries/hooks/useSummaries';
import { useNow } from '@/time/clock';
import { getHourStart } from '@/time/localTime';
import { Card } from '@/ui/Card';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';

import { ForecastFooter } from './ForecastFooter';
import { ForecastStatus } from './ForecastStatus';
import { LimitsEditor } from './LimitsEditor';
import { PlanContent } from './PlanContent';

function PlanSkeleton(): ReactNode {
  return (
    <>
      <Card accessible role="progressbar" aria-label="Loading the forecast">
        <Skeleton height={16} width="45%" />
        <Skeleton height={32} width="75%" />
        <Skeleton height={216} />
        <Skeleton height={114} />
      </Card>
      <LimitsEditor />
    </>
  );
}

export function PlanScreen({ beach }: { beach: Beach }): ReactNode {
  const forecastQuery = useForecast(beach.id);
  const noticesQuery = useNotices(beach.id);
  const forecast = combineForecasts(forecastQuery.data, useCachedSummary(beach.id), getHourStart(useNow()));
  const hasFailed = forecastQuery.errorUpdateCount > 0;
  return (
    <Screen onRefresh={() => Promise.all([forecastQuery.refetch(), noticesQuery.refetch()])}>
      <ScreenHeader title="Plan window" subtitle={`${beach.name} · next ${OUTLOOK_HOUR_COUNT} hours`} />
      {/* From iOS 26, a swipe anywhere goes back by default, which would take over a slider's drag. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      {forecast && (
        <>
          <ForecastStatus
            query={forecastQuery}
            namedSeries={listPlanningSeries(forecast)}
            timeZone={beach.timeZone}
          />
          <PlanContent beach={beach} forecast={forecast} />
          <ForecastFooter namedSeries={listPlanningSeries(forecast)} />
        </>
      )}
      {!forecast &&
        (hasFailed ? <ScreenFailure subject="the forecast" query={forecastQuery} /> : <PlanSkeleton />)}
    </Screen>
  );
}
