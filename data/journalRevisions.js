import {buildTextFields} from '../logic/journal/entries';
import {listLiveRecords} from './sync/listLiveRecords';
import {useStoreMutation, useStoreQuery} from './sync/storeHooks';
import {useFlushedMutation} from './useFlushedMutation';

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

export function useRevisions(entryId) {
  return useStoreQuery({
    collection: 'journalRevisions',
    idPrefix: `${entryId}_`,
    key: ['revisions'],
    readData: (store) => readRevisions(store, entryId),
  });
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
