import {handleFriendshipChange} from '../../friends/handleFriendshipChange.js';
import {updateFriendship} from '../../friends/updateFriendship.js';
import {deleteMapPresence} from '../../nearby/mapPresence.js';
import {getProfileReference} from '../../profiles/profileRecords.js';
import {deleteResults} from '../bulkWrites.js';

export async function deletePublicProfile({firestore, userId}) {
  await deleteMapPresence({firestore, userId});
  await getProfileReference(firestore, userId).delete();
  await deleteResults(
    firestore.collection('handles').where('userId', '==', userId),
  );
}

/** Ends friendships, requests and blocks. All end before the slower rebuilds start. */
export async function endFriendships({firestore, userId, now}) {
  const {docs} = await firestore
    .collection('friendships')
    .where('userIds', 'array-contains', userId)
    .get();
  const otherIds = docs.map((friendship) =>
    friendship.get('userIds').find((id) => id !== userId),
  );
  for (const otherId of otherIds) {
    await updateFriendship({firestore, userId, otherId}, () => null);
  }
  for (const otherId of otherIds) {
    await handleFriendshipChange({firestore, userIds: [userId, otherId], now});
  }
}
