import {useMemo} from 'react';

import {combineReminders} from '../logic/reminders/groupReminders';
import {listReminderEntries} from '../logic/reminders/reminderList';
import {useFunctionMutation} from './backend/useFunctionMutation';
import {useTimeZone, useToday} from './localTime';
import {getGroupIdPrefix} from './sync/recordId';
import {useRecords} from './sync/storeHooks';

/** Returns the entries of one group's reminders, without the member's check-offs, or undefined while they load. */
export function useGroupReminderEntries(groupId) {
  const {data: groupReminders} = useRecords('groupReminders', {
    idPrefix: getGroupIdPrefix(groupId),
  });
  const today = useToday();
  const timeZone = useTimeZone();
  return useMemo(
    () =>
      groupReminders &&
      listReminderEntries({
        reminders: combineReminders({groupReminders, today, timeZone}),
        today,
        timeZone,
      }),
    [groupReminders, today, timeZone],
  );
}

export function useSaveGroupReminder() {
  return useFunctionMutation('saveGroupReminder');
}
