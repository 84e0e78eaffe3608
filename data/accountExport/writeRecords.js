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

/** Awaits `onRecords` for each page of the server's records, with this device's queued changes applied. */
async function readSection(
  {services, session, onProgress},
  section,
  onRecords,
) {
  const queuedRecords = await readQueuedRecords(session.store, section);
  let cursor = null;
  do {
    onProgress({
      stage: 'records',
      index: EXPORT_SECTIONS.indexOf(section),
      total: EXPORT_SECTIONS.length,
    });
    const page = await callFunction(services.backend, 'readExportPage', {
      section,
      cursor,
    });
    await onRecords(
      page.records.map((record) => ({
        ...record,
        ...queuedRecords.get(record.id),
      })),
    );
    page.records.forEach(({id}) => queuedRecords.delete(id));
    cursor = page.cursor;
  } while (cursor);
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
  for (const section of EXPORT_SECTIONS) {
    await writeJsonArray(archive, section, (appendRecords) =>
      readSection(request, section, (records) => {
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
