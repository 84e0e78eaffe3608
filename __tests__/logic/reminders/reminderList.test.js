import {createReminders} from '../../../dev/seed/reminderRecords.mjs';
import {
  groupReminderEntries,
  listReminderEntries,
  listTodayEntries,
} from '../../../logic/reminders/reminderList';
import {TODAY} from '../../support/habits';

const ENTRIES = listReminderEntries({
  reminders: createReminders([
    {title: 'later', dueAt: '2027-02-01T06:00', priority: 'high'},
    {title: 'low', dueAt: '2027-01-22T06:00', priority: 'low'},
    {title: 'evening', dueAt: '2027-01-22T19:00'},
    {title: 'morning', dueAt: '2027-01-22T08:00'},
    {title: 'high', dueAt: '2027-01-22T21:00', priority: 'high'},
    {title: 'earlier', dueAt: '2027-01-20T21:00', priority: 'low'},
    {title: 'done today', done: true, doneOn: TODAY},
    {
      title: 'done before',
      dueAt: '2027-01-02T21:00',
      done: true,
      doneOn: '2027-01-02',
    },
  ]),
  today: TODAY,
  timeZone: 'America/Chicago',
});

function listTitles(entries) {
  return entries.map(({reminder}) => reminder.title);
}

test('sections are sorted by date, then priority, then time', () => {
  const sections = groupReminderEntries(ENTRIES, TODAY);

  expect(
    sections.map(({name, entries}) => [name, listTitles(entries)]),
  ).toEqual([
    ['earlier', ['earlier']],
    ['today', ['high', 'morning', 'evening', 'low']],
    ['later', ['later']],
    ['done', ['done today', 'done before']],
  ]);
});

test('Today lists what is due and what was checked off today', () => {
  expect(listTitles(listTodayEntries(ENTRIES, TODAY))).toEqual([
    'high',
    'morning',
    'evening',
    'low',
    'earlier',
    'done today',
  ]);
});
