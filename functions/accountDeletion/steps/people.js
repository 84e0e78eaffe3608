import {processQueries} from '../../documents/processDocuments.js';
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

/** Ends friendships, requests and blocks. Other steps withdraw what the pairs shared. */
export async function endFriendships({firestore, userId}) {
  function endFriendship(friendship) {
    const otherId = friendship.get('userIds').find((id) => id !== userId);
    return updateFriendship({firestore, userId, otherId}, () => null);
  }

  const query = firestore
    .collection('friendships')
    .where('userIds', 'array-contains', userId);
  // Ending a block writes the user document, so concurrent transactions would conflict.
  for (const block of (await query.where('status', '==', 'blocked').get())
    .docs) {
    await endFriendship(block);
  }
  await processQueries([query], endFriendship);
}
