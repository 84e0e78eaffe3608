import {FieldValue} from 'firebase-admin/firestore';

import {processQueries} from '../../documents/processDocuments.js';
import {removeMedia} from '../../media/removeMedia.js';
import {hasOpenReport} from '../../reports/reportedMedia.js';

/** Keeps `groupMemberships`, which a pending handoff updates. */
export async function deleteOwnRecords({firestore, userId}) {
  const user = firestore.doc(`users/${userId}`);
  await user.set({isDeleted: true, updatedAt: FieldValue.serverTimestamp()});
  for (const collection of await user.listCollections()) {
    if (collection.id !== 'groupMemberships') {
      await firestore.recursiveDelete(collection);
    }
  }
}

export async function deleteOwnMedia({firestore, mediaBucket, userId, now}) {
  const query = firestore.collection('media').where('ownerId', '==', userId);
  await processQueries([query], async (snapshot) => {
    const media = snapshot.data();
    if (hasOpenReport(media)) {
      await snapshot.ref.update({openReportIds: []});
    }
    await removeMedia({
      firestore,
      mediaBucket,
      userId,
      input: {storagePath: media.storagePath},
      now,
    });
  });
}
