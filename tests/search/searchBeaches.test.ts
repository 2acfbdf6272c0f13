import fc from 'fast-check';

import { formatBeachLocation, getAllBeaches } from '@/catalog/beaches';
import { findMatchingTerm, searchBeaches } from '@/search/searchBeaches';

const MIN_WELL_KNOWN_PROMINENCE = 5;

const anyBeach = fc.nat(getAllBeaches().length - 1).map((index) => getAllBeaches()[index]!);

function describeFirstResult(query: string) {
  const [beach] = searchBeaches(query);
  return beach && `${beach.name}, ${formatBeachLocation(beach)}`;
}

test.each([
  ['jones', 'Jones Beach, Wantagh, NY'],
  ['WAIKIKI', 'Waikiki Beach, Honolulu, HI'],
  ['Waikīkī', 'Waikiki Beach, Honolulu, HI'],
  ['st pete', 'St. Pete Beach, St. Pete Beach, FL'],
  ['saint pete', 'St. Pete Beach, St. Pete Beach, FL'],
  ['ft lauderdale', 'Fort Lauderdale Beach, Fort Lauderdale, FL'],
  ['santa cruz, ca', 'Santa Cruz Main Beach, Santa Cruz, CA'],
  ['long beach new york', 'Long Beach, Long Beach, NY'],
  ['long beach in california', 'Long Beach, Long Beach, CA'],
  ['ocean city nj', 'Ocean City Beach, Ocean City, NJ'],
  ['ocean beach san francisco', 'Ocean Beach, San Francisco, CA'],
  ['black’s beach', "Black's Beach, La Jolla, CA"],
  ['blacks beach', "Black's Beach, La Jolla, CA"],
  ['kaanapali', "Ka'anapali Beach, Lahaina, HI"],
  ['hanauma bay beach', 'Hanauma Bay, Honolulu, HI'],
  ['miami', 'South Beach, Miami Beach, FL'],
  ['huntington beach', 'Huntington City Beach, Huntington Beach, CA'],
  ['san diego', 'Mission Beach, San Diego, CA'],
  ['chicago', 'Oak Street Beach, Chicago, IL'],
  ['outer banks', 'Nags Head Beach, Nags Head, NC'],
  ['pier 60', 'Clearwater Beach, Clearwater, FL'],
  ['lajolla', 'La Jolla Shores, La Jolla, CA'],
  ['silver beach by the carousel', 'Silver Beach, St. Joseph, MI'],
  ['jnoes', 'Jones Beach, Wantagh, NY'],
  ['rehobeth', 'Rehoboth Beach, Rehoboth Beach, DE'],
  ['myrtle baech', 'Myrtle Beach, Myrtle Beach, SC'],
  ['santa monca', 'Santa Monica State Beach, Santa Monica, CA'],
])('ranks the expected beach first for %p', (query, expected) => {
  expect(describeFirstResult(query)).toBe(expected);
});

test.each(['', 'j', ' j ', '!!', '🏖️🏖️', 'qqqqzzzz', 'jones qqqqzzzz'])('finds nothing for %p', (query) => {
  expect(searchBeaches(query)).toEqual([]);
});

test('does not read a short word as the misspelled start of a longer one', () => {
  expect(searchBeaches('wedge').map(({ name }) => name)).not.toContain('Edgewater Beach');
});

test('searches from two characters', () => {
  expect(describeFirstResult('jo')).toBe('Jones Beach, Wantagh, NY');
});

test('lists every beach of a state for its name', () => {
  const expected = getAllBeaches().filter((beach) => beach.state === 'NH');

  expect(searchBeaches('new hampshire')).toEqual(expect.arrayContaining(expected));
});

test('ranks every well-known beach first for its name, town and state', () => {
  const misses = getAllBeaches()
    .filter((beach) => beach.prominence >= MIN_WELL_KNOWN_PROMINENCE)
    .filter((beach) => searchBeaches(`${beach.name} ${formatBeachLocation(beach)}`)[0] !== beach);

  expect(misses).toEqual([]);
});

test('finds any beach by its name and by each alias', () => {
  fc.assert(
    fc.property(anyBeach, (beach) =>
      [beach.name, ...beach.aliases].every((name) => searchBeaches(name).includes(beach)),
    ),
  );
});

test('keeps a beach in the results while its name is being typed', () => {
  fc.assert(
    fc.property(anyBeach, fc.integer({ min: 3, max: 30 }), (beach, length) =>
      searchBeaches(beach.name.slice(0, length)).includes(beach),
    ),
  );
});

test('ignores case and extra spaces', () => {
  fc.assert(
    fc.property(anyBeach, ({ name }) => {
      expect(searchBeaches(`  ${name.toUpperCase().replaceAll(' ', '  ')} `)[0]).toBe(searchBeaches(name)[0]);
    }),
  );
});

test('returns each beach at most once for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.string(), (first, second) => {
      const results = searchBeaches(first + second);
      return new Set(results).size === results.length;
    }),
  );
});

test('names the alias that explains a match', () => {
  expect(findMatchingTerm(searchBeaches('sobe')[0]!, 'sobe')).toBe('SoBe');
});

test('names no alias when the name matches', () => {
  expect(findMatchingTerm(searchBeaches('jones')[0]!, 'jones')).toBeUndefined();
});
