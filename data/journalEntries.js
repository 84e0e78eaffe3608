/** A listed entry lacks `bodyHtml`; `readEntries` and `useEntry` include it. */
import {extendLineage} from '@streamside/functions/domain/lineage';
import {isLiveRecord} from '@streamside/functions/domain/records';

import {buildNewEntry, buildTextFields} from '../logic/journal/entries';
import {appendText} from '../logic/journal/insertion';
import {sortNewestFirst} from '../logic/journal/timeline';
import {createRecordId} from './sync/recordId';
import {
  useRecentlyDeletedRecords,
  useRecords,
  useStoreQuery,
} from './sync/storeHooks';
import {useFlushedMutation} from './useFlushedMutation';

export function readEntries(store, entryIds) {
  return store.getRecords('journalEntries', entryIds);
}

/** Creates an entry from plain `text`. */
export function createEntry(store, {text, date, createdAt}) {
  const fields = buildNewEntry({date, createdAt, html: appendText('', text)});
  return store.saveRecord('journalEntries', createRecordId(), fields);
}

/** Appends plain `text`. Rejects with a RangeError if the entry would become too long. */
export function appendToEntry(store, {entryId, text}) {
  return store.updateRecord('journalEntries', entryId, (entry) => {
    if (!entry.versions || !isLiveRecord(entry)) {
      throw new Error(
        `entryId must name an undeleted entry, received ${entryId}`,
      );
    }
    return buildTextFields(
      appendText(entry.bodyHtml, text),
      extendLineage(entry),
    );
  });
}

/** Queries the undeleted entries, newest first. */
export function useEntries(options) {
  return useRecords('journalEntries', {select: sortNewestFirst, ...options});
}

export function useRecentlyDeletedEntries(options) {
  return useRecentlyDeletedRecords('journalEntries', options);
}

/** Queries one entry, which may be recently deleted; `data` is null when it is absent or cleared. */
export function useEntry(entryId) {
  return useStoreQuery({
    collection: 'journalEntries',
    idPrefix: entryId,
    key: ['entry'],
    async readData(store) {
      const entry = await store.getRecord('journalEntries', entryId);
      return entry?.clearedAt ? null : entry;
    },
    enabled: Boolean(entryId),
    // An editor must not start from a cached text that has since changed.
    gcTime: 0,
  });
}

/** Returns a mutation whose variable is the entry's ID. */
export function useDeleteEntry() {
  return useFlushedMutation((store, entryId) =>
    store.deleteRecord('journalEntries', entryId),
  );
}

/** Returns a mutation whose variable is the entry's ID. */
export function useRestoreEntry() {
  return useFlushedMutation((store, entryId) =>
    store.restoreRecord('journalEntries', entryId),
  );
}
