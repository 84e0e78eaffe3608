import {processQueries} from '../documents/processDocuments.js';
import {createTombstone} from '../documents/syncedFields.js';
import {getSchema, listOwnedSchemas} from '../domain/collections.js';
import {DAY_MS} from '../domain/durations.js';
import {listAttachments} from '../domain/media.js';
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
      await markAttachmentsRemoved({
        firestore,
        transaction,
        attachments: listAttachments(current.get('attachments')),
        ownerId: current.ref.parent.parent.id,
      });
      transaction.set(snapshot.ref, {
        versions: current.get('versions'),
        ...(lineage && {lineage}),
        ...createTombstone(current.readTime.toMillis()),
      });
    }
  });
}

async function clearRecord(firestore, snapshot) {
  const dependents = DEPENDENTS[snapshot.ref.parent.id];
  if (dependents) {
    const query = snapshot.ref.parent.parent
      .collection(dependents.collection)
      .where(dependents.parentField, '==', snapshot.id)
      .select();
    await processQueries([query], (dependent) =>
      clearDocument(firestore, dependent),
    );
  }
  await clearDocument(firestore, snapshot);
}

/**
 * For a record with a `text`, a later write restarts the retention period, so that
 * text which an offline device added can still be recovered.
 */
function hasRecentText(snapshot, cutoffTime) {
  const {text} = getSchema(snapshot.ref.parent.id);
  return Boolean(text) && snapshot.get('updatedAt')?.toMillis() > cutoffTime;
}

/** Clears the content of every record deleted longer ago than the retention period. */
export async function clearDeletedRecords({firestore, now}) {
  const cutoffTime = now - RETENTION_MS;
  const queries = listOwnedSchemas().map(({name}) =>
    firestore
      .collectionGroup(name)
      .where('deletedAt', '<=', cutoffTime)
      .select('deletedAt', 'updatedAt'),
  );
  await processQueries(queries, async (snapshot) => {
    if (!hasRecentText(snapshot, cutoffTime)) {
      await clearRecord(firestore, snapshot);
    }
  });
}
