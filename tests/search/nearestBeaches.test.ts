import fc from 'fast-check';
import { convertDistance, getDistance } from 'geolib';

import { findBeach, getAllBeaches } from '@/catalog/beaches';
import { findNearestBeaches } from '@/search/nearestBeaches';

const anyPosition = fc.record({
  latitude: fc.double({ min: -90, max: 90, noNaN: true }),
  longitude: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('lists the beach at the position first, at no distance', () => {
  const beach = findBeach('il296528')!;

  expect(findNearestBeaches({ latitude: beach.lat, longitude: beach.lon })[0]).toEqual({
    beach,
    distanceMi: 0,
  });
});

test('lists the 20 nearest beaches in order from anywhere', () => {
  fc.assert(
    fc.property(anyPosition, (position) => {
      const expected = getAllBeaches()
        .map(({ lat, lon }) => convertDistance(getDistance(position, { lat, lon }), 'mi'))
        .sort((first, second) => first - second)
        .slice(0, 20);

      expect(findNearestBeaches(position).map(({ distanceMi }) => distanceMi)).toEqual(expected);
    }),
    { numRuns: 10 },
  );
});
