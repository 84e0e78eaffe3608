import {randomUUID} from 'node:crypto';
import {createStoragePath, MEDIA_KINDS} from '../../functions/domain/media.js';
import {confirmMediaUpload} from '../../functions/media/confirmMediaUpload.js';
import {createS3Bucket} from '../../functions/media/s3Bucket.js';
import {signMediaUpload} from '../../functions/media/signMediaUpload.js';
import {getBucketEnvironment} from '../bucket/settings.mjs';
import {adminFirestore} from './admin.mjs';

export const mediaBucket = createS3Bucket(getBucketEnvironment());

/** Uploads `content` as a file of `userId`, and resolves its attachment with `fields`. */
export async function storeAttachment(
  userId,
  {kind, content, scope = {type: 'private'}, ...fields},
) {
  const [[contentType, extension]] = Object.entries(
    MEDIA_KINDS[kind].extensions,
  );
  const id = randomUUID().replaceAll('-', '');
  const storagePath = createStoragePath({ownerId: userId, id, extension});
  const bytes = content.length;
  const request = {
    firestore: adminFirestore,
    mediaBucket,
    userId,
    input: {storagePath, kind, contentType, bytes, scope},
    now: Date.now(),
  };
  const {url} = await signMediaUpload(request);
  await fetch(url, {
    method: 'PUT',
    headers: {'Content-Type': contentType},
    body: content,
  });
  await confirmMediaUpload(request);
  return {id, kind, storagePath, bytes, createdAt: request.now, ...fields};
}
