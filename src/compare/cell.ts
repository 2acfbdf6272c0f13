import type { Schemas } from '@/api/types';
import type { WindowWarning } from '@/notices/windowWarnings';
import type { ProvenanceProps } from '@/readings/Provenance';
import { formatMeasurement, type Measurement, type Units, UNKNOWN_TEXT } from '@/units/measurements';

export type Origin = Pick<ProvenanceProps, 'kind' | 'source' | 'observedAt'>;

/** What one beach shows in one row of the comparison. */
export type Cell = {
  headline:
    | { type: 'measurement' | 'range'; measurement: Measurement }
    /** `fit` names a window, and `absent` says why there is no value. */
    | { type: 'text' | 'fit' | 'absent'; text: string };
  details: string[];
  origin: Origin | null;
  warnings: WindowWarning[];
};

export type CellContext = { units: Units; now: number; isCheckingNotices: boolean };

export function createCell(headline: Cell['headline'], parts: Partial<Cell> = {}): Cell {
  return { headline, details: [], origin: null, warnings: [], ...parts };
}

export const UNKNOWN_CELL = createCell({ type: 'absent', text: UNKNOWN_TEXT });

/** A value that rests on several sources is as old as the oldest of them. */
export function findOldestOrigin(provenances: (Schemas['Provenance'] | undefined)[]): Origin | null {
  const origins = provenances.flatMap((each) =>
    each?.observedAt ? [{ kind: each.kind, source: each.source, observedAt: each.observedAt }] : [],
  );
  origins.sort((first, second) => Date.parse(first.observedAt) - Date.parse(second.observedAt));
  const sources = new Set(origins.map(({ source }) => source));
  return origins[0] ? { ...origins[0], source: [...sources].join(', ') } : null;
}

export function createMeasuredCell(
  measurement: Measurement | null,
  provenance: Schemas['Provenance'] | undefined,
  details: string[] = [],
  type: 'measurement' | 'range' = 'measurement',
): Cell {
  if (!measurement) return UNKNOWN_CELL;
  return createCell({ type, measurement }, { details, origin: findOldestOrigin([provenance]) });
}

/** The cell as a screen reader speaks it. */
export function formatCell({ headline, details }: Cell): string {
  const text = 'measurement' in headline ? formatMeasurement(headline.measurement) : headline.text;
  return [text, ...details].join(', ');
}
