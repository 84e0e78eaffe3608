import {
  createStoragePath,
  MEDIA_KINDS,
  parseStoragePath,
} from '@streamside/functions/domain/media';

import {requireValidMedia} from '../../logic/media/mediaError';
import {createRecordId} from '../sync/recordId';

const EXTENSIONS = Object.values(MEDIA_KINDS).flatMap(({extensions}) =>
  Object.values(extensions),
);

/** Returns every storage path that the files of the attachment `id` can have. */
export function listPossiblePaths(ownerId, id) {
  return EXTENSIONS.map((extension) =>
    createStoragePath({ownerId, id, extension}),
  );
}

/**
 * Returns one account's files on this device. Those added here are in the
 * document directory; downloads are in the cache, which the system may empty.
 */
export function createLocalMedia({userId, files}) {
  const directory = `media/${userId}`;

  // Parsing keeps a path from another client's record inside the directory.
  function getLocalPath(storagePath) {
    return `${directory}/${createStoragePath(parseStoragePath(storagePath))}`;
  }

  return {
    /** Moves `file` into the document directory and resolves its description. */
    async addFile(
      {uri, contentType, durationSec, id = createRecordId()},
      kind,
    ) {
      const bytes = await files.getFileSize(uri);
      const media = {kind, contentType, bytes, durationSec};
      requireValidMedia(media);
      const extension = MEDIA_KINDS[kind].extensions[contentType];
      const storagePath = createStoragePath({ownerId: userId, id, extension});
      await files.documents.importFile(getLocalPath(storagePath), uri);
      return {...media, storagePath};
    },
    findUri: async (storagePath) =>
      (await files.documents.findUri(getLocalPath(storagePath))) ??
      files.cache.findUri(getLocalPath(storagePath)),
    uploadFile: (storagePath, request) =>
      files.documents.uploadFile(getLocalPath(storagePath), request),
    downloadFile: (storagePath, url) =>
      files.cache.downloadFile(getLocalPath(storagePath), url),
    async removeFile(storagePath) {
      await files.documents.removePath(getLocalPath(storagePath));
      await files.cache.removePath(getLocalPath(storagePath));
    },
    /** Also empties the cache, which holds exported files. */
    async removeAllFiles() {
      await files.documents.removePath(`${directory}/`);
      await files.cache.removePath('');
    },
  };
}
