import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';

import type { Schemas } from '@/api/types';
import { evaluateFit, type FitValues } from '@/planner/fit';
import type { RatedHour } from '@/planner/timeline';
import { createDefaultPreferences, type Limits } from '@/preferences/model';

export const NEW_YORK = 'America/New_York';
export const DEFAULT_LIMITS = createDefaultPreferences().limits;
export const IMPERIAL = { temperatureUnit: 'fahrenheit', lengthUnit: 'feet' } as const;
export const METRIC = { temperatureUnit: 'celsius', lengthUnit: 'meters' } as const;

export const CALM_VALUES: FitValues = { waveHeightFt: 2, windMph: 8, gustMph: 13, windRelation: 'cross' };

export function createRatedHour(
  index: number,
  overrides: Partial<RatedHour> = {},
  limits = DEFAULT_LIMITS,
): RatedHour {
  const start = index * millisecondsInHour;
  const hour = {
    start,
    end: start + millisecondsInHour,
    isDaylight: true,
    thunder: false,
    ...CALM_VALUES,
    ...overrides,
  };
  return { ...hour, ...evaluateFit(hour, limits) };
}

const SYMBOL_OVERRIDES: Record<string, Partial<RatedHour>> = {
  D: {},
  N: { isDaylight: false },
  x: { waveHeightFt: 9 },
  '?': { waveHeightFt: null },
};

/** One hour per symbol: D fits in daylight, N fits at night, x does not fit, ? is unknown. */
export function parseHours(pattern: string): RatedHour[] {
  return [...pattern].map((symbol, index) => createRatedHour(index, SYMBOL_OVERRIDES[symbol]));
}

export function getIndexRange({ start, end }: { start: number; end: number }) {
  return [start / millisecondsInHour, end / millisecondsInHour];
}

export function parseRange(start: string, end: string) {
  return { start: Date.parse(start), end: Date.parse(end) };
}

export const patternArbitrary = fc.string({
  unit: fc.constantFrom('D', 'D', 'N', 'N', 'x', '?'),
  maxLength: 48,
  size: 'max',
});

export const waveHeightArbitrary = fc.integer({ min: 0, max: 300 }).map((tenths) => tenths / 10);

export const valuesArbitrary = fc.record<FitValues>({
  waveHeightFt: fc.option(waveHeightArbitrary),
  windMph: fc.option(fc.nat(60)),
  gustMph: fc.option(fc.nat(80)),
  windRelation: fc.option(fc.constantFrom<Schemas['WindRelation']>('onshore', 'cross', 'offshore')),
});

export const limitsArbitrary = fc.record<Limits>({
  maxWaveFt: waveHeightArbitrary,
  maxWindMph: fc.nat(60),
  maxGustMph: fc.nat(80),
  avoidOnshore: fc.boolean(),
  avoidOffshore: fc.boolean(),
});
