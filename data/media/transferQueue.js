import {createEmitter} from '../../logic/events/emitter';
import {singleTabCoordinator} from '../../services/singleTabCoordinator';
import {getRetryDelayMs} from '../sync/backoff';

const KEY_PREFIX = 'mediaQueue/';
const TASK_TOPIC = 'mediaQueue';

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
 * at a time, smallest first, and a failed task blocks no other. Tabs share the
 * queue, and one of them runs each task.
 */
export async function openTransferQueue({
  storage,
  network,
  tabCoordinator = singleTabCoordinator,
  runTask,
}) {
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
      tabCoordinator.publish(TASK_TOPIC, {storagePath, task: null});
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

  /** Skips a task that another tab has finished or replaced. */
  async function completeEntry(entry) {
    const {storagePath} = entry.task;
    const storedTask = await storage.getItem(KEY_PREFIX + storagePath);
    const isPending = storedTask === JSON.stringify(entry.task);
    if (isPending) {
      await runTask(entry.task, (progress) => {
        entry.progress = progress;
        emitter.emit();
      });
    }
    // A removal may have replaced the upload while it ran.
    if (entries.get(storagePath) !== entry) {
      return;
    }
    if (isPending) {
      await removeTask(storagePath);
    } else {
      applyOtherTabChange({storagePath, task: JSON.parse(storedTask)});
    }
  }

  function applyOtherTabChange({storagePath, task}) {
    if (task) {
      addEntry(task);
    } else {
      entries.delete(storagePath);
    }
    runPass();
  }

  async function runEntry(entry) {
    try {
      await tabCoordinator.runExclusive(
        KEY_PREFIX + entry.task.storagePath,
        () => completeEntry(entry),
      );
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
  const unsubscribeFromTabs = tabCoordinator.subscribe(
    TASK_TOPIC,
    applyOtherTabChange,
  );
  runPass();

  return {
    subscribe: emitter.subscribe,
    async addTask(task) {
      await removeTask(task.storagePath);
      await storage.setItem(
        KEY_PREFIX + task.storagePath,
        JSON.stringify(task),
      );
      tabCoordinator.publish(TASK_TOPIC, {storagePath: task.storagePath, task});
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
      unsubscribeFromTabs();
    },
  };
}
