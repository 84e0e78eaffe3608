import {createTestGroup} from '../../../dev/seed/groups.mjs';
import {blockUser} from '../../../functions/friends/blocks';
import {handleMembershipChange} from '../../../functions/groups/handleMembershipChange';
import {handleRequestWrite} from '../../../functions/sharedPrayer/handlePrayerWrites';
import {removeGroupPrayer} from '../../../functions/sharedPrayer/removeGroupPrayer';
import {
  callHandler,
  firestore,
  listLiveDocuments,
  listNotificationTypes,
  NOW,
} from '../../support/handlers';
import {
  createUsers,
  readRequest,
  saveCommit,
  saveRequest,
} from '../../support/sharing';

const UPDATES = {update1: {text: 'Home again', createdAt: NOW}};

let ownerId;
let hostId;
let otherHostId;
let groupId;
let otherGroupId;

function shareRequest(fields) {
  return saveRequest(ownerId, {
    visibility: 'groups',
    audienceIds: [groupId, otherGroupId],
    ...fields,
  });
}

function listCopies(id = groupId) {
  return listLiveDocuments(`groups/${id}/prayers`);
}

async function endMembership(userId) {
  await firestore.doc(`groups/${groupId}/memberships/${userId}`).delete();
  await handleMembershipChange({
    firestore,
    groupId,
    userIds: [userId],
    now: NOW,
  });
}

function removeAs(userId) {
  return callHandler(removeGroupPrayer, userId, {
    groupId,
    ownerId,
    requestId: 'request1',
  });
}

beforeEach(async () => {
  [ownerId, hostId, otherHostId] = await createUsers(3);
  [{id: groupId}, {id: otherGroupId}] = await Promise.all(
    [hostId, otherHostId].map((id) =>
      createTestGroup({firestore, hostId: id, memberIds: [ownerId]}),
    ),
  );
});

describe('copies', () => {
  test('addedById comes from the path, not from the document', async () => {
    await shareRequest({addedById: hostId});

    expect(await listCopies()).toMatchObject([{addedById: ownerId}]);
  });

  test('two owners with the same request ID each get a copy', async () => {
    await shareRequest();

    await saveRequest(hostId, {visibility: 'groups', audienceIds: [groupId]});

    expect(await listCopies()).toHaveLength(2);
  });

  test('a group that the owner is not in gets no copy', async () => {
    await saveRequest(otherHostId, {
      visibility: 'groups',
      audienceIds: [groupId],
    });

    expect(await listCopies()).toEqual([]);
  });

  test('malformed audience IDs, updates and times are not copied', async () => {
    await shareRequest({
      audienceIds: [7, 'a/b', groupId],
      createdAt: 9e15,
      updates: {...UPDATES, deleted: null, malformed: {text: {}}},
    });

    const [{updates, createdAt}] = await listCopies();
    expect({updates, createdAt}).toEqual({updates: UPDATES, createdAt: 1});
  });

  test.each([
    {visibility: 'private'},
    {audienceIds: []},
    {status: 'archived'},
    {deletedAt: NOW},
  ])('%j replaces the copy with a tombstone', async (changes) => {
    await shareRequest();

    await shareRequest(changes);

    const {docs} = await firestore
      .collection(`groups/${groupId}/prayers`)
      .get();
    expect(docs[0].data()).toEqual({
      clearedAt: NOW,
      updatedAt: expect.anything(),
    });
  });

  test('an event that is delivered late does not restore a withdrawn copy', async () => {
    const earlierWrite = await shareRequest();
    await shareRequest({visibility: 'private'});

    await handleRequestWrite(earlierWrite);

    expect(await listCopies()).toEqual([]);
  });
});

describe('praying', () => {
  beforeEach(() => shareRequest());

  test('each group sees only its own members', async () => {
    await saveCommit(hostId, ownerId);
    await saveCommit(otherHostId, ownerId);

    expect(await listCopies()).toMatchObject([{prayingIds: [hostId]}]);
    expect(await listCopies(otherGroupId)).toMatchObject([
      {prayingIds: [otherHostId]},
    ]);
  });

  test('the owner sees the members of every group', async () => {
    await saveCommit(hostId, ownerId);
    await saveCommit(otherHostId, ownerId);

    expect(
      await listLiveDocuments(`users/${ownerId}/prayerSummaries`),
    ).toMatchObject([{prayingIds: [hostId, otherHostId]}]);
  });

  test('a commit in one group does not rewrite the copy of another', async () => {
    const expectedCopies = await listCopies(otherGroupId);

    await saveCommit(hostId, ownerId);

    expect(await listCopies(otherGroupId)).toEqual(expectedCopies);
  });

  test('a commit from outside the audience is ignored', async () => {
    await saveCommit('stranger', ownerId);

    expect(await listCopies()).toMatchObject([{prayingIds: []}]);
    expect(await listNotificationTypes(ownerId)).toEqual([]);
  });

  test('stepping back removes the name and adds no notification', async () => {
    await saveCommit(hostId, ownerId);

    await saveCommit(hostId, ownerId, {steppedBack: true});

    expect(await listCopies()).toMatchObject([{prayingIds: []}]);
    expect(await listNotificationTypes(ownerId)).toEqual(['praying']);
  });

  test('praying again notifies the owner only once', async () => {
    await saveCommit(hostId, ownerId);

    await saveCommit(hostId, ownerId, {lastPrayedAt: NOW + 1});

    expect(await listNotificationTypes(ownerId)).toEqual(['praying']);
  });

  test.each([
    ['updated', {updates: UPDATES}],
    ['answered', {answeredAt: NOW}],
  ])(
    'only those praying are told that a request is %s',
    async (expectedType, changes) => {
      await saveCommit(hostId, ownerId);

      await shareRequest(changes);

      expect(await listNotificationTypes(hostId)).toEqual([expectedType]);
      expect(await listNotificationTypes(otherHostId)).toEqual([]);
    },
  );

  test('editing the title announces no earlier update', async () => {
    await shareRequest({updates: UPDATES});
    await saveCommit(hostId, ownerId);

    await shareRequest({updates: UPDATES, title: 'Recovery'});

    expect(await listNotificationTypes(hostId)).toEqual([]);
  });

  test.each(['owner', 'member'])(
    'a block by the %s removes the praying name',
    async (blocker) => {
      const [userId, otherId] =
        blocker === 'owner' ? [ownerId, hostId] : [hostId, ownerId];
      await saveCommit(hostId, ownerId);

      await callHandler(blockUser, userId, {otherId});

      expect(
        await listLiveDocuments(`users/${ownerId}/prayerSummaries`),
      ).toMatchObject([{prayingIds: []}]);
    },
  );
});

describe('leaving a group', () => {
  test('withdraws the requests of the member from that group only', async () => {
    await shareRequest();

    await endMembership(ownerId);

    expect(await listCopies()).toEqual([]);
    expect(await listCopies(otherGroupId)).toHaveLength(1);
  });

  test.each(['open', 'archived'])(
    'removes it from the audience of an %s request',
    async (status) => {
      await shareRequest({status});

      await endMembership(ownerId);

      expect((await readRequest(ownerId)).audienceIds).toEqual([otherGroupId]);
    },
  );

  test('removes the member from the praying names', async () => {
    await shareRequest();
    await saveCommit(hostId, ownerId);

    await endMembership(hostId);

    expect(await listCopies()).toMatchObject([{prayingIds: []}]);
  });
});

describe('removeGroupPrayer', () => {
  beforeEach(() => shareRequest());

  test('takes the request out of the group of the moderator only', async () => {
    await removeAs(hostId);

    expect(await listCopies()).toEqual([]);
    expect(await listCopies(otherGroupId)).toHaveLength(1);
  });

  test('still applies after the owner shares the request again', async () => {
    await removeAs(hostId);
    await shareRequest({visibility: 'private'});

    await shareRequest();

    expect(await listCopies()).toEqual([]);
  });

  test('is safe to repeat', async () => {
    await removeAs(hostId);

    await expect(removeAs(hostId)).resolves.toBeUndefined();
  });

  test('refuses a member', async () => {
    await expect(removeAs(ownerId)).rejects.toMatchObject({
      details: {reason: 'role-required'},
    });
  });

  test('refuses the Host of another group', async () => {
    await expect(removeAs(otherHostId)).rejects.toMatchObject({
      details: {reason: 'not-a-member'},
    });
  });
});
