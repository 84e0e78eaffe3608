/** Unfinished work that exists only on this device. Sign-out warns of it. */
import {useRecord, useRecords, useStoreMutation} from './sync/storeHooks';

export function useDrafts() {
  return useRecords('drafts');
}

export function useDraft(draftId) {
  return useRecord('drafts', draftId);
}

export function useSaveDraft(draftId) {
  return useStoreMutation((store, changes) =>
    store.saveRecord('drafts', draftId, changes),
  );
}

export function deleteDraft(store, draftId) {
  return store.deleteRecord('drafts', draftId);
}
