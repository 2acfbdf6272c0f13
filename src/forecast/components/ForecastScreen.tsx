import { type ReactNode, useState } from 'react';

import type { Beach } from '@/catalog/beaches';
import { useForecast } from '@/conditions/queries';
import { ScreenHeader } from '@/navigation/HeaderTitle';
import { useNotices } from '@/notices/hooks/useNotices';
import { ScreenFailure } from '@/readings/LoadFailure';
import { useTides } from '@/tides/queries';
import { Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';

import { ForecastContent, type ForecastView } from './ForecastContent';
import { ForecastSkeleton } from './ForecastSkeleton';

const VIEW_OPTIONS = [
  { value: 'days', label: '7 days' },
  { value: 'week', label: 'Your week' },
] as const;

type ForecastScreenProps = { beach: Beach; initialView?: ForecastView };

export function ForecastScreen({ beach, initialView = 'days' }: ForecastScreenProps): ReactNode {
  const [view, setView] = useState(initialView);
  const forecastQuery = useForecast(beach.id);
  const tidesQuery = useTides(beach.id);
  const noticesQuery = useNotices(beach.id);
  const forecast = forecastQuery.data;
  const hasFailed = !forecast && forecastQuery.errorUpdateCount > 0;
  return (
    <Screen
      onRefresh={() => Promise.all([forecastQuery.refetch(), tidesQuery.refetch(), noticesQuery.refetch()])}
    >
      <ScreenHeader title="Forecast" subtitle={beach.name} />
      {hasFailed ? (
        <ScreenFailure subject="the forecast" query={forecastQuery} />
      ) : (
        <>
          <SegmentedControl label="Forecast view" options={VIEW_OPTIONS} value={view} onChange={setView} />
          {forecast ? (
            <ForecastContent
              beach={beach}
              view={view}
              forecast={forecast}
              forecastQuery={forecastQuery}
              tidesQuery={tidesQuery}
            />
          ) : (
            <ForecastSkeleton view={view} hasTides={beach.kind === 'ocean'} />
          )}
        </>
      )}
    </Screen>
  );
}

/** What the link of a shared stretch opens. */
export function YourWeekScreen({ beach }: { beach: Beach }): ReactNode {
  return <ForecastScreen beach={beach} initialView="week" />;
}
