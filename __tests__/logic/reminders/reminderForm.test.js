import {createReminderFields} from '../../../dev/seed/reminderRecords.mjs';
import {
  buildReminderChanges,
  getNewReminderValues,
  getReminderValues,
  reminderSchema,
} from '../../../logic/reminders/reminderForm';

const initialValues = getReminderValues(createReminderFields());

function buildChanges(editedValues) {
  return buildReminderChanges({
    initialValues,
    values: {...initialValues, ...editedValues},
  });
}

test.each([
  ['120 characters', {title: '祈'.repeat(120)}, undefined],
  ['60 emoji', {title: '🙏'.repeat(60)}, undefined],
  ['121 characters', {title: 'a'.repeat(121)}, 'reminders.errors.tooLong'],
  ['61 emoji', {title: '🙏'.repeat(61)}, 'reminders.errors.tooLong'],
  ['spaces only', {title: '   '}, 'reminders.errors.titleRequired'],
  ['no weekday', {repeat: 'weekly', days: []}, 'reminders.errors.daysRequired'],
])('reminderSchema validates %s', (_description, values, expectedKey) => {
  const {error} = reminderSchema.safeParse({...initialValues, ...values});

  expect(error?.issues[0].message).toBe(expectedKey);
});

test('a reminder started at 23:30 defaults to midnight of the next date', () => {
  const now = Date.parse('2027-01-22T23:30+05:30');

  expect(getNewReminderValues({now, timeZone: 'Asia/Kolkata'})).toMatchObject({
    date: '2027-01-23',
    time: '00:00',
  });
});

test('a new title changes no other field', () => {
  expect(buildChanges({title: 'Call Mom'})).toEqual({title: 'Call Mom'});
});

test('a new time reopens the reminder and ends its snooze', () => {
  expect(buildChanges({time: '10:00'})).toEqual({
    dueAt: '2027-01-22T10:00',
    done: false,
    doneOn: null,
    snoozedUntil: null,
  });
});
