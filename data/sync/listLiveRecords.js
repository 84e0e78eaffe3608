import {isLiveRecord} from '@streamside/functions/domain/records';

/** Resolves the undeleted records of `collection`, as `store.listRecords` returns them. */
export async function listLiveRecords(store, collection, idPrefix) {
  return (await store.listRecords(collection, idPrefix)).filter(isLiveRecord);
}
