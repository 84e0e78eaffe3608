import {readSnapshots} from '../documents/readSnapshots.js';
import {listStoragePaths, STORAGE_PATH_PATTERN} from '../domain/media.js';
import {getMediaReference, isOwner} from './mediaRecords.js';

/**
 * Marks the files of `attachments` for `deleteUnusedMedia`. A client wrote their paths, so
 * only uploads of `ownerId` to `scopeId` count; a private file has no `scopeId`.
 * Call it before the other writes of `transaction`.
 */
export async function markAttachmentsRemoved({
  firestore,
  transaction,
  attachments,
  ownerId,
  scopeId,
}) {
  const storagePaths = attachments
    .flatMap(listStoragePaths)
    .filter(
      (path) =>
        typeof path === 'string' &&
        STORAGE_PATH_PATTERN.test(path) &&
        isOwner(ownerId, path),
    );
  const files = await readSnapshots(transaction, storagePaths, (path) =>
    getMediaReference(firestore, path),
  );
  for (const file of files.values()) {
    if (file.exists && file.get('scope.id') === scopeId) {
      transaction.update(file.ref, {status: 'removed'});
    }
  }
}
