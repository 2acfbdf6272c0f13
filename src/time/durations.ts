import { differenceInHours, differenceInMinutes } from 'date-fns';

/** "just now", "18 min ago", "3 h ago" or, from two days on, "4 days ago". */
export function formatAge(time: number, now: number): string {
  const minuteCount = differenceInMinutes(now, time);
  const hourCount = differenceInHours(now, time);
  if (minuteCount < 1) return 'just now';
  if (hourCount < 1) return `${minuteCount} min ago`;
  if (hourCount < 48) return `${hourCount} h ago`;
  return `${Math.floor(hourCount / 24)} days ago`;
}

/** The time from `now` to `time`: "17 min", "3 h" or "3 h 17 min". */
export function formatTimeUntil(time: number, now: number): string {
  const totalMinutes = differenceInMinutes(time, now, { roundingMethod: 'ceil' });
  const hourCount = Math.floor(totalMinutes / 60);
  const minuteCount = totalMinutes % 60;
  if (hourCount === 0) return `${minuteCount} min`;
  return minuteCount === 0 ? `${hourCount} h` : `${hourCount} h ${minuteCount} min`;
}

/** "in 3 h 17 min". */
export function formatCountdown(time: number, now: number): string {
  return `in ${formatTimeUntil(time, now)}`;
}
