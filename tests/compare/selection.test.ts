import fc from 'fast-check';

import { getAllBeaches } from '@/catalog/beaches';
import { parseComparedBeaches } from '@/compare/selection';

const BEACH_IDS = getAllBeaches()
  .slice(0, 6)
  .map(({ id }) => id);

test('the first four distinct catalog ids are compared, in order', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...BEACH_IDS, 'zz000000', '')), (ids) => {
      const expectedIds = ids
        .filter((id, index) => BEACH_IDS.includes(id) && ids.indexOf(id) === index)
        .slice(0, 4);

      expect(parseComparedBeaches(ids.join(',')).map(({ id }) => id)).toEqual(expectedIds);
    }),
  );
});

test('a repeated parameter counts like a list', () => {
  expect(parseComparedBeaches(BEACH_IDS.slice(0, 2))).toHaveLength(2);
});
