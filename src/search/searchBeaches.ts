import type { CatalogBeach } from '@/catalog/beaches';

import { FIELD_SCORES, getSearchIndex, type SearchIndex } from './searchIndex';
import { getPhraseKey, splitIntoWords, startsWithOneTypo } from './words';

export const MAX_QUERY_LENGTH = 100;
const MIN_QUERY_LENGTH = 2;
const MIN_TYPO_WORD_LENGTH = 4;
/** A shorter word with a typo starts too many unrelated words ("reid" and "Redwoods"). */
const MIN_TYPO_PREFIX_LENGTH = 6;
const PARTIAL_WORD_PENALTY = 1;
/** Exceeds the range of prominence, so that a name typed in full outranks a better-known partial match. */
const FULL_NAME_BONUS = 10;
const FILLER_WORDS = new Set(['and', 'at', 'in', 'near', 'of', 'on', 'the']);

/** The score of each matching beach, by beach index. */
type Scores = Map<number, number>;

function scoreWords(index: SearchIndex, words: string[], typed: string): Scores {
  const scores: Scores = new Map();
  for (const word of words) {
    const postings = index.postingsByWord.get(word);
    const penalty = word.length === typed.length ? 0 : PARTIAL_WORD_PENALTY;
    postings?.beachIndexes.forEach((beachIndex, position) => {
      const score = (postings.scores[position] ?? 0) - penalty;
      if (score > (scores.get(beachIndex) ?? 0)) scores.set(beachIndex, score);
    });
  }
  return scores;
}

function matchPrefix(index: SearchIndex, typed: string): Scores {
  const words = index.words.filter((word) => word.startsWith(typed));
  return scoreWords(index, words, typed);
}

function matchWithTypo(index: SearchIndex, typed: string): Scores {
  const maxLength = typed.length < MIN_TYPO_PREFIX_LENGTH ? typed.length + 1 : Infinity;
  const words = index.words.filter(
    (word) => word.length >= typed.length - 1 && word.length <= maxLength && startsWithOneTypo(word, typed),
  );
  return scoreWords(index, words, typed);
}

/** Keeps the beaches that match every word, with their mean score. */
function intersectScores(wordScores: Scores[]): Scores {
  const [smallest] = [...wordScores].sort((first, second) => first.size - second.size);
  const scores: Scores = new Map();
  smallest?.forEach((_score, beachIndex) => {
    if (!wordScores.every((other) => other.has(beachIndex))) return;
    const total = wordScores.reduce((sum, other) => sum + (other.get(beachIndex) ?? 0), 0);
    scores.set(beachIndex, total / wordScores.length);
  });
  return scores;
}

/** Finds "La Jolla Cove" for "lajolla", and "Oceanside Beach" for "ocean side". */
function matchIgnoringSpaces(index: SearchIndex, words: string[]): Scores {
  const typedKey = getPhraseKey(words);
  const scores: Scores = new Map();
  index.beachIndexesByName.forEach((beachIndexes, key) => {
    if (key.startsWith(typedKey))
      for (const beachIndex of beachIndexes) scores.set(beachIndex, FIELD_SCORES.name);
  });
  return scores;
}

/** People add "beach" to names that lack it, and "in" or "the" between words. */
function selectRequiredWords(words: string[]): string[] {
  const required = words.filter(
    (word, position) => !FILLER_WORDS.has(word) && !(position > 0 && 'beaches'.startsWith(word)),
  );
  return required.length > 0 ? required : words;
}

/** Tries exact words, then different spacing, then one typo, and returns the first that matches. */
function matchQuery(index: SearchIndex, words: string[]): Scores {
  const requiredWords = selectRequiredWords(words);
  const wordScores = requiredWords.map((word) => matchPrefix(index, word));
  const exactScores = intersectScores(wordScores);
  if (exactScores.size > 0) return exactScores;

  const respacedScores = matchIgnoringSpaces(index, words);
  if (respacedScores.size > 0) return respacedScores;

  return new Map(
    requiredWords.flatMap((word, position) =>
      word.length < MIN_TYPO_WORD_LENGTH
        ? []
        : [...intersectScores(wordScores.with(position, matchWithTypo(index, word)))],
    ),
  );
}

/** Returns the beaches whose name or alias the query starts with: "long beach" in "long beach ny". */
function findFullNameMatches(index: SearchIndex, words: string[]): Set<number> {
  return new Set(
    words.flatMap(
      (_word, position) => index.beachIndexesByName.get(getPhraseKey(words.slice(0, position + 1))) ?? [],
    ),
  );
}

export function isSearchable(query: string): boolean {
  return query.trim().length >= MIN_QUERY_LENGTH;
}

/** Searches names, aliases, towns, areas and states, and returns the best match first. */
export function searchBeaches(query: string): CatalogBeach[] {
  if (!isSearchable(query)) return [];
  const words = splitIntoWords(query.slice(0, MAX_QUERY_LENGTH));
  if (words.length === 0) return [];

  const index = getSearchIndex();
  const fullNameMatches = findFullNameMatches(index, words);
  const scores = matchQuery(index, words);
  // The catalog may not know the place that follows a full name: "silver beach st joe".
  if (scores.size === 0) fullNameMatches.forEach((beachIndex) => scores.set(beachIndex, FIELD_SCORES.name));

  const results: { beach: CatalogBeach; rank: number }[] = [];
  scores.forEach((score, beachIndex) => {
    const beach = index.beaches[beachIndex];
    const bonus = fullNameMatches.has(beachIndex) ? FULL_NAME_BONUS : 0;
    if (beach) results.push({ beach, rank: score + bonus + beach.prominence });
  });
  return results
    .sort((first, second) => second.rank - first.rank || first.beach.name.length - second.beach.name.length)
    .map(({ beach }) => beach);
}

/** Returns the alias or area that explains why `query` matches, if the name and town do not. */
export function findMatchingTerm(beach: CatalogBeach, query: string): string | undefined {
  const containsWord = (text: string, typed: string): boolean =>
    splitIntoWords(text).some((word) => word.startsWith(typed));
  const unexplainedWords = selectRequiredWords(splitIntoWords(query)).filter(
    (typed) => !containsWord(`${beach.name} ${beach.town} ${beach.state}`, typed),
  );
  return [...beach.aliases, ...beach.areas].find((term) =>
    unexplainedWords.some((typed) => containsWord(term, typed)),
  );
}
