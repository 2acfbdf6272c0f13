import { getSkyPhase } from '@/beach/sky';

const LONG_ISLAND = { lat: 40.59, lon: -73.51 };

test.each([
  ['2027-07-17T09:40:00Z', 'dawn'],
  ['2027-07-17T17:00:00Z', 'day'],
  ['2027-07-18T00:20:00Z', 'dusk'],
  ['2027-07-18T05:00:00Z', 'night'],
])('at %s the sky over Long Island shows %s', (time, expectedPhase) => {
  expect(getSkyPhase(Date.parse(time), LONG_ISLAND)).toBe(expectedPhase);
});
