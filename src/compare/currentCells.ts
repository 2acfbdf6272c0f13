import { findReading, getReadingValue, WIND_RELATION_LABELS } from '@/conditions/readings';
import { countKnownHours, type Outlook } from '@/planner/outlook';
import { listWindowWarnings } from '@/planner/warnings';
import { findNextWindow, isAfterDark } from '@/planner/windows';
import { formatHourRange, formatWindowEnd } from '@/planner/windowText';
import { getTideState, listTideSegments } from '@/tides/tideCurve';
import { countDaysAhead, formatDayAndTime, formatLocalDate } from '@/time/localTime';
import { formatMeasurement, measureHeight, measureSpeed, measureTemperature } from '@/units/measurements';

import {
  type Cell,
  type CellContext,
  createCell,
  createMeasuredCell,
  findOldestOrigin,
  UNKNOWN_CELL,
} from './cell';

export function createWaterCell({ summary }: Outlook, { units }: CellContext): Cell {
  const reading = findReading(summary.readings, 'water_temp');
  return createMeasuredCell(measureTemperature(reading?.value ?? null, units), reading);
}

export function createWaveCell({ summary }: Outlook, { units }: CellContext): Cell {
  const reading = findReading(summary.readings, 'wave_height');
  const periodS = getReadingValue(summary.readings, 'wave_period');
  const details = periodS === null ? [] : [`${Math.round(periodS)} s period`];
  return createMeasuredCell(measureHeight(reading?.value ?? null, units), reading, details);
}

export function createWindCell({ summary }: Outlook, { units }: CellContext): Cell {
  const reading = findReading(summary.readings, 'wind_speed');
  const gust = measureSpeed(getReadingValue(summary.readings, 'wind_gust'), units);
  const details = [
    gust && `Gusts ${gust.value}`,
    summary.windRelation && WIND_RELATION_LABELS[summary.windRelation],
  ].filter((detail) => detail !== null);
  return createMeasuredCell(measureSpeed(reading?.value ?? null, units), reading, details);
}

export function createTideCell({ beach, summary: { tides } }: Outlook, { units, now }: CellContext): Cell {
  if (beach.kind === 'great_lake') {
    return createCell({ type: 'absent', text: 'No tides' }, { details: ['Great Lake'] });
  }
  if (!tides.station) return createCell({ type: 'absent', text: 'No tide station close enough' });
  const turn = getTideState(listTideSegments(tides), now)?.to;
  if (!turn) return UNKNOWN_CELL;
  const { source, fetchedAt } = tides.station;
  return createCell(
    { type: 'text', text: turn.isHigh ? 'High' : 'Low' },
    {
      details: [
        formatDayAndTime(turn.time, now, beach.timeZone),
        formatMeasurement(measureHeight(turn.heightFt, units)),
      ],
      origin: fetchedAt ? { kind: 'predicted', source, observedAt: fetchedAt } : null,
    },
  );
}

export function createWindowCell(
  { beach: { timeZone }, summary, hours }: Outlook,
  { now, isCheckingNotices }: CellContext,
): Cell {
  const window = findNextWindow(hours);
  const origin = findOldestOrigin([summary.series.waveHeight, summary.series.windSpeed]);
  if (!window) {
    const hourCount = countKnownHours(hours);
    if (hourCount === 0) return UNKNOWN_CELL;
    return createCell({ type: 'absent', text: 'None' }, { details: [`in ${hourCount} h`], origin });
  }
  const isToday = countDaysAhead(window.start, now, timeZone) === 0;
  const [text, hourRange] =
    window.start <= now
      ? ['Now', formatWindowEnd(window, now, timeZone)]
      : [
          isToday ? 'Today' : formatLocalDate(window.start, timeZone, 'EEE'),
          formatHourRange(window, timeZone),
        ];
  return createCell(
    { type: 'fit', text },
    {
      details: isAfterDark(window) ? [hourRange, 'After dark'] : [hourRange],
      origin,
      warnings: listWindowWarnings(window, summary.notices, now, isCheckingNotices),
    },
  );
}
