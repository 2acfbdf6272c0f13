import type { Preferences } from '@/preferences/model';
import {
  countDaysAhead,
  formatClockLabel,
  formatDayName,
  formatLocalDate,
  getZoneAbbreviation,
  getZoneSuffix,
  type TimeRange,
} from '@/time/localTime';
import { UNKNOWN_TEXT } from '@/units/measurements';

import { formatSpeed, formatWaveAgainstLimit } from './limitText';
import type { RatedHour } from './timeline';
import { findWindowPeaks, type FitWindow } from './windows';

/** Midnight belongs to the day that it ends. */
function endsOnLaterDay({ start, end }: TimeRange, timeZone: string): boolean {
  return countDaysAhead(end - 1, start, timeZone) > 0;
}

function formatRangeEnd(range: TimeRange, timeZone: string): string {
  const clockLabel = formatClockLabel(range.end, timeZone);
  if (!endsOnLaterDay(range, timeZone)) return clockLabel.replace('12 AM', 'midnight');
  return `${formatLocalDate(range.end, timeZone, 'EEE')} ${clockLabel}`;
}

/** "9–11 AM", "9 AM–12 PM" or "9 PM–Sun 2 AM". A range across a clock change names both zones. */
export function formatHourRange(
  range: TimeRange,
  timeZone: string,
  zoneSuffix = getZoneSuffix(range.start, timeZone),
): string {
  const startLabel = formatClockLabel(range.start, timeZone);
  const endLabel = formatRangeEnd(range, timeZone);
  const startZone = getZoneAbbreviation(range.start, timeZone);
  const endZone = getZoneAbbreviation(range.end, timeZone);
  if (startZone !== endZone) return `${startLabel} ${startZone}–${endLabel} ${endZone}`;
  const [startHour, startPeriod] = startLabel.split(' ');
  const isWithinPeriod = !endsOnLaterDay(range, timeZone) && endLabel.endsWith(` ${startPeriod}`);
  return `${isWithinPeriod ? startHour : startLabel}–${endLabel}${zoneSuffix}`;
}

/** "until 1 PM" or "until Sun 2 AM", for a window that has begun. */
export function formatWindowEnd({ end }: TimeRange, now: number, timeZone: string): string {
  return `until ${formatRangeEnd({ start: now, end }, timeZone)}${getZoneSuffix(end, timeZone)}`;
}

/** "Now until 1 PM" or "Today 9 AM–12 PM", with the zone when the phone is in another. */
export function formatWindow(window: TimeRange, now: number, timeZone: string): string {
  if (window.start <= now) return `Now ${formatWindowEnd(window, now, timeZone)}`;
  return `${formatDayName(window.start, now, timeZone)} ${formatHourRange(window, timeZone)}`;
}

/** The headline without a window. `knownHourCount` is how far ahead that can be claimed. */
export function formatNoWindow(knownHourCount: number): string {
  return knownHourCount === 0 ? UNKNOWN_TEXT : `None in ${knownHourCount} h`;
}

/** The highest waves and wind of `window`, formatted: { wave: "1.6 ft", wind: "6 mph" }. */
export function formatWindowPeaks(
  window: FitWindow,
  { limits, units }: Pick<Preferences, 'limits' | 'units'>,
): { wave: string; wind: string } {
  const { waveHeightFt, windMph } = findWindowPeaks(window);
  return {
    wave: formatWaveAgainstLimit(waveHeightFt, limits.maxWaveFt, units),
    wind: formatSpeed(windMph, units),
  };
}

/** "14 of 48 hours fit", followed by ", 6 not known" if any hour is unknown. */
export function formatFitCount(hours: readonly RatedHour[]): string {
  const fitCount = hours.filter(({ fit }) => fit === 'fit').length;
  const unknownCount = hours.filter(({ fit }) => fit === 'unknown').length;
  const text = `${fitCount} of ${hours.length} ${hours.length === 1 ? 'hour' : 'hours'} fit`;
  return unknownCount > 0 ? `${text}, ${unknownCount} not known` : text;
}

/** "Sat, Jul 17, 9 AM–12 PM EDT": for text that is read later, or in another zone. */
export function formatDatedWindow(window: TimeRange, timeZone: string): string {
  const hourRange = formatHourRange(window, timeZone, ` ${getZoneAbbreviation(window.start, timeZone)}`);
  return `${formatLocalDate(window.start, timeZone, 'EEE, MMM d')}, ${hourRange}`;
}
