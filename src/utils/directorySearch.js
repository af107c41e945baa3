import Fuse from 'fuse.js';
import {forEachInSlices, splitIntoChunks} from './timeSlicing';

export const MAX_QUERY_LENGTH = 48;

const CHUNK_LENGTH = 25;
const MAX_WORD_COUNT = 6;
const MIN_FUZZY_WORD_LENGTH = 4;
const FUSE_OPTIONS = {
  threshold: 0.3,
  ignoreLocation: true,
  isCaseSensitive: true,
  shouldSort: false,
};

function normalizeText(text) {
  return text
    .toLowerCase()
    .replace(/[\u00c0-\u024f]/g, letter => letter.normalize('NFD')[0]);
}

/** Returns the distinct words of `entries`, and for each the indexes of the entries that contain it. */
async function createWordIndex(entries, scheduler) {
  const entryIndexesByWord = new Map();
  await forEachInSlices(
    entries.entries(),
    ([entryIndex, {name, country, countryCode}]) => {
      const text = normalizeText(`${name} ${country} ${countryCode}`);
      for (const word of text.split(' ')) {
        if (!entryIndexesByWord.has(word)) {
          entryIndexesByWord.set(word, []);
        }
        entryIndexesByWord.get(word).push(entryIndex);
      }
    },
    {scheduler},
  );
  return {words: [...entryIndexesByWord.keys()], entryIndexesByWord};
}

/** Returns the words that contain `queryWord` or, where none does, those within a typing error of it. */
async function findWords(words, queryWord, options) {
  const matches = words.filter(word => word.includes(queryWord));
  if (matches.length === 0 && queryWord.length >= MIN_FUZZY_WORD_LENGTH) {
    await forEachInSlices(
      splitIntoChunks(words, CHUNK_LENGTH),
      chunk => {
        const results = new Fuse(chunk, FUSE_OPTIONS).search(queryWord);
        matches.push(...results.map(result => result.item));
      },
      options,
    );
  }
  return matches;
}

/**
 * Returns `search(query, signal)`, which resolves to the entries whose name or country matches every
 * word of `query`, in their original order. The result is incomplete once `signal` is aborted.
 */
export function createDirectorySearch(entries, scheduler) {
  let wordIndexPromise = null;

  return async (query, signal) => {
    const queryWords = normalizeText(query).match(/\S+/g);
    if (!queryWords) {
      return entries;
    }
    wordIndexPromise ??= createWordIndex(entries, scheduler);
    const {words, entryIndexesByWord} = await wordIndexPromise;
    let matchingIndexes = entries.map((_, index) => index);
    for (const queryWord of queryWords.slice(0, MAX_WORD_COUNT)) {
      const matches = await findWords(words, queryWord, {scheduler, signal});
      const indexes = new Set(
        matches.flatMap(word => entryIndexesByWord.get(word)),
      );
      matchingIndexes = matchingIndexes.filter(index => indexes.has(index));
    }
    return matchingIndexes.map(index => entries[index]);
  };
}
