// Other Bible apps put direction marks around the parts of a copied reference.
const FORMAT_CHARACTER_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
// The parser knows the usual abbreviations without parentheses, except "WEB".
const TRANSLATION_SUFFIX_PATTERN = /(\d)[\s,]*(?:\([a-z]{2,5}\d*\)|web)\W*$/i;
const OUTER_PUNCTUATION_PATTERN = /^[\s("“]+|[\s).,;"”]+$/g;

/** Returns a typed or pasted reference without invisible marks, outer punctuation or its translation's name. */
export function normalizeReferenceText(text) {
  return text
    .normalize('NFKC')
    .replace(FORMAT_CHARACTER_PATTERN, '')
    .replace(TRANSLATION_SUFFIX_PATTERN, '$1')
    .replace(OUTER_PUNCTUATION_PATTERN, '');
}
