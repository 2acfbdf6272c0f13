import { isStale } from '@/readings/staleness';

const HOUR = 3_600_000;

test.each([
  ['observed', 6 * HOUR, false],
  ['observed', 6 * HOUR + 1, true],
  ['modeled', 24 * HOUR, false],
  ['modeled', 24 * HOUR + 1, true],
  ['predicted', 1000 * HOUR, false],
] as const)('a %s value that is %i ms old is stale: %s', (kind, ageMs, expected) => {
  expect(isStale(kind, 0, ageMs)).toBe(expected);
});
