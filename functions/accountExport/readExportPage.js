import {FieldPath, Timestamp} from 'firebase-admin/firestore';

import {EXPORT_SECTIONS, omitInternalFields} from '../domain/accountExport.js';
import {EXPORT_SOURCES} from './exportSources.js';

export const MAX_PAGE_DOCUMENT_COUNT = 2000;
/** In UTF-16 code units. It keeps a page of long journal entries within a response's size limit. */
export const MAX_PAGE_JSON_LENGTH = 2_000_000;
/** One response holds the first page of every section, so those pages are smaller. */
export const FIRST_PAGE_LIMITS = {
  maxDocumentCount: 500,
  maxJsonLength: 200_000,
};

function createRecord(id, fields) {
  const entries = Object.entries(omitInternalFields(fields)).map(
    ([field, value]) => [
      field,
      value instanceof Timestamp ? value.toMillis() : value,
    ],
  );
  return {id, ...Object.fromEntries(entries)};
}

async function readPage(request, {maxDocumentCount, maxJsonLength}) {
  const {firestore, input} = request;
  const {getQuery, selectFields = (snapshot) => snapshot.data()} =
    EXPORT_SOURCES[input.section];
  const firstPage = getQuery(request).limit(maxDocumentCount);
  const page = input.cursor
    ? firstPage
        .orderBy(FieldPath.documentId())
        .startAfter(firestore.doc(input.cursor))
    : firstPage;
  const records = [];
  let documentCount = 0;
  let jsonLength = 0;

  for await (const snapshot of page.stream()) {
    documentCount += 1;
    if (!snapshot.get('clearedAt')) {
      const record = createRecord(snapshot.id, selectFields(snapshot, request));
      records.push(record);
      jsonLength += JSON.stringify(record).length;
    }
    if (documentCount === maxDocumentCount || jsonLength >= maxJsonLength) {
      return {records, cursor: snapshot.ref.path};
    }
  }
  return {records, cursor: null};
}

/** Resolves `{records, cursor}` of the caller's `input.section`. `cursor` is null on the last page. */
export function readExportPage(request) {
  return readPage(request, {
    maxDocumentCount: MAX_PAGE_DOCUMENT_COUNT,
    maxJsonLength: MAX_PAGE_JSON_LENGTH,
  });
}

/** Resolves the first `{records, cursor}` of every section, by section. `readExportPage` continues from a `cursor`. */
export async function readFirstExportPages(request) {
  const entries = await Promise.all(
    EXPORT_SECTIONS.map(async (section) => [
      section,
      await readPage(
        {...request, input: {section, cursor: null}},
        FIRST_PAGE_LIMITS,
      ),
    ]),
  );
  return Object.fromEntries(entries);
}
