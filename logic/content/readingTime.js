const WORDS_PER_MINUTE = 180;

/** Returns the whole minutes needed to read `text`, at least 1. */
export function estimateReadingMinutes(text) {
  return Math.ceil(text.split(/\s+/).length / WORDS_PER_MINUTE);
}
