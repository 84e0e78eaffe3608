import {useMemo} from 'react';

import {
  buildNewReminder,
  buildReminderChanges,
} from '../logic/reminders/reminderForm';
import {listReminderEntries} from '../logic/reminders/reminderList';
import {buildDoneChanges} from '../logic/reminders/reminderState';
import {useTimeZone, useToday} from './localTime';
import {createRecordId} from './sync/recordId';
import {useRecords, useStoreMutation} from './sync/storeHooks';

const COLLECTION = 'reminders';

/** Returns the result of `listReminderEntries`, or undefined while it loads. */
export function useReminderEntries() {
  const {data: reminders} = useRecords(COLLECTION);
  const today = useToday();
  const timeZone = useTimeZone();
  return useMemo(
    () => reminders && listReminderEntries({reminders, today, timeZone}),
    [reminders, today, timeZone],
  );
}

/** Returns a mutation whose variables are `{values}`, plus `reminderId` and `initialValues` for an edit. */
export function useSaveReminder() {
  return useStoreMutation((store, {reminderId, initialValues, values}) =>
    reminderId
      ? store.saveRecord(
          COLLECTION,
          reminderId,
          buildReminderChanges({initialValues, values}),
        )
      : store.saveRecord(
          COLLECTION,
          createRecordId(),
          buildNewReminder(values),
        ),
  );
}

/** Returns a mutation whose variables are `{reminderId, isDone}`. */
export function useSetReminderDone() {
  const today = useToday();
  return useStoreMutation((store, {reminderId, isDone}) =>
    store.updateRecord(COLLECTION, reminderId, (reminder) =>
      buildDoneChanges({reminder, isDone, today}),
    ),
  );
}

/** Returns a mutation whose variables are `{reminderId, snoozedUntil}`. */
export function useSnoozeReminder() {
  return useStoreMutation((store, {reminderId, snoozedUntil}) =>
    store.saveRecord(COLLECTION, reminderId, {snoozedUntil}),
  );
}

export function useDeleteReminder() {
  return useStoreMutation((store, reminderId) =>
    store.deleteRecord(COLLECTION, reminderId),
  );
}

export function useRestoreReminder() {
  return useStoreMutation((store, reminderId) =>
    store.restoreRecord(COLLECTION, reminderId),
  );
}
