import {createGroupReminderFields} from '../../../dev/seed/feedRecords.mjs';
import {getInstant} from '../../../logic/calendar/timeZones';
import {computeSchedule} from '../../../logic/notifications/schedule';
import {combineReminders} from '../../../logic/reminders/groupReminders';
import {
  listReminderEntries,
  listTodayEntries,
} from '../../../logic/reminders/reminderList';
import {buildDoneChanges} from '../../../logic/reminders/reminderState';

const TUESDAY = '2027-01-26';
const WEDNESDAY = '2027-01-27';
const IN_PARIS = {today: WEDNESDAY, timeZone: 'Europe/Paris'};

/** Returns a member's view, at the start of `today`, of a reminder for Tuesdays at 18:30 in Chicago. */
function getMemberView({
  today = TUESDAY,
  timeZone = 'America/Chicago',
  state,
  ...fields
} = {}) {
  const reminders = combineReminders({
    records: state ? [{id: 'group1_supper_1', ...state}] : [],
    groupReminders: [
      createGroupReminderFields({
        id: 'group1_supper',
        groupId: 'group1',
        ...fields,
      }),
    ],
    groups: [{id: 'group1', name: 'Tuesday Table'}],
    today,
    timeZone,
  });
  const entries = listReminderEntries({reminders, today, timeZone});
  const {upcoming} = computeSchedule({
    settings: {notifiesReminders: true},
    habits: [],
    doneHabitIds: [],
    reminders,
    repeatingSlotCount: 1,
    now: getInstant({date: today, time: '00:00', timeZone}),
    timeZone,
  });
  return {
    reminders,
    entries,
    todayEntries: listTodayEntries(entries, today, timeZone),
    upcoming,
  };
}

test.each([
  ['America/Chicago', TUESDAY, '18:30'],
  ['America/Los_Angeles', TUESDAY, '16:30'],
  ['Europe/Paris', WEDNESDAY, '01:30'],
  ['Asia/Kolkata', WEDNESDAY, '06:00'],
])('in %s it is due on %s at %s, the same instant', (timeZone, date, time) => {
  const {todayEntries, upcoming} = getMemberView({timeZone, today: date});

  expect(todayEntries).toMatchObject([{date, time}]);
  expect(upcoming[0].fireAt).toBe(Date.parse('2027-01-26T18:30-06:00'));
});

test('it is not due in Paris on the Tuesday', () => {
  expect(getMemberView({...IN_PARIS, today: TUESDAY}).todayEntries).toEqual([]);
});

test('it is due two dates earlier across the date line', () => {
  const [reminder] = getMemberView({
    dueAt: '2027-01-26T00:30',
    repeat: 'once',
  }).reminders;

  const entries = listReminderEntries({
    reminders: [{...reminder, timeZone: 'Pacific/Kiritimati'}],
    today: '2027-01-24',
    timeZone: 'Pacific/Pago_Pago',
  });

  expect(entries).toMatchObject([{date: '2027-01-24', time: '23:30'}]);
});

test('it follows the daylight saving of its own zone', () => {
  const {upcoming} = getMemberView({...IN_PARIS, today: '2027-03-08'});

  expect(upcoming.slice(0, 2).map(({fireAt}) => fireAt)).toEqual([
    Date.parse('2027-03-10T01:30+01:00'),
    Date.parse('2027-03-17T00:30+01:00'),
  ]);
});

test('its notification names the group', () => {
  expect(getMemberView().upcoming[0]).toMatchObject({
    title: 'Supper and John 15',
    body: 'Tuesday Table',
  });
});

test('a check-off in Paris completes only that occurrence', () => {
  const [reminder] = getMemberView(IN_PARIS).reminders;
  const state = buildDoneChanges({reminder, isDone: true, ...IN_PARIS});

  const {todayEntries, upcoming} = getMemberView({...IN_PARIS, state});

  expect(todayEntries).toMatchObject([{isDone: true}]);
  expect(upcoming[0].fireAt).toBe(Date.parse('2027-02-02T18:30-06:00'));
});

test('a new schedule reopens it', () => {
  const state = {doneOn: TUESDAY, doneThrough: TUESDAY};

  expect(getMemberView({state, scheduledAt: 2}).entries).toMatchObject([
    {isDone: false, date: TUESDAY},
  ]);
});

test.each([
  ['weekly', [{date: '2027-02-02'}]],
  ['once', []],
])(
  'a missed occurrence expires when repeat is %s',
  (repeat, expectedEntries) => {
    expect(
      getMemberView({repeat, dueAt: `${TUESDAY}T18:30`, today: WEDNESDAY})
        .entries,
    ).toMatchObject(expectedEntries);
  },
);

test.each(['weekly', 'once'])(
  'a snoozed occurrence stays when repeat is %s',
  (repeat) => {
    const state = {snoozedUntil: Date.parse('2027-01-27T18:30-06:00')};

    const {todayEntries} = getMemberView({repeat, state, today: WEDNESDAY});

    expect(todayEntries).toMatchObject([{date: WEDNESDAY, isSnoozed: true}]);
  },
);
