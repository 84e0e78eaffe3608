import {createRefusal} from '../callable/refusal.js';
import {canReviewMedia} from '../reports/reportedMedia.js';
import {getMediaReference, requireBucket} from './mediaRecords.js';
import {MEDIA_SCOPES} from './scopes.js';

async function canReadMedia({firestore, userId, media}) {
  if (media?.status !== 'stored') {
    return false;
  }
  const {canRead} = MEDIA_SCOPES[media.scope.type];
  return media.ownerId === userId || canRead({firestore, userId, media});
}

async function canDownloadMedia({isSuspended, ...access}) {
  if (isSuspended && access.media?.ownerId !== access.userId) {
    return false;
  }
  return (await canReadMedia(access)) || canReviewMedia(access);
}

/** Resolves `{url}` for a GET. A missing file and a forbidden one get the same refusal. */
export async function signMediaDownload({
  firestore,
  mediaBucket,
  userId,
  claims,
  isSuspended,
  input: {storagePath},
}) {
  requireBucket(mediaBucket);
  const snapshot = await getMediaReference(firestore, storagePath).get();
  const access = {
    firestore,
    userId,
    claims,
    isSuspended,
    media: snapshot.data(),
  };
  if (!(await canDownloadMedia(access))) {
    throw createRefusal({
      code: 'not-found',
      reason: 'media-not-found',
      message: `storagePath ${storagePath} is not readable by ${userId}`,
    });
  }
  return {url: await mediaBucket.signDownloadUrl(storagePath)};
}
