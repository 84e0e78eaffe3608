/** Each reader takes an optional `transaction`. */
import {readSnapshot} from '../documents/readSnapshots.js';
import {getPairId} from '../domain/friends.js';

export function getFriendshipReference({firestore, userId, otherId}) {
  return firestore.doc(`friendships/${getPairId(userId, otherId)}`);
}

/** Resolves the pair's friendship, whose `status` is `pending`, `accepted` or `blocked`, or null. */
export async function readFriendship({transaction, ...pair}) {
  const snapshot = await readSnapshot(
    getFriendshipReference(pair),
    transaction,
  );
  return snapshot.data() ?? null;
}

export async function listFriendIds({firestore, transaction, userId}) {
  const query = firestore
    .collection('friendships')
    .where('userIds', 'array-contains', userId)
    .where('status', '==', 'accepted');
  const {docs} = await readSnapshot(query, transaction);
  return docs.map((snapshot) =>
    snapshot.get('userIds').find((id) => id !== userId),
  );
}

/** Resolves the IDs of those whom `userId` blocked, and of those who blocked `userId`. */
export async function listHiddenUserIds({firestore, transaction, userId}) {
  const snapshot = await readSnapshot(
    firestore.doc(`users/${userId}`),
    transaction,
  );
  return snapshot.get('hiddenUserIds') ?? [];
}
