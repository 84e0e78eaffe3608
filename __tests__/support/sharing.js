import {createTestId} from '../../dev/seed/groups.mjs';
import {createTestFriendship} from '../../dev/seed/profiles.mjs';
import {writeCommit, writeRequest} from '../../dev/seed/sharing.mjs';
import {
  handleCommitWrite,
  handleRequestWrite,
} from '../../functions/sharedPrayer/handlePrayerWrites';
import {firestore, NOW, readDocument} from './handlers';

/** Resolves the IDs of `userCount` new user documents. */
export function createUsers(userCount) {
  return Promise.all(
    Array.from({length: userCount}, async () => {
      const userId = createTestId();
      await firestore.doc(`users/${userId}`).set({timeZone: 'America/Chicago'});
      return userId;
    }),
  );
}

/** Resolves the ID of a new user, then those of their `friendCount` friends. */
export async function createFriends(friendCount, kind = 'friend') {
  const [userId, ...friendIds] = await createUsers(friendCount + 1);
  await Promise.all(
    friendIds.map((otherId) =>
      createTestFriendship({firestore, userId, otherId, kind}),
    ),
  );
  return [userId, ...friendIds];
}

export function readRequest(ownerId) {
  return readDocument(`users/${ownerId}/prayerRequests/request1`);
}

/** Replaces `request1` of `ownerId` and runs its trigger. Resolves the trigger's arguments. */
export async function saveRequest(ownerId, fields) {
  const before = await readRequest(ownerId);
  const source = await writeRequest({firestore, ownerId, now: NOW, ...fields});
  const write = {
    firestore,
    ...source,
    before,
    after: await readRequest(ownerId),
    now: NOW,
  };
  await handleRequestWrite(write);
  return write;
}

/** Replaces the commit of `userId` to `request1` of `ownerId` and runs its trigger. */
export async function saveCommit(userId, ownerId, fields) {
  const commit = await writeCommit({
    firestore,
    userId,
    ownerId,
    requestId: 'request1',
    ...fields,
  });
  await handleCommitWrite({firestore, userId, commit, now: NOW});
}
