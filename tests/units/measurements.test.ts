import { formatCompassPoint } from '@/units/compass';
import {
  formatMeasurement,
  measureDistance,
  measureHeight,
  measureSpeed,
  measureTemperature,
} from '@/units/measurements';

const METRIC = { temperatureUnit: 'celsius', lengthUnit: 'meters' } as const;

test.each([
  [measureTemperature, 72, '22°C'],
  [measureHeight, 3, '0.9 m'],
  [measureSpeed, 12, '19 km/h'],
  [measureDistance, 4, '6.4 km'],
])('%p converts %d to %s', (measure, value, expectedText) => {
  expect(formatMeasurement(measure(value, METRIC))).toBe(expectedText);
});

test.each([measureTemperature, measureHeight, measureSpeed, measureDistance])(
  '%p keeps null unknown',
  (measure) => {
    expect(formatMeasurement(measure(null, METRIC))).toBe('Not known');
  },
);

test('a value that rounds to zero has no minus sign', () => {
  expect(formatMeasurement(measureHeight(-0.1, METRIC))).toBe('0.0 m');
});

test.each([
  [0, 'N'],
  [200, 'SSW'],
  [355, 'N'],
  [360, 'N'],
])('%i degrees is %s', (degrees, expectedPoint) => {
  expect(formatCompassPoint(degrees)).toBe(expectedPoint);
});
