import {filterByTestament, listStems} from './search';

const MIN_STEM_LENGTH = 3;
const MIN_STEM_COUNT = 3;
const MAX_STEM_COUNT = 10;
const MIN_WEIGHT_FRACTION = 0.5;
const MAX_VERSE_COUNT = 10;

/**
 * Returns the verses of the prepared `books` that contain most of the words of
 * `query`, best first, for a sentence that is quoted from another translation.
 * A word weighs its inverse document frequency.
 */
export function findClosestVerses(books, {query, testament = 'all'}) {
  const stems = listStems(query)
    .filter((stem) => stem.length >= MIN_STEM_LENGTH)
    .slice(0, MAX_STEM_COUNT);
  if (stems.length < MIN_STEM_COUNT) {
    return [];
  }
  const verses = filterByTestament(books, testament).flatMap(
    (book) => book.verses,
  );
  const weightsByVerse = new Map();
  let totalWeight = 0;
  for (const stem of stems) {
    const matches = verses.filter((verse) => verse.searchText.includes(stem));
    const weight = Math.log(verses.length / (matches.length + 1));
    totalWeight += weight;
    for (const verse of matches) {
      weightsByVerse.set(verse, (weightsByVerse.get(verse) ?? 0) + weight);
    }
  }
  return [...weightsByVerse]
    .filter(([, weight]) => weight >= totalWeight * MIN_WEIGHT_FRACTION)
    .sort(([, firstWeight], [, secondWeight]) => secondWeight - firstWeight)
    .slice(0, MAX_VERSE_COUNT)
    .map(([verse]) => verse);
}
