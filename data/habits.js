import {keepPreviousData} from '@tanstack/react-query';

import {getLocalDate} from '../logic/calendar/timeZones';
import {buildHabitChanges, buildNewHabit} from '../logic/habits/habitForm';
import {
  buildRestoreChanges,
  buildStateChanges,
  listDueHabits,
} from '../logic/habits/habitState';
import {useServices} from '../services/ServicesContext';
import {readHabitDay} from './habitLogs';
import {useTimeZone, useToday} from './localTime';
import {createRecordId} from './sync/recordId';
import {
  useRecentlyDeletedRecords,
  useRecord,
  useRecords,
  useStoreMutation,
  useStoreQuery,
} from './sync/storeHooks';

function sortByCreation(habits) {
  return [...habits].sort(
    (first, second) => first.createdAt - second.createdAt,
  );
}

export function createHabit(store, {values, now, today}) {
  const fields = buildNewHabit({values, now, today});
  return store.saveRecord('habits', createRecordId(), fields);
}

export function updateHabit(store, {habitId, initialValues, values, today}) {
  return store.updateRecord('habits', habitId, (habit) =>
    buildHabitChanges({habit, initialValues, values, today}),
  );
}

/** Sets `state` to `active`, `paused` or `archived`. */
export async function setHabitState(store, {habit, state, today}) {
  const day = await readHabitDay(store, {habit, today});
  return store.updateRecord('habits', habit.id, (storedHabit) =>
    buildStateChanges({habit: storedHabit, state, day}),
  );
}

export async function restoreHabit(store, {habit, today, timeZone}) {
  const date = getLocalDate(habit.deletedAt, timeZone);
  const deletionDay = await readHabitDay(store, {habit, date, today});
  const changes = buildRestoreChanges({habit, deletionDay, today});
  return store.saveRecord('habits', habit.id, changes);
}

/** Queries the undeleted habits, oldest first. */
export function useHabits() {
  return useRecords('habits', {select: sortByCreation});
}

export function useHabit(habitId) {
  return useRecord('habits', habitId);
}

export function useRecentlyDeletedHabits() {
  return useRecentlyDeletedRecords('habits', {select: sortByCreation});
}

/** Queries `{habit, day}` for each habit due today. Unchanged entries keep their identity. */
export function useTodayHabits() {
  const today = useToday();
  const {data: habits} = useHabits();
  return useStoreQuery({
    collection: 'habitLogs',
    key: ['today', habits, today],
    readData: (store) =>
      Promise.all(
        listDueHabits(habits, today).map(async (habit) => ({
          habit,
          day: await readHabitDay(store, {habit, today}),
        })),
      ),
    enabled: Boolean(habits),
    placeholderData: keepPreviousData,
  });
}

/** Returns a mutation whose variables are `{values}`, plus `habitId` and `initialValues` for an edit. */
export function useSaveHabit() {
  const {clock} = useServices();
  const today = useToday();
  return useStoreMutation((store, {habitId, initialValues, values}) =>
    habitId
      ? updateHabit(store, {habitId, initialValues, values, today})
      : createHabit(store, {values, now: clock.getNow(), today}),
  );
}

/** Returns a mutation whose variable is the new state of `habit`. */
export function useSetHabitState(habit) {
  const today = useToday();
  return useStoreMutation((store, state) =>
    setHabitState(store, {habit, state, today}),
  );
}

/** Returns a mutation whose variable is the ID of the habit to delete. */
export function useDeleteHabit() {
  return useStoreMutation((store, habitId) =>
    store.deleteRecord('habits', habitId),
  );
}

/** Returns a mutation whose variable is the deleted habit. */
export function useRestoreHabit() {
  const today = useToday();
  const timeZone = useTimeZone();
  return useStoreMutation((store, habit) =>
    restoreHabit(store, {habit, today, timeZone}),
  );
}
