import type { RatedHour } from '@/planner/timeline';
import { findWindows, type FitWindow } from '@/planner/windows';
import { getTideState, type TideSegment } from '@/tides/tideCurve';
import type { TimeRange } from '@/time/localTime';

/** Cuts each window into pairs of hours from its start. An odd last hour is left over. */
function pairHours(hours: readonly RatedHour[]): FitWindow[] {
  return findWindows(hours).flatMap((window) =>
    window.hours.flatMap((first, index) => {
      const second = window.hours[index + 1];
      return index % 2 === 0 && second
        ? [{ start: first.start, end: second.end, hours: [first, second] }]
        : [];
    }),
  );
}

/** Non-overlapping two-hour stretches, in order. Daylight is paired first, so that no night hour costs a daylight stretch. */
export function findStretches(hours: readonly RatedHour[]): FitWindow[] {
  const daylightStretches = pairHours(hours.filter((hour) => hour.isDaylight));
  const pairedHours = new Set(daylightStretches.flatMap((stretch) => stretch.hours));
  const otherStretches = pairHours(hours.filter((hour) => !pairedHours.has(hour)));
  return [...daylightStretches, ...otherStretches].sort((first, second) => first.start - second.start);
}

/** "high tide" or "low tide" if the tide turns within `range`, otherwise "rising" or "falling". */
export function describeTide(segments: TideSegment[], range: TimeRange): string {
  const state = getTideState(segments, range.start);
  if (!state) return 'tide not known';
  if (state.to.time < range.end) return state.to.isHigh ? 'high tide' : 'low tide';
  return state.isRising ? 'rising' : 'falling';
}
