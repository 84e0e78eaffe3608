import {processQueries} from '../documents/processDocuments.js';
import {hasOpenReport} from '../reports/reportedMedia.js';
import {UPLOAD_TIMEOUT_MS} from './mediaRecords.js';

async function deleteMedia(mediaBucket, snapshot) {
  if (hasOpenReport(snapshot.data())) {
    return;
  }
  // The precondition fails if the upload was resumed after the query.
  await snapshot.ref.update(
    {status: 'removed'},
    {lastUpdateTime: snapshot.updateTime},
  );
  await mediaBucket.deleteObject(snapshot.get('storagePath'));
  await snapshot.ref.delete();
}

/** Deletes abandoned uploads and removed files. One failure does not stop the others. */
export async function deleteUnusedMedia({firestore, mediaBucket, now}) {
  if (!mediaBucket) {
    return;
  }
  const query = firestore
    .collection('media')
    .where('status', 'in', ['pending', 'removed'])
    .where('signedAt', '<=', now - UPLOAD_TIMEOUT_MS);
  await processQueries([query], (snapshot) =>
    deleteMedia(mediaBucket, snapshot),
  );
}
