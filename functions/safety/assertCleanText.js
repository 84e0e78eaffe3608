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
  'analiza',
  'annaliese',
  'annalisa',
  'annalise',
  'anusha',
  'anushka',
  'assefa',
  'cumming',
  'cummins',
  'dickerson',
  'dickey',
  'dickie',
  'dickinson',
  'dickman',
  'dickson',
  'dikshit',
  'fagan',
  'fagerberg',
  'fagundes',
  'fukuda',
  'fukui',
  'fukuoka',
  'fukushima',
  'fukuyama',
  'penistone',
  'pornchai',
  'semenov',
  'semenya',
  'shital',
  'siriporn',
];

/** Names that equal a listed word. They pass only as a whole, capitalized word. */
const AMBIGUOUS_NAME_PATTERN = /\b(Bich|Dick|Dykes|Hooker|Negros)\b/g;

const {blacklistedTerms, whitelistedTerms} = englishDataset.build();
const matcher = new RegExpMatcher({
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...BIBLE_NAMES, ...MODERN_NAMES],
  ...englishRecommendedTransformers,
});

export function isCleanText(text) {
  // The matcher would join words across an underscore, and read a number such as 455 as leetspeak.
  const separatedText = text.replace(/_|\d{3,}/g, ' ');
  return !matcher.hasMatch(separatedText.replace(AMBIGUOUS_NAME_PATTERN, ' '));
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
