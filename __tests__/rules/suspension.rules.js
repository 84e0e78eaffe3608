import {serverTimestamp} from 'firebase/firestore/lite';

import {GROUP_ID, GROUP_PATH, seedGroup} from '../support/groupRules';
import {
  addSyncFields,
  canGet,
  canWrite,
  deleteDocument,
  seedDocument,
  seedDocuments,
} from '../support/rules';

const USER_PATH = 'users/member';
const MESSAGES_PATH = `conversations/${GROUP_ID}/messages`;

function suspendUser(userId) {
  return seedDocument(`suspensions/${userId}`, {reason: 'spam'});
}

beforeEach(seedGroup);

test('a member cannot write isSuspended', async () => {
  const data = addSyncFields({isSuspended: false});

  expect(await canWrite({userId: 'member', path: USER_PATH, data})).toBe(false);
});

test.each([
  ['member', `${GROUP_PATH}/posts/post1`],
  ['member', `conversations/${GROUP_ID}`],
  ['member', `${MESSAGES_PATH}/message1`],
  ['member', 'profiles/host'],
  ['member', 'friendships/host_member'],
  ['member', `${USER_PATH}/feedItems/copy1`],
  ['member', `${USER_PATH}/notifications/item1`],
  ['member', `${USER_PATH}/sharedPrayers/copy1`],
  ['member', `${USER_PATH}/prayerSummaries/request1`],
  ['host', `${GROUP_PATH}/bans/removed`],
  ['editor', 'contentEdits/devotionals_item1'],
])('suspension of %s ends their access to %s', async (userId, path) => {
  await seedDocuments({
    'users/host': {},
    'profiles/host': {handle: 'ana'},
    'friendships/host_member': {
      userIds: ['host', 'member'],
      status: 'accepted',
    },
  });
  expect(await canGet(userId, path)).toBe(true);

  await suspendUser(userId);

  expect(await canGet(userId, path)).toBe(false);
});

test.each([
  USER_PATH,
  `${USER_PATH}/journalEntries/entry1`,
  `${USER_PATH}/groupMemberships/${GROUP_ID}`,
])(
  'a suspended member can read %s, for download and deletion',
  async (path) => {
    await suspendUser('member');

    expect(await canGet('member', path)).toBe(true);
  },
);

test.each([
  [USER_PATH, addSyncFields({displayName: 'Ana'})],
  [
    `${MESSAGES_PATH}/message1`,
    {
      authorId: 'member',
      text: 'Hello',
      attachment: null,
      replyToId: null,
      createdAt: serverTimestamp(),
    },
  ],
])(
  'a suspended member can write %s only after the suspension is lifted',
  async (path, data) => {
    await suspendUser('member');
    expect(await canWrite({userId: 'member', path, data})).toBe(false);

    await deleteDocument('suspensions/member');

    expect(await canWrite({userId: 'member', path, data})).toBe(true);
  },
);
