import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { Schemas } from '@/api/types';
import type { Beach } from '@/catalog/beaches';
import { listForecastDays } from '@/forecast/days';
import { hasWaterForecast } from '@/forecast/daySummary';
import { ForecastFooter } from '@/planner/components/ForecastFooter';
import { ForecastStatus } from '@/planner/components/ForecastStatus';
import { listPlanningSeries } from '@/planner/sources';
import { InlineFailure } from '@/readings/LoadFailure';
import { useNow } from '@/time/clock';
import { getHourStart } from '@/time/localTime';
import { Card } from '@/ui/Card';

import type { TidesQuery } from './DayTides';
import { SevenDays } from './SevenDays';
import { TideSource } from './TideSource';
import { YourWeek } from './YourWeek';

export type ForecastView = 'days' | 'week';

type ForecastContentProps = {
  beach: Beach;
  view: ForecastView;
  forecast: Schemas['Forecast'];
  forecastQuery: UseQueryResult;
  tidesQuery: TidesQuery;
};

export function ForecastContent({
  beach,
  view,
  forecast,
  forecastQuery,
  tidesQuery,
}: ForecastContentProps): ReactNode {
  const days = listForecastDays(getHourStart(useNow()), beach.timeZone);
  const dailySeries = [
    ...(hasWaterForecast(forecast) ? [{ name: 'water', series: forecast.series.waterTemp }] : []),
    { name: 'air', series: forecast.series.airTemp },
    { name: 'rain', series: forecast.series.rainChance },
  ];
  const namedSeries = [...listPlanningSeries(forecast), ...(view === 'days' ? dailySeries : [])];
  const haveTidesFailed = beach.kind === 'ocean' && !tidesQuery.data && tidesQuery.errorUpdateCount > 0;
  return (
    <>
      <ForecastStatus query={forecastQuery} namedSeries={namedSeries} timeZone={beach.timeZone} />
      {haveTidesFailed && (
        <Card>
          <InlineFailure subject="the tides" query={tidesQuery} />
        </Card>
      )}
      {view === 'days' ? (
        <SevenDays beach={beach} forecast={forecast} days={days} tidesQuery={tidesQuery} />
      ) : (
        <YourWeek beach={beach} forecast={forecast} days={days} tides={tidesQuery.data} />
      )}
      <ForecastFooter namedSeries={namedSeries}>
        <TideSource beach={beach} tides={tidesQuery.data} />
      </ForecastFooter>
    </>
  );
}
