import {getSchema} from '@streamside/functions/domain/collections';
import {Semaphore} from 'async-mutex';

import {singleTabCoordinator} from '../../services/singleTabCoordinator';
import {getRetryDelayMs} from './backoff';

const MAX_CONCURRENT_PUSHES = 6;
const REFUSAL_CODES = ['permission-denied', 'invalid-argument'];

function getEntryKey({collection, id}) {
  return `${collection}/${id}`;
}

/**
 * Pushes queued records while the device is online. Each record backs off on
 * its own, so one that the server refuses stays queued and blocks no other.
 */
export function startPusher({
  store,
  remoteStore,
  network,
  tabCoordinator = singleTabCoordinator,
  onFailure,
}) {
  const semaphore = new Semaphore(MAX_CONCURRENT_PUSHES);
  const timers = new Map();
  const activeKeys = new Set();
  // The records that were flushed while their push was under way.
  const flushedKeys = new Set();
  const failures = new Map();
  let isStopped = false;

  function canPush({collection, id}) {
    return (
      !isStopped && network.getIsOnline() && store.isQueued(collection, id)
    );
  }

  async function pushEntry(entry) {
    if (!canPush(entry)) {
      return;
    }
    const record = await store.getRecord(entry.collection, entry.id);
    // The read refreshes the queue, from which another tab may have pushed.
    if (store.isQueued(entry.collection, entry.id)) {
      const result = await remoteStore.pushRecord(entry.collection, record);
      await store.mergeRemoteRecords(entry.collection, [result]);
    }
  }

  async function attemptPush(entry) {
    const key = getEntryKey(entry);
    let delayMs;
    timers.delete(key);
    activeKeys.add(key);
    try {
      await semaphore.runExclusive(() =>
        tabCoordinator.runExclusive(`push/${key}`, () => pushEntry(entry)),
      );
      failures.delete(key);
      delayMs = flushedKeys.has(key)
        ? 0
        : getSchema(entry.collection).pushDelayMs;
    } catch (error) {
      const count = (failures.get(key)?.count ?? 0) + 1;
      failures.set(key, {count, isRefused: REFUSAL_CODES.includes(error.code)});
      delayMs = getRetryDelayMs(count);
      onFailure();
    }
    activeKeys.delete(key);
    flushedKeys.delete(key);
    // The record is still queued if it failed or changed during the push.
    schedulePush(entry, delayMs);
  }

  function schedulePush(entry, delayMs) {
    const key = getEntryKey(entry);
    if (canPush(entry) && !timers.has(key) && !activeKeys.has(key)) {
      timers.set(
        key,
        setTimeout(() => attemptPush(entry), delayMs),
      );
    }
  }

  function clearTimers() {
    timers.forEach((timer) => clearTimeout(timer));
    timers.clear();
  }

  /** Pushes the whole queue without waiting for any backoff or `pushDelayMs`. */
  function flushQueue() {
    clearTimers();
    activeKeys.forEach((key) => flushedKeys.add(key));
    store.listQueueEntries().forEach((entry) => schedulePush(entry, 0));
  }

  const unsubscribeFromNetwork = network.subscribe(flushQueue);
  const unsubscribeFromStore = store.subscribe(({collection, ids}) =>
    ids.forEach((id) =>
      schedulePush({collection, id}, getSchema(collection).pushDelayMs),
    ),
  );
  flushQueue();

  return {
    flushQueue,
    getFailure: (entry) => failures.get(getEntryKey(entry)),
    stop() {
      isStopped = true;
      clearTimers();
      unsubscribeFromNetwork();
      unsubscribeFromStore();
    },
  };
}
