import {doc, serverTimestamp, updateDoc} from 'firebase/firestore/lite';

import {
  createGroupReminderFields,
  createPostFields,
} from '../../dev/seed/feedRecords.mjs';
import {
  MAX_COMMENT_LENGTH,
  MAX_POST_ATTACHMENT_COUNT,
  MAX_POST_LENGTH,
  MAX_RESOURCE_TITLE_LENGTH,
} from '../../logic/feed/postForm';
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
  listAllowedOperations,
  OWNER_ID,
  seedDocument,
  SIGNED_OUT,
  testSyncedDocument,
} from '../support/rules';

const POST_PATH = `${GROUP_PATH}/posts/post1`;
const COMMENT_PATH = `${POST_PATH}/comments/comment1`;
const REACTION_PATH = `${POST_PATH}/reactions/member`;
const RESOURCE = {kind: 'resource', title: 'Guide', url: 'https://example.com'};

function createPost(authorId) {
  return createPostFields({
    groupId: GROUP_ID,
    authorId,
    createdAt: serverTimestamp(),
  });
}

function createComment(authorId) {
  return {
    authorId,
    body: 'Amen',
    isEdited: false,
    createdAt: serverTimestamp(),
  };
}

async function canMemberWrite(path, data) {
  await seedGroup();
  return canWrite({userId: 'member', path, data});
}

async function canEdit({userId, path, data, changes = {body: 'Edited'}}) {
  await Promise.all([seedGroup(), seedDocument(path, data)]);
  return isAllowed(
    updateDoc(doc(getFirestoreAs(userId), path), {isEdited: true, ...changes}),
  );
}

describe.each([
  ['a post', POST_PATH, createPost],
  ['a comment', `${GROUP_PATH}/posts/parent/comments/comment1`, createComment],
])('%s', (_name, path, createData) => {
  beforeEach(() =>
    seedDocument(`${GROUP_PATH}/posts/parent`, createPost('host')),
  );

  testGroupAccess({path, data: createData, members: ['create', 'get', 'list']});

  test.each([
    ['member', 'member', true],
    ['member', 'host', false],
    ['member', 'cohost', false],
    ['removed', 'removed', false],
    ['member', 'stranger', false],
    ['member', SIGNED_OUT, false],
  ])(
    'of author %s is editable by %s: %s',
    async (authorId, userId, isExpected) => {
      expect(await canEdit({userId, path, data: createData(authorId)})).toBe(
        isExpected,
      );
    },
  );

  test.each([
    {authorId: 'host'},
    {createdAt: new Date(0)},
    {body: ' '},
    {body: 1},
    {pinned: true},
    {unknownField: true},
  ])('is neither created nor edited with %j', async (changes) => {
    const data = createData('member');

    expect(await canMemberWrite(path, {...data, ...changes})).toBe(false);
    expect(await canEdit({userId: 'member', path, data, changes})).toBe(false);
  });

  test('is not created with isEdited', async () => {
    const data = {...createData('member'), isEdited: true};

    expect(await canMemberWrite(path, data)).toBe(false);
  });

  test('is not edited without isEdited', async () => {
    const changes = {body: 'Edited', isEdited: false};

    expect(
      await canEdit({
        userId: 'member',
        path,
        data: createData('member'),
        changes,
      }),
    ).toBe(false);
  });

  test('rejects an ID that the removal functions do not accept', async () => {
    expect(await canMemberWrite(`${path}-a`, createData('member'))).toBe(false);
  });
});

test.each([
  ['a resource with a link', true, RESOURCE],
  ['a resource with a passage', true, {...RESOURCE, url: '', osis: 'John.15'}],
  ['a post with only an attachment', true, {body: '', attachments: [{}]}],
  ['a resource with only a title', false, {...RESOURCE, url: ''}],
  ['a resource without a title', false, {...RESOURCE, title: ' '}],
  [
    'a link that is not a web address',
    false,
    {...RESOURCE, url: 'tel:5550100'},
  ],
  [
    'an overlong title',
    false,
    {...RESOURCE, title: 'a'.repeat(MAX_RESOURCE_TITLE_LENGTH + 1)},
  ],
  ['an overlong body', false, {body: 'a'.repeat(MAX_POST_LENGTH + 1)}],
  [
    'too many attachments',
    false,
    {attachments: Array(MAX_POST_ATTACHMENT_COUNT + 1).fill({})},
  ],
  ['an overlong url', false, {...RESOURCE, url: `https://${'a'.repeat(2041)}`}],
  ['an overlong osis', false, {...RESOURCE, osis: 'a'.repeat(2001)}],
  ['text as attachments', false, {attachments: 'photo'}],
  ['an unknown kind', false, {...RESOURCE, kind: 'poll'}],
  ['another groupId', false, {groupId: 'group2'}],
  ['reactorIds', false, {reactorIds: ['host']}],
  ['commenterIds', false, {commenterIds: ['host']}],
])('%s is accepted: %s', async (_name, isExpected, fields) => {
  expect(
    await canMemberWrite(POST_PATH, {...createPost('member'), ...fields}),
  ).toBe(isExpected);
});

test('an overlong comment is rejected', async () => {
  await seedDocument(POST_PATH, createPost('host'));
  const body = 'a'.repeat(MAX_COMMENT_LENGTH + 1);

  expect(
    await canMemberWrite(COMMENT_PATH, {...createComment('member'), body}),
  ).toBe(false);
});

test.each([
  [COMMENT_PATH, createComment('member')],
  [REACTION_PATH, {userId: 'member'}],
])('%s is rejected without its post', async (path, data) => {
  expect(await canMemberWrite(path, data)).toBe(false);
});

describe('a reaction', () => {
  beforeEach(() => seedDocument(POST_PATH, createPost('host')));

  testGroupAccess({
    path: REACTION_PATH,
    data: {userId: 'member'},
    members: ['get', 'list'],
    member: ['create', 'get', 'list', 'update', 'delete'],
  });

  test.each([{userId: 'host'}, {userId: 'member', count: 2}])(
    'rejects %j',
    async (data) => {
      expect(await canMemberWrite(REACTION_PATH, data)).toBe(false);
    },
  );

  test.each(['removed', 'stranger'])(
    'of user %s is rejected',
    async (userId) => {
      await seedGroup();

      expect(
        await canWrite({
          userId,
          path: `${POST_PATH}/reactions/${userId}`,
          data: {userId},
        }),
      ).toBe(false);
    },
  );

  test('is not deleted by its author after removal from the group', async () => {
    await seedGroup();

    const operations = await listAllowedOperations({
      userId: 'removed',
      path: `${POST_PATH}/reactions/removed`,
      data: {userId: 'removed'},
    });

    expect(operations).toEqual([]);
  });
});

describe('a group reminder', () => {
  testGroupAccess({
    path: `${GROUP_PATH}/reminders/reminder1`,
    data: createGroupReminderFields(),
    members: ['get', 'list'],
  });
});

describe('the state of a group reminder', () => {
  testSyncedDocument({
    path: `users/${OWNER_ID}/reminders/${GROUP_ID}_reminder1_1`,
    fields: {doneOn: '2027-01-26', doneThrough: '2027-01-26'},
    invalidChanges: [
      {title: 'Supper'},
      {done: 1},
      {doneOn: 'today'},
      {doneThrough: 1},
      {snoozedUntil: 'soon'},
    ],
  });
});
