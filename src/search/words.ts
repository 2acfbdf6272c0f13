const NON_ASCII = /[^ -~]/;
// Combining accents, apostrophes and the Hawaiian ʻokina.
const IGNORED_CHARACTERS = /[\u0300-\u036f'`\u2018\u2019\u02bb\u02bc]/g;
const WORD = /[a-z0-9]+/g;

/** Groups of interchangeable spellings. The first of each is canonical. */
const SPELLING_GROUPS = [
  ['st', 'saint', 'street'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['pt', 'point'],
  ['blvd', 'boulevard'],
  ['rd', 'road'],
  ['harbor', 'harbour'],
];
const SPELLINGS = new Map(SPELLING_GROUPS.flatMap((group) => group.map((word) => [word, group] as const)));

/** Lower-case ASCII words: "Kāʻanapali Beach, HI" gives kaanapali, beach and hi. */
export function splitIntoWords(text: string): string[] {
  const decomposed = NON_ASCII.test(text) ? text.normalize('NFKD') : text;
  return decomposed.toLowerCase().replace(IGNORED_CHARACTERS, '').match(WORD) ?? [];
}

export function getSpellings(word: string): string[] {
  const group = SPELLINGS.get(word) ?? [word];
  // "St" stands for both words, but they do not stand for each other.
  return word === 'saint' || word === 'street' ? [word, 'st'] : group;
}

/** Equal for phrases that differ only in spacing and abbreviations. */
export function getPhraseKey(words: string[]): string {
  return words.map((word) => SPELLINGS.get(word)?.[0] ?? word).join('');
}

/** Whether `word` starts with `typed` after one substitution, deletion, insertion or transposition. */
export function startsWithOneTypo(word: string, typed: string): boolean {
  let index = 0;
  while (index < typed.length && typed[index] === word[index]) index += 1;
  const rest = typed.slice(index + 1);
  return (
    word.startsWith(rest, index + 1) ||
    word.startsWith(rest, index) ||
    word.startsWith(typed.slice(index), index + 1) ||
    (typed[index] === word[index + 1] &&
      typed[index + 1] === word[index] &&
      word.startsWith(rest.slice(1), index + 2))
  );
}
