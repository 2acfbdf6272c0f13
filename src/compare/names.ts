import { type Beach, formatBeachLocation } from '@/catalog/beaches';

const MAX_HEADER_WORD_COUNT = 4;

/**
 * A name as separate words, so that a word wider than its column shrinks instead of breaking. A long
 * name keeps its first word and its last two, which are what sets it apart from its neighbors.
 */
export function listHeaderWords(name: string): string[] {
  const words = name.split(' ');
  return words.length <= MAX_HEADER_WORD_COUNT ? words : [`${words[0]}…`, ...words.slice(-2)];
}

/** The name, with the town if another of `beaches` has the same one. */
export function formatDistinctName(beach: Beach, beaches: readonly Beach[]): string {
  const isShared = beaches.some((other) => other !== beach && other.name === beach.name);
  return isShared ? `${beach.name} (${formatBeachLocation(beach)})` : beach.name;
}
