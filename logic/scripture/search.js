import {
  getPhraseSource,
  getPrefixSource,
  listStems,
  parseQuery,
} from './searchTerms.js';

export const MAX_QUERY_LENGTH = 200;
export const SEARCH_PAGE_SIZE = 100;

/** Appends an unhyphenated copy, so that "bethlehem" matches the KJV's "Beth-lehem". */
function createSearchText(text) {
  const lowerCaseText = text.toLowerCase();
  return text.includes('-')
    ? `${lowerCaseText} ${lowerCaseText.replaceAll('-', '')}`
    : lowerCaseText;
}

/** Returns one book in the form that `searchVerses` scans. */
export function prepareBook({id: bookId, testament}, chapters) {
  const versesByChapter = chapters.map((chapterVerses, chapterIndex) =>
    chapterVerses.map(({text}, verseIndex) => ({
      bookId,
      chapter: chapterIndex + 1,
      verse: verseIndex + 1,
      text,
      searchText: createSearchText(text),
    })),
  );
  return {
    testament,
    verses: versesByChapter.flat(),
    chapters: versesByChapter.map((verses) => ({
      verses,
      searchText: verses.map(({searchText}) => searchText).join('\n'),
    })),
  };
}

/** Returns the verses of a prepared book that contain `stem`. One `includes` discards a whole chapter. */
export function filterByStem({chapters}, stem) {
  const hasStem = ({searchText}) => searchText.includes(stem);
  // `concat` copies a list in one step, and `flatMap` one element at a time.
  return [].concat(
    ...chapters.filter(hasStem).map(({verses}) => verses.filter(hasStem)),
  );
}

/** Discards most verses with `includes`, which is far faster than an interpreted pattern. */
function filterByStems(book, [firstStem, ...otherStems]) {
  return otherStems.reduce(
    (candidates, stem) =>
      candidates.filter((verse) => verse.searchText.includes(stem)),
    firstStem ? filterByStem(book, firstStem) : book.verses,
  );
}

export function filterByTestament(books, testament) {
  return books.filter(
    (book) => testament === 'all' || book.testament === testament,
  );
}

/**
 * Returns the best `limit` matching `verses` of the prepared `books`, and
 * `hasMore`. The exact phrase ranks first, then all the words, then words that
 * start with them; equal ranks keep canonical order.
 */
export function searchVerses(books, {query, testament = 'all', limit}) {
  const terms = parseQuery(query);
  if (terms.length === 0) {
    return {verses: [], hasMore: false};
  }
  const phrasePattern = new RegExp(getPhraseSource(terms));
  const wordPatterns = terms.map((term) => new RegExp(getPhraseSource([term])));
  const prefixPatterns = terms.map((term) => new RegExp(getPrefixSource(term)));
  const stems = listStems(query);
  const phraseMatches = [];
  const wordMatches = [];
  const prefixMatches = [];

  function rankVerse(verse) {
    const text = verse.searchText;
    const matchCount = phraseMatches.length + wordMatches.length;
    if (phrasePattern.test(text)) {
      phraseMatches.push(verse);
    } else if (
      matchCount <= limit &&
      prefixPatterns.every((pattern) => pattern.test(text))
    ) {
      const hasAllWords = wordPatterns.every((pattern) => pattern.test(text));
      (hasAllWords ? wordMatches : prefixMatches).push(verse);
    }
  }

  for (const book of filterByTestament(books, testament)) {
    if (phraseMatches.length <= limit) {
      filterByStems(book, stems).forEach(rankVerse);
    }
  }
  const matches = [...phraseMatches, ...wordMatches, ...prefixMatches];
  return {verses: matches.slice(0, limit), hasMore: matches.length > limit};
}
