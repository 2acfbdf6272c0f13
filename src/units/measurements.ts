/** The server sends °F, ft, mph and mi. These functions convert at display only, and null stays null. */

export const TEMPERATURE_UNITS = ['fahrenheit', 'celsius'] as const;
export const LENGTH_UNITS = ['feet', 'meters'] as const;

/** `lengthUnit` also selects the units of speed and distance. */
export type Units = {
  temperatureUnit: (typeof TEMPERATURE_UNITS)[number];
  lengthUnit: (typeof LENGTH_UNITS)[number];
};

/** A converted, rounded number and its unit symbol, apart so that they can be styled differently. */
export type Measurement = { value: string; unit: string };

export const METERS_PER_FOOT = 0.3048;
const KILOMETERS_PER_MILE = 1.609344;
export const UNKNOWN_TEXT = 'Not known';

function createMeasurement(value: number, fractionDigits: number, unit: string): Measurement {
  // The round trip through Number turns "-0.0" into "0.0".
  return { value: Number(value.toFixed(fractionDigits)).toFixed(fractionDigits).replace('-', '−'), unit };
}

export function convertCelsiusToFahrenheit(celsius: number): number {
  return (celsius * 9) / 5 + 32;
}

export function measureTemperature(fahrenheit: number | null, units: Units): Measurement | null {
  if (fahrenheit === null) return null;
  if (units.temperatureUnit === 'fahrenheit') return createMeasurement(fahrenheit, 0, '°F');
  return createMeasurement(((fahrenheit - 32) * 5) / 9, 0, '°C');
}

export function measureHeight(feet: number | null, units: Units): Measurement | null {
  if (feet === null) return null;
  if (units.lengthUnit === 'feet') return createMeasurement(feet, 1, 'ft');
  return createMeasurement(feet * METERS_PER_FOOT, 1, 'm');
}

export function measureSpeed(mph: number | null, units: Units): Measurement | null {
  if (mph === null) return null;
  if (units.lengthUnit === 'feet') return createMeasurement(mph, 0, 'mph');
  return createMeasurement(mph * KILOMETERS_PER_MILE, 0, 'km/h');
}

export function measureDistance(miles: number | null, units: Units): Measurement | null {
  if (miles === null) return null;
  const [distance, unit] = units.lengthUnit === 'feet' ? [miles, 'mi'] : [miles * KILOMETERS_PER_MILE, 'km'];
  return createMeasurement(distance, distance < 10 && !Number.isInteger(distance) ? 1 : 0, unit);
}

export function measurePercentage(percent: number | null): Measurement | null {
  return percent === null ? null : createMeasurement(percent, 0, '%');
}

/** "2.3 ft" or "72°F", or "Not known" for null. */
export function formatMeasurement(measurement: Measurement | null): string {
  if (!measurement) return UNKNOWN_TEXT;
  const { value, unit } = measurement;
  return /^[°%]/.test(unit) ? `${value}${unit}` : `${value} ${unit}`;
}
