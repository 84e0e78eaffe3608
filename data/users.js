import {useSession} from './session/SessionContext';
import {useRecord, useStoreMutation} from './sync/storeHooks';

const DEFAULT_FIELDS = {
  displayName: '',
  isTimeZoneAutomatic: true,
  morningReminderTime: '07:00',
  notifiesMorning: true,
  notifiesHabits: true,
  notifiesReminders: true,
  notifiesInbox: true,
  showsPrayerText: false,
  isFindable: false,
  inboxReadAt: 0,
  appearance: 'system',
  bibleTranslation: 'web',
  bibleApp: 'youVersion',
  hidesCompleted: false,
  hidesStreaks: false,
};

export function applyUserDefaults(user) {
  return {...DEFAULT_FIELDS, ...user};
}

/** Queries the member's own record; `data` is null until one exists on this device. */
export function useUser(options) {
  return useRecord('users', useSession()?.userId, options);
}

/** Returns one field of the member's record, or its default. Renders only when it changes. */
export function useUserField(field) {
  const {data} = useUser({select: (user) => user?.[field]});
  return data ?? DEFAULT_FIELDS[field];
}

/** Returns a mutation whose variables are the fields to change. */
export function useUpdateUser() {
  const {userId} = useSession();
  return useStoreMutation((store, changes) =>
    store.saveRecord('users', userId, changes),
  );
}
