import {createLocalMedia} from '../../data/media/localMedia';

/** Opens a `MediaStore` that keeps files in the document directory and uploads nothing. */
export async function openFakeMediaStore({userId, services: {files}}) {
  const localMedia = createLocalMedia({userId, files});
  return {
    put: async (file, kind) =>
      (await localMedia.addFile(file, kind)).storagePath,
    async getUrl(storagePath) {
      const uri = await localMedia.findUri(storagePath);
      if (!uri) {
        throw new Error(`storagePath ${storagePath} is not on this device`);
      }
      return uri;
    },
    remove: localMedia.removeFile,
    removeLocalCopy: localMedia.removeFile,
    removeLocalCopies: localMedia.removeAllFiles,
    subscribe: () => () => {},
    listUploads: () => [],
    close() {},
  };
}
