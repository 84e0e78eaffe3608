import {readSnapshots} from '../documents/readSnapshots.js';
import {getFriendshipReference} from '../friends/relationships.js';

/** Resolves a Map to the friendship's `kind` from each of `userIds` who is an accepted friend of `ownerId`. */
export async function readFriendKinds({
  firestore,
  transaction,
  ownerId,
  userIds,
}) {
  const friendships = await readSnapshots(transaction, userIds, (otherId) =>
    getFriendshipReference({firestore, userId: ownerId, otherId}),
  );
  return new Map(
    [...friendships]
      .filter(([, friendship]) => friendship.get('status') === 'accepted')
      .map(([userId, friendship]) => [userId, friendship.get('kind')]),
  );
}
