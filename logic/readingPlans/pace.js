/** About 200 words. */
const CHARACTERS_PER_MINUTE = 1050;

/** The limits of a day's mean text length: about four verses, and three hours. */
export const MIN_DAY_LENGTH = 500;
export const MAX_DAY_LENGTH = 180 * CHARACTERS_PER_MINUTE;

export function estimateMinutes(textLength) {
  return Math.max(1, Math.round(textLength / CHARACTERS_PER_MINUTE));
}
