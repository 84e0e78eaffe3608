import {isLiveRecord} from '@streamside/functions/domain/records';

import {sortNewestFirst} from '../logic/journal/timeline';
import {buildBook} from '../logic/journalExport/book';
import {getPhotoDimension} from '../logic/journalExport/pageLayout';
import {listPhotoAttachments} from '../logic/journalExport/selection';
import {
  addEntry,
  canAddEntry,
  createVolume,
  VOLUME_LIMITS,
} from '../logic/journalExport/volumes';
import {readEntries} from './journalEntries';
import {
  CONTENT_TYPES,
  removeExportFiles,
  writeBookFile,
} from './journalExportFile';
import {throwIfAborted} from './throwIfAborted';

const BATCH_SIZE = 100;

/** Returns a reader of the photos of `entries`, one entry at a time, that counts the unreadable ones. */
function createPhotoReader({entries, readPhoto, reportProgress}) {
  const total = listPhotoAttachments(entries).length;
  const maxDimension = getPhotoDimension(
    Math.min(total, VOLUME_LIMITS.photoCount),
  );
  let number = 0;
  let missingCount = 0;

  async function readEntryPhotos(entry) {
    const photosByPath = new Map();
    for (const attachment of listPhotoAttachments([entry])) {
      number += 1;
      reportProgress({stage: 'photos', number, total});
      try {
        photosByPath.set(
          attachment.storagePath,
          await readPhoto(attachment, maxDimension),
        );
      } catch {
        missingCount += 1;
      }
    }
    return photosByPath;
  }

  return {readEntryPhotos, getMissingCount: () => missingCount};
}

/**
 * Exports `request.entries`, which may lack their bodies, oldest first and with one
 * volume in memory at a time. Resolves `{volumes, missingPhotoCount, shareVolumes}`; a
 * volume is `{name, period, entryCount, action, open}`. Aborting `request.signal`
 * rejects a running export, and removes the files.
 */
export async function exportJournal(request) {
  const {store, services, format, author, formatDate, signal} = request;
  const entryIds = sortNewestFirst(request.entries)
    .reverse()
    .map(({id}) => id);
  const volumes = [];
  let volume = createVolume();
  let addedCount = 0;

  function reportProgress(progress) {
    throwIfAborted(signal);
    request.onProgress({...progress, fraction: addedCount / entryIds.length});
  }

  async function writeVolume({isLast}) {
    const number = volumes.length + 1;
    const volumeNumber = isLast && number === 1 ? undefined : number;
    reportProgress({stage: volumeNumber ? 'volume' : 'file', number});
    const book = buildBook({...volume, volumeNumber, author, formatDate});
    const file = await writeBookFile(book, request);
    volumes.push({
      ...file,
      period: book.period,
      entryCount: volume.entries.length,
    });
    volume = createVolume();
  }

  const photoReader = createPhotoReader({...request, reportProgress});
  reportProgress({stage: 'entries'});
  await removeExportFiles(services);
  for (let offset = 0; offset < entryIds.length; offset += BATCH_SIZE) {
    reportProgress({stage: 'entries'});
    const entries = await readEntries(
      store,
      entryIds.slice(offset, offset + BATCH_SIZE),
    );
    // A pull can delete an entry after it was selected.
    for (const entry of entries.filter(isLiveRecord)) {
      const photosByPath = await photoReader.readEntryPhotos(entry);
      if (!canAddEntry(volume, {entry, photosByPath})) {
        await writeVolume({isLast: false});
      }
      addEntry(volume, {entry, photosByPath});
      addedCount += 1;
    }
  }
  await writeVolume({isLast: true});

  return {
    volumes,
    missingPhotoCount: photoReader.getMissingCount(),
    shareVolumes: () =>
      services.files.shareFiles({
        files: volumes,
        contentType: CONTENT_TYPES[format],
      }),
  };
}
