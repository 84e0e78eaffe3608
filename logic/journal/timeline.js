import {addDays, getYear} from '../calendar/dates';

export function sortNewestFirst(entries) {
  return [...entries].sort((first, second) => {
    if (first.date === second.date) {
      return second.createdAt - first.createdAt;
    }
    return first.date < second.date ? 1 : -1;
  });
}

/** Returns the rows of sorted `entries`: a `month` row, then an `entry` row for each of its entries. */
export function buildTimelineRows(entries) {
  return entries.flatMap((entry, index) => {
    const month = entry.date.slice(0, 'YYYY-MM'.length);
    const previousDate = entries[index - 1]?.date;
    const entryRow = {type: 'entry', key: entry.id, entry};
    return previousDate?.startsWith(month)
      ? [entryRow]
      : [{type: 'month', key: month, date: entry.date}, entryRow];
  });
}

/** Returns the entries of this day in earlier years. In a common year, February 29 falls on the 28th. */
export function listAnniversaryEntries(entries, today) {
  const monthDay = today.slice('YYYY'.length);
  const includesLeapDay = addDays(today, 1).endsWith('-03-01');
  return entries.filter(
    ({date}) =>
      (date.endsWith(monthDay) ||
        (includesLeapDay && date.endsWith('-02-29'))) &&
      getYear(date) < getYear(today),
  );
}
