import {HABIT_FIELDS} from '../support/records';
import {OWNER_ID, testSyncedDocument} from '../support/rules';

describe('habits', () => {
  testSyncedDocument({
    path: `users/${OWNER_ID}/habits/habit1`,
    fields: HABIT_FIELDS,
    invalidChanges: [
      {name: ''},
      {name: 'a'.repeat(61)},
      {name: ['Prayer']},
      {discipline: 'running'},
      {lifeArea: 'a'.repeat(41)},
      {schedule: 'monthly'},
      {days: [7]},
      {days: Array(8).fill(1)},
      {days: 'Monday'},
      {targetPerDay: 0},
      {targetPerDay: 11},
      {archived: 'no'},
      {createdAt: 'text'},
      {startDate: '1/1/2027'},
      {startDate: 20270101},
      {scheduleHistory: []},
      {targetHistory: []},
      {pauseHistory: []},
    ],
  });
});

describe('habitLogs', () => {
  testSyncedDocument({
    path: `users/${OWNER_ID}/habitLogs/habit1_2027-01-22`,
    fields: {habitId: 'habit1', date: '2027-01-22', count: 1},
    invalidChanges: [
      {habitId: 'habit2'},
      {date: '2027-01-23'},
      {count: -1},
      {count: 11},
      {count: 1.5},
    ],
    invalidChangesById: {
      '_2027-01-22': {habitId: ''},
      habit1_today: {date: 'today'},
    },
  });
});
