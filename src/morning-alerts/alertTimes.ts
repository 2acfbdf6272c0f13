import { format } from 'date-fns';
import { millisecondsInDay, minutesInHour } from 'date-fns/constants';

import { getLocalDate, getZoneAbbreviation, getZoneSuffix, parseLocalTime } from '@/time/localTime';

const EARLIEST_MINUTE = 5 * minutesInHour;
const LATEST_MINUTE = 9 * minutesInHour;
const STEP_MINUTES = 15;

export const ALERT_TIME_COUNT = (LATEST_MINUTE - EARLIEST_MINUTE) / STEP_MINUTES + 1;

/** The selectable time (HH:mm) at `index`, from 05:00 to 09:00. */
export function getAlertTimeAt(index: number): string {
  const minuteOfDay = EARLIEST_MINUTE + index * STEP_MINUTES;
  const parts = [Math.floor(minuteOfDay / minutesInHour), minuteOfDay % minutesInHour];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** The index of the selectable time nearest to `alertLocalTime`. */
export function findAlertTimeIndex(alertLocalTime: string): number {
  const [hour = 0, minute = 0] = alertLocalTime.split(':').map(Number);
  return Math.round((hour * minutesInHour + minute - EARLIEST_MINUTE) / STEP_MINUTES);
}

/** The first instant after `now` at which clocks in `timeZone` show `alertLocalTime`. */
export function getNextAlertTime(alertLocalTime: string, timeZone: string, now: number): number {
  const todaysTime = parseLocalTime(getLocalDate(now, timeZone), alertLocalTime, timeZone);
  if (todaysTime > now) return todaysTime;
  // 24 hours after a morning time is on the next date, also across a clock change.
  return parseLocalTime(getLocalDate(todaysTime + millisecondsInDay, timeZone), alertLocalTime, timeZone);
}

/** "6:00 AM HST", with the zone that is in effect at the next alert. */
export function formatAlertTime(alertLocalTime: string, timeZone: string, now: number): string {
  const zone = getZoneAbbreviation(getNextAlertTime(alertLocalTime, timeZone, now), timeZone);
  return `${alertLocalTime.replace(/^0/, '')} AM ${zone}`;
}

/** What the phone's clock shows at the next alert: "12:00 PM". Null when it agrees with the beach's. */
export function formatPhoneAlertTime(alertLocalTime: string, timeZone: string, now: number): string | null {
  const alertTime = getNextAlertTime(alertLocalTime, timeZone, now);
  return getZoneSuffix(alertTime, timeZone) === '' ? null : format(alertTime, 'h:mm a');
}
