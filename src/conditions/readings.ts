import type { Schemas } from '@/api/types';

export type Reading = Schemas['Reading'];

export const WIND_RELATION_LABELS: Record<Schemas['WindRelation'], string> = {
  onshore: 'Onshore',
  cross: 'Cross-shore',
  offshore: 'Offshore',
};

export function findReading(
  readings: readonly Reading[] | undefined,
  metric: Schemas['Metric'],
): Reading | undefined {
  return readings?.find((reading) => reading.metric === metric);
}

export function getReadingValue(
  readings: readonly Reading[] | undefined,
  metric: Schemas['Metric'],
): number | null {
  return findReading(readings, metric)?.value ?? null;
}
