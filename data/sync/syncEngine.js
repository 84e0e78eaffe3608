import {listSchemas} from '@streamside/functions/domain/collections';
import {replaceEqualDeep} from '@tanstack/react-query';

import {createEmitter} from '../../logic/events/emitter';
import {MEMBERSHIP_COLLECTION, startGroupPullers} from './groupPullers';
import {startPuller} from './puller';
import {startPusher} from './pusher';

/** Starts pushing and pulling every synced collection. Never waits for the network. */
export async function startSync({store, remoteStore, network, tabCoordinator}) {
  const emitter = createEmitter();
  const pullerOptions = {store, remoteStore, onChange: emitter.emit};
  const pullers = new Map();
  for (const {name, scope} of listSchemas()) {
    if (scope !== 'device' && scope !== 'group') {
      pullers.set(
        name,
        await startPuller({...pullerOptions, collection: name}),
      );
    }
  }
  const groupPullers = await startGroupPullers(pullerOptions);
  const pusher = startPusher({
    store,
    remoteStore,
    network,
    tabCoordinator,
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

  /**
   * Returns `loading`, `failed` or `complete` for this device's first pull. For
   * a `group` collection, that is of `groupId`, or of every group without one.
   */
  function getFirstPullStatus(collection, groupId) {
    if (pullers.has(collection)) {
      return pullers.get(collection).getStatus();
    }
    if (groupId) {
      return groupPullers.getGroupStatus(collection, groupId);
    }
    const statuses = [
      getFirstPullStatus(MEMBERSHIP_COLLECTION),
      ...groupPullers.listStatuses(collection),
    ];
    return ['failed', 'loading', 'complete'].find((status) =>
      statuses.includes(status),
    );
  }

  return {
    subscribe: emitter.subscribe,
    listPendingEntries,

    /** Returns whether a record's push is held up, rather than merely under way. */
    isAwaitingRetry: (collection, id) =>
      store.isQueued(collection, id) &&
      (!network.getIsOnline() || Boolean(pusher.getFailure({collection, id}))),

    getFirstPullStatus,
    flushQueue: pusher.flushQueue,

    retryNow() {
      pusher.flushQueue();
      pullers.forEach((puller) => puller.retryIfFailed());
      groupPullers.retryIfFailed();
    },

    stop() {
      pusher.stop();
      pullers.forEach((puller) => puller.stop());
      groupPullers.stop();
      unsubscribeFromStore();
      unsubscribeFromNetwork();
    },
  };
}
