import {createReminderFields} from '../../dev/seed/reminderRecords.mjs';
import {HABIT_FIELDS} from '../support/records';
import {
  addSyncFields,
  canWrite,
  OWNER_ID,
  testSyncedDocument,
} from '../support/rules';

const USER_PATH = `users/${OWNER_ID}`;
const REMINDER_PATH = `${USER_PATH}/reminders/reminder1`;

function canOwnerWrite(path, fields) {
  return canWrite({userId: OWNER_ID, path, data: addSyncFields(fields)});
}

testSyncedDocument({
  path: REMINDER_PATH,
  fields: createReminderFields(),
  invalidChanges: [
    {title: ''},
    {title: 'a'.repeat(121)},
    {dueAt: 1},
    {dueAt: '2027-01-22T24:00'},
    {repeat: 'yearly'},
    {repeat: 'weekly', days: []},
    {days: [7]},
    {priority: 'urgent'},
    {linkType: 'habit'},
    {linkId: 1},
    {done: 'yes'},
    {doneOn: 'today'},
    {doneThrough: 'today'},
    {snoozedUntil: 'later'},
  ],
});

test.each([
  [60, true],
  [61, false],
])('a title of %i emoji is allowed: %s', async (emojiCount, expected) => {
  const fields = createReminderFields({title: '🙏'.repeat(emojiCount)});

  expect(await canOwnerWrite(REMINDER_PATH, fields)).toBe(expected);
});

test.each([
  ['07:00', true],
  [null, true],
  ['7 am', false],
])(
  'a habit with reminderTime %j is allowed: %s',
  async (reminderTime, expected) => {
    const fields = {...HABIT_FIELDS, reminderTime};

    expect(await canOwnerWrite(`${USER_PATH}/habits/habit1`, fields)).toBe(
      expected,
    );
  },
);

test.each([
  'notifiesMorning',
  'notifiesHabits',
  'notifiesReminders',
  'showsPrayerText',
])('the user field %s must be a boolean', async (field) => {
  expect(await canOwnerWrite(USER_PATH, {[field]: 'yes'})).toBe(false);
  expect(await canOwnerWrite(USER_PATH, {[field]: true})).toBe(true);
});
