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

import {getGroupIdPrefix} from './recordId';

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

/** Returns the Firestore side of sync for the account `userId`. */
export function createRemoteStore({firestore, userId, pageSize = PAGE_SIZE}) {
  // Snapshots arrive in order, so every later one was read after this time.
  let userUpdateTime = 0;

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
      userUpdateTime = Math.max(userUpdateTime, records[0]?.updatedAt ?? 0);
      const position = {time: 0, isComplete: true};
      onRecords(records, isFromServer ? position : null);
    }
    const reference = doc(firestore, 'users', userId);
    return onSnapshot(reference, LISTEN_OPTIONS, handleSnapshot, onError);
  }

  /**
   * One bounded listener serves paging and live changes: a full page starts the
   * next. The latest full page stays watched, since a late write can sort into it.
   */
  function watchPages({collection, groupId, startTime, onRecords, onError}) {
    let unsubscribe;
    let unsubscribeFromFullPage;

    function watchPage(startPosition) {
      const pageQuery = query(
        getCollectionReference(collection, groupId),
        orderBy('updatedAt'),
        startAfter(startPosition),
        limit(pageSize),
      );
      let hasNextPage = false;

      function handleSnapshot(snapshot) {
        const records = listChangedRecords(snapshot, groupId);
        if (snapshot.metadata.fromCache || hasNextPage) {
          onRecords(records, null);
          return;
        }
        const lastDocument = snapshot.docs[snapshot.size - 1];
        hasNextPage = snapshot.size === pageSize;
        onRecords(records, {
          time: lastDocument?.get('updatedAt').toMillis() ?? 0,
          isComplete: !hasNextPage,
          minReadTime: userUpdateTime,
        });
        if (hasNextPage) {
          unsubscribeFromFullPage?.();
          unsubscribeFromFullPage = unsubscribe;
          watchPage(lastDocument);
        }
      }

      unsubscribe = onSnapshot(
        pageQuery,
        LISTEN_OPTIONS,
        handleSnapshot,
        onError,
      );
    }

    watchPage(Timestamp.fromMillis(startTime));
    return () => {
      unsubscribe();
      unsubscribeFromFullPage?.();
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
