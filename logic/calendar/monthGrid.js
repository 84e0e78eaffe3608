import {getMonthEnd, getMonthStart, getWeekday, listDates} from './dates';

const DAYS_PER_WEEK = 7;

/** Returns the seven weekday numbers (0 is Sunday), starting at `firstWeekday`. */
export function listWeekdays(firstWeekday) {
  return Array.from(
    {length: DAYS_PER_WEEK},
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );
}

/** Returns the month of `date` as rows of seven dates, with null outside the month. */
export function buildMonthGrid(date, firstWeekday) {
  const dates = listDates(getMonthStart(date), getMonthEnd(date));
  const offset = listWeekdays(firstWeekday).indexOf(getWeekday(dates[0]));
  const rowCount = Math.ceil((offset + dates.length) / DAYS_PER_WEEK);
  return Array.from({length: rowCount}, (_row, rowIndex) =>
    Array.from(
      {length: DAYS_PER_WEEK},
      (_cell, columnIndex) =>
        dates[rowIndex * DAYS_PER_WEEK + columnIndex - offset] ?? null,
    ),
  );
}
