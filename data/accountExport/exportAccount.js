import {Mutex} from 'async-mutex';

import {createExportReadme} from '../../logic/account/exportReadme';
import {throwIfAborted} from '../throwIfAborted';
import {writeMedia} from './writeMedia';
import {writeRecords} from './writeRecords';
import {createZipWriter} from './zipWriter';

/** Relative to the cache, which sign-out empties. */
const OUTPUT_DIRECTORY = 'accountExport/';
const CONTENT_TYPE = 'application/zip';

// A cancelled export finishes its current download, and must not remove the next export's files.
const exportMutex = new Mutex();

async function writeArchive(file, request) {
  const archive = createZipWriter(file);
  // An upload that finishes during the export is in one of the two lists.
  const queuedPaths = request.session.mediaStore
    .listUploads()
    .map(({storagePath}) => storagePath);
  const uploadedPaths = await writeRecords(archive, request);
  const storagePaths = [...new Set([...uploadedPaths, ...queuedPaths])];
  const missingPaths = await writeMedia(archive, request, storagePaths);
  await archive.addEntry({path: 'README.txt'}, (appendText) =>
    appendText(createExportReadme({date: request.date, missingPaths})),
  );
  await archive.finish();
  return {
    fileCount: storagePaths.length - missingPaths.length,
    missingFileCount: missingPaths.length,
  };
}

async function createArchiveFile({signal, onProgress, ...request}) {
  const {files, crashReporter} = request.services;
  const name = `streamside-${request.date}.zip`;

  function reportProgress(progress) {
    throwIfAborted(signal);
    onProgress(progress);
  }

  // A file remains there if the process ended before its removal.
  await files.cache.removePath(OUTPUT_DIRECTORY);
  const file = await files.openTemporaryFile({
    name: OUTPUT_DIRECTORY + name,
    contentType: CONTENT_TYPE,
  });
  try {
    const counts = await writeArchive(file, {
      ...request,
      onProgress: reportProgress,
    });
    const {uri, bytes} = await file.close();
    throwIfAborted(signal);
    signal.addEventListener('abort', () =>
      files.removeTemporaryFile(uri).catch(crashReporter.recordError),
    );
    const shareFile = () =>
      files.shareFile({uri, name, contentType: CONTENT_TYPE});
    return {...counts, file: {name, bytes, shareFile}};
  } catch (error) {
    await files.cache.removePath(OUTPUT_DIRECTORY);
    throw error;
  }
}

/**
 * Writes the archive of `{services, session, date, signal, onProgress}` and resolves
 * `{file, fileCount, missingFileCount}`. Aborting `signal` rejects a running
 * export, and removes the file of a finished one.
 */
export function exportAccount(request) {
  return exportMutex.runExclusive(() => createArchiveFile(request));
}
