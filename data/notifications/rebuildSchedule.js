import {Mutex} from 'async-mutex';

import {hasFinishedFirstRun} from '../../logic/account/firstRun';
import {getLocalDate} from '../../logic/calendar/timeZones';
import {computeSchedule} from '../../logic/notifications/schedule';
import {computeScheduleChanges} from '../../logic/notifications/scheduleChanges';
import {combineReminders} from '../../logic/reminders/groupReminders';
import {readHabitDay} from '../habitLogs';
import {getDeviceTimeZone, getSelectedTimeZone} from '../localTime';
import {listLiveRecords} from '../sync/listLiveRecords';
import {applyUserDefaults} from '../users';

/** The collections that the schedule is computed from. */
export const SCHEDULE_COLLECTIONS = [
  'users',
  'habits',
  'habitLogs',
  'reminders',
  'groupReminders',
  'groupMemberships',
];

// The open app and a background fetch share the device's one schedule.
const scheduleMutex = new Mutex();

async function readSchedule({
  store,
  userId,
  deviceTimeZone,
  now,
  repeatingSlotCount,
}) {
  const user = await store.getRecord('users', userId);
  if (!hasFinishedFirstRun(user)) {
    return {upcoming: [], elapsed: []};
  }
  const settings = applyUserDefaults(user);
  const timeZone = getSelectedTimeZone(settings) ?? deviceTimeZone;
  const today = getLocalDate(now, timeZone);

  const reminders = combineReminders({
    records: await listLiveRecords(store, 'reminders'),
    groupReminders: await listLiveRecords(store, 'groupReminders'),
    groups: await listLiveRecords(store, 'groupMemberships'),
    today,
    timeZone,
  });
  const habits = (await listLiveRecords(store, 'habits')).filter(
    (habit) => habit.reminderTime,
  );
  const days = await Promise.all(
    habits.map((habit) => readHabitDay(store, {habit, today})),
  );
  const doneHabitIds = habits
    .filter((_, index) => days[index].isDone)
    .map(({id}) => id);
  return computeSchedule({
    settings,
    habits,
    doneHabitIds,
    reminders,
    repeatingSlotCount,
    now,
    timeZone,
  });
}

/** Makes the device's pending notifications match the records in `store`. */
export function rebuildSchedule({
  services,
  store,
  userId,
  replacesUnchanged = false,
}) {
  const {clock, locale, push} = services;
  return scheduleMutex.runExclusive(async () => {
    if ((await push.getPermission()) !== 'granted') {
      // Stale notifications would fire if the member later granted permission.
      await push.cancelAll();
      return;
    }
    const now = clock.getNow();
    const deviceTimeZone = getDeviceTimeZone(locale, now);
    const {repeatingSlotCount} = push;
    const {obsoleteIds, additions} = computeScheduleChanges({
      pending: await push.listPending(),
      schedule: await readSchedule({
        store,
        userId,
        deviceTimeZone,
        now,
        repeatingSlotCount,
      }),
      deviceTimeZone,
      replacesUnchanged,
    });
    for (const id of obsoleteIds) {
      await push.cancelPending(id);
    }
    for (const notification of additions) {
      await push.schedulePrayerReminder(notification);
    }
  });
}

/** Cancels pending and displayed notifications, after any rebuild that is under way. */
export function clearSchedule({push}) {
  return scheduleMutex.runExclusive(() => push.cancelAll());
}
