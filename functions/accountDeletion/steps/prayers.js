import {FieldValue} from 'firebase-admin/firestore';

import {handleCommitWrite} from '../../sharedPrayer/handlePrayerWrites.js';
import {rebuildSharedPrayer} from '../../sharedPrayer/rebuildSharedPrayer.js';
import {deleteResults, updateResults} from '../bulkWrites.js';

/** A request's summary lists its copies, and is cleared together with them. */
export async function withdrawPrayerRequests({firestore, userId, now}) {
  await deleteResults(firestore.collection(`users/${userId}/prayerRequests`));
  const {docs} = await firestore
    .collection(`users/${userId}/prayerSummaries`)
    .get();
  for (const {id} of docs.filter((summary) => !summary.get('clearedAt'))) {
    await rebuildSharedPrayer({firestore, ownerId: userId, requestId: id, now});
  }
}

/** Steps back first, so that a commit stays until its request has been rebuilt without it. */
export async function withdrawPrayerCommits({firestore, userId, now}) {
  const {docs} = await firestore
    .collection(`users/${userId}/prayerCommits`)
    .where('requestOwnerId', '!=', userId)
    .get();
  for (const snapshot of docs) {
    await snapshot.ref.update({steppedBack: true});
    await handleCommitWrite({firestore, userId, commit: snapshot.data(), now});
    await snapshot.ref.delete();
  }
}

export async function leavePrayerAudiences({firestore, userId, now}) {
  const query = firestore
    .collectionGroup('prayerRequests')
    .where('audienceIds', 'array-contains', userId);
  for (const {id, ref} of (await query.select().get()).docs) {
    await rebuildSharedPrayer({
      firestore,
      ownerId: ref.parent.parent.id,
      requestId: id,
      now,
    });
  }
  // A rebuild leaves the audienceIds of a private request unchanged.
  await updateResults(query, {
    audienceIds: FieldValue.arrayRemove(userId),
    updatedAt: FieldValue.serverTimestamp(),
  });
}
