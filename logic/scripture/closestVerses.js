import {filterByStem, filterByTestament, searchVerses} from './search.js';
import {listStems} from './searchTerms.js';

const MIN_STEM_LENGTH = 3;
const MIN_STEM_COUNT = 3;
const MAX_STEM_COUNT = 10;
const MAX_MISSING_FRACTION = 0.5;
const MAX_VERSE_COUNT = 10;
const SAMPLE_INTERVAL = 32;
const MAX_SCAN_COUNT = 3;
const SUFFICIENT_CANDIDATE_COUNT = 500;
// A query whose every word is in more verses than this identifies no verse.
const MAX_RAREST_MATCH_COUNT = 1200;

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns `{stem, matchCount}` for each of `stems`, rarest first, estimated from a sample of the verses. */
function estimateFrequencies(books, stems) {
  const sample = [];
  for (const {verses} of books) {
    for (let index = 0; index < verses.length; index += SAMPLE_INTERVAL) {
      sample.push(verses[index].searchText);
    }
  }
  return stems
    .map((stem) => ({
      stem,
      matchCount:
        sample.filter((text) => text.includes(stem)).length * SAMPLE_INTERVAL,
    }))
    .sort((first, second) => first.matchCount - second.matchCount);
}

/** Returns the `candidates` that contain one of the rarest stems, and `frequencies` with those stems counted exactly. */
function findCandidates(books, estimates) {
  const candidates = new Set();
  const frequencies = estimates.map(({stem, matchCount}, index) => {
    if (
      index >= MAX_SCAN_COUNT ||
      candidates.size >= SUFFICIENT_CANDIDATE_COUNT
    ) {
      // A stem that the sample lacks can still occur between its verses.
      return {stem, matchCount: Math.max(matchCount, SAMPLE_INTERVAL / 2)};
    }
    const matches = books.flatMap((book) => filterByStem(book, stem));
    matches.forEach((verse) => candidates.add(verse));
    return {stem, matchCount: matches.length};
  });
  return {candidates: [...candidates], frequencies};
}

/** Returns the weight of the `terms` that `verse` lacks, or any part of it that exceeds `maxWeight`. */
function sumMissingWeight({searchText}, terms, maxWeight) {
  let missingWeight = 0;
  for (
    let index = 0;
    index < terms.length && missingWeight <= maxWeight;
    index += 1
  ) {
    if (!searchText.includes(terms[index].stem)) {
      missingWeight += terms[index].weight;
    }
  }
  return missingWeight;
}

/** Returns the `candidates` that lack the least weight of `terms`, best first. */
function selectClosest(candidates, terms) {
  let closest = [];
  let maxWeight =
    sumValues(terms.map(({weight}) => weight)) * MAX_MISSING_FRACTION;
  for (const verse of candidates) {
    const missingWeight = sumMissingWeight(verse, terms, maxWeight);
    if (missingWeight <= maxWeight) {
      closest = [...closest, {verse, missingWeight}]
        .sort((first, second) => first.missingWeight - second.missingWeight)
        .slice(0, MAX_VERSE_COUNT);
      // Once the list is full, a later verse must be as close as its last one.
      maxWeight = closest[MAX_VERSE_COUNT - 1]?.missingWeight ?? maxWeight;
    }
  }
  return closest.map(({verse}) => verse);
}

/**
 * Returns the verses of the prepared `books` that contain most of the words of
 * `query`, best first, for a sentence that is quoted from another translation.
 * A word weighs its inverse document frequency. Only the rarest words are
 * searched for in the whole text, so a result contains one of them.
 */
export function findClosestVerses(books, {query, testament = 'all'}) {
  const stems = listStems(query)
    .filter((stem) => stem.length >= MIN_STEM_LENGTH)
    .slice(0, MAX_STEM_COUNT);
  if (stems.length < MIN_STEM_COUNT) {
    return [];
  }
  const searchedBooks = filterByTestament(books, testament);
  const verseCount = sumValues(searchedBooks.map(({verses}) => verses.length));
  const estimates = estimateFrequencies(searchedBooks, stems);
  if (estimates[0].matchCount > MAX_RAREST_MATCH_COUNT) {
    return [];
  }
  const {candidates, frequencies} = findCandidates(searchedBooks, estimates);
  const terms = frequencies.map(({stem, matchCount}) => ({
    stem,
    weight: Math.log(verseCount / (matchCount + 1)),
  }));
  return selectClosest(candidates, terms);
}

/** Returns the result of `searchVerses`, or if it is empty the closest verses with `isApproximate`. */
export function findMatches(books, options) {
  const matches = searchVerses(books, options);
  return matches.verses.length > 0
    ? matches
    : {
        verses: findClosestVerses(books, options),
        hasMore: false,
        isApproximate: true,
      };
}
