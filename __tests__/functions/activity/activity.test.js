import {createHabitRecords} from '../../../dev/seed/habitRecords.mjs';
import {
  createTestBlock,
  createTestFriendship,
} from '../../../dev/seed/profiles.mjs';
import {
  createHabitActivityFields,
  writeActivity,
} from '../../../dev/seed/sharing.mjs';
import {readSharedHabit} from '../../../functions/activity/readSharedHabit';
import {rebuildActivity} from '../../../functions/activity/rebuildFeedItems';
import {sendEncouragement} from '../../../functions/activity/sendEncouragement';
import {withdrawDeletedHabit} from '../../../functions/activity/withdrawDeletedHabit';
import {withdrawStaleAnswer} from '../../../functions/activity/withdrawStaleAnswer';
import {blockUser} from '../../../functions/friends/blocks';
import {removeFriendship} from '../../../functions/friends/friendRequests';
import {handleFriendshipChange} from '../../../functions/friends/handleFriendshipChange';
import {
  callHandler,
  firestore,
  listLiveDocuments,
  listNotificationTypes,
  NOW,
} from '../../support/handlers';
import {createFriends, createUsers, saveRequest} from '../../support/sharing';

const UNAVAILABLE_REFUSAL = {details: {reason: 'activity-unavailable'}};

let ownerId;
let friendId;
let otherFriendId;

async function shareActivity(fields = {text: 'Thankful today'}) {
  const source = await writeActivity({firestore, ownerId, ...fields});
  await rebuildActivity({firestore, ...source});
  return source;
}

async function withdrawActivity({activityId}) {
  await firestore.doc(`users/${ownerId}/activities/${activityId}`).delete();
  await rebuildActivity({firestore, ownerId, activityId});
}

function listFeed(userId) {
  return listLiveDocuments(`users/${userId}/feedItems`);
}

function encourageAs(userId, source) {
  return callHandler(sendEncouragement, userId, {...source, phrase: 'praying'});
}

beforeEach(async () => {
  [ownerId, friendId, otherFriendId] = await createFriends(2, 'accountability');
});

describe('feed', () => {
  test('a post reaches the owner and each friend', async () => {
    await shareActivity();

    for (const userId of [ownerId, friendId, otherFriendId]) {
      expect(await listFeed(userId)).toMatchObject([
        {ownerId, text: 'Thankful today'},
      ]);
    }
  });

  test('a withdrawn activity leaves every feed', async () => {
    await withdrawActivity(await shareActivity());

    expect([
      ...(await listFeed(ownerId)),
      ...(await listFeed(friendId)),
    ]).toEqual([]);
  });

  test.each([
    ['pending', 0],
    ['accepted', 1],
  ])(
    'a new friendship that is %s receives %i earlier items',
    async (status, expectedCount) => {
      await shareActivity();
      const [otherId] = await createUsers(1);
      await createTestFriendship({firestore, userId: ownerId, otherId, status});

      await handleFriendshipChange({
        firestore,
        userIds: [ownerId, otherId],
        now: NOW,
      });

      expect(await listFeed(otherId)).toHaveLength(expectedCount);
    },
  );

  test.each(['owner', 'friend'])(
    'a block by the %s removes the item and its encouragement',
    async (blocker) => {
      const [userId, otherId] =
        blocker === 'owner' ? [ownerId, friendId] : [friendId, ownerId];
      await encourageAs(friendId, await shareActivity());

      await callHandler(blockUser, userId, {otherId});

      expect(await listFeed(friendId)).toEqual([]);
      expect(JSON.stringify(await listFeed(ownerId))).not.toContain(friendId);
    },
  );

  test.each([
    ['reopened', {answeredAt: null}, 0],
    ['deleted', {answeredAt: NOW, deletedAt: NOW}, 0],
    ['edited', {answeredAt: NOW, title: 'A home'}, 1],
  ])(
    'after an answered request is %s (%j), %i activities remain',
    async (_name, fields, expectedCount) => {
      await saveRequest(ownerId, {answeredAt: NOW});
      await shareActivity({activityId: 'answer-request1', kind: 'answer'});

      await withdrawStaleAnswer(await saveRequest(ownerId, fields));

      expect(
        await listLiveDocuments(`users/${ownerId}/activities`),
      ).toHaveLength(expectedCount);
    },
  );
});

describe('withdrawDeletedHabit', () => {
  async function handleDeletion(storedHabit) {
    await firestore.doc(`users/${ownerId}/habits/habit1`).set(storedHabit);
    await withdrawDeletedHabit({
      firestore,
      ownerId,
      habitId: 'habit1',
      after: {deletedAt: NOW},
    });
  }

  async function listActivityIds() {
    const {docs} = await firestore
      .collection(`users/${ownerId}/activities`)
      .get();
    return docs.map(({id}) => id);
  }

  beforeEach(async () => {
    await shareActivity(createHabitActivityFields([friendId]));
    await shareActivity({activityId: 'milestone-habit1-7', kind: 'milestone'});
    await shareActivity({activityId: 'milestone-habit10-7', kind: 'milestone'});
  });

  test('withdraws the activities of that habit only', async () => {
    await handleDeletion({deletedAt: NOW});

    expect(await listActivityIds()).toEqual(['milestone-habit10-7']);
  });

  test('ignores an event that arrives after the habit was restored', async () => {
    await handleDeletion({deletedAt: null});

    expect(await listActivityIds()).toHaveLength(3);
  });
});

describe('sendEncouragement', () => {
  test('reaches the owner and no other friend', async () => {
    await encourageAs(friendId, await shareActivity());

    expect(await listFeed(ownerId)).toMatchObject([
      {phrasesByUserId: {[friendId]: 'praying'}},
    ]);
    expect(JSON.stringify(await listFeed(otherFriendId))).not.toContain(
      friendId,
    );
  });

  test('counts and notifies once when repeated', async () => {
    const source = await shareActivity();
    await encourageAs(friendId, source);

    await encourageAs(friendId, source);

    expect(await listFeed(ownerId)).toMatchObject([
      {encouragerIds: [friendId]},
    ]);
    expect(await listNotificationTypes(ownerId)).toEqual(['encouraged']);
  });

  test('is kept by a rebuild', async () => {
    const source = await shareActivity();
    await encourageAs(friendId, source);

    await rebuildActivity({firestore, ...source});

    expect(await listFeed(ownerId)).toMatchObject([
      {encouragerIds: [friendId]},
    ]);
  });

  test('refuses a stranger', async () => {
    await expect(
      encourageAs('stranger', await shareActivity()),
    ).rejects.toMatchObject(UNAVAILABLE_REFUSAL);
  });

  test('refuses a blocked member whose copy still exists', async () => {
    const source = await shareActivity();
    await createTestBlock({firestore, userId: ownerId, otherId: friendId});

    await expect(encourageAs(friendId, source)).rejects.toMatchObject(
      UNAVAILABLE_REFUSAL,
    );
  });

  test('refuses a withdrawn activity', async () => {
    const source = await shareActivity();
    await withdrawActivity(source);

    await expect(encourageAs(friendId, source)).rejects.toMatchObject(
      UNAVAILABLE_REFUSAL,
    );
  });
});

describe('readSharedHabit', () => {
  let source;

  async function writeHabits(definitions) {
    const batch = firestore.batch();
    for (const [collection, records] of Object.entries(
      createHabitRecords('2027-01-22', definitions),
    )) {
      records.forEach(({id, ...fields}) =>
        batch.set(
          firestore.doc(`users/${ownerId}/${collection}/${id}`),
          fields,
        ),
      );
    }
    await batch.commit();
  }

  function readAs(userId) {
    return callHandler(readSharedHabit, userId, source);
  }

  beforeEach(async () => {
    await writeHabits([{}]);
    source = await shareActivity(createHabitActivityFields([friendId]));
  });

  test('returns the last 28 days of that habit and no earlier date', async () => {
    await writeHabits([{pattern: `${'D'.repeat(39)}?`}, {pattern: 'DDD'}]);

    const sharedHabit = await readAs(friendId);

    expect(Object.keys(sharedHabit.counts)).toHaveLength(27);
    expect(
      JSON.stringify(sharedHabit)
        .match(/\d{4}-\d\d-\d\d/g)
        .sort()[0],
    ).toBe('2026-12-26');
  });

  test.each([
    ['Pacific/Kiritimati', '2027-01-23'],
    ['Unknown/Zone', '2027-01-22'],
  ])('today for an owner in %s is %s', async (timeZone, expectedDate) => {
    await firestore.doc(`users/${ownerId}`).update({timeZone});

    expect((await readAs(friendId)).today).toBe(expectedDate);
  });

  test('a partner who was not chosen gets neither the item nor the habit', async () => {
    expect(await listFeed(otherFriendId)).toEqual([]);
    await expect(readAs(otherFriendId)).rejects.toMatchObject(
      UNAVAILABLE_REFUSAL,
    );
  });

  test('refuses a chosen friend who is neither mentor nor partner', async () => {
    await createTestFriendship({
      firestore,
      userId: ownerId,
      otherId: friendId,
      kind: 'friend',
    });

    await expect(readAs(friendId)).rejects.toMatchObject(UNAVAILABLE_REFUSAL);
  });

  test('refuses a former partner who became a partner again', async () => {
    await callHandler(removeFriendship, ownerId, {otherId: friendId});
    await createTestFriendship({
      firestore,
      userId: ownerId,
      otherId: friendId,
      kind: 'accountability',
    });

    await expect(readAs(friendId)).rejects.toMatchObject(UNAVAILABLE_REFUSAL);
  });

  test.each([
    ['deleted', {deletedAt: NOW}],
    ['malformed', {scheduleHistory: {}}],
  ])('refuses a %s habit', async (_name, fields) => {
    await writeHabits([fields]);

    await expect(readAs(friendId)).rejects.toMatchObject(UNAVAILABLE_REFUSAL);
  });
});
