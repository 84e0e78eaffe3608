import {createRefusal} from '../callable/refusal.js';
import {
  getMediaReference,
  requireBucket,
  requireOwner,
} from './mediaRecords.js';

/** Makes a file readable once the bucket holds an object of the signed size. */
export async function confirmMediaUpload({
  firestore,
  mediaBucket,
  userId,
  input: {storagePath},
}) {
  requireBucket(mediaBucket);
  requireOwner(userId, storagePath);
  const snapshot = await getMediaReference(firestore, storagePath).get();
  const {status, bytes} = snapshot.data() ?? {};
  if (status === 'stored') {
    return;
  }
  const objectSize = await mediaBucket.getObjectSize(storagePath);
  if (status !== 'pending' || objectSize !== bytes) {
    throw createRefusal({
      reason: 'upload-incomplete',
      message: `Expected a pending upload of ${bytes} bytes, found status ${status} and objectSize ${objectSize}`,
    });
  }
  await snapshot.ref.update(
    {status: 'stored'},
    {lastUpdateTime: snapshot.updateTime},
  );
}
