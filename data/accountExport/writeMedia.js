import {callFunction} from '../backend/callFunction';
import {createLocalMedia} from '../media/localMedia';

export const CHUNK_BYTES = 512 * 1024;
/** Relative to the cache. Each download is removed before the next starts. */
const DOWNLOAD_PATH = 'accountExport/download.part';

/** Resolves a URI of the file on this device, or null if it cannot be downloaded. */
async function fetchFile(
  {services: {backend, files}, session: {userId}},
  storagePath,
) {
  const localUri = await createLocalMedia({userId, files}).findUri(storagePath);
  if (localUri) {
    return localUri;
  }
  try {
    const {url} = await callFunction(backend, 'signMediaDownload', {
      storagePath,
    });
    await files.cache.downloadFile(DOWNLOAD_PATH, url);
  } catch {
    return null;
  }
  return files.cache.findUri(DOWNLOAD_PATH);
}

/** Copies each of `storagePaths` to `media/<storagePath>`, and resolves those that were unreachable. */
export async function writeMedia(archive, request, storagePaths) {
  const {files} = request.services;
  const missingPaths = [];
  for (const [index, storagePath] of storagePaths.entries()) {
    const progress = {stage: 'media', index, total: storagePaths.length};
    request.onProgress(progress);
    const uri = await fetchFile(request, storagePath);
    if (!uri) {
      missingPaths.push(storagePath);
      continue;
    }
    const size = await files.getFileSize(uri);
    await archive.addEntry(
      {path: `media/${storagePath}`, isCompressed: false},
      async (appendBytes) => {
        for (let position = 0; position < size; position += CHUNK_BYTES) {
          request.onProgress(progress);
          const length = Math.min(CHUNK_BYTES, size - position);
          await appendBytes(await files.readBytes(uri, position, length));
        }
      },
    );
    await files.cache.removePath(DOWNLOAD_PATH);
  }
  return missingPaths;
}
