/**
 * A reminder's `dueAt` is its first occurrence, `YYYY-MM-DDTHH:mm`. It has no
 * time zone, so the reminder keeps its wall-clock time when the member travels.
 */
import {
  addDays,
  getDayOfMonth,
  getMonthEnd,
  getWeekday,
} from '../calendar/dates';

const MAX_GAP_DAYS = 31;

export function parseDueAt({dueAt}) {
  const [date, time] = dueAt.split('T');
  return {date, time};
}

/** A monthly reminder falls on the last day of a month that lacks its day. */
export function hasOccurrenceOnDate(reminder, date) {
  const {date: startDate} = parseDueAt(reminder);
  if (date < startDate) {
    return false;
  }
  switch (reminder.repeat) {
    case 'daily':
      return true;
    case 'weekly':
      return reminder.days.includes(getWeekday(date));
    case 'monthly':
      return (
        getDayOfMonth(date) ===
        Math.min(getDayOfMonth(startDate), getDayOfMonth(getMonthEnd(date)))
      );
    default:
      return date === startDate;
  }
}

function findOccurrence(reminder, firstDate, direction) {
  for (let offset = 0; offset <= MAX_GAP_DAYS; offset += 1) {
    const date = addDays(firstDate, offset * direction);
    if (hasOccurrenceOnDate(reminder, date)) {
      return date;
    }
  }
  return null;
}

/** Returns the date of a repeating reminder's last occurrence up to `date`, or null. */
export function findLatestOccurrence(reminder, date) {
  return findOccurrence(reminder, date, -1);
}

/** Returns the date of a repeating reminder's first occurrence after `date`. */
export function findNextOccurrence(reminder, date) {
  const {date: startDate} = parseDueAt(reminder);
  return findOccurrence(
    reminder,
    date < startDate ? startDate : addDays(date, 1),
    1,
  );
}
