import {collection, getDocs, query, where} from 'firebase/firestore/lite';

import {
  GROUP_ID,
  GROUP_PATH,
  seedGroup,
  testGroupAccess,
} from '../support/groupRules';
import {
  canWrite,
  getFirestoreAs,
  isAllowed,
  OWNER_ID,
  seedDocument,
  SIGNED_OUT,
  testAccess,
} from '../support/rules';

const READ = ['get', 'list'];

function canQueryGroups(userId, field, value) {
  const groups = collection(getFirestoreAs(userId), 'groups');
  return isAllowed(getDocs(query(groups, where(field, '==', value))));
}

describe('a group', () => {
  testGroupAccess({
    path: GROUP_PATH,
    data: {hostId: 'host', parentId: null},
    members: ['get'],
  });

  test('cannot be created by a client', async () => {
    const data = {hostId: 'host', parentId: null};

    expect(await canWrite({userId: 'host', path: GROUP_PATH, data})).toBe(
      false,
    );
  });

  test('cannot be queried by invite code', async () => {
    expect(await canQueryGroups('stranger', 'inviteCode', 'ABCD2345')).toBe(
      false,
    );
  });

  test('cannot be queried by a null parentId', async () => {
    expect(await canQueryGroups('stranger', 'parentId', null)).toBe(false);
  });
});

describe('the subgroup query', () => {
  test.each([
    ['host', true],
    ['cohost', true],
    ['member', true],
    ['removed', false],
    ['stranger', false],
    [SIGNED_OUT, false],
  ])('of client %s is allowed: %s', async (userId, isExpected) => {
    await seedGroup();
    await seedDocument('groups/subgroup1', {parentId: GROUP_ID});

    expect(await canQueryGroups(userId, 'parentId', GROUP_ID)).toBe(isExpected);
  });
});

describe('a membership', () => {
  testGroupAccess({
    path: `${GROUP_PATH}/memberships/member`,
    data: {userId: 'member', role: 'cohost'},
    members: READ,
  });

  test('cannot be created by a stranger for themselves', async () => {
    await seedGroup();
    const path = `${GROUP_PATH}/memberships/stranger`;
    const data = {userId: 'stranger', role: 'member'};

    expect(await canWrite({userId: 'stranger', path, data})).toBe(false);
  });
});

describe('a handoff', () => {
  testGroupAccess({
    path: `${GROUP_PATH}/hostHandoffs/handoff1`,
    data: {fromId: 'host', toId: 'member', status: 'pending'},
    members: READ,
  });
});

describe('a ban', () => {
  testGroupAccess({
    path: `${GROUP_PATH}/bans/removed`,
    data: {userId: 'removed', bannedAt: 1},
    host: READ,
    cohost: READ,
  });
});

describe('the copy of a membership', () => {
  testGroupAccess({
    path: `users/member/groupMemberships/${GROUP_ID}`,
    data: {role: 'host'},
    member: READ,
  });
});

describe('a rate limit counter', () => {
  testAccess({
    path: `users/${OWNER_ID}/rateLimits/inviteCode`,
    data: {count: 0},
  });
});
