import {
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
