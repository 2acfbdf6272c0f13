export type ValueRange = { min: number; max: number };

/** The lowest and highest of the known `values`, or null if none is known. */
export function findValueRange(values: readonly (number | null)[]): ValueRange | null {
  const knownValues = values.filter((value) => value !== null);
  if (knownValues.length === 0) return null;
  return { min: Math.min(...knownValues), max: Math.max(...knownValues) };
}

export function findMaximum(values: readonly (number | null)[]): number | null {
  return findValueRange(values)?.max ?? null;
}
