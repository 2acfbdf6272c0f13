import type { ReactNode } from 'react';

import type { LimitName } from '@/planner/fit';
import { useLiveLimits } from '@/planner/limitDraft';
import { type RatedHour, rateHours, type TimelineHour } from '@/planner/timeline';

import { FitStrip } from './FitStrip';
import { type Bar, LimitBars } from './LimitBars';

function listBars(
  hours: RatedHour[],
  valueKey: 'waveHeightFt' | 'windMph' | 'gustMph',
  limitNames: LimitName[],
): Bar[] {
  return hours.map((hour) => ({
    value: hour[valueKey],
    isExcluded: hour.exceededLimits.some((name) => limitNames.includes(name)),
  }));
}

/** The bars and the strip. They follow a slider while it is dragged, and their height never changes. */
export function ChartRows({ timeline }: { timeline: readonly TimelineHour[] }): ReactNode {
  const limits = useLiveLimits();
  const hours = rateHours(timeline, limits);
  return (
    <>
      <LimitBars bars={listBars(hours, 'waveHeightFt', ['wave'])} limit={limits.maxWaveFt} />
      <LimitBars
        bars={listBars(hours, 'windMph', ['wind', 'onshore', 'offshore'])}
        limit={limits.maxWindMph}
      />
      <LimitBars bars={listBars(hours, 'gustMph', ['gust'])} limit={limits.maxGustMph} />
      <FitStrip hours={hours} size="large" />
    </>
  );
}
