import {FieldValue} from 'firebase-admin/firestore';

import {listSchemas} from '../domain/collections.js';
import {DELETED_RETENTION_DAYS} from '../domain/records.js';
import {markAttachmentsRemoved} from '../media/markAttachmentsRemoved.js';

const RETENTION_MS = DELETED_RETENTION_DAYS * 24 * 60 * 60 * 1000;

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
        clearedAt: current.readTime.toMillis(),
        updatedAt: FieldValue.serverTimestamp(),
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

/**
 * Clears the content of every record deleted longer ago than the retention period.
 * For a record with a `text`, a later write restarts the period, so that text
 * which an offline device added can still be recovered.
 */
export async function clearDeletedRecords({firestore, now}) {
  const schemas = listSchemas().filter(
    ({scope, writer}) => scope === 'account' && writer === 'owner',
  );
  const cutoffTime = now - RETENTION_MS;
  for (const {name, text} of schemas) {
    const expired = await firestore
      .collectionGroup(name)
      .where('deletedAt', '<=', cutoffTime)
      .select('updatedAt')
      .get();
    for (const snapshot of expired.docs) {
      if (text && snapshot.get('updatedAt')?.toMillis() > cutoffTime) {
        continue;
      }
      if (name in DEPENDENTS) {
        await clearDependents(firestore, snapshot, DEPENDENTS[name]);
      }
      await clearDocument(firestore, snapshot);
    }
  }
}
