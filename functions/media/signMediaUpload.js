import {AggregateField} from 'firebase-admin/firestore';

import {createRefusal} from '../callable/refusal.js';
import {findMediaViolation, QUOTA_BYTES} from '../domain/media.js';
import {
  getMediaReference,
  requireBucket,
  requireOwner,
} from './mediaRecords.js';
import {MEDIA_SCOPES} from './scopes.js';

async function validateMedia({firestore, userId, media}) {
  const violation = findMediaViolation(media);
  if (violation) {
    throw createRefusal({
      code: 'invalid-argument',
      message: `contentType, bytes or durationSec is not allowed for kind ${media.kind}`,
      ...violation,
    });
  }
  const {canWrite} = MEDIA_SCOPES[media.scope.type];
  if (!(await canWrite({firestore, userId, media}))) {
    throw createRefusal({
      code: 'permission-denied',
      reason: 'scope-denied',
      message: `${userId} may not add kind ${media.kind} to scope ${media.scope.type}`,
    });
  }
}

async function requireQuota({firestore, transaction, media}) {
  const usage = await transaction.get(
    firestore
      .collection('media')
      .where('ownerId', '==', media.ownerId)
      .aggregate({bytes: AggregateField.sum('bytes')}),
  );
  const totalBytes = usage.data().bytes + media.bytes;
  if (totalBytes > QUOTA_BYTES) {
    throw createRefusal({
      code: 'resource-exhausted',
      reason: 'quota-exceeded',
      message: `totalBytes ${totalBytes} exceeds the quota of ${QUOTA_BYTES}`,
    });
  }
}

/** Creates the record, or renews a pending one. A retry cannot change its size or scope. */
function reserveMedia({firestore, media, now}) {
  const reference = getMediaReference(firestore, media.storagePath);
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (!snapshot.exists) {
      await requireQuota({firestore, transaction, media});
    }
    const record = snapshot.data() ?? {...media, status: 'pending'};
    if (record.status === 'pending') {
      transaction.set(reference, {...record, signedAt: now});
    }
    return record;
  });
}

/** Resolves `{url}` for a PUT. `url` is null if the file is already stored. */
export async function signMediaUpload({
  firestore,
  mediaBucket,
  userId,
  input,
  now,
}) {
  const {storagePath} = input;
  requireBucket(mediaBucket);
  requireOwner(userId, storagePath);
  const media = {...input, ownerId: userId};
  await validateMedia({firestore, userId, media});

  const record = await reserveMedia({firestore, media, now});
  if (record.status === 'removed') {
    throw createRefusal({
      reason: 'media-removed',
      message: `storagePath ${storagePath} is being deleted`,
    });
  }
  if (record.status === 'stored') {
    return {url: null};
  }
  return {url: await mediaBucket.signUploadUrl(storagePath, record)};
}
