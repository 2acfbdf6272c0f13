import { differenceInCalendarDays, format, parseISO } from 'date-fns';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { enUS } from 'date-fns/locale/en-US';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

/** Times are epoch milliseconds. A range includes `start` and excludes `end`. */
export type TimeRange = { start: number; end: number };

type ZoneRule = { offsetMs: number; abbreviation: string };

/** Each zone conversion calls native code on Hermes. US zones change offset only on a whole UTC hour. */
const zoneRulesByHour = new Map<string, ZoneRule>();

function getZoneRule(time: number, timeZone: string): ZoneRule {
  const key = `${timeZone} ${Math.floor(time / millisecondsInHour)}`;
  let rule = zoneRulesByHour.get(key);
  if (!rule) {
    const [offset, abbreviation = ''] = formatInTimeZone(time, timeZone, 'xxx zzz', { locale: enUS }).split(
      ' ',
    );
    rule = { offsetMs: -Date.parse(`1970-01-01T00:00:00${offset}`), abbreviation };
    zoneRulesByHour.set(key, rule);
  }
  return rule;
}

/** A date whose UTC fields read as the wall clock in `timeZone`. */
function getWallClock(time: number, timeZone: string): Date {
  return new Date(time + getZoneRule(time, timeZone).offsetMs);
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
  return getZoneRule(time, timeZone).abbreviation;
}

/** " HST" when clocks in `timeZone` differ from the phone's at `time`, otherwise "". */
export function getZoneSuffix(time: number, timeZone: string): string {
  const { offsetMs, abbreviation } = getZoneRule(time, timeZone);
  return offsetMs + new Date(time).getTimezoneOffset() * millisecondsInMinute === 0 ? '' : ` ${abbreviation}`;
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

/** "9:41 AM" today, otherwise "Sun 9:41 AM"; with the zone when the phone is in another. */
export function formatDayAndTime(time: number, now: number, timeZone: string): string {
  const clockTime = formatClockTime(time, timeZone);
  if (countDaysAhead(time, now, timeZone) === 0) return clockTime;
  return `${formatLocalDate(time, timeZone, 'EEE')} ${clockTime}`;
}
