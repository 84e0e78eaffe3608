/** Returns `text` in lower case, without diacritics, with one space between words. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f.'’]/g, '')
    .replace(/[\s_/,-]+/g, ' ')
    .trim()
    .toLowerCase();
}
