import {GROUP_PATH, testGroupAccess} from '../support/groupRules';
import {OWNER_ID, testAccess} from '../support/rules';

const data = {addedById: 'member', title: 'Surgery on Monday', prayingIds: []};

describe('group prayers', () => {
  testGroupAccess({
    path: `${GROUP_PATH}/prayers/copy1`,
    data,
    members: ['get', 'list'],
  });
});

describe.each(['sharedPrayers', 'prayerSummaries'])('%s', (collection) => {
  testAccess({
    path: `users/${OWNER_ID}/${collection}/copy1`,
    data,
    owner: ['get', 'list'],
  });
});
