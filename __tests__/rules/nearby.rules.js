import {OWNER_ID, testAccess} from '../support/rules';

describe('a map presence', () => {
  testAccess({
    path: `mapPresence/${OWNER_ID}`,
    data: {userId: OWNER_ID, visibility: 'everyone'},
    owner: ['get'],
  });
});
