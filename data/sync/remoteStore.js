import {getSchema} from '@streamside/functions/domain/collections';
import {
  hasNewerFields,
  mergeRecords,
} from '@streamside/functions/domain/records';
import {createRevision} from '@streamside/functions/domain/revisions';
import {
  collection as getCollection,
  doc,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
} from 'firebase/firestore';

import {isOverlapOver} from './cursor';
import {getGroupIdPrefix} from './recordId';
import {readTokenIssueTime} from './tokenTime';

const PAGE_SIZE = 500;
// Without it, no event tells that the server has confirmed a cached snapshot.
const LISTEN_OPTIONS = {includeMetadataChanges: true};

function convertSnapshot(snapshot) {
  const data = snapshot.data();
  return {...data, id: snapshot.id, updatedAt: data.updatedAt.toMillis()};
}

/** All groups share one collection on the device, so the ID includes `groupId`. */
function convertGroupSnapshot(snapshot, groupId) {
  return {
    ...convertSnapshot(snapshot),
    id: getGroupIdPrefix(groupId) + snapshot.id,
    groupId,
    documentId: snapshot.id,
  };
}

function listChangedRecords(snapshot, groupId) {
  return snapshot
    .docChanges()
    .filter((change) => change.type !== 'removed')
    .map((change) =>
      groupId
        ? convertGroupSnapshot(change.doc, groupId)
        : convertSnapshot(change.doc),
    );
}

function getUpdateTime(snapshot) {
  return snapshot.get('updatedAt').toMillis();
}

/**
 * Returns the page that follows the full `page`. It repeats the `documents`
 * that a late write can still precede, and has room for as many new ones.
 */
function getNextPage({page, documents, minReadTime, pageSize}) {
  const settledDocuments = documents.filter((snapshot) =>
    isOverlapOver(getUpdateTime(snapshot), minReadTime),
  );
  const repeatedCount = documents.length - settledDocuments.length;
  return {
    startPosition: settledDocuments.at(-1) ?? page.startPosition,
    size: Math.max(pageSize, 2 * repeatedCount),
  };
}

/** Returns the Firestore side of sync for the account `userId`. */
export function createRemoteStore({
  auth,
  firestore,
  userId,
  pageSize = PAGE_SIZE,
}) {
  // The server reads every later snapshot at or after this time.
  let minServerTime = 0;
  const tokenTimeUpdate = readTokenIssueTime(auth).then(recordServerTime);

  function recordServerTime(time) {
    minServerTime = Math.max(minServerTime, time);
  }

  function getCollectionReference(collection, groupId) {
    const {scope, remoteName} = getSchema(collection);
    if (scope === 'group') {
      return getCollection(firestore, 'groups', groupId, remoteName);
    }
    return scope === 'account'
      ? getCollection(firestore, 'users', userId, collection)
      : getCollection(firestore, collection);
  }

  async function mergeDocument(transaction, {collection, record}) {
    const reference = doc(getCollectionReference(collection), record.id);
    const snapshot = await transaction.get(reference);
    const remote = snapshot.exists() ? convertSnapshot(snapshot) : null;
    if (remote && !hasNewerFields(record, remote)) {
      return remote;
    }
    // With an equal updatedAt, server-written fields come from the first argument.
    const merged = remote ? mergeRecords(remote, record) : record;
    const revision =
      remote &&
      createRevision({collection, record: remote, replacement: merged});
    // The revision goes first, because a transaction's reads must precede its writes.
    if (revision) {
      await mergeDocument(transaction, revision);
    }
    transaction.set(reference, {
      ...merged,
      id: undefined,
      updatedAt: serverTimestamp(),
    });
    return merged;
  }

  /** Merges `record` into its document and returns the result. Safe to repeat. */
  function pushRecord(collection, record) {
    return runTransaction(firestore, (transaction) =>
      mergeDocument(transaction, {collection, record}),
    );
  }

  function watchUser({onRecords, onError}) {
    function handleSnapshot(snapshot) {
      const isFromServer = !snapshot.metadata.fromCache;
      const records = snapshot.exists() ? [convertSnapshot(snapshot)] : [];
      // The snapshots of all listeners arrive in the order in which they were read.
      recordServerTime(records[0]?.updatedAt ?? 0);
      const position = {time: 0, isComplete: true, minReadTime: minServerTime};
      onRecords(records, isFromServer ? position : null);
    }
    const reference = doc(firestore, 'users', userId);
    return onSnapshot(reference, LISTEN_OPTIONS, handleSnapshot, onError);
  }

  /** One bounded listener serves paging and live changes: a full page is replaced by the next. */
  function watchPages({collection, groupId, startTime, onRecords, onError}) {
    let unsubscribe;
    let isStopped = false;

    function watchPage(page) {
      const pageQuery = query(
        getCollectionReference(collection, groupId),
        orderBy('updatedAt'),
        startAfter(page.startPosition),
        limit(page.size),
      );

      function handleSnapshot(snapshot) {
        const records = listChangedRecords(snapshot, groupId);
        if (snapshot.metadata.fromCache) {
          onRecords(records, null);
          return;
        }
        const {docs: documents} = snapshot;
        const isFull = documents.length === page.size;
        const time = snapshot.empty ? 0 : getUpdateTime(documents.at(-1));
        const minReadTime = Math.max(minServerTime, time);
        onRecords(records, {time, isComplete: !isFull, minReadTime});
        if (isFull) {
          unsubscribe();
          watchPage(getNextPage({page, documents, minReadTime, pageSize}));
        }
      }

      unsubscribe = onSnapshot(
        pageQuery,
        LISTEN_OPTIONS,
        handleSnapshot,
        onError,
      );
    }

    // The token's time is a bound only for a listener that starts after it.
    tokenTimeUpdate
      .then(() => {
        if (!isStopped) {
          watchPage({
            startPosition: Timestamp.fromMillis(startTime),
            size: pageSize,
          });
        }
      })
      .catch(onError);
    return () => {
      isStopped = true;
      unsubscribe?.();
    };
  }

  /**
   * Calls `onRecords(records, position)` with the records updated after
   * `startTime`. `position` is `{time, isComplete, minReadTime}` for a snapshot
   * from the server, which read it no earlier than `minReadTime`, and null for one
   * that must not move the cursor. Returns the function that stops watching.
   */
  function watchRecords(options) {
    return getSchema(options.collection).scope === 'user'
      ? watchUser(options)
      : watchPages(options);
  }

  return {pushRecord, watchRecords};
}
