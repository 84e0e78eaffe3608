import {listSchemas} from '@streamside/functions/domain/collections';
import {replaceEqualDeep} from '@tanstack/react-query';

import {createEmitter} from '../../logic/events/emitter';
import {startPuller} from './puller';
import {startPusher} from './pusher';

/** Starts pushing and pulling every synced collection. Never waits for the network. */
export async function startSync({store, remoteStore, network, clock}) {
  const emitter = createEmitter();
  const pullers = new Map();
  for (const {name, scope} of listSchemas()) {
    if (scope !== 'device') {
      const options = {collection: name, store, remoteStore, clock};
      pullers.set(
        name,
        await startPuller({...options, onChange: emitter.emit}),
      );
    }
  }
  const pusher = startPusher({
    store,
    remoteStore,
    network,
    onFailure: emitter.emit,
  });
  const unsubscribeFromStore = store.subscribe(emitter.emit);
  const unsubscribeFromNetwork = network.subscribe(emitter.emit);
  let pendingEntries = [];

  /**
   * Returns `{collection, id, isRefused}` for each record that the server lacks.
   * An unchanged list keeps its identity.
   */
  function listPendingEntries() {
    const entries = store.listQueueEntries().map((entry) => ({
      ...entry,
      isRefused: Boolean(pusher.getFailure(entry)?.isRefused),
    }));
    pendingEntries = replaceEqualDeep(pendingEntries, entries);
    return pendingEntries;
  }

  return {
    subscribe: emitter.subscribe,
    listPendingEntries,

    /** Returns whether a record's push is held up, rather than merely under way. */
    isAwaitingRetry: (collection, id) =>
      store.isQueued(collection, id) &&
      (!network.getIsOnline() || Boolean(pusher.getFailure({collection, id}))),

    /** Returns `loading`, `failed` or `complete` for this device's first pull. */
    getFirstPullStatus: (collection) => pullers.get(collection).getStatus(),

    flushQueue: pusher.flushQueue,

    retryNow() {
      pusher.flushQueue();
      pullers.forEach((puller) => puller.retryIfFailed());
    },

    stop() {
      pusher.stop();
      pullers.forEach((puller) => puller.stop());
      unsubscribeFromStore();
      unsubscribeFromNetwork();
    },
  };
}
