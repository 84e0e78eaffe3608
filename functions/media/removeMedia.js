import {hasOpenReport} from '../reports/reportedMedia.js';
import {
  getMediaReference,
  requireBucket,
  requireOwner,
  UPLOAD_TIMEOUT_MS,
} from './mediaRecords.js';

export async function removeMedia({
  firestore,
  mediaBucket,
  userId,
  input: {storagePath},
  now,
}) {
  requireOwner(userId, storagePath);
  const snapshot = await getMediaReference(firestore, storagePath).get();
  if (!snapshot.exists) {
    return;
  }
  requireBucket(mediaBucket);
  await snapshot.ref.update({status: 'removed'});
  if (hasOpenReport(snapshot.data())) {
    return;
  }
  await mediaBucket.deleteObject(storagePath);
  // A recent upload URL could recreate the object, so its record stays in the
  // quota until deleteUnusedMedia has deleted the object again.
  if (snapshot.get('signedAt') <= now - UPLOAD_TIMEOUT_MS) {
    await snapshot.ref.delete();
  }
}
