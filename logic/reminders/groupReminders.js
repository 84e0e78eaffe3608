/**
 * The server writes a group reminder. Each member's check-off and snooze are a
 * private state record in their own `reminders` collection.
 */
import {addDays} from '../calendar/dates';
import {getLocalDate, isKnownTimeZone} from '../calendar/timeZones';
import {getScheduleDate} from './occurrenceTimes';
import {parseDueAt} from './recurrence';

/** The IDs of a group reminder and its state start with `<groupId>_`. */
export function isGroupReminderId(id) {
  return id.includes('_');
}

/** Includes `scheduledAt`, so that a new schedule reopens the reminder for everyone. */
export function getStateId({id, scheduledAt}) {
  return `${id}_${scheduledAt}`;
}

/**
 * Returns `groupReminder` in the form of a personal one, or null once it is over.
 * An occurrence expires at the end of the member's day, unless it is snoozed.
 */
export function applyMemberState({groupReminder, state = {}, today, timeZone}) {
  const {
    done = false,
    doneOn = null,
    doneThrough = null,
    snoozedUntil = null,
  } = state;
  const reminder = {
    ...groupReminder,
    // A zone saved by a newer version of the app can be unknown to this one.
    timeZone: isKnownTimeZone(groupReminder.timeZone)
      ? groupReminder.timeZone
      : timeZone,
    linkType: 'group',
    linkId: groupReminder.groupId,
    done,
    doneOn,
    doneThrough,
    snoozedUntil,
  };
  if (snoozedUntil && getLocalDate(snoozedUntil, timeZone) >= today) {
    return reminder;
  }
  const expiredThrough = getScheduleDate({
    reminder,
    localDate: addDays(today, -1),
    timeZone,
  });
  if (reminder.repeat === 'once') {
    return parseDueAt(reminder).date > expiredThrough ? reminder : null;
  }
  return doneThrough && doneThrough > expiredThrough
    ? reminder
    : {...reminder, doneThrough: expiredThrough};
}

/** Returns the personal reminders among `records`, then the current `groupReminders`, each with its `groupName`. */
export function combineReminders({
  records = [],
  groupReminders,
  groups = [],
  today,
  timeZone,
}) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const groupNamesById = new Map(groups.map(({id, name}) => [id, name]));
  const memberReminders = groupReminders.map((groupReminder) =>
    applyMemberState({
      groupReminder: {
        ...groupReminder,
        groupName: groupNamesById.get(groupReminder.groupId),
      },
      state: recordsById.get(getStateId(groupReminder)),
      today,
      timeZone,
    }),
  );
  return [
    ...records.filter(({id}) => !isGroupReminderId(id)),
    ...memberReminders.filter(Boolean),
  ];
}
