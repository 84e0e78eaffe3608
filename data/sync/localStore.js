import {getSchema} from '@streamside/functions/domain/collections';
import {
  applyChanges,
  hasNewerFields,
  mergeRecords,
} from '@streamside/functions/domain/records';
import {Mutex} from 'async-mutex';

import {createEmitter} from '../../logic/events/emitter';
import {createRecordStorage} from './recordStorage';
import {upgradeStorage} from './storageUpgrades';

function getQueueKey(collection, id) {
  return `queue/${collection}/${id}`;
}

function parseQueueKey(key) {
  const [, collection, id] = key.split('/');
  return {collection, id};
}

/**
 * Opens one account's copy of its records, with the queue of records that hold
 * a change which the server lacks. Reads include deleted records. Listeners
 * receive `{collection, ids}` after a change is on disk.
 */
export async function openLocalStore({storage, clock}) {
  await upgradeStorage(storage);
  const [deviceId, storedKeys] = await Promise.all([
    storage.getItem('deviceId'),
    storage.getAllKeys(),
  ]);
  const recordStorage = createRecordStorage(storage, storedKeys);
  const queueKeys = new Set(
    storedKeys.filter((key) => key.startsWith('queue/')),
  );
  const emitter = createEmitter();
  const mutex = new Mutex();
  let sequence = 0;
  let isClosed = false;

  function runExclusive(operation) {
    return mutex.runExclusive(() => {
      if (isClosed) {
        throw new Error('The local store is closed');
      }
      return operation();
    });
  }

  /**
   * Applies `getChanges(record)` to the stored record, which is `{id}` when
   * there is none. The record and its queue entry are one atomic write.
   */
  function updateRecord(collection, id, getChanges) {
    return runExclusive(async () => {
      const [record = {id}] = await recordStorage.readRecords(collection, [id]);
      const updatedRecord = applyChanges({
        collection,
        record,
        changes: getChanges(record),
        stamp: {time: clock.getNow(), deviceId, sequence: sequence++},
      });
      if (updatedRecord === record) {
        return record;
      }
      const isSynced = getSchema(collection).scope !== 'device';
      const queueEntries = isSynced ? {[getQueueKey(collection, id)]: '1'} : {};
      await recordStorage.writeRecords(
        collection,
        [updatedRecord],
        queueEntries,
      );
      Object.keys(queueEntries).forEach((key) => queueKeys.add(key));
      emitter.emit({collection, ids: [id]});
      return updatedRecord;
    });
  }

  /** Saves `changes`. A map field's value lists only the keys that change. */
  function saveRecord(collection, id, changes) {
    return updateRecord(collection, id, () => changes);
  }

  /** A synced record keeps its content for restoring; a device record does not. */
  function deleteRecord(collection, id) {
    const now = clock.getNow();
    if (getSchema(collection).scope !== 'device') {
      return saveRecord(collection, id, {deletedAt: now});
    }
    return runExclusive(async () => {
      await recordStorage.writeRecords(collection, [{id, clearedAt: now}]);
      emitter.emit({collection, ids: [id]});
    });
  }

  /** Merges the server's copies, then dequeues the records that it has in full. */
  function mergeRemoteRecords(collection, remoteRecords) {
    return runExclusive(async () => {
      const ids = remoteRecords.map(({id}) => id);
      const localRecords = await recordStorage.readRecords(collection, ids);
      const changedRecords = [];
      const acknowledgedKeys = [];
      remoteRecords.forEach((remote, index) => {
        const local = localRecords[index];
        const merged = local ? mergeRecords(local, remote) : remote;
        const queueKey = getQueueKey(collection, remote.id);
        if (merged !== local) {
          changedRecords.push(merged);
        }
        if (queueKeys.has(queueKey) && !hasNewerFields(merged, remote)) {
          acknowledgedKeys.push(queueKey);
        }
      });

      if (changedRecords.length > 0) {
        await recordStorage.writeRecords(collection, changedRecords);
        emitter.emit({collection, ids: changedRecords.map(({id}) => id)});
      }
      if (acknowledgedKeys.length > 0) {
        await storage.removeMany(acknowledgedKeys);
        acknowledgedKeys.forEach((key) => queueKeys.delete(key));
        emitter.emit({collection, ids: []});
      }
    });
  }

  return {
    subscribe: emitter.subscribe,
    getRecord: (collection, id) =>
      runExclusive(async () => {
        const [record] = await recordStorage.readRecords(collection, [id]);
        return record ?? null;
      }),
    listRecords: (collection, idPrefix = '') =>
      runExclusive(() =>
        recordStorage.readRecordsByPrefix(collection, idPrefix),
      ),
    updateRecord,
    saveRecord,
    deleteRecord,
    restoreRecord: (collection, id) =>
      saveRecord(collection, id, {deletedAt: null}),
    mergeRemoteRecords,
    listQueueEntries: () => [...queueKeys].map(parseQueueKey),
    isQueued: (collection, id) => queueKeys.has(getQueueKey(collection, id)),
    getCursor: (collection) =>
      runExclusive(async () =>
        JSON.parse(await storage.getItem(`cursor/${collection}`)),
      ),
    setCursor: (collection, cursor) =>
      runExclusive(async () => {
        await storage.setItem(`cursor/${collection}`, JSON.stringify(cursor));
      }),
    /** Resolves once earlier operations have finished; later ones reject. */
    close: () =>
      mutex.runExclusive(() => {
        isClosed = true;
      }),
  };
}
