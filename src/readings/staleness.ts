import { millisecondsInHour } from 'date-fns/constants';

import type { Schemas } from '@/api/types';

export type ReadingKind = Schemas['ReadingKind'];

/** Predicted tides come from astronomy, so they never turn stale. */
const MAX_FRESH_AGE_MS: Record<ReadingKind, number> = {
  observed: 6 * millisecondsInHour,
  modeled: 24 * millisecondsInHour,
  predicted: Infinity,
};

export function isStale(kind: ReadingKind, observedAt: number, now: number): boolean {
  return now - observedAt > MAX_FRESH_AGE_MS[kind];
}
