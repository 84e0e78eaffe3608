/** Splits plain text at its blank lines. */
export function splitParagraphs(text) {
  return text.trim().split(/\s*\n\s*\n\s*/);
}
