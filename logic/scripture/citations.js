import {formatReference} from './osis';
import {listProseMatches} from './references';

// Text in the form of a reference, whatever its book. It excludes "6:05" and "6:30 pm".
const REFERENCE_FORM_PATTERN =
  /(?<![\w:])(?:[1-9] )?([A-Z][a-z]+) \d+:(?!0\d)\d+\b(?! ?[AaPp]\.?[Mm]\b)/g;
// Words that precede a time of day, or a chapter and verse without a book.
const NON_BOOK_PATTERN =
  /^(?:About|After|Also|And|Around|At|Before|Between|But|By|Chapters?|Compare|From|In|Is|Maybe|Read|See|Since|Then|Tomorrow|Try|Until|Verses?|\w+days?)$/;
const CONTINUATION_PATTERN = /^(?:(?:chapters?|verses?|vv?\.?) *)?\d[^a-z]*$/i;

function listParsedCitations(line) {
  const citations = [];
  for (const match of listProseMatches(line)) {
    const source = line.slice(match.startIndex, match.endIndex);
    const citation = {...match, label: formatReference(match.osis) || source};
    const previous = citations.at(-1);
    if (CONTINUATION_PATTERN.test(source)) {
      // The "18" of "John 3:16, 18", but not a number that starts the next sentence.
      if (
        previous &&
        !line.slice(previous.endIndex, match.startIndex).includes('.')
      ) {
        citations.push({...citation, isAmbiguous: previous.isAmbiguous});
      }
    } else if (/[a-z].*\d/i.test(source)) {
      citations.push({...citation, isAmbiguous: !/[A-Z:]/.test(source)});
    }
  }
  return citations;
}

function listUnparsedCitations(line, parsedCitations) {
  return [...line.matchAll(REFERENCE_FORM_PATTERN)]
    .filter(([, word]) => !NON_BOOK_PATTERN.test(word))
    .map(({0: label, index}) => ({
      osis: null,
      label,
      isAmbiguous: false,
      startIndex: index,
      endIndex: index + label.length,
    }))
    .filter(
      (span) => !parsedCitations.some((other) => containsSpan(other, span)),
    );
}

function containsSpan(outer, inner) {
  return (
    outer.startIndex <= inner.startIndex && inner.endIndex <= outer.endIndex
  );
}

function overlapsSpan(first, second) {
  return (
    first.startIndex < second.endIndex && second.startIndex < first.endIndex
  );
}

function findLineCitations(line) {
  const parsedCitations = listParsedCitations(line);
  const unparsedCitations = listUnparsedCitations(line, parsedCitations);
  // The parser reads "3 Peter 1:1" as 1 Peter 1:1, so the unparsed form takes precedence.
  return parsedCitations
    .filter(
      (span) => !unparsedCitations.some((other) => overlapsSpan(other, span)),
    )
    .concat(unparsedCitations)
    .sort((first, second) => first.startIndex - second.startIndex);
}

/**
 * Returns `{osis, label, isAmbiguous}` for each distinct reference in prose.
 * Unlike `findReferences`, it includes whole chapters and passages that do not
 * exist. `osis` is null for one that cannot be parsed, such as "Hezekiah 3:1".
 * `isAmbiguous` marks a lower-case chapter, as in "mark 2 words".
 */
export function findCitations(text) {
  return text
    .normalize('NFKC')
    .replaceAll('\u2010', '-')
    .split('\n')
    .filter((line) => /\d/.test(line))
    .flatMap(findLineCitations)
    .filter(
      ({label}, index, citations) =>
        citations.findIndex((other) => other.label === label) === index,
    )
    .map(({osis, label, isAmbiguous}) => ({osis, label, isAmbiguous}));
}
