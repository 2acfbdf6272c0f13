import type { Schemas } from '@/api/types';
import type { Limits } from '@/preferences/model';

export type FitValues = Pick<
  Schemas['PlanningHour'],
  'waveHeightFt' | 'windMph' | 'gustMph' | 'windRelation'
>;

export type Fit = 'fit' | 'no_fit' | 'unknown';

export const LIMIT_NAMES = ['wave', 'wind', 'gust', 'onshore', 'offshore'] as const;
export type LimitName = (typeof LIMIT_NAMES)[number];

const VALUE_NAMES = ['wave', 'wind', 'gust', 'direction'] as const;
export type ValueName = (typeof VALUE_NAMES)[number];

export type Verdict = {
  fit: Fit;
  /** The limits that a known value exceeds. An unknown hour can have some too. */
  exceededLimits: LimitName[];
  /** The values that the limits need and the forecast lacks. */
  missingValues: ValueName[];
};

function findExceededLimits(values: FitValues, limits: Limits): LimitName[] {
  const isExceeded: Record<LimitName, boolean> = {
    wave: values.waveHeightFt !== null && values.waveHeightFt > limits.maxWaveFt,
    wind: values.windMph !== null && values.windMph > limits.maxWindMph,
    gust: values.gustMph !== null && values.gustMph > limits.maxGustMph,
    onshore: limits.avoidOnshore && values.windRelation === 'onshore',
    offshore: limits.avoidOffshore && values.windRelation === 'offshore',
  };
  return LIMIT_NAMES.filter((name) => isExceeded[name]);
}

function findMissingValues(values: FitValues, limits: Limits): ValueName[] {
  const isMissing: Record<ValueName, boolean> = {
    wave: values.waveHeightFt === null,
    wind: values.windMph === null,
    gust: values.gustMph === null,
    direction: (limits.avoidOnshore || limits.avoidOffshore) && values.windRelation === null,
  };
  return VALUE_NAMES.filter((name) => isMissing[name]);
}

/** Compares one hour with `limits`. The server has the same rule; server/tests/fit_cases.json tests both. */
export function evaluateFit(values: FitValues, limits: Limits): Verdict {
  const exceededLimits = findExceededLimits(values, limits);
  const missingValues = findMissingValues(values, limits);
  if (missingValues.length > 0) return { fit: 'unknown', exceededLimits, missingValues };
  return { fit: exceededLimits.length > 0 ? 'no_fit' : 'fit', exceededLimits, missingValues };
}
