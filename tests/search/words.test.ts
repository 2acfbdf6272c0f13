import fc from 'fast-check';

import { splitIntoWords, startsWithOneTypo } from '@/search/words';

const letter = fc.constantFrom(...'abcdefg');
const word = fc.string({ unit: letter, minLength: 4, maxLength: 10 });

test('folds case, accents, apostrophes and punctuation', () => {
  expect(splitIntoWords('  Kāʻanapali—BLACK’S Beach,HI ')).toEqual(['kaanapali', 'blacks', 'beach', 'hi']);
});

test('accepts any one substitution, insertion, deletion or transposition', () => {
  fc.assert(
    fc.property(word, fc.nat(), letter, (original, seed, extra) => {
      const index = seed % (original.length - 1);
      const start = original.slice(0, index);
      const typos = [
        start + extra + original.slice(index + 1),
        start + extra + original.slice(index),
        start + original.slice(index + 1),
        start + original[index + 1] + original[index] + original.slice(index + 2),
      ];
      return typos.every((typed) => startsWithOneTypo(original, typed));
    }),
  );
});

test('rejects two wrong letters', () => {
  fc.assert(fc.property(word, (original) => !startsWithOneTypo(original, `x${original.slice(1, -1)}y`)));
});
