/** Unfinished work that exists only on this device. Sign-out warns of it. */
import {useRecord, useRecords} from './sync/storeHooks';

export function useDrafts() {
  return useRecords('drafts');
}

export function useDraft(draftId) {
  return useRecord('drafts', draftId);
}

export function deleteDraft(store, draftId) {
  return store.deleteRecord('drafts', draftId);
}
