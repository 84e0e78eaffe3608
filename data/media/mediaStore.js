import {
  MEDIA_KINDS,
  parseStoragePath,
} from '@streamside/functions/domain/media';
import {Semaphore} from 'async-mutex';

import {callFunction} from '../backend/callFunction';
import {createLocalMedia} from './localMedia';
import {openTransferQueue} from './transferQueue';

const MAX_CONCURRENT_DOWNLOADS = 3;

function isVideo(storagePath) {
  const {extension} = parseStoragePath(storagePath);
  return Object.values(MEDIA_KINDS.video.extensions).includes(extension);
}

/** Opens the `MediaStore` of one account. `storage` is that account's key-value store. */
export async function openMediaStore({
  userId,
  storage,
  services: {backend, files, network, tabCoordinator},
}) {
  const localMedia = createLocalMedia({userId, files});
  const downloadSemaphore = new Semaphore(MAX_CONCURRENT_DOWNLOADS);

  async function runTask({action, ...media}, onProgress) {
    const {storagePath, contentType} = media;
    if (action === 'remove') {
      await callFunction(backend, 'removeMedia', {storagePath});
      return;
    }
    const {url} = await callFunction(backend, 'signMediaUpload', media);
    if (url) {
      await localMedia.uploadFile(storagePath, {url, contentType, onProgress});
      await callFunction(backend, 'confirmMediaUpload', {storagePath});
    }
  }

  /** A video is streamed. Other files are downloaded, so that they also open offline. */
  async function fetchUrl(storagePath) {
    const {url} = await callFunction(backend, 'signMediaDownload', {
      storagePath,
    });
    if (isVideo(storagePath)) {
      return url;
    }
    await localMedia.downloadFile(storagePath, url);
    return localMedia.findUri(storagePath);
  }

  const queue = await openTransferQueue({
    storage,
    network,
    tabCoordinator,
    runTask,
  });

  return {
    /** Resolves the `storagePath` once the file is on the device and queued. */
    async put(file, kind, scope = {type: 'private'}) {
      const media = await localMedia.addFile(file, kind);
      await queue.addTask({...media, scope, action: 'upload'});
      return media.storagePath;
    },
    getUrl: async (storagePath) =>
      (await localMedia.findUri(storagePath)) ??
      downloadSemaphore.runExclusive(() => fetchUrl(storagePath)),
    async remove(storagePath) {
      await queue.addTask({storagePath, bytes: 0, action: 'remove'});
      await localMedia.removeFile(storagePath);
    },
    async removeLocalCopy(storagePath) {
      if (queue.listUploads([storagePath]).length > 0) {
        await queue.removeTask(storagePath);
      }
      await localMedia.removeFile(storagePath);
    },
    removeLocalCopies: localMedia.removeAllFiles,
    subscribe: queue.subscribe,
    listUploads: queue.listUploads,
    close: queue.close,
  };
}
