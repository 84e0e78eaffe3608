import {createTestGroup} from '../../../dev/seed/groups.mjs';
import {writePresence} from '../../../dev/seed/mapPresence.mjs';
import {
  createTestBlock,
  createTestFriendship,
} from '../../../dev/seed/profiles.mjs';
import {writeActivity, writeRequest} from '../../../dev/seed/sharing.mjs';
import {
  deleteAccount,
  MAX_SIGN_IN_AGE_MS,
} from '../../../functions/accountDeletion/deleteAccount';
import {isDeletionPending} from '../../../functions/accountDeletion/deletionRecords';
import {getAccountStatus} from '../../../functions/accountDeletion/getAccountStatus';
import {rebuildActivity} from '../../../functions/activity/rebuildFeedItems';
import {DAY_MS} from '../../../functions/domain/durations';
import {listFriendIds} from '../../../functions/friends/relationships';
import {acceptHandoff} from '../../../functions/groups/acceptHandoff';
import {offerHandoff} from '../../../functions/groups/handoffs';
import {signMediaUpload} from '../../../functions/media/signMediaUpload';
import {searchPeople} from '../../../functions/profiles/searchPeople';
import {rebuildSharedPrayer} from '../../../functions/sharedPrayer/rebuildSharedPrayer';
import {
  findPathsContaining,
  runDeletionTrigger,
  runScheduledDeletion,
} from '../../support/accountDeletion';
import {
  callAs,
  createAccount,
  dependencies,
  firestore,
  NOW,
  objects,
} from '../../support/activeMember';
import {
  listLiveDocuments,
  listNotificationTypes,
  readDocument,
} from '../../support/handlers';

let userId;
let otherId;

beforeEach(async () => {
  [userId, otherId] = await Promise.all([createAccount(), createAccount()]);
});

afterEach(() =>
  firestore.recursiveDelete(firestore.collection('accountDeletions')),
);

async function signUpload() {
  const storagePath = `${userId}/photo.jpg`;
  await callAs(userId, signMediaUpload, {
    storagePath,
    kind: 'image',
    contentType: 'image/jpeg',
    bytes: 5,
    scope: {type: 'private'},
  });
  return storagePath;
}

describe('deleteAccount', () => {
  test('refuses a sign-in that is not recent', async () => {
    const request = callAs(
      userId,
      deleteAccount,
      {},
      NOW + MAX_SIGN_IN_AGE_MS + 1,
    );

    await expect(request).rejects.toMatchObject({code: 'unauthenticated'});
    expect(await isDeletionPending(firestore, userId)).toBe(false);
  });

  test('removes the member from search and the map before it returns', async () => {
    const {handle} = await readDocument(`profiles/${userId}`);
    await writePresence({firestore, userId});

    await callAs(userId, deleteAccount);

    expect(await callAs(otherId, searchPeople, {text: handle})).toEqual([]);
    expect(await readDocument(`mapPresence/${userId}`)).toBeUndefined();
  });

  test('returns without waiting for friendships to end', async () => {
    await createTestFriendship({firestore, userId, otherId});

    await callAs(userId, deleteAccount);

    expect(await listFriendIds({firestore, userId: otherId})).toEqual([userId]);
  });

  test('disables sign-in', async () => {
    await callAs(userId, deleteAccount);

    expect((await dependencies.auth.getUser(userId)).disabled).toBe(true);
  });
});

describe('hideDeletedAccount', () => {
  beforeEach(async () => {
    await createTestFriendship({firestore, userId, otherId});
    await callAs(userId, deleteAccount);
  });

  test("ends the member's friendships", async () => {
    await runDeletionTrigger(userId);

    expect(await listFriendIds({firestore, userId: otherId})).toEqual([]);
  });

  test('ends a block', async () => {
    await createTestBlock({firestore, userId: otherId, otherId: userId});

    await runDeletionTrigger(userId);

    expect(await readDocument(`users/${otherId}`)).toMatchObject({
      blockedUserIds: [],
      hiddenUserIds: [],
    });
  });

  test("removes the member's activity from a former friend's feed", async () => {
    const source = await writeActivity({firestore, ownerId: userId});
    await rebuildActivity({firestore, ...source});
    const feedPath = `users/${otherId}/feedItems`;
    expect(await listLiveDocuments(feedPath)).toHaveLength(1);

    await runDeletionTrigger(userId);

    expect(await listLiveDocuments(feedPath)).toEqual([]);
  });

  test("withdraws the member's prayer request from a former friend", async () => {
    const source = await writeRequest({
      firestore,
      ownerId: userId,
      visibility: 'friends',
      audienceIds: [otherId],
    });
    await rebuildSharedPrayer({firestore, ...source, now: NOW});
    const copiesPath = `users/${otherId}/sharedPrayers`;
    expect(await listLiveDocuments(copiesPath)).toHaveLength(1);

    await runDeletionTrigger(userId);

    expect(await listLiveDocuments(copiesPath)).toEqual([]);
  });

  test('resumes when it is retried after a failure', async () => {
    const runTransaction = jest
      .spyOn(firestore, 'runTransaction')
      .mockRejectedValue(new Error('Simulated interruption'));
    await expect(runDeletionTrigger(userId)).rejects.toThrow('interruption');
    runTransaction.mockRestore();

    await runDeletionTrigger(userId);

    expect(await listFriendIds({firestore, userId: otherId})).toEqual([]);
  });
});

describe('getAccountStatus', () => {
  test.each([
    [
      'a disabled Auth user',
      false,
      () => dependencies.auth.updateUser(userId, {disabled: true}),
    ],
    ['a pending deletion', true, () => callAs(userId, deleteAccount)],
    ['a finished deletion', true, () => dependencies.auth.deleteUser(userId)],
  ])(
    'gives %s isDeleted %s',
    async (_description, isDeleted, changeAccount) => {
      await changeAccount();

      expect(
        await getAccountStatus({...dependencies, input: {userId}}),
      ).toEqual({isDeleted});
    },
  );
});

describe('a hosted group', () => {
  let groupId;

  beforeEach(async () => {
    ({id: groupId} = await createTestGroup({
      firestore,
      hostId: userId,
      memberIds: [otherId],
    }));
  });

  test('stays open for 7 days, and its members are warned once', async () => {
    await callAs(userId, deleteAccount);
    await runScheduledDeletion(7 * DAY_MS - 1);

    expect(await readDocument(`groups/${groupId}`)).toBeDefined();
    expect(await listNotificationTypes(otherId)).toEqual(['hostDeleted']);
  });

  test('closes after 7 days without a new Host, and its members are notified', async () => {
    await callAs(userId, deleteAccount);
    await runScheduledDeletion(7 * DAY_MS);

    expect(await readDocument(`groups/${groupId}`)).toBeUndefined();
    expect(await listNotificationTypes(otherId)).toContain('closed');
  });

  test('passes to a member who accepts after the deletion began', async () => {
    const {handoffId} = await callAs(userId, offerHandoff, {
      groupId,
      memberId: otherId,
    });
    await callAs(userId, deleteAccount);
    await runScheduledDeletion(DAY_MS);

    await callAs(
      otherId,
      acceptHandoff,
      {groupId, handoffId},
      NOW + 6 * DAY_MS,
    );
    await runScheduledDeletion(7 * DAY_MS);

    expect(await readDocument(`groups/${groupId}`)).toMatchObject({
      hostId: otherId,
      memberCount: 1,
    });
    expect(await findPathsContaining([userId])).toEqual([]);
  });

  test('closes immediately if it has no other member', async () => {
    const {id} = await createTestGroup({firestore, hostId: userId});

    await callAs(userId, deleteAccount);
    await runDeletionTrigger(userId);

    expect(await readDocument(`groups/${id}`)).toBeUndefined();
  });
});

describe('continueAccountDeletions', () => {
  test('deletes an upload that finishes after its first run', async () => {
    const storagePath = await signUpload();
    await callAs(userId, deleteAccount);
    await runScheduledDeletion(0);

    objects.set(storagePath, 'photo');
    await runScheduledDeletion(DAY_MS);

    expect(objects.has(storagePath)).toBe(false);
  });

  test('keeps a failed deletion pending and finishes the next', async () => {
    await signUpload();
    await callAs(userId, deleteAccount, {}, NOW - 1);
    await callAs(otherId, deleteAccount);
    const mediaBucket = {
      deleteObject: () => Promise.reject(new Error('DELETE returned HTTP 500')),
    };

    await expect(runScheduledDeletion(DAY_MS, {mediaBucket})).rejects.toThrow(
      '1 of 2',
    );

    expect(await isDeletionPending(firestore, userId)).toBe(true);
    expect(await isDeletionPending(firestore, otherId)).toBe(false);
  });
});
