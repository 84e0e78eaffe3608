import {OWNER_ID, testAccess, testSyncedDocument} from '../support/rules';

describe.each(['devotionals', 'challenges', 'libraryItems'])(
  '%s',
  (collection) => {
    testAccess({
      path: `${collection}/item1`,
      data: {title: 'Planted by the water'},
      owner: ['get', 'list'],
      otherUser: ['get', 'list'],
    });
  },
);

describe('challengeEnrollments', () => {
  testSyncedDocument({
    path: `users/${OWNER_ID}/challengeEnrollments/service_1`,
    fields: {
      challengeId: 'service',
      attemptNumber: 1,
      title: 'Quiet service',
      discipline: 'serving',
      caution: '',
      tasks: ['Write a note', 'Share a meal'],
      startDate: '2027-01-21',
      status: 'active',
      completionDates: {0: '2027-01-21', 1: null},
    },
    invalidChanges: [
      {challengeId: 'other'},
      {attemptNumber: 2},
      {attemptNumber: '1'},
      {title: ''},
      {discipline: 'running'},
      {caution: 'x'.repeat(2001)},
      {tasks: []},
      {tasks: 'Pray'},
      {tasks: Array(101).fill('Pray')},
      {tasks: ['x'.repeat(50_001)]},
      {startDate: 'today'},
      {status: 'paused'},
      {completionDates: []},
      {completionDates: {...Array(101).fill(null)}},
    ],
    invalidChangesById: {_1: {challengeId: ''}, service_0: {attemptNumber: 0}},
  });
});
