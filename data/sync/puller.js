import {getRetryDelayMs} from './backoff';
import {advanceCursor, getStartTime, INITIAL_CURSOR} from './cursor';

/**
 * Keeps the device's copy of one collection current. The cursor advances only
 * on snapshots from the server, and only after their records are saved.
 * `groupId` is required for a `group` collection.
 */
export async function startPuller({
  collection,
  groupId,
  store,
  remoteStore,
  onChange,
}) {
  let cursor = (await store.getCursor(collection, groupId)) ?? INITIAL_CURSOR;
  let failureCount = 0;
  let isStopped = false;
  let stopAttempt;

  /** A stopped puller writes nothing, since its group's records may be removed. */
  async function saveBatch(records, position) {
    if (isStopped) {
      return;
    }
    if (records.length > 0) {
      await store.mergeRemoteRecords(collection, records);
    }
    if (!position || isStopped) {
      return;
    }
    const nextCursor = advanceCursor(cursor, position);
    if (nextCursor !== cursor) {
      await store.setCursor(collection, nextCursor, groupId);
      cursor = nextCursor;
    }
    failureCount = 0;
    onChange();
  }

  function startAttempt() {
    let isActive = true;
    // After a failed save the chain stays rejected, so no later batch can move
    // the cursor past the unsaved records.
    let saveChain = Promise.resolve();

    function handleFailure() {
      if (isActive) {
        stopAttempt();
        failureCount += 1;
        const timer = setTimeout(startAttempt, getRetryDelayMs(failureCount));
        stopAttempt = () => clearTimeout(timer);
        onChange();
      }
    }

    const unsubscribe = remoteStore.watchRecords({
      collection,
      groupId,
      startTime: getStartTime(cursor),
      onRecords(records, position) {
        saveChain = saveChain.then(() => saveBatch(records, position));
        saveChain.catch(handleFailure);
      },
      onError: handleFailure,
    });
    stopAttempt = () => {
      isActive = false;
      unsubscribe();
    };
  }

  startAttempt();

  return {
    getStatus() {
      if (cursor.isComplete) {
        return 'complete';
      }
      return failureCount > 0 ? 'failed' : 'loading';
    },
    retryIfFailed() {
      if (failureCount > 0) {
        stopAttempt();
        startAttempt();
      }
    },
    stop() {
      isStopped = true;
      stopAttempt();
    },
  };
}
