import {createTestPost} from '../../../dev/seed/feed.mjs';
import {createTestGroup} from '../../../dev/seed/groups.mjs';
import {createTestBlock} from '../../../dev/seed/profiles.mjs';
import {handleCommentChange} from '../../../functions/feed/handleCommentChange.js';
import {isMediaGroupMember} from '../../../functions/feed/isMediaGroupMember.js';
import {pinPost} from '../../../functions/feed/pinPost.js';
import {updatePostSummary} from '../../../functions/feed/postSummary.js';
import {
  removeComment,
  removePost,
} from '../../../functions/feed/removeContent.js';
import {getMediaReference} from '../../../functions/media/mediaRecords.js';
import {createIsolatedFirestore} from '../../support/isolatedFirestore';

const firestore = createIsolatedFirestore();
const groupId = 'group1';

beforeAll(() =>
  createTestGroup({
    firestore,
    id: groupId,
    hostId: 'host',
    cohostIds: ['cohost'],
    memberIds: ['author', 'member', 'blocked'],
  }),
);

/** Writes a post of `author` with one comment per item of `commenterIds`. `comment` is the first. */
async function createPost({commenterIds = ['author'], ...fields} = {}) {
  const comments = commenterIds.map((authorId) => ({authorId, body: 'Amen'}));
  const post = await createTestPost({
    firestore,
    groupId,
    authorId: 'author',
    comments,
    ...fields,
  });
  const ids = {groupId, postId: post.id, commentId: 'comment1'};
  return {
    post,
    comment: post.collection('comments').doc(ids.commentId),
    callAs: (userId, handler, input) =>
      handler({firestore, userId, input: {...ids, pinned: true, ...input}}),
    runTrigger: () =>
      handleCommentChange({
        firestore,
        ...ids,
        authorId: commenterIds[0],
        now: 1,
      }),
  };
}

async function readField(reference, field) {
  return (await reference.get()).get(field);
}

async function listNotifications(comment) {
  const {docs} = await firestore
    .collectionGroup('notifications')
    .where('sourceId', '==', comment.path)
    .get();
  return docs.map((item) => ({
    recipientId: item.ref.parent.parent.id,
    ...item.data(),
  }));
}

describe.each([
  ['pinPost', pinPost],
  ['removePost', removePost],
  ['removeComment', removeComment],
])('%s', (_name, handler) => {
  test.each([
    ['member', 'role-required'],
    ['stranger', 'not-a-member'],
  ])('refuses user %s with %s', async (userId, reason) => {
    const {callAs} = await createPost();

    await expect(callAs(userId, handler)).rejects.toMatchObject({
      details: {reason},
    });
  });
});

describe('pinning', () => {
  test.each([
    ['host', true],
    ['cohost', false],
  ])('user %s sets pinned to %s', async (userId, pinned) => {
    const {post, callAs} = await createPost({pinned: !pinned});

    await callAs(userId, pinPost, {pinned});

    expect(await readField(post, 'pinned')).toBe(pinned);
  });

  test('refuses the author', async () => {
    const {callAs} = await createPost();

    await expect(callAs('author', pinPost)).rejects.toMatchObject({
      details: {reason: 'role-required'},
    });
  });

  test('refuses an absent post', async () => {
    const {callAs} = await createPost();

    await expect(
      callAs('host', pinPost, {postId: 'absent'}),
    ).rejects.toMatchObject({details: {reason: 'content-not-found'}});
  });
});

describe('removal', () => {
  test.each(['author', 'host', 'cohost'])(
    'by user %s deletes a post with its comments and reactions',
    async (userId) => {
      const {post, callAs} = await createPost({reactorIds: ['member']});

      await callAs(userId, removePost);

      expect((await post.get()).exists).toBe(false);
      expect(await post.listCollections()).toHaveLength(0);
    },
  );

  test.each(['author', 'host', 'cohost'])(
    'by user %s deletes a comment',
    async (userId) => {
      const {comment, callAs} = await createPost();

      await callAs(userId, removeComment);

      expect((await comment.get()).exists).toBe(false);
    },
  );

  test.each([removePost, removeComment])(
    '%p is safe to retry',
    async (handler) => {
      const {callAs} = await createPost();
      await callAs('author', handler);

      await expect(callAs('author', handler)).resolves.toBeUndefined();
    },
  );

  test.each([
    ['author/a.jpg', {type: 'group', id: groupId}, 'removed'],
    ['author/b.jpg', {type: 'private'}, 'stored'],
    ['member/c.jpg', {type: 'group', id: groupId}, 'stored'],
  ])(
    'leaves file %s of scope %j %s',
    async (storagePath, scope, expectedStatus) => {
      const file = getMediaReference(firestore, storagePath);
      await file.set({scope, status: 'stored'});
      const {callAs} = await createPost({
        attachments: [
          'malformed',
          {
            id: 'a',
            kind: 'image',
            storagePath,
            bytes: 1,
            createdAt: 1,
            width: 1,
            height: 1,
          },
        ],
      });

      await callAs('host', removePost);

      expect(await readField(file, 'status')).toBe(expectedStatus);
    },
  );
});

describe('the summary', () => {
  test('counts each comment once, however often the trigger runs', async () => {
    const {post, runTrigger} = await createPost({
      commenterIds: ['member', 'member'],
    });
    await post.update({commenterIds: []});

    await runTrigger();
    await runTrigger();

    expect(await readField(post, 'commenterIds')).toEqual(['member', 'member']);
  });

  test('drops a deleted reaction', async () => {
    const {post} = await createPost({reactorIds: ['host', 'member']});
    await post.collection('reactions').doc('host').delete();

    await updatePostSummary({
      firestore,
      groupId,
      postId: post.id,
      userId: 'host',
      field: 'reactorIds',
    });

    expect(await readField(post, 'reactorIds')).toEqual(['member']);
  });
});

describe('comment notifications', () => {
  test('reach the author and the other commenters who can open the post', async () => {
    await firestore.doc('users/author').set({});
    await createTestBlock({firestore, userId: 'author', otherId: 'blocked'});
    const {comment, runTrigger} = await createPost({
      commenterIds: ['member', 'host', 'removed', 'blocked'],
    });

    await runTrigger();

    expect(await listNotifications(comment)).toMatchObject([
      {recipientId: 'author', type: 'comment', preview: 'Amen'},
      {recipientId: 'host', type: 'reply'},
    ]);
  });

  test.each([
    [
      'an edit',
      ({comment}) => comment.update({body: 'Edited', isEdited: true}),
      [{preview: 'Edited'}],
    ],
    ['the removal of the comment', ({comment}) => comment.delete(), []],
    ['the removal of the post', ({post}) => post.delete(), []],
  ])('follow %s', async (_name, applyChange, expectedItems) => {
    const {post, comment, runTrigger} = await createPost({
      commenterIds: ['member'],
    });
    await runTrigger();

    await applyChange({post, comment});
    await runTrigger();

    expect(await listNotifications(comment)).toMatchObject(expectedItems);
  });
});

test.each([
  ['member', true],
  ['stranger', false],
])('the media scope admits user %s: %s', async (userId, isExpected) => {
  const media = {scope: {type: 'group', id: groupId}};

  expect(await isMediaGroupMember({firestore, userId, media})).toBe(isExpected);
});
