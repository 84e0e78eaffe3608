import {
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
} from 'obscenity';

import {createRefusal} from '../callable/refusal.js';

/** Parts of the names in both bundled translations that the dataset would match. */
const BIBLE_NAMES = [
  'asshur',
  'assos',
  'assyria',
  'shitrai',
  'shittah',
  'shittim',
  'silvanus',
  'tyrannus',
  'urbanus',
];
const MODERN_NAMES = [
  'analia',
  'analise',
  'annalise',
  'anusha',
  'cumming',
  'dickinson',
  'dickson',
  'fagan',
  'fukuda',
  'penistone',
];

const {blacklistedTerms, whitelistedTerms} = englishDataset.build();
const matcher = new RegExpMatcher({
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...BIBLE_NAMES, ...MODERN_NAMES],
  ...englishRecommendedTransformers,
});

export function isCleanText(text) {
  // The matcher would join words across an underscore, and read a number such as 455 as leetspeak.
  return !matcher.hasMatch(text.replace(/_|\d{3,}/g, ' '));
}

/** Refuses if a value of `textByField` contains profanity. `details.field` is its key. */
export function assertCleanText(textByField) {
  for (const [field, text] of Object.entries(textByField)) {
    if (text && !isCleanText(text)) {
      throw createRefusal({
        code: 'invalid-argument',
        reason: 'profanity',
        message: `${field} matches the profanity filter`,
        field,
      });
    }
  }
}
