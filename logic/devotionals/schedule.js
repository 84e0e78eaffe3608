import {addDays, countDaysBetween, listDates} from '../calendar/dates';

const ROTATION_START_DATE = '1970-01-01';
const RECENT_DAY_COUNT = 30;

/** Indexes `devotionals`: dated ones by their date, the others in ID order. */
export function createSchedule(devotionals) {
  const sorted = [...devotionals].sort((first, second) =>
    first.id < second.id ? -1 : 1,
  );
  return {
    devotionalsByDate: new Map(
      sorted
        .filter(({date}) => date)
        .map((devotional) => [devotional.date, devotional]),
    ),
    rotation: sorted.filter(({date}) => !date),
  };
}

/** Returns the devotional of `date`, or null if it has none or is after `today`. */
export function findDevotional({devotionalsByDate, rotation}, {date, today}) {
  if (countDaysBetween(today, date) > 0) {
    return null;
  }
  const dayNumber = countDaysBetween(ROTATION_START_DATE, date);
  return (
    devotionalsByDate.get(date) ?? rotation[dayNumber % rotation.length] ?? null
  );
}

/**
 * Returns `{date, devotional}` items, newest first: the last `RECENT_DAY_COUNT`
 * days, then every older dated devotional.
 */
export function listDevotionalDays(schedule, today) {
  const dates = new Set([
    ...listDates(addDays(today, 1 - RECENT_DAY_COUNT), today),
    ...schedule.devotionalsByDate.keys(),
  ]);
  return [...dates]
    .sort()
    .reverse()
    .map((date) => ({
      date,
      devotional: findDevotional(schedule, {date, today}),
    }))
    .filter(({devotional}) => devotional);
}
