import fc from 'fast-check';

import { getLimitStops } from '@/planner/limitScales';
import { formatLimit, formatLimits, formatSpeed, formatWaveAgainstLimit } from '@/planner/limitText';

import { DEFAULT_LIMITS, IMPERIAL, METRIC, waveHeightArbitrary } from './hours';

const unitsArbitrary = fc.constantFrom(IMPERIAL, METRIC);

test('a wave height reads higher than its limit exactly when it is over', () => {
  fc.assert(
    fc.property(
      waveHeightArbitrary,
      fc.integer({ min: -4, max: 4 }),
      unitsArbitrary,
      (limitFt, stepCount, units) => {
        const heightFt = Math.max(0, Math.round(limitFt * 10 + stepCount) / 10);
        const shownHeight = parseFloat(formatWaveAgainstLimit(heightFt, limitFt, units));
        const shownLimit = parseFloat(formatLimit('maxWaveFt', limitFt, units));
        expect(shownHeight > shownLimit).toBe(heightFt > limitFt);
      },
    ),
    { numRuns: 2000 },
  );
});

test('a speed reads higher than its limit exactly when it is over', () => {
  const limitArbitrary = fc.constantFrom(...getLimitStops('maxGustMph', METRIC));
  fc.assert(
    fc.property(
      limitArbitrary,
      fc.integer({ min: -1, max: 1 }),
      unitsArbitrary,
      (limitMph, stepCount, units) => {
        const speedMph = Math.max(0, limitMph + stepCount);
        const shownLimit = parseFloat(formatLimit('maxGustMph', limitMph, units));
        expect(parseFloat(formatSpeed(speedMph, units)) > shownLimit).toBe(speedMph > limitMph);
      },
    ),
  );
});

test('3.1 ft against a 3 ft limit gets a second decimal in meters', () => {
  expect([formatWaveAgainstLimit(3.1, 3, METRIC), formatLimit('maxWaveFt', 3, METRIC)]).toEqual([
    '0.94 m',
    '0.91 m',
  ]);
});

test('every metric wave stop reads as a distinct number with at most one decimal', () => {
  const texts = getLimitStops('maxWaveFt', METRIC).map((stop) => formatLimit('maxWaveFt', stop, METRIC));

  expect(new Set(texts).size).toBe(texts.length);
  expect(texts.filter((text) => !/^\d+(\.\d)? m$/.test(text))).toEqual([]);
});

test.each([
  ['maxWaveFt', IMPERIAL, 30],
  ['maxWaveFt', METRIC, 30],
  ['maxWindMph', IMPERIAL, 60],
  ['maxGustMph', IMPERIAL, 80],
] as const)('the stops of %s in %j end at %d', (key, units, expectedMaximum) => {
  expect(Math.max(...getLimitStops(key, units))).toBe(expectedMaximum);
});

test('the summary of the limits includes a direction limit', () => {
  expect(formatLimits({ ...DEFAULT_LIMITS, avoidOffshore: true }, IMPERIAL)).toBe(
    'Waves up to 3\u00A0ft, wind 12\u00A0mph (not offshore), gusts 18\u00A0mph',
  );
});
