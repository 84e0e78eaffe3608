import {
  listAttachments,
  listStoragePaths,
  STORAGE_PATH_PATTERN,
} from '../domain/media.js';
import {getMediaReference, isOwner} from './mediaRecords.js';

/**
 * Marks the files attached to `snapshot`, a document below `users/{uid}`, for
 * `deleteUnusedMedia`. Call it before the other writes of `transaction`.
 */
export async function markAttachmentsRemoved(transaction, snapshot) {
  const {firestore, parent: collection} = snapshot.ref;
  // A client wrote these paths, so they may be malformed or someone else's.
  const storagePaths = listAttachments(snapshot.get('attachments'))
    .flatMap(listStoragePaths)
    .filter(
      (path) =>
        typeof path === 'string' &&
        STORAGE_PATH_PATTERN.test(path) &&
        isOwner(collection.parent.id, path),
    );
  const mediaSnapshots = await Promise.all(
    storagePaths.map((path) =>
      transaction.get(getMediaReference(firestore, path)),
    ),
  );
  mediaSnapshots
    .filter(({exists}) => exists)
    .forEach(({ref}) => transaction.update(ref, {status: 'removed'}));
}
