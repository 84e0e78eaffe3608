import {
  isLiveRecord,
  isRecentlyDeleted,
} from '@streamside/functions/domain/records';
import {useMutation, useQuery} from '@tanstack/react-query';

import {useSession} from '../session/SessionContext';
import {listLiveRecords} from './listLiveRecords';
import {getRecordsQueryKey} from './queryInvalidation';

/**
 * Returns react-query options for reading the device's copy. `readData(store)`
 * runs again when a record of `collection` whose ID starts with `idPrefix`
 * changes. `key` names the query and lists the other values that it depends on.
 */
function createStoreQuery(
  session,
  {collection, idPrefix = '', key, readData, enabled = true, ...options},
) {
  const userId = session?.userId;
  return {
    queryKey: [...getRecordsQueryKey({userId, collection, idPrefix}), ...key],
    queryFn: () => readData(session.store),
    enabled: enabled && Boolean(session),
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
    // A failed local read is not recoverable in a page; the error boundary shows it.
    throwOnError: true,
    ...options,
  };
}

export function useStoreQuery(options) {
  return useQuery(createStoreQuery(useSession(), options));
}

/** Queries the undeleted records of `collection`. Unchanged records keep their identity. */
export function useRecords(collection, {idPrefix, ...options} = {}) {
  return useStoreQuery({
    collection,
    idPrefix,
    key: ['list'],
    readData: (store) => listLiveRecords(store, collection, idPrefix),
    structuralSharing: false,
    ...options,
  });
}

/** Queries the records of `collection` that can be restored, most recently deleted first. */
export function useRecentlyDeletedRecords(collection, options) {
  return useStoreQuery({
    collection,
    key: ['recentlyDeleted'],
    readData: async (store) =>
      (await store.listRecords(collection))
        .filter(isRecentlyDeleted)
        .sort((first, second) => second.deletedAt - first.deletedAt),
    ...options,
  });
}

/** Queries one record; `data` is null when it is absent or deleted. */
export function useRecord(collection, id, options) {
  return useStoreQuery({
    collection,
    idPrefix: id,
    key: ['record'],
    readData: async (store) => {
      const record = await store.getRecord(collection, id);
      return record && isLiveRecord(record) ? record : null;
    },
    enabled: Boolean(id),
    ...options,
  });
}

/** Returns a mutation that runs `writeData(store, variables)`. App shows its failure. */
export function useStoreMutation(writeData) {
  const {store} = useSession();
  return useMutation({
    mutationFn: (variables) => writeData(store, variables),
    meta: {isLocalWrite: true},
  });
}
