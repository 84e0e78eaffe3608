import {isLiveRecord} from '@streamside/functions/domain/records';
import {Mutex} from 'async-mutex';

import {buildBook} from '../logic/journalExport/book';
import {renderBookHtml} from '../logic/journalExport/bookHtml';
import {getPhotoDimension, PAGE} from '../logic/journalExport/pageLayout';
import {listPhotoAttachments} from '../logic/journalExport/selection';
import {readEntries} from './journalEntries';
import {throwIfAborted} from './throwIfAborted';

/** Relative to the cache, which sign-out empties. */
const OUTPUT_DIRECTORY = 'exports/';
const BATCH_SIZE = 100;
const DOCX_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

// The phone converts one PDF at a time, and a cancelled conversion still runs to its end.
const exportMutex = new Mutex();

async function readLiveEntries({store, entryIds, signal, onProgress}) {
  const entries = [];
  for (let index = 0; index < entryIds.length; index += BATCH_SIZE) {
    throwIfAborted(signal);
    onProgress({stage: 'entries', index, total: entryIds.length});
    entries.push(
      ...(await readEntries(store, entryIds.slice(index, index + BATCH_SIZE))),
    );
  }
  // A pull can delete an entry after it was selected.
  return entries.filter(isLiveRecord);
}

async function readPhotos(entries, {readPhoto, signal, onProgress}) {
  const attachments = listPhotoAttachments(entries);
  const maxDimension = getPhotoDimension(attachments.length);
  const photosByPath = new Map();
  let missingPhotoCount = 0;
  for (const [index, attachment] of attachments.entries()) {
    throwIfAborted(signal);
    onProgress({stage: 'photos', index, total: attachments.length});
    try {
      photosByPath.set(
        attachment.storagePath,
        await readPhoto(attachment, maxDimension),
      );
    } catch {
      missingPhotoCount += 1;
    }
  }
  return {photosByPath, missingPhotoCount};
}

async function createPdfFile({book, name, colors, services}) {
  const fonts = await services.bookFonts.readFonts();
  return services.pdf.createFile({
    html: renderBookHtml({book, fonts, colors}),
    page: PAGE,
    directory: OUTPUT_DIRECTORY,
    name,
  });
}

async function createDocxFile({book, name, colors, services: {files}}) {
  const {renderBookDocx} = require('../logic/journalExport/bookDocx');
  const uri = await files.writeTemporaryFile({
    name: OUTPUT_DIRECTORY + name,
    base64: await renderBookDocx({book, colors}),
    contentType: DOCX_CONTENT_TYPE,
  });
  return {
    action: 'share',
    open: () => files.shareFile({uri, name, contentType: DOCX_CONTENT_TYPE}),
    remove: () => files.removeTemporaryFile(uri),
  };
}

const FILE_CREATORS = {pdf: createPdfFile, docx: createDocxFile};

async function writeBook(book, {format, colors, services, signal}) {
  throwIfAborted(signal);
  // A file remains there if the process ended before its removal.
  await services.files.cache.removePath(OUTPUT_DIRECTORY);
  const name = `${book.baseName}.${format}`;
  const file = await FILE_CREATORS[format]({book, name, colors, services});
  if (signal.aborted) {
    await file.remove();
  }
  throwIfAborted(signal);
  signal.addEventListener('abort', () =>
    file.remove().catch(services.crashReporter.recordError),
  );
  return {name, action: file.action, open: file.open};
}

/**
 * Exports `request.entryIds` and resolves `{file, period, entryCount, missingPhotoCount}`.
 * Aborting `request.signal` rejects a running export, and removes the file of a finished one.
 */
export async function exportJournal(request) {
  const {author, formatDate, signal, onProgress} = request;
  const entries = await readLiveEntries(request);
  const {photosByPath, missingPhotoCount} = await readPhotos(entries, request);
  throwIfAborted(signal);
  onProgress({stage: 'file', index: 0, total: 1});
  const book = buildBook({entries, photosByPath, author, formatDate});
  const file = await exportMutex.runExclusive(() => writeBook(book, request));
  return {
    file,
    period: book.period,
    entryCount: entries.length,
    missingPhotoCount,
  };
}
