import { format } from 'date-fns';

import type { Schemas } from '@/api/types';
import { getLocalDate } from '@/time/localTime';

export type MarineLife = Schemas['MarineLife'];
export type MarineSighting = Schemas['MarineSighting'];

/** The common name with an initial capital, or the scientific name if there is none. */
export function getDisplayName({ commonName, scientificName }: MarineSighting): string {
  const name = commonName ?? scientificName;
  return name.charAt(0).toUpperCase() + name.slice(1);
}

export function formatReportCount(count: number): string {
  return count === 1 ? '1 report' : `${count.toLocaleString('en-US')} reports`;
}

/** The source's credit verbatim, followed by the licence unless the credit already names it. */
export function formatPhotoCredit({ attribution, licence }: MarineSighting): string | null {
  if (attribution === null || licence === null) return null;
  return attribution.includes(`(${licence})`) ? attribution : `${attribution} · ${licence}`;
}

/** "this month", or "in June 2027" for a cached reply that has outlived its month. */
export function formatReportPeriod({ year, month }: MarineLife, now: number, timeZone: string): string {
  const firstDay = new Date(year, month - 1);
  const isCurrentMonth = getLocalDate(now, timeZone).startsWith(format(firstDay, 'yyyy-MM'));
  return isCurrentMonth ? 'this month' : `in ${format(firstDay, 'MMMM yyyy')}`;
}

/** "July in past years". */
export function formatPastYearsTitle({ year, month }: MarineLife): string {
  return `${format(new Date(year, month - 1), 'MMMM')} in past years`;
}
