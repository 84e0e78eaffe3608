/** A listed entry lacks `bodyHtml`; `readEntries` and `useEntry` include it. */
import {extendLineage} from '@streamside/functions/domain/lineage';
import {isLiveRecord} from '@streamside/functions/domain/records';

import {buildNewEntry, buildTextFields} from '../logic/journal/entries';
import {appendText} from '../logic/journal/insertion';
import {sortNewestFirst} from '../logic/journal/timeline';
import {useSession} from './session/SessionContext';
import {listLiveRecords} from './sync/listLiveRecords';
import {createRecordId} from './sync/recordId';
import {
  useRecentlyDeletedRecords,
  useRecords,
  useStoreMutation,
  useStoreQuery,
} from './sync/storeHooks';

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

/** Swaps the entry's text with `revision`: with an empty lineage, the replaced text becomes a revision. */
export async function restoreRevision(store, {id, recordId, bodyHtml}) {
  await store.saveRecord(
    'journalEntries',
    recordId,
    buildTextFields(bodyHtml, {}),
  );
  await store.deleteRecord('journalRevisions', id);
}

/** Resolves with the entry's earlier versions, newest first. */
export async function readRevisions(store, entryId) {
  const revisions = await listLiveRecords(
    store,
    'journalRevisions',
    `${entryId}_`,
  );
  const ids = revisions
    .sort((first, second) => second.writtenAt - first.writtenAt)
    .map(({id}) => id);
  return store.getRecords('journalRevisions', ids);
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

export function useRevisions(entryId) {
  return useStoreQuery({
    collection: 'journalRevisions',
    idPrefix: `${entryId}_`,
    key: ['revisions'],
    readData: (store) => readRevisions(store, entryId),
  });
}

/** Returns a mutation whose change is pushed without the delay that batches typing. */
function useFlushedMutation(writeData) {
  const {sync} = useSession();
  return useStoreMutation(async (store, variables) => {
    await writeData(store, variables);
    sync.flushQueue();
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

/** Returns a mutation whose variable is the revision. */
export function useRestoreRevision() {
  return useFlushedMutation(restoreRevision);
}

/** Returns a mutation whose variable is the revision. */
export function useDeleteRevision() {
  return useStoreMutation((store, {id}) =>
    store.deleteRecord('journalRevisions', id),
  );
}
