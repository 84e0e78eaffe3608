import {bcv_parser as Parser} from 'bible-passage-reference-parser/esm/bcv_parser.js';
import * as english from 'bible-passage-reference-parser/esm/lang/en.js';
import formatOsisAsText from 'bible-reference-formatter';

import {normalizeReferenceText} from './referenceText.js';

const parser = new Parser(english);
parser.set_options({
  osis_compaction_strategy: 'bc',
  // Stricter strategies shorten a range silently; `isExistingPosition` refuses it.
  passage_existence_strategy: 'b',
  sequence_combination_strategy: 'separate',
});
const VERSE_COUNTS = parser.translation_info('kjv').chapters;

function isExistingPosition(osis) {
  const [bookId, chapter, verse = 1] = osis.split('.');
  return Number(verse) <= VERSE_COUNTS[bookId]?.[chapter - 1];
}

/** Returns `{osis, label}` if `text` is exactly one existing passage, otherwise null. */
export function parsePassage(text) {
  const input = normalizeReferenceText(text);
  const [match] = parser.parse(input).osis_and_indices();
  if (!match || input.slice(...match.indices) !== input) {
    return null;
  }
  const {osis} = match;
  return osis.split('-').every(isExistingPosition)
    ? {osis, label: formatOsisAsText('esv-long', osis).replaceAll('—', '–')}
    : null;
}
