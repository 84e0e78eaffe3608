import {subtractDays} from './habitRecords.mjs';

/**
 * Returns a plan of one chapter a day that started `ageDays` before `today` and
 * whose first `readCount` days were read on their dates.
 */
export function createPlanRecord(
  today,
  {
    id = 'plan1',
    bookId = 'Mark',
    chapterCount = 16,
    ageDays = 0,
    readCount = 0,
    ...fields
  } = {},
) {
  const days = Array.from({length: chapterCount}, (_, index) => ({
    date: subtractDays(today, ageDays - index),
    reading: `${bookId}:${index + 1}001-${index + 2}001`,
  }));
  return {
    id,
    name: 'Mornings in Mark',
    kind: 'custom',
    bookIds: [bookId],
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    days,
    readDates: Object.fromEntries(
      days.slice(0, readCount).map(({date, reading}) => [reading, date]),
    ),
    createdAt: Date.parse(days[0].date),
    ...fields,
  };
}
