import type { Schemas } from '@/api/types';
import { findReading, getReadingValue, WIND_RELATION_LABELS } from '@/conditions/readings';
import type { WindowWarning } from '@/notices/windowWarnings';
import { listWindowWarnings } from '@/planner/warnings';
import { findNextWindow, isAfterDark } from '@/planner/windows';
import { formatHourRange, formatWindow } from '@/planner/windowText';
import type { ProvenanceProps } from '@/readings/Provenance';
import { getTideState, listTideSegments } from '@/tides/tideCurve';
import { countDaysAhead, formatDayAndTime, formatLocalDate } from '@/time/localTime';
import {
  formatMeasurement,
  measureHeight,
  type Measurement,
  measureSpeed,
  measureTemperature,
  type Units,
  UNKNOWN_TEXT,
} from '@/units/measurements';

import { countKnownHours, type Outlook } from './outlook';

export type Origin = Pick<ProvenanceProps, 'kind' | 'source' | 'observedAt'>;

/** What one beach shows in one row of the comparison. */
export type Cell = {
  headline:
    | { type: 'measurement'; measurement: Measurement }
    /** `fit` names a window, and `absent` says why there is no value. */
    | { type: 'text' | 'fit' | 'absent'; text: string };
  details: string[];
  origins: Origin[];
  warnings: WindowWarning[];
};

export type CellContext = { units: Units; now: number; isFetching: boolean };

function createCell(headline: Cell['headline'], parts: Partial<Cell> = {}): Cell {
  return { headline, details: [], origins: [], warnings: [], ...parts };
}

export const UNKNOWN_CELL = createCell({ type: 'absent', text: UNKNOWN_TEXT });

function listOrigins(sources: (Schemas['Provenance'] | undefined)[]): Origin[] {
  return sources.flatMap((each) =>
    each?.observedAt ? [{ kind: each.kind, source: each.source, observedAt: each.observedAt }] : [],
  );
}

function listOldestPerSource(origins: Origin[]): Origin[] {
  const newestFirst = [...origins].sort(
    (first, second) => Date.parse(second.observedAt) - Date.parse(first.observedAt),
  );
  return [...new Map(newestFirst.map((origin) => [origin.source, origin])).values()];
}

function createReadingCell(
  reading: Schemas['Reading'] | undefined,
  measure: (value: number | null, units: Units) => Measurement | null,
  units: Units,
  details: string[] = [],
): Cell {
  const measurement = measure(reading?.value ?? null, units);
  if (!measurement) return UNKNOWN_CELL;
  return createCell({ type: 'measurement', measurement }, { details, origins: listOrigins([reading]) });
}

export function createWaterCell({ summary }: Outlook, { units }: CellContext): Cell {
  return createReadingCell(findReading(summary.readings, 'water_temp'), measureTemperature, units);
}

export function createWaveCell({ summary }: Outlook, { units }: CellContext): Cell {
  const periodS = getReadingValue(summary.readings, 'wave_period');
  const details = periodS === null ? [] : [`${Math.round(periodS)} s period`];
  return createReadingCell(findReading(summary.readings, 'wave_height'), measureHeight, units, details);
}

export function createWindCell({ summary }: Outlook, { units }: CellContext): Cell {
  const gust = measureSpeed(getReadingValue(summary.readings, 'wind_gust'), units);
  const details = [
    gust && `Gusts ${gust.value}`,
    summary.windRelation && WIND_RELATION_LABELS[summary.windRelation],
  ];
  const windSpeed = findReading(summary.readings, 'wind_speed');
  return createReadingCell(
    windSpeed,
    measureSpeed,
    units,
    details.filter((detail) => detail !== null),
  );
}

export function createTideCell({ beach, summary: { tides } }: Outlook, { units, now }: CellContext): Cell {
  if (beach.kind === 'great_lake')
    return createCell({ type: 'absent', text: 'No tides' }, { details: ['Great Lake'] });
  if (!tides.station)
    return createCell({ type: 'absent', text: 'No tide station' }, { details: ['close enough'] });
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
      origins: fetchedAt ? [{ kind: 'predicted', source, observedAt: fetchedAt }] : [],
    },
  );
}

export function createWindowCell(
  { beach: { timeZone }, summary, hours }: Outlook,
  { now, isFetching }: CellContext,
): Cell {
  const window = findNextWindow(hours);
  const origins = listOldestPerSource(listOrigins([summary.series.waveHeight, summary.series.windSpeed]));
  if (!window) {
    const hourCount = countKnownHours(hours);
    if (hourCount === 0) return UNKNOWN_CELL;
    return createCell({ type: 'absent', text: 'None' }, { details: [`in ${hourCount} h`], origins });
  }
  const dayLabel =
    countDaysAhead(window.start, now, timeZone) === 0
      ? 'Today'
      : formatLocalDate(window.start, timeZone, 'EEE');
  const [text, hourRange] =
    window.start <= now
      ? ['Now', formatWindow(window, now, timeZone).replace('Now ', '')]
      : [dayLabel, formatHourRange(window, timeZone)];
  return createCell(
    { type: 'fit', text },
    {
      details: isAfterDark(window) ? [hourRange, 'After dark'] : [hourRange],
      origins,
      warnings: listWindowWarnings(window, summary.notices, now, isFetching),
    },
  );
}
