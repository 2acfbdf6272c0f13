import type { ReactNode } from 'react';

import type { Schemas } from '@/api/types';
import type { Beach } from '@/catalog/beaches';
import type { LocalDay } from '@/forecast/days';
import { hasWaterForecast, summarizeDay } from '@/forecast/daySummary';
import { useDisplayStates } from '@/notices/hooks/useDisplayStates';
import { useNotices } from '@/notices/hooks/useNotices';
import { getDefaultRiskLabel } from '@/notices/presentation';
import { Banner } from '@/ui/Banner';
import { icons } from '@/ui/icons';

import { CurrentWater } from './CurrentWater';
import { DayCard } from './DayCard';
import type { TidesQuery } from './DayTides';

/** The scales end no lower than this, so that a calm week does not fill its meters. */
const MIN_SCALE = { waveFt: 4, windMph: 15 };

type SevenDaysProps = {
  beach: Beach;
  forecast: Schemas['Forecast'];
  days: LocalDay[];
  tidesQuery: TidesQuery;
};

export function SevenDays({ beach, forecast, days, tidesQuery }: SevenDaysProps): ReactNode {
  const noticesQuery = useNotices(beach.id);
  const riskState = useDisplayStates(noticesQuery).ripCurrent;
  const summaries = days.map((day) => summarizeDay(day, forecast.hours));
  const scale = {
    waveFt: Math.max(MIN_SCALE.waveFt, ...summaries.flatMap((day) => day.waveRangeFt?.max ?? [])),
    windMph: Math.max(MIN_SCALE.windMph, ...summaries.flatMap((day) => day.windRangeMph?.max ?? [])),
  };
  return (
    <>
      {riskState !== 'current' && riskState !== 'loading' && (
        <Banner
          icon={icons.warning}
          title={`Couldn’t check the ${getDefaultRiskLabel(beach).toLowerCase()}`}
        />
      )}
      {!hasWaterForecast(forecast) && <CurrentWater beach={beach} />}
      {summaries.map((day) => (
        <DayCard
          key={day.date}
          beach={beach}
          day={day}
          scale={scale}
          hasWaterForecast={hasWaterForecast(forecast)}
          notices={noticesQuery.data}
          tidesQuery={tidesQuery}
        />
      ))}
    </>
  );
}
