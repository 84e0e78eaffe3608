import {createSearchDocument} from '../logic/journal/search';
import {sortNewestFirst} from '../logic/journal/timeline';
import {readEntries} from './journalEntries';
import {listLiveRecords} from './sync/listLiveRecords';
import {useStoreQuery} from './sync/storeHooks';

/** The interface can respond between two batches. */
const BATCH_SIZE = 100;

// A listed entry keeps its identity until it changes, so each body is parsed once.
const documentsByEntry = new WeakMap();

async function readSearchDocuments(store) {
  const records = await listLiveRecords(store, 'journalEntries');
  const entries = sortNewestFirst(records);
  const unreadEntries = entries.filter((entry) => !documentsByEntry.has(entry));
  for (let offset = 0; offset < unreadEntries.length; offset += BATCH_SIZE) {
    const batch = unreadEntries.slice(offset, offset + BATCH_SIZE);
    const wholeEntries = await readEntries(
      store,
      batch.map(({id}) => id),
    );
    batch.forEach((entry, index) => {
      // A pull can clear an entry after it was listed.
      const {bodyHtml = ''} = wholeEntries[index];
      documentsByEntry.set(entry, createSearchDocument({...entry, bodyHtml}));
    });
  }
  return entries.map((entry) => documentsByEntry.get(entry));
}

/** Queries the documents for `searchEntries`, newest first. It reads every entry's body. */
export function useSearchDocuments(options) {
  return useStoreQuery({
    collection: 'journalEntries',
    key: ['searchDocuments'],
    readData: readSearchDocuments,
    structuralSharing: false,
    ...options,
  });
}
