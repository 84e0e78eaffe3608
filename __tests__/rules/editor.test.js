import {doc, getDoc, serverTimestamp} from 'firebase/firestore';

import {
  addSyncFields,
  canWrite,
  getFirestoreAs,
  isAllowed,
  listAllowedOperations,
  OWNER_ID,
  seedDocument,
  SIGNED_OUT,
} from '../support/rules';

const data = {title: 'Still waters'};

test.each([
  ['editor', ['get', 'list']],
  ['moderator', []],
  [OWNER_ID, []],
  [SIGNED_OUT, []],
])('on contentEdits, %s is allowed %j', async (userId, expectedOperations) => {
  const path = 'contentEdits/devotionals_item1';

  expect(await listAllowedOperations({userId, path, data})).toEqual(
    expectedOperations,
  );
});

test.each(['devotionals', 'challenges', 'libraryItems', 'themes'])(
  'an editor cannot write %s directly',
  async (collection) => {
    const path = `${collection}/item1`;

    expect(await listAllowedOperations({userId: 'editor', path, data})).toEqual(
      ['get', 'list'],
    );
  },
);

describe.each(['editor', 'moderator'])('the %s role', (userId) => {
  test.each([
    `users/${OWNER_ID}/journalEntries/entry1`,
    `users/${OWNER_ID}/prayerRequests/request1`,
    'conversations/pair1/messages/message1',
    'reports/report1',
    'organizationInquiries/inquiry1',
    `suspensions/${userId}`,
  ])('has no access to %s', async (path) => {
    await seedDocument('conversations/pair1', {participantIds: [OWNER_ID]});

    expect(await listAllowedOperations({userId, path, data})).toEqual([]);
  });
});

test('a member cannot write isSuspended', async () => {
  expect(
    await canWrite({
      userId: OWNER_ID,
      path: `users/${OWNER_ID}`,
      data: addSyncFields({isSuspended: false}),
    }),
  ).toBe(false);
});

describe('suspension', () => {
  const getMessagePath = (messageId) =>
    `conversations/group1/messages/${messageId}`;
  const canRead = (path) =>
    isAllowed(getDoc(doc(getFirestoreAs(OWNER_ID), path)));
  const message = {
    authorId: OWNER_ID,
    text: 'Hello',
    attachment: null,
    replyToId: null,
    createdAt: serverTimestamp(),
  };

  test.each([
    ['reading a post', (id) => canRead(`groups/group1/posts/${id}`)],
    ['reading a message', (id) => canRead(getMessagePath(id))],
    [
      'sending a message',
      (id) =>
        canWrite({userId: OWNER_ID, path: getMessagePath(id), data: message}),
    ],
    [
      'writing the user document',
      (id) =>
        canWrite({
          userId: OWNER_ID,
          path: `users/${OWNER_ID}`,
          data: addSyncFields({displayName: id}),
        }),
    ],
  ])('denies %s', async (_operation, tryOperation) => {
    await seedDocument(`groups/group1/memberships/${OWNER_ID}`, {
      role: 'member',
    });
    await seedDocument('conversations/group1', {participantIds: [OWNER_ID]});
    expect(await tryOperation('before')).toBe(true);

    await seedDocument(`suspensions/${OWNER_ID}`, {userId: OWNER_ID});

    expect(await tryOperation('after')).toBe(false);
  });
});
