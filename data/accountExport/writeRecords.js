import {
  EXPORT_SECTIONS,
  omitInternalFields,
} from '@streamside/functions/domain/accountExport';

import {callFunction} from '../backend/callFunction';
import {listLiveRecords} from '../sync/listLiveRecords';

/** Resolves the section's records that hold a change which the server lacks, by ID. */
async function readQueuedRecords(store, section) {
  const collection = section === 'account' ? 'users' : section;
  const ids = store
    .listQueueEntries()
    .filter((entry) => entry.collection === collection)
    .map(({id}) => id);
  const records = ids.length > 0 ? await store.getRecords(collection, ids) : [];
  return new Map(records.map((record) => [record.id, record]));
}

/** Resolves `{section, queuedRecords, firstPage}` for every section, with one call. */
async function readSectionStarts({services, session}) {
  // The queue is read first, so that a record pushed meanwhile is in one of the two.
  const queuedRecordMaps = await Promise.all(
    EXPORT_SECTIONS.map((section) => readQueuedRecords(session.store, section)),
  );
  const firstPages = await callFunction(
    services.backend,
    'readFirstExportPages',
  );
  return EXPORT_SECTIONS.map((section, index) => ({
    section,
    queuedRecords: queuedRecordMaps[index],
    firstPage: firstPages[section],
  }));
}

function reportSection({onProgress}, section) {
  onProgress({
    stage: 'records',
    index: EXPORT_SECTIONS.indexOf(section),
    total: EXPORT_SECTIONS.length,
  });
}

/** Awaits `onRecords` for each page of the server's records, with this device's queued changes applied. */
async function readSection(
  request,
  {section, queuedRecords, firstPage},
  onRecords,
) {
  let page = firstPage;
  while (page) {
    reportSection(request, section);
    const {records, cursor} = page;
    await onRecords(
      records.map((record) => ({...record, ...queuedRecords.get(record.id)})),
    );
    records.forEach(({id}) => queuedRecords.delete(id));
    page =
      cursor &&
      (await callFunction(request.services.backend, 'readExportPage', {
        section,
        cursor,
      }));
  }
  await onRecords([...queuedRecords.values()]);
}

/** Writes `<name>.json`, an array of the records that `readRecords` passes to its callback. */
function writeJsonArray(archive, name, readRecords) {
  return archive.addEntry({path: `${name}.json`}, async (appendText) => {
    let separator = '\n';
    await appendText('[');
    await readRecords(async (records) => {
      if (records.length > 0) {
        const elements = records.map((record) =>
          JSON.stringify(omitInternalFields(record), null, 2),
        );
        await appendText(separator + elements.join(',\n'));
        separator = ',\n';
      }
    });
    await appendText('\n]\n');
  });
}

/** Writes one JSON file per section, and the device's drafts. Resolves the paths of the uploaded files. */
export async function writeRecords(archive, request) {
  const storagePaths = [];
  reportSection(request, EXPORT_SECTIONS[0]);
  for (const sectionStart of await readSectionStarts(request)) {
    const {section} = sectionStart;
    await writeJsonArray(archive, section, (appendRecords) =>
      readSection(request, sectionStart, (records) => {
        if (section === 'media') {
          storagePaths.push(...records.map(({storagePath}) => storagePath));
        }
        return appendRecords(records);
      }),
    );
  }
  const drafts = await listLiveRecords(request.session.store, 'drafts');
  await writeJsonArray(archive, 'drafts', (appendRecords) =>
    appendRecords(drafts),
  );
  return storagePaths;
}
