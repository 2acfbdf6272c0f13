import type { Schemas } from '@/api/types';
import type { Beach } from '@/catalog/beaches';
import { isWithinRange, type LocalDay } from '@/forecast/days';
import { measureRange } from '@/forecast/daySummary';
import { formatRainChance } from '@/forecast/hourColumns';
import type { NoticeSet } from '@/notices/types';
import { buildTimeline, type RatedHour, rateHours } from '@/planner/timeline';
import { findMaximum, findValueRange } from '@/planner/valueRange';
import { listWindowWarnings } from '@/planner/warnings';
import { findDaylightWindows } from '@/planner/windows';
import { formatHourRange } from '@/planner/windowText';
import type { Limits } from '@/preferences/model';
import { measureHeight, measureSpeed, measureTemperature } from '@/units/measurements';

import {
  type Cell,
  type CellContext,
  createCell,
  createMeasuredCell,
  findOldestOrigin,
  UNKNOWN_CELL,
} from './cell';

/** The daylight hours of one beach on one day. */
export type DayOutlook = {
  beach: Beach;
  series: Schemas['ForecastSeries'];
  forecastHours: Schemas['ForecastHour'][];
  ratedHours: RatedHour[];
  notices: NoticeSet | undefined;
};

export function createDayOutlook(
  beach: Beach,
  { hours, series }: Schemas['Forecast'],
  notices: NoticeSet | undefined,
  day: LocalDay,
  limits: Limits,
): DayOutlook {
  const timeline = buildTimeline(hours, day, beach).filter((hour) => hour.isDaylight);
  const forecastHours = hours.filter(({ time }) =>
    timeline.some((hour) => isWithinRange(Date.parse(time), hour)),
  );
  return { beach, series, forecastHours, ratedHours: rateHours(timeline, limits), notices };
}

export function createDayWaveCell({ forecastHours, series }: DayOutlook, { units }: CellContext): Cell {
  const range = findValueRange(forecastHours.map((hour) => hour.waveHeightFt));
  const measurement = measureRange(range, (feet) => measureHeight(feet, units));
  return createMeasuredCell(measurement, series.waveHeight, [], 'range');
}

export function createDayWindCell({ forecastHours, series }: DayOutlook, { units }: CellContext): Cell {
  const range = findValueRange(forecastHours.map((hour) => hour.windMph));
  const measurement = measureRange(range, (mph) => measureSpeed(mph, units));
  const gust = measureSpeed(findMaximum(forecastHours.map((hour) => hour.gustMph)), units);
  return createMeasuredCell(measurement, series.windSpeed, gust ? [`Gusts ${gust.value}`] : [], 'range');
}

export function createDayAirCell({ forecastHours, series }: DayOutlook, { units }: CellContext): Cell {
  const highF = findMaximum(forecastHours.map((hour) => hour.airTempF));
  const rainChance = formatRainChance(findMaximum(forecastHours.map((hour) => hour.rainChancePct)), highF);
  return createMeasuredCell(measureTemperature(highF, units), series.airTemp, rainChance ? [rainChance] : []);
}

/** The number of daylight hours in windows, then each window. The warnings are those of the whole day. */
export function createDayWindowCell(
  { beach, series, ratedHours, notices }: DayOutlook,
  { now, isCheckingNotices }: CellContext,
): Cell {
  const [firstHour, lastHour] = [ratedHours[0], ratedHours.at(-1)];
  if (!firstHour || !lastHour) return createCell({ type: 'absent', text: 'No daylight' });
  const daylight = { start: firstHour.start, end: lastHour.end, hours: ratedHours };
  const parts = {
    origin: findOldestOrigin([series.waveHeight, series.windSpeed]),
    warnings: listWindowWarnings(daylight, notices, now, isCheckingNotices),
  };
  const windows = findDaylightWindows(ratedHours);
  if (windows.length === 0) {
    const isKnown = ratedHours.every(({ fit }) => fit !== 'unknown');
    return isKnown ? createCell({ type: 'absent', text: 'None' }, parts) : UNKNOWN_CELL;
  }
  const hourCount = windows.flatMap((window) => window.hours).length;
  // Only the last range names the zone.
  const details = windows.map((window) =>
    formatHourRange(window, beach.timeZone, window === windows.at(-1) ? undefined : ''),
  );
  return createCell({ type: 'fit', text: `${hourCount} h` }, { ...parts, details });
}
