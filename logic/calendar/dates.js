/**
 * Arithmetic on `YYYY-MM-DD` calendar dates. They are whole days without a
 * time zone, so daylight saving cannot affect them, and they sort as strings.
 */

import {DAY_MS} from '@streamside/functions/domain/durations';

export const DAYS_PER_WEEK = 7;

function formatUtcDate(instant) {
  return new Date(instant).toISOString().slice(0, 10);
}

export function addDays(date, dayCount) {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns `endDate` minus `startDate`, in days. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns the dates from `startDate` to `endDate`, both included. */
export function listDates(startDate, endDate) {
  const dates = [];
  const endTime = Date.parse(endDate);
  for (let time = Date.parse(startDate); time <= endTime; time += DAY_MS) {
    dates.push(formatUtcDate(time));
  }
  return dates;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date) {
  return new Date(date).getUTCDay();
}

export function getDayOfMonth(date) {
  return Number(date.slice(-2));
}

export function getYear(date) {
  return Number(date.slice(0, 4));
}

/** Returns the first day of the month that is `monthOffset` months after `date`. */
export function getMonthStart(date, monthOffset = 0) {
  const monthIndex = new Date(date).getUTCMonth() + monthOffset;
  return formatUtcDate(Date.UTC(getYear(date), monthIndex, 1));
}

export function getMonthEnd(date) {
  return addDays(getMonthStart(date, 1), -1);
}
