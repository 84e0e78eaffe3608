/**
 * A group reminder recurs in its own `timeZone`, so its schedule dates can differ
 * from the member's local dates. A personal reminder has none, and the two are equal.
 */
import {addDays} from '../calendar/dates';
import {getInstant, getLocalDate} from '../calendar/timeZones';
import {hasOccurrenceOnDate, parseDueAt} from './recurrence';

/** Two time zones are at most 26 hours apart. Latest first. */
const DAY_OFFSETS = [2, 1, 0, -1, -2];

function listNearbyDates(date) {
  return DAY_OFFSETS.map((offset) => addDays(date, offset));
}

export function isInOtherTimeZone(reminder, timeZone) {
  return Boolean(reminder.timeZone) && reminder.timeZone !== timeZone;
}

/** Returns the instant of the reminder's time on the schedule date `date`. */
export function getOccurrenceInstant({reminder, date, timeZone}) {
  return getInstant({
    date,
    time: parseDueAt(reminder).time,
    timeZone: reminder.timeZone ?? timeZone,
  });
}

/** Returns the latest schedule date whose time falls on or before `localDate`. */
export function getScheduleDate({reminder, localDate, timeZone}) {
  if (!isInOtherTimeZone(reminder, timeZone)) {
    return localDate;
  }
  return listNearbyDates(localDate).find(
    (date) =>
      getLocalDate(
        getOccurrenceInstant({reminder, date, timeZone}),
        timeZone,
      ) <= localDate,
  );
}

/** Returns the instants of the occurrences on `localDate`. Daylight saving can put two on one date. */
export function listOccurrenceInstants({reminder, localDate, timeZone}) {
  const listInstants = (dates) =>
    dates
      .filter((date) => hasOccurrenceOnDate(reminder, date))
      .map((date) => getOccurrenceInstant({reminder, date, timeZone}));
  return isInOtherTimeZone(reminder, timeZone)
    ? listInstants(listNearbyDates(localDate)).filter(
        (instant) => getLocalDate(instant, timeZone) === localDate,
      )
    : listInstants([localDate]);
}
