import {keepPreviousData} from '@tanstack/react-query';

import {addDays, getYear, listDates} from '../logic/calendar/dates';
import {
  getHabitDay,
  getTargetOnDate,
  listHabitDays,
  stepCount,
} from '../logic/habits/habitDays';
import {containsWholeStreak, summarizeStreak} from '../logic/habits/progress';
import {useToday} from './localTime';
import {listLiveRecords} from './sync/listLiveRecords';
import {useStoreMutation, useStoreQuery} from './sync/storeHooks';
import {useFirstPullStatus, useIsAwaitingRetry} from './sync/syncHooks';

/** Returns a log's ID for a whole date, and an ID prefix for a year or for no date. */
function getLogId(habitId, datePrefix = '') {
  return `${habitId}_${datePrefix}`;
}

/** Returns a map from date to count, for one `year` or for all years. */
async function readCounts(store, habitId, year) {
  const logs = await listLiveRecords(
    store,
    'habitLogs',
    getLogId(habitId, year),
  );
  return Object.fromEntries(logs.map(({date, count}) => [date, count]));
}

/** Returns the result of `getHabitDay` for `date`, reading one log. */
export async function readHabitDay(store, {habit, today, date = today}) {
  const log = await store.getRecord('habitLogs', getLogId(habit.id, date));
  return getHabitDay({habit, date, count: log?.count, today});
}

/** Returns the current streak, reading back one year at a time until its start. */
export async function readStreak(store, {habit, today}) {
  let days = [];
  for (let year = getYear(today); !containsWholeStreak(days); year -= 1) {
    const counts = await readCounts(store, habit.id, year);
    if (year < getYear(habit.startDate) && Object.keys(counts).length === 0) {
      break;
    }
    const firstDate = `${year}-01-01`;
    const lastDate = year === getYear(today) ? today : `${year}-12-31`;
    days = listHabitDays({habit, counts, firstDate, lastDate, today}).concat(
      days,
    );
  }
  return summarizeStreak(days);
}

/** Adds `step` to the stored count of `date`, within 0 and that date's target. */
export function stepHabitCount(store, {habit, date, step}) {
  const target = getTargetOnDate(habit, date);
  return store.updateRecord(
    'habitLogs',
    getLogId(habit.id, date),
    ({count = 0}) => ({
      habitId: habit.id,
      date,
      count: stepCount({count, step, target}),
    }),
  );
}

/** Queries every logged count of a habit, as a map from date to count. */
export function useHabitCounts(habitId) {
  return useStoreQuery({
    collection: 'habitLogs',
    idPrefix: getLogId(habitId),
    key: ['counts'],
    readData: (store) => readCounts(store, habitId),
  });
}

/** Queries the result of `getHabitDay` for the last `dayCount` days, ending today. */
export function useRecentHabitDays(habit, dayCount) {
  const today = useToday();
  return useStoreQuery({
    collection: 'habitLogs',
    idPrefix: getLogId(habit.id),
    key: ['recentDays', habit, today, dayCount],
    readData: (store) =>
      Promise.all(
        listDates(addDays(today, 1 - dayCount), today).map((date) =>
          readHabitDay(store, {habit, today, date}),
        ),
      ),
  });
}

/** Returns whether this device has the logs that a streak is derived from. */
export function useHasAllLogs() {
  return useFirstPullStatus('habitLogs') === 'complete';
}

export function useStreak(habit, options) {
  const today = useToday();
  return useStoreQuery({
    collection: 'habitLogs',
    idPrefix: getLogId(habit.id),
    key: ['streak', habit, today],
    readData: (store) => readStreak(store, {habit, today}),
    placeholderData: keepPreviousData,
    ...options,
  });
}

export function useIsLogAwaitingRetry(habitId, date) {
  return useIsAwaitingRetry('habitLogs', getLogId(habitId, date));
}

/** Returns a mutation whose variables are `{habit, date, step}`. */
export function useStepHabitCount() {
  return useStoreMutation(stepHabitCount);
}
