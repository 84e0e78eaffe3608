import {HOUR_MS} from '@streamside/functions/domain/durations';
import {reminderDetailsSchema} from '@streamside/functions/domain/reminders';
import {z} from 'zod';

import {getWeekday} from '../calendar/dates';
import {getLocalDate, getLocalTime} from '../calendar/timeZones';
import {selectChangedFields} from '../forms/selectChangedFields';
import {parseDueAt} from './recurrence';

const REOPENED_FIELDS = {done: false, doneOn: null, snoozedUntil: null};

export const reminderSchema = reminderDetailsSchema.safeExtend({
  requestId: z.string().nullable(),
});

/** Returns the form values of a reminder at the next full hour, for the prayer `request` if given. */
export function getNewReminderValues({request, now, timeZone}) {
  const date = getLocalDate(now + HOUR_MS, timeZone);
  const [hour] = getLocalTime(now + HOUR_MS, timeZone).split(':');
  return {
    title: request?.title ?? '',
    date,
    time: `${hour}:00`,
    repeat: 'once',
    days: [getWeekday(date)],
    priority: 'normal',
    requestId: request?.id ?? null,
  };
}

export function getLinkedRequestId({linkType, linkId}) {
  return linkType === 'prayer' ? linkId : null;
}

export function getReminderValues(reminder) {
  const {title, repeat, days, priority} = reminder;
  const requestId = getLinkedRequestId(reminder);
  return {title, ...parseDueAt(reminder), repeat, days, priority, requestId};
}

function buildFields({date, time, days, requestId, ...fields}) {
  return {
    ...fields,
    dueAt: `${date}T${time}`,
    // Never empty, so it stays valid when merged with another device's `repeat`.
    days: days.length > 0 ? days : [getWeekday(date)],
    linkType: requestId ? 'prayer' : 'none',
    linkId: requestId,
  };
}

export function buildNewReminder(values) {
  return {...buildFields(values), ...REOPENED_FIELDS, doneThrough: null};
}

/**
 * Returns only the fields in which `values` differs from `initialValues`. A new
 * schedule reopens the reminder, and a new date also forgets its check-offs.
 */
export function buildReminderChanges({initialValues, values}) {
  const changes = selectChangedFields({
    initialValues: buildFields(initialValues),
    values: buildFields(values),
  });
  const isRescheduled = ['dueAt', 'repeat', 'days'].some(
    (field) => field in changes,
  );
  return {
    ...changes,
    ...(isRescheduled && REOPENED_FIELDS),
    ...(values.date !== initialValues.date && {doneThrough: null}),
  };
}
