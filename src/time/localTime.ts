import { differenceInCalendarDays, format, parseISO } from 'date-fns';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { enUS } from 'date-fns/locale/en-US';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

/** Times are epoch milliseconds. A range includes `start` and excludes `end`. */
export type TimeRange = { start: number; end: number };

/** Each zone conversion calls native code on Hermes. US zones change offset only on a whole UTC hour. */
const offsetsByZoneAndHour = new Map<string, number>();
const abbreviationsByZoneAndOffset = new Map<string, string>();

/** Intl has no US English abbreviation for these zones, and gives an offset such as "GMT+10". */
const FIXED_ABBREVIATIONS: Record<string, string> = {
  'Pacific/Guam': 'ChST',
  'Pacific/Saipan': 'ChST',
  'Pacific/Pago_Pago': 'SST',
};

function getZoneOffsetMs(time: number, timeZone: string): number {
  const key = `${timeZone} ${getHourStart(time)}`;
  const offsetMs =
    offsetsByZoneAndHour.get(key) ??
    -Date.parse(`1970-01-01T00:00:00${formatInTimeZone(time, timeZone, 'xxx')}`);
  offsetsByZoneAndHour.set(key, offsetMs);
  return offsetMs;
}

/** A date whose UTC fields read as the wall clock in `timeZone`. */
function getWallClock(time: number, timeZone: string): Date {
  return new Date(time + getZoneOffsetMs(time, timeZone));
}

/** The calendar date in `timeZone`, as yyyy-MM-dd. */
export function getLocalDate(time: number, timeZone: string): string {
  return getWallClock(time, timeZone).toISOString().slice(0, 10);
}

export function getLocalHour(time: number, timeZone: string): number {
  return getWallClock(time, timeZone).getUTCHours();
}

/** Formats the calendar date in `timeZone` with a date-fns `pattern` of date tokens alone. */
export function formatLocalDate(time: number, timeZone: string, pattern: string): string {
  return format(parseISO(getLocalDate(time, timeZone)), pattern);
}

/** The instant at which clocks in `timeZone` show `clockTime` (HH:mm) on `localDate`. */
export function parseLocalTime(localDate: string, clockTime: string, timeZone: string): number {
  return fromZonedTime(`${localDate}T${clockTime}:00`, timeZone).getTime();
}

export function getHourStart(time: number): number {
  return Math.floor(time / millisecondsInHour) * millisecondsInHour;
}

export function getZoneAbbreviation(time: number, timeZone: string): string {
  const key = `${timeZone} ${getZoneOffsetMs(time, timeZone)}`;
  const abbreviation =
    FIXED_ABBREVIATIONS[timeZone] ??
    abbreviationsByZoneAndOffset.get(key) ??
    formatInTimeZone(time, timeZone, 'zzz', { locale: enUS });
  abbreviationsByZoneAndOffset.set(key, abbreviation);
  return abbreviation;
}

/** " HST" when clocks in `timeZone` differ from the phone's at `time`, otherwise "". */
export function getZoneSuffix(time: number, timeZone: string): string {
  const phoneOffsetMs = -new Date(time).getTimezoneOffset() * millisecondsInMinute;
  return getZoneOffsetMs(time, timeZone) === phoneOffsetMs ? '' : ` ${getZoneAbbreviation(time, timeZone)}`;
}

/** "9:41 AM" or "9 PM", without a zone: for axes and lists whose heading names the zone. */
export function formatClockLabel(time: number, timeZone: string): string {
  const wallClock = getWallClock(time, timeZone);
  // date-fns formats in the phone's zone, so the time is put on a date on which no zone skips an hour.
  const clock = new Date(2001, 0, 15, wallClock.getUTCHours(), wallClock.getUTCMinutes());
  return format(clock, 'h:mm a').replace(':00', '');
}

/** "9:41 AM", or "9:41 AM HST" when the phone is in another zone. */
export function formatClockTime(time: number, timeZone: string): string {
  return formatClockLabel(time, timeZone) + getZoneSuffix(time, timeZone);
}

/** The number of local midnights between `now` and `time`; negative for a past day. */
export function countDaysAhead(time: number, now: number, timeZone: string): number {
  return differenceInCalendarDays(
    parseISO(getLocalDate(time, timeZone)),
    parseISO(getLocalDate(now, timeZone)),
  );
}

/** "Today", "Tomorrow", "Yesterday", a weekday within a week, otherwise "Jul 4". */
export function formatDayName(time: number, now: number, timeZone: string): string {
  const dayCount = countDaysAhead(time, now, timeZone);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount === -1) return 'Yesterday';
  return formatLocalDate(time, timeZone, dayCount > 0 && dayCount < 7 ? 'EEEE' : 'MMM d');
}

/** "9:41 AM" today, "Sun 9:41 AM" within a week, otherwise "Jul 4 9:41 AM"; with the zone suffix. */
export function formatDayAndTime(time: number, now: number, timeZone: string): string {
  const clockTime = formatClockTime(time, timeZone);
  const dayCount = Math.abs(countDaysAhead(time, now, timeZone));
  if (dayCount === 0) return clockTime;
  return `${formatLocalDate(time, timeZone, dayCount < 7 ? 'EEE' : 'MMM d')} ${clockTime}`;
}
