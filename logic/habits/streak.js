/** The minimum distance, in scheduled days, between two missed days of a streak. */
export const GRACE_INTERVAL = 7;

/**
 * Returns the longest run that ends with the last status, and the greatest
 * length that a run had on the way. `length` stops at the run's last done day.
 */
function scanStatuses(dayStatuses) {
  let startIndex = 0;
  let length = 0;
  let graceIndexes = [];
  let longestLength = 0;

  dayStatuses.forEach((status, index) => {
    if (status === 'done') {
      length = index - startIndex + 1;
      longestLength = Math.max(longestLength, length);
    } else if (status === 'missed') {
      const graceIndex = graceIndexes.at(-1) ?? -Infinity;
      if (index - graceIndex < GRACE_INTERVAL) {
        startIndex = graceIndex + 1;
        length = index - startIndex;
        graceIndexes = [];
      }
      if (length === 0) {
        startIndex = index + 1;
      } else {
        graceIndexes.push(index);
      }
    } else if (status !== 'open' || index !== dayStatuses.length - 1) {
      throw new RangeError(
        `dayStatuses[${index}] must be done, missed or a final open, received ${status}`,
      );
    }
  });
  return {length, graceIndexes, longestLength};
}

/**
 * Returns `{length, graceIndexes}` of the current streak. `dayStatuses` holds
 * `done`, `missed` and, for today only, `open`, oldest first.
 */
export function computeStreak(dayStatuses) {
  const {length, graceIndexes} = scanStatuses(dayStatuses);
  return {length, graceIndexes};
}

export function computeLongestStreak(dayStatuses) {
  return scanStatuses(dayStatuses).longestLength;
}

/** Returns whether two missed days are too close for one streak to contain both. */
export function hasStreakBreak(dayStatuses) {
  return dayStatuses.some(
    (status, index) =>
      status === 'missed' &&
      dayStatuses.slice(index + 1, index + GRACE_INTERVAL).includes('missed'),
  );
}
