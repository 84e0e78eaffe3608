import {createReminderFields} from '../../../dev/seed/reminderRecords.mjs';
import {findNextOccurrence} from '../../../logic/reminders/recurrence';
import {
  buildDoneChanges,
  getOpenOccurrence,
  getSnoozeEnd,
  isReminderDone,
} from '../../../logic/reminders/reminderState';
import {TODAY} from '../../support/habits';

const timeZone = 'America/Chicago';
const DAILY = createReminderFields({
  repeat: 'daily',
  dueAt: '2027-01-01T07:00',
});

function setDone(reminder, isDone) {
  return {...reminder, ...buildDoneChanges({reminder, isDone, today: TODAY})};
}

function getOccurrence(reminder, today = TODAY) {
  return getOpenOccurrence({reminder, today, timeZone});
}

test.each([
  ['2027-01-31', '2027-02-28'],
  ['2027-02-28', '2027-03-31'],
  ['2027-03-31', '2027-04-30'],
  ['2028-01-31', '2028-02-29'],
])('after %s, a monthly reminder on the 31st falls on %s', (date, expected) => {
  const reminder = {repeat: 'monthly', dueAt: '2027-01-31T09:00'};

  expect(findNextOccurrence(reminder, date)).toBe(expected);
});

test('a weekly reminder begins on the first chosen weekday from its start date', () => {
  const reminder = createReminderFields({
    repeat: 'weekly',
    days: [1],
    dueAt: '2027-06-01T09:00',
  });

  expect(getOccurrence(reminder).date).toBe('2027-06-07');
});

test('only the latest of several missed occurrences is open', () => {
  expect(getOccurrence({...DAILY, repeat: 'weekly', days: [3]}).date).toBe(
    '2027-01-20',
  );
});

test('checking off a daily reminder twice advances it by one day', () => {
  expect(getOccurrence(setDone(setDone(DAILY, true), true)).date).toBe(
    '2027-01-23',
  );
});

test('a checked daily reminder is open again the next day', () => {
  expect(isReminderDone(setDone(DAILY, true), '2027-01-23')).toBe(false);
});

test('unchecking a daily reminder restores its occurrence', () => {
  expect(getOccurrence(setDone(setDone(DAILY, true), false)).date).toBe(TODAY);
});

test('a snooze moves one occurrence and not the next', () => {
  const reminder = {
    ...DAILY,
    snoozedUntil: Date.parse('2027-01-22T08:15-06:00'),
  };

  expect(getOccurrence(reminder)).toEqual({
    date: TODAY,
    time: '08:15',
    isSnoozed: true,
  });
  expect(getOccurrence(reminder, '2027-01-23').time).toBe('07:00');
});

test.each([
  [{minuteCount: 60}, '07:00', '2027-01-22T08:12-06:00'],
  [{minuteCount: 60}, '18:00', '2027-01-22T19:00-06:00'],
  [{dayCount: 1}, '07:00', '2027-01-23T07:00-06:00'],
])(
  'at 07:12, the snooze %j of a %s occurrence ends at %s',
  (option, time, expected) => {
    const now = Date.parse('2027-01-22T07:12-06:00');

    expect(
      getSnoozeEnd({option, occurrence: {date: TODAY, time}, now, timeZone}),
    ).toBe(Date.parse(expected));
  },
);
