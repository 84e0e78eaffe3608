import {Mutex} from 'async-mutex';

import {renderBookHtml} from '../logic/journalExport/bookHtml';
import {PAGE} from '../logic/journalExport/pageLayout';
import {throwIfAborted} from './throwIfAborted';

/** Relative to the cache, which sign-out empties. */
const OUTPUT_DIRECTORY = 'exports/';
export const CONTENT_TYPES = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
};

// The phone converts one PDF at a time, and a cancelled conversion still runs to its end.
const fileMutex = new Mutex();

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
  const contentType = CONTENT_TYPES.docx;
  const uri = await files.writeTemporaryFile({
    name: OUTPUT_DIRECTORY + name,
    base64: await renderBookDocx({book, colors}),
    contentType,
  });
  return {
    action: 'share',
    uri,
    open: () => files.shareFile({uri, name, contentType}),
    remove: () => files.removeTemporaryFile(uri),
  };
}

const FILE_CREATORS = {pdf: createPdfFile, docx: createDocxFile};

/** Removes the files that remain if the process ended during an earlier export. */
export function removeExportFiles({files}) {
  return fileMutex.runExclusive(() => files.cache.removePath(OUTPUT_DIRECTORY));
}

/** Resolves `{name, uri, action, open}`. Aborting `signal` removes the file. */
export function writeBookFile(book, {format, colors, services, signal}) {
  return fileMutex.runExclusive(async () => {
    throwIfAborted(signal);
    const name = `${book.baseName}.${format}`;
    const {remove, ...file} = await FILE_CREATORS[format]({
      book,
      name,
      colors,
      services,
    });
    if (signal.aborted) {
      await remove();
    }
    throwIfAborted(signal);
    signal.addEventListener('abort', () =>
      remove().catch(services.crashReporter.recordError),
    );
    return {...file, name};
  });
}
