import {createEmitter} from '../../logic/events/emitter';
import {getRetryDelayMs} from '../sync/backoff';

const KEY_PREFIX = 'mediaQueue/';

/** Refusals that waiting does not resolve, so no timer retries them. */
const BLOCKING_REASONS = ['media-unconfigured', 'quota-exceeded'];

async function readTasks(storage) {
  const keys = await storage.getAllKeys();
  const values = await storage.getMany(
    keys.filter((key) => key.startsWith(KEY_PREFIX)),
  );
  return Object.values(values).map((value) => JSON.parse(value));
}

/**
 * Opens the durable queue of uploads and removals, which holds one task per
 * `storagePath`. While online it calls `runTask(task, onProgress)` for one task
 * at a time, smallest first, and a failed task blocks no other.
 */
export async function openTransferQueue({storage, network, runTask}) {
  const emitter = createEmitter();
  const entries = new Map();
  let failedPassCount = 0;
  let retryTimer;
  let isRunning = false;
  let isClosed = false;

  function addEntry(task) {
    entries.set(task.storagePath, {task, progress: 0, failure: null});
  }

  async function removeTask(storagePath) {
    if (!isClosed && entries.delete(storagePath)) {
      emitter.emit();
      await storage.removeItem(KEY_PREFIX + storagePath);
    }
  }

  function listFailedEntries(expectedFailure) {
    return [...entries.values()].filter(
      ({failure}) => failure === expectedFailure,
    );
  }

  function recordFailure(entry, reason) {
    entry.progress = 0;
    entry.failure = BLOCKING_REASONS.includes(reason) ? reason : 'waiting';
    if (reason === 'media-unconfigured') {
      entries.forEach((otherEntry) => {
        otherEntry.failure = reason;
      });
    }
    emitter.emit();
  }

  async function runEntry(entry) {
    const {storagePath} = entry.task;
    try {
      await runTask(entry.task, (progress) => {
        entry.progress = progress;
        emitter.emit();
      });
      // A removal may have replaced the upload while it ran.
      if (entries.get(storagePath) === entry) {
        await removeTask(storagePath);
      }
      if (entry.task.action === 'remove') {
        retryEntries(listFailedEntries('quota-exceeded'));
      }
    } catch (error) {
      recordFailure(entry, error.details?.reason);
    }
  }

  function findNextEntry() {
    if (isClosed || !network.getIsOnline()) {
      return undefined;
    }
    return [...entries.values()]
      .filter(({failure}) => !failure)
      .sort((first, second) => first.task.bytes - second.task.bytes)[0];
  }

  function scheduleRetry() {
    const failedEntries = listFailedEntries('waiting');
    failedPassCount = failedEntries.length > 0 ? failedPassCount + 1 : 0;
    clearTimeout(retryTimer);
    if (failedPassCount > 0 && !isClosed) {
      retryTimer = setTimeout(
        () => retryEntries(failedEntries),
        getRetryDelayMs(failedPassCount),
      );
    }
  }

  async function runPass() {
    emitter.emit();
    if (isRunning) {
      return;
    }
    isRunning = true;
    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      await runEntry(entry);
    }
    isRunning = false;
    scheduleRetry();
  }

  function retryEntries(failedEntries) {
    failedEntries.forEach((entry) => {
      entry.failure = null;
    });
    runPass();
  }

  function describeUpload({task, progress, failure}) {
    const status = failure ?? (network.getIsOnline() ? 'uploading' : 'waiting');
    return {status, progress, bytes: task.bytes, storagePath: task.storagePath};
  }

  (await readTasks(storage)).forEach(addEntry);
  const unsubscribe = network.subscribe(() => retryEntries(entries));
  runPass();

  return {
    subscribe: emitter.subscribe,
    async addTask(task) {
      await removeTask(task.storagePath);
      await storage.setItem(
        KEY_PREFIX + task.storagePath,
        JSON.stringify(task),
      );
      addEntry(task);
      runPass();
    },
    removeTask,

    /** Returns `{storagePath, status, progress, bytes}` for each unfinished upload. */
    listUploads: (storagePaths = [...entries.keys()]) =>
      storagePaths
        .map((storagePath) => entries.get(storagePath))
        .filter((entry) => entry?.task.action === 'upload')
        .map(describeUpload),
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
      unsubscribe();
    },
  };
}
