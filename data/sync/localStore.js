import {getSchema} from '@streamside/functions/domain/collections';
import {
  applyChanges,
  hasNewerFields,
  mergeRecords,
} from '@streamside/functions/domain/records';
import {createRevision} from '@streamside/functions/domain/revisions';
import {Mutex} from 'async-mutex';

import {createEmitter} from '../../logic/events/emitter';
import {singleTabCoordinator} from '../../services/singleTabCoordinator';
import {createBatchedReads} from './batchedReads';
import {getGroupIdPrefix} from './recordId';
import {createRecordStorage} from './recordStorage';
import {upgradeStorage} from './storageUpgrades';

/** The lock that a tab holds while it uses an account's storage. */
export const STORE_LOCK = 'localStore';
const CHANGE_TOPIC = 'localStore';

function getQueueKey(collection, id) {
  return `queue/${collection}/${id}`;
}

function getCursorKey(collection, groupId) {
  return groupId ? `cursor/${collection}/${groupId}` : `cursor/${collection}`;
}

function parseQueueKey(key) {
  const [, collection, id] = key.split('/');
  return {collection, id};
}

/**
 * Opens one account's copy of its records, with the queue of records that hold
 * a change which the server lacks. Reads include deleted records. Listeners
 * receive `{collection, ids}` after a change from any tab is on disk.
 */
export async function openLocalStore({
  storage,
  clock,
  tabCoordinator = singleTabCoordinator,
}) {
  const emitter = createEmitter();
  const mutex = new Mutex();
  let recordStorage;
  let queueKeys;
  let sequence = 0;
  let isCacheStale = false;
  let isClosed = false;

  async function resetCache() {
    const storedKeys = await storage.getAllKeys();
    recordStorage = createRecordStorage(storage, storedKeys);
    queueKeys = new Set(storedKeys.filter((key) => key.startsWith('queue/')));
  }

  const deviceId = await tabCoordinator.runExclusive(STORE_LOCK, async () => {
    await upgradeStorage(storage);
    await tabCoordinator.claimStorage(storage);
    await resetCache();
    return storage.getItem('deviceId');
  });
  // Tabs edit concurrently, so each is its own device in a text's lineage.
  const tabIndex = await tabCoordinator.getTabIndex();
  const writerId = tabIndex === 0 ? deviceId : `${deviceId}${tabIndex}`;

  async function refreshCache() {
    isCacheStale = (await tabCoordinator.claimStorage(storage)) || isCacheStale;
    if (isCacheStale) {
      // A sign-out in another tab clears the storage, which must stay empty.
      isClosed = (await storage.getItem('deviceId')) !== deviceId;
      await resetCache();
      isCacheStale = false;
    }
  }

  function assertOpen() {
    if (isClosed) {
      throw new Error('The local store is closed');
    }
  }

  // The rows of a list each read a record, and a lock costs a storage read in a browser.
  const batchedReads = createBatchedReads({
    runExclusive,
    readRecords: (collection, ids) =>
      recordStorage.readRecords(collection, ids),
  });

  function runExclusive(operation) {
    batchedReads.closeBatch();
    return mutex.runExclusive(() => {
      assertOpen();
      return tabCoordinator.runExclusive(STORE_LOCK, async () => {
        await refreshCache();
        assertOpen();
        return operation();
      });
    });
  }

  function emitChange(change) {
    emitter.emit(change);
    tabCoordinator.publish(CHANGE_TOPIC, change);
  }

  const unsubscribeFromTabs = tabCoordinator.subscribe(CHANGE_TOPIC, (change) =>
    // After a failed refresh, the listeners' own reads report the error.
    runExclusive(() => emitter.emit(change)).catch(
      () => isClosed || emitter.emit(change),
    ),
  );

  /** Saves `writes` and queues `queuedWrites`, lists of `{collection, record}`, atomically. */
  async function commitWrites(writes, queuedWrites = []) {
    const keys = queuedWrites.map(({collection, record}) =>
      getQueueKey(collection, record.id),
    );
    await recordStorage.writeRecords(
      writes,
      Object.fromEntries(keys.map((key) => [key, '1'])),
    );
    keys.forEach((key) => queueKeys.add(key));
    for (const collection of new Set(writes.map((write) => write.collection))) {
      const ids = writes
        .filter((write) => write.collection === collection)
        .map(({record}) => record.id);
      emitChange({collection, ids});
    }
  }

  /**
   * Applies `getChanges(record)` to the stored record, which is `{id}` when
   * there is none. The record, any revision and their queue entries are one
   * atomic write.
   */
  function updateRecord(collection, id, getChanges) {
    return runExclusive(async () => {
      const [record = {id}] = await recordStorage.readRecords(collection, [id]);
      const updatedRecord = applyChanges({
        collection,
        record,
        changes: getChanges(record),
        stamp: {time: clock.getNow(), deviceId: writerId, sequence: sequence++},
      });
      if (updatedRecord === record) {
        return record;
      }
      const isSynced = getSchema(collection).scope !== 'device';
      const revision = createRevision({
        collection,
        record,
        replacement: updatedRecord,
      });
      const writes = [{collection, record: updatedRecord}, revision].filter(
        Boolean,
      );
      await commitWrites(writes, isSynced ? writes : []);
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
    return runExclusive(() =>
      commitWrites([{collection, record: {id, clearedAt: now}}]),
    );
  }

  /** A pull repeats the records near its cursor; this avoids reading their details. */
  async function omitMergedRecords(collection, remoteRecords) {
    const ids = remoteRecords.map(({id}) => id);
    const summaries = await recordStorage.readSummaries(collection, ids);
    return remoteRecords.filter(({id, updatedAt}, index) => {
      const isMerged = updatedAt && updatedAt === summaries[index]?.updatedAt;
      return !isMerged || queueKeys.has(getQueueKey(collection, id));
    });
  }

  /** Merges the server's copies, then dequeues the records that it has in full. */
  function mergeRemoteRecords(collection, records) {
    return runExclusive(async () => {
      const remoteRecords = await omitMergedRecords(collection, records);
      const ids = remoteRecords.map(({id}) => id);
      const localRecords = await recordStorage.readRecords(collection, ids);
      const writes = [];
      const revisions = [];
      const acknowledgedKeys = [];
      remoteRecords.forEach((remote, index) => {
        const local = localRecords[index];
        const merged = local ? mergeRecords(local, remote) : remote;
        const queueKey = getQueueKey(collection, remote.id);
        if (merged !== local) {
          writes.push({collection, record: merged});
        }
        const revision =
          local &&
          createRevision({collection, record: local, replacement: merged});
        if (revision) {
          revisions.push(revision);
        }
        if (queueKeys.has(queueKey) && !hasNewerFields(merged, remote)) {
          acknowledgedKeys.push(queueKey);
        }
      });

      if (writes.length > 0) {
        await commitWrites([...writes, ...revisions], revisions);
      }
      if (acknowledgedKeys.length > 0) {
        await storage.removeMany(acknowledgedKeys);
        acknowledgedKeys.forEach((key) => queueKeys.delete(key));
        emitChange({collection, ids: []});
      }
    });
  }

  /** Removes one group's records of a `group` collection, with their cursor. */
  function removeGroupRecords(collection, groupId) {
    return runExclusive(async () => {
      const ids = await recordStorage.removeRecordsByPrefix(
        collection,
        getGroupIdPrefix(groupId),
        [getCursorKey(collection, groupId)],
      );
      if (ids.length > 0) {
        emitChange({collection, ids});
      }
    });
  }

  return {
    subscribe: emitter.subscribe,
    /** Resolves with the whole record, or null. */
    getRecord: batchedReads.readRecord,
    /** Resolves with the whole record, or undefined, for each of `ids`. */
    getRecords: (collection, ids) =>
      runExclusive(() => recordStorage.readRecords(collection, ids)),
    /** Resolves with records that lack their schema's `detailFields`. */
    listRecords: (collection, idPrefix = '') =>
      runExclusive(() =>
        recordStorage.readSummariesByPrefix(collection, idPrefix),
      ),
    updateRecord,
    saveRecord,
    deleteRecord,
    restoreRecord: (collection, id) =>
      saveRecord(collection, id, {deletedAt: null}),
    mergeRemoteRecords,
    removeGroupRecords,
    listQueueEntries: () => [...queueKeys].map(parseQueueKey),
    isQueued: (collection, id) => queueKeys.has(getQueueKey(collection, id)),
    getCursor: (collection, groupId) =>
      runExclusive(async () =>
        JSON.parse(await storage.getItem(getCursorKey(collection, groupId))),
      ),
    setCursor: (collection, cursor, groupId) =>
      runExclusive(async () => {
        await storage.setItem(
          getCursorKey(collection, groupId),
          JSON.stringify(cursor),
        );
      }),
    /** Resolves once earlier operations have finished; later ones reject. */
    close: () =>
      mutex.runExclusive(() => {
        isClosed = true;
        unsubscribeFromTabs();
      }),
  };
}
