import type { Schemas } from '@/api/types';
import { type Measurement, measureHeight, type Units } from '@/units/measurements';

/** A report as anyone may see it. This is the form that the offline cache holds. */
export type PublicReport = Omit<Schemas['VisibilityReport'], 'isOwn'>;

export type Report = Schemas['VisibilityReport'];

export function toPublicReport({ isOwn: _isOwn, ...report }: Report): PublicReport {
  return report;
}

/** The reports that have not reached the beach's midnight, marked with whether they are the member's own. */
export function selectCurrentReports(reports: PublicReport[], ownReportIds: string[], now: number): Report[] {
  return reports
    .filter(({ expiresAt }) => Date.parse(expiresAt) > now)
    .map((report) => ({ ...report, isOwn: ownReportIds.includes(report.id) }));
}

/** A swimmer's estimate, so a whole number shows without ".0". */
export function measureVisibility(visibilityFt: number, units: Units): Measurement | null {
  const measurement = measureHeight(visibilityFt, units);
  return measurement && { ...measurement, value: measurement.value.replace(/\.0$/, '') };
}
