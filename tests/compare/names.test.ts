import { findBeach } from '@/catalog/beaches';
import { formatDistinctName, listHeaderWords } from '@/compare/names';
import { JONES_BEACH_ID } from '@/tests/support/replies';

test('a long name keeps its first word and its last two', () => {
  expect(listHeaderWords('Sea Isle City Beach, 85th Street')).toEqual(['Sea…', '85th', 'Street']);
});

test('a short name keeps all its words', () => {
  expect(listHeaderWords('Oak Street Beach')).toEqual(['Oak', 'Street', 'Beach']);
});

test('two beaches of one name are told apart by town', () => {
  const beach = { ...findBeach(JONES_BEACH_ID)!, name: 'Town Beach', town: 'Wantagh' };
  const namesake = { ...beach, town: 'Southold' };

  expect(formatDistinctName(beach, [beach, namesake])).toBe('Town Beach (Wantagh, NY)');
});
