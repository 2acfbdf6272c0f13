import { type CatalogBeach, getAllBeaches } from '@/catalog/beaches';
import { STATE_NAMES } from '@/catalog/stateNames';

import { getPhraseKey, getSpellings, splitIntoWords } from './words';

/** What a word adds to a beach's score, on the scale of prominence (0 to 9). */
export const FIELD_SCORES = { name: 5, alias: 4, town: 3, area: 2, state: 2 };

/** The beaches that contain a word, as parallel arrays. */
type Postings = { beachIndexes: number[]; scores: number[] };

export type SearchIndex = {
  beaches: readonly CatalogBeach[];
  /** The keys of `postingsByWord`. */
  words: string[];
  postingsByWord: Map<string, Postings>;
  /** Keyed by the phrase key of each name and alias. */
  beachIndexesByName: Map<string, number[]>;
};

function createSearchIndex(beaches: readonly CatalogBeach[]): SearchIndex {
  const postingsByWord = new Map<string, Postings>();
  const beachIndexesByName = new Map<string, number[]>();
  // Towns, areas and states repeat, so each is split once.
  const wordsByPlace = new Map<string, string[]>();

  function addWords(words: string[], beachIndex: number, score: number): void {
    for (const word of words) {
      const postings = postingsByWord.get(word);
      if (postings) {
        postings.beachIndexes.push(beachIndex);
        postings.scores.push(score);
      } else {
        postingsByWord.set(word, { beachIndexes: [beachIndex], scores: [score] });
      }
    }
  }

  function addName(name: string, beachIndex: number, score: number): void {
    const words = splitIntoWords(name);
    addWords(words.flatMap(getSpellings), beachIndex, score);
    const key = getPhraseKey(words);
    beachIndexesByName.set(key, (beachIndexesByName.get(key) ?? []).concat(beachIndex));
  }

  function addPlace(place: string, beachIndex: number, score: number): void {
    const words = wordsByPlace.get(place) ?? splitIntoWords(place).flatMap(getSpellings);
    wordsByPlace.set(place, words);
    addWords(words, beachIndex, score);
  }

  beaches.forEach((beach, beachIndex) => {
    addName(beach.name, beachIndex, FIELD_SCORES.name);
    for (const alias of beach.aliases) addName(alias, beachIndex, FIELD_SCORES.alias);
    addPlace(beach.town, beachIndex, FIELD_SCORES.town);
    for (const area of beach.areas) addPlace(area, beachIndex, FIELD_SCORES.area);
    addPlace(`${beach.state} ${STATE_NAMES[beach.state]}`, beachIndex, FIELD_SCORES.state);
  });
  return { beaches, words: [...postingsByWord.keys()], postingsByWord, beachIndexesByName };
}

let searchIndex: SearchIndex | undefined;

/** Builds the index on the first call. */
export function getSearchIndex(): SearchIndex {
  searchIndex ??= createSearchIndex(getAllBeaches());
  return searchIndex;
}
