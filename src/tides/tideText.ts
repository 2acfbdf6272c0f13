import { formatTimeUntil } from '@/time/durations';
import { formatDayAndTime } from '@/time/localTime';
import { preventLineBreaks } from '@/ui/preventLineBreaks';
import { formatMeasurement, measureHeight, type Units, UNKNOWN_TEXT } from '@/units/measurements';

import type { TideState, TideTurn } from './tideCurve';

export function getDirectionLabel(state: TideState | null): string {
  if (!state) return UNKNOWN_TEXT;
  return state.isRising ? 'Rising' : 'Falling';
}

/** "High 4.3 ft". */
export function describeTurn({ isHigh, heightFt }: TideTurn, units: Units): string {
  return `${isHigh ? 'High' : 'Low'} ${formatMeasurement(measureHeight(heightFt, units))}`;
}

/** "High 4.3 ft in 3 h 17 min". */
export function describeNextTurn({ to }: TideState, now: number, units: Units): string {
  return `${describeTurn(to, units)} in ${preventLineBreaks(formatTimeUntil(to.time, now))}`;
}

/** "2.1 ft at 3:20 PM". */
export function describeTideAt(
  time: number,
  state: TideState | null,
  { now, units, timeZone }: { now: number; units: Units; timeZone: string },
): string {
  const height = formatMeasurement(measureHeight(state?.heightFt ?? null, units));
  return `${height} at ${formatDayAndTime(time, now, timeZone)}`;
}
