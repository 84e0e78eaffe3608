import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  unlink,
  uploadFiles,
} from '@dr.pogodin/react-native-fs';
import {nanoid} from 'nanoid/non-secure';

export function createTemporaryPath(extension) {
  return `${CachesDirectoryPath}/${nanoid()}.${extension}`;
}

export async function removeIfPresent(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

async function requireSuccess(method, {promise}) {
  const {statusCode} = await promise;
  if (statusCode !== 200) {
    throw new Error(`${method} returned HTTP ${statusCode}`);
  }
}

/**
 * Returns the files below `rootDirectory`. Callers keep only relative paths,
 * because iOS moves the app's directories on an update.
 */
export function createFileArea(rootDirectory) {
  const resolvePath = (path) => `${rootDirectory}/${path}`;

  async function importFile(path, sourceUri) {
    const filePath = resolvePath(path);
    await mkdir(filePath.slice(0, filePath.lastIndexOf('/')), {
      NSURLIsExcludedFromBackupKey: true,
    });
    await removeIfPresent(filePath);
    await moveFile(sourceUri, filePath);
  }

  return {
    importFile,
    findUri: async (path) =>
      (await exists(resolvePath(path))) ? `file://${resolvePath(path)}` : null,
    /** Removes a file, or a directory if `path` is empty or ends in a slash. */
    removePath: (path) => removeIfPresent(resolvePath(path)),

    async downloadFile(path, url) {
      // An interrupted download must not be found as the whole file.
      const toFile = createTemporaryPath('part');
      try {
        await requireSuccess(
          'GET',
          // iOS's URL cache would keep a copy after sign-out.
          downloadFile({fromUrl: url, toFile, cacheable: false}),
        );
        await importFile(path, toFile);
      } finally {
        await removeIfPresent(toFile);
      }
    },
    async uploadFile(path, {url, contentType, onProgress}) {
      const upload = uploadFiles({
        toUrl: url,
        method: 'PUT',
        binaryStreamOnly: true,
        // Android sends the header and iOS the filetype.
        headers: {'Content-Type': contentType},
        files: [
          {filename: path, filepath: resolvePath(path), filetype: contentType},
        ],
        // After a failure, the library keeps reporting later uploads to this callback.
        progress({jobId, totalBytesSent, totalBytesExpectedToSend}) {
          if (jobId === upload.jobId) {
            onProgress(totalBytesSent / totalBytesExpectedToSend);
          }
        },
      });
      await requireSuccess('PUT', upload);
    },
  };
}
