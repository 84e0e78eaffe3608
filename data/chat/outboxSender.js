import {listStoragePaths} from '@streamside/functions/domain/media';
import {Mutex} from 'async-mutex';

import {
  deleteOutboxEntry,
  listOutboxEntries,
  OUTBOX_PREFIX,
  setOutboxStatus,
} from './outbox';

/**
 * While online, calls `sendEntry` for one `sending` entry at a time, oldest first.
 * An entry waits for its attachment's upload without blocking the others.
 * Returns the function that stops it.
 */
export function startOutboxSender({
  store,
  mediaStore,
  network,
  sendEntry,
  onError,
}) {
  const mutex = new Mutex();
  let isStopped = false;

  function isReady({status, message: {attachment}}) {
    const storagePaths = attachment ? listStoragePaths(attachment) : [];
    return (
      status === 'sending' && mediaStore.listUploads(storagePaths).length === 0
    );
  }

  /** Either outcome changes the outbox, which requests the next send. */
  async function sendNextEntry() {
    const entry = (await listOutboxEntries(store)).find(isReady);
    if (entry && !isStopped && network.getIsOnline()) {
      await sendEntry(entry).then(
        () => deleteOutboxEntry(store, entry.message.id),
        () => setOutboxStatus(store, entry.message.id, 'failed'),
      );
    }
  }

  function requestSend() {
    // The store rejects once the session has closed it.
    mutex
      .runExclusive(sendNextEntry)
      .catch((error) => isStopped || onError(error));
  }

  const unsubscribers = [
    store.subscribe(({ids}) => {
      if (ids.some((id) => id.startsWith(OUTBOX_PREFIX))) {
        requestSend();
      }
    }),
    mediaStore.subscribe(requestSend),
    network.subscribe(requestSend),
  ];
  requestSend();

  return () => {
    isStopped = true;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
