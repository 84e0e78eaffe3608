import {GROUP_ID, testGroupAccess} from '../support/groupRules';

describe('a report', () => {
  testGroupAccess({
    path: 'reports/report1',
    data: (reporterId) => ({
      reporterId,
      groupId: GROUP_ID,
      queue: 'group',
      status: 'open',
    }),
  });
});
