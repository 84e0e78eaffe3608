import {createTestGroup} from '../../../dev/seed/groups.mjs';
import {createTestFriendship} from '../../../dev/seed/profiles.mjs';
import {getPairId} from '../../../functions/domain/friends';
import {blockUser, unblockUser} from '../../../functions/friends/blocks';
import {
  acceptFriendship,
  removeFriendship,
  requestFriendship,
} from '../../../functions/friends/friendRequests';
import {
  listFriendIds,
  listHiddenUserIds,
} from '../../../functions/friends/relationships';
import {MEDIA_SCOPES} from '../../../functions/media/scopes';
import {createNotification} from '../../../functions/notifications/createNotification';
import {readHiddenProfile} from '../../../functions/profiles/readHiddenProfile';
import {searchPeople} from '../../../functions/profiles/searchPeople';
import {
  callHandler,
  expectRefusal,
  firestore,
  listNotifications,
  NOW,
  readDocument,
} from '../../support/handlers';
import {createPerson} from '../../support/people';

const ids = {};

function notifyMember({recipientId, actorId, sourceId}) {
  return createNotification({
    firestore,
    recipientIds: [recipientId],
    actorId,
    feature: 'feed',
    type: 'comment',
    sourceId,
    path: '',
    now: NOW,
  });
}

function listHiddenIds(userId) {
  return listHiddenUserIds({firestore, userId});
}

beforeEach(async () => {
  ids.blocker = await createPerson({displayName: 'Ana'});
  ids.blocked = await createPerson({displayName: 'Ben'});
  await createTestFriendship({
    firestore,
    userId: ids.blocker,
    otherId: ids.blocked,
  });
  await notifyMember({
    recipientId: ids.blocker,
    actorId: ids.blocked,
    sourceId: 'before',
  });
  await notifyMember({
    recipientId: ids.blocked,
    actorId: ids.blocker,
    sourceId: 'before',
  });
  await callHandler(blockUser, ids.blocker, {otherId: ids.blocked});
});

describe.each([
  ['blocker', 'blocked'],
  ['blocked', 'blocker'],
])('the %s member', (viewer, subject) => {
  let userId;
  let otherId;

  beforeEach(() => {
    userId = ids[viewer];
    otherId = ids[subject];
  });

  test('loses the friend', async () => {
    expect(await listFriendIds({firestore, userId})).toEqual([]);
  });

  test('is no participant of the conversation', async () => {
    const {participantIds} = await readDocument(
      `conversations/${getPairId(userId, otherId)}`,
    );

    expect(participantIds).not.toContain(userId);
  });

  test.each(['handle', 'displayName'])(
    'cannot find the other by %s, even in a shared group',
    async (field) => {
      await createTestGroup({firestore, memberIds: [userId, otherId]});
      const profile = await readDocument(`profiles/${otherId}`);

      expect(
        await callHandler(searchPeople, userId, {text: profile[field]}),
      ).toEqual([]);
    },
  );

  test('cannot send a request', () =>
    expectRefusal(
      callHandler(requestFriendship, userId, {otherId, kind: 'friend'}),
      'person-unavailable',
    ));

  test('cannot accept the earlier request', () =>
    expectRefusal(
      callHandler(acceptFriendship, userId, {otherId}),
      'request-not-found',
    ));

  test('has no notification from the other, earlier or later', async () => {
    await notifyMember({
      recipientId: userId,
      actorId: otherId,
      sourceId: 'after',
    });

    expect(await listNotifications(userId)).toEqual([]);
  });

  test('cannot fetch the profile photo', async () => {
    expect(
      await MEDIA_SCOPES.profile.canRead({
        firestore,
        userId,
        media: {ownerId: otherId},
      }),
    ).toBe(false);
  });
});

test.each([
  ['unblockUser', unblockUser],
  ['removeFriendship', removeFriendship],
])(
  'the blocked member cannot end the block with %s',
  async (_name, handler) => {
    await callHandler(handler, ids.blocked, {otherId: ids.blocker});

    expect(await listHiddenIds(ids.blocked)).toEqual([ids.blocker]);
  },
);

test('only the blocker’s own list has the block', async () => {
  expect((await readDocument(`users/${ids.blocker}`)).blockedUserIds).toEqual([
    ids.blocked,
  ]);
  expect((await readDocument(`users/${ids.blocked}`)).blockedUserIds).toEqual(
    [],
  );
});

test('unblocking shows each to the other again', async () => {
  await callHandler(unblockUser, ids.blocker, {otherId: ids.blocked});

  expect(await listHiddenIds(ids.blocker)).toEqual([]);
  expect(await listHiddenIds(ids.blocked)).toEqual([]);
});

test('a mutual block lasts until both have unblocked', async () => {
  await callHandler(blockUser, ids.blocked, {otherId: ids.blocker});

  await callHandler(unblockUser, ids.blocked, {otherId: ids.blocker});

  expect(await listHiddenIds(ids.blocked)).toEqual([ids.blocker]);
});

test('blocking an unknown member is refused', () =>
  expectRefusal(
    callHandler(blockUser, ids.blocker, {otherId: 'unknown'}),
    'person-unavailable',
  ));

describe('readHiddenProfile', () => {
  test('gives the blocker the name', async () => {
    expect(
      await callHandler(readHiddenProfile, ids.blocker, {otherId: ids.blocked}),
    ).toMatchObject({displayName: 'Ben'});
  });

  test('gives a blocked member of the same group nothing', async () => {
    await createTestGroup({firestore, memberIds: [ids.blocker, ids.blocked]});

    expect(
      await callHandler(readHiddenProfile, ids.blocked, {otherId: ids.blocker}),
    ).toBeNull();
  });

  test('gives a blocked moderator the name', async () => {
    await createTestGroup({
      firestore,
      cohostIds: [ids.blocked],
      memberIds: [ids.blocker],
    });

    expect(
      await callHandler(readHiddenProfile, ids.blocked, {otherId: ids.blocker}),
    ).toMatchObject({displayName: 'Ana'});
  });
});
