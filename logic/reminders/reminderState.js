/**
 * `done` finishes a one-time reminder, and `doneThrough` the occurrences of a
 * repeating one up to that date. `doneOn` is the date of the last check-off.
 */
import {MINUTE_MS} from '@streamside/functions/domain/durations';

import {addDays} from '../calendar/dates';
import {getInstant, getLocalDate, getLocalTime} from '../calendar/timeZones';
import {
  getOccurrenceInstant,
  getScheduleDate,
  isInOtherTimeZone,
} from './occurrenceTimes';
import {
  findLatestOccurrence,
  findNextOccurrence,
  parseDueAt,
} from './recurrence';

export const SNOOZE_OPTIONS = [
  {name: 'quarterHour', minuteCount: 15},
  {name: 'hour', minuteCount: 60},
  {name: 'tomorrow', dayCount: 1},
  {name: 'nextWeek', dayCount: 7},
];

/** Returns the schedule date of the open occurrence. */
function getOpenDate({reminder, today, timeZone}) {
  if (reminder.repeat === 'once') {
    return parseDueAt(reminder).date;
  }
  const doneThrough = reminder.doneThrough ?? '';
  const currentDate = getScheduleDate({reminder, localDate: today, timeZone});
  const latestDate = findLatestOccurrence(reminder, currentDate);
  if (latestDate && latestDate > doneThrough) {
    return latestDate;
  }
  return findNextOccurrence(
    reminder,
    doneThrough > currentDate ? doneThrough : currentDate,
  );
}

function getLocalDateAndTime(instant, timeZone) {
  return {
    date: getLocalDate(instant, timeZone),
    time: getLocalTime(instant, timeZone),
  };
}

/**
 * Returns `{date, time, isSnoozed}` of the occurrence that awaits a check-off.
 * Missed occurrences do not accumulate: only the latest one is open.
 */
export function getOpenOccurrence({reminder, today, timeZone}) {
  const {snoozedUntil} = reminder;
  const date = getOpenDate({reminder, today, timeZone});
  const getOpenInstant = () => getOccurrenceInstant({reminder, date, timeZone});
  if (snoozedUntil && snoozedUntil > getOpenInstant()) {
    return {...getLocalDateAndTime(snoozedUntil, timeZone), isSnoozed: true};
  }
  return isInOtherTimeZone(reminder, timeZone)
    ? {...getLocalDateAndTime(getOpenInstant(), timeZone), isSnoozed: false}
    : {date, time: parseDueAt(reminder).time, isSnoozed: false};
}

/** A repeating reminder counts as done until the end of the day of its check-off. */
export function isReminderDone(reminder, today) {
  return reminder.repeat === 'once' ? reminder.done : reminder.doneOn === today;
}

/** Returns the changes that check or uncheck `reminder`. Safe to repeat. */
export function buildDoneChanges({reminder, isDone, today, timeZone}) {
  if (isDone === isReminderDone(reminder, today)) {
    return {};
  }
  const doneOn = isDone ? today : null;
  if (reminder.repeat === 'once') {
    return {done: isDone, doneOn};
  }
  const doneThrough = isDone
    ? getOpenDate({reminder, today, timeZone})
    : addDays(reminder.doneThrough, -1);
  return {doneOn, doneThrough, snoozedUntil: null};
}

/**
 * Returns the instant at which a snooze ends. Minutes count from `now` or the
 * occurrence, whichever is later; days count from today and keep the time.
 */
export function getSnoozeEnd({option, occurrence, now, timeZone}) {
  const {date, time} = occurrence;
  if (option.dayCount) {
    const endDate = addDays(getLocalDate(now, timeZone), option.dayCount);
    return getInstant({date: endDate, time, timeZone});
  }
  return (
    Math.max(now, getInstant({date, time, timeZone})) +
    option.minuteCount * MINUTE_MS
  );
}
