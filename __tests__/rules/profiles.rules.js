import {collection, getDocs, query, where} from 'firebase/firestore/lite';

import {
  addSyncFields,
  canGet,
  canWrite,
  getFirestoreAs,
  isAllowed,
  OWNER_ID,
  seedDocument,
  SIGNED_OUT,
  testAccess,
} from '../support/rules';

const USER_IDS = ['friend', OWNER_ID];
const FRIENDSHIP_PATH = 'friendships/friend_owner';

function canListFriendships(userId, ...filters) {
  return isAllowed(
    getDocs(
      query(
        collection(getFirestoreAs(userId), 'friendships'),
        where('userIds', 'array-contains', OWNER_ID),
        ...filters,
      ),
    ),
  );
}

describe('profiles', () => {
  beforeEach(() => seedDocument('users/owner', {hiddenUserIds: ['hidden']}));

  testAccess({
    path: 'profiles/owner',
    data: {handle: 'ana'},
    owner: ['get'],
    otherUser: ['get'],
  });

  test('a hidden member cannot get the profile', async () => {
    await seedDocument('profiles/owner', {handle: 'ana'});

    expect(await canGet('hidden', 'profiles/owner')).toBe(false);
  });

  test('the profile of a deleted account reads as absent', async () => {
    expect(await canGet(OWNER_ID, 'profiles/deleted')).toBe(true);
  });

  test('a signed-out client cannot get an absent profile', async () => {
    expect(await canGet(SIGNED_OUT, 'profiles/deleted')).toBe(false);
  });
});

describe('friendships', () => {
  testAccess({
    path: FRIENDSHIP_PATH,
    data: {userIds: USER_IDS, status: 'accepted'},
    owner: ['get'],
  });

  test.each([
    [OWNER_ID, true],
    ['other', false],
  ])(
    'listing the owner’s friends as %s is allowed: %s',
    async (userId, expected) => {
      expect(
        await canListFriendships(userId, where('status', '==', 'accepted')),
      ).toBe(expected);
    },
  );

  test('a list that could include a block is denied', async () => {
    expect(await canListFriendships(OWNER_ID)).toBe(false);
  });

  test.each(USER_IDS)('%s cannot get a block', async (userId) => {
    await seedDocument(FRIENDSHIP_PATH, {
      userIds: USER_IDS,
      status: 'blocked',
      blockedByIds: [OWNER_ID],
    });

    expect(await canGet(userId, FRIENDSHIP_PATH)).toBe(false);
  });
});

describe('notifications', () => {
  testAccess({
    path: 'users/owner/notifications/item',
    data: {type: 'accepted'},
    owner: ['get', 'list'],
  });
});

describe.each(['handles/ana', 'users/owner/rateLimits/searchPeople'])(
  '%s',
  (path) => {
    testAccess({path, data: {userId: OWNER_ID}});
  },
);

test.each([
  [{isFindable: true, inboxReadAt: 5, notifiesInbox: false}, true],
  [{isFindable: 'yes'}, false],
  [{inboxReadAt: 'now'}, false],
  [{notifiesInbox: 1}, false],
  [{profile: {handle: 'ana'}}, false],
  [{hiddenUserIds: []}, false],
  [{blockedUserIds: []}, false],
])('writing %j to one’s own user is allowed: %s', async (fields, expected) => {
  expect(
    await canWrite({
      userId: OWNER_ID,
      path: 'users/owner',
      data: addSyncFields(fields),
    }),
  ).toBe(expected);
});
