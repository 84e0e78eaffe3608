/** Converts a search query to the regular expressions that match its words. */

const WORD_PATTERN = /(?:the )?lord(?:’?s)?\b|[a-z0-9]+(?:’[a-z]+)?/g;
const DIVINE_NAME_PATTERN = /^(?:the )?lord(’?s)?$/;
// The "s" and "t" of "gods" and "dont", with or without an apostrophe.
const SUFFIX_PATTERN = /^([a-z]{2,})’?(s)$|^([a-z]{2,}n)’?(t)$/;
const MIN_PREFIX_LENGTH = 3;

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

export function parseQuery(query) {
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
export function getPrefixSource({source}) {
  return source.length < MIN_PREFIX_LENGTH
    ? `\\b${source}\\b`
    : `\\b${source}[a-z]*`;
}

export function getPhraseSource(terms) {
  return `\\b${terms.map(({source}) => source).join('\\W+')}\\b`;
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
