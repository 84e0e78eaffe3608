import {decodeReading, encodeReading, subtractRanges} from './ranges';

/** Returns a day for each reading that was marked read under a replaced schedule. */
function listUnscheduledDays({days, readDates = {}}) {
  const scheduledReadings = new Set(days.map(({reading}) => reading));
  return Object.keys(readDates)
    .filter((reading) => readDates[reading] && !scheduledReadings.has(reading))
    .sort()
    .map((reading) => ({reading, date: readDates[reading]}));
}

/** The day's `id` stays its stored reading. */
function excludeDays(day, excludedDays) {
  const ranges = subtractRanges(
    decodeReading(day.reading),
    excludedDays.flatMap(({reading}) => decodeReading(reading)),
  );
  return {id: day.reading, date: day.date, reading: encodeReading(ranges)};
}

/** Returns both lists in date order, with each verse in exactly one day. */
function mergeDays(scheduledDays, unscheduledDays) {
  if (unscheduledDays.length === 0) {
    return scheduledDays;
  }
  return [
    ...unscheduledDays.map((day, index) =>
      excludeDays(day, unscheduledDays.slice(0, index)),
    ),
    ...scheduledDays.map((day) => excludeDays(day, unscheduledDays)),
  ]
    .filter(({reading}) => reading !== '')
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}

/**
 * Returns the days of `plan` as `{id, number, date, reading, readDate}`. `id` is
 * the day's key in `plan.readDates`, and `readDate` is null while it is unread.
 */
export function listPlanDays(plan) {
  const days = mergeDays(plan.days, listUnscheduledDays(plan));
  return days.map(({date, reading, id = reading}, index) => ({
    id,
    number: index + 1,
    date,
    reading,
    readDate: plan.readDates?.[id] ?? null,
  }));
}
