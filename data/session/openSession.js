import {singleTabCoordinator} from '../../services/singleTabCoordinator';
import {startAttachmentCleanup} from '../media/attachmentCleanup';
import {STORE_LOCK} from '../sync/localStore';
import {invalidateQueriesOnChange} from '../sync/queryInvalidation';
import {createRemoteStore} from '../sync/remoteStore';
import {startSync} from '../sync/syncEngine';
import {
  closeAccountStore,
  openAccountStorage,
  openAccountStore,
} from './accountStore';

/** Opens the local store of `account` (`{userId, email}`) and starts its sync. */
export async function openSession({account, services, queryClient}) {
  const {userId} = account;
  const {backend, network, tabCoordinator = singleTabCoordinator} = services;
  const storage = openAccountStorage(services, userId);
  const store = await openAccountStore(services, userId);
  const mediaStore = await services.openMediaStore({userId, storage, services});
  const stopAttachmentCleanup = startAttachmentCleanup({
    userId,
    store,
    mediaStore,
    onError: services.crashReporter.recordError,
  });
  const remoteStore = createRemoteStore({...backend, userId});
  const stopInvalidation = invalidateQueriesOnChange({
    store,
    userId,
    queryClient,
  });
  const sync = await startSync({
    store,
    remoteStore,
    network,
    tabCoordinator,
  });

  return {
    ...account,
    store,
    sync,
    mediaStore,
    async close() {
      sync.stop();
      stopInvalidation();
      stopAttachmentCleanup();
      mediaStore.close();
      await closeAccountStore(services, store);
    },
    deleteLocalData: () =>
      Promise.all([
        tabCoordinator.runExclusive(STORE_LOCK, () => storage.clear()),
        mediaStore.removeLocalCopies(),
      ]),
  };
}
