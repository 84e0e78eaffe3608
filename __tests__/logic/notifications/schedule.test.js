import {createHabitRecords} from '../../../dev/seed/habitRecords.mjs';
import {createReminders} from '../../../dev/seed/reminderRecords.mjs';
import {computeSchedule} from '../../../logic/notifications/schedule';
import {computeScheduleChanges} from '../../../logic/notifications/scheduleChanges';
import {TODAY} from '../../support/habits';

const SETTINGS = {
  notifiesMorning: false,
  notifiesHabits: true,
  notifiesReminders: true,
  morningReminderTime: '07:00',
};
const WITH_MORNING = {notifiesMorning: true};
const TIMED_HABIT = {reminderTime: '08:00'};

function createDaily(time, fields) {
  return {repeat: 'daily', dueAt: `2027-01-01T${time}`, ...fields};
}

function createSchedule({
  habits = [],
  reminders = [],
  settings,
  now = '2027-01-22T07:12-06:00',
  ...input
}) {
  return computeSchedule({
    settings: {...SETTINGS, ...settings},
    habits: createHabitRecords(TODAY, habits).habits,
    doneHabitIds: [],
    reminders: createReminders(reminders),
    repeatingSlotCount: 1,
    now: Date.parse(now),
    timeZone: 'America/Chicago',
    ...input,
  });
}

function expectFirstTimes({upcoming}, expectedTimes) {
  expect(
    upcoming.slice(0, expectedTimes.length).map(({fireAt}) => new Date(fireAt)),
  ).toEqual(expectedTimes.map((time) => new Date(time)));
}

describe('reminders', () => {
  test('a daily 07:00 reminder fires at 07:00 in Paris', () => {
    const schedule = createSchedule({
      reminders: [createDaily('07:00')],
      timeZone: 'Europe/Paris',
    });

    expectFirstTimes(schedule, ['2027-01-23T07:00+01:00']);
  });

  test.each([
    [
      '02:30',
      '2027-03-14',
      ['2027-03-14T03:30-04:00', '2027-03-15T02:30-04:00'],
    ],
    [
      '01:30',
      '2027-11-07',
      ['2027-11-07T01:30-04:00', '2027-11-08T01:30-05:00'],
    ],
  ])(
    'a daily %s reminder in New York fires once on %s',
    (time, date, expectedTimes) => {
      const schedule = createSchedule({
        reminders: [createDaily(time)],
        now: `${date}T00:00Z`,
        timeZone: 'America/New_York',
      });

      expectFirstTimes(schedule, expectedTimes);
    },
  );

  test('a rebuild in the repeated hour does not schedule 01:30 again', () => {
    const schedule = createSchedule({
      reminders: [createDaily('01:30')],
      now: '2027-11-07T01:10-05:00',
      timeZone: 'America/New_York',
    });

    expectFirstTimes(schedule, ['2027-11-08T01:30-05:00']);
  });

  test('a monthly reminder on the 31st fires on February 28 and March 31', () => {
    const schedule = createSchedule({
      reminders: [{repeat: 'monthly', dueAt: '2027-01-31T09:00'}],
    });

    expectFirstTimes(schedule, [
      '2027-01-31T09:00-06:00',
      '2027-02-28T09:00-06:00',
      '2027-03-31T09:00-05:00',
    ]);
  });

  test('a done reminder does not fire', () => {
    expect(createSchedule({reminders: [{done: true}]}).upcoming).toEqual([]);
  });

  test('a daily reminder that is done today fires tomorrow', () => {
    const schedule = createSchedule({
      reminders: [createDaily('09:00', {doneThrough: TODAY})],
    });

    expectFirstTimes(schedule, ['2027-01-23T09:00-06:00']);
  });

  test.each([
    ['2027-01-22T10:00-06:00', '2027-01-23T09:00-06:00'],
    ['2027-01-29T09:00-06:00', '2027-01-30T09:00-06:00'],
  ])(
    'a daily reminder snoozed until %s fires then, and next at %s',
    (snoozeEnd, nextTime) => {
      const schedule = createSchedule({
        reminders: [
          createDaily('09:00', {snoozedUntil: Date.parse(snoozeEnd)}),
        ],
      });

      expectFirstTimes(schedule, [snoozeEnd, nextTime]);
    },
  );

  test.each([false, true])(
    'prayer text is included when showsPrayerText is: %s',
    (showsPrayerText) => {
      const schedule = createSchedule({
        reminders: [{title: 'Surgery', linkType: 'prayer', linkId: 'request1'}],
        settings: {showsPrayerText},
      });

      expect(JSON.stringify(schedule.upcoming[0]).includes('Surgery')).toBe(
        showsPrayerText,
      );
    },
  );
});

describe('habits', () => {
  test('a habit fires on its scheduled days', () => {
    const schedule = createSchedule({habits: [{...TIMED_HABIT, days: [1, 5]}]});

    expectFirstTimes(schedule, [
      '2027-01-22T08:00-06:00',
      '2027-01-25T08:00-06:00',
    ]);
  });

  test('a habit that is done today fires tomorrow', () => {
    const schedule = createSchedule({
      habits: [TIMED_HABIT],
      doneHabitIds: ['habit1'],
    });

    expectFirstTimes(schedule, ['2027-01-23T08:00-06:00']);
  });

  test.each([
    {reminderTime: null},
    {archived: true},
    {pauseHistory: {[TODAY]: true}},
  ])('a habit with %j does not fire', (fields) => {
    expect(
      createSchedule({habits: [{...TIMED_HABIT, ...fields}]}).upcoming,
    ).toEqual([]);
  });
});

test('the morning reminder is one repeating trigger', () => {
  expect(createSchedule({settings: WITH_MORNING}).upcoming).toMatchObject([
    {
      path: 'devotional',
      repeatsDaily: true,
      fireAt: Date.parse('2027-01-23T07:00-06:00'),
    },
  ]);
});

test.each([
  [1, 59],
  [32, 28],
])(
  'a morning trigger of %i slots leaves %i for the others',
  (repeatingSlotCount, expectedCount) => {
    const {upcoming} = createSchedule({
      habits: Array(7).fill(TIMED_HABIT),
      settings: WITH_MORNING,
      repeatingSlotCount,
    });

    expect(upcoming.filter(({repeatsDaily}) => !repeatsDaily)).toHaveLength(
      expectedCount,
    );
  },
);

test('the limit keeps the earliest notifications', () => {
  const schedule = createSchedule({
    habits: Array(70).fill(TIMED_HABIT),
    reminders: [createDaily('07:30')],
  });

  expectFirstTimes(schedule, ['2027-01-22T07:30-06:00']);
});

test.each([
  ['notifiesMorning', ['habit', 'reminder']],
  ['notifiesHabits', ['morning', 'reminder']],
  ['notifiesReminders', ['morning', 'habit']],
])('turning off %s leaves %j', (field, expectedKinds) => {
  const {upcoming} = createSchedule({
    habits: [TIMED_HABIT],
    reminders: [{}],
    settings: {...WITH_MORNING, [field]: false},
  });

  expect([...new Set(upcoming.map(({kind}) => kind))]).toEqual(expectedKinds);
});

describe('computeScheduleChanges', () => {
  const INPUT = {
    reminders: [{dueAt: '2027-01-22T07:00'}],
    settings: WITH_MORNING,
    now: '2027-01-22T06:00-06:00',
  };

  function computeChanges(inputChanges, options) {
    const deviceTimeZone = 'America/Chicago';
    const {additions: pending} = computeScheduleChanges({
      schedule: createSchedule(INPUT),
      pending: [],
      deviceTimeZone,
    });
    const schedule = createSchedule({...INPUT, ...inputChanges});
    return computeScheduleChanges({
      schedule,
      pending,
      deviceTimeZone,
      ...options,
    });
  }

  test('keeps alarms that are due but not yet delivered', () => {
    expect(computeChanges({now: '2027-01-22T07:20-06:00'})).toEqual({
      obsoleteIds: [],
      additions: [],
    });
  });

  test('cancels the notification of a deleted reminder', () => {
    expect(computeChanges({reminders: []}).obsoleteIds).toEqual([
      expect.stringContaining('reminder1'),
    ]);
  });

  test('replaces the morning trigger when its time changes', () => {
    const {additions} = computeChanges({
      settings: {...WITH_MORNING, morningReminderTime: '06:30'},
    });

    expect(additions).toMatchObject([{kind: 'morning'}]);
  });

  test.each([{deviceTimeZone: 'Europe/Paris'}, {replacesUnchanged: true}])(
    'schedules everything again with %j',
    (options) => {
      expect(computeChanges({}, options).additions).toHaveLength(2);
    },
  );
});
