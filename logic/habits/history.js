/** A history maps each effective date (`YYYY-MM-DD`) to the value that starts on it. */

/** Returns the value in effect on `date`, or undefined before the first entry. */
export function getValueOnDate(history, date) {
  let effectiveDate = '';
  for (const entryDate of Object.keys(history)) {
    if (entryDate <= date && entryDate > effectiveDate) {
      effectiveDate = entryDate;
    }
  }
  return history[effectiveDate];
}

export function getFirstValue(history) {
  return history[Object.keys(history).sort()[0]];
}

export function getLatestValue(history) {
  return history[Object.keys(history).sort().at(-1)];
}

/**
 * Returns the entries that put `value` in effect from `date` on. They overwrite
 * later entries, such as one made in a time zone that is a day ahead.
 */
export function buildHistoryChanges(history, date, value) {
  const laterDates = Object.keys(history).filter((other) => other > date);
  return Object.fromEntries(
    [date, ...laterDates].map((entryDate) => [entryDate, value]),
  );
}
