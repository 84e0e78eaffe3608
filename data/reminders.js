import {isLiveRecord} from '@streamside/functions/domain/records';
import {useMemo} from 'react';

import {
  applyMemberState,
  combineReminders,
  getStateId,
  isGroupReminderId,
} from '../logic/reminders/groupReminders';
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

/** Returns the entries of the member's own and their groups' reminders, or undefined while they load. */
export function useReminderEntries() {
  const {data: records} = useRecords(COLLECTION);
  const {data: groupReminders} = useRecords('groupReminders');
  const {data: groups} = useRecords('groupMemberships');
  const today = useToday();
  const timeZone = useTimeZone();
  return useMemo(() => {
    if (!records || !groupReminders || !groups) {
      return undefined;
    }
    const reminders = combineReminders({
      records,
      groupReminders,
      groups,
      today,
      timeZone,
    });
    return listReminderEntries({reminders, today, timeZone});
  }, [records, groupReminders, groups, today, timeZone]);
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

/**
 * Returns a mutation that saves `getChanges({reminder, today, timeZone, ...variables})`
 * to the personal reminder `reminderId`, or to the member's state of a group reminder.
 */
function useReminderStateMutation(getChanges) {
  const today = useToday();
  const timeZone = useTimeZone();
  return useStoreMutation(async (store, {reminderId, ...variables}) => {
    const buildChanges = (reminder) =>
      getChanges({reminder, today, timeZone, ...variables});
    if (!isGroupReminderId(reminderId)) {
      await store.updateRecord(COLLECTION, reminderId, buildChanges);
      return;
    }
    const groupReminder = await store.getRecord('groupReminders', reminderId);
    if (groupReminder && isLiveRecord(groupReminder)) {
      await store.updateRecord(
        COLLECTION,
        getStateId(groupReminder),
        (state) => {
          const reminder = applyMemberState({
            groupReminder,
            state,
            today,
            timeZone,
          });
          return reminder ? buildChanges(reminder) : {};
        },
      );
    }
  });
}

/** Returns a mutation whose variables are `{reminderId, isDone}`. */
export function useSetReminderDone() {
  return useReminderStateMutation(buildDoneChanges);
}

/** Returns a mutation whose variables are `{reminderId, snoozedUntil}`. */
export function useSnoozeReminder() {
  return useReminderStateMutation(({snoozedUntil}) => ({snoozedUntil}));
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
