import {addDays} from '../calendar/dates';
import {getInstant, getLocalDate} from '../calendar/timeZones';
import {listDueHabits} from '../habits/habitState';
import {listOccurrenceInstants} from '../reminders/occurrenceTimes';
import {getOpenOccurrence} from '../reminders/reminderState';
import {
  getHabitContent,
  getMorningContent,
  getReminderContent,
} from './notificationContent';

/** iOS holds 64 pending notifications. */
const MAX_PENDING_COUNT = 60;

const HORIZON_DAYS = 366;

function createOneTimeNotification({sourceId, ...content}, fireAt) {
  return {
    ...content,
    id: `${content.kind}.${sourceId}.${fireAt}`,
    fireAt,
    repeatsDaily: false,
  };
}

function createMorningNotification({time, now, today, timeZone}) {
  const fireAt = [today, addDays(today, 1)]
    .map((date) => getInstant({date, time, timeZone}))
    .find((instant) => instant > now);
  const {sourceId, ...content} = getMorningContent();
  return {...content, id: sourceId, fireAt, repeatsDaily: true};
}

function listHabitNotifications({habits, date, timeZone}) {
  return listDueHabits(habits, date).map((habit) =>
    createOneTimeNotification(
      getHabitContent(habit),
      getInstant({date, time: habit.reminderTime, timeZone}),
    ),
  );
}

/** A reminder fires at its open occurrence, which may be snoozed, and at each later one. */
function listReminderNotifications({occurrences, date, settings, timeZone}) {
  return occurrences.flatMap(({reminder, date: openDate, isSnoozed}) => {
    if (date < openDate) {
      return [];
    }
    const snoozeInstants =
      isSnoozed && date === openDate ? [reminder.snoozedUntil] : [];
    const instants = listOccurrenceInstants({
      reminder,
      localDate: date,
      timeZone,
    }).filter((instant) => !isSnoozed || instant > reminder.snoozedUntil);
    return [...snoozeInstants, ...instants].map((fireAt) =>
      createOneTimeNotification(getReminderContent(reminder, settings), fireAt),
    );
  });
}

/**
 * Returns `{upcoming, elapsed}`, lists of `{id, kind, title, body, path, fireAt,
 * repeatsDaily}`. `upcoming` fills at most `MAX_PENDING_COUNT` slots, of which the
 * morning trigger takes `repeatingSlotCount`. `elapsed` fell due since yesterday.
 * `doneHabitIds` are the habits that are done today.
 */
export function computeSchedule({
  settings,
  habits,
  doneHabitIds,
  reminders,
  repeatingSlotCount,
  now,
  timeZone,
}) {
  const today = getLocalDate(now, timeZone);
  const repeating = settings.notifiesMorning
    ? [
        createMorningNotification({
          time: settings.morningReminderTime,
          now,
          today,
          timeZone,
        }),
      ]
    : [];
  const freeSlotCount =
    MAX_PENDING_COUNT - repeating.length * repeatingSlotCount;
  const timedHabits = habits.filter(
    (habit) => settings.notifiesHabits && habit.reminderTime,
  );
  const openHabits = timedHabits.filter(({id}) => !doneHabitIds.includes(id));
  const occurrences = reminders
    .filter(
      ({repeat, done}) =>
        settings.notifiesReminders && !(repeat === 'once' && done),
    )
    .map((reminder) => ({
      reminder,
      ...getOpenOccurrence({reminder, today, timeZone}),
    }));

  const upcoming = [];
  const elapsed = [];
  for (
    let offset = -1;
    offset <= HORIZON_DAYS && upcoming.length < freeSlotCount;
    offset += 1
  ) {
    const date = addDays(today, offset);
    const notifications = [
      ...listHabitNotifications({
        habits: date === today ? openHabits : timedHabits,
        date,
        timeZone,
      }),
      ...listReminderNotifications({occurrences, date, settings, timeZone}),
    ].sort((first, second) => first.fireAt - second.fireAt);
    upcoming.push(...notifications.filter(({fireAt}) => fireAt > now));
    elapsed.push(...notifications.filter(({fireAt}) => fireAt <= now));
  }
  return {
    upcoming: [...repeating, ...upcoming.slice(0, freeSlotCount)],
    elapsed,
  };
}
