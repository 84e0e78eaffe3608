/**
 * A document in `media` describes one object in the bucket. Its `status` is
 * `pending` once an upload is signed, then `stored`, then `removed`.
 */
import {createRefusal} from '../callable/refusal.js';
import {DAY_MS} from '../domain/durations.js';

/** How long after `signedAt` an upload may still be in progress. */
export const UPLOAD_TIMEOUT_MS = DAY_MS;

export function getMediaReference(firestore, storagePath) {
  return firestore.collection('media').doc(storagePath.replace('/', ':'));
}

export function requireBucket(mediaBucket) {
  if (!mediaBucket) {
    throw createRefusal({
      reason: 'media-unconfigured',
      message: 'MEDIA_ENDPOINT or one of its credentials is not set',
    });
  }
}

export function isOwner(userId, storagePath) {
  return storagePath.startsWith(`${userId}/`);
}

export function requireOwner(userId, storagePath) {
  if (!isOwner(userId, storagePath)) {
    throw createRefusal({
      code: 'permission-denied',
      reason: 'not-owner',
      message: `storagePath ${storagePath} does not belong to ${userId}`,
    });
  }
}
