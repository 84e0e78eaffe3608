import {useSyncExternalStore} from 'react';

import {useSession} from '../session/SessionContext';

/** Returns `{collection, id, isRefused}` for each record that the server lacks. */
export function usePendingEntries() {
  const {sync} = useSession();
  return useSyncExternalStore(sync.subscribe, sync.listPendingEntries);
}

/** Returns whether a record should carry the pending marker. */
export function useIsAwaitingRetry(collection, id) {
  const {sync} = useSession();
  return useSyncExternalStore(sync.subscribe, () =>
    sync.isAwaitingRetry(collection, id),
  );
}

/**
 * Returns `loading`, `failed` or `complete`. Until the first pull is complete,
 * an empty collection on this device does not mean an empty account.
 * `groupId` narrows a `group` collection to one group.
 */
export function useFirstPullStatus(collection, groupId) {
  const {sync} = useSession();
  return useSyncExternalStore(sync.subscribe, () =>
    sync.getFirstPullStatus(collection, groupId),
  );
}
