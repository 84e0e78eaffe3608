import {processDocuments} from '../documents/processDocuments.js';
import {createTombstone} from '../documents/syncedFields.js';
import {listOwnedSchemas} from '../domain/collections.js';
import {DAY_MS} from '../domain/durations.js';
import {DELETED_RETENTION_DAYS} from '../domain/records.js';
import {markAttachmentsRemoved} from '../media/markAttachmentsRemoved.js';

const RETENTION_MS = DELETED_RETENTION_DAYS * DAY_MS;

/** The records that are cleared with a parent, whose ID is in their `parentField`. */
const DEPENDENTS = {
  habits: {collection: 'habitLogs', parentField: 'habitId'},
  journalEntries: {collection: 'journalRevisions', parentField: 'recordId'},
};

/** Replaces a document with a tombstone, unless it changed after `snapshot`. */
function clearDocument(firestore, snapshot) {
  return firestore.runTransaction(async (transaction) => {
    const current = await transaction.get(snapshot.ref);
    if (current.updateTime?.isEqual(snapshot.updateTime)) {
      const lineage = current.get('lineage');
      await markAttachmentsRemoved(transaction, current);
      transaction.set(snapshot.ref, {
        versions: current.get('versions'),
        ...(lineage && {lineage}),
        ...createTombstone(current.readTime.toMillis()),
      });
    }
  });
}

async function clearDependents(
  firestore,
  parentSnapshot,
  {collection, parentField},
) {
  const dependents = await parentSnapshot.ref.parent.parent
    .collection(collection)
    .where(parentField, '==', parentSnapshot.id)
    .get();
  for (const snapshot of dependents.docs) {
    await clearDocument(firestore, snapshot);
  }
}

async function clearRecord(firestore, snapshot) {
  const dependents = DEPENDENTS[snapshot.ref.parent.id];
  if (dependents) {
    await clearDependents(firestore, snapshot, dependents);
  }
  await clearDocument(firestore, snapshot);
}

/**
 * For a record with a `text`, a later write restarts the retention period, so that
 * text which an offline device added can still be recovered.
 */
async function listExpiredRecords({
  firestore,
  schema: {name, text},
  cutoffTime,
}) {
  const {docs} = await firestore
    .collectionGroup(name)
    .where('deletedAt', '<=', cutoffTime)
    .select('updatedAt')
    .get();
  const isRecentlyWritten = (snapshot) =>
    snapshot.get('updatedAt')?.toMillis() > cutoffTime;
  return text ? docs.filter((snapshot) => !isRecentlyWritten(snapshot)) : docs;
}

/** Clears the content of every record deleted longer ago than the retention period. */
export async function clearDeletedRecords({firestore, now}) {
  const cutoffTime = now - RETENTION_MS;
  const snapshotLists = await Promise.all(
    listOwnedSchemas().map((schema) =>
      listExpiredRecords({firestore, schema, cutoffTime}),
    ),
  );
  await processDocuments(snapshotLists.flat(), (snapshot) =>
    clearRecord(firestore, snapshot),
  );
}
