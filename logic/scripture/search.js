export const MAX_QUERY_LENGTH = 200;
export const SEARCH_PAGE_SIZE = 100;

const WORD_PATTERN = /(?:the )?lord(?:’?s)?\b|[a-z0-9]+(?:’[a-z]+)?/g;
const DIVINE_NAME_PATTERN = /^(?:the )?lord(’?s)?$/;
// The "s" and "t" of "gods" and "dont", with or without an apostrophe.
const SUFFIX_PATTERN = /^([a-z]{2,})’?(s)$|^([a-z]{2,}n)’?(t)$/;
const MIN_PREFIX_LENGTH = 3;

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

/** Returns a word's regular expression `source`, and a `stem` that every match contains. */
function createTerm(word) {
  const divineName = DIVINE_NAME_PATTERN.exec(word);
  if (divineName) {
    // The WEB has "Yahweh" where most translations have "the LORD".
    const suffix = divineName[1] ? '’?s' : '';
    return {stem: '', source: `(?:the lord|lord|yahweh)${suffix}`};
  }
  const [, stem, suffix] = SUFFIX_PATTERN.exec(word)?.filter(Boolean) ?? [];
  return stem
    ? {stem, source: `${stem}’?${suffix}`}
    : {stem: word, source: word};
}

function parseQuery(query) {
  const words = query
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['‘`ʼ]/g, '’')
    .replace(/\s+/g, ' ')
    .match(WORD_PATTERN);
  return (words ?? []).map(createTerm);
}

/** Returns the distinct substrings that every match of `query` contains, longest first. */
export function listStems(query) {
  const stems = new Set(parseQuery(query).map(({stem}) => stem));
  return [...stems]
    .filter(Boolean)
    .sort((first, second) => second.length - first.length);
}

/** A short word matches only as a whole word. */
function getPrefixSource({source}) {
  return source.length < MIN_PREFIX_LENGTH
    ? `\\b${source}\\b`
    : `\\b${source}[a-z]*`;
}

function getPhraseSource(terms) {
  return `\\b${terms.map(({source}) => source).join('\\W+')}\\b`;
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

function allowHyphens({source}) {
  return {source: source.replace(/[a-z](?=[a-z])/g, '$&-?')};
}

/** Returns `{startIndex, endIndex}` for the phrase of `query` in `text`, or else for its words. */
export function findMatchSpans(text, query) {
  const terms = parseQuery(query).map(allowHyphens);
  const phraseMatches = [
    ...text.matchAll(new RegExp(getPhraseSource(terms), 'gi')),
  ];
  const wordSource = terms.map(getPrefixSource).join('|');
  const matches =
    phraseMatches.length > 0
      ? phraseMatches
      : [...text.matchAll(new RegExp(wordSource, 'gi'))];
  return matches.map((match) => ({
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
}
