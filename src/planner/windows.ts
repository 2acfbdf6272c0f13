import type { TimeRange } from '@/time/localTime';

import type { RatedHour } from './timeline';
import { findMaximum } from './valueRange';

const MIN_WINDOW_HOUR_COUNT = 2;

/** Consecutive hours that all fit. */
export type FitWindow = TimeRange & { hours: RatedHour[] };

/** Every maximal run of at least two consecutive fit hours, in order. `hours` is sorted by time. */
export function findWindows(hours: readonly RatedHour[]): FitWindow[] {
  const runs: FitWindow[] = [];
  for (const hour of hours.filter(({ fit }) => fit === 'fit')) {
    const lastRun = runs.at(-1);
    if (lastRun?.end === hour.start) {
      lastRun.end = hour.end;
      lastRun.hours.push(hour);
    } else {
      runs.push({ start: hour.start, end: hour.end, hours: [hour] });
    }
  }
  return runs.filter((run) => run.hours.length >= MIN_WINDOW_HOUR_COUNT);
}

/** The windows among the daylight hours. One that continues into the night ends at sunset. */
export function findDaylightWindows(hours: readonly RatedHour[]): FitWindow[] {
  return findWindows(hours.filter((hour) => hour.isDaylight));
}

export function findNextDaylightWindow(hours: readonly RatedHour[]): FitWindow | undefined {
  return findDaylightWindows(hours)[0];
}

/** The window to lead with: the next one in daylight, otherwise the next one at any time. */
export function findNextWindow(hours: readonly RatedHour[]): FitWindow | undefined {
  return findNextDaylightWindow(hours) ?? findWindows(hours)[0];
}

/** Whether `window` lacks two consecutive hours of daylight. */
export function isAfterDark(window: FitWindow): boolean {
  return findNextDaylightWindow(window.hours) === undefined;
}

/** The highest waves and wind of `window`. */
export function findWindowPeaks({ hours }: FitWindow): Pick<RatedHour, 'waveHeightFt' | 'windMph'> {
  return {
    waveHeightFt: findMaximum(hours.map((hour) => hour.waveHeightFt)),
    windMph: findMaximum(hours.map((hour) => hour.windMph)),
  };
}
