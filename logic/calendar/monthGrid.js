import {
  DAYS_PER_WEEK,
  getMonthEnd,
  getMonthStart,
  getWeekday,
  listDates,
} from './dates';

/** Returns the seven weekday numbers (0 is Sunday), starting at `firstWeekday`. */
export function listWeekdays(firstWeekday) {
  return Array.from(
    {length: DAYS_PER_WEEK},
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );
}

/** Lays out `values`, one per day from `firstDate`, as rows of seven that start at `firstWeekday`. Other cells are null. */
export function splitIntoWeeks(values, {firstDate, firstWeekday}) {
  const offset = listWeekdays(firstWeekday).indexOf(getWeekday(firstDate));
  const rowCount = Math.ceil((offset + values.length) / DAYS_PER_WEEK);
  return Array.from({length: rowCount}, (_row, rowIndex) =>
    Array.from(
      {length: DAYS_PER_WEEK},
      (_cell, columnIndex) =>
        values[rowIndex * DAYS_PER_WEEK + columnIndex - offset] ?? null,
    ),
  );
}

/** Returns the month of `date` as rows of seven dates, with null outside the month. */
export function buildMonthGrid(date, firstWeekday) {
  const firstDate = getMonthStart(date);
  return splitIntoWeeks(listDates(firstDate, getMonthEnd(date)), {
    firstDate,
    firstWeekday,
  });
}
