import {PRIORITIES} from '@streamside/functions/domain/reminders';

import {addDays} from '../calendar/dates';
import {listOccurrenceInstants} from './occurrenceTimes';
import {getOpenOccurrence, isReminderDone} from './reminderState';

const SECTION_NAMES = ['earlier', 'today', 'tomorrow', 'later', 'done'];

function getSortKey({reminder, date, time}) {
  return `${date} ${PRIORITIES.indexOf(reminder.priority)} ${time} ${reminder.id}`;
}

/** Returns `{reminder, date, time, isSnoozed, isDone}` entries, by date, priority and time. */
export function listReminderEntries({reminders, today, timeZone}) {
  return reminders
    .map((reminder) => ({
      reminder,
      isDone: isReminderDone(reminder, today),
      ...getOpenOccurrence({reminder, today, timeZone}),
    }))
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

function getSectionName({date, isDone}, today, tomorrow) {
  if (isDone) {
    return 'done';
  }
  if (date <= today) {
    return date === today ? 'today' : 'earlier';
  }
  return date === tomorrow ? 'tomorrow' : 'later';
}

/** Returns the non-empty `{name, entries}` sections. Done entries are latest first. */
export function groupReminderEntries(entries, today) {
  const tomorrow = addDays(today, 1);
  return SECTION_NAMES.map((name) => {
    const matches = entries.filter(
      (entry) => getSectionName(entry, today, tomorrow) === name,
    );
    return {name, entries: name === 'done' ? matches.reverse() : matches};
  }).filter((section) => section.entries.length > 0);
}

export function isEntryDue({date, isDone}, today) {
  return !isDone && date <= today;
}

function isCheckedOffToday({reminder, date}, today, timeZone) {
  return (
    reminder.doneOn === today &&
    (date <= today ||
      listOccurrenceInstants({reminder, localDate: today, timeZone}).length > 0)
  );
}

/** Returns the entries of Today: due today, then due earlier, then checked off today. */
export function listTodayEntries(entries, today, timeZone) {
  const dueEntries = entries.filter((entry) => isEntryDue(entry, today));
  return [
    ...dueEntries.filter(({date}) => date === today),
    ...dueEntries.filter(({date}) => date < today),
    ...entries.filter(
      (entry) => entry.isDone && isCheckedOffToday(entry, today, timeZone),
    ),
  ];
}
