/** A form's changes, kept as a device draft until the server has them. */
import {deleteDraft} from '../drafts';
import {useRecords, useStoreMutation} from '../sync/storeHooks';

function getIdPrefix(collection) {
  return `editor-${collection}-`;
}

/** Queries `{itemId, fields, base}` records. `base` is the `{revision, fields}` that the changes started from. */
export function useUnsavedWork(collection) {
  return useRecords('drafts', {idPrefix: getIdPrefix(collection)});
}

/** Returns a mutation that stores `{fields, base}`, or deletes the record for null. */
export function useStoreUnsavedWork(collection, itemId) {
  const draftId = getIdPrefix(collection) + itemId;
  return useStoreMutation((store, work) =>
    work
      ? store.saveRecord('drafts', draftId, {...work, itemId})
      : deleteDraft(store, draftId),
  );
}
