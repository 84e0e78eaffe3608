import {normalizeReferenceText} from '@streamside/functions/domain/referenceText';

import {TRANSLATIONS} from './books';
import {parseOsis, serializeRanges} from './osis';
import {resolvePassage} from './passages';

// A chapter and verse, or a verse of a single-chapter book.
const VERSE_PATTERN = /\d[:.]\d|(?:Obadiah|Philemon|Jude|[23] John) \d/;
// Book abbreviations that are also words, as in "it is 3:15".
const AMBIGUOUS_WORD_PATTERN =
  /\b(?:[Ii]s|IS|[Aa]m|AM|[Ss]o|SO|act|ex|job|numbers?|song)(?=\W+\d)/g;
const SEPARATOR_PATTERN = /^(?:[^a-z0-9]|and)*$/i;

let parser;

/** Loads the parser on first use, because evaluating it would delay startup. */
function getParser() {
  if (!parser) {
    const {
      bcv_parser: Parser,
    } = require('bible-passage-reference-parser/esm/bcv_parser.js');
    parser = new Parser(
      require('bible-passage-reference-parser/esm/lang/en.js'),
    );
    parser.set_options({
      book_alone_strategy: 'first_chapter',
      osis_compaction_strategy: 'bc',
      // Its versification differs from both translations; resolvePassage validates.
      passage_existence_strategy: 'b',
      sequence_combination_strategy: 'separate',
    });
  }
  return parser;
}

function listMatches(text) {
  return getParser()
    .parse(text)
    .osis_and_indices()
    .map(({osis, indices: [startIndex, endIndex]}) => ({
      osis,
      startIndex,
      endIndex,
    }));
}

/** Returns `osis`, clamped if no translation has its end, or undefined if none has its start. */
function validateOsis(osis) {
  const candidates = TRANSLATIONS.map((translation) =>
    serializeRanges(resolvePassage(osis, translation).ranges),
  );
  return candidates.includes(osis) ? osis : candidates.find(Boolean);
}

/** Like `parseReferences`, but includes chapters and verses that do not exist. */
export function parseUnvalidatedReferences(text) {
  const input = normalizeReferenceText(text);
  const matches = listMatches(input);
  const unmatchedText = matches.reduceRight(
    (remainder, {startIndex, endIndex}) =>
      remainder.slice(0, startIndex) + remainder.slice(endIndex),
    input,
  );
  return SEPARATOR_PATTERN.test(unmatchedText)
    ? matches.map(({osis}) => osis)
    : [];
}

/** Returns the OSIS strings of a typed reference, or `[]` if `text` is anything else. */
export function parseReferences(text) {
  return parseUnvalidatedReferences(text).map(validateOsis).filter(Boolean);
}

/** Returns the parser's unvalidated `{osis, startIndex, endIndex}` matches in one paragraph. */
export function listProseMatches(paragraph) {
  const maskedText = paragraph.replace(AMBIGUOUS_WORD_PATTERN, (word) =>
    'x'.repeat(word.length),
  );
  return listMatches(maskedText);
}

function findParagraphReferences(paragraph) {
  const references = [];
  let hasExplicitVerse = false;
  for (const match of listProseMatches(paragraph)) {
    const source = paragraph.slice(match.startIndex, match.endIndex);
    // The "18" of "John 3:16, 18" continues the previous match.
    const isContinuation = hasExplicitVerse && !/[a-z]/i.test(source);
    hasExplicitVerse = isContinuation || VERSE_PATTERN.test(source);
    const osis = hasExplicitVerse && validateOsis(match.osis);
    if (osis && parseOsis(osis)[0].start.verse) {
      references.push({...match, osis});
    }
  }
  return references;
}

/** Returns false if `findReferences(text)` is certain to be empty. It does not load the parser. */
export function mayContainReference(text) {
  return VERSE_PATTERN.test(text);
}

/** Returns `{osis, startIndex, endIndex}` for each chapter-and-verse reference in prose. */
export function findReferences(text) {
  return [...text.matchAll(/.+/g)]
    .filter(([paragraph]) => mayContainReference(paragraph))
    .flatMap((paragraphMatch) =>
      findParagraphReferences(paragraphMatch[0]).map((reference) => ({
        osis: reference.osis,
        startIndex: paragraphMatch.index + reference.startIndex,
        endIndex: paragraphMatch.index + reference.endIndex,
      })),
    );
}
