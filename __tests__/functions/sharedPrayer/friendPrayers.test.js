import {createTestFriendship} from '../../../dev/seed/profiles.mjs';
import {blockUser} from '../../../functions/friends/blocks';
import {removeFriendship} from '../../../functions/friends/friendRequests';
import {
  callHandler,
  firestore,
  listLiveDocuments,
} from '../../support/handlers';
import {
  createFriends,
  readRequest,
  saveCommit,
  saveRequest,
} from '../../support/sharing';

let userIds;

function shareRequest(audienceIds = [userIds.friend, userIds.otherFriend]) {
  return saveRequest(userIds.owner, {visibility: 'friends', audienceIds});
}

function listCopies(userId) {
  return listLiveDocuments(`users/${userId}/sharedPrayers`);
}

beforeEach(async () => {
  const [owner, friend, otherFriend] = await createFriends(2);
  userIds = {owner, friend, otherFriend};
});

test('only a selected friend gets a copy', async () => {
  await shareRequest([userIds.friend]);

  expect(await listCopies(userIds.friend)).toHaveLength(1);
  expect(await listCopies(userIds.otherFriend)).toEqual([]);
});

test('a copy does not name a selected friend who is not praying', async () => {
  await shareRequest();

  expect(JSON.stringify(await listCopies(userIds.friend))).not.toContain(
    userIds.otherFriend,
  );
});

test('a member with a pending friend request gets no copy', async () => {
  await createTestFriendship({
    firestore,
    userId: userIds.owner,
    otherId: userIds.friend,
    status: 'pending',
  });

  await shareRequest();

  expect(await listCopies(userIds.friend)).toEqual([]);
});

test('removeFriendship removes the copy and the audience ID before it returns', async () => {
  await shareRequest();

  await callHandler(removeFriendship, userIds.friend, {otherId: userIds.owner});

  expect(await listCopies(userIds.friend)).toEqual([]);
  expect((await readRequest(userIds.owner)).audienceIds).toEqual([
    userIds.otherFriend,
  ]);
});

test.each([
  ['owner', 'friend'],
  ['friend', 'owner'],
])('the copy is removed when %s blocks %s', async (blocker, blocked) => {
  await shareRequest();

  await callHandler(blockUser, userIds[blocker], {otherId: userIds[blocked]});

  expect(await listCopies(userIds.friend)).toEqual([]);
});

test.each([
  ['friend', 'otherFriend'],
  ['otherFriend', 'friend'],
])(
  'the praying name of otherFriend leaves the copy of friend when %s blocks %s',
  async (blocker, blocked) => {
    await shareRequest();
    await saveCommit(userIds.otherFriend, userIds.owner);
    expect(await listCopies(userIds.friend)).toMatchObject([
      {prayingIds: [userIds.otherFriend]},
    ]);

    await callHandler(blockUser, userIds[blocker], {otherId: userIds[blocked]});

    expect(await listCopies(userIds.friend)).toMatchObject([{prayingIds: []}]);
  },
);
