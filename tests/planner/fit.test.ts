import fc from 'fast-check';

import { evaluateFit, type FitValues } from '@/planner/fit';

import { CALM_VALUES, DEFAULT_LIMITS, limitsArbitrary, valuesArbitrary } from './hours';
import fitCases from '../../server/tests/fit_cases.json';

test.each(fitCases.fitCases)('$name: $expectedFit', ({ hour, limits, expectedFit }) => {
  const values = { ...fitCases.baseHour, ...hour } as FitValues;

  expect(evaluateFit(values, { ...fitCases.baseLimits, ...limits }).fit).toBe(expectedFit);
});

test('names every exceeded limit', () => {
  const values: FitValues = { waveHeightFt: 4, windMph: 12, gustMph: 19, windRelation: 'onshore' };

  expect(evaluateFit(values, { ...DEFAULT_LIMITS, avoidOnshore: true }).exceededLimits).toEqual([
    'wave',
    'gust',
    'onshore',
  ]);
});

test('names every missing value', () => {
  const values = { ...CALM_VALUES, gustMph: null, windRelation: null };

  expect(evaluateFit(values, { ...DEFAULT_LIMITS, avoidOffshore: true }).missingValues).toEqual([
    'gust',
    'direction',
  ]);
});

test('a null height or speed is unknown under any limits', () => {
  const keyArbitrary = fc.constantFrom('waveHeightFt', 'windMph', 'gustMph');
  fc.assert(
    fc.property(valuesArbitrary, limitsArbitrary, keyArbitrary, (values, limits, key) => {
      expect(evaluateFit({ ...values, [key]: null }, limits).fit).toBe('unknown');
    }),
  );
});

test('loosening the limits never loses a fit hour', () => {
  fc.assert(
    fc.property(valuesArbitrary, limitsArbitrary, limitsArbitrary, (values, limits, otherLimits) => {
      fc.pre(evaluateFit(values, limits).fit === 'fit');
      const looserLimits = {
        maxWaveFt: Math.max(limits.maxWaveFt, otherLimits.maxWaveFt),
        maxWindMph: Math.max(limits.maxWindMph, otherLimits.maxWindMph),
        maxGustMph: Math.max(limits.maxGustMph, otherLimits.maxGustMph),
        avoidOnshore: limits.avoidOnshore && otherLimits.avoidOnshore,
        avoidOffshore: limits.avoidOffshore && otherLimits.avoidOffshore,
      };
      expect(evaluateFit(values, looserLimits).fit).toBe('fit');
    }),
  );
});
