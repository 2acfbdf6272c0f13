import { findBeach } from '@/catalog/beaches';
import { formatDistinctName, shortenName } from '@/compare/names';
import { JONES_BEACH_ID } from '@/tests/support/replies';

test('a long name is cut to its last part', () => {
  expect(shortenName({ name: 'Split Rock Lighthouse State Park / Gold Rock Point Beach' })).toBe(
    'Gold Rock Point Beach',
  );
});

test('a short name keeps all its parts', () => {
  expect(shortenName({ name: 'Town Beach - North' })).toBe('Town Beach - North');
});

test('two beaches of one name are told apart by town', () => {
  const beach = { ...findBeach(JONES_BEACH_ID)!, name: 'Town Beach', town: 'Wantagh' };
  const namesake = { ...beach, town: 'Southold' };

  expect(formatDistinctName(beach, [beach, namesake])).toBe('Town Beach (Wantagh, NY)');
});
