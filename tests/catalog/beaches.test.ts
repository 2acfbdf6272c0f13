import { readFileSync } from 'node:fs';

import { findBeach, formatBeachLocation, getAllBeaches } from '@/catalog/beaches';
import { STATE_NAMES } from '@/catalog/stateNames';

test('finds every beach by its id, as the same object', () => {
  expect(getAllBeaches().filter((beach) => findBeach(beach.id) !== beach)).toEqual([]);
});

test.each(['', 'ny55675', 'ny556753|', 'NY556753', 'constructor', 'zzz'])('finds no beach for %p', (id) => {
  expect(findBeach(id)).toBeUndefined();
});

test('holds the same beaches as the server', () => {
  const serverBeaches = JSON.parse(readFileSync('server/seaward/catalog/beaches.json', 'utf8'));
  const expected = serverBeaches.map(
    ({ tideStationId, nearestBuoyIds, ...sharedFields }: Record<string, unknown>) => sharedFields,
  );

  expect(getAllBeaches().map(({ prominence, aliases, areas, ...sharedFields }) => sharedFields)).toEqual(
    expected,
  );
});

test('has a name for the state of every beach', () => {
  expect(getAllBeaches().filter((beach) => !STATE_NAMES[beach.state])).toEqual([]);
});

test('formats a location as town and state', () => {
  expect(formatBeachLocation({ town: 'Wantagh', state: 'NY' })).toBe('Wantagh, NY');
});
